from copy import copy, deepcopy
from functools import cached_property
from typing import Any, ClassVar, TypeAlias, TypeVar

from django.db.models import Model
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=Model)
Field: TypeAlias = "serializers.Field[Any, Any, Any, Any]"

CONTAINER_FIELDS = (serializers.BaseSerializer, serializers.ListField, serializers.DictField)


class BaseSerializer(serializers.Serializer[Any]):
    """Builds the fields of each subclass once, where DRF builds them for every request."""

    fields_by_class: ClassVar[dict[type, dict[str, Field]]] = {}

    def get_fields(self) -> dict[str, Field]:
        if type(self) not in self.fields_by_class:
            self.fields_by_class[type(self)] = super().get_fields()
        # A nested field reads its context through its parent, so it cannot be shared.
        return {
            name: deepcopy(field) if isinstance(field, CONTAINER_FIELDS) else copy(field)
            for name, field in self.fields_by_class[type(self)].items()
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
    def field_sources(self) -> list[tuple[str, Field, str]]:
        return [(name, field, str(field.source)) for name, field in self.fields.items()]

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Read stored attributes directly: DRF's general lookup is half the cost of a list."""
        attributes = instance if isinstance(instance, dict) else getattr(instance, "__dict__", {})
        data = {}
        for name, field, source in self.field_sources:
            value = attributes[source] if source in attributes else field.get_attribute(instance)
            data[name] = None if value is None else field.to_representation(value)
        return data


class ModelOutputSerializer(OutputSerializer, serializers.ModelSerializer[ModelT]):
    """A response body built from a model instance."""


class ErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))  # type: ignore[assignment]
