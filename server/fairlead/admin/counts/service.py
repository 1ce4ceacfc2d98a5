from sqlalchemy import func, select

from fairlead.admin.counts.schemas import QueueCounts
from fairlead.admin.payments.queries import count_open_payment_tasks
from fairlead.contracts.models import Dispute
from fairlead.core.database import count_rows
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.models import Credential, CredentialState
from fairlead.moderation.models import Report, ReportState


async def get_queue_counts(uow: UnitOfWork) -> QueueCounts:
    is_pending = Credential.state == CredentialState.PENDING
    return QueueCounts(
        credentials=await count_rows(uow.session, is_pending),
        disputes=await count_rows(uow.session, Dispute.resolved_at.is_(None)),
        reports=await count_rows(uow.session, Report.state == ReportState.OPEN),
        payments=await count_open_payment_tasks(uow),
        oldest_credential_at=await uow.session.scalar(
            select(func.min(Credential.submitted_at)).where(is_pending)
        ),
    )
