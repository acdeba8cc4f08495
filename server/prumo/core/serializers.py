import datetime
from copy import copy, deepcopy
from functools import cached_property
from typing import Any, ClassVar, TypeAlias, TypeVar
from uuid import UUID

from django.db.models import Model
from django.utils.translation import get_language
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=Model)
Field: TypeAlias = "serializers.Field[Any, Any, Any, Any]"

CONTAINER_FIELDS = (serializers.BaseSerializer, serializers.ListField, serializers.DictField)
# The renderer encodes a value of this type exactly as the field would.
ENCODABLE_TYPES: dict[type, type] = {
    serializers.BooleanField: bool,
    serializers.CharField: str,
    serializers.DateField: datetime.date,
    serializers.IntegerField: int,
    serializers.UUIDField: UUID,
}


class BaseSerializer(serializers.Serializer[Any]):
    """Builds the fields of each subclass once, where DRF builds them for every request."""

    field_cache: ClassVar[dict[tuple[type, str | None], dict[str, Field]]] = {}

    def get_fields(self) -> dict[str, Field]:
        # A validator keeps its message in the language in which it was first shown.
        key = (type(self), get_language())
        if key not in self.field_cache:
            self.field_cache[key] = super().get_fields()
        # A nested field reads its context through its parent, so it cannot be shared.
        return {
            name: deepcopy(field) if isinstance(field, CONTAINER_FIELDS) else copy(field)
            for name, field in self.field_cache[key].items()
        }


class InputSerializer(BaseSerializer):
    """A request body or query string. `validated_data` holds a service's keyword arguments."""


class CreateSerializer(InputSerializer):
    client_id = serializers.UUIDField(required=False)


class OutputSerializer(BaseSerializer):
    """A response body built from any object or mapping."""

    def get_fields(self) -> dict[str, Field]:
        """Mark every field read-only, which makes it required in the generated TypeScript type."""
        fields = super().get_fields()
        for field in fields.values():
            field.read_only = True
        return fields

    @cached_property
    def field_plan(self) -> list[tuple[str, Field, str, type | None]]:
        return [
            (name, field, str(field.source), ENCODABLE_TYPES.get(type(field)))
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Skip DRF's attribute lookup and conversion where they change nothing."""
        attributes = instance if isinstance(instance, dict) else getattr(instance, "__dict__", {})
        data = {}
        for name, field, source, encodable_type in self.field_plan:
            value = attributes[source] if source in attributes else field.get_attribute(instance)
            is_encodable = value is None or type(value) is encodable_type
            data[name] = value if is_encodable else field.to_representation(value)
        return data


class ModelOutputSerializer(OutputSerializer, serializers.ModelSerializer[ModelT]):
    """A response body built from a model instance."""


class ErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))  # type: ignore[assignment]
