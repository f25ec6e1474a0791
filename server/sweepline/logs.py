"""Structured logging: one JSON object per line on standard error."""

import logging

import structlog
from structlog.typing import Processor


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    # Libraries log from WARNING: the HTTP client's INFO lines contain the webhook URLs.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("sweepline").setLevel(logging.INFO)
    # The delivery job outlasts its interval by design, which the scheduler logs as a warning.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    for name in ("uvicorn", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        # `--no-access-log` removes the handlers of the access logger.
        if uvicorn_logger.handlers:
            uvicorn_logger.handlers = [handler]
