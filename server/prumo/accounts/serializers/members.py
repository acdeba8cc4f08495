from prumo.core.fields import EnumField
from prumo.core.models import Membership
from prumo.core.roles import Role
from prumo.core.serializers import ModelOutputSerializer


class MemberSerializer(ModelOutputSerializer[Membership]):
    role = EnumField(Role)

    class Meta:
        model = Membership
        fields = ["id", "name", "role", "active"]
