"""The CSV form of each report. Labels are translated before the rows start streaming."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from django.utils.translation import gettext as _

from prumo.contracts.models import ContractStatus
from prumo.core.csv_export import CsvRow, iterate_in_batches
from prumo.core.formatting import convert_minutes_to_hours
from prumo.core.models import Membership
from prumo.core.periods import Period
from prumo.finance.models import TransactionType
from prumo.imports.parsing.columns import Column, get_column_labels, get_kind_labels
from prumo.reports.selectors.cash_flow import select_report_transactions
from prumo.reports.selectors.stock import select_report_movements
from prumo.reports.selectors.work import (
    WorkTotals,
    list_work_by_contract,
    list_work_by_person,
    select_report_entries,
)
from prumo.timesheets.models import EntryStatus
from prumo.warehouse.models import MovementType

ENTRY_FIELDS = (
    "id",
    "date",
    "start",
    "end",
    "ends_next_day",
    "break_min",
    "minutes",
    "kind",
    "quantity",
    "rate",
    "value",
    "status",
    "notes",
    "member__name",
    "member__email",
    "contract__code",
    "contract__customer",
    "order__number",
)


@dataclass(frozen=True)
class Export:
    header: list[str]
    rows: Iterable[CsvRow]


def get_work_header() -> list[str]:
    return [_("Approved hours"), _("Approved value"), _("Pending hours"), _("Pending value")]


def get_work_cells(work: WorkTotals) -> CsvRow:
    return [work.approved_hours, work.approved_value, work.pending_hours, work.pending_value]


def get_boolean_labels() -> dict[bool, str]:
    return {True: _("Yes"), False: _("No")}


def export_hours_by_person(actor: Membership, period: Period) -> Export:
    rows = list_work_by_person(actor, period)
    return Export(
        [_("Person"), *get_work_header()],
        [[row.name, *get_work_cells(row.work)] for row in rows],
    )


def export_contract_progress(actor: Membership, period: Period) -> Export:
    statuses: dict[str, str] = {ContractStatus.OPEN: _("Open"), ContractStatus.CLOSED: _("Closed")}
    header = [
        _("Customer"),
        _("Code"),
        _("Status"),
        *get_work_header(),
        _("Budgeted hours"),
        _("Hours consumed to date"),
        _("Budgeted value"),
        _("Value consumed to date"),
        _("Progress (percent)"),
    ]
    rows = [
        [
            row.contract.customer,
            row.contract.code,
            statuses[row.contract.status],
            *get_work_cells(row.work),
            row.contract.budget_hours,
            row.contract.consumed_hours,
            row.contract.budget_amount,
            row.contract.consumed_value,
            row.contract.progress_percent,
        ]
        for row in list_work_by_contract(actor, period)
    ]
    return Export(header, rows)


def export_time_entries(actor: Membership, period: Period) -> Export:
    """Uses the import's column names, so the file imports as it is."""
    columns, kinds, booleans = get_column_labels(), get_kind_labels(), get_boolean_labels()
    statuses = {EntryStatus.APPROVED: _("Approved"), EntryStatus.PENDING: _("Pending")}
    header = [
        columns[Column.DATE],
        _("Person"),
        columns[Column.EMAIL],
        columns[Column.START],
        columns[Column.END],
        columns[Column.ENDS_NEXT_DAY],
        columns[Column.BREAK_MIN],
        _("Hours"),
        columns[Column.KIND],
        columns[Column.QUANTITY],
        _("Rate"),
        _("Value"),
        _("Status"),
        columns[Column.CONTRACT],
        _("Customer"),
        _("Service order"),
        columns[Column.NOTES],
    ]
    entries = (
        select_report_entries(actor, period)
        .order_by("date", "start", "id")
        .values_list(*ENTRY_FIELDS, named=True)
    )

    def iterate_rows() -> Iterator[CsvRow]:
        for entry in iterate_in_batches(tenant_id=actor.tenant_id, queryset=entries):
            is_email_visible = actor.is_admin or entry.member__email == actor.email
            yield (
                entry.date,
                entry.member__name,
                entry.member__email if is_email_visible else None,
                entry.start,
                entry.end,
                booleans[entry.ends_next_day],
                entry.break_min,
                convert_minutes_to_hours(entry.minutes),
                kinds[entry.kind],
                entry.quantity,
                entry.rate,
                entry.value,
                statuses[entry.status],
                entry.contract__code or entry.contract__customer,
                entry.contract__customer,
                entry.order__number,
                entry.notes,
            )

    return Export(header, iterate_rows())


def export_cash_flow(actor: Membership, period: Period) -> Export:
    """Money out is negative, so the paid column adds up to the period's result."""
    types = {TransactionType.IN: _("In"), TransactionType.OUT: _("Out")}
    header = [
        _("Date"),
        _("Type"),
        _("Category"),
        _("Description"),
        _("Customer"),
        _("Invoice"),
        _("Payee"),
        _("Paid amount"),
        _("Unpaid amount"),
    ]
    transactions = (
        select_report_transactions(actor, period)
        .select_related("contract", "invoice", "payout__member")
        .order_by("date", "created_at", "id")
    )

    def iterate_rows() -> Iterator[CsvRow]:
        for item in iterate_in_batches(tenant_id=actor.tenant_id, queryset=transactions):
            amount = item.amount if item.type == TransactionType.IN else -item.amount
            yield (
                item.date,
                types[item.type],
                item.category_name,
                item.description,
                item.contract and item.contract.customer,
                item.invoice and item.invoice.number,
                item.payout and item.payout.member.name,
                amount if item.paid else None,
                None if item.paid else amount,
            )

    return Export(header, iterate_rows())


def export_stock_movements(actor: Membership, period: Period) -> Export:
    types = {
        MovementType.IN: _("In"),
        MovementType.OUT: _("Out"),
        MovementType.ADJUST: _("Adjustment"),
    }
    header = [
        _("Date"),
        _("Time"),
        _("Code"),
        _("Item"),
        _("Type"),
        _("Change"),
        _("Unit"),
        _("On hand after"),
        _("Person"),
        _("Service order"),
        _("Notes"),
    ]
    zone = actor.tenant.zone_info
    movements = (
        select_report_movements(actor, period)
        .select_related("item", "member", "order")
        .order_by("created_at", "id")
    )

    def iterate_rows() -> Iterator[CsvRow]:
        for movement in iterate_in_batches(tenant_id=actor.tenant_id, queryset=movements):
            local_time = movement.created_at.astimezone(zone)
            yield (
                local_time.date(),
                local_time.time(),
                movement.item.sku,
                movement.item.name,
                types[movement.type],
                movement.difference,
                movement.item.unit,
                movement.on_hand_after,
                movement.member.name,
                movement.order and movement.order.number,
                movement.notes,
            )

    return Export(header, iterate_rows())
