"""Who can see whom. Every list of users, or of their content, filters by `is_visible_to`."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, literal_column, or_, select, union_all

from fairlead.auth.models import User
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.models import Block
from fairlead.profiles.models import Profile

ACCOUNT = User.__table__.alias("inactive_account")
SELECT_INACTIVE_IDS = (
    select(ACCOUNT.c.id)
    .where(or_(ACCOUNT.c.suspended_at.is_not(None), ACCOUNT.c.deleted_at.is_not(None)))
    .correlate_except(ACCOUNT)
    # Keeps it one index look-up per row. As a join, it can read every deleted account.
    .offset(literal_column("0"))
)
SELECT_SUSPENDED_IDS = select(User.id).where(User.suspended_at.is_not(None)).correlate(None)


def list_block_selects(viewer_id: Any) -> list[Select[UUID]]:
    return [
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate(None),
    ]


def is_visible_to(user_id_column: Any, viewer_id: Any) -> ColumnElement[bool]:
    """Return the condition that the user is not suspended, deleted, or in a block with `viewer_id`."""
    is_inactive = SELECT_INACTIVE_IDS.where(ACCOUNT.c.id == user_id_column).exists()
    return and_(user_id_column.not_in(union_all(*list_block_selects(viewer_id))), ~is_inactive)


def is_searchable_by(user_id_column: Any, viewer_id: UUID) -> ColumnElement[bool]:
    """A faster `is_visible_to` for open jobs and unhidden profiles, which no deleted user has."""
    condition: ColumnElement[bool] = user_id_column.not_in(
        union_all(*list_block_selects(viewer_id), SELECT_SUSPENDED_IDS)
    )
    return condition


async def require_visible_user(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> None:
    """Raise NotFoundError unless `user_id` has a profile that `viewer_id` may see."""
    condition = exists().where(Profile.user_id == user_id, is_visible_to(Profile.user_id, viewer_id))
    if not await uow.session.scalar(select(condition)):
        raise NotFoundError(f"user_id={user_id} does not exist")
