"""Invented data, created through the services and dated relative to today."""

from sqlalchemy import exists, select

from dev.environment import DevEnvironment
from dev.seed.chat import seed_chat
from dev.seed.context import SeedContext
from dev.seed.contracts import seed_contracts
from dev.seed.credentials import seed_credentials
from dev.seed.daywork import seed_daywork
from dev.seed.feed import seed_feed
from dev.seed.jobs import seed_jobs
from dev.seed.moderation import seed_moderation
from dev.seed.network import seed_network
from dev.seed.notifications import seed_notifications
from dev.seed.organizations import seed_organizations
from dev.seed.payments import seed_payments
from dev.seed.profiles import seed_profiles
from dev.seed.reviews import seed_reviews
from dev.seed.rewards import seed_rewards
from dev.seed.saved import seed_saved
from dev.seed.sites import seed_sites
from dev.seed.users import seed_users
from dev.seed.wallet import seed_wallet
from fairlead.auth.models import User
from fairlead.core.unit_of_work import begin_unit_of_work

SEED_STEPS = (
    seed_users,
    seed_organizations,
    seed_profiles,
    seed_credentials,
    seed_jobs,
    seed_wallet,
    seed_contracts,
    seed_payments,
    seed_chat,
    seed_reviews,
    seed_network,
    seed_feed,
    seed_rewards,
    seed_sites,
    seed_daywork,
    seed_saved,
    seed_moderation,
    seed_notifications,
)


async def seed_database(environment: DevEnvironment) -> None:
    context = SeedContext(environment)
    environment.mail.prints_messages = False
    for run_step in SEED_STEPS:
        await run_step(context)
        context.set_time_ago()
    await context.run_frequent_tasks()
    environment.mail.prints_messages = True


async def seed_empty_database(environment: DevEnvironment) -> None:
    """Seed a database that has no users. An interrupted seed is removed, so the next start repeats it."""
    async with begin_unit_of_work(environment.runtime) as uow:
        has_users = await uow.session.scalar(select(exists().select_from(User)))
    try:
        if not has_users:
            print("Seeding the development database...", flush=True)
            await seed_database(environment)
    except BaseException:
        await environment.reset_state()
        raise
    finally:
        await environment.runtime.engine.dispose()
        await environment.bank.engine.dispose()
