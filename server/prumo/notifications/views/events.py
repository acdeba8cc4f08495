from typing import Any

from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from prumo.core.encoding import JSONRenderer
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.notifications.event_hub import event_hub
from prumo.notifications.serializers import LiveEventSerializer

EVENT_STREAM_TYPE = "text/event-stream"


class EventViewSet(TenantViewSet[Any]):
    allowed_roles = {"retrieve": ALL_ROLES}

    def perform_content_negotiation(
        self, request: Request, force: bool = False
    ) -> tuple[JSONRenderer, str]:
        """Render errors as JSON, where DRF would answer 406 to `Accept: text/event-stream`."""
        return JSONRenderer(), JSONRenderer.media_type

    @extend_schema(responses={(200, EVENT_STREAM_TYPE): LiveEventSerializer})
    def retrieve(self, request: Request) -> StreamingHttpResponse:
        """Streams the type and ids of each change that the caller may see.

        A comment line arrives once the stream is live, then every 20 seconds. Nothing is replayed,
        so refetch after the first one. A stream that ends before it means: poll and try again.
        """
        return StreamingHttpResponse(
            event_hub.stream_frames(self.session),
            content_type=EVENT_STREAM_TYPE,
            headers={"X-Accel-Buffering": "no"},
        )
