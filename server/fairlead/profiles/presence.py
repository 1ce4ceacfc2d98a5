from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.profiles.models import Presence


async def record_heartbeat(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(
        insert(Presence)
        .values(user_id=user_id, last_seen_at=uow.now)
        .on_conflict_do_update(index_elements=[Presence.user_id], set_={"last_seen_at": uow.now})
    )
