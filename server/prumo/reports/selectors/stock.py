from collections import Counter
from dataclasses import dataclass
from typing import Any

from django.db.models import Count, F, Q, QuerySet, Sum
from django.db.models.functions import TruncDate

from prumo.core.models import Membership
from prumo.core.periods import Period, get_day_end, get_day_start
from prumo.reports.buckets import find_bucket, list_buckets
from prumo.warehouse.models import MovementType, StockMovement
from prumo.warehouse.selectors import select_stock_movements


@dataclass(frozen=True)
class MovementCounts:
    """Movements are counted, since quantities of different units cannot be added."""

    period: Period
    in_count: int
    out_count: int
    adjust_count: int


@dataclass(frozen=True)
class StockReport:
    period: Period
    rows: list[Any]
    series: list[MovementCounts]
    totals: MovementCounts


def select_report_movements(actor: Membership, period: Period) -> QuerySet[StockMovement]:
    zone = actor.tenant.zone_info
    start = get_day_start(period.date_from, zone)
    end = get_day_end(period.date_to, zone)
    return select_stock_movements(actor).filter(created_at__range=(start, end))


def sum_differences(movement_type: MovementType) -> Sum:
    return Sum("difference", filter=Q(type=movement_type), default=0)


def build_counts(period: Period, counts: Counter[str]) -> MovementCounts:
    return MovementCounts(
        period, counts[MovementType.IN], counts[MovementType.OUT], counts[MovementType.ADJUST]
    )


def calculate_stock_report(actor: Membership, period: Period) -> StockReport:
    movements = select_report_movements(actor, period).order_by()
    items = movements.values(
        "item_id", name=F("item__name"), unit=F("item__unit"), on_hand=F("item__on_hand")
    ).annotate(
        movement_count=Count("*"),
        in_qty=sum_differences(MovementType.IN),
        out_qty=-sum_differences(MovementType.OUT),
        adjust_qty=sum_differences(MovementType.ADJUST),
    )

    counts_by_bucket = {bucket: Counter[str]() for bucket in list_buckets(period)}
    days = movements.values_list(TruncDate("created_at", tzinfo=actor.tenant.zone_info), "type")
    for date, movement_type, count in days.annotate(count=Count("*")):
        counts_by_bucket[find_bucket(period, date)][movement_type] += count

    return StockReport(
        period=period,
        rows=list(items.order_by("name", "item_id")),
        series=[build_counts(bucket, counts) for bucket, counts in counts_by_bucket.items()],
        totals=build_counts(period, sum(counts_by_bucket.values(), Counter[str]())),
    )
