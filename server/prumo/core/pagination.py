from typing import TYPE_CHECKING, Any

from django.core import signing
from django.db.models import Q
from django.utils.translation import gettext as _
from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.response import Response

from prumo.core.errors import RuleError
from prumo.core.limits import PAGE_MAX_SIZE
from prumo.core.serializers import InputSerializer

if TYPE_CHECKING:
    from rest_framework.request import Request

DEFAULT_PAGE_SIZE = 50


class PageQuerySerializer(InputSerializer):
    cursor = serializers.CharField(required=False, allow_blank=True)
    limit = serializers.IntegerField(
        min_value=1, max_value=PAGE_MAX_SIZE, default=DEFAULT_PAGE_SIZE
    )


def build_keyset_filter(ordering: list[str], values: list[str]) -> Q:
    """Match the rows that sort after `values`. The leading bound lets an index start there."""
    name = ordering[0].removeprefix("-")
    lookup = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{name}__{lookup}": values[0]})
    if len(ordering) == 1:
        return is_after
    is_equal_or_after = Q(**{f"{name}__{lookup}e": values[0]})
    return is_equal_or_after & (is_after | build_keyset_filter(ordering[1:], values[1:]))


class KeysetPagination(BasePagination):
    """Pages on `order_by`: non-null columns or annotations, ending in a unique one."""

    next_cursor: str | None = None

    def paginate_queryset(self, queryset: Any, request: "Request", view: Any = None) -> list[Any]:
        query = PageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        limit = query.validated_data["limit"]
        ordering = [str(name) for name in queryset.query.order_by]
        signer = signing.Signer(salt=f"{queryset.model.__name__}:{ordering}")

        if cursor := query.validated_data.get("cursor"):
            try:
                values = signer.unsign_object(cursor)
            except signing.BadSignature as error:
                raise RuleError("invalid", _("Reload the list."), field="cursor") from error
            queryset = queryset.filter(build_keyset_filter(ordering, values))

        rows = list(queryset[: limit + 1])
        if len(rows) > limit:
            values = [str(getattr(rows[limit - 1], name.removeprefix("-"))) for name in ordering]
            self.next_cursor = signer.sign_object(values)
        return rows[:limit]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next_cursor": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next_cursor"],
            "properties": {"results": schema, "next_cursor": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: Any) -> list[dict[str, Any]]:
        limit_schema = {"type": "integer", "minimum": 1, "maximum": PAGE_MAX_SIZE}
        return [
            {"name": "cursor", "in": "query", "schema": {"type": "string"}},
            {"name": "limit", "in": "query", "schema": limit_schema},
        ]
