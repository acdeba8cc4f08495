"""Words an audit row in the active language, with no id, enum value or ISO date."""

import datetime
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from zoneinfo import ZoneInfo

from babel.dates import get_timezone_location
from django.db import models

from prumo.audit import labels
from prumo.audit.models import AuditLog
from prumo.audit.selectors import get_entity_models
from prumo.core.formatting import (
    format_currency,
    format_duration,
    format_full_date,
    format_quantity,
    get_locale,
)
from prumo.core.models import Membership

ModelField = models.Field[Any, Any]

CURRENCY_SUFFIXES = ("amount", "balance", "rate", "value")
DURATION_SUFFIXES = ("minutes", "_min")
# Coordinates are the only floats, and five places are about one meter.
COORDINATE_DECIMAL_PLACES = 5
# Audited without being a column.
MEMBER_LIST_FIELD = "technician_ids"


@dataclass(frozen=True)
class FieldChange:
    label: str
    before: str | None
    after: str | None


def build_sentence(row: AuditLog) -> str:
    names = {"actor": row.member.name if row.member else labels.SYSTEM_ACTOR, "label": row.label}
    record = labels.RECORD_PHRASES[row.entity_type] % names
    sentence = labels.ACTION_SENTENCES.get(row.action, labels.ACTION_SENTENCES["updated"])
    return sentence % {**names, "record": record}


def format_references(model: type[models.Model], record_ids: list[str]) -> str:
    records = model._default_manager.filter(pk__in=record_ids)
    names = sorted(str(record) for record in records)
    return ", ".join(names) or str(labels.DELETED_RECORD)


def format_instant(value: str, zone: ZoneInfo) -> str:
    instant = datetime.datetime.fromisoformat(value).astimezone(zone)
    return f"{format_full_date(instant.date())}, {instant:%H:%M}"


def format_value(name: str, field: ModelField | None, value: Any, zone: ZoneInfo) -> str | None:
    """Format a JSON `value`. `field` is None when the model has no column called `name`."""
    if value in (None, "", []):
        return None
    match field:
        case None if name == MEMBER_LIST_FIELD:
            return format_references(Membership, value)
        case models.ForeignKey():
            return format_references(field.related_model, [value])
        case models.BooleanField():
            return str(labels.YES if value else labels.NO)
        case models.DateTimeField():
            return format_instant(value, zone)
        case models.DateField():
            return format_full_date(datetime.date.fromisoformat(value))
        case models.TimeField():
            return f"{datetime.time.fromisoformat(value):%H:%M}"
        case models.DecimalField() if name.endswith(CURRENCY_SUFFIXES):
            return format_currency(Decimal(value))
        case models.DecimalField():
            return format_quantity(Decimal(value))
        case models.FloatField():
            return f"{value:.{COORDINATE_DECIMAL_PLACES}f}"
        case models.IntegerField() if name.endswith(DURATION_SUFFIXES):
            return format_duration(value)
        case models.CharField() if field.choices:
            return str(labels.CHOICE_LABELS.get(value, value))
        case models.CharField() if name == "logo_checksum":
            return str(labels.UPLOADED_IMAGE)
        case models.CharField() if name == "time_zone":
            return get_timezone_location(ZoneInfo(value), get_locale(), return_city=True)
        case _:
            return str(value)


def is_unset(field: ModelField | None, value: Any) -> bool:
    return not value and (field is None or value == field.get_default())


def list_field_changes(row: AuditLog, zone: ZoneInfo) -> list[FieldChange]:
    """List the fields in the model's order. A creation or deletion leaves out the unset ones."""
    before, after = row.before or {}, row.after or {}
    fields: dict[str, ModelField] = {
        field.attname: field
        for model in get_entity_models(row.entity_type)
        for field in model._meta.concrete_fields
    }
    changes = []
    for name in {**fields, **before, **after}:
        field = fields.get(name)
        values = [snapshot[name] for snapshot in (before, after) if name in snapshot]
        if before.get(name) == after.get(name) or all(is_unset(field, value) for value in values):
            continue
        changes.append(
            FieldChange(
                label=str(labels.FIELD_LABELS.get(name, name)),
                before=format_value(name, field, before.get(name), zone),
                after=format_value(name, field, after.get(name), zone),
            )
        )
    return changes
