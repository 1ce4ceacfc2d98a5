"""Seeded random profiles and jobs with many ties in every sort key."""

from dataclasses import dataclass
from datetime import date
from random import Random
from uuid import UUID

from fairlead.auth.models import User
from fairlead.catalog.entries import expand_licenses
from fairlead.catalog.models import Location
from fairlead.catalog.schemas import LocationInput
from fairlead.catalog.service import resolve_location
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.jobs.models import Job
from fairlead.profiles.models import Presence, Profile

ROW_COUNT = 60
ROLE_CODES = ["deckhand", "bosun", "steward", "chef", "engineer", "captain", "rigger"]
LICENSE_CODES = ["stcw", "eng1", "tender", "powerboat_2", "vhf"]
# The first is the viewer's port, and the last has no coordinates.
LOCATION_NAMES = ["Antibes", "Golfe-Juan", "Cannes", "Nice", "Monaco", "Palma", "Lake Garda"]


@dataclass
class DataSet:
    origin: Location
    locations: dict[int, Location]
    profiles: dict[UUID, Profile]
    jobs: list[Job]
    online_ids: list[UUID]


def build_profile(random, user_id, locations):
    return Profile(
        user_id=user_id,
        name="Crew",
        roles=random.sample(ROLE_CODES, random.randint(1, 4)),
        search_licenses=sorted(expand_licenses(random.sample(LICENSE_CODES, random.randint(0, 4)))),
        experience_years=random.randint(0, 6),
        time_zone="Europe/Paris",
        home_location_id=random.choice(locations).id,
        verified=random.random() < 0.5,
        level=random.randint(1, 4),
        rating_tenths=random.choice([0, 45, 50]),
        search_text="crew",
    )


def build_job(random, user_ids, locations, now):
    return Job(
        id=UUID(int=random.getrandbits(128)),
        employer_id=random.choice(user_ids),
        title="Job",
        description="",
        type="temp",
        role_tags=random.sample(ROLE_CODES, random.randint(1, 3)),
        license_tags=random.sample(LICENSE_CODES, random.randint(0, 3)),
        min_experience=0,
        location_id=random.choice(locations).id,
        start_date=date(2027, 3, 10),
        rate_minor=18000,
        currency="EUR",
        rate_unit="day",
        employer_covers_fee=False,
        positions=1,
        state="open",
        created_at=now,
    )


async def create_data_set(runtime):
    random = Random(1)
    async with begin_unit_of_work(runtime) as uow:
        locations = [await resolve_location(uow, LocationInput(name=name)) for name in LOCATION_NAMES]
        user_ids = [UUID(int=random.getrandbits(128)) for _ in range(ROW_COUNT)]
        uow.session.add_all(User(id=user_id, created_at=uow.now) for user_id in user_ids)
        await uow.session.flush()
        profiles = {user_id: build_profile(random, user_id, locations) for user_id in user_ids}
        jobs = [build_job(random, user_ids, locations, uow.now) for _ in range(ROW_COUNT)]
        online_ids = random.sample(user_ids, ROW_COUNT // 2)
        heartbeats = [Presence(user_id=user_id, last_seen_at=uow.now) for user_id in online_ids]
        uow.session.add_all([*profiles.values(), *jobs, *heartbeats])
    return DataSet(
        locations[0], {location.id: location for location in locations}, profiles, jobs, online_ids
    )
