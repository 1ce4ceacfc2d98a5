from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, PositiveInt, SecretStr, ValidationInfo, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from fairlead.core.database import POOL_SIZE

MIN_SECRET_LENGTH = 32
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = POOL_SIZE
    database_timeout_seconds: PositiveInt = 60


class Settings(DatabaseSettings):
    """Settings that every entry point needs. Each field is the environment variable of the same name."""

    token_secret: Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
    upload_directory: Path
    terms_url: HttpUrl
    privacy_url: HttpUrl
    support_email: EmailStr
    redis_url: str | None = None
    allowed_origins: list[str] = []
    admin_directory: Path | None = None
    scheduler_interval_seconds: PositiveInt = 30


class MailSettings(BaseSettings):
    """Settings of the production mail and SMS providers."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: EmailStr
    sms_gateway_domain: str | None = None

    @field_validator("smtp_security")
    @classmethod
    def require_encryption(cls, smtp_security: str, info: ValidationInfo) -> str:
        if smtp_security == "none" and info.data.get("smtp_host") not in LOOPBACK_HOSTS:
            raise ValueError("none sends sign-in codes in clear text, so SMTP_HOST must be a loopback host")
        return smtp_security
