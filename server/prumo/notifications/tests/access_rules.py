from prumo.core.roles import ALL_ROLES
from prumo.core.tests.access import AccessRule
from prumo.notifications.tests.factories import create_notification

ACCESS_RULES = [
    AccessRule("GET", "/events", ALL_ROLES),
    AccessRule("GET", "/notifications", ALL_ROLES, create_notification),
    AccessRule("GET", "/notifications/summary", ALL_ROLES),
    AccessRule("POST", "/notifications/read-all", ALL_ROLES),
    AccessRule("GET", "/notifications/{id}", ALL_ROLES, create_notification),
    AccessRule("POST", "/notifications/{id}/read", ALL_ROLES, create_notification),
    AccessRule("GET", "/me/notification-settings", ALL_ROLES),
    AccessRule("PATCH", "/me/notification-settings", ALL_ROLES),
    AccessRule("PUT", "/me/device-token", ALL_ROLES),
]
