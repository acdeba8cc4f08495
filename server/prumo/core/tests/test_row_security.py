import pytest
from django.db import DataError, ProgrammingError, connection, transaction

from prumo.contracts.models import Contract
from prumo.contracts.tests.factories import ContractFactory
from prumo.core.row_security import check_row_security
from prumo.core.tenancy import tenant_transaction
from prumo.core.tests.client import clear_connection_tenant
from prumo.core.tests.factories import TenantFactory


def test_every_tenant_table_is_under_row_security(db):
    assert check_row_security(databases=["default"]) == []


def test_check_reports_a_tenant_table_without_a_policy(db):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL ROLE NONE; CREATE TABLE unprotected (tenant_id uuid); RESET ROLE")

    errors = check_row_security(databases=["default"])

    assert [error.msg for error in errors] == [
        "Row-level security is not active on table unprotected."
    ]


def test_unfiltered_query_sees_only_the_current_tenant(tenant):
    own_contract = ContractFactory(tenant=tenant)
    ContractFactory(tenant=TenantFactory())

    assert list(Contract.objects.all()) == [own_contract]


def test_query_without_a_tenant_fails(tenant):
    ContractFactory(tenant=tenant)

    with clear_connection_tenant(), pytest.raises(DataError), transaction.atomic():
        Contract.objects.count()


def test_insert_for_another_tenant_fails(tenant):
    contract = ContractFactory.build(tenant=TenantFactory())

    with pytest.raises(ProgrammingError, match="row-level security"), transaction.atomic():
        contract.save()


def test_nested_tenant_transaction_restores_the_outer_tenant(tenant):
    ContractFactory(tenant=tenant)

    with tenant_transaction(TenantFactory().id):
        inner_count = Contract.objects.count()

    assert (inner_count, Contract.objects.count()) == (0, 1)
