import os

import django

from prumo.core.asgi import PooledASGIHandler

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

django.setup(set_prefix=False)
application = PooledASGIHandler()
