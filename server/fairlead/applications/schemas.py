from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fairlead.applications.models import ApplicationState
from fairlead.core.pagination import MAX_PAGE_SIZE
from fairlead.core.schemas import ApiModel, LongText
from fairlead.credentials.schemas import Checklist
from fairlead.profiles.schemas import UserSummary


class ApplicationInput(ApiModel):
    note: LongText = ""


class ApplicationViews(ApiModel):
    crew_ids: Annotated[list[UUID], Field(max_length=MAX_PAGE_SIZE)]


class ApplicationUpdate(ApiModel):
    """The payload of the `application:update` event."""

    job_id: UUID


class ApplicationSummary(ApiModel):
    id: UUID
    state: ApplicationState
    note: str
    created_at: datetime
    viewed_at: datetime | None
    # The open offer or the accepted contract of this job and applicant.
    contract_id: UUID | None
    hired: bool


class Applicant(ApplicationSummary):
    crew: UserSummary
    checklist: Checklist


class ApplicantCounts(ApiModel):
    """Withdrawn applications are not counted."""

    total: int
    unviewed: int
