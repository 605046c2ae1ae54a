"""Logging that omits users' data."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

# Libraries quote these in exception messages: `requests` a URL's query string, which holds
# positions and addresses, and PostgreSQL the values of a failing row.
SENSITIVE_TEXT = re.compile(r"(?<=\?)\w+=\S*|(?<=DETAIL:  ).*")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return SENSITIVE_TEXT.sub("[redacted]", super().format(record))


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
