"""The roles, licenses and ports in data/, indexed by code."""

from collections.abc import Iterable
from functools import cache
from pathlib import Path
from typing import TypeVar

from pydantic import Field, TypeAdapter

from fairlead.core.schemas import ApiModel

DATA_DIRECTORY = Path(__file__).parent / "data"


class CatalogEntry(ApiModel):
    code: str
    synonyms: list[str]


class TagEntry(CatalogEntry):
    # The entry's position in stored tag masks: unique across roles and licenses, and never reassigned.
    bit: int = Field(exclude=True)


class Role(TagEntry):
    label: str
    department: str
    seniority: int


class License(TagEntry):
    label: str
    # The expansion of an abbreviated label, for rows that have room for it.
    full_label: str | None = None
    group: str
    validity_months: int | None
    satisfies: list[str]


class Port(CatalogEntry):
    name: str
    country: str
    lat: float
    lng: float
    time_zone: str


EntryT = TypeVar("EntryT", bound=CatalogEntry)


def load_entries(file_name: str, list_type: type[list[EntryT]]) -> dict[str, EntryT]:
    entries = TypeAdapter(list_type).validate_json((DATA_DIRECTORY / file_name).read_bytes())
    return {entry.code: entry for entry in entries}


ROLES = load_entries("roles.json", list[Role])
LICENSES = load_entries("licenses.json", list[License])
PORTS = load_entries("ports.json", list[Port])

ID_CODES = frozenset(code for code, entry in LICENSES.items() if entry.group == "id")
VISA_CODES = frozenset(code for code, entry in LICENSES.items() if entry.group == "visa")


def expand_licenses(codes: Iterable[str]) -> set[str]:
    """Return `codes` and every lower license that their holder satisfies."""
    expanded_codes = set()
    for code in codes:
        expanded_codes |= {code, *expand_licenses(LICENSES[code].satisfies)}
    return expanded_codes


@cache
def get_satisfying_licenses(required_code: str) -> frozenset[str]:
    """Return `required_code` and every higher license."""
    return frozenset(code for code in LICENSES if required_code in expand_licenses([code]))
