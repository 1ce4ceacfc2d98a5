"""The archive of a user's data: data.json with their rows by table, and their uploads under files/."""

import asyncio
import mimetypes
from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import ColumnElement, Table, or_, select

from fairlead.account.user_references import USER_REFERENCE_POLICIES, get_column
from fairlead.core.rate_limits import RateLimit
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.files.service import get_file_path

EXPORT_RATE_LIMIT = RateLimit("exports per user", max_count=10, window_minutes=60)
CHUNK_BYTES = 64 * 1024

# Rows with no user column, as (their column, the equal column of an exported row).
RELATED_COLUMN_NAMES = [
    ("contract_event.contract_id", "contract.id"),
    ("dispute.contract_id", "contract.id"),
    ("escrow_transaction.contract_id", "contract.id"),
    ("offer.contract_id", "contract.id"),
    ("feature_snapshot.application_id", "application.id"),
    ("location.id", "job.location_id"),
    ("location.id", "profile.current_location_id"),
    ("location.id", "profile.home_location_id"),
]
INTERNAL_COLUMN_NAMES = {"idempotency_key", "instructions", "provider_ref", "search_text", "tag_mask"}


def build_row_conditions(user_id: UUID) -> dict[Table, list[ColumnElement[bool]]]:
    """Map each exported table to conditions, any of which selects a row for `user_id`."""
    conditions = defaultdict(list)
    exported_names = [policy.column_name for policy in USER_REFERENCE_POLICIES if policy.is_exported]
    for column in map(get_column, ["user_account.id", *exported_names]):
        conditions[column.table].append(column == user_id)
    for column_name, source_name in RELATED_COLUMN_NAMES:
        column, source = get_column(column_name), get_column(source_name)
        conditions[column.table].append(column.in_(select(source).where(or_(*conditions[source.table]))))
    return conditions


async def load_user_rows(uow: UnitOfWork, user_id: UUID) -> dict[str, list[dict[str, Any]]]:
    rows_by_table = {}
    for table, conditions in build_row_conditions(user_id).items():
        columns = [column for column in table.c if column.name not in INTERNAL_COLUMN_NAMES]
        result = await uow.session.execute(
            select(*columns).where(or_(*conditions)).order_by(*table.primary_key)
        )
        rows_by_table[table.name] = [dict(row) for row in result.mappings()]
    return rows_by_table


def generate_archive_chunks(data: bytes, paths_by_name: dict[str, Path]) -> Iterator[bytes]:
    """Build the archive on disk, so that memory use does not depend on the size of the uploads."""
    with TemporaryFile() as archive_file:
        with ZipFile(archive_file, "w") as archive:
            archive.writestr("data.json", data, ZIP_DEFLATED)
            for name, path in paths_by_name.items():
                archive.write(path, name)
        archive_file.seek(0)
        while chunk := archive_file.read(CHUNK_BYTES):
            yield chunk


async def export_account(uow: UnitOfWork, *, user_id: UUID) -> Iterator[bytes]:
    """Return the ZIP archive's chunks. Iterating blocks, so the caller does it in a thread."""
    await uow.enforce_rate_limit(EXPORT_RATE_LIMIT, user_id)
    rows_by_table = await load_user_rows(uow, user_id)
    paths_by_name = {
        f"files/{row['id']}{mimetypes.guess_extension(row['content_type'])}": get_file_path(uow, row["id"])
        for row in rows_by_table["stored_file"]
    }
    return generate_archive_chunks(await asyncio.to_thread(to_json, rows_by_table, indent=2), paths_by_name)
