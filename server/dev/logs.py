import structlog


def configure_plain_tracebacks() -> None:
    """By default structlog prints every frame's variables with Rich, which takes seconds per exception."""
    *processors, _ = structlog.get_config()["processors"]
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    structlog.configure(processors=[*processors, renderer])
