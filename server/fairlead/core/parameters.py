"""Parameters of the statements that are built once, because building them costs more than running them."""

from sqlalchemy import DateTime, Uuid, bindparam
from sqlalchemy.dialects.postgresql import ARRAY

VIEWER_ID = bindparam("viewer_id", type_=Uuid())
NOW = bindparam("now", type_=DateTime(timezone=True))
IDS = bindparam("ids", type_=ARRAY(Uuid()))
