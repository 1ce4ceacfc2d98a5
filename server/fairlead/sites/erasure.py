from uuid import UUID

from sqlalchemy import delete, select

from fairlead.core.unit_of_work import UnitOfWork
from fairlead.sites.models import Site, SiteOperator, Visitor
from fairlead.sites.service import select_operator_ids
from fairlead.sites.visitors import update_search_columns


async def remove_user_from_sites(uow: UnitOfWork, *, user_id: UUID) -> None:
    """Detach a deleted account. Its sites pass to their earliest other operator, and the logs remain."""
    await uow.session.execute(delete(SiteOperator).where(SiteOperator.user_id == user_id))
    for site in await uow.session.scalars(select(Site).where(Site.owner_id == user_id)):
        successor_id = await uow.session.scalar(
            select_operator_ids(site).order_by(SiteOperator.created_at).limit(1)
        )
        site.owner_id = successor_id or user_id
    for visitor in await uow.session.scalars(select(Visitor).where(Visitor.user_id == user_id)):
        visitor.user_id = None
        visitor.documents = [document for document in visitor.documents if not document.verified]
        update_search_columns(visitor)
