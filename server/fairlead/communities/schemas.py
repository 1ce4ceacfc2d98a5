from typing import Annotated
from uuid import UUID

from fairlead.core.schemas import ApiModel, RequiredShortText, constrain_text

MAX_DESCRIPTION_LENGTH = 300


class CommunityInput(ApiModel):
    name: RequiredShortText
    description: Annotated[str, constrain_text(min_length=0, max_length=MAX_DESCRIPTION_LENGTH)] = ""


class CommunitySummary(ApiModel):
    id: UUID
    name: str


class CommunityDetail(CommunitySummary):
    description: str
    member_count: int
    joined: bool
    created_by_viewer: bool
    editable: bool
