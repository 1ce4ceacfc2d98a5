import re
import secrets

from sqlalchemy import exists, select

from fairlead.auth.errors import ReferralCodeUnknownError
from fairlead.auth.models import User
from fairlead.auth.schemas import ReferralCode
from fairlead.core.text import normalize_text
from fairlead.core.unit_of_work import UnitOfWork

# Without 0, 1, I, L and O, which are easily confused.
SUFFIX_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
SUFFIX_LENGTH = 4


async def generate_referral_code(uow: UnitOfWork, name: str) -> str:
    """Return an unused code such as MAYA-7K2Q."""
    first_word = re.search(r"[a-z]{2,8}", normalize_text(name))
    prefix = first_word.group().upper() if first_word else "CREW"
    while True:
        code = f"{prefix}-{''.join(secrets.choice(SUFFIX_ALPHABET) for _ in range(SUFFIX_LENGTH))}"
        if not await uow.session.scalar(select(exists().where(User.referral_code == code))):
            return code


def normalize_referral_code(code: str) -> str:
    """Ignore case, spaces and the presence or style of the hyphen."""
    characters = re.sub(r"[^A-Z0-9]", "", code.upper())
    return f"{characters[:-SUFFIX_LENGTH]}-{characters[-SUFFIX_LENGTH:]}"


async def get_referrer(uow: UnitOfWork, code: str) -> User:
    referrer = await uow.session.scalar(
        select(User).where(User.referral_code == normalize_referral_code(code))
    )
    if referrer is None:
        raise ReferralCodeUnknownError("referralCode belongs to no user", field="referralCode")
    return referrer


async def check_referral_code(uow: UnitOfWork, code: str) -> ReferralCode:
    await get_referrer(uow, code)
    return ReferralCode(code=normalize_referral_code(code))
