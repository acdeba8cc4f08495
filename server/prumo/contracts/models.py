import math
from decimal import Decimal

from django.db import models

from prumo.core.entities import Entity
from prumo.core.formatting import convert_minutes_to_hours
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import NAME_COLLATION, ClientRecord
from prumo.core.roles import ALL_ROLES, MANAGERS, Audience


def calculate_budget_percent(consumed: Decimal | int, budget: Decimal) -> int:
    """Rounds down within the budget and up past it, so that 100 means exactly `budget`."""
    percent = consumed * 100 / budget
    return math.ceil(percent) if consumed > budget else math.floor(percent)


class ContractStatus(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"


class Contract(ClientRecord):
    """`consumed_minutes` and `consumed_value` are running totals of the approved entries."""

    entity = Entity.CONTRACT
    audit_excluded_fields = ("consumed_minutes", "consumed_value", "notified_percent")

    customer = models.CharField(max_length=NAME_MAX_LENGTH, db_collation=NAME_COLLATION)
    code = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    budget_hours = models.DecimalField(max_digits=11, decimal_places=2, null=True)
    budget_amount = models.DecimalField(max_digits=11, decimal_places=2, null=True)
    piece_rate = models.DecimalField(max_digits=11, decimal_places=2, null=True)
    markup_percent = models.DecimalField(max_digits=6, decimal_places=2, null=True)
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    status = models.CharField(max_length=10, choices=ContractStatus, default=ContractStatus.OPEN)
    closed_on = models.DateField(null=True)
    consumed_minutes = models.BigIntegerField(default=0)
    consumed_value = models.DecimalField(max_digits=18, decimal_places=2, default=Decimal(0))
    notified_percent = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return self.customer

    def get_audience(self) -> Audience:
        return Audience(ALL_ROLES if self.status == ContractStatus.OPEN else MANAGERS)

    @property
    def consumed_hours(self) -> Decimal:
        return convert_minutes_to_hours(self.consumed_minutes)

    @property
    def hours_percent(self) -> int | None:
        if not self.budget_hours:
            return None
        return calculate_budget_percent(self.consumed_minutes, self.budget_hours * 60)

    @property
    def value_percent(self) -> int | None:
        if not self.budget_amount:
            return None
        return calculate_budget_percent(self.consumed_value, self.budget_amount)

    @property
    def progress_percent(self) -> int | None:
        """The larger share of the two budgets. None without a budget."""
        percents = [self.hours_percent, self.value_percent]
        return max((percent for percent in percents if percent is not None), default=None)
