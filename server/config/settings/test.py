import os

from config.settings.development import *
from config.settings.development import DATABASES

DATABASES["default"]["TEST"] = {"CHARSET": "UTF8", "TEMPLATE": "template0"}
# Concurrency tests open one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 25
REDIS_PREFIX = f"prumo-test-{os.getpid()}"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
