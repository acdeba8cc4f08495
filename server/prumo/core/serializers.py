from typing import Any, TypeVar

from django.db.models import Model
from rest_framework import serializers

ModelT = TypeVar("ModelT", bound=Model)


class InputSerializer(serializers.Serializer[Any]):
    """A request body or query string. `validated_data` holds a service's keyword arguments."""


class CreateSerializer(InputSerializer):
    client_id = serializers.UUIDField(required=False)


class ReadOnlyFieldsMixin(serializers.Serializer[Any]):
    """Marks every field read-only, which makes it required in the generated TypeScript type."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = super().get_fields()
        for field in fields.values():
            field.read_only = True
        return fields


class OutputSerializer(ReadOnlyFieldsMixin):
    """A response body built from any object or mapping."""


class ModelOutputSerializer(ReadOnlyFieldsMixin, serializers.ModelSerializer[ModelT]):
    """A response body built from a model instance."""


class ErrorSerializer(OutputSerializer):
    code = serializers.CharField()
    message = serializers.CharField()
    fields = serializers.DictField(child=serializers.ListField(child=serializers.CharField()))  # type: ignore[assignment]
