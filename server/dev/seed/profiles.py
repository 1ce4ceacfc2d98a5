import tomllib
from pathlib import Path

from dev.seed.context import SeedContext
from fairlead.profiles.availability import set_availability
from fairlead.profiles.editing import update_profile
from fairlead.profiles.presence import record_heartbeat
from fairlead.profiles.schemas import DateRange, EarlierVessel, ProfileUpdate

PROFILES = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
ONLINE_USER_KEYS = ["sipho", "ines", "hugo", "luca", "jonas", "noor", "teo", "ben", "marta"]


async def seed_profiles(context: SeedContext) -> None:
    year = context.today.year
    async with context.begin_unit_of_work() as uow:
        for key, entry in PROFILES.items():
            vessels = [
                EarlierVessel(
                    name=name, role=role, length_meters=meters, start_year=year + first, end_year=year + last
                )
                for name, role, meters, first, last in entry.get("vessels", [])
            ]
            ranges = [
                DateRange(start=context.get_date(first), end=context.get_date(last))
                for first, last in entry.get("available_days", [])
            ]
            update = ProfileUpdate.model_validate({**entry, "earlier_vessels": vessels})
            await update_profile(uow, user_id=context.users[key], update=update)
            await set_availability(uow, user_id=context.users[key], ranges=ranges)

    # These users run no app. A heartbeat dated a year ahead keeps them online.
    context.set_time_ago(days=-365)
    async with context.begin_unit_of_work() as uow:
        for key in ONLINE_USER_KEYS:
            await record_heartbeat(uow, context.users[key])
