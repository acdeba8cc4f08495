"""Inputs that the ledger, invoices and payouts share."""

from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from prumo.core.fields import AmountField, DateField, NameField
from prumo.core.pix import normalize_pix_key
from prumo.core.serializers import InputSerializer
from prumo.core.validation import validate_period


class PeriodInputSerializer(InputSerializer):
    date_from = DateField()
    date_to = DateField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_period(attrs["date_from"], attrs["date_to"], field="date_to")
        return attrs


class WorkPeriodInputSerializer(PeriodInputSerializer):
    expected_value = AmountField(
        required=False,
        max_digits=14,
        help_text="The work's value that the caller saw. The request fails if it has changed.",
    )


class PixKeyField(NameField):
    """Returns the key in its normalized form."""

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_pix_key(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(
                _("Enter a CNPJ, a CPF, an email, a phone number with +55 or a random key.")
            ) from error
