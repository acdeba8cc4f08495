from decimal import Decimal

from django.db.models import QuerySet
from django.utils.translation import gettext as _

from prumo.core.errors import RuleError
from prumo.core.formatting import format_quantity
from prumo.timesheets.models import TimeEntry

# A payout, an invoice or a settlement updates its entries while it holds their members' locks.
CHANGED_ENTRY_MAX_COUNT = 30_000


def validate_changed_entry_count(entries: QuerySet[TimeEntry], *, advice: str = "") -> None:
    """Call it before taking locks. `advice` replaces the advice to choose a shorter period."""
    if entries[: CHANGED_ENTRY_MAX_COUNT + 1].count() <= CHANGED_ENTRY_MAX_COUNT:
        return
    reason = _("Up to %(limit)s entries can be changed at a time.") % {
        "limit": format_quantity(Decimal(CHANGED_ENTRY_MAX_COUNT))
    }
    advice = advice or _("Choose a shorter period.")
    raise RuleError("too_many_entries", f"{reason} {advice}")
