"""What an organization's owner can change."""

from uuid import UUID

from sqlalchemy import delete, select

from fairlead.core.errors import NotFoundError
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.service import delete_file, store_photo
from fairlead.jobs.search_columns import refresh_job_search_texts
from fairlead.moderation.visibility import require_visible_user
from fairlead.notifications.models import NotificationSubject
from fairlead.notifications.service import notify_user
from fairlead.organizations.errors import OwnerRemovalError, OwnerRequiredError, TooManyManagersError
from fairlead.organizations.models import Organization, OrganizationManager
from fairlead.organizations.schemas import OrganizationInput
from fairlead.organizations.service import apply_organization_input

MAX_MANAGERS = 20
MANAGER_RATE_LIMIT = RateLimit("organization managers per user", max_count=100, window_minutes=60)


async def lock_organization(uow: UnitOfWork, organization_id: UUID) -> Organization:
    organization = await uow.session.get(Organization, organization_id, with_for_update={"key_share": True})
    if organization is None:
        raise NotFoundError(f"organization_id={organization_id} does not exist")
    return organization


def require_owner(organization: Organization, user_id: UUID) -> None:
    if organization.owner_id != user_id:
        raise OwnerRequiredError(f"user_id={user_id} does not own organization_id={organization.id}")


async def update_organization(
    uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID, details: OrganizationInput
) -> None:
    organization = await lock_organization(uow, organization_id)
    require_owner(organization, viewer_id)
    apply_organization_input(organization, details)
    await refresh_job_search_texts(uow, organization)


async def replace_organization_photo(
    uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID, content: bytes | None
) -> None:
    """Delete the current photo, and store `content` unless it is None."""
    organization = await lock_organization(uow, organization_id)
    require_owner(organization, viewer_id)
    previous_photo_id, organization.photo_id = organization.photo_id, None
    if content is not None:
        photo = await store_photo(uow, owner_id=viewer_id, content=content, is_private=False)
        organization.photo_id = photo.id
    if previous_photo_id:
        await delete_file(uow, previous_photo_id)


async def add_manager(uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID, user_id: UUID) -> None:
    organization = await lock_organization(uow, organization_id)
    require_owner(organization, viewer_id)
    await uow.enforce_rate_limit(MANAGER_RATE_LIMIT, viewer_id)
    await require_visible_user(uow, viewer_id=viewer_id, user_id=user_id)
    manager_ids = set(
        await uow.session.scalars(
            select(OrganizationManager.user_id).filter_by(organization_id=organization_id)
        )
    )
    if user_id in manager_ids:
        return
    if len(manager_ids) >= MAX_MANAGERS:
        raise TooManyManagersError(f"organization_id={organization_id} has {MAX_MANAGERS} managers")
    uow.session.add(OrganizationManager(organization_id=organization_id, user_id=user_id))
    await notify_user(
        uow,
        user_id=user_id,
        subject=NotificationSubject.ORGANIZATION,
        subject_id=organization_id,
        title=f"You now manage {organization.name}",
        body="You can post jobs and run sites in its name.",
    )


async def remove_manager(uow: UnitOfWork, *, viewer_id: UUID, organization_id: UUID, user_id: UUID) -> None:
    """The owner removes any other manager, and a manager can remove themselves."""
    organization = await lock_organization(uow, organization_id)
    if user_id != viewer_id:
        require_owner(organization, viewer_id)
    if user_id == organization.owner_id:
        raise OwnerRemovalError(f"user_id={user_id} owns organization_id={organization_id}")
    await uow.session.execute(
        delete(OrganizationManager).filter_by(organization_id=organization_id, user_id=user_id)
    )
