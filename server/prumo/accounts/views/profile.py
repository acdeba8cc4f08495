from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import select_devices, select_member_details, select_own_tenants
from prumo.accounts.serializers.profile import (
    DeviceSerializer,
    MeSerializer,
    PasswordChangeSerializer,
    ProfileUpdateSerializer,
)
from prumo.accounts.serializers.tenants import TenantSerializer
from prumo.accounts.services.passwords import change_password
from prumo.accounts.services.profile import update_profile
from prumo.accounts.services.sessions import sign_out_device
from prumo.core.models import Membership, SessionToken, Tenant
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet


class MeViewSet(TenantViewSet[Membership]):
    queryset = Membership.objects.none()
    selector = staticmethod(select_member_details)
    serializer_class = MeSerializer
    allowed_roles = dict.fromkeys(["retrieve", "partial_update", "change_password"], ALL_ROLES)

    def retrieve(self, request: Request) -> Response:
        return self.build_response(self.actor)

    @extend_schema(request=ProfileUpdateSerializer)
    def partial_update(self, request: Request) -> Response:
        values = self.validate_body(ProfileUpdateSerializer)
        return self.build_response(update_profile(actor=self.actor, **values))

    @extend_schema(request=PasswordChangeSerializer, responses={204: None})
    def change_password(self, request: Request) -> Response:
        """Ends the account's other sessions."""
        change_password(session=self.session, **self.validate_body(PasswordChangeSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)


class OwnTenantViewSet(mixins.ListModelMixin, TenantViewSet[Tenant]):
    """Switching to one of these is a sign-in: no route trades a token for another tenant's."""

    queryset = Tenant.objects.none()
    selector = staticmethod(select_own_tenants)
    serializer_class = TenantSerializer
    allowed_roles = {"list": ALL_ROLES}


class DeviceViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, TenantViewSet[SessionToken]):
    queryset = SessionToken.objects.none()
    selector = staticmethod(select_devices)
    serializer_class = DeviceSerializer
    allowed_roles = {"list": ALL_ROLES, "destroy": ALL_ROLES}

    def perform_destroy(self, instance: SessionToken) -> None:
        sign_out_device(actor=self.actor, session=instance)
