from collections.abc import Mapping
from io import BytesIO
from typing import IO, Any

from django.utils.translation import gettext as _
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

from prumo.core.errors import ApiError
from prumo.core.limits import JSON_BODY_MAX_BYTES


class LimitedJSONParser(JSONParser):
    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(JSON_BODY_MAX_BYTES + 1)
        if len(body) > JSON_BODY_MAX_BYTES:
            raise ApiError(413, "payload_too_large", _("The request is over the limit of 1 MB."))
        try:
            return super().parse(BytesIO(body), media_type, parser_context)
        except RecursionError as error:
            raise ParseError from error
