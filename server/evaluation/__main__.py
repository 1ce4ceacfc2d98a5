"""Reports NDCG@10 for AI picks and for the standard order, on a temporary database."""

import asyncio
import os
from statistics import mean

from dev.database import create_database_if_missing, drop_database, get_database_url, replace_database_name
from dev.environment import DevEnvironment
from evaluation.measurements import NDCG_CUTOFF, Measurement, measure_crew_for_job, measure_jobs_for_crew
from evaluation.scenarios import load_scenarios
from evaluation.seed import seed_scenarios
from fairlead.core.runtime import Runtime
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.schema import migrate_database

ROW_FORMAT = "{:<15}{:>10}{:>10}{:>10}{:>12}{:>8}{:>7}"


def format_row(name: str, measurements: list[Measurement]) -> str:
    standard_ndcg = mean(entry.standard_ndcg for entry in measurements)
    picks_ndcg = mean(entry.picks_ndcg for entry in measurements)
    return ROW_FORMAT.format(
        name,
        len(measurements),
        f"{standard_ndcg:.3f}",
        f"{picks_ndcg:.3f}",
        f"{(picks_ndcg - standard_ndcg) / (1 - standard_ndcg):.0%}",
        sum(entry.picks_ndcg > entry.standard_ndcg for entry in measurements),
        sum(entry.picks_ndcg < entry.standard_ndcg for entry in measurements),
    )


async def evaluate_scenarios(runtime: Runtime) -> None:
    scenarios = load_scenarios()
    async with begin_unit_of_work(runtime) as uow:
        await seed_scenarios(uow, scenarios)
    async with begin_unit_of_work(runtime) as uow:
        jobs_for_crew = [
            await measure_jobs_for_crew(uow, *entry) for entry in scenarios.jobs_for_crew.items()
        ]
        crew_for_job = [await measure_crew_for_job(uow, *entry) for entry in scenarios.crew_for_job.items()]

    print(f"Mean NDCG@{NDCG_CUTOFF} with the initial weights, on model-labelled scenarios\n")
    print(
        ROW_FORMAT.format("Direction", "Scenarios", "Standard", "AI picks", "Gap closed", "Better", "Worse")
    )
    print(format_row("Jobs for crew", jobs_for_crew))
    print(format_row("Crew for a job", crew_for_job))
    print(format_row("Overall", jobs_for_crew + crew_for_job))


async def main() -> None:
    database_url = replace_database_name(get_database_url(), f"fairlead_evaluation_{os.getpid()}")
    runtime = DevEnvironment(database_url).runtime
    await create_database_if_missing(database_url)
    try:
        await asyncio.to_thread(migrate_database, database_url)
        await evaluate_scenarios(runtime)
    finally:
        await runtime.engine.dispose()
        await drop_database(database_url)


if __name__ == "__main__":
    asyncio.run(main())
