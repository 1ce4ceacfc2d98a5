"""Removes a user's personal data. This is the only module that writes to the tables of every feature."""

from uuid import UUID

from sqlalchemy import delete, exists, func, select, update

from fairlead.account.user_references import USER_REFERENCE_POLICIES, Erasure, get_column
from fairlead.auth.models import SignInCode, User
from fairlead.auth.sessions import revoke_sessions
from fairlead.catalog.schemas import LocationInput
from fairlead.catalog.service import resolve_location
from fairlead.chat.service import remove_user_messages
from fairlead.communities.service import leave_all_communities
from fairlead.contracts.models import DisputeStatement
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.service import delete_user_credentials
from fairlead.escrow.payout_accounts import delete_payout_account
from fairlead.files.models import StoredFile
from fairlead.files.service import delete_file
from fairlead.jobs.models import Job, JobState
from fairlead.jobs.service import remove_job
from fairlead.moderation.reports import delete_resolved_reports
from fairlead.notifications.service import delete_user_notifications
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.profiles.models import Profile
from fairlead.reviews.models import Review
from fairlead.rewards.service import delete_user_rewards
from fairlead.sites.erasure import remove_user_from_sites

DELETED_USER_NAME = "Former member"
DELETED_USER_LOCATION = LocationInput(name="Unknown port")


async def remove_jobs(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(delete(Job).where(Job.employer_id == user_id, Job.state == JobState.DRAFT))
    for job_id in await uow.session.scalars(
        select(Job.id).where(Job.employer_id == user_id).order_by(Job.id)
    ):
        await remove_job(uow, job_id)


async def transfer_organizations(uow: UnitOfWork, user_id: UUID) -> None:
    """Pass each organization of `user_id` to another manager, if it has one, and detach their photos."""
    successor_id = (
        select(OrganizationManager.user_id)
        .where(OrganizationManager.organization_id == Organization.id, OrganizationManager.user_id != user_id)
        .order_by(OrganizationManager.user_id)
        .limit(1)
        .scalar_subquery()
    )
    await uow.session.execute(
        update(Organization)
        .where(Organization.owner_id == user_id)
        .values(owner_id=func.coalesce(successor_id, user_id))
    )
    file_ids = select(StoredFile.id).where(StoredFile.owner_id == user_id)
    await uow.session.execute(
        update(Organization).where(Organization.photo_id.in_(file_ids)).values(photo_id=None)
    )


async def erase_authored_text(uow: UnitOfWork, user_id: UUID) -> None:
    """A review keeps its stars, so that deleting an account cannot change another user's rating."""
    await remove_user_messages(uow, user_id)
    for model in (Review, DisputeStatement):
        await uow.session.execute(update(model).where(model.author_id == user_id).values(text=""))


async def delete_referencing_rows(uow: UnitOfWork, user_id: UUID) -> None:
    for policy in USER_REFERENCE_POLICIES:
        if policy.erasure is Erasure.DELETE:
            column = get_column(policy.column_name)
            await uow.session.execute(delete(column.table).where(column == user_id))


async def replace_profile(uow: UnitOfWork, user_id: UUID) -> None:
    """Leave an anonymous profile for the other party's history. A new row retains no value by omission."""
    location = await resolve_location(uow, DELETED_USER_LOCATION)
    await uow.session.execute(delete(Profile).where(Profile.user_id == user_id))
    uow.session.add(
        Profile(
            user_id=user_id,
            name=DELETED_USER_NAME,
            roles=[],
            time_zone="UTC",
            home_location_id=location.id,
            online=False,
            hidden=True,
            search_text="",
        )
    )


async def anonymize_account(uow: UnitOfWork, user_id: UUID) -> None:
    user = await uow.session.get_one(User, user_id)
    await uow.session.execute(delete(SignInCode).where(SignInCode.recipient.in_([user.email, user.phone])))
    user.email = user.phone = user.staff_name = user.referral_code = user.referred_by_id = None
    user.is_staff = user.email_notices = False
    user.deleted_at = uow.now
    await revoke_sessions(uow, user_id=user_id)


async def erase_user(uow: UnitOfWork, user_id: UUID) -> None:
    await remove_jobs(uow, user_id)
    await erase_authored_text(uow, user_id)
    await remove_user_from_sites(uow, user_id=user_id)
    await transfer_organizations(uow, user_id)
    await leave_all_communities(uow, user_id)
    if await uow.session.scalar(select(exists().where(Profile.user_id == user_id))):
        await delete_user_credentials(uow, user_id)
    await delete_payout_account(uow, user_id)
    await delete_user_rewards(uow, user_id)
    await delete_user_notifications(uow, user_id)
    await delete_resolved_reports(uow, User.id == user_id)
    await delete_referencing_rows(uow, user_id)
    await replace_profile(uow, user_id)
    for file_id in await uow.session.scalars(select(StoredFile.id).where(StoredFile.owner_id == user_id)):
        await delete_file(uow, file_id)
    await anonymize_account(uow, user_id)
