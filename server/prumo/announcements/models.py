from django.db import models

from prumo.core.entities import Entity
from prumo.core.limits import NAME_MAX_LENGTH
from prumo.core.models import ClientRecord, Membership
from prumo.core.roles import ALL_ROLES, Audience


class Announcement(ClientRecord):
    entity = Entity.ANNOUNCEMENT

    author = models.ForeignKey(Membership, models.PROTECT, related_name="+")
    title = models.CharField(max_length=NAME_MAX_LENGTH)
    body = models.TextField()

    def __str__(self) -> str:
        return self.title

    def get_audience(self) -> Audience:
        return Audience(ALL_ROLES)
