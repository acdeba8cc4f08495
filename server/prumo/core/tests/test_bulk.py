from decimal import Decimal

import pytest
from django.db import ProgrammingError
from django.forms import model_to_dict

from prumo.audit.models import AuditLog
from prumo.core.bulk import insert_records
from prumo.core.tests.factories import TenantFactory
from prumo.timesheets.models import TimeEntry
from prumo.timesheets.tests.factories import TimeEntryFactory


def build_audit_row(tenant, **values):
    return AuditLog(tenant=tenant, entity_type="tenant", entity_id=tenant.id, **values)


def test_inserted_record_reads_back_unchanged(tenant, provider):
    entry = TimeEntryFactory.build(
        tenant=tenant, member=provider, notes='d\'Ávila \\ "%s"\n🔧', checkin_lat=-23.55052
    )

    insert_records([entry])

    assert model_to_dict(TimeEntry.objects.get()) == model_to_dict(entry)


def test_json_column_stores_an_object_and_none_stores_null(tenant):
    insert_records([build_audit_row(tenant, before=None, after={"value": Decimal("1.50")})])

    assert AuditLog.objects.get(before__isnull=True).after == {"value": "1.50"}


def test_row_of_another_tenant_is_refused(tenant):
    with pytest.raises(ProgrammingError, match="row-level security"):
        insert_records([build_audit_row(TenantFactory())])
