from fastapi import APIRouter, Depends

from fairlead.admin.dashboard import routes as dashboard
from fairlead.admin.disputes import routes as disputes
from fairlead.admin.payments import routes as payments
from fairlead.auth.dependencies import require_staff

# This one dependency guards every admin route.
router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_staff)])
router.include_router(disputes.router)
router.include_router(payments.router)
router.include_router(dashboard.router)
