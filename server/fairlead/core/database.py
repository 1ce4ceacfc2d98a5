from collections.abc import Collection
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Text,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column
from uuid_utils.compat import uuid7

from fairlead.core.pool import FairPool

POOL_SIZE = 15
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 10
PLANNER_SETTINGS = {
    "jit": "off",
    # The default suits spinning disks, and sorts a whole list where an index scan would stop at the limit.
    "random_page_cost": "1.1",
}

# Version 7 UUIDs sort by creation order, so they break ties between equal timestamps.
PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=lambda: uuid7())]
UserReference = Annotated[UUID, mapped_column(ForeignKey("user_account.id"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(
    database_url: str,
    *,
    pool_size: int = POOL_SIZE,
    timeout_seconds: float | None = None,
    pre_ping: bool = False,
) -> AsyncEngine:
    """`pool_size` is the maximum number of connections. `timeout_seconds` limits each statement.

    `pre_ping` replaces a dropped connection before its use, at the cost of three round trips.
    """
    # asyncpg parses the DSN itself, so postgres://, postgresql:// and ?sslmode= all work.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": timeout_seconds,
            "server_settings": PLANNER_SETTINGS,
        },
        poolclass=FairPool,
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=pre_ping,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Reusing the latest connection keeps its prepared statements cached.
        pool_use_lifo=True,
        hide_parameters=True,
    )


def build_trigram_index(column_name: str) -> Index:
    """Return an index that serves `LIKE '%text%'` on the column."""
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})


def is_among(column: Any, values: Collection[Any]) -> ColumnElement[bool]:
    """Unlike IN, this binds one array, so the statement is the same for any number of `values`."""
    condition: ColumnElement[bool] = column == any_(literal(list(values), ARRAY(column.type)))
    return condition


async def count_rows(session: AsyncSession, *conditions: ColumnElement[bool]) -> int:
    """Count the rows of the one table to which `conditions` refer."""
    return (await session.scalars(select(func.count()).where(*conditions))).one()
