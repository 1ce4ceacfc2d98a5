"""Who can see whom. Every list of users, or of their content, filters by `is_visible_to`."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select, union_all

from fairlead.auth.models import User
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.models import Block
from fairlead.profiles.models import Profile


def is_visible_to(user_id_column: Any, viewer_id: Any) -> ColumnElement[bool]:
    """Return the condition that the user is not suspended, deleted, or in a block with `viewer_id`."""
    excluded_ids = union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate(None),
        select(User.id)
        .where(or_(User.suspended_at.is_not(None), User.deleted_at.is_not(None)))
        .correlate(None),
    )
    condition: ColumnElement[bool] = user_id_column.not_in(excluded_ids)
    return condition


async def require_visible_user(uow: UnitOfWork, *, viewer_id: UUID, user_id: UUID) -> None:
    """Raise NotFoundError unless `user_id` has a profile that `viewer_id` may see."""
    condition = exists().where(Profile.user_id == user_id, is_visible_to(Profile.user_id, viewer_id))
    if not await uow.session.scalar(select(condition)):
        raise NotFoundError(f"user_id={user_id} does not exist")
