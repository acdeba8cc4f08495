"""A variable without a default is required: reading it raises ImproperlyConfigured."""

from config.settings.base import *
from config.settings.base import MIDDLEWARE, build_database_settings, env

SECRET_KEY = env.str("SECRET_KEY")
# The API's own address, for links in mail: a domain that a tenant can edit must get no code.
PUBLIC_URL = env.str("PUBLIC_URL")
DATABASES = {"default": build_database_settings(env.str("DATABASE_URL"))}
REDIS_URL = CELERY_BROKER_URL = env.str("REDIS_URL")

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

# Tenants bring their own domains. No link in a mail is built from the Host header.
ALLOWED_HOSTS = ["*"]

MIDDLEWARE = ["django.middleware.security.SecurityMiddleware", *MIDDLEWARE]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^tenants/domain-check$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60

SILENCED_SYSTEM_CHECKS = [
    # The API sets no cookie and serves no form, so framing and CSRF have no target.
    "security.W002",
    "security.W003",
    # HSTS for subdomains and preloading would bind domains that belong to the tenants.
    "security.W005",
    "security.W021",
]
