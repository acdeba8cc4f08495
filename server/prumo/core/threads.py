"""The fixed pool of threads on which an API process runs its synchronous code."""

from collections.abc import AsyncIterator, Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from typing import TypeVar

from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import close_old_connections

ResultT = TypeVar("ResultT")


@cache
def get_executor() -> ThreadPoolExecutor:
    """Each thread keeps one database connection, so the pool also bounds the connections."""
    return ThreadPoolExecutor(settings.API_THREAD_COUNT, thread_name_prefix="api")


async def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    def call_function() -> ResultT:
        # As around a WSGI request: a connection that broke or expired is replaced.
        close_old_connections()
        try:
            return function()
        finally:
            close_old_connections()

    return await sync_to_async(call_function, thread_sensitive=False, executor=get_executor())()


async def iterate_in_threads(chunks: Iterator[bytes]) -> AsyncIterator[bytes]:
    """Hold a thread only while a chunk is being produced, never while a client reads it."""
    while (chunk := await run_in_thread(lambda: next(chunks, None))) is not None:
        yield chunk
