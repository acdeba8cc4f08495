from prumo.core.roles import Role
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory
from prumo.imports.models import ImportStatus, TimeEntryImport


class TimeEntryImportFactory(TenantRecordFactory):
    class Meta:
        model = TimeEntryImport

    created_by = build_subfactory(MemberFactory, role=Role.ADMIN)
    file_name = "horas.csv"
    status = ImportStatus.DONE
