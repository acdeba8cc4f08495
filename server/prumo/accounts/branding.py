"""What the server's own pages and mail need to show a tenant."""

from urllib.parse import urlencode

from django.conf import settings
from PIL import ImageColor

from prumo.core.models import Tenant

# The relative luminance above which white text falls below a contrast of 4.5:1.
WHITE_TEXT_MAX_LUMINANCE = 1.05 / 4.5 - 0.05


def build_link_query(tenant: Tenant, invitation_code: str = "") -> str:
    invitation = {"invitation": invitation_code} if invitation_code else {}
    return urlencode({"company": tenant.code, **invitation})


def build_invitation_url(tenant: Tenant, invitation_code: str) -> str:
    """Never uses `tenant.domain`: an admin can point it at a server that records the code."""
    return f"{settings.PUBLIC_URL.rstrip('/')}/?{build_link_query(tenant, invitation_code)}"


def build_logo_path(tenant: Tenant) -> str | None:
    if not tenant.logo_checksum:
        return None
    return f"/tenants/{tenant.code}/logo?checksum={tenant.logo_checksum}"


def get_initials(name: str) -> str:
    """Return the first letters of the first and the last word, as the app shows them."""
    letters = [word[0] for word in name.upper().split()]
    return "".join(letters[:1] + letters[1:][-1:])


def choose_text_color(background_color: str) -> str:
    """Return white or black, whichever meets WCAG's contrast on `background_color`."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in (value / 255 for value in ImageColor.getrgb(background_color))
    )
    luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue
    return "#FFFFFF" if luminance <= WHITE_TEXT_MAX_LUMINANCE else "#000000"
