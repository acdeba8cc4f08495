from prumo.assistant.tests.factories import AssistantMessageFactory
from prumo.core.roles import ALL_ROLES
from prumo.core.tests.access import AccessRule


def create_message(member):
    return AssistantMessageFactory(tenant=member.tenant, member=member)


ACCESS_RULES = [
    AccessRule("POST", "/assistant", ALL_ROLES),
    AccessRule("GET", "/assistant/messages", ALL_ROLES, create_message),
    AccessRule("DELETE", "/assistant/messages", ALL_ROLES),
    AccessRule("GET", "/assistant/suggestions", ALL_ROLES),
]
