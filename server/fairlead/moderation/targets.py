"""Reads the content that a report names. Blocks are ignored, so that blocking a victim prevents no report."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select

from fairlead.chat.models import Conversation, Message, MessageKind
from fairlead.chat.participants import has_participant
from fairlead.communities.models import Community
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.audience import is_addressed_to
from fairlead.feed.models import Comment, Post
from fairlead.jobs.models import Job, JobState
from fairlead.moderation.models import ReportTargetType
from fairlead.organizations.models import Organization
from fairlead.profiles.models import Profile
from fairlead.reviews.models import Review


@dataclass(frozen=True)
class ReportedContent:
    author_id: UUID
    text: str
    photo_id: UUID | None = None


def join_paragraphs(*columns: Any) -> Any:
    return func.concat_ws("\n\n", *(func.nullif(column, "") for column in columns))


def build_content_query(
    target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> Select[*tuple[Any, ...]]:
    """Return a query for the fields of ReportedContent, in their order."""
    match target_type:
        case ReportTargetType.PROFILE:
            text = join_paragraphs(Profile.name, Profile.headline, Profile.bio)
            return select(Profile.user_id, text, Profile.photo_id).where(Profile.user_id == target_id)
        case ReportTargetType.ORGANIZATION:
            return select(Organization.owner_id, Organization.name, Organization.photo_id).where(
                Organization.id == target_id
            )
        case ReportTargetType.JOB:
            text = join_paragraphs(Job.title, Job.description)
            return select(Job.employer_id, text).where(Job.id == target_id, Job.state != JobState.DRAFT)
        case ReportTargetType.COMMUNITY:
            text = join_paragraphs(Community.name, Community.description)
            return select(Community.creator_id, text).where(Community.id == target_id)
        case ReportTargetType.POST:
            return select(Post.author_id, Post.text, Post.photo_id).where(
                Post.id == target_id, is_addressed_to(reporter_id)
            )
        case ReportTargetType.COMMENT:
            return (
                select(Comment.author_id, Comment.text)
                .join(Post)
                .where(Comment.id == target_id, is_addressed_to(reporter_id))
            )
        case ReportTargetType.REVIEW:
            text = join_paragraphs(func.concat(Review.stars, " out of 5 stars"), Review.text)
            return select(Review.author_id, text).where(Review.id == target_id, Review.removed_at.is_(None))
        case ReportTargetType.MESSAGE:
            return (
                select(Message.sender_id, Message.body)
                .join(Conversation)
                .where(
                    Message.id == target_id,
                    Message.kind == MessageKind.TEXT,
                    ~Message.removed,
                    has_participant(reporter_id),
                )
            )


async def load_reported_content(
    uow: UnitOfWork, *, target_type: ReportTargetType, target_id: UUID, reporter_id: UUID
) -> ReportedContent:
    result = await uow.session.execute(build_content_query(target_type, target_id, reporter_id))
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"target_id={target_id} of target_type={target_type} does not exist")
    return ReportedContent(*row)
