from datetime import datetime
from typing import Annotated
from uuid import UUID

from fairlead.core.schemas import ApiModel, constrain_text
from fairlead.search.schemas import CrewSummary, JobFilters

MAX_NOTE_LENGTH = 500


class JobAlertSummary(ApiModel):
    id: UUID
    filters: JobFilters
    # Null in a search of everywhere.
    origin_name: str | None
    created_at: datetime


class Bookmarks(ApiModel):
    """The ids of a user's saved jobs and shortlisted crew."""

    job_ids: list[UUID]
    crew_ids: list[UUID]


class ShortlistNote(ApiModel):
    note: Annotated[str, constrain_text(min_length=0, max_length=MAX_NOTE_LENGTH)]


class ShortlistedCrew(CrewSummary):
    note: str
