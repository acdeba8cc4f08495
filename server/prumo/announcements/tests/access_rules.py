from prumo.announcements.tests.factories import AnnouncementFactory
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.tests.access import AccessRule


def create_announcement(member):
    return AnnouncementFactory(tenant=member.tenant)


ACCESS_RULES = [
    AccessRule("GET", "/announcements", ALL_ROLES, create_announcement),
    AccessRule("POST", "/announcements", ADMIN_ONLY),
    AccessRule("GET", "/announcements/{id}", ALL_ROLES, create_announcement),
    AccessRule("PATCH", "/announcements/{id}", ADMIN_ONLY, create_announcement),
    AccessRule("DELETE", "/announcements/{id}", ADMIN_ONLY, create_announcement),
    AccessRule("POST", "/announcements/{id}/read", ALL_ROLES, create_announcement),
    AccessRule("GET", "/announcements/{id}/receipts", ADMIN_ONLY, create_announcement),
]
