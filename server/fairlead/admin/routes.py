from fastapi import APIRouter, Depends

from fairlead.auth.dependencies import require_staff

# This one dependency guards every admin route.
router = APIRouter(prefix="/admin", tags=["admin"], dependencies=[Depends(require_staff)])
