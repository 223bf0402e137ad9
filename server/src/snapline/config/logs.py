"""The production log: one JSON object per line on standard error."""

import logging
import traceback
from typing import Any

import structlog
from structlog.typing import EventDict, WrappedLogger


def configure_logging(level: str) -> None:
    """`level` applies to Snapline's loggers. Libraries log URLs and client addresses below WARNING."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_formatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("snapline").setLevel(level)
    logging.captureWarnings(True)


def create_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.contextvars.merge_contextvars,
            _replace_exc_info,
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def _replace_exc_info(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    if exc_info := event.pop("exc_info", None):
        event["exception"] = _describe_exception(exc_info[1])
    return event


def _describe_exception(error: BaseException) -> dict[str, Any]:
    """Omits the message, in which libraries quote row values, mail addresses and signed URLs."""
    description: dict[str, Any] = {"type": f"{type(error).__module__}.{type(error).__qualname__}"}
    description |= {name: getattr(error, name) for name in ("errno", "sqlstate") if getattr(error, name, None)}
    description["stack"] = [
        f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in traceback.extract_tb(error.__traceback__)
    ]
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    return description | {"causes": [_describe_exception(cause) for cause in causes if cause]}
