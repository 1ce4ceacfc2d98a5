"""People whom a user may know. Each source reads a bounded number of rows."""

from uuid import UUID

from sqlalchemy import Select, func, select, true, union_all

from fairlead.contracts.models import Contract, ContractState
from fairlead.core.pagination import Page
from fairlead.core.planner import configure_search_planner
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to
from fairlead.network.listings import is_listed_for
from fairlead.network.models import Connection
from fairlead.network.queries import IS_ACCEPTED, build_other_user_id, has_user
from fairlead.network.schemas import SuggestedUser, SuggestionReason
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import load_user_summaries

MAX_SUGGESTIONS = 20
# Mutual connections are sampled: this many of the newest connections, and this many of each one's own.
MUTUAL_SAMPLE_SIZE = 50


def select_candidates(viewer_id: UUID) -> Select[UUID]:
    return select(Profile.user_id).where(
        Profile.user_id != viewer_id,
        ~Profile.hidden,
        is_visible_to(Profile.user_id, viewer_id),
        Profile.user_id.not_in(select(build_other_user_id(viewer_id)).where(has_user(viewer_id))),
    )


def select_colleagues(viewer_id: UUID) -> Select[UUID]:
    """Select the other parties of completed contracts, and crew who completed one on the same vessel."""
    is_completed = Contract.state == ContractState.COMPLETED
    organization_ids = (
        select(Contract.organization_id).where(Contract.crew_id == viewer_id, is_completed).correlate(None)
    )
    colleague_ids = union_all(
        select(Contract.employer_id).where(Contract.crew_id == viewer_id, is_completed),
        select(Contract.crew_id).where(Contract.employer_id == viewer_id, is_completed),
        select(Contract.crew_id).where(Contract.organization_id.in_(organization_ids), is_completed),
    )
    return select_candidates(viewer_id).where(Profile.user_id.in_(colleague_ids)).order_by(Profile.name)


def select_mutual_connections(viewer_id: UUID) -> Select[UUID]:
    first_degree = (
        select(build_other_user_id(viewer_id).label("user_id"))
        .where(is_listed_for(viewer_id), IS_ACCEPTED)
        .order_by(Connection.state_changed_at.desc())
        .limit(MUTUAL_SAMPLE_SIZE)
        .subquery()
    )
    second_degree = (
        select(build_other_user_id(first_degree.c.user_id).label("user_id"))
        .where(has_user(first_degree.c.user_id), IS_ACCEPTED)
        .limit(MUTUAL_SAMPLE_SIZE)
        .lateral()
    )
    return (
        select_candidates(viewer_id)
        .select_from(first_degree)
        .join(second_degree, true())
        .join(Profile, Profile.user_id == second_degree.c.user_id)
        .group_by(Profile.user_id)
        .order_by(func.count().desc(), Profile.user_id)
    )


def select_same_port(viewer: Profile) -> Select[UUID]:
    return (
        select_candidates(viewer.user_id)
        .where(Profile.search_location_id == viewer.search_location_id)
        .order_by(Profile.level.desc(), Profile.rating_tenths.desc(), Profile.user_id)
    )


async def list_suggestions(uow: UnitOfWork, viewer_id: UUID) -> Page[SuggestedUser]:
    """Return one page in which each user has the first reason that applies."""
    await configure_search_planner(uow.session)
    statements_by_reason = {
        SuggestionReason.WORKED_TOGETHER: select_colleagues(viewer_id),
        SuggestionReason.MUTUAL_CONNECTIONS: select_mutual_connections(viewer_id),
        SuggestionReason.SAME_PORT: select_same_port(await uow.session.get_one(Profile, viewer_id)),
    }
    reasons: dict[UUID, SuggestionReason] = {}
    for reason, statement in statements_by_reason.items():
        for user_id in await uow.session.scalars(statement.limit(MAX_SUGGESTIONS)):
            reasons.setdefault(user_id, reason)

    user_ids = list(reasons)[:MAX_SUGGESTIONS]
    users = await load_user_summaries(uow, user_ids)
    items = [SuggestedUser(**dict(users[user_id]), reason=reasons[user_id]) for user_id in user_ids]
    return Page(items=items, next_cursor=None)
