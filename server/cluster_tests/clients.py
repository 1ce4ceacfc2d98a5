import asyncio
from contextlib import suppress
from uuid import uuid4

import socketio

from tests.clients import JsonClient

TIMEOUT_SECONDS = 30


class SocketClient(socketio.AsyncClient):
    """Records every event and the code of a refused connection. It does not reconnect by itself."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = []
        self.refusal_codes = []
        self.on("*", lambda event, payload: self.events.append((event, payload)))
        self.on("connect_error", lambda refusal: self.refusal_codes.append(refusal["message"]))

    def list_payloads(self, expected_event):
        return [payload for event, payload in self.events if event == expected_event]

    def list_message_bodies(self):
        return [payload["message"]["body"] for payload in self.list_payloads("message:new")]

    async def send_message(self, recipient, body, client_id=None):
        """Return the acknowledgement."""
        payload = {"recipientId": recipient.id, "clientId": client_id or str(uuid4()), "body": body}
        return await self.call("message:send", payload, timeout=TIMEOUT_SECONDS)


class UserClient(JsonClient):
    """One user's HTTP requests and sockets, which go to one server process at a time."""

    def __init__(self, server):
        super().__init__(timeout=TIMEOUT_SECONDS, trust_env=False)
        self.email = f"{uuid4().hex}@example.com"
        self.id = self.token = None
        self.sockets = []
        self.use_server(server)

    def use_server(self, server):
        self.server = server
        self.base_url = f"{server.url}/api"

    async def request_code(self):
        return await self.post("/auth/codes", json={"channel": "email", "recipient": self.email})

    async def sign_in(self, smtp_server):
        (await self.request_code()).raise_for_status()
        code = smtp_server.list_subjects(self.email)[-1][:6]
        session = await self.post_json(
            "/auth/sessions", {"channel": "email", "recipient": self.email, "code": code}
        )
        self.id, self.token = session["userId"], session["token"]
        self.headers["Authorization"] = f"Bearer {self.token}"

    async def attempt_connection(self):
        """Return the socket, also after a refusal."""
        socket = SocketClient()
        self.sockets.append(socket)
        with suppress(socketio.exceptions.ConnectionError):
            await socket.connect(
                self.server.url,
                auth={"token": self.token},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        return socket

    async def connect_socket(self):
        """Repeat a refused connection, as the app does."""
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while not (socket := await self.attempt_connection()).connected:
                assert socket.refusal_codes == ["service_unavailable"]
        return socket

    async def aclose(self):
        for socket in self.sockets:
            await socket.disconnect()
        await super().aclose()
