from datetime import time

from dev.seed.context import SeedContext
from fairlead.applications.service import apply_to_job
from fairlead.catalog.schemas import LocationInput
from fairlead.core.money import Currency
from fairlead.daywork.schemas import StartDay, UrgentJobInput
from fairlead.daywork.service import publish_urgent_job

# (employer key, organization key, port, role, rate, minutes ago, description, responder keys)
URGENT_JOBS = [
    (
        "tom",
        "halcyon",
        "antibes",
        "deckhand",
        17000,
        25,
        "A hand short for the wash-down before guests arrive. International Quay, berth 7. Lunch on board.",
        ["jonas", "ben", "teo"],
    ),
    (
        "ines",
        "vesper",
        "golfe_juan",
        "steward",
        16000,
        50,
        "Cabin turnaround and laundry between two charters. Uniform provided.",
        ["noor"],
    ),
]
RESPONSE_INTERVAL_MINUTES = 4


async def seed_daywork(context: SeedContext) -> None:
    for employer, organization, port, role, rate_minor, minutes_ago, description, responders in URGENT_JOBS:
        details = UrgentJobInput(
            role=role,
            license_tags=["stcw"],
            location=LocationInput(port_code=port),
            day=StartDay.TOMORROW,
            start_time=time(8),
            rate_minor=rate_minor,
            currency=Currency.EUR,
            organization_id=context.organizations[organization],
            description=description,
        )
        context.set_time_ago(minutes=minutes_ago)
        async with context.begin_unit_of_work() as uow:
            fan_out = await publish_urgent_job(uow, employer_id=context.users[employer], details=details)

        for index, crew_key in enumerate(responders, start=1):
            context.set_time_ago(minutes=minutes_ago - index * RESPONSE_INTERVAL_MINUTES)
            async with context.begin_unit_of_work() as uow:
                await apply_to_job(uow, job_id=fan_out.job_id, crew_id=context.users[crew_key], note="")
