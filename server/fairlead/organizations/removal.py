from uuid import UUID

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.service import delete_file
from fairlead.jobs.search_columns import refresh_job_search_texts
from fairlead.organizations.editing import lock_organization


async def remove_organization_content(uow: UnitOfWork, organization_id: UUID) -> None:
    """Erase the text and the photo, without a manager check. The row stays for its jobs and contracts."""
    organization = await lock_organization(uow, organization_id)
    photo_id = organization.photo_id
    organization.name = f"Unnamed {organization.kind}"
    organization.flag = organization.search_text = ""
    organization.photo_id = None
    await refresh_job_search_texts(uow, organization)
    await uow.session.flush()
    if photo_id:
        await delete_file(uow, photo_id)
