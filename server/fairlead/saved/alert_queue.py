from uuid import UUID

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.saved.models import AlertQueueEntry


def enqueue_for_alerts(uow: UnitOfWork, job_id: UUID) -> None:
    """Have the scheduler match the newly published `job_id` against the alerts."""
    uow.session.add(AlertQueueEntry(job_id=job_id))
