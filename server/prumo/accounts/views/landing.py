"""The page that a tenant's domain and an invitation link open in a phone's browser."""

import re

from django.http import HttpRequest, HttpResponse
from django.http.request import split_domain_port
from django.shortcuts import render
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from django.views.decorators.http import require_safe

from prumo.accounts.branding import (
    build_link_query,
    build_logo_path,
    choose_text_color,
    get_initials,
)
from prumo.accounts.selectors import find_tenant
from prumo.core.models import DEFAULT_PRIMARY_COLOR, Tenant

HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    # The address can hold an invitation code.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}


def get_identifier(request: HttpRequest, name: str) -> str:
    """Return the query parameter `name`, or "" unless it has the form of a code or a domain."""
    value = request.GET.get(name, "")
    return value if re.fullmatch(r"[A-Za-z0-9.-]{1,253}", value) else ""


def build_tenant_context(tenant: Tenant, invitation_code: str) -> dict[str, str | None]:
    return {
        "title": tenant.name,
        "logo_path": build_logo_path(tenant),
        "message": (
            _("You were invited to join this company on Prumo.")
            if invitation_code
            else _("Hours, shifts and service orders, in the Prumo app.")
        ),
        "app_url": f"prumo://open?{build_link_query(tenant, invitation_code)}",
        "button_label": _("Open in the app"),
        "hint": (
            _("Or install Prumo, tap “I have an invitation” and enter the code from the mail.")
            if invitation_code
            else _("Or install Prumo and enter the company code: %(code)s") % {"code": tenant.code}
        ),
    }


@require_safe
def show_landing_page(request: HttpRequest) -> HttpResponse:
    host, _port = split_domain_port(request.get_host())
    tenant = find_tenant(get_identifier(request, "company") or host)
    if tenant:
        context = build_tenant_context(tenant, get_identifier(request, "invitation"))
    else:
        context = {"title": "Prumo", "message": _("No company uses this domain or code.")}
    color = tenant.primary_color if tenant else DEFAULT_PRIMARY_COLOR
    response = render(
        request,
        "accounts/landing.html",
        {
            **context,
            "language": get_language(),
            "initials": get_initials(tenant.name if tenant else "Prumo"),
            "color": color,
            "text_color": choose_text_color(color),
        },
        status=200 if tenant else 404,
    )
    for name, value in HEADERS.items():
        response[name] = value
    return response
