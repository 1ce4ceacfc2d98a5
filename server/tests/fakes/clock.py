from datetime import UTC, datetime, timedelta

INITIAL_TIME = datetime(2027, 3, 1, 12, 0, tzinfo=UTC)


class FrozenClock:
    """Stays at `current_time`, initially Monday 2027-03-01 12:00 UTC, until a test moves it."""

    def __init__(self) -> None:
        self.current_time = INITIAL_TIME

    def now(self) -> datetime:
        return self.current_time

    def advance_time(self, **duration: float) -> None:
        """`duration` takes the keyword arguments of timedelta."""
        self.current_time += timedelta(**duration)
