from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.notifications import inbox, service
from fairlead.notifications.schemas import NotificationSummary, PushTokenInput, UnreadCounts

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep
) -> Page[NotificationSummary]:
    return await inbox.list_notifications(uow, user_id=viewer.id, page=page)


@router.post("/notifications/read")
async def mark_all_notifications_read(
    uow: UnitOfWorkDep, viewer: ViewerDep, subject_id: Annotated[UUID | None, Query(alias="subjectId")] = None
) -> UnreadCounts:
    return await inbox.mark_all_notifications_read(uow, user_id=viewer.id, subject_id=subject_id)


@router.post("/notifications/{notification_id}/read")
async def mark_notification_read(
    uow: UnitOfWorkDep, viewer: ViewerDep, notification_id: UUID
) -> UnreadCounts:
    return await inbox.mark_notification_read(uow, user_id=viewer.id, notification_id=notification_id)


@router.get("/me/unread-counts")
async def get_unread_counts(uow: UnitOfWorkDep, viewer: ViewerDep) -> UnreadCounts:
    return await inbox.get_unread_counts(uow, viewer.id)


@router.put("/me/push-token", status_code=204)
async def register_push_token(uow: UnitOfWorkDep, viewer: ViewerDep, body: PushTokenInput) -> None:
    await service.register_push_token(uow, user_id=viewer.id, session_id=viewer.session_id, token=body.token)
