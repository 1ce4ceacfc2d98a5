"""A block is one row. `visibility.py` applies it in both directions."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.errors import NotFoundError
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.errors import SelfBlockError
from fairlead.moderation.models import Block
from fairlead.moderation.schemas import BlockedUser
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries

BLOCK_RATE_LIMIT = RateLimit("blocks per user", max_count=120, window_minutes=60)


async def block_user(uow: UnitOfWork, *, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise SelfBlockError(f"blocked_id={blocked_id} equals blocker_id")
    if await uow.session.get(Profile, blocked_id) is None:
        raise NotFoundError(f"user_id={blocked_id} does not exist")
    await uow.enforce_rate_limit(BLOCK_RATE_LIMIT, blocker_id)
    await uow.session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=uow.now)
        .on_conflict_do_nothing()
    )


async def unblock_user(uow: UnitOfWork, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await uow.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))


async def list_blocked_users(uow: UnitOfWork, *, blocker_id: UUID, page: PageRequest) -> Page[BlockedUser]:
    statement = select(Block.blocked_id, Block.created_at).filter_by(blocker_id=blocker_id)
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Block.created_at, Block.blocked_id]
    )
    users = await load_user_summaries(uow, (row.blocked_id for row in rows))
    for user in users.values():
        # Otherwise a blocked user could watch the blocker's presence by blocking them in return.
        user.online = False
    items = [BlockedUser(user=users[row.blocked_id], blocked_at=row.created_at) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
