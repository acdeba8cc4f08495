from config.settings.base import *
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, build_database_settings, env

SECRET_KEY = "development-only"  # noqa: S105
ALLOWED_HOSTS = ["*"]
PUBLIC_URL = env.str("PUBLIC_URL", f"http://localhost:{env.int('API_PORT', 8000)}")

DATABASE_URL = env.str("DATABASE_URL", "postgres://postgres@127.0.0.1:5432/prumo")
DATABASES = {"default": build_database_settings(DATABASE_URL)}
REDIS_URL = CELERY_BROKER_URL = env.str("REDIS_URL", "redis://127.0.0.1:6379/0")

vars().update(env.email_url("EMAIL_URL", "consolemail://"))
DEFAULT_FROM_EMAIL = "Prumo <prumo@example.com>"
# Keeps the printed mail out of the log, which would redact its recipient.
CELERY_WORKER_REDIRECT_STDOUTS = False

# The browser preview runs on another port than the API.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]
CORS_EXPOSE_HEADERS = ["Content-Disposition"]
