from sqlalchemy import select

from fairlead.core.runtime import Runtime
from fairlead.core.scheduling import Task, process_due_rows
from fairlead.saved.matching import notify_alert_owners
from fairlead.saved.models import AlertQueueEntry

# Bounds one run, so that a backlog of new jobs does not postpone the other tasks.
JOB_BATCH_SIZE = 50


async def send_job_alerts(runtime: Runtime) -> None:
    queued_entries = select(AlertQueueEntry).order_by(AlertQueueEntry.id).limit(JOB_BATCH_SIZE)
    await process_due_rows(runtime, queued_entries, notify_alert_owners)


FREQUENT_TASKS: list[Task] = [send_job_alerts]
