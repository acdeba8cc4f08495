from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from prumo.core.entities import Entity
from prumo.core.models import Membership, TenantRecord


class NotificationKind(models.TextChoices):
    EVENT = "event"
    APPROVAL_PENDING = "approval_pending"
    ORDER_UPDATE = "order_update"
    ANNOUNCEMENT = "announcement"


class Notification(TenantRecord):
    """Stores `template` and `params` rather than text, so it is worded in the reader's language.

    `params` holds no person's name: a template reads it from `actor`. A null `ref_id` refers to
    the list of `ref_type`.
    """

    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)
    actor = models.ForeignKey(
        Membership, models.PROTECT, null=True, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=20, choices=NotificationKind)
    template = models.CharField(max_length=60)
    params = models.JSONField(default=dict, encoder=DjangoJSONEncoder)
    ref_type = models.CharField(max_length=40, choices=Entity)
    ref_id = models.UUIDField(null=True)
    read = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                fields=["tenant", "member", "created_at", "id"], name="notification_newest"
            ),
            models.Index(
                fields=["tenant", "member"],
                condition=models.Q(read=False),
                name="notification_unread",
            ),
        ]
