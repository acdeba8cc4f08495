"""Builds the body of a dry run from a table and its evaluation."""

from typing import Any

from prumo.imports.evaluation import Evaluation, ImportRowStatus, MatchedRow
from prumo.imports.parsing.columns import Column
from prumo.imports.parsing.tables import Table

PRICED_FIELDS = ("minutes", "hours", "kind", "quantity", "rate", "value")


def describe_entry(row: MatchedRow) -> dict[str, Any]:
    parsed = row.parsed
    entry = {
        "email": parsed.email or parsed.get_text(Column.EMAIL),
        "member_id": row.member and row.member.id,
        "member_name": row.member and row.member.name,
        "contract_id": row.contract and row.contract.id,
        "contract_name": row.contract and row.contract.customer,
        "date": parsed.date,
        "start": parsed.start,
        "end": parsed.end,
        "ends_next_day": parsed.ends_next_day,
        "break_min": parsed.break_min,
        "notes": parsed.notes,
    }
    if row.status == ImportRowStatus.VALID:
        return entry | {name: getattr(row.draft, name) for name in PRICED_FIELDS}
    return entry | dict.fromkeys(PRICED_FIELDS) | {"kind": parsed.kind, "quantity": parsed.quantity}


def build_preview(table: Table, evaluation: Evaluation) -> dict[str, Any]:
    valid_drafts = evaluation.get_valid_drafts()
    return {
        "valid_count": len(valid_drafts),
        "error_count": len(evaluation.filter_rows(ImportRowStatus.ERROR)),
        "duplicate_count": len(evaluation.filter_rows(ImportRowStatus.DUPLICATE)),
        "valid_minutes": sum(draft.minutes for draft in valid_drafts),
        "valid_value": sum(draft.value for draft in valid_drafts),
        "sheet": table.sheet_name,
        "sheets": table.sheet_names,
        "date_order": table.date_order,
        "is_date_order_certain": table.is_date_order_certain,
        "skipped_row_numbers": table.skipped_row_numbers,
        "rows": [
            {
                "row_number": row.parsed.source["row_number"],
                "status": row.status,
                "errors": row.parsed.errors,
                "entry": describe_entry(row),
            }
            for row in evaluation.rows
        ],
    }
