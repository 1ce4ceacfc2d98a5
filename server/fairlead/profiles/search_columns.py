from fairlead.catalog.entries import expand_licenses
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.queries import PRIVATE_CODES, list_verified_credentials
from fairlead.profiles.models import Profile

# Transliteration can lengthen a text many times over, and a row of the search index holds 2,700 bytes.
MAX_SEARCH_TEXT_LENGTH = 400


async def refresh_search_columns(uow: UnitOfWork, profile: Profile) -> None:
    """Recompute what crew search reads. IDs and visas are left out, since a match would disclose them."""
    verified_codes = [credential.type for credential in await list_verified_credentials(uow, profile)]
    held_codes = expand_licenses([*profile.license_tags, *verified_codes])
    profile.search_licenses = sorted(held_codes - PRIVATE_CODES)
    profile.search_text = normalize_text(profile.name, profile.headline)[:MAX_SEARCH_TEXT_LENGTH]
