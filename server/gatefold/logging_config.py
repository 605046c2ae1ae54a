"""Logging that omits users' data."""

import logging
import re

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s: %(message)s"

# `requests` quotes the URL in its exceptions, and query strings hold positions and addresses.
QUERY_STRING = re.compile(r"(?<=\?)\w+=\S*")
# PostgreSQL quotes the values of a failing row, which can span several lines.
POSTGRESQL_DETAIL = re.compile(
    r"(?<=DETAIL:  ).*?(?=\n+The above exception|\n+\[SQL: |\Z)", re.DOTALL
)


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = POSTGRESQL_DETAIL.sub("[redacted]", super().format(record))
        return QUERY_STRING.sub("[redacted]", text)


def configure_logging(level: int = logging.INFO) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=level, handlers=[handler])
