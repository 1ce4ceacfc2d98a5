from fastapi import APIRouter, Depends

from fairlead.admin.audit_log import routes as audit_log
from fairlead.admin.counts import routes as counts
from fairlead.admin.credentials import routes as credentials
from fairlead.admin.dashboard import routes as dashboard
from fairlead.admin.disputes import routes as disputes
from fairlead.admin.payments import routes as payments
from fairlead.admin.reports import routes as reports
from fairlead.admin.users import routes as users
from fairlead.auth.dependencies import require_staff

# This one dependency guards every admin route.
router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_staff)])
router.include_router(disputes.router)
router.include_router(payments.router)
router.include_router(dashboard.router)
router.include_router(credentials.router)
router.include_router(reports.router)
router.include_router(users.router)
router.include_router(audit_log.router)
router.include_router(counts.router)
