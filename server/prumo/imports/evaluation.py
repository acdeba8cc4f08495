"""Decides what happens to each row. The preview and the job both call `evaluate_rows`."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.utils.translation import gettext as _

from prumo.accounts.selectors import select_members
from prumo.contracts.models import Contract
from prumo.contracts.selectors import select_referable_contracts
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.imports.duplicates import (
    derive_client_id,
    derive_stored_client_ids,
    find_imported_client_ids,
)
from prumo.imports.parsing.columns import Column
from prumo.imports.parsing.rows import ParsedRow, RowError, parse_row
from prumo.imports.parsing.tables import SourceRow
from prumo.imports.parsing.text import fold_text
from prumo.timesheets.models import EntrySource, TimeEntry
from prumo.timesheets.periods import PeriodIndex
from prumo.timesheets.pricing import calculate_worked_minutes
from prumo.timesheets.services.drafts import build_draft, find_interval_errors, validate_drafts


class ImportRowStatus(models.TextChoices):
    VALID = "valid"
    ERROR = "error"
    DUPLICATE = "duplicate"


@dataclass
class MatchedRow:
    """`draft` is None when the row's cells or references have errors."""

    parsed: ParsedRow
    member: Membership | None
    contract: Contract | None
    draft: TimeEntry | None = None
    is_duplicate: bool = False

    @property
    def status(self) -> ImportRowStatus:
        if self.is_duplicate:
            return ImportRowStatus.DUPLICATE
        return ImportRowStatus.ERROR if self.parsed.errors else ImportRowStatus.VALID


@dataclass(frozen=True)
class Evaluation:
    rows: list[MatchedRow]

    def filter_rows(self, status: ImportRowStatus) -> list[MatchedRow]:
        return [row for row in self.rows if row.status == status]

    def get_valid_drafts(self) -> list[TimeEntry]:
        return get_drafts(self.filter_rows(ImportRowStatus.VALID))


def get_drafts(rows: Sequence[MatchedRow]) -> list[TimeEntry]:
    return [row.draft for row in rows if row.draft]


def index_contracts(actor: Membership) -> dict[str, list[Contract]]:
    contracts_by_name = defaultdict(list)
    for contract in select_referable_contracts(actor):
        for name in {fold_text(contract.code), fold_text(contract.customer)} - {""}:
            contracts_by_name[name].append(contract)
    return contracts_by_name


def match_member(row: ParsedRow, members_by_email: dict[str, Membership]) -> Membership | None:
    member = members_by_email.get(row.email) if row.email else None
    if row.email and not member:
        message = _("Nobody on the team uses this email.")
        row.errors.append(RowError("unknown_email", Column.EMAIL, message))
    return member


def match_contract(row: ParsedRow, contracts_by_name: dict[str, list[Contract]]) -> Contract | None:
    if not row.contract_name:
        return None
    matches = contracts_by_name.get(fold_text(row.contract_name), [])
    if len(matches) == 1:
        return matches[0]
    if matches:
        predicate = _("matches more than one contract. Use the contract's code.")
        row.add_cell_error(Column.CONTRACT, "ambiguous_contract", predicate)
    else:
        predicate = _("is not the code or the customer of a contract.")
        row.add_cell_error(Column.CONTRACT, "unknown_contract", predicate)
    return None


def add_rule_errors(row: ParsedRow, errors: Sequence[RuleError]) -> None:
    for error in errors:
        message = error.message
        if error.code == "end_before_start":
            message += " " + _("For work past midnight, write Yes in the column “Ends next day”.")
        row.errors.append(RowError(error.code, next(iter(error.fields), None), message))


def attach_draft(row: MatchedRow) -> None:
    parsed = row.parsed
    if parsed.date is None or parsed.start is None or parsed.end is None:
        return
    interval = {
        "date": parsed.date,
        "start": parsed.start,
        "end": parsed.end,
        "ends_next_day": parsed.ends_next_day,
        "break_min": parsed.break_min,
    }
    if parsed.errors or row.member is None:
        # The row cannot become an entry, but its author should see every error at once.
        partial_entry = TimeEntry(**interval)
        partial_entry.minutes = calculate_worked_minutes(partial_entry)
        add_rule_errors(parsed, list(find_interval_errors(partial_entry, PeriodIndex([]))))
        return
    row.draft = build_draft(
        member=row.member,
        kind=parsed.kind,
        contract=row.contract,
        quantity=parsed.quantity,
        notes=parsed.notes,
        source=EntrySource.IMPORT,
        **interval,
    )
    row.draft.client_id = derive_client_id(row.draft)


def match_rows(actor: Membership, source_rows: Sequence[SourceRow]) -> list[MatchedRow]:
    """Parse `source_rows` and resolve their people and contracts, in two queries."""
    members_by_email = {member.email: member for member in select_members(actor)}
    contracts_by_name = index_contracts(actor)
    rows = []
    for parsed in map(parse_row, source_rows):
        member = match_member(parsed, members_by_email)
        rows.append(MatchedRow(parsed, member, match_contract(parsed, contracts_by_name)))
        attach_draft(rows[-1])
    return rows


def mark_duplicates(rows: Sequence[MatchedRow], client_ids: set[UUID]) -> None:
    for row in rows:
        if row.draft and row.draft.client_id in client_ids:
            row.is_duplicate = True
            row.parsed.errors.clear()


def evaluate_rows(*, tenant_id: UUID, rows: list[MatchedRow]) -> Evaluation:
    """Apply the entry rules and price the valid rows. To save them, lock their members first."""
    mark_duplicates(rows, find_imported_client_ids(tenant_id=tenant_id, drafts=get_drafts(rows)))
    new_rows = [row for row in rows if row.draft and not row.is_duplicate]
    for row, errors in zip(new_rows, validate_drafts(get_drafts(new_rows)), strict=True):
        add_rule_errors(row.parsed, errors)

    # A copy of a stored entry or of an earlier row overlaps it, and is a duplicate instead.
    evaluation = Evaluation(rows)
    if refused_rows := [row for row in new_rows if row.parsed.errors]:
        stored_ids = derive_stored_client_ids(tenant_id=tenant_id, drafts=get_drafts(refused_rows))
        valid_ids = {draft.client_id for draft in evaluation.get_valid_drafts()}
        mark_duplicates(refused_rows, stored_ids | valid_ids)
    return evaluation
