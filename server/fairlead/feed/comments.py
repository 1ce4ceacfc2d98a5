from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select

from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.audience import get_readable_post
from fairlead.feed.models import Comment, Post
from fairlead.feed.removal import remove_comment
from fairlead.feed.schemas import CommentDetail
from fairlead.moderation.visibility import is_visible_to
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.summaries import load_user_summaries

COMMENT_RATE_LIMIT = RateLimit("comments per user", max_count=200, window_minutes=60)
RETRY_WINDOW = timedelta(minutes=10)


async def build_comment_details(uow: UnitOfWork, comments: Sequence[Comment]) -> list[CommentDetail]:
    authors = await load_user_summaries(uow, (comment.author_id for comment in comments))
    return [
        CommentDetail(
            id=comment.id, author=authors[comment.author_id], text=comment.text, created_at=comment.created_at
        )
        for comment in comments
    ]


async def list_comments(
    uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID, page: PageRequest
) -> Page[CommentDetail]:
    """List the newest first, so that a new comment is on the first page."""
    await get_readable_post(uow, viewer_id=viewer_id, post_id=post_id)
    statement = select(Comment).where(Comment.post_id == post_id, is_visible_to(Comment.author_id, viewer_id))
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Comment.created_at, Comment.id]
    )
    return Page(
        items=await build_comment_details(uow, [row.Comment for row in rows]), next_cursor=next_cursor
    )


async def find_retried_comment(
    uow: UnitOfWork, *, author_id: UUID, post_id: UUID, text: str
) -> Comment | None:
    """Return the identical comment of an earlier request, whose response may have been lost."""
    return await uow.session.scalar(
        select(Comment)
        .filter_by(post_id=post_id, author_id=author_id, text=text)
        .where(Comment.created_at > uow.now - RETRY_WINDOW)
    )


async def create_comment(uow: UnitOfWork, *, author_id: UUID, post_id: UUID, text: str) -> CommentDetail:
    await uow.enforce_rate_limit(COMMENT_RATE_LIMIT, author_id)
    post = await get_readable_post(uow, viewer_id=author_id, post_id=post_id, lock=True)
    if retried_comment := await find_retried_comment(uow, author_id=author_id, post_id=post_id, text=text):
        return (await build_comment_details(uow, [retried_comment]))[0]
    comment = Comment(post_id=post_id, author_id=author_id, text=text, created_at=uow.now)
    uow.session.add(comment)
    await uow.session.flush()
    [detail] = await build_comment_details(uow, [comment])
    if post.author_id != author_id:
        # The notification quotes nothing, since it would outlive a deleted or removed comment.
        await notify_user(
            uow,
            user_id=post.author_id,
            actor_id=author_id,
            subject=NotificationSubject.POST,
            subject_id=post_id,
            title=f"{detail.author.name} commented on your post",
            body="Open the post to read it and reply.",
        )
    return detail


async def delete_comment(uow: UnitOfWork, *, viewer_id: UUID, comment_id: UUID) -> None:
    """A comment can be deleted by its author and by the author of its post."""
    can_delete = or_(Comment.author_id == viewer_id, Post.author_id == viewer_id)
    if not await uow.session.scalar(
        select(Comment.id).join(Post).where(Comment.id == comment_id, can_delete)
    ):
        raise NotFoundError(f"comment_id={comment_id} does not exist")
    await remove_comment(uow, comment_id)
