import tomllib
from pathlib import Path
from typing import Any

from dev.seed.context import SeedContext
from fairlead.applications.service import apply_to_job, decline_application, mark_applications_viewed
from fairlead.catalog.schemas import LocationInput
from fairlead.jobs.schemas import JobInput
from fairlead.jobs.service import close_job, create_job

JOBS = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))

# (job key, crew key, hours ago, note)
APPLICATIONS = [
    (
        "charter_deckhand",
        "maya",
        26,
        "I’m in Antibes and free all week. Three seasons on deck, and I’ve driven the same tender.",
    ),
    ("charter_deckhand", "jonas", 20, "Just back from a delivery and living five minutes from the port."),
    ("charter_deckhand", "teo", 9, "Happy to take every tender run. I can be on board by 07:30."),
    (
        "charter_deckhand",
        "ben",
        2,
        "I’ve done daywork on the International Quay since spring and would love a first charter.",
    ),
    (
        "relief_chef",
        "luca",
        40,
        "I cook gluten-free all the time and know the Antibes market well. Menus on request.",
    ),
    ("relief_chef", "marta", 12, "Sous chef on a 70 m for two years, ready to run my own galley."),
    ("tender_driver", "teo", 30, "I drove guest shuttles in Cannes for the last three festivals."),
    ("tender_driver", "maya", 18, "Comfortable driving at night, and I know the anchorage."),
    ("season_bosun", "sipho", 100, "Eight years on deck, the last three as bosun."),
    ("season_bosun", "maya", 90, "Ready to step up after three seasons as a deckhand."),
    ("deck_stew", "maya", 5, "I grew up racing dinghies and have helped with service on charter."),
    ("turnaround_stew", "noor", 1, "Available both days."),
]
# (job key, crew keys, hours ago)
VIEWS = [("charter_deckhand", ["maya", "jonas"], 19), ("tender_driver", ["teo", "maya"], 3)]


async def seed_jobs(context: SeedContext) -> None:
    for key, job in JOBS.items():
        await seed_job(context, key, job)
    await seed_applications(context)

    context.set_time_ago(hours=60)
    async with context.begin_unit_of_work() as uow:
        await close_job(uow, employer_id=context.users["tom"], job_id=context.jobs["closed_polish"])
        await decline_application(
            uow,
            employer_id=context.users["hugo"],
            job_id=context.jobs["season_bosun"],
            crew_id=context.users["maya"],
        )


async def seed_job(context: SeedContext, key: str, job: dict[str, Any]) -> None:
    posting = job["posting"]
    details = JobInput(
        title=job["title"],
        description=job["description"],
        organization_id=context.organizations[posting["organization"]],
        location=LocationInput(port_code=posting["port"]),
        start_date=context.get_date(posting["start_day"]),
        end_date=context.get_date(posting["end_day"]) if "end_day" in posting else None,
        **job["requirements"],
        **job["terms"],
    )
    context.set_time_ago(hours=posting["hours_ago"])
    async with context.begin_unit_of_work() as uow:
        created_job = await create_job(uow, employer_id=context.users[posting["employer"]], details=details)
    context.jobs[key] = created_job.id


async def seed_applications(context: SeedContext) -> None:
    for job_key, crew_key, hours_ago, note in APPLICATIONS:
        context.set_time_ago(hours=hours_ago)
        async with context.begin_unit_of_work() as uow:
            await apply_to_job(uow, job_id=context.jobs[job_key], crew_id=context.users[crew_key], note=note)

    for job_key, crew_keys, hours_ago in VIEWS:
        context.set_time_ago(hours=hours_ago)
        async with context.begin_unit_of_work() as uow:
            await mark_applications_viewed(
                uow,
                employer_id=context.users[JOBS[job_key]["posting"]["employer"]],
                job_id=context.jobs[job_key],
                crew_ids=[context.users[crew_key] for crew_key in crew_keys],
            )
