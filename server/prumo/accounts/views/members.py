from django_filters.rest_framework import DjangoFilterBackend
from rest_framework import mixins
from rest_framework.filters import SearchFilter

from prumo.accounts.selectors import select_members
from prumo.accounts.serializers.members import MemberSerializer
from prumo.core.models import Membership
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet


class MemberViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Membership]):
    queryset = Membership.objects.none()
    selector = staticmethod(select_members)
    serializer_class = MemberSerializer
    filter_backends = (DjangoFilterBackend, SearchFilter)
    filterset_fields = ("active", "role")
    search_fields = ("name__unaccent",)
    allowed_roles = {"list": ALL_ROLES, "retrieve": ALL_ROLES}
