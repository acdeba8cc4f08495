from __future__ import annotations

import hashlib
from io import BytesIO

from django.core.files.uploadedfile import UploadedFile
from django.utils.translation import gettext as _
from PIL import Image, ImageOps

from prumo.accounts.models import TenantLogo
from prumo.accounts.services.tenants import update_tenant
from prumo.core.errors import ApiError, RuleError
from prumo.core.models import Membership, Tenant

LOGO_MAX_BYTES = 2 * 1024 * 1024
LOGO_MAX_SIDE = 4096
LOGO_STORED_SIDE = 512
LOGO_FORMATS = ("PNG", "JPEG", "WEBP")


def validate_logo_size(byte_count: int) -> None:
    if byte_count > LOGO_MAX_BYTES:
        message = _("The logo is over the limit of 2 MB.")
        raise ApiError(413, "payload_too_large", message, {"file": [message]})


def encode_logo(file: UploadedFile[bytes]) -> bytes:
    """Return a new PNG that holds the pixels of `file` and none of its metadata."""
    try:
        with Image.open(file, formats=LOGO_FORMATS) as image:
            if max(image.size) > LOGO_MAX_SIDE:
                raise Image.DecompressionBombError
            logo = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        message = _("The logo is over the limit of 4,096 pixels a side.")
        raise RuleError("invalid_image", message, field="file") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = _("Choose a PNG, JPEG or WebP image.")
        raise RuleError("invalid_image", message, field="file") from error
    logo.thumbnail((LOGO_STORED_SIDE, LOGO_STORED_SIDE))
    logo.info.clear()
    output = BytesIO()
    logo.save(output, "PNG")
    return output.getvalue()


def set_logo(*, actor: Membership, file: UploadedFile[bytes]) -> Tenant:
    validate_logo_size(file.size or 0)
    content = encode_logo(file)
    TenantLogo.objects.update_or_create(tenant=actor.tenant, defaults={"content": content})
    return update_tenant(actor=actor, logo_checksum=hashlib.sha256(content).hexdigest())


def delete_logo(*, actor: Membership) -> Tenant:
    TenantLogo.objects.filter(tenant=actor.tenant).delete()
    return update_tenant(actor=actor, logo_checksum="")
