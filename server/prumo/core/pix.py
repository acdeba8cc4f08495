"""Pix keys and static BR Codes, the payload of both "copia e cola" and the QR code."""

import binascii
import re
import unicodedata
from contextlib import suppress
from decimal import Decimal
from uuid import UUID

import phonenumbers
from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from validate_docbr import CNPJ, CPF

KEY_MAX_LENGTH = 77
NAME_MAX_LENGTH = 25
CITY_MAX_LENGTH = 15
REFERENCE_MAX_LENGTH = 25
CHECKSUM_HEADER = "6304"


def parse_email(text: str) -> str | None:
    with suppress(ValidationError):
        validate_email(text)
        return text.lower()
    return None


def parse_random_key(text: str) -> str | None:
    with suppress(ValueError):
        return str(UUID(text))
    return None


def parse_tax_id(text: str) -> str | None:
    """Parse a CPF, or a CNPJ with or without letters."""
    characters = re.sub(r"[./\-\s]", "", text).upper()
    if re.fullmatch(r"\d{11}", characters) and CPF().validate(characters):
        return characters
    if re.fullmatch(r"[\dA-Z]{12}\d{2}", characters) and CNPJ().validate(characters):
        return characters
    return None


def parse_phone_number(text: str) -> str | None:
    # phonenumbers reads letters as keypad digits, and a dot marks a mistyped CPF.
    if not re.fullmatch(r"[\d+()\-\s]+", text):
        return None
    with suppress(phonenumbers.NumberParseException):
        number = phonenumbers.parse(text, "BR")
        if phonenumbers.is_valid_number_for_region(number, "BR"):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None


def normalize_pix_key(text: str) -> str:
    """Return the registered form of a CPF, CNPJ, email, Brazilian phone number or random key.

    Eleven bare digits must be a CPF: a phone number needs `+55` or its area code in parentheses,
    so that a mistyped CPF never becomes someone's phone number. Raise ValueError for other text.
    """
    text = text.strip()
    if text.isascii() and len(text) <= KEY_MAX_LENGTH:
        if text.startswith(("+", "(")):
            key = parse_phone_number(text)
        else:
            key = parse_email(text) or parse_tax_id(text) or parse_random_key(text)
        if key:
            return key
    raise ValueError("text is not a CPF, a CNPJ, an email, a +55 phone number or a UUID")


def encode_field(field_id: str, value: str) -> str:
    return f"{field_id}{len(value):02}{value}"


def convert_to_ascii(text: str, max_length: int) -> str:
    """Drop accents and other non-ASCII characters. A required field cannot be empty."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return " ".join(ascii_text.split())[:max_length].rstrip() or "-"


def build_pix_payload(
    *, key: str, name: str, city: str, amount: Decimal | None = None, reference: str = ""
) -> str:
    """Build the BR Code that pays the normalized `key`. Without `amount`, the payer types it."""
    transaction_id = re.sub(r"[^A-Za-z0-9]", "", reference)[:REFERENCE_MAX_LENGTH] or "***"
    fields = {
        "00": "01",  # Format version.
        "26": encode_field("00", "br.gov.bcb.pix") + encode_field("01", key),
        "52": "0000",  # No merchant category.
        "53": "986",  # ISO 4217 code of the real.
        "54": "" if amount is None else f"{amount:.2f}",
        "58": "BR",
        "59": convert_to_ascii(name, NAME_MAX_LENGTH),
        "60": convert_to_ascii(city, CITY_MAX_LENGTH),
        "62": encode_field("05", transaction_id),
    }
    body = "".join(encode_field(field_id, value) for field_id, value in fields.items() if value)
    checksum = binascii.crc_hqx((body + CHECKSUM_HEADER).encode(), 0xFFFF)
    return f"{body}{CHECKSUM_HEADER}{checksum:04X}"
