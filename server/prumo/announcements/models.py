from django.db import models

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, Membership, TenantRecord
from prumo.core.roles import ALL_ROLES, Audience


class Announcement(ClientRecord):
    entity = Entity.ANNOUNCEMENT

    author = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    title = models.CharField(max_length=NAME_MAX_LENGTH)
    body = models.TextField()

    class Meta(ClientRecord.Meta):
        indexes = [models.Index(fields=["tenant", "created_at", "id"], name="announcement_newest")]

    def __str__(self) -> str:
        return self.title

    def get_audience(self) -> Audience:
        return Audience(ALL_ROLES)


class AnnouncementRead(TenantRecord):
    """A read receipt. `created_at` is when `member` first opened the announcement."""

    announcement = models.ForeignKey(
        Announcement, models.CASCADE, related_name="reads", db_index=False
    )
    member = models.ForeignKey(Membership, models.CASCADE, related_name="+", db_index=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["tenant", "announcement", "member"], name="announcement_read_member"
            )
        ]
