import asyncio
import os
import re
import socket

import pytest

from dev.database import create_database_if_missing, drop_database, replace_database_name
from fairlead.core.settings import MailSettings
from fairlead.production.configuration import ConfigurationError, load_configuration
from fairlead.production.settings import ProductionBankingSettings, ProductionSettings
from fairlead.schema import SERVER_DIRECTORY
from tests.production.environment import create_production_environment


@pytest.fixture(autouse=True)
def valid_environment(monkeypatch, database_url, tmp_path):
    for name, value in create_production_environment(database_url, tmp_path).items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def list_problems(monkeypatch):
    async def load_with_variables(**variables):
        for name, value in variables.items():
            monkeypatch.setenv(name, value)
        with pytest.raises(ConfigurationError) as raised:
            await asyncio.to_thread(load_configuration)
        return [line.strip() for line in str(raised.value).splitlines()[1:]]

    return load_with_variables


@pytest.fixture
async def empty_database_url(database_url):
    url = replace_database_name(database_url, f"fairlead_test_empty_{os.getpid()}")
    await create_database_if_missing(url)
    yield url
    await drop_database(url)


@pytest.fixture
def closed_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


async def test_defaults_trust_only_loopback_and_allow_no_origin():
    settings = (await asyncio.to_thread(load_configuration)).settings

    assert list(map(str, settings.trusted_proxies)) == ["127.0.0.1/32", "::1/128"]
    assert settings.allowed_origins == []


async def test_every_missing_variable_is_named(list_problems):
    problems = await list_problems(DATABASE_URL="", SMTP_HOST="", SMTP_SECURITY="", BANK_IBAN="")

    assert problems == ["DATABASE_URL: not set", "SMTP_HOST: not set", "BANK_IBAN: not set"]


@pytest.mark.parametrize(
    ("name", "value", "expected_prefix"),
    [
        ("TOKEN_SECRET", "7f3a9c41d2", "TOKEN_SECRET: Value should have at least 32"),
        ("TOKEN_SECRET", "please-change-me-0123456789-0123456789", "TOKEN_SECRET: must be a random"),
        ("TOKEN_SECRET", "x" * 40, "TOKEN_SECRET: must be a random"),
        ("BANK_ENCRYPTION_KEY", "A" * 43 + "=", "BANK_ENCRYPTION_KEY: must be a random"),
        ("ALLOWED_ORIGINS", '["*"]', "ALLOWED_ORIGINS: * must be one origin"),
        ("ALLOWED_ORIGINS", "*", 'error parsing value for field "allowed_origins"'),
        ("TRUSTED_PROXIES", '["0.0.0.0/0"]', "TRUSTED_PROXIES: 0.0.0.0/0 would let any client"),
        ("UPLOAD_DIRECTORY", "missing-directory", "UPLOAD_DIRECTORY: cannot create a file"),
        ("ADMIN_DIRECTORY", "missing-directory", "ADMIN_DIRECTORY: missing-directory has no index.html"),
        ("SMTP_HOST", "mail.example.com", "SMTP_SECURITY: none sends sign-in codes in clear text"),
    ],
)
async def test_unsafe_value_is_refused(list_problems, name, value, expected_prefix):
    [problem] = await list_problems(**{name: value})

    assert problem.startswith(expected_prefix)


async def test_unmigrated_database_is_refused(list_problems, empty_database_url):
    assert await list_problems(DATABASE_URL=empty_database_url) == [
        "DATABASE_URL: migrations are pending; run `python -m fairlead migrate`"
    ]


@pytest.mark.parametrize(
    ("name", "scheme", "expected_problem"),
    [
        ("DATABASE_URL", "postgresql", "DATABASE_URL: cannot connect: ConnectionRefusedError"),
        ("REDIS_URL", "redis", "REDIS_URL: cannot connect: ConnectionError"),
    ],
)
async def test_unreachable_server_is_named_without_its_password(
    list_problems, closed_port, name, scheme, expected_problem
):
    url = f"{scheme}://fairlead:marker@127.0.0.1:{closed_port}/0"

    assert await list_problems(**{name: url}) == [expected_problem]


def test_env_example_lists_every_setting():
    settings_classes = (ProductionSettings, MailSettings, ProductionBankingSettings)
    expected_names = {name.upper() for settings in settings_classes for name in settings.model_fields}

    example = (SERVER_DIRECTORY / ".env.example").read_text()

    assert set(re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE)) == expected_names
