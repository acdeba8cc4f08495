import logging
import re

# PostgreSQL's messages repeat the values of a refused row on these lines.
ROW_VALUES_PATTERN = re.compile(r"\b(DETAIL|CONTEXT):  .*")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return ROW_VALUES_PATTERN.sub(r"\1:  [redacted]", super().format(record))
