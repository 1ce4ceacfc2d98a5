from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.core.schemas import ApiModel, RequiredShortText, ShortText
from fairlead.organizations.models import OrganizationKind, VesselType
from fairlead.profiles.schemas import UserSummary

MAX_LENGTH_METERS = 500


class OrganizationInput(ApiModel):
    kind: OrganizationKind
    name: RequiredShortText
    vessel_type: VesselType | None = None
    length_meters: Annotated[int, Field(ge=1, le=MAX_LENGTH_METERS)] | None = None
    flag: ShortText = ""
    commercial: bool = False


class OrganizationSummary(ApiModel):
    id: UUID
    name: str
    kind: OrganizationKind
    vessel_type: VesselType | None
    length_meters: int | None
    commercial: bool
    photo_url: str | None


class OrganizationListing(OrganizationSummary):
    following: bool
    open_job_count: int


class OrganizationDetail(OrganizationListing):
    flag: str
    follower_count: int
    # Null when the owner is not visible to the viewer.
    owner_id: UUID | None
    managers: list[UserSummary]
