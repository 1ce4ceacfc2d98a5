"""The cursor of AI picks. It is encrypted, because a score would disclose a crew member's past pay."""

import hmac
from base64 import urlsafe_b64encode
from datetime import datetime
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel

from fairlead.core.pagination import InvalidCursorError
from fairlead.core.settings import Settings

# Both keys sort in ascending order: (-score, id), and the search order with its descending parts negated.
ScoreKey = tuple[float, UUID]
RankKey = tuple[int, float, int, int, UUID]


class PickCursor(BaseModel):
    # The time of the first page. Later pages use the date and the weights of that time.
    scored_at: datetime
    # The end of the first page's window, so that new results push no other result out of it.
    window_end: RankKey | None = None
    last_score_key: ScoreKey | None = None
    # The search cursor, once paging has passed the window.
    remainder_cursor: str | None = None


def build_cipher(settings: Settings) -> Fernet:
    key = hmac.digest(settings.token_secret.get_secret_value().encode(), b"pick cursor", "sha256")
    return Fernet(urlsafe_b64encode(key))


def encrypt_cursor(cursor: PickCursor, settings: Settings) -> str:
    return build_cipher(settings).encrypt(cursor.model_dump_json().encode()).decode()


def decrypt_cursor(token: str, settings: Settings) -> PickCursor:
    try:
        return PickCursor.model_validate_json(build_cipher(settings).decrypt(token))
    except (InvalidToken, ValueError) as error:
        raise InvalidCursorError("cursor was not issued for this list", field="cursor") from error
