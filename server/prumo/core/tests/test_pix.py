from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from prumo.core.pix import build_pix_payload, normalize_pix_key

RANDOM_KEY = "123e4567-e12b-12d1-a456-426655440000"
RECIPIENT = {"key": RANDOM_KEY, "name": "Fulano de Tal", "city": "BRASILIA"}


def decode_fields(payload):
    fields = {}
    while payload:
        end_index = 4 + int(payload[2:4])
        fields[payload[:2]], payload = payload[4:end_index], payload[end_index:]
    return fields


def test_payload_matches_the_central_bank_example():
    assert build_pix_payload(**RECIPIENT) == (
        "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000"
        "5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D"
    )


def test_payload_carries_the_amount_and_a_zero_padded_checksum():
    assert build_pix_payload(**RECIPIENT, amount=Decimal(1000), reference="FAT0002") == (
        "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000"
        "52040000530398654071000.005802BR5913Fulano de Tal6008BRASILIA62110507FAT0002630405B4"
    )


def test_payload_shortens_name_and_city_and_drops_accents():
    payload = build_pix_payload(
        key=RANDOM_KEY, name="João Conceição de Araújo Guimarães", city="São José dos Campos"
    )

    fields = decode_fields(payload)
    assert (fields["59"], fields["60"]) == ("Joao Conceicao de Araujo", "Sao Jose dos Ca")


@given(name=st.text(), city=st.text(), reference=st.text())
def test_any_text_yields_an_ascii_payload_with_every_required_field(name, city, reference):
    payload = build_pix_payload(key=RANDOM_KEY, name=name, city=city, reference=reference)

    assert payload.isascii()
    assert list(decode_fields(payload)) == ["00", "26", "52", "53", "58", "59", "60", "62", "63"]


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("529.982.247-25", "52998224725"),
        ("52998224725", "52998224725"),
        ("11.222.333/0001-81", "11222333000181"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
        (" Diego@Example.com ", "diego@example.com"),
        ("+55 11 91234-5678", "+5511912345678"),
        ("(11) 91234-5678", "+5511912345678"),
        (RANDOM_KEY.upper(), RANDOM_KEY),
    ],
)
def test_key_is_normalized(text, expected_key):
    assert normalize_pix_key(text) == expected_key


@pytest.mark.parametrize(
    "text",
    [
        "",
        "529.982.247-26",
        "111.111.111-11",
        "11912345670",
        "12.ABC.345/01DE-36",
        "+1 202 555 0143",
        "+55 11 1234",
        "diego@",
        "joão@example.com",
        f"{'a' * 70}@example.com",
    ],
)
def test_invalid_key_is_rejected(text):
    with pytest.raises(ValueError, match="not a CPF"):
        normalize_pix_key(text)
