"""The server with its fakes."""

import secrets
from datetime import timedelta
from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.database import delete_all_rows
from dev.escrow import DevEscrowProvider
from dev.fakes import FakeMailSender, FakePushService, FakeSmsSender, OffsetClock
from fairlead.core.realtime import Realtime
from fairlead.core.runtime import Runtime
from fairlead.core.settings import Settings
from fairlead.main import create_app
from fairlead.providers.protocols import Providers
from tests.fakes.escrow import FakeEscrowProvider

DATA_DIRECTORY = Path(__file__).parent / "data"
SCHEDULER_INTERVAL_SECONDS = 3


def load_token_secret() -> SecretStr:
    """Return this checkout's random secret. The server listens on the LAN, so it cannot be a constant."""
    path = DATA_DIRECTORY / "token-secret"
    if not path.exists():
        path.write_text(secrets.token_urlsafe(48))
    return SecretStr(path.read_text())


def build_dev_settings(database_url: str) -> Settings:
    upload_directory = DATA_DIRECTORY / "uploads"
    upload_directory.mkdir(parents=True, exist_ok=True)
    return Settings(
        database_url=database_url,
        token_secret=load_token_secret(),
        upload_directory=upload_directory,
        terms_url=HttpUrl("https://example.com/terms"),
        privacy_url=HttpUrl("https://example.com/privacy"),
        support_email="support@example.com",
        allowed_origins=["*"],
        scheduler_interval_seconds=SCHEDULER_INTERVAL_SECONDS,
    )


class DevEnvironment:
    def __init__(self, database_url: str) -> None:
        settings = build_dev_settings(database_url)
        self.clock = OffsetClock()
        self.mail = FakeMailSender()
        self.sms = FakeSmsSender()
        self.push = FakePushService()
        self.escrow = FakeEscrowProvider()
        self.bank = DevEscrowProvider(database_url, self.clock, self.escrow)
        providers = Providers(
            mail=self.mail,
            sms=self.sms,
            push=self.push,
            escrow=self.bank,
            realtime=Realtime(settings.redis_url),
        )
        self.app = create_app(settings, providers, self.clock)
        self.runtime: Runtime = self.app.state.runtime

    async def reset_state(self) -> None:
        await delete_all_rows(self.runtime.engine)
        await self.runtime.rate_limiter.storage.reset()
        self.clock.offset = timedelta()
        self.mail.messages.clear()
        self.sms.messages.clear()
        self.push.notices.clear()
        self.escrow.reset_state()
