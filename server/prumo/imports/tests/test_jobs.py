import datetime
import uuid
from itertools import permutations
from unittest.mock import patch

import pytest
import time_machine
from celery.exceptions import OperationalError as BrokerError
from django.utils import timezone

from prumo.audit.models import AuditLog
from prumo.core.tests.client import count_queries, run_concurrently
from prumo.imports import services, tasks
from prumo.imports.tests.support import VALID_ROW, build_csv, build_daily_rows, read_sample
from prumo.timesheets.models import EntryStatus, TimeEntry
from prumo.timesheets.tests.factories import TimeEntryFactory


def get_counts(result):
    return result["imported_count"], result["error_count"], result["duplicate_count"]


def test_valid_rows_become_pending_entries(importer):
    result = importer.import_file(read_sample("row-errors.csv"))

    assert (result["status"], get_counts(result)) == ("done", (1, 6, 0))
    assert list(TimeEntry.objects.values_list("status", "source")) == [("pending", "import")]


@pytest.mark.parametrize(
    ("first_name", "second_name"),
    list(permutations(["clean.csv", "excel-pt-br.csv", "time-cells.xlsx"], 2)),
)
def test_same_rows_in_another_format_are_duplicates(importer, first_name, second_name):
    importer.import_file(read_sample(first_name))

    assert get_counts(importer.import_file(read_sample(second_name))) == (0, 0, 3)


def test_row_stays_a_duplicate_after_its_entry_is_edited(importer):
    importer.import_file(build_csv(VALID_ROW))
    TimeEntry.objects.update(date=datetime.date(2026, 5, 1))

    assert get_counts(importer.import_file(build_csv(VALID_ROW))) == (0, 0, 1)


def test_each_imported_entry_is_audited(importer):
    importer.import_file(read_sample("clean.csv"))

    assert AuditLog.objects.filter(entity_type="time_entry", action="created").count() == 3


def test_retry_with_the_same_client_id_returns_the_first_import(importer):
    client_id = uuid.uuid4()
    first_id = importer.queue_file(build_csv(VALID_ROW), client_id=client_id)

    assert importer.queue_file(build_csv(VALID_ROW), client_id=client_id) == first_id


def test_rules_are_checked_again_by_the_job(importer, tenant, member):
    import_id = importer.queue_file(build_csv(VALID_ROW))
    TimeEntryFactory(tenant=tenant, member=member, start=datetime.time(9))

    tasks.run_import(tenant.id, import_id)

    assert get_counts(importer.get_import(import_id)) == (0, 1, 0)


def test_job_delivered_twice_keeps_its_first_result(importer, tenant):
    import_id = importer.import_file(build_csv(VALID_ROW))["id"]

    tasks.run_import(tenant.id, import_id)

    assert get_counts(importer.get_import(import_id)) == (1, 0, 0)


def test_job_killed_after_inserting_is_resumed_and_imports_once(importer, tenant):
    import_id = importer.queue_file(read_sample("clean.csv"))
    with patch.object(services, "update_record", side_effect=SystemExit), pytest.raises(SystemExit):
        tasks.run_import(tenant.id, import_id)

    with time_machine.travel(timezone.now() + datetime.timedelta(minutes=1)):
        tasks.resume_stalled_imports()

    assert get_counts(importer.get_import(import_id)) == (3, 0, 0)


def test_unexpected_error_fails_the_import_and_stores_no_entry(importer):
    with patch.object(services, "summarize_evaluation", side_effect=ValueError):
        result = importer.import_file(read_sample("clean.csv"))

    assert (result["status"], TimeEntry.objects.count()) == ("failed", 0)


def test_import_completes_without_a_broker(importer):
    with patch.object(tasks.run_import, "delay", side_effect=BrokerError):
        result = importer.import_file(read_sample("clean.csv"))

    assert result["imported_count"] == 3


def test_concurrent_imports_of_one_file_store_each_row_once(transactional_db, importer, tenant):
    data = build_csv(*build_daily_rows(20))
    with patch.object(tasks.run_import, "delay"):
        import_ids = [importer.queue_file(data) for _ in range(3)]

    run_concurrently([lambda id=id: tasks.run_import(tenant.id, id) for id in import_ids])

    counts = sorted(get_counts(importer.get_import(import_id)) for import_id in import_ids)
    assert counts == [(0, 0, 20), (0, 0, 20), (20, 0, 0)]


def test_query_count_does_not_grow_with_the_rows(importer):
    rows = build_daily_rows(202)

    def count_import_queries(file_rows):
        return count_queries(lambda: importer.import_file(build_csv(*file_rows)))

    assert count_import_queries(rows[:200]) == count_import_queries(rows[200:])


def test_undo_deletes_only_the_entries_of_that_import(importer):
    importer.import_file(build_csv(*build_daily_rows(2)))
    result = importer.import_file(read_sample("clean.csv"))

    importer.undo_import(result["id"])

    assert TimeEntry.objects.count() == 2


def test_undone_file_can_be_imported_again(importer):
    importer.undo_import(importer.import_file(read_sample("clean.csv"))["id"])

    assert importer.import_file(read_sample("clean.csv"))["imported_count"] == 3


def test_undo_is_refused_after_an_approval(importer):
    result = importer.import_file(read_sample("clean.csv"))
    TimeEntry.objects.filter(kind="daily").update(status=EntryStatus.APPROVED)

    assert importer.undo_import(result["id"]).json()["code"] == "import_not_undoable"


def test_undo_is_refused_after_an_edit(importer):
    result = importer.import_file(build_csv(VALID_ROW))
    importer.client.patch(f"/time-entries/{TimeEntry.objects.get().id}", {"notes": "Revisado"})

    assert importer.undo_import(result["id"]).json()["code"] == "import_not_undoable"


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 6), (8, 0)])
def test_rejected_rows_are_purged_after_seven_days(importer, age_days, expected_count):
    import_id = importer.import_file(read_sample("row-errors.csv"))["id"]

    with time_machine.travel(timezone.now() + datetime.timedelta(days=age_days)):
        tasks.purge_expired_import_rows()

    assert len(importer.get_import(import_id)["rejected_rows"]) == expected_count


def test_erasure_removes_only_the_rows_of_that_person(importer, tenant):
    import_id = importer.import_file(read_sample("row-errors.csv"))["id"]

    services.erase_import_rows(tenant_id=tenant.id, email="ana@example.com")

    rejected_rows = importer.get_import(import_id)["rejected_rows"]
    assert [row["email"] for row in rejected_rows] == ["nobody@example.com"]
