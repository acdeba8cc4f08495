from typing import Any

from django.utils.translation import gettext as _

from prumo.audit.services import update_record
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.finance.models import FinanceSettings


def update_finance_settings(*, actor: Membership, **values: Any) -> FinanceSettings:
    settings, _created = FinanceSettings.objects.select_for_update().get_or_create(
        tenant_id=actor.tenant_id
    )
    if values.get("pix_key", settings.pix_key) and not values.get("pix_city", settings.pix_city):
        raise RuleError("invalid", _("A Pix code needs the company's city."), field="pix_city")
    return update_record(actor=actor, record=settings, values=values)
