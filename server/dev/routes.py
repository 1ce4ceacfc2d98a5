"""Routes that control the fakes. They answer loopback clients only."""

from datetime import timedelta
from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from dev.environment import DevEnvironment
from dev.seed import seed_database
from fairlead.auth.service import create_staff
from fairlead.core.dependencies import ClientAddressDep, UnitOfWorkDep
from fairlead.core.errors import ForbiddenError, NotFoundError
from fairlead.core.schemas import ApiModel
from fairlead.scheduler import FREQUENT_TASKS, NIGHTLY_TASKS, pause_tasks, run_tasks
from tests.fakes.escrow import EscrowMode


async def require_loopback(client_address: ClientAddressDep) -> None:
    if not ip_address(client_address).is_loopback:
        raise ForbiddenError(f"client_address={client_address} is not a loopback address")


async def get_environment(request: Request) -> DevEnvironment:
    environment: DevEnvironment = request.app.state.dev_environment
    return environment


EnvironmentDep = Annotated[DevEnvironment, Depends(get_environment)]

router = APIRouter(prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback)])


class ClockRequest(ApiModel):
    advance_seconds: float


class EscrowRequest(ApiModel):
    mode: EscrowMode


class ResetRequest(ApiModel):
    seed: bool = False


class StaffRequest(ApiModel):
    email: str
    name: str = "Sam Verity"


@router.get("/codes")
async def get_latest_code(environment: EnvironmentDep, recipient: str) -> dict[str, str]:
    code = environment.mail.find_latest_code(recipient) or environment.sms.find_latest_code(recipient)
    if code is None:
        raise NotFoundError(f"no code was sent to recipient={recipient}")
    return {"code": code}


@router.post("/clock")
async def advance_clock(environment: EnvironmentDep, body: ClockRequest) -> None:
    environment.clock.offset += timedelta(seconds=body.advance_seconds)


@router.post("/scheduler")
async def run_scheduler(environment: EnvironmentDep) -> None:
    await run_tasks(environment.runtime, [*NIGHTLY_TASKS, *FREQUENT_TASKS])


@router.post("/escrow")
async def configure_escrow(environment: EnvironmentDep, body: EscrowRequest) -> None:
    environment.escrow.mode = body.mode


@router.post("/reset")
async def reset_environment(environment: EnvironmentDep, body: ResetRequest) -> None:
    async with pause_tasks(environment.runtime):
        await environment.reset_state()
        if body.seed:
            await seed_database(environment)


@router.post("/staff")
async def create_staff_user(uow: UnitOfWorkDep, body: StaffRequest) -> dict[str, UUID]:
    return {"id": (await create_staff(uow, body.email, body.name)).id}
