import logging
import logging.config

import structlog
from structlog.stdlib import ProcessorFormatter

from callora.logs.redaction import redact_library_message, render_exception


def create_formatter() -> logging.Formatter:
    return ProcessorFormatter(
        foreign_pre_chain=[redact_library_message],
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            render_exception,
            ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def configure_logging() -> None:
    """Write the records of this process, including those of libraries, to stderr as JSON lines."""
    structlog.configure(
        processors=[ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.stdlib.BoundLogger,
    )
    logging.captureWarnings(True)
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": create_formatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # Below WARNING, libraries log socket packets, SQL and the causes of task retries.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "callora": {"level": "INFO"},
                # Each of these otherwise has a plain-text handler of its own.
                "engineio.server": {"level": "ERROR"},
                "socketio.server": {"level": "ERROR"},
                "gunicorn.error": {"level": "WARNING", "propagate": True},
            },
        }
    )
