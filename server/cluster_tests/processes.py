"""The processes that this suite starts, each on its own loopback port."""

import asyncio
import json
import os
import random
import signal
import socket
import subprocess
import sys
from contextlib import asynccontextmanager, suppress

from redis.asyncio import Redis

from fairlead.schema import SERVER_DIRECTORY
from tests.polling import wait_until_equal

# Below the ephemeral range, so that no outgoing connection takes the port of a stopped process.
PORT_RANGE = range(20_000, 32_000)
START_TIMEOUT_SECONDS = 120


def find_free_port():
    while True:
        port = random.choice(PORT_RANGE)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


class ManagedProcess:
    def __init__(self, command, *, port, log_path, variables=None):
        self.port = port
        self.log_path = log_path
        self._command = command
        self._environment = os.environ | (variables or {})
        self._process = None

    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    async def ensure_started(self):
        if self.is_running():
            return
        with self.log_path.open("a") as log:
            self._process = await asyncio.to_thread(
                subprocess.Popen,
                self._command,
                cwd=SERVER_DIRECTORY,
                env=self._environment,
                stdout=log,
                stderr=log,
            )
        await wait_until_equal(
            lambda: self.is_listening() or not self.is_running(), True, timeout_seconds=START_TIMEOUT_SECONDS
        )
        assert self.is_running(), self.log_path.read_text()

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    async def kill_process(self):
        if self.is_running():
            self.send_signal(signal.SIGKILL)
            await wait_until_equal(self.is_running, False)


class ServerProcess(ManagedProcess):
    def __init__(self, log_path, variables):
        port = find_free_port()
        command = [sys.executable, "-m", "fairlead", "serve"]
        super().__init__(command, port=port, log_path=log_path, variables=variables | {"PORT": str(port)})
        self.url = f"http://127.0.0.1:{port}"

    def read_log_entries(self, **expected_fields):
        # The text after the last line break is an entry that is still being written.
        entries = map(json.loads, self.log_path.read_text().split("\n")[:-1])
        return [entry for entry in entries if expected_fields.items() <= entry.items()]


class RedisProcess(ManagedProcess):
    def __init__(self, log_path):
        port = find_free_port()
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, port=port, log_path=log_path)
        self.url = f"redis://127.0.0.1:{port}"

    @asynccontextmanager
    async def refuse_command(self, command):
        async with Redis.from_url(self.url) as redis:
            await redis.execute_command("ACL SETUSER", "default", f"-{command}")
            try:
                yield
            finally:
                await redis.execute_command("ACL SETUSER", "default", f"+{command}")
