from typing import Annotated
from uuid import UUID

from fastapi import Depends

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import UnitOfWorkDep
from fairlead.sites.models import Site
from fairlead.sites.schemas import LogRange, VisitorFilters
from fairlead.sites.service import get_operated_site


async def require_operated_site(uow: UnitOfWorkDep, viewer: ViewerDep, site_id: UUID) -> Site:
    return await get_operated_site(uow, user_id=viewer.id, site_id=site_id)


SiteDep = Annotated[Site, Depends(require_operated_site)]
VisitorFiltersDep = Annotated[VisitorFilters, Depends()]
LogRangeDep = Annotated[LogRange, Depends()]
