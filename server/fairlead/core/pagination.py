"""Keyset pagination. A cursor holds the sort key values of the last row of a page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, FiniteFloat, StringConstraints, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fairlead.core.errors import InvalidInputError
from fairlead.core.planner import configure_search_planner
from fairlead.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_CURSOR_LENGTH = 4000

# For each supported sort key type, the values that PostgreSQL accepts.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    bool: bool,
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    float: FiniteFloat,
    str: Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")],
    date: date,
    datetime: Annotated[
        AwareDatetime, Field(gt=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
    ],
    UUID: UUID,
}

ItemT = TypeVar("ItemT")


class InvalidCursorError(InvalidInputError):
    code = "invalid_cursor"


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


@cache
def build_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    constrained_types = tuple(CURSOR_VALUE_TYPES[value_type] for value_type in value_types)
    return TypeAdapter(tuple[constrained_types])  # type: ignore[valid-type]


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(list(values))).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        return build_cursor_adapter(tuple(value_types)).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidCursorError("cursor was not issued for this list", field="cursor") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageRequest,
    *,
    sort_keys: Sequence[Any],
    descending: bool = True,
    any_of: Sequence[ColumnElement[bool]] = (),
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of the rows of `statement`, and the cursor of the next page.

    `sort_keys` are typed, non-null expressions, the last of them unique. All sort in one direction;
    negate a number to reverse it. Read the rows by name (`row.Job`), since the keys are appended.

    `any_of` is an OR of conditions on different tables. No index can serve that, so each condition selects
    its own page of keys.
    """
    if page.cursor:
        values = decode_cursor(page.cursor, [key.type.python_type for key in sort_keys])
        boundary = tuple_(*(literal(value, key.type) for key, value in zip(sort_keys, values, strict=True)))
        row_key = tuple_(*sort_keys)
        statement = statement.where(row_key < boundary if descending else row_key > boundary)

    if any_of:
        await configure_search_planner(session)
        page_keys = (
            statement.with_only_columns(sort_keys[-1])
            .order_by(*(key.desc() if descending else key for key in sort_keys))
            .limit(page.limit + 1)
            .correlate(None)
        )
        statement = statement.where(sort_keys[-1].in_(union_all(*map(page_keys.where, any_of))))

    key_columns = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    ordering = [column.desc() if descending else column for column in key_columns]
    result = await session.execute(
        statement.add_columns(*key_columns).order_by(*ordering).limit(page.limit + 1)
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], encode_cursor(last_row[-len(sort_keys) :])
