from fastapi import APIRouter

from fairlead.catalog import service
from fairlead.catalog.schemas import Catalog

router = APIRouter(tags=["catalog"])


@router.get("/catalog")
async def get_catalog() -> Catalog:
    return service.get_catalog()
