from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fairlead.communities.schemas import CommunitySummary
from fairlead.core.schemas import ApiModel, LongText, RequiredLongText
from fairlead.jobs.schemas import JobSummary
from fairlead.profiles.schemas import UserSummary
from fairlead.rewards.schemas import Badge


class PostInput(ApiModel):
    # A repeated request with the same value returns the first request's post.
    client_id: UUID | None = None
    community_id: UUID | None = None
    text: LongText = ""


class TextPostInput(PostInput):
    text: RequiredLongText


class PostDetail(ApiModel):
    kind: Literal["post"] = "post"
    id: UUID
    author: UserSummary
    community: CommunitySummary | None
    text: str
    photo_url: str | None
    liked: bool
    like_count: int
    comment_count: int
    created_at: datetime


class CommentInput(ApiModel):
    text: RequiredLongText


class CommentDetail(ApiModel):
    id: UUID
    author: UserSummary
    text: str
    created_at: datetime


class FeedJob(JobSummary):
    kind: Literal["job"] = "job"
    license_tags: list[str]
    payout_minor: int
    day_count: int | None
    published_at: datetime


class FeedBadge(ApiModel):
    kind: Literal["badge"] = "badge"
    id: UUID
    user: UserSummary
    badge: Badge
    earned_at: datetime


FeedItem = Annotated[PostDetail | FeedJob | FeedBadge, Field(discriminator="kind")]


class FeedPage(ApiModel):
    items: list[FeedItem]
    next_cursor: str | None
    # False until the user has a connection, a follow, a community or a post.
    has_sources: bool
