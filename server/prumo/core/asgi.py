from concurrent.futures import ThreadPoolExecutor

from asgiref.sync import ThreadSensitiveContext
from asgiref.typing import ASGIReceiveCallable, ASGISendCallable, Scope
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse

from prumo.core.threads import iterate_in_threads, run_in_thread


class PooledASGIHandler(ASGIHandler):
    """Runs a request's middleware, view and rendering as one call on the thread pool.

    Django's handler starts a thread and a database wrapper for each request, and switches between
    that thread and the event loop around every middleware.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)
        self.signal_executor = ThreadPoolExecutor(1, thread_name_prefix="signals")

    async def __call__(
        self, scope: Scope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        async with ThreadSensitiveContext(executor=self.signal_executor):
            await super().__call__(scope, receive, send)

    async def run_get_response(self, request: HttpRequest) -> HttpResponseBase:
        response = await run_in_thread(lambda: self.get_response(request))
        # Django would buffer a synchronous iterator whole.
        if isinstance(response, StreamingHttpResponse) and not response.is_async:
            response.streaming_content = iterate_in_threads(iter(response))
        return response
