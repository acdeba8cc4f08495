from rest_framework import serializers

from prumo.announcements.models import Announcement
from prumo.core.fields import NameField, TextField
from prumo.core.models import Membership
from prumo.core.serializers import CreateSerializer, InputSerializer, ModelOutputSerializer


class AnnouncementUpdateSerializer(InputSerializer):
    title = NameField()
    body = TextField()


class AnnouncementCreateSerializer(CreateSerializer, AnnouncementUpdateSerializer):
    pass


class AnnouncementSerializer(ModelOutputSerializer[Announcement]):
    """`read_count` and `recipient_count` are null except for admins."""

    author_name = serializers.CharField(source="author.name")
    read = serializers.BooleanField()
    read_count = serializers.IntegerField(allow_null=True)
    recipient_count = serializers.IntegerField(allow_null=True)

    class Meta:
        model = Announcement
        fields = [
            "id",
            "title",
            "body",
            "author_name",
            "created_at",
            "read",
            "read_count",
            "recipient_count",
        ]


class AnnouncementReceiptSerializer(ModelOutputSerializer[Membership]):
    """`id` is the member's."""

    read_at = serializers.DateTimeField(allow_null=True)

    class Meta:
        model = Membership
        fields = ["id", "name", "read_at"]
