import csv
import io

from prumo.core.tests.client import clear_connection_tenant


def read_stream(response):
    """Return the body of a streaming response, read with no tenant set as in production."""
    with clear_connection_tenant():
        return b"".join(response.streaming_content)


def read_csv_records(response):
    """Return the rows of an English CSV response, keyed by header."""
    return list(csv.DictReader(io.StringIO(read_stream(response).decode("utf-8-sig"))))
