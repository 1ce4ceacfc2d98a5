"""Finds the people to whom a user can write."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, union_all

from fairlead.applications.models import Application
from fairlead.chat.participants import build_peer_id, can_message, has_participant
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.text import match_search_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.jobs.models import Job
from fairlead.network.queries import select_connected_ids
from fairlead.profiles.models import Profile
from fairlead.profiles.schemas import UserSummary
from fairlead.profiles.summaries import load_user_summaries


def is_contact_of(viewer_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a Profile shares a connection, chat or application with `viewer_id`."""
    return Profile.user_id.in_(
        union_all(
            select_connected_ids(viewer_id),
            select(build_peer_id(viewer_id)).where(has_participant(viewer_id)),
            select(Application.crew_id).join(Job).where(Job.employer_id == viewer_id),
            select(Job.employer_id).join(Application).where(Application.crew_id == viewer_id),
        )
    )


async def list_recipients(
    uow: UnitOfWork, *, viewer_id: UUID, query: str, page: PageRequest
) -> Page[UserSummary]:
    """List connections, then other contacts. A `query` also finds, after them, anyone who is not hidden."""
    is_connected = Profile.user_id.in_(select_connected_ids(viewer_id))
    is_contact = is_contact_of(viewer_id)
    matches_query = and_(match_search_text(Profile.search_text, query), or_(is_contact, ~Profile.hidden))
    rows, next_cursor = await fetch_page(
        uow.session,
        select(Profile.user_id).where(
            matches_query if query else is_contact, can_message(viewer_id, Profile.user_id)
        ),
        page,
        sort_keys=[~is_connected, ~is_contact, Profile.name, Profile.user_id],
        descending=False,
    )
    summaries = await load_user_summaries(uow, [row.user_id for row in rows])
    return Page(items=[summaries[row.user_id] for row in rows], next_cursor=next_cursor)
