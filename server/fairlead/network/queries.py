"""SQL expressions over connections. A `user_id` is a UUID, a column or a bound parameter."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, and_, case, or_, select, union_all

from fairlead.network.models import Connection, ConnectionState

IS_ACCEPTED = Connection.state == ConnectionState.ACCEPTED


def has_user(user_id: Any) -> ColumnElement[bool]:
    return or_(Connection.first_user_id == user_id, Connection.second_user_id == user_id)


def is_between(user_id: Any, other_user_id: Any) -> ColumnElement[bool]:
    return or_(
        and_(Connection.first_user_id == user_id, Connection.second_user_id == other_user_id),
        and_(Connection.first_user_id == other_user_id, Connection.second_user_id == user_id),
    )


def is_received_by(user_id: UUID) -> ColumnElement[bool]:
    """Return the condition that a Connection of `user_id` is a request from the other user."""
    return and_(~IS_ACCEPTED, Connection.requester_id != user_id)


def build_other_user_id(user_id: Any) -> ColumnElement[UUID]:
    return case(
        (Connection.first_user_id == user_id, Connection.second_user_id), else_=Connection.first_user_id
    )


def select_connected_ids(user_id: Any) -> CompoundSelect[UUID]:
    """Return the accepted connections in the column `user_id`, as two index-only scans."""
    return union_all(
        select(Connection.second_user_id.label("user_id")).where(
            Connection.first_user_id == user_id, IS_ACCEPTED
        ),
        select(Connection.first_user_id).where(Connection.second_user_id == user_id, IS_ACCEPTED),
    )
