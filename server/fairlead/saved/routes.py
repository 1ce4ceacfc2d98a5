from uuid import UUID

from fastapi import APIRouter

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.jobs.schemas import JobSummary
from fairlead.saved import alerts, bookmarks
from fairlead.saved.schemas import Bookmarks, JobAlertSummary, ShortlistedCrew, ShortlistNote
from fairlead.search.schemas import JobFilters

router = APIRouter(prefix="/me", tags=["saved"])


@router.get("/job-alerts")
async def list_job_alerts(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[JobAlertSummary]:
    return await alerts.list_alerts(uow, user_id=viewer.id, page=page)


@router.post("/job-alerts", status_code=201)
async def create_job_alert(uow: UnitOfWorkDep, viewer: ViewerDep, body: JobFilters) -> JobAlertSummary:
    return await alerts.create_alert(uow, user_id=viewer.id, filters=body)


@router.delete("/job-alerts/{alert_id}", status_code=204)
async def delete_job_alert(uow: UnitOfWorkDep, viewer: ViewerDep, alert_id: UUID) -> None:
    await alerts.delete_alert(uow, user_id=viewer.id, alert_id=alert_id)


@router.get("/bookmarks")
async def get_bookmarks(uow: UnitOfWorkDep, viewer: ViewerDep) -> Bookmarks:
    return await bookmarks.get_bookmarks(uow, viewer.id)


@router.get("/saved-jobs")
async def list_saved_jobs(uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep) -> Page[JobSummary]:
    return await bookmarks.list_saved_jobs(uow, user_id=viewer.id, page=page)


@router.put("/saved-jobs/{job_id}", status_code=204)
async def save_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await bookmarks.save_job(uow, user_id=viewer.id, job_id=job_id)


@router.delete("/saved-jobs/{job_id}", status_code=204)
async def remove_saved_job(uow: UnitOfWorkDep, viewer: ViewerDep, job_id: UUID) -> None:
    await bookmarks.remove_saved_job(uow, user_id=viewer.id, job_id=job_id)


@router.get("/shortlist")
async def list_shortlist(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[ShortlistedCrew]:
    return await bookmarks.list_shortlist(uow, owner_id=viewer.id, page=page)


@router.put("/shortlist/{crew_id}", status_code=204)
async def add_to_shortlist(uow: UnitOfWorkDep, viewer: ViewerDep, crew_id: UUID) -> None:
    await bookmarks.add_to_shortlist(uow, owner_id=viewer.id, crew_id=crew_id)


@router.delete("/shortlist/{crew_id}", status_code=204)
async def remove_from_shortlist(uow: UnitOfWorkDep, viewer: ViewerDep, crew_id: UUID) -> None:
    await bookmarks.remove_from_shortlist(uow, owner_id=viewer.id, crew_id=crew_id)


@router.get("/shortlist/{crew_id}/note")
async def get_shortlist_note(uow: UnitOfWorkDep, viewer: ViewerDep, crew_id: UUID) -> ShortlistNote:
    entry = await bookmarks.get_shortlist_entry(uow, owner_id=viewer.id, crew_id=crew_id)
    return ShortlistNote.model_validate(entry)


@router.put("/shortlist/{crew_id}/note", status_code=204)
async def set_shortlist_note(
    uow: UnitOfWorkDep, viewer: ViewerDep, crew_id: UUID, body: ShortlistNote
) -> None:
    await bookmarks.set_shortlist_note(uow, owner_id=viewer.id, crew_id=crew_id, note=body.note)
