"""Reads the model-labelled scenarios in data/."""

import csv
import tomllib
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator

from fairlead.jobs.models import JobType

DATA_DIRECTORY = Path(__file__).parent / "data"

Codes = Annotated[list[str], BeforeValidator(str.split)]
# The relevance of each candidate, from 0 to 3, by its key.
Labels = dict[str, int]


class CrewRecord(BaseModel):
    key: str
    roles: Codes
    port: str
    experience_years: int
    verified_licenses: Codes = []
    declared_licenses: Codes = []
    available_from_day: int
    available_to_day: int
    booked_from_day: int | None = None
    booked_to_day: int | None = None
    past_day_rate_eur: int | None = None
    rating: float = 0
    review_count: int
    level: int
    worked_for: Codes = []
    headline: str


class JobRecord(BaseModel):
    key: str
    employer: str
    type: JobType
    roles: Codes
    licenses: Codes = []
    min_experience: int
    port: str
    start_day: int
    end_day: int
    day_rate_eur: int
    employer_rating: float
    employer_level: int
    title: str
    description: str


class Scenarios(BaseModel):
    crew: list[CrewRecord]
    jobs: list[JobRecord]
    crew_for_job: dict[str, Labels]
    jobs_for_crew: dict[str, Labels]


def read_records(file_name: str) -> list[dict[str, str]]:
    """Omit empty cells, so that their fields take the defaults."""
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return [{name: value for name, value in row.items() if value} for row in csv.DictReader(file)]


def load_scenarios() -> Scenarios:
    labels = tomllib.loads((DATA_DIRECTORY / "scenarios.toml").read_text(encoding="utf-8"))
    return Scenarios.model_validate(
        {"crew": read_records("crew.csv"), "jobs": read_records("jobs.csv"), **labels}
    )
