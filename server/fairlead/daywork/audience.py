"""Selects the crew who are notified of an urgent job."""

from dataclasses import replace
from datetime import date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, func, or_, select

from fairlead.auth.models import Mode, User
from fairlead.catalog.models import Location
from fairlead.contracts.models import Contract, Dispute
from fairlead.core.pagination import PageRequest
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.queries import PRIVATE_CODES
from fairlead.daywork.models import DayworkInvitation
from fairlead.daywork.schemas import AudienceInput
from fairlead.profiles.coordinates import Coordinates
from fairlead.profiles.models import AvailabilityRange, Profile
from fairlead.profiles.summaries import is_online, select_present_user_ids
from fairlead.search.candidates import CREW_SOURCE, build_crew_candidates
from fairlead.search.conditions import is_available, is_booked
from fairlead.search.ranking import add_conditions, load_ranks
from fairlead.search.schemas import CrewFilters

RADIUS_KM = 50
MAX_INVITATIONS_PER_JOB = 50
MAX_INVITATIONS_PER_USER = 5
LIMIT_WINDOW = timedelta(hours=24)

# For a requested role, the other roles whose duties include it.
COVERING_ROLES = {
    "dayworker": ["deckhand", "deck_stew"],
    "deckhand": ["lead_deckhand", "deck_stew"],
    "steward": ["deck_stew"],
}
UNBOOSTED_CREW_SOURCE = replace(CREW_SOURCE, featured_boost_km=0)


class AudienceMember(NamedTuple):
    user_id: UUID
    online: bool


def is_free_on(work_date: date) -> ColumnElement[bool]:
    """A user in crew mode who has entered no upcoming availability counts as free while the toggle is on."""
    has_upcoming_range = exists().where(
        AvailabilityRange.user_id == Profile.user_id, AvailabilityRange.end_date >= work_date
    )
    is_in_crew_mode = exists().where(User.id == Profile.user_id, User.mode == Mode.CREW)
    return or_(
        is_available(work_date, work_date),
        and_(Profile.online, ~has_upcoming_range, is_in_crew_mode, ~is_booked(work_date, work_date)),
    )


def select_capped_user_ids(now: datetime) -> Select[UUID]:
    return (
        select(DayworkInvitation.crew_id)
        .where(DayworkInvitation.created_at > now - LIMIT_WINDOW)
        .group_by(DayworkInvitation.crew_id)
        .having(func.count() >= MAX_INVITATIONS_PER_USER)
    )


def select_disputed_user_ids(employer_id: UUID, work_date: date) -> Select[UUID]:
    """A dispute frees the contract's dates, but its crew member is not a replacement for themselves."""
    return (
        select(Contract.crew_id)
        .join(Dispute)
        .where(
            Contract.employer_id == employer_id,
            Contract.start_date <= work_date,
            Contract.end_date >= work_date,
        )
    )


async def list_audience(
    uow: UnitOfWork, *, employer_id: UUID, details: AudienceInput, location: Location, work_date: date
) -> list[AudienceMember]:
    """Return the crew to notify: online first, then the nearest."""
    origin = Coordinates(location.lat, location.lng)
    filters = CrewFilters(
        roles=[details.role, *COVERING_ROLES.get(details.role, [])],
        # IDs and visas are not searchable. They appear in a responder's checklist.
        licenses=[code for code in details.license_tags if code not in PRIVATE_CODES],
        radius_km=RADIUS_KM,
    )
    nearby_crew = await build_crew_candidates(uow, viewer_id=employer_id, filters=filters, origin=origin)
    everyone = add_conditions(
        replace(nearby_crew, source=UNBOOSTED_CREW_SOURCE, tags=[], min_match_count=0),
        is_free_on(work_date),
        Profile.user_id.not_in(select_capped_user_ids(uow.now)),
        Profile.user_id.not_in(select_disputed_user_ids(employer_id, work_date)),
    )
    present = replace(everyone, possible_ids=select_present_user_ids(uow.now))
    page = PageRequest(limit=MAX_INVITATIONS_PER_JOB)

    ranks = await load_ranks(uow, add_conditions(present, is_online(uow.now)), page)
    audience = [AudienceMember(rank.id, online=True) for rank in ranks]
    if len(audience) < MAX_INVITATIONS_PER_JOB:
        ranks = await load_ranks(uow, add_conditions(everyone, ~is_online(uow.now)), page)
        audience += [AudienceMember(rank.id, online=False) for rank in ranks]
    return audience[:MAX_INVITATIONS_PER_JOB]
