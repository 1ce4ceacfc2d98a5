from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.rate_limits import RateLimit
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to, require_visible_user
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.profiles.models import Profile
from fairlead.profiles.schemas import UserSummary
from fairlead.profiles.summaries import load_user_summaries
from fairlead.sites.errors import SiteOwnerRemovalError
from fairlead.sites.models import Site, SiteOperator
from fairlead.sites.service import emit_site_update, require_site_owner, select_operator_ids

ADD_RATE_LIMIT = RateLimit("site operators per user", max_count=100, window_minutes=60)


async def list_operators(uow: UnitOfWork, site: Site, *, page: PageRequest) -> Page[UserSummary]:
    sort_keys = [SiteOperator.created_at, SiteOperator.user_id]
    rows, next_cursor = await fetch_page(
        uow.session, select_operator_ids(site), page, sort_keys=sort_keys, descending=False
    )
    operators = await load_user_summaries(uow, [row.user_id for row in rows])
    return Page(items=[operators[row.user_id] for row in rows], next_cursor=next_cursor)


async def search_operator_candidates(
    uow: UnitOfWork, site: Site, *, viewer_id: UUID, query: str, page: PageRequest
) -> Page[UserSummary]:
    require_site_owner(site, viewer_id)
    statement = select(Profile.user_id).where(
        match_search_text(Profile.search_text, query),
        ~Profile.hidden,
        is_visible_to(Profile.user_id, viewer_id),
        Profile.user_id.not_in(select_operator_ids(site)),
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[Profile.name, Profile.user_id], descending=False
    )
    candidates = await load_user_summaries(uow, [row.user_id for row in rows])
    return Page(items=[candidates[row.user_id] for row in rows], next_cursor=next_cursor)


async def add_operator(uow: UnitOfWork, site: Site, *, viewer_id: UUID, user_id: UUID) -> None:
    require_site_owner(site, viewer_id)
    await uow.enforce_rate_limit(ADD_RATE_LIMIT, viewer_id)
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    inserted_user_id = await uow.session.scalar(
        insert(SiteOperator)
        .values(site_id=site.id, user_id=user_id, created_at=uow.now)
        .on_conflict_do_nothing()
        .returning(SiteOperator.user_id)
    )
    if inserted_user_id is None:
        return
    await notify_user(
        uow,
        user_id=user_id,
        subject=NotificationSubject.SITE,
        subject_id=site.id,
        title=f"You’re now an operator at {site.name}",
        body="You can check visitors in and out, and see who is on site.",
    )
    await emit_site_update(uow, site)


async def remove_operator(uow: UnitOfWork, site: Site, *, viewer_id: UUID, user_id: UUID) -> None:
    """The owner removes any other operator, and an operator can remove themselves."""
    if user_id != viewer_id:
        require_site_owner(site, viewer_id)
    if user_id == site.owner_id:
        raise SiteOwnerRemovalError(f"user_id={user_id} owns site_id={site.id}")
    # The recipients are read before the delete, so that they include the removed operator.
    await emit_site_update(uow, site)
    await uow.session.execute(
        delete(SiteOperator).where(SiteOperator.site_id == site.id, SiteOperator.user_id == user_id)
    )
