from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from prumo.core.fields import DateField
from prumo.core.serializers import InputSerializer


class FinancePeriodSerializer(InputSerializer):
    date_from = DateField()
    date_to = DateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["date_to"] < attrs["date_from"]:
            raise serializers.ValidationError(
                {"date_to": _("The end date is before the start date.")}
            )
        return attrs
