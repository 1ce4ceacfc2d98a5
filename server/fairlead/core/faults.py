"""Distinguishes the failures that a retry can resolve from defects."""

from redis import RedisError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

RETRYABLE_SQLSTATE_PREFIXES = (
    "08",  # connection exception
    "25006",  # read-only transaction, as on a standby during a failover
    "28",  # invalid authorization
    "3D",  # unknown database, as during a restore
    "40",  # deadlock or serialization failure
    "53",  # insufficient resources: disk, memory or connections
    "55",  # lock not available, or a database that refuses connections
    "57",  # operator intervention: shutdown or cancellation
    "58",  # system error
)


def is_retryable_failure(error: Exception) -> bool:
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(RETRYABLE_SQLSTATE_PREFIXES)
    # OSError includes timeouts, refused connections and failures of the upload directory.
    return isinstance(error, OSError | PoolTimeoutError | RedisError)
