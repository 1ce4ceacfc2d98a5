"""A set of roles and licenses as a bit string, so that SQL counts common tags with one AND."""

from collections.abc import Iterable
from typing import Annotated

from sqlalchemy.dialects.postgresql import BIT, BitString
from sqlalchemy.orm import mapped_column

from fairlead.catalog.entries import LICENSES, ROLES

MASK_LENGTH = 192

TagMask = Annotated[BitString, mapped_column(BIT(MASK_LENGTH))]


def build_mask(bits: Iterable[int]) -> BitString:
    return BitString.from_int(sum(1 << bit for bit in set(bits)), MASK_LENGTH)


def build_tag_mask(role_codes: Iterable[str], license_codes: Iterable[str]) -> BitString:
    return build_mask(
        [ROLES[code].bit for code in role_codes] + [LICENSES[code].bit for code in license_codes]
    )
