import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI

from fairlead.banking.provider import BankTransferEscrowProvider
from fairlead.core.clock import SystemClock
from fairlead.core.database import create_database_engine
from fairlead.core.realtime import MAX_PACKET_BYTES, Realtime
from fairlead.core.runtime import Runtime
from fairlead.main import create_app
from fairlead.production.configuration import Configuration
from fairlead.production.logs import configure_logging
from fairlead.production.request_log import RequestLogMiddleware
from fairlead.providers.protocols import Providers
from fairlead.providers.push import SocketPushService
from fairlead.providers.smtp import GatewaySmsSender, SmtpMailSender

BANKING_POOL_SIZE = 3
REQUEST_SHUTDOWN_TIMEOUT_SECONDS = 15
# Longer than a proxy's idle timeout, so that the proxy never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# The default of 700 collects many times within one request, while its objects are still in use.
GC_ALLOCATION_THRESHOLD = 20_000
SECURITY_HEADERS = [
    ("Strict-Transport-Security", "max-age=31536000"),
    ("Referrer-Policy", "no-referrer"),
    ("X-Frame-Options", "DENY"),
]


def create_production_app(configuration: Configuration) -> FastAPI:
    settings = configuration.settings
    clock = SystemClock()
    mail_sender = SmtpMailSender(configuration.mail)
    gateway_domain = configuration.mail.sms_gateway_domain
    realtime = Realtime(settings.redis_url)
    banking_engine = create_database_engine(
        settings.database_url,
        pool_size=BANKING_POOL_SIZE,
        timeout_seconds=settings.database_timeout_seconds,
        # This pool is rarely used, so it would otherwise fail a payment long after an outage.
        pre_ping=True,
    )
    providers = Providers(
        mail=mail_sender,
        sms=GatewaySmsSender(mail_sender, gateway_domain) if gateway_domain else None,
        push=SocketPushService(realtime),
        escrow=BankTransferEscrowProvider(configuration.banking, banking_engine, clock),
        realtime=realtime,
    )
    app = create_app(settings, providers, clock)
    app.state.runtime.exit_stack.push_async_callback(banking_engine.dispose)
    return app


@asynccontextmanager
async def open_runtime(configuration: Configuration) -> AsyncIterator[Runtime]:
    """Provide the production runtime to a command, without the HTTP server or the scheduler."""
    runtime: Runtime = create_production_app(configuration).state.runtime
    try:
        yield runtime
    finally:
        await runtime.engine.dispose()


def run_server(configuration: Configuration) -> None:
    """Serve until SIGTERM or SIGINT, then finish the running requests and tasks."""
    configure_logging()
    settings = configuration.settings
    app = create_production_app(configuration)
    # A full collection that scans the start-up objects pauses requests for over 100 ms.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    uvicorn.run(
        RequestLogMiddleware(app),
        host=settings.host,
        port=settings.port,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        headers=SECURITY_HEADERS,
        server_header=False,
        log_config=None,
        access_log=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_PACKET_BYTES,
        # Events are small, and each socket would keep its own compression buffers.
        ws_per_message_deflate=False,
    )
