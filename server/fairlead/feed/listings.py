from collections import defaultdict
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select

from fairlead.communities.directory import require_membership
from fairlead.core.pagination import Page, PageRequest, decode_cursor, encode_cursor, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.items import load_badges, load_jobs, load_posts
from fairlead.feed.models import Post
from fairlead.feed.schemas import FeedItem, FeedPage, PostDetail
from fairlead.feed.sources import KEYS_STATEMENT, VIEWER_STATEMENT
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.coordinates import Coordinates

# Sorts after the (time, id) key of every item.
FIRST_PAGE_BOUNDARY = (datetime(9000, 1, 1, tzinfo=UTC), UUID(int=0))


async def list_feed(uow: UnitOfWork, *, viewer_id: UUID, page: PageRequest) -> FeedPage:
    before_time, before_id = (
        decode_cursor(page.cursor, [datetime, UUID]) if page.cursor else FIRST_PAGE_BOUNDARY
    )
    viewer = (await uow.session.execute(VIEWER_STATEMENT, {"viewer_id": viewer_id})).one()
    if not viewer.has_sources:
        return FeedPage(items=[], next_cursor=None, has_sources=False)

    parameters = {
        "viewer_id": viewer_id,
        "now": uow.now,
        "lat": viewer.lat,
        "lng": viewer.lng,
        "before_time": before_time,
        "before_id": before_id,
        "row_limit": page.limit + 1,
    }
    rows = (await uow.session.execute(KEYS_STATEMENT, parameters)).all()
    keys = rows[: page.limit]
    ids_by_kind = defaultdict(list)
    for key in keys:
        ids_by_kind[key.kind].append(key.id)
    items: dict[UUID, FeedItem] = {
        **await load_posts(uow, ids_by_kind["post"], viewer_id=viewer_id),
        **await load_badges(uow, ids_by_kind["badge"]),
        **await load_jobs(uow, ids_by_kind["job"], origin=Coordinates(viewer.lat, viewer.lng)),
    }
    return FeedPage(
        # An item can be deleted between the two queries.
        items=[items[key.id] for key in keys if key.id in items],
        next_cursor=encode_cursor([keys[-1].time, keys[-1].id]) if len(rows) > page.limit else None,
        has_sources=True,
    )


async def list_community_posts(
    uow: UnitOfWork, *, viewer_id: UUID, community_id: UUID, page: PageRequest
) -> Page[PostDetail]:
    await require_membership(uow, user_id=viewer_id, community_id=community_id)
    statement = select(Post.id).where(
        Post.community_id == community_id, is_visible_to(Post.author_id, viewer_id)
    )
    rows, next_cursor = await fetch_page(uow.session, statement, page, sort_keys=[Post.created_at, Post.id])
    posts = await load_posts(uow, [row.id for row in rows], viewer_id=viewer_id)
    return Page(items=[posts[row.id] for row in rows if row.id in posts], next_cursor=next_cursor)
