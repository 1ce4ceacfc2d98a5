from datetime import date
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from fairlead.catalog.schemas import LicenseCode, LocationSummary, PortCode, RoleCode, remove_duplicates
from fairlead.core.schemas import ApiModel, CalendarDate, ShortText
from fairlead.jobs.models import JobType
from fairlead.jobs.schemas import MinExperience, require_date_order
from fairlead.profiles.schemas import UserSummary

MAX_SEARCH_TAG_COUNT = 10
MAX_RADIUS_KM = 20_000

TAG_LIMIT = Field(max_length=MAX_SEARCH_TAG_COUNT)
DISTINCT_TAGS = AfterValidator(remove_duplicates)


class SearchFilters(ApiModel):
    q: ShortText = ""
    roles: Annotated[list[RoleCode], TAG_LIMIT, DISTINCT_TAGS] = Field(default_factory=list)
    licenses: Annotated[list[LicenseCode], TAG_LIMIT, DISTINCT_TAGS] = Field(default_factory=list)
    min_experience: MinExperience = 0
    # Distances start from `port_code`, or else from `lat` and `lng`, or else from the viewer's port.
    port_code: PortCode | None = None
    lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    lng: Annotated[float, Field(ge=-180, le=180)] | None = None
    radius_km: Annotated[int, Field(ge=1, le=MAX_RADIUS_KM)] | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None

    @field_validator("date_to")
    @classmethod
    def validate_date_to(cls, date_to: date | None, info: ValidationInfo) -> date | None:
        require_date_order(info.data.get("date_from"), date_to)
        return date_to


class JobFilters(SearchFilters):
    types: Annotated[list[JobType], TAG_LIMIT] = Field(default_factory=list)


class CrewFilters(SearchFilters):
    online: bool = False
    verified: bool = False


class CrewSummary(UserSummary):
    featured: bool
    location: LocationSummary
    distance_km: int | None


class ResultCount(ApiModel):
    count: int
    # True when there are more than `count` results.
    capped: bool
