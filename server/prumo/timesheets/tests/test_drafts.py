import datetime
from itertools import combinations
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prumo.audit.models import AuditLog
from prumo.core.tests.client import count_queries
from prumo.timesheets.periods import get_end, get_start
from prumo.timesheets.services.drafts import build_draft, validate_drafts
from prumo.timesheets.services.entries import insert_entries

MARCH_4 = datetime.date(2026, 3, 4)


def build_hours(member, start_hour, end_hour, day_offset=0, **values):
    return build_draft(
        member=member,
        client_id=uuid4(),
        date=MARCH_4 + datetime.timedelta(days=day_offset),
        start=datetime.time(start_hour),
        end=datetime.time(end_hour % 24),
        ends_next_day=end_hour >= 24,
        **values,
    )


def list_error_codes(drafts):
    return [[error.code for error in errors] for errors in validate_drafts(drafts)]


def test_drafts_are_checked_against_each_other(provider):
    drafts = [build_hours(provider, 8, 12), build_hours(provider, 11, 13)]

    assert list_error_codes(drafts) == [[], ["time_entry_overlap"]]


def test_invalid_draft_does_not_block_a_later_one(provider):
    drafts = [build_hours(provider, 8, 12, break_min=300), build_hours(provider, 8, 12)]

    assert list_error_codes(drafts) == [["break_too_long"], []]


def test_every_error_of_a_draft_is_reported(provider):
    assert list_error_codes([build_hours(provider, 12, 8, kind="piecework")]) == [
        ["end_before_start", "piece_rate_missing", "quantity_missing"]
    ]


def test_two_long_drafts_on_a_date_are_one_daily_and_one_hourly(provider):
    drafts = [build_hours(provider, 6, 12), build_hours(provider, 13, 19)]

    validate_drafts(drafts)

    assert [draft.kind for draft in drafts] == ["daily", "hourly"]


def test_automatic_kind_yields_to_a_later_chosen_daily(provider):
    drafts = [build_hours(provider, 6, 12), build_hours(provider, 13, 19, kind="daily")]

    validate_drafts(drafts)

    assert [draft.kind for draft in drafts] == ["hourly", "daily"]


@pytest.mark.parametrize("draft_count", [1, 200])
def test_validation_query_count(provider, draft_count):
    drafts = [build_hours(provider, 8, 12, day_offset) for day_offset in range(draft_count)]

    assert count_queries(lambda: validate_drafts(drafts)) == 2


def test_bulk_insert_audits_each_entry(admin, provider):
    drafts = [build_hours(provider, 8, 12, day_offset) for day_offset in range(3)]
    validate_drafts(drafts)

    insert_entries(actor=admin, entries=drafts)

    assert AuditLog.objects.filter(action="created").count() == 3


@given(st.lists(st.tuples(st.integers(0, 2), st.integers(0, 23), st.integers(1, 16)), max_size=8))
def test_accepted_drafts_never_overlap(provider, intervals):
    drafts = [build_hours(provider, start, start + hours, day) for day, start, hours in intervals]

    errors_by_draft = validate_drafts(drafts)

    accepted = [draft for draft, errors in zip(drafts, errors_by_draft, strict=True) if not errors]
    for first, second in combinations(accepted, 2):
        assert get_end(first) <= get_start(second) or get_end(second) <= get_start(first)
