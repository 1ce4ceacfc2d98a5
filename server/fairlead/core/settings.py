from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32


class Settings(BaseSettings):
    """Settings that every entry point needs. Each field is the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    token_secret: Annotated[SecretStr, Field(min_length=MIN_SECRET_LENGTH)]
    upload_directory: Path
    terms_url: HttpUrl
    privacy_url: HttpUrl
    support_email: EmailStr
    redis_url: str | None = None
    allowed_origins: list[str] = []
    admin_directory: Path | None = None
    scheduler_interval_seconds: Annotated[int, Field(ge=1)] = 30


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
