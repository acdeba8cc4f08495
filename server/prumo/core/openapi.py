from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent, get_lib_doc_excludes
from drf_spectacular.utils import Direction

from prumo.core import serializers


def list_base_classes() -> list[type]:
    """The classes whose docstrings do not describe the schemas of their subclasses."""
    return [
        *get_lib_doc_excludes(),  # type: ignore[no-untyped-call]
        serializers.BaseSerializer,
        serializers.InputSerializer,
        serializers.OutputSerializer,
        serializers.ModelOutputSerializer,
    ]


class PrumoAutoSchema(AutoSchema):
    """Adds the error body to every operation."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_schema = self.resolve_serializer(serializers.ErrorSerializer, "response").ref
            operation["responses"]["4XX"] = {
                "description": "A refusal with a stable code.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation

    def get_description(self) -> str:  # type: ignore[override]
        """Use the action's own docstring only, not one inherited from a base class."""
        action = getattr(self.view, getattr(self.view, "action", self.method.lower()), None)
        return action.__doc__ or ""


class EnumFieldExtension(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = "prumo.core.fields.EnumField"

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> dict[str, Any]:
        enum = self.target.enum
        schema = {"type": "string", "enum": enum.values}
        if self.target.allow_null:
            # OpenAPI 3.0 admits null only when the enum itself lists it.
            return {**schema, "enum": [*enum.values, None]}
        component = ResolvedComponent(enum.__name__, ResolvedComponent.SCHEMA, schema, enum)  # type: ignore[no-untyped-call]
        auto_schema.registry.register_on_missing(component)
        return component.ref
