"""Date rules that several apps share. Each raises a `RuleError` at `field`."""

import datetime

from django.utils.translation import gettext as _

from prumo.core.errors import RuleError
from prumo.core.models import Tenant


def validate_period(start: datetime.date, end: datetime.date | None, *, field: str) -> None:
    if end and end < start:
        raise RuleError("invalid", _("The end date is before the start date."), field=field)


def validate_not_future(date: datetime.date | None, *, tenant: Tenant, field: str) -> None:
    if date and date > tenant.get_today():
        raise RuleError("invalid", _("This date is in the future."), field=field)
