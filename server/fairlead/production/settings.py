"""The settings of `python -m fairlead`, which refuses values that only suit development."""

import re
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated

from pydantic import AfterValidator, Field, IPvAnyNetwork, SecretStr, field_validator

from fairlead.banking.settings import BankingSettings
from fairlead.core.settings import Settings
from fairlead.schema import SERVER_DIRECTORY

PLACEHOLDER_PATTERN = re.compile(r"change.?(me|this)|example|password|placeholder|replace|secret", re.I)
MIN_DISTINCT_SECRET_CHARACTERS = 8
ORIGIN_PATTERN = re.compile(r"https?://[a-z0-9.-]+(:\d+)?")


def reject_placeholder(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if PLACEHOLDER_PATTERN.search(value) or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError("must be a random value, not a placeholder")
    return secret


def require_explicit_origin(origin: str) -> str:
    if not ORIGIN_PATTERN.fullmatch(origin):
        raise ValueError(f"{origin} must be one origin, with no wildcard or path")
    return origin


def reject_universal_network(network: IPvAnyNetwork) -> IPvAnyNetwork:
    if network.prefixlen == 0:
        raise ValueError(f"{network} would let any client set its own address")
    return network


def require_writable_directory(directory: Path) -> Path:
    try:
        TemporaryFile(dir=directory).close()
    except OSError as error:
        raise ValueError(f"cannot create a file in {directory}: {error.strerror}") from error
    return directory


def require_admin_build(directory: Path) -> Path:
    if not (directory / "index.html").is_file():
        raise ValueError(f"{directory} has no index.html; run `npm run build:admin`")
    return directory


class ProductionSettings(Settings):
    host: str = "127.0.0.1"
    port: Annotated[int, Field(ge=1, le=65535)] = 8000
    # The peers whose X-Forwarded-For header gives the client's address.
    trusted_proxies: list[Annotated[IPvAnyNetwork, AfterValidator(reject_universal_network)]] = Field(
        default=["127.0.0.1", "::1"], validate_default=True
    )
    allowed_origins: list[Annotated[str, AfterValidator(require_explicit_origin)]] = Field(default=[])
    upload_directory: Annotated[Path, AfterValidator(require_writable_directory)]
    admin_directory: Annotated[Path, AfterValidator(require_admin_build)] = (
        SERVER_DIRECTORY.parent / "admin" / "dist"
    )

    _validate_token_secret = field_validator("token_secret")(reject_placeholder)


class ProductionBankingSettings(BankingSettings):
    _validate_encryption_key = field_validator("bank_encryption_key")(reject_placeholder)
