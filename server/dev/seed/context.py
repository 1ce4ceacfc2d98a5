from contextlib import AbstractAsyncContextManager
from datetime import date, datetime, time, timedelta
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.environment import DevEnvironment
from fairlead.core.clock import get_local_date
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work
from fairlead.scheduler import FREQUENT_TASKS

TIME_ZONE = "Europe/Paris"


def read_photo(name: str) -> bytes:
    return (Path(__file__).parent / "photos" / f"{name}.jpg").read_bytes()


class SeedContext:
    """The clock, and the ids that earlier seed steps created, by short key."""

    def __init__(self, environment: DevEnvironment) -> None:
        self.environment = environment
        self.present_offset = environment.clock.offset
        self.today = get_local_date(environment.clock.now(), TIME_ZONE)
        self.users: dict[str, UUID] = {}
        self.organizations: dict[str, UUID] = {}
        self.jobs: dict[str, UUID] = {}
        self.contracts: dict[str, UUID] = {}

    def get_date(self, days_from_today: int) -> date:
        return self.today + timedelta(days=days_from_today)

    def set_time_ago(self, **duration: float) -> None:
        """Set the clock to `duration` (the keyword arguments of timedelta) before the present."""
        self.environment.clock.offset = self.present_offset - timedelta(**duration)

    def set_time(self, instant: datetime) -> None:
        self.environment.clock.offset += instant - self.environment.clock.now()

    def set_local_time(self, days_from_today: int, hour: int, minute: int) -> None:
        self.set_time(
            datetime.combine(self.get_date(days_from_today), time(hour, minute), ZoneInfo(TIME_ZONE))
        )

    def begin_unit_of_work(self) -> AbstractAsyncContextManager[UnitOfWork]:
        return begin_unit_of_work(self.environment.runtime)

    async def run_frequent_tasks(self) -> None:
        for task in FREQUENT_TASKS:
            await task(self.environment.runtime)
