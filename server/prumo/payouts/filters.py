import django_filters

from prumo.payouts.models import Payout


class PayoutFilter(django_filters.FilterSet):
    member_id = django_filters.UUIDFilter()

    class Meta:
        model = Payout
        fields = ["status", "member_id"]
