from collections import defaultdict
from collections.abc import Iterable

from prumo.core.models import Membership
from prumo.orders.models import ServiceOrder
from prumo.orders.services.statuses import schedule_order, unschedule_order
from prumo.scheduling.models import Shift


def group_by_order(shifts: Iterable[Shift]) -> dict[ServiceOrder, set[Membership]]:
    members_by_order: dict[ServiceOrder, set[Membership]] = defaultdict(set)
    for shift in shifts:
        if shift.order:
            members_by_order[shift.order].add(shift.member)
    return members_by_order


def update_technicians(actor: Membership, *, before: list[Shift], after: list[Shift]) -> None:
    """Update the orders' technicians for saved shifts that were `before` and are now `after`."""
    previous_members, members = group_by_order(before), group_by_order(after)
    for order in sorted({*previous_members, *members}, key=lambda order: order.id):
        # A closed order refuses new shifts, but the shifts that it has can still be reassigned.
        if order in previous_members and not order.is_open:
            continue
        for member in members[order] - previous_members[order]:
            schedule_order(actor=actor, order=order, member=member)
        for member in previous_members[order] - members[order]:
            unschedule_order(actor=actor, order=order, member=member)
