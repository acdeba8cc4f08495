"""Changes to a stored payout. Repeating a status change leaves the payout as it is."""

import datetime
from collections.abc import Sequence

from django.utils import timezone
from django.utils.translation import gettext as _

from prumo.audit.services import Change, log_changes, update_record
from prumo.core.errors import RuleError
from prumo.core.locks import lock_members
from prumo.core.models import Membership
from prumo.core.validation import validate_not_future
from prumo.finance.services.ledger import (
    change_linked_amount,
    delete_linked_transaction,
    pay_linked_transaction,
    undo_linked_payment,
)
from prumo.notifications.registry import NotificationTemplate
from prumo.notifications.services import Delivery, send_notifications
from prumo.payouts.models import Payout, PayoutStatus
from prumo.payouts.notification_templates import PAYMENT_UNDONE, PAYOUT_PAID
from prumo.payouts.services.creation import (
    AdjustmentValues,
    calculate_payout_amount,
    store_adjustments,
)
from prumo.payouts.services.entries import publish_entry_changes, update_entries


def lock_payout(payout: Payout) -> None:
    """The member's lock guards both their payouts and their entries."""
    lock_members(tenant_id=payout.tenant_id, member_ids=[payout.member_id])
    payout.refresh_from_db()


def validate_unpaid(payout: Payout) -> None:
    if payout.status == PayoutStatus.PAID:
        raise RuleError("payout_paid", _("This payout is paid. Undo the payment first."))
    if payout.status == PayoutStatus.CANCELLED:
        raise RuleError("payout_cancelled", _("This payout was canceled."))


def notify_payee(*, actor: Membership, payout: Payout, template: NotificationTemplate) -> None:
    params = {"amount": payout.amount, "date_from": payout.date_from, "date_to": payout.date_to}
    deliveries = [Delivery(payout.member_id, payout.id, params)]
    send_notifications(
        tenant_id=payout.tenant_id, template=template, deliveries=deliveries, actor=actor
    )


def adjust_payout(
    *, actor: Membership, payout: Payout, adjustments: Sequence[AdjustmentValues]
) -> Payout:
    """Replace every adjustment of an unpaid payout."""
    lock_payout(payout)
    validate_unpaid(payout)
    previous_amount = payout.amount
    payout.amount = calculate_payout_amount(payout.work_amount, adjustments)
    payout.save(update_fields=["amount"])
    payout.adjustments.all().delete()
    store_adjustments(payout, adjustments)
    # Audited even when the amount stays the same, since the lines may differ.
    change = Change(payout, {"amount": previous_amount}, {"amount": payout.amount})
    log_changes(actor=actor, action="updated", changes=[change])
    change_linked_amount(actor=actor, transaction=payout.transaction, amount=payout.amount)
    return payout


def pay_payout(
    *, actor: Membership, payout: Payout, paid_on: datetime.date | None = None
) -> Payout:
    lock_payout(payout)
    if payout.status == PayoutStatus.PAID:
        return payout
    validate_unpaid(payout)
    validate_not_future(paid_on, tenant=actor.tenant, field="paid_on")
    paid_on = paid_on or actor.tenant.get_today()
    values = {
        "status": PayoutStatus.PAID,
        "paid_on": paid_on,
        "payment_recorded_at": timezone.now(),
    }
    update_record(actor=actor, record=payout, values=values, action="paid")
    pay_linked_transaction(actor=actor, transaction=payout.transaction, date=paid_on)
    notify_payee(actor=actor, payout=payout, template=PAYOUT_PAID)
    publish_entry_changes([payout])
    return payout


def undo_payout_payment(*, actor: Membership, payout: Payout) -> Payout:
    lock_payout(payout)
    if payout.status != PayoutStatus.PAID:
        return payout
    values = {"status": PayoutStatus.UNPAID, "paid_on": None, "payment_recorded_at": None}
    update_record(actor=actor, record=payout, values=values, action="payment_undone")
    undo_linked_payment(actor=actor, transaction=payout.transaction)
    notify_payee(actor=actor, payout=payout, template=PAYMENT_UNDONE)
    publish_entry_changes([payout])
    return payout


def cancel_payout(*, actor: Membership, payout: Payout) -> Payout:
    """Remove the payout's transaction, and release its entries. Settled ones stay settled."""
    lock_payout(payout)
    if payout.status == PayoutStatus.CANCELLED:
        return payout
    validate_unpaid(payout)
    values = {"status": PayoutStatus.CANCELLED}
    update_record(actor=actor, record=payout, values=values, action="cancelled")
    delete_linked_transaction(actor=actor, transaction=payout.transaction)
    update_entries(payout.time_entries.all(), payout=None)
    publish_entry_changes([payout])
    return payout
