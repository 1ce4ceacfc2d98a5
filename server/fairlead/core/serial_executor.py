import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from fairlead.core.errors import ServiceUnavailableError

ResultT = TypeVar("ResultT")


class SerialExecutor:
    """Runs blocking functions one at a time in a dedicated thread, with a bounded queue."""

    def __init__(self, name: str, *, max_pending_count: int) -> None:
        self._name = name
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix=name)
        self._pending_slots = asyncio.Semaphore(max_pending_count)

    async def run_function(self, function: Callable[[], ResultT]) -> ResultT:
        if self._pending_slots.locked():
            raise ServiceUnavailableError(f"the {self._name} queue is full; retry the request")
        async with self._pending_slots:
            return await asyncio.get_running_loop().run_in_executor(self._executor, function)
