"""Deletes posts and comments without an author check. A missing row is ignored."""

from uuid import UUID

from sqlalchemy import delete

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.models import Comment, Post
from fairlead.files.service import delete_file


async def remove_post(uow: UnitOfWork, post_id: UUID) -> None:
    photo_id = await uow.session.scalar(delete(Post).filter_by(id=post_id).returning(Post.photo_id))
    if photo_id:
        await delete_file(uow, photo_id)


async def remove_comment(uow: UnitOfWork, comment_id: UUID) -> None:
    await uow.session.execute(delete(Comment).filter_by(id=comment_id))
