from rest_framework import serializers

from prumo.core.fields import EnumField, NameField
from prumo.core.serializers import InputSerializer, ModelOutputSerializer, OutputSerializer
from prumo.privacy.models import DeletionRequest, DeletionStatus


class PasswordConfirmationSerializer(InputSerializer):
    password = NameField(trim_whitespace=False)


class DownloadGrantSerializer(OutputSerializer):
    grant = serializers.CharField()


class DownloadQuerySerializer(InputSerializer):
    grant = NameField(required=False)


class DeletionRequestCreateSerializer(PasswordConfirmationSerializer):
    """`close_company` confirms that each company whose only admin is the caller closes."""

    close_company = serializers.BooleanField(required=False)


class DeletionRequestSerializer(ModelOutputSerializer[DeletionRequest]):
    """Anonymization starts after `withdrawable_until`, and is done by `due_on`."""

    member_id = serializers.UUIDField()
    member_name = serializers.CharField(source="member.name")
    status = EnumField(DeletionStatus)
    withdrawable_until = serializers.DateTimeField()
    due_on = serializers.DateField()

    class Meta:
        model = DeletionRequest
        fields = [
            "id",
            "member_id",
            "member_name",
            "status",
            "requested_at",
            "withdrawable_until",
            "due_on",
            "completed_at",
        ]


class OwnDeletionStateSerializer(OutputSerializer):
    request = DeletionRequestSerializer(allow_null=True)
    only_admin_of = serializers.ListField(child=serializers.CharField())
    company_count = serializers.IntegerField()
