"""Invitation and password-reset codes."""

import re
import textwrap
from datetime import timedelta

from django.utils.crypto import get_random_string, salted_hmac

# 32 symbols of 5 bits each, without the look-alikes 0, O, 1 and I.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
INVITATION_CODE_LENGTH = 12
INVITATION_LIFETIME = timedelta(days=7)
RESET_CODE_LENGTH = 8
RESET_LIFETIME = timedelta(minutes=30)


def generate_code(length: int) -> str:
    """Return a random code in groups of four, such as `K7MQ-2XBD`."""
    return "-".join(textwrap.wrap(get_random_string(length, CODE_ALPHABET), 4))


def calculate_digest(text: str) -> str:
    """Keyed with SECRET_KEY, so that a copy of the database is not enough to search short codes."""
    return salted_hmac("prumo.accounts", text, algorithm="sha256").hexdigest()


def hash_code(code: str) -> str:
    """Ignores case, spaces and hyphens."""
    return calculate_digest(re.sub(r"[\s-]", "", code).upper())
