from uuid import UUID

from sqlalchemy import select

from fairlead.admin.audit_log.schemas import AuditEntrySummary
from fairlead.admin.users.summaries import load_account_summaries
from fairlead.audit.models import AuditEntry
from fairlead.core.pagination import Page, PageRequest, fetch_page
from fairlead.core.unit_of_work import UnitOfWork


async def list_audit_entries(
    uow: UnitOfWork, *, action_prefix: str, subject_id: UUID | None, page: PageRequest
) -> Page[AuditEntrySummary]:
    statement = select(AuditEntry).where(AuditEntry.action.startswith(action_prefix, autoescape=True))
    if subject_id:
        statement = statement.where(AuditEntry.subject_id == subject_id)
    rows, next_cursor = await fetch_page(
        uow.session, statement, page, sort_keys=[AuditEntry.created_at, AuditEntry.id]
    )
    entries = [row.AuditEntry for row in rows]
    accounts = await load_account_summaries(
        uow, (user_id for entry in entries for user_id in (entry.staff_id, entry.subject_id) if user_id)
    )
    items = [
        AuditEntrySummary(
            id=entry.id,
            staff=accounts[entry.staff_id],
            action=entry.action,
            subject=accounts.get(entry.subject_id),
            note=entry.note,
            created_at=entry.created_at,
        )
        for entry in entries
    ]
    return Page(items=items, next_cursor=next_cursor)
