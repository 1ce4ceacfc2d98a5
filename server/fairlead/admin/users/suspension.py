from uuid import UUID

from fairlead.audit.service import record_audit_entry
from fairlead.auth.models import User
from fairlead.auth.service import set_suspended
from fairlead.contracts.disputes import dispute_contracts_of_suspended_user
from fairlead.core.errors import NotFoundError
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.moderation.errors import SelfSuspensionError


async def update_suspension(
    uow: UnitOfWork, *, staff_id: UUID, user_id: UUID, suspended: bool, note: str
) -> None:
    """Suspend or unsuspend `user_id`. Unsuspending does not close the disputes that were opened."""
    user = await uow.session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        raise NotFoundError(f"user_id={user_id} does not exist")
    if user_id == staff_id:
        raise SelfSuspensionError(f"user_id={user_id} equals staff_id")
    if suspended == (user.suspended_at is not None):
        return

    if suspended:
        await dispute_contracts_of_suspended_user(uow, user_id=user_id)
    await set_suspended(uow, user_id=user_id, suspended=suspended)
    action = "user.suspend" if suspended else "user.unsuspend"
    record_audit_entry(
        uow, staff_id=staff_id, action=action, target_id=user_id, subject_id=user_id, note=note
    )
