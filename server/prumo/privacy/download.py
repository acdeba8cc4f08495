"""A person's own copy of their account and of their data in each tenant, as JSON."""

from collections.abc import Iterator
from itertools import islice
from typing import Any

from django.http import StreamingHttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header

from prumo.core.csv_export import BATCH_SIZE, iterate_in_batches
from prumo.core.encoding import encode_json
from prumo.core.models import Membership, User
from prumo.privacy.tables import PERSONAL_TABLES, PersonalTable

ORDERING = ("created_at", "id")


def format_json(value: Any) -> str:
    return encode_json(value).decode()


def iterate_rows(table: PersonalTable, member: Membership) -> Iterator[dict[str, Any]]:
    all_fields = [field.attname for field in table.model._meta.concrete_fields]
    fields = dict.fromkeys([*ORDERING, *(table.exported_fields or all_fields)])
    rows = table.select_rows(member).order_by(*ORDERING).values_list(*fields, named=True)
    for row in iterate_in_batches(tenant_id=member.tenant_id, queryset=rows):
        yield row._asdict()


def iterate_company_fragments(member: Membership) -> Iterator[str]:
    """Yield one JSON object, with a key per table and a line per row."""
    yield f'{{\n"name": {format_json(member.tenant.name)}'
    for table in PERSONAL_TABLES:
        yield f',\n"{table.name}": ['
        for index, row in enumerate(iterate_rows(table, member)):
            yield f"{',' if index else ''}\n  {format_json(row)}"
        yield "]"
    yield "\n}"


def iterate_json_fragments(user: User, members: list[Membership]) -> Iterator[str]:
    account = {"name": user.name, "email": user.email, "language": user.language}
    yield f'{{\n"generated_at": {format_json(timezone.now())},\n'
    yield f'"account": {format_json(account)},\n"companies": ['
    for index, member in enumerate(members):
        yield ", " if index else ""
        yield from iterate_company_fragments(member)
    yield "]\n}\n"


def build_download_response(user: User, members: list[Membership]) -> StreamingHttpResponse:
    fragments = iterate_json_fragments(user, members)

    def iterate_chunks() -> Iterator[str]:
        while chunk := "".join(islice(fragments, BATCH_SIZE)):
            yield chunk

    return StreamingHttpResponse(
        iterate_chunks(),
        content_type="application/json; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(True, "prumo.json")},
    )
