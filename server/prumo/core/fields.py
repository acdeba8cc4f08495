"""Serializer fields that carry the API's formats and limits."""

import datetime
import math
from collections.abc import Callable
from decimal import Decimal
from typing import Any

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import Model, QuerySet, TextChoices
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from prumo.core.limits import MAX_YEAR, MIN_YEAR, NAME_MAX_LENGTH, TEXT_MAX_LENGTH
from prumo.core.models import Membership


class NameField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=NAME_MAX_LENGTH, **kwargs)


class TextField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=TEXT_MAX_LENGTH, **kwargs)


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class AmountField(serializers.DecimalField):
    """An input with two decimal places, from `min_value` (default 0) to 999,999,999.99."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            **{"max_digits": 11, "decimal_places": 2, "min_value": Decimal(0), **kwargs}
        )


class TotalField(serializers.DecimalField):
    """An output with two decimal places and any magnitude."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=None, decimal_places=2, read_only=True, **kwargs)

    def to_representation(self, value: Decimal | float | str) -> str:
        return f"{Decimal(value):.2f}"


def validate_year(value: datetime.date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise serializers.ValidationError(
            _("Use a date between the years %(min)s and %(max)s.")
            % {"min": MIN_YEAR, "max": MAX_YEAR}
        )


class DateField(serializers.DateField):
    default_validators = [validate_year]


class InstantField(serializers.DateTimeField):
    default_validators = [validate_year]


@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ClockTimeField(serializers.TimeField):
    """A local `HH:MM`. Seconds in the input are dropped."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M", "%H:%M:%S"], **kwargs)

    def to_internal_value(self, value: Any) -> datetime.time:
        return super().to_internal_value(value).replace(second=0)


class CoordinateField(serializers.FloatField):
    """Degrees from -`limit` to `limit`: 90 for a latitude, 180 for a longitude."""

    def __init__(self, *, limit: int, **kwargs: Any) -> None:
        super().__init__(min_value=-limit, max_value=limit, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class EnumField(serializers.ChoiceField):
    """A choice that the OpenAPI schema describes as a component named after `enum`."""

    def __init__(self, enum: type[TextChoices], **kwargs: Any) -> None:
        self.enum = enum
        super().__init__(choices=enum.values, **kwargs)


@extend_schema_field({"type": "string", "format": "uuid"})
class ReferenceField(serializers.Field[Model, str, str, Any]):
    """Resolves an id through the caller's selector, since foreign keys ignore row security."""

    def __init__(self, selector: Callable[[Membership], QuerySet[Any]], **kwargs: Any) -> None:
        self.selector = selector
        super().__init__(**kwargs)

    def to_internal_value(self, data: str) -> Model:
        record_id = serializers.UUIDField().run_validation(data)
        try:
            record: Model = self.selector(self.context["actor"]).get(id=record_id)
        except ObjectDoesNotExist as error:
            raise serializers.ValidationError(_("This record was not found.")) from error
        return record
