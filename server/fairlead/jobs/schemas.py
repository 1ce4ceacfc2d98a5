from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from fairlead.catalog.schemas import LicenseCodes, LocationInput, LocationSummary, RoleCodes
from fairlead.core.money import Currency, RateMinor, RateUnit
from fairlead.core.schemas import ApiModel, CalendarDate, LongText, RequiredShortText
from fairlead.jobs.models import JobState, JobType
from fairlead.organizations.schemas import OrganizationSummary
from fairlead.profiles.schemas import UserSummary

MAX_MIN_EXPERIENCE = 50
MAX_POSITIONS = 99

MinExperience = Annotated[int, Field(ge=0, le=MAX_MIN_EXPERIENCE)]
# A wall-clock time at the job's location, so seconds and any offset are dropped.
LocalTime = Annotated[time, AfterValidator(lambda value: time(value.hour, value.minute))]


class JobInput(ApiModel):
    title: RequiredShortText
    description: LongText = ""
    type: JobType
    role_tags: Annotated[RoleCodes, Field(min_length=1)]
    license_tags: LicenseCodes = Field(default_factory=list)
    min_experience: MinExperience = 0
    organization_id: UUID | None = None
    location: LocationInput
    start_date: CalendarDate
    start_time: LocalTime | None = None
    end_date: CalendarDate | None = None
    rate_minor: RateMinor
    currency: Currency
    rate_unit: RateUnit
    employer_covers_fee: bool = False
    positions: Annotated[int, Field(ge=1, le=MAX_POSITIONS)] = 1
    # False keeps a draft as a draft. It never unpublishes a job.
    publish: bool = True

    @field_validator("end_date")
    @classmethod
    def require_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise PydanticCustomError("end_before_start", "endDate is before startDate")
        return end_date


class JobSummary(ApiModel):
    id: UUID
    title: str
    type: JobType
    state: JobState
    ended: bool
    urgent: bool
    employer: UserSummary
    organization: OrganizationSummary | None
    location: LocationSummary
    distance_km: int | None
    start_date: date
    end_date: date | None
    rate_minor: int
    currency: Currency
    rate_unit: RateUnit
