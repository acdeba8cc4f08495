import datetime
import random
from decimal import Decimal
from typing import Any
from uuid import uuid4

from devtools.sample.company import SampleCompany
from prumo.imports.services import Upload, finish_import, queue_import
from prumo.orders.models import ServiceOrder
from prumo.timesheets.models import EntryKind, TimeEntry
from prumo.timesheets.services.approvals import approve_time_entries, reject_time_entries
from prumo.timesheets.services.entries import create_time_entry

FIRST_DAY_OFFSET = -35
PENDING_WORKDAY_COUNT = 2
WORKDAYS: list[dict[str, Any]] = [
    {"start": datetime.time(8), "end": datetime.time(17), "break_min": 60},
    {"start": datetime.time(7, 30), "end": datetime.time(16), "break_min": 60},
    {"start": datetime.time(8), "end": datetime.time(12, 30), "break_min": 30},
    {
        "start": datetime.time(13),
        "end": datetime.time(18),
        "kind": EntryKind.PIECEWORK,
        "quantity": Decimal(18),
    },
]
NOTES = ["Troca dos disjuntores e teste de carga.", "Passagem de cabos no forro.", "", ""]


def log_day(company: SampleCompany, orders: list[ServiceOrder], day_offset: int) -> list[TimeEntry]:
    generator = random.Random(day_offset)  # noqa: S311
    entries = []
    for index, provider in enumerate(company.providers):
        site = company.sites[index]
        # The third provider checks in about 3 km away, which raises a review flag.
        latitude_offset = 0.029 if index == 2 else 0.0003
        with company.travel_to(day_offset, 18 + index / 10):
            entries.append(
                create_time_entry(
                    actor=provider,
                    member=provider,
                    client_id=uuid4(),
                    date=company.get_date(day_offset),
                    contract=site.contract,
                    order=orders[index] if day_offset > -6 else None,
                    notes=generator.choice(NOTES),
                    checkin_lat=(site.location.lat or 0) + latitude_offset,
                    checkin_lng=site.location.lng,
                    **generator.choice(WORKDAYS),
                )
            )
    return entries


def import_weekend_work(company: SampleCompany) -> None:
    """Import two rows of a past Saturday, and two rows with errors."""
    saturday = company.get_date(-company.today.weekday() - 2)
    customer = company.sites[-1].contract.customer
    lines = [
        "E-mail;Data;Início;Fim;Intervalo;Tipo;Contrato",
        f"ana@example.com;{saturday};08:00;12:00;;;{customer}",
        f"rafael@example.com;{saturday};08:00;12:00;;;{customer}",
        f"bruno@example.com;{saturday};08:00;12:00;;;{customer}",
        f"diego@example.com;{saturday};8.30;12:00;;;{customer}",
    ]
    upload = Upload("plantao-de-sabado.csv", "\n".join(lines).encode())
    with company.travel_to(-1, 10):
        finish_import(import_id=queue_import(actor=company.admin, upload=upload).id)


def add_hours(company: SampleCompany, orders: list[ServiceOrder]) -> None:
    day_offsets = [
        offset for offset in range(FIRST_DAY_OFFSET, 0) if company.get_date(offset).weekday() < 5
    ]
    last_reviewed_offset = day_offsets[-PENDING_WORKDAY_COUNT - 1]
    for day_offset in day_offsets:
        entries = log_day(company, orders, day_offset)
        versions = {entry.id: entry.version for entry in entries}
        with company.travel_to(day_offset + 1, 9):
            if day_offset == last_reviewed_offset:
                rejected_versions = {entries[0].id: versions.pop(entries[0].id)}
                reason = "O horário não bate com a portaria."
                reject_time_entries(actor=company.admin, versions=rejected_versions, reason=reason)
            if day_offset <= last_reviewed_offset:
                approve_time_entries(actor=company.admin, versions=versions)
    import_weekend_work(company)
