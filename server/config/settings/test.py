import os

from config.settings.development import *
from config.settings.development import DATABASES

DATABASES["default"]["TEST"] = {"CHARSET": "UTF8", "TEMPLATE": "template0"}
# A pool thread that kept its connection would block the drop of the test database.
DATABASES["default"]["CONN_MAX_AGE"] = 0
REDIS_PREFIX = f"prumo-test-{os.getpid()}"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
