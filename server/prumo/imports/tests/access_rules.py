from prumo.core.roles import ADMIN_ONLY
from prumo.core.tests.access import AccessRule
from prumo.imports.tests.factories import TimeEntryImportFactory


def create_import(member):
    return TimeEntryImportFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("POST", "/time-entries/import", ADMIN_ONLY),
    AccessRule("GET", "/time-entries/imports", ADMIN_ONLY, create_import),
    AccessRule("GET", "/time-entries/imports/template", ADMIN_ONLY),
    AccessRule("GET", "/time-entries/imports/{id}", ADMIN_ONLY, create_import),
    AccessRule("POST", "/time-entries/imports/{id}/undo", ADMIN_ONLY, create_import),
    AccessRule("GET", "/time-entries/imports/{id}/rejected-rows", ADMIN_ONLY, create_import),
]
