"""Converts every filter but the radius to SQL conditions on Job or Profile, which need no join."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, any_, exists, false, func, or_, select, type_coerce
from sqlalchemy.dialects.postgresql import ARRAY

from fairlead.catalog.entries import expand_licenses
from fairlead.catalog.models import Location
from fairlead.contracts.models import BOOKED_STATES, Contract
from fairlead.core.text import match_search_text
from fairlead.jobs.models import Job, is_job_listed
from fairlead.moderation.visibility import is_searchable_by
from fairlead.profiles.models import AvailabilityRange, Profile
from fairlead.profiles.summaries import is_online
from fairlead.search.schemas import CrewFilters, JobFilters
from fairlead.search.text import SearchTerm, parse_query

TRIGRAM_LENGTH = 3

Condition = ColumnElement[bool]


def has_any_tag(column: Any, codes: list[str]) -> Condition:
    return type_coerce(column, ARRAY(Text)).overlap(codes) if codes else false()


def is_any_of(column: Any, values: Select[Any]) -> Condition:
    """Unlike IN, `= ANY(ARRAY(...))` runs `values` once and looks each one up in an index."""
    condition: Condition = column == any_(func.array(values.correlate(None).scalar_subquery()))
    return condition


def is_available(start_date: date, end_date: date) -> Condition:
    """Return the condition that one of a Profile's ranges covers the dates and no booking overlaps them."""
    return and_(
        exists().where(
            AvailabilityRange.user_id == Profile.user_id,
            AvailabilityRange.start_date <= start_date,
            AvailabilityRange.end_date >= end_date,
        ),
        ~is_booked(start_date, end_date),
    )


def is_booked(start_date: date, end_date: date) -> Condition:
    return exists().where(
        Contract.crew_id == Profile.user_id,
        Contract.state.in_(BOOKED_STATES),
        Contract.blocks_dates,
        Contract.start_date <= end_date,
        Contract.end_date >= start_date,
    )


def match_phrase(column: Any, phrase: str) -> Condition:
    """A phrase shorter than a trigram must start a word, which is the only form that the index serves."""
    if len(phrase) >= TRIGRAM_LENGTH:
        return match_search_text(column, phrase)
    return or_(
        column.startswith(phrase, autoescape=True),
        *(column.contains(separator + phrase, autoescape=True) for separator in " /"),
    )


def match_job_term(term: SearchTerm) -> Condition:
    location_ids = select(Location.id).where(Location.port_code.in_(term.port_codes))
    return or_(
        match_phrase(Job.search_text, term.phrase),
        has_any_tag(Job.role_tags, term.role_codes),
        has_any_tag(Job.license_tags, term.license_codes),
        is_any_of(Job.location_id, location_ids) if term.port_codes else false(),
    )


def match_crew_term(term: SearchTerm) -> Condition:
    return or_(
        match_phrase(Profile.search_text, term.phrase),
        has_any_tag(Profile.roles, term.role_codes),
        has_any_tag(Profile.search_licenses, term.license_codes),
    )


def build_job_conditions(filters: JobFilters, *, viewer_id: UUID, now: datetime) -> list[Condition]:
    conditions = [
        is_job_listed(now),
        Job.employer_id != viewer_id,
        is_searchable_by(Job.employer_id, viewer_id),
        *map(match_job_term, parse_query(filters.q)),
    ]
    if filters.types:
        conditions.append(Job.type.in_(filters.types))
    if filters.roles:
        conditions.append(has_any_tag(Job.role_tags, filters.roles))
    if filters.licenses:
        conditions.append(has_any_tag(Job.license_tags, sorted(expand_licenses(filters.licenses))))
    if filters.min_experience:
        conditions.append(Job.min_experience >= filters.min_experience)
    if filters.date_from:
        conditions.append(Job.start_date >= filters.date_from)
    if filters.date_to:
        conditions.append(Job.start_date <= filters.date_to)
    return conditions


def build_crew_conditions(filters: CrewFilters, *, viewer_id: UUID, now: datetime) -> list[Condition]:
    conditions = [
        ~Profile.hidden,
        Profile.user_id != viewer_id,
        is_searchable_by(Profile.user_id, viewer_id),
        *map(match_crew_term, parse_query(filters.q)),
    ]
    if filters.online:
        conditions.append(is_online(now))
    if filters.verified:
        conditions.append(Profile.verified.is_(True))
    if filters.roles:
        conditions.append(has_any_tag(Profile.roles, filters.roles))
    if filters.licenses:
        conditions.append(Profile.search_licenses.contains(filters.licenses))
    if filters.min_experience:
        conditions.append(Profile.experience_years >= filters.min_experience)
    if dates := [day for day in (filters.date_from, filters.date_to) if day]:
        conditions.append(is_available(min(dates), max(dates)))
    return conditions
