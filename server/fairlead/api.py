"""Every HTTP route, under /api."""

from fastapi import APIRouter
from sqlalchemy import select

from fairlead.account import routes as account
from fairlead.admin import routes as admin
from fairlead.applications import routes as applications
from fairlead.auth import routes as auth
from fairlead.catalog import routes as catalog
from fairlead.chat import routes as chat
from fairlead.communities import routes as communities
from fairlead.contracts import routes as contracts
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.core.schemas import ApiModel, ErrorResponse
from fairlead.credentials import routes as credentials
from fairlead.daywork import routes as daywork
from fairlead.escrow import routes as escrow
from fairlead.feed import routes as feed
from fairlead.files import routes as files
from fairlead.jobs import routes as jobs
from fairlead.moderation import routes as moderation
from fairlead.network import routes as network
from fairlead.notifications import routes as notifications
from fairlead.organizations import routes as organizations
from fairlead.profiles import routes as profiles
from fairlead.recommendations import routes as recommendations
from fairlead.reviews import routes as reviews
from fairlead.rewards import routes as rewards
from fairlead.saved import routes as saved
from fairlead.search import routes as search
from fairlead.sites import routes as sites
from fairlead.wallet import routes as wallet

FEATURE_MODULES = (
    auth,
    catalog,
    files,
    notifications,
    profiles,
    moderation,
    credentials,
    organizations,
    network,
    rewards,
    jobs,
    applications,
    chat,
    escrow,
    wallet,
    contracts,
    reviews,
    communities,
    feed,
    sites,
    search,
    recommendations,
    daywork,
    saved,
    account,
    admin,
)

router = APIRouter(
    prefix="/api", responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}}
)


class Health(ApiModel):
    status: str


@router.get("/health", tags=["health"])
async def check_health(uow: UnitOfWorkDep) -> Health:
    await uow.session.execute(select(1))
    return Health(status="ok")


for feature_module in FEATURE_MODULES:
    router.include_router(feature_module.router)
