import asyncio

import pytest
from asgiref.testing import ApplicationCommunicator
from django.http import StreamingHttpResponse
from django.urls import path
from django.utils.translation import get_language

from prumo.core.asgi import PooledASGIHandler

TIMEOUT_SECONDS = 20


def stream_until_error(request):
    def iterate_chunks():
        yield "first"
        raise RuntimeError("the second chunk was requested")

    return StreamingHttpResponse(iterate_chunks())


def stream_language(request):
    return StreamingHttpResponse(get_language() for _ in range(1))


urlpatterns = [path("error", stream_until_error), path("language", stream_language)]
pytestmark = pytest.mark.urls(__name__)


def read_first_chunk(request_path, headers=()):
    scope = {"type": "http", "method": "GET", "path": request_path, "headers": headers}
    messages = []

    async def receive_messages():
        communicator = ApplicationCommunicator(PooledASGIHandler(), scope)
        await communicator.send_input({"type": "http.request"})
        for _ in range(2):
            messages.append(
                await asyncio.wait_for(communicator.output_queue.get(), TIMEOUT_SECONDS)
            )

    asyncio.run(receive_messages())
    return messages[1]["body"]


def test_chunk_is_sent_before_the_next_is_produced():
    assert read_first_chunk("/error") == b"first"


def test_chunk_is_produced_in_the_request_language():
    assert read_first_chunk("/language", [(b"accept-language", b"en")]) == b"en"
