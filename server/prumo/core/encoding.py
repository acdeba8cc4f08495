from collections.abc import Mapping
from typing import Any

import orjson
from rest_framework import renderers


def encode_json(value: Any) -> bytes:
    """Decimals and lazy translations become strings."""
    return orjson.dumps(value, default=str, option=orjson.OPT_UTC_Z)


class JSONRenderer(renderers.JSONRenderer):
    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)
