"""Inserts the scenarios' people and jobs as the rows that search and the scorer read."""

from datetime import date, timedelta
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid4, uuid5

from evaluation.contracts import build_contract
from evaluation.scenarios import CrewRecord, JobRecord, Scenarios
from fairlead.auth.models import User
from fairlead.catalog.schemas import LocationInput
from fairlead.catalog.service import resolve_location
from fairlead.contracts.models import Contract, ContractState
from fairlead.core.money import Currency, RateUnit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.files.models import StoredFile
from fairlead.jobs.models import Job, JobState
from fairlead.profiles.models import AvailabilityRange, Profile
from fairlead.profiles.search_columns import refresh_search_columns

# jobs.csv gives an employer's rating without its number of reviews.
EMPLOYER_REVIEW_COUNT = 10
# The employer of a past contract when crew.csv names none.
OTHER_EMPLOYER_KEY = "other_employer"


def build_id(key: str) -> UUID:
    """Ids break ties in both orders, so they must be the same in every run."""
    return uuid5(NAMESPACE_OID, key)


def build_dates(uow: UnitOfWork, from_day: int, to_day: int) -> tuple[date, date]:
    today = uow.now.date()
    return today + timedelta(days=from_day), today + timedelta(days=to_day)


async def insert_profile(
    uow: UnitOfWork, key: str, *, port_code: str, rating: float, **columns: Any
) -> Profile:
    location = await resolve_location(uow, LocationInput(port_code=port_code))
    profile = Profile(
        user_id=build_id(key),
        name=key,
        time_zone="UTC",
        home_location_id=location.id,
        rating_tenths=round(rating * 10),
        search_text="",
        **columns,
    )
    uow.session.add(profile)
    await uow.session.flush()
    return profile


async def insert_credentials(uow: UnitOfWork, crew_id: UUID, codes: list[str]) -> None:
    document = StoredFile(
        id=uuid4(),
        owner_id=crew_id,
        is_private=True,
        content_type="image/jpeg",
        size_bytes=0,
        created_at=uow.now,
    )
    uow.session.add(document)
    await uow.session.flush()
    uow.session.add_all(
        Credential(
            user_id=crew_id,
            type=code,
            file_id=document.id,
            state=CredentialState.APPROVED,
            submitted_at=uow.now,
        )
        for code in codes
    )


def build_contracts(uow: UnitOfWork, record: CrewRecord) -> list[Contract]:
    contracts = [
        build_contract(
            build_id(employer_key),
            build_id(record.key),
            state=ContractState.COMPLETED,
            dates=build_dates(uow, -30, -26),
            day_rate_eur=record.past_day_rate_eur,
        )
        for employer_key in record.worked_for or [OTHER_EMPLOYER_KEY]
        if record.past_day_rate_eur
    ]
    if record.booked_from_day is None or record.booked_to_day is None:
        return contracts
    booking = build_contract(
        build_id(OTHER_EMPLOYER_KEY),
        build_id(record.key),
        state=ContractState.FUNDED,
        dates=build_dates(uow, record.booked_from_day, record.booked_to_day),
        day_rate_eur=200,
    )
    return [*contracts, booking]


async def insert_crew_member(uow: UnitOfWork, record: CrewRecord) -> None:
    profile = await insert_profile(
        uow,
        record.key,
        port_code=record.port,
        rating=record.rating,
        rating_count=record.review_count,
        level=record.level,
        roles=record.roles,
        license_tags=record.declared_licenses,
        experience_years=record.experience_years,
        headline=record.headline,
    )
    await insert_credentials(uow, profile.user_id, record.verified_licenses)
    await refresh_search_columns(uow, profile)
    start_date, end_date = build_dates(uow, record.available_from_day, record.available_to_day)
    uow.session.add(AvailabilityRange(user_id=profile.user_id, start_date=start_date, end_date=end_date))
    uow.session.add_all(build_contracts(uow, record))


async def insert_job(uow: UnitOfWork, record: JobRecord) -> None:
    if await uow.session.get(Profile, build_id(record.employer)) is None:
        await insert_profile(
            uow,
            record.employer,
            port_code=record.port,
            rating=record.employer_rating,
            rating_count=EMPLOYER_REVIEW_COUNT if record.employer_rating else 0,
            level=record.employer_level,
            roles=["boat_manager"],
        )
    location = await resolve_location(uow, LocationInput(port_code=record.port))
    start_date, end_date = build_dates(uow, record.start_day, record.end_day)
    job = Job(
        id=build_id(record.key),
        employer_id=build_id(record.employer),
        title=record.title,
        description=record.description,
        type=record.type,
        role_tags=record.roles,
        license_tags=record.licenses,
        min_experience=record.min_experience,
        location_id=location.id,
        start_date=start_date,
        end_date=end_date,
        rate_minor=record.day_rate_eur * 100,
        currency=Currency.EUR,
        rate_unit=RateUnit.DAY,
        employer_covers_fee=False,
        positions=1,
        state=JobState.OPEN,
        created_at=uow.now,
    )
    uow.session.add(job)


async def seed_scenarios(uow: UnitOfWork, scenarios: Scenarios) -> None:
    user_keys = {
        OTHER_EMPLOYER_KEY,
        *(job.employer for job in scenarios.jobs),
        *(crew.key for crew in scenarios.crew),
    }
    uow.session.add_all(User(id=build_id(key), created_at=uow.now) for key in user_keys)
    await uow.session.flush()
    for crew_record in scenarios.crew:
        await insert_crew_member(uow, crew_record)
    for job_record in scenarios.jobs:
        await insert_job(uow, job_record)
