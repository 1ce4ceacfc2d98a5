from datetime import time
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.catalog.schemas import LicenseCode, LocationInput, RoleCode
from fairlead.core.money import Currency, RateMinor
from fairlead.core.schemas import ApiModel, LongText
from fairlead.jobs.schemas import MAX_POSITIONS, LocalTime
from fairlead.search.schemas import DISTINCT_TAGS, TAG_LIMIT


class StartDay(StrEnum):
    """A day in the time zone of the job's location."""

    TODAY = "today"
    TOMORROW = "tomorrow"


class AudienceInput(ApiModel):
    """The fields of an urgent job that decide who is notified."""

    role: RoleCode
    license_tags: Annotated[list[LicenseCode], TAG_LIMIT, DISTINCT_TAGS] = Field(default_factory=list)
    location: LocationInput
    day: StartDay


class UrgentJobInput(AudienceInput):
    start_time: LocalTime
    rate_minor: RateMinor
    currency: Currency
    positions: Annotated[int, Field(ge=1, le=MAX_POSITIONS)] = 1
    organization_id: UUID | None = None
    employer_covers_fee: bool = False
    description: LongText = ""


class StartTimes(ApiModel):
    today: time
    tomorrow: time


class UrgentJobDefaults(ApiModel):
    role: str
    license_tags: list[str]
    # Null when the location has no coordinates.
    location: LocationInput | None
    day: StartDay
    start_times: StartTimes
    # Null unless the last job had a day rate.
    rate_minor: int | None
    currency: Currency | None
    positions: int
    organization_id: UUID | None
    employer_covers_fee: bool


class AudienceSize(ApiModel):
    count: int
    online_count: int


class FanOutSummary(ApiModel):
    job_id: UUID
    notified_count: int
