from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from schwifty import BIC, IBAN


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


FernetKey = Annotated[SecretStr, AfterValidator(validate_fernet_key)]


class BankingSettings(BaseSettings):
    """The platform's client account, and the Fernet keys of users' bank details."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    bank_account_name: str
    bank_name: str
    bank_iban: Annotated[str, AfterValidator(lambda iban: IBAN(iban).formatted)]
    bank_bic: Annotated[str, AfterValidator(lambda bic: BIC(bic).compact)]
    bank_encryption_key: FernetKey
    # Keys that only decrypt, during a rotation.
    bank_fallback_keys: list[FernetKey] = Field(default=[])
