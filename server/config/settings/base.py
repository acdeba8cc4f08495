"""Settings shared by every environment. The importing module sets secrets and addresses."""

from pathlib import Path
from typing import Any

import django_stubs_ext
import environ
from celery.schedules import crontab

django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

# Lowest layer first; import-linter enforces the same order (see pyproject.toml).
PRUMO_APPS = [
    "prumo.core",
    "prumo.audit",
    "prumo.notifications",
    "prumo.accounts",
    "prumo.announcements",
    "prumo.locations",
    "prumo.contracts",
    "prumo.orders",
    "prumo.scheduling",
    "prumo.warehouse",
    "prumo.timesheets",
    "prumo.imports",
    "prumo.finance",
    "prumo.payouts",
    "prumo.reports",
    "prumo.assistant",
    "prumo.privacy",
]

INSTALLED_APPS = [
    *PRUMO_APPS,
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "django_filters",
    "drf_spectacular",
]

MIDDLEWARE = ["django.middleware.locale.LocaleMiddleware"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# A NOLOGIN role that owns nothing, so row-level security binds it even under a superuser login.
DATABASE_ROLE = "prumo_app"
API_THREAD_COUNT = env.int("API_THREAD_COUNT", 10)


def build_database_settings(url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(url)
    options = {"connect_timeout": 10, "options": f"-c role={DATABASE_ROLE} -c jit=off"}
    return database | {
        "CONN_MAX_AGE": 3600,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": database.get("OPTIONS", {}) | options,
    }


AUTH_USER_MODEL = "core.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

EMAIL_TIMEOUT = 10

LANGUAGE_CODE = "pt-br"
LANGUAGES = [("pt-br", "Português"), ("en", "English")]
TIME_ZONE = "UTC"

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["prumo.core.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["prumo.core.permissions.HasAllowedRole"],
    "DEFAULT_PARSER_CLASSES": ["prumo.core.parsers.LimitedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["prumo.core.encoding.JSONRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "prumo.core.pagination.KeysetPagination",
    "DEFAULT_SCHEMA_CLASS": "prumo.core.openapi.PrumoAutoSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "prumo.core.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", 0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Prumo API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "prumo.core.openapi.list_base_classes",
    # prumo.core.fields.EnumField names each enum component after its Python class.
    "POSTPROCESSING_HOOKS": [],
}

CELERY_TASK_ACKS_LATE = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Prefixes every Redis key and channel, so that several deployments can share one Redis.
REDIS_PREFIX = env.str("REDIS_PREFIX", "prumo")
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{REDIS_PREFIX}:",
    "max_retries": 0,
    "socket_connect_timeout": 1,
}

# crontab() is every minute. Times are UTC.
CELERY_BEAT_SCHEDULE = {
    "send-account-mail": {
        "task": "prumo.accounts.tasks.send_account_mail",
        "schedule": crontab(),
    },
    "resume-stalled-imports": {
        "task": "prumo.imports.tasks.resume_stalled_imports",
        "schedule": crontab(),
    },
    # Hourly, because each tenant's day starts in its own time zone.
    "send-overdue-notifications": {
        "task": "prumo.finance.tasks.send_overdue_notifications",
        "schedule": crontab(minute="5"),
    },
    "process-deletion-requests": {
        "task": "prumo.privacy.tasks.process_deletion_requests",
        "schedule": crontab(minute="10"),
    },
    "send-deletion-mail": {
        "task": "prumo.privacy.tasks.send_deletion_mail",
        "schedule": crontab(minute="*/15"),
    },
    "purge-expired-credentials": {
        "task": "prumo.accounts.tasks.purge_expired_credentials",
        "schedule": crontab(minute="15"),
    },
    "purge-expired-import-rows": {
        "task": "prumo.imports.tasks.purge_expired_import_rows",
        "schedule": crontab(minute="20"),
    },
    "purge-assistant-history": {
        "task": "prumo.assistant.tasks.purge_assistant_history",
        "schedule": crontab(hour="6", minute="25"),
    },
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "config.log_format.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
