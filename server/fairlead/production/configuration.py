"""Loads the settings from the environment, and reports every invalid one in a single error."""

import asyncio
from dataclasses import dataclass
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings, SettingsError
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from fairlead.core.settings import DatabaseSettings, MailSettings
from fairlead.production.settings import ProductionBankingSettings, ProductionSettings
from fairlead.schema import has_pending_migrations

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ConfigurationError(Exception):
    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n  ".join(["Invalid configuration:", *dict.fromkeys(problems)]))


@dataclass(frozen=True)
class Configuration:
    settings: ProductionSettings
    mail: MailSettings
    banking: ProductionBankingSettings


def parse_settings(settings_class: type[SettingsT], problems: list[str]) -> SettingsT | None:
    """Return the settings, or None after adding each invalid variable to `problems`."""
    try:
        return settings_class()
    except ValidationError as error:
        for detail in error.errors():
            reason = "not set" if detail["type"] == "missing" else detail["msg"].removeprefix("Value error, ")
            problems.append(f"{str(detail['loc'][0]).upper()}: {reason}")
    except SettingsError as error:
        problems.append(f"{error}: a list must be a JSON array")
    return None


def check_database(problems: list[str], *, requires_migrations: bool) -> str | None:
    """Return DATABASE_URL if it is set, and add to `problems` why the database cannot be used."""
    settings = parse_settings(DatabaseSettings, problems)
    if settings is None:
        return None
    try:
        if asyncio.run(has_pending_migrations(settings.database_url)) and requires_migrations:
            problems.append("DATABASE_URL: migrations are pending; run `python -m fairlead migrate`")
    except DBAPIError as error:
        problems.append(f"DATABASE_URL: cannot connect: {error.orig}")
    except (OSError, ValueError) as error:
        # The text of a parsing error can quote part of the password.
        problems.append(f"DATABASE_URL: cannot connect: {type(error).__name__}")
    return settings.database_url


def check_redis(redis_url: str, problems: list[str]) -> None:
    try:
        with Redis.from_url(redis_url) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        problems.append(f"REDIS_URL: cannot connect: {type(error).__name__}")


def load_database_url() -> str:
    problems: list[str] = []
    database_url = check_database(problems, requires_migrations=False)
    if problems or database_url is None:
        raise ConfigurationError(problems)
    return database_url


def load_configuration() -> Configuration:
    problems: list[str] = []
    settings = parse_settings(ProductionSettings, problems)
    mail = parse_settings(MailSettings, problems)
    banking = parse_settings(ProductionBankingSettings, problems)
    check_database(problems, requires_migrations=True)
    if settings and settings.redis_url:
        check_redis(settings.redis_url, problems)
    if problems or not (settings and mail and banking):
        raise ConfigurationError(problems)
    return Configuration(settings, mail, banking)
