from prumo.core.tests.access import PUBLIC, AccessRule

ACCESS_RULES = [AccessRule("GET", "/health", PUBLIC)]
