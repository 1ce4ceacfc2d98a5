"""One JSON object a line on standard output, without any text that a user or the database supplied."""

import logging
import sys
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, Processor

# These identify a failure, and unlike an exception's message they never quote a value.
EXCEPTION_ATTRIBUTES = ("code", "constraint_name", "errno", "sqlstate")
MAX_EXCEPTION_CHAIN_LENGTH = 5


def describe_exception(error: BaseException) -> dict[str, Any]:
    return {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        **{name: value for name in EXCEPTION_ATTRIBUTES if (value := getattr(error, name, None))},
        "frames": [
            f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }


def replace_exception_info(logger: Any, method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with a description of the exception and its causes."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info

    descriptions: list[dict[str, Any]] = []
    while isinstance(error, BaseException) and len(descriptions) < MAX_EXCEPTION_CHAIN_LENGTH:
        descriptions.append(describe_exception(error))
        error = error.__cause__ or error.__context__
    if descriptions:
        event["exceptions"] = descriptions
    return event


def remove_record_arguments(logger: Any, method_name: str, event: EventDict) -> EventDict:
    """Keep the first line of a library's message template. The rest can quote packets and exceptions."""
    event["event"] = str(event["_record"].msg).partition("\n")[0]
    return event


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        replace_exception_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )

    library_handler = logging.StreamHandler(sys.stdout)
    library_handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[structlog.stdlib.add_logger_name, remove_record_arguments, *shared_processors],
            processor=renderer,
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[library_handler], force=True)
    logging.captureWarnings(True)
    # pypdf's warnings about a damaged file quote its content.
    logging.getLogger("pypdf").setLevel(logging.CRITICAL)
