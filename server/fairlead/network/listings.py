from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.visibility import is_visible_to
from fairlead.network.models import Connection
from fairlead.network.queries import IS_ACCEPTED, build_other_user_id, has_user, is_received_by
from fairlead.network.schemas import ConnectedUser, NetworkCounts
from fairlead.network.service import get_connection_status
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import build_user_summary, list_summary_columns


def is_listed_for(viewer_id: UUID) -> ColumnElement[bool]:
    return and_(has_user(viewer_id), is_visible_to(build_other_user_id(viewer_id), viewer_id))


async def fetch_connected_users(
    uow: UnitOfWork,
    *conditions: ColumnElement[bool],
    viewer_id: UUID,
    page: PageRequest,
    sort_keys: list[Any],
    descending: bool,
) -> Page[ConnectedUser]:
    statement = (
        select(Connection, *list_summary_columns(uow.now))
        .join_from(Connection, Profile, Profile.user_id == build_other_user_id(viewer_id))
        .where(is_listed_for(viewer_id), *conditions)
    )
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[*sort_keys, Profile.user_id], descending=descending
    )
    items = [
        ConnectedUser(
            **dict(build_user_summary(row)),
            status=get_connection_status(row.Connection, viewer_id),
            since=row.Connection.state_changed_at,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_connections(
    uow: UnitOfWork, *, viewer_id: UUID, query: str, page: PageRequest
) -> Page[ConnectedUser]:
    matches_query = match_search_text(Profile.search_text, query)
    return await fetch_connected_users(
        uow,
        IS_ACCEPTED,
        matches_query,
        viewer_id=viewer_id,
        page=page,
        sort_keys=[Profile.name],
        descending=False,
    )


async def list_requests(uow: UnitOfWork, *, viewer_id: UUID, page: PageRequest) -> Page[ConnectedUser]:
    """List the received requests and then the sent ones, each newest first."""
    sort_keys = [Connection.requester_id != viewer_id, Connection.state_changed_at]
    return await fetch_connected_users(
        uow, ~IS_ACCEPTED, viewer_id=viewer_id, page=page, sort_keys=sort_keys, descending=True
    )


async def count_connections(uow: UnitOfWork, viewer_id: UUID) -> NetworkCounts:
    result = await uow.session.execute(
        select(
            func.count().filter(IS_ACCEPTED).label("connection_count"),
            func.count().filter(is_received_by(viewer_id)).label("received_count"),
        ).where(is_listed_for(viewer_id))
    )
    return NetworkCounts.model_validate(result.one())
