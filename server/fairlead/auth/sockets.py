"""Authenticates sockets, and runs each socket event as an HTTP request is run."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Any, TypeVar

import structlog
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import delete

from fairlead.auth.errors import OnboardingRequiredError
from fairlead.auth.models import SessionSocket
from fairlead.auth.sessions import Viewer, authenticate_session, authenticate_token
from fairlead.core.error_handlers import convert_exception, convert_validation_errors
from fairlead.core.runtime import Runtime
from fairlead.core.schemas import ApiModel, constrain_text
from fairlead.core.unit_of_work import UnitOfWork, begin_unit_of_work

logger = structlog.get_logger()

PayloadT = TypeVar("PayloadT", bound=ApiModel)


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload_model: type[ApiModel]
    handler: Callable[[UnitOfWork, Viewer, Any], Awaitable[ApiModel | None]]


class SocketAuth(ApiModel):
    token: Annotated[str, constrain_text(min_length=0, max_length=1000)] = ""


def parse_payload(model: type[PayloadT], payload: Any) -> PayloadT:
    try:
        return model.model_validate(payload or {})
    except ValidationError as error:
        raise convert_validation_errors(error.errors(), skipped_part_count=0) from error


async def register_socket(runtime: Runtime, socket_id: str, token: str) -> None:
    async with begin_unit_of_work(runtime) as uow:
        viewer = await authenticate_token(uow, token)
        if not viewer.has_profile:
            raise OnboardingRequiredError(f"user_id={viewer.id} has no profile")
        uow.session.add(SessionSocket(socket_id=socket_id, session_id=viewer.session_id))

    realtime = runtime.providers.realtime
    try:
        await realtime.server.save_session(socket_id, {"session_id": viewer.session_id})
        await realtime.add_socket(socket_id, viewer.id)
    except Exception:
        await unregister_socket(runtime, socket_id)
        raise


async def unregister_socket(runtime: Runtime, socket_id: str) -> None:
    """Never raise: python-socketio would leave the socket in its rooms. A leftover row is harmless."""
    runtime.providers.realtime.socket_ids.discard(socket_id)
    try:
        async with begin_unit_of_work(runtime) as uow:
            await uow.session.execute(delete(SessionSocket).where(SessionSocket.socket_id == socket_id))
    except Exception:
        logger.exception("socket row not deleted")


async def handle_connect(runtime: Runtime, socket_id: str, environ: Any, auth: Any = None) -> None:
    try:
        await register_socket(runtime, socket_id, parse_payload(SocketAuth, auth).token)
    except Exception as error:
        raise SocketRefusedError(convert_exception(error).code) from error


async def handle_disconnect(runtime: Runtime, socket_id: str, reason: str) -> None:
    await unregister_socket(runtime, socket_id)


async def handle_event(
    runtime: Runtime, event: SocketEvent, socket_id: str, payload: Any = None
) -> dict[str, Any]:
    """Return the acknowledgement, `{data}` or `{error}`. An exception would send none."""
    try:
        socket_session = await runtime.providers.realtime.server.get_session(socket_id)
        async with begin_unit_of_work(runtime) as uow:
            viewer = await authenticate_session(uow, socket_session["session_id"])
            result = await event.handler(uow, viewer, parse_payload(event.payload_model, payload))
    except Exception as error:
        return {"error": convert_exception(error).build_response().model_dump(mode="json")}
    return {"data": result.model_dump(mode="json") if result else None}


def register_socket_events(runtime: Runtime, events: Iterable[SocketEvent]) -> None:
    server = runtime.providers.realtime.server
    server.on("connect", partial(handle_connect, runtime))
    server.on("disconnect", partial(handle_disconnect, runtime))
    for event in events:
        server.on(event.name, partial(handle_event, runtime, event))
