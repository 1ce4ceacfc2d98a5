"""Who may read a post. Its photo, likes and comments have the same audience."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select

from fairlead.communities.directory import has_member
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.models import Post
from fairlead.moderation.visibility import is_visible_to
from fairlead.network.queries import IS_ACCEPTED, is_between


def is_addressed_to(viewer_id: Any) -> ColumnElement[bool]:
    """Return the condition that `viewer_id` wrote a Post or is in its audience, regardless of blocks."""
    is_connected = exists().where(is_between(Post.author_id, viewer_id), IS_ACCEPTED)
    return or_(
        Post.author_id == viewer_id,
        and_(Post.community_id.is_(None), is_connected),
        has_member(Post.community_id, viewer_id),
    )


def is_readable_by(viewer_id: Any) -> ColumnElement[bool]:
    return and_(is_addressed_to(viewer_id), is_visible_to(Post.author_id, viewer_id))


async def get_readable_post(uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID, lock: bool = False) -> Post:
    """`lock` serializes the requests that add a row to the post, and keeps it from being deleted."""
    statement = select(Post).where(Post.id == post_id, is_readable_by(viewer_id))
    if lock:
        statement = statement.with_for_update(key_share=True)
    post = await uow.session.scalar(statement)
    if post is None:
        raise NotFoundError(f"post_id={post_id} does not exist")
    return post
