from uuid import UUID

from fairlead.audit.models import AuditEntry
from fairlead.core.unit_of_work import UnitOfWork


def record_audit_entry(
    uow: UnitOfWork,
    *,
    staff_id: UUID,
    action: str,
    target_id: UUID | None,
    subject_id: UUID | None,
    note: str = "",
) -> None:
    """`action` is `<target type>.<verb>`, such as `credential.approve`."""
    uow.session.add(
        AuditEntry(
            staff_id=staff_id,
            action=action,
            target_id=target_id,
            subject_id=subject_id,
            note=note,
            created_at=uow.now,
        )
    )
