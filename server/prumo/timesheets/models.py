from decimal import Decimal

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models

from prumo.contracts.models import Contract
from prumo.core.entities import Entity
from prumo.core.formatting import convert_minutes_to_hours
from prumo.core.models import Membership, TenantRecord
from prumo.core.roles import MANAGERS, Audience
from prumo.orders.models import ServiceOrder

WORKED_RANGE = models.Func(
    template='tsrange("date" + "start", "date" + "ends_next_day"::int + "end")',
    output_field=DateTimeRangeField(),
)


def build_reference_index(field_name: str) -> models.Index:
    """Leaves out null references, which most entries have while they are written and approved."""
    return models.Index(
        fields=[field_name],
        condition=models.Q(**{f"{field_name}__isnull": False}),
        name=f"time_entry_{field_name}",
    )


class EntryKind(models.TextChoices):
    HOURLY = "hourly"
    DAILY = "daily"
    PIECEWORK = "piecework"


class EntryStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class EntrySource(models.TextChoices):
    APP = "app"
    IMPORT = "import"


class EntryAction(models.TextChoices):
    """The audit actions that make up an entry's history."""

    CREATED = "created"
    UPDATED = "updated"
    REPRICED = "repriced"
    APPROVED = "approved"
    REJECTED = "rejected"
    RESUBMITTED = "resubmitted"
    REOPENED = "reopened"


class TimeEntry(TenantRecord):
    """`date`, `start` and `end` are plain local values. `minutes` is the worked time."""

    entity = Entity.TIME_ENTRY

    client_id = models.UUIDField()
    member = models.ForeignKey(
        Membership, models.PROTECT, related_name="time_entries", db_index=False
    )
    contract = models.ForeignKey(
        Contract, models.PROTECT, null=True, related_name="time_entries", db_index=False
    )
    order = models.ForeignKey(
        ServiceOrder, models.PROTECT, null=True, related_name="time_entries", db_index=False
    )
    date = models.DateField()
    start = models.TimeField()
    end = models.TimeField()
    ends_next_day = models.BooleanField(default=False)
    break_min = models.PositiveSmallIntegerField(default=0)
    minutes = models.PositiveSmallIntegerField()
    kind = models.CharField(max_length=10, choices=EntryKind)
    kind_is_automatic = models.BooleanField(default=True)
    quantity = models.DecimalField(max_digits=11, decimal_places=2, null=True)
    rate = models.DecimalField(max_digits=11, decimal_places=2)
    value = models.DecimalField(max_digits=14, decimal_places=2)
    notes = models.TextField(blank=True)
    checkin_lat = models.FloatField(null=True)
    checkin_lng = models.FloatField(null=True)
    status = models.CharField(max_length=10, choices=EntryStatus, default=EntryStatus.PENDING)
    reject_reason = models.TextField(blank=True)
    source = models.CharField(max_length=10, choices=EntrySource, default=EntrySource.APP)
    version = models.PositiveIntegerField(default=1)
    import_batch = models.ForeignKey(
        "imports.TimeEntryImport",
        models.PROTECT,
        null=True,
        related_name="time_entries",
        db_index=False,
    )
    payout = models.ForeignKey(
        "payouts.Payout", models.PROTECT, null=True, related_name="time_entries", db_index=False
    )
    invoice = models.ForeignKey(
        "finance.Invoice", models.PROTECT, null=True, related_name="time_entries", db_index=False
    )
    paid_externally = models.BooleanField(default=False)
    billed_externally = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tenant", "member", "client_id"], name="time_entry_client_id"
            ),
            ExclusionConstraint(
                name="time_entry_overlap",
                expressions=[
                    ("member", RangeOperators.EQUAL),
                    (WORKED_RANGE, RangeOperators.OVERLAPS),
                ],
                condition=~models.Q(status=EntryStatus.REJECTED),
            ),
        ]
        indexes = [
            models.Index(
                fields=["tenant", "date", "start", "id"],
                include=["member", "contract", "status", "minutes", "value"],
                name="time_entry_date",
            ),
            models.Index(fields=["tenant", "member", "date", "start"], name="time_entry_member"),
            models.Index(
                fields=["tenant", "contract", "date", "start"], name="time_entry_contract"
            ),
            models.Index(
                fields=["tenant", "status", "date", "start", "id"],
                condition=~models.Q(status=EntryStatus.APPROVED),
                name="time_entry_unapproved",
            ),
            models.Index(
                fields=["tenant", "member", "date"],
                include=["minutes", "value"],
                condition=models.Q(
                    status=EntryStatus.APPROVED, payout__isnull=True, paid_externally=False
                ),
                name="time_entry_unpaid",
            ),
            models.Index(
                fields=["tenant", "contract", "date"],
                include=["minutes", "value"],
                condition=models.Q(
                    status=EntryStatus.APPROVED, invoice__isnull=True, billed_externally=False
                ),
                name="time_entry_unbilled",
            ),
            *map(build_reference_index, ["order", "import_batch", "payout", "invoice"]),
        ]

    def __str__(self) -> str:
        return f"{self.date:%d/%m/%Y} · {self.start:%H:%M}–{self.end:%H:%M}"

    def get_audience(self) -> Audience:
        return Audience(MANAGERS, frozenset({self.member_id}))

    @property
    def is_settled(self) -> bool:
        """Whether a payout or an invoice, in Prumo or before it, depends on `value`."""
        return bool(
            self.payout_id or self.invoice_id or self.paid_externally or self.billed_externally
        )

    @property
    def hours(self) -> Decimal:
        return convert_minutes_to_hours(self.minutes)
