import asyncio
import inspect
import time

POLL_INTERVAL_SECONDS = 0.05
# Only ends a test that hangs, so it is far above the time that a loaded machine needs.
TIMEOUT_SECONDS = 60


async def wait_until_equal(read_value, expected_value, *, timeout_seconds=TIMEOUT_SECONDS):
    """Call `read_value`, which can be asynchronous, until it returns `expected_value`."""
    deadline = time.monotonic() + timeout_seconds
    while True:
        value = read_value()
        if inspect.isawaitable(value):
            value = await value
        if value == expected_value:
            return
        assert time.monotonic() < deadline, f"expected {expected_value!r}, last read {value!r}"
        await asyncio.sleep(POLL_INTERVAL_SECONDS)
