"""A user's saved job searches. matching.py notifies their owners."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationInput
from fairlead.catalog.service import resolve_location
from fairlead.core.database import count_rows
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Profile
from fairlead.saved.errors import AlertLimitError
from fairlead.saved.models import JobAlert
from fairlead.saved.schemas import JobAlertSummary
from fairlead.search.schemas import JobFilters

MAX_ALERTS_PER_USER = 10


async def resolve_alert_origin(uow: UnitOfWork, *, user_id: UUID, filters: JobFilters) -> Location | None:
    """Return the center of the radius, or None when the search has no applicable radius."""
    if filters.radius_km is None:
        return None
    if filters.port_code or (filters.lat is not None and filters.lng is not None):
        return await resolve_location(uow, LocationInput.model_validate(filters))
    profile = await uow.session.get_one(Profile, user_id)
    location = await uow.session.get_one(Location, profile.search_location_id)
    return location if location.has_coordinates else None


def build_canonical_filters(filters: JobFilters, origin: Location | None) -> dict[str, Any]:
    """Sort the lists and fix the origin, so that the alert does not move with the user's port."""
    return filters.model_dump(mode="json") | {
        "types": sorted(set(filters.types)),
        "roles": sorted(filters.roles),
        "licenses": sorted(filters.licenses),
        "portCode": origin.port_code if origin else None,
        "lat": origin.lat if origin else None,
        "lng": origin.lng if origin else None,
        "radiusKm": filters.radius_km if origin else None,
    }


def select_alert_summaries(user_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(JobAlert.id, JobAlert.filters, JobAlert.created_at, Location.name.label("origin_name"))
        .outerjoin_from(JobAlert, Location)
        .where(JobAlert.user_id == user_id)
    )


async def create_alert(uow: UnitOfWork, *, user_id: UUID, filters: JobFilters) -> JobAlertSummary:
    """Save the search. Saving an equal search again returns the existing alert."""
    origin = await resolve_alert_origin(uow, user_id=user_id, filters=filters)
    canonical_filters = build_canonical_filters(filters, origin)
    await uow.session.execute(
        insert(JobAlert)
        .values(
            user_id=user_id,
            filters=canonical_filters,
            roles=filters.roles,
            origin_id=origin.id if origin else None,
            radius_km=canonical_filters["radiusKm"],
            created_at=uow.now,
        )
        .on_conflict_do_nothing()
    )
    alert_count = await count_rows(uow.session, JobAlert.user_id == user_id)
    if alert_count > MAX_ALERTS_PER_USER:
        raise AlertLimitError(f"user_id={user_id} already has {MAX_ALERTS_PER_USER} alerts")
    result = await uow.session.execute(
        select_alert_summaries(user_id).where(JobAlert.filters == canonical_filters)
    )
    return JobAlertSummary.model_validate(result.one())


async def list_alerts(uow: UnitOfWork, *, user_id: UUID, page: PageRequest) -> Page[JobAlertSummary]:
    rows, next_cursor = await fetch_page(
        uow.session, select_alert_summaries(user_id), page, sort_keys=[JobAlert.id]
    )
    return Page(items=[JobAlertSummary.model_validate(row) for row in rows], next_cursor=next_cursor)


async def delete_alert(uow: UnitOfWork, *, user_id: UUID, alert_id: UUID) -> None:
    await uow.session.execute(delete(JobAlert).filter_by(id=alert_id, user_id=user_id))
