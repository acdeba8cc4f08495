import csv
import io

from asgiref.sync import async_to_sync

from prumo.core.tests.client import clear_connection_tenant


def read_stream(response):
    """Return the body of a streaming response, read with no tenant set as in production."""

    async def join_chunks():
        return b"".join([chunk async for chunk in response.streaming_content])

    with clear_connection_tenant():
        return async_to_sync(join_chunks)()


def read_csv_records(response):
    """Return the rows of an English CSV response, keyed by header."""
    return list(csv.DictReader(io.StringIO(read_stream(response).decode("utf-8-sig"))))
