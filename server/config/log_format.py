import logging
import re

# PostgreSQL's messages repeat the values of a refused row on these lines.
ROW_VALUES_PATTERN = re.compile(r"\b(DETAIL|CONTEXT):  .*")
# A mail server's refusal quotes the recipient.
EMAIL_PATTERN = re.compile(r"[\w.+-]{1,64}@[\w-]+\.[\w.-]+")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        text = ROW_VALUES_PATTERN.sub(r"\1:  [redacted]", super().format(record))
        return EMAIL_PATTERN.sub("[redacted]", text)
