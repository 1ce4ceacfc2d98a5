from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    """Return the calendar date of `instant` in the IANA zone `time_zone`."""
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_day_start(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_day_end(day: date, time_zone: str) -> datetime:
    """Return the exclusive end of `day`, which is the start of the next day."""
    return get_day_start(day + timedelta(days=1), time_zone)
