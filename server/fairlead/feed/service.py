from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.communities.directory import require_membership
from fairlead.core.errors import ForbiddenError, NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.audience import get_readable_post, is_readable_by
from fairlead.feed.items import load_posts
from fairlead.feed.models import Post, PostLike
from fairlead.feed.removal import remove_post
from fairlead.feed.schemas import PostDetail, PostInput
from fairlead.files.models import StoredFile
from fairlead.files.service import store_photo

POST_RATE_LIMIT = RateLimit("posts per user", max_count=60, window_minutes=60)


async def get_post(uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID) -> PostDetail:
    post_ids = await uow.session.scalars(select(Post.id).where(Post.id == post_id, is_readable_by(viewer_id)))
    posts = await load_posts(uow, post_ids.all(), viewer_id=viewer_id)
    if not posts:
        raise NotFoundError(f"post_id={post_id} does not exist")
    return posts[post_id]


async def create_post(
    uow: UnitOfWork, *, author_id: UUID, details: PostInput, photo: bytes | None = None
) -> PostDetail:
    await uow.enforce_rate_limit(POST_RATE_LIMIT, author_id)
    if details.community_id:
        await require_membership(uow, user_id=author_id, community_id=details.community_id)
    request_key = {"author_id": author_id, "client_id": details.client_id}
    post = await uow.session.scalar(
        insert(Post)
        .values(**request_key, community_id=details.community_id, text=details.text, created_at=uow.now)
        .on_conflict_do_nothing()
        .returning(Post)
    )
    if post is None:
        post = (await uow.session.scalars(select(Post).filter_by(**request_key))).one()
    elif photo is not None:
        post.photo_id = (await store_photo(uow, owner_id=author_id, content=photo, is_private=True)).id
    return await get_post(uow, viewer_id=author_id, post_id=post.id)


async def delete_post(uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID) -> None:
    post = await get_readable_post(uow, viewer_id=viewer_id, post_id=post_id)
    if post.author_id != viewer_id:
        raise ForbiddenError(f"viewer_id={viewer_id} is not the author of post_id={post_id}")
    await remove_post(uow, post_id)


async def get_post_photo(uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID) -> StoredFile:
    photo = await uow.session.scalar(
        select(StoredFile).join(Post).where(Post.id == post_id, is_readable_by(viewer_id))
    )
    if photo is None:
        raise NotFoundError(f"post_id={post_id} has no photo")
    return photo


async def set_like(uow: UnitOfWork, *, viewer_id: UUID, post_id: UUID, liked: bool) -> None:
    await get_readable_post(uow, viewer_id=viewer_id, post_id=post_id, lock=True)
    key = {"post_id": post_id, "user_id": viewer_id}
    await uow.session.execute(
        insert(PostLike).values(key).on_conflict_do_nothing() if liked else delete(PostLike).filter_by(**key)
    )
