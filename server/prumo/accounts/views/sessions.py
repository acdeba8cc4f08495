from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from prumo.accounts.serializers.sessions import (
    CodeSerializer,
    InvitationAcceptSerializer,
    InvitationSerializer,
    PasswordResetConfirmSerializer,
    PasswordResetSerializer,
    SignInSerializer,
    TokenSerializer,
)
from prumo.accounts.services.invitations import accept_invitation, get_invitation
from prumo.accounts.services.passwords import request_password_reset, reset_password
from prumo.accounts.services.sessions import sign_in
from prumo.core.models import SessionToken
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import PublicViewSet, TenantViewSet


class AuthViewSet(PublicViewSet):
    @property
    def address(self) -> str:
        return BaseThrottle().get_ident(self.request)

    @extend_schema(request=SignInSerializer, responses={200: TokenSerializer})
    def sign_in(self, request: Request) -> Response:
        token = sign_in(address=self.address, **self.validate_body(SignInSerializer))
        return Response({"token": token})

    @extend_schema(request=PasswordResetSerializer, responses={204: None})
    def request_reset(self, request: Request) -> Response:
        """Answers the same whether or not the account exists."""
        request_password_reset(address=self.address, **self.validate_body(PasswordResetSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=PasswordResetConfirmSerializer, responses={204: None})
    def confirm_reset(self, request: Request) -> Response:
        reset_password(address=self.address, **self.validate_body(PasswordResetConfirmSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=CodeSerializer, responses={200: InvitationSerializer})
    def look_up_invitation(self, request: Request) -> Response:
        invitation = get_invitation(address=self.address, **self.validate_body(CodeSerializer))
        return Response(InvitationSerializer(invitation, context={"request": request}).data)

    @extend_schema(request=InvitationAcceptSerializer, responses={200: TokenSerializer})
    def accept_invitation(self, request: Request) -> Response:
        """`password` is the existing account's, or the one to set on a new account."""
        values = self.validate_body(InvitationAcceptSerializer)
        return Response({"token": accept_invitation(address=self.address, **values)})


class SignOutViewSet(TenantViewSet[SessionToken]):
    allowed_roles = {"create": ALL_ROLES}

    @extend_schema(request=None, responses={204: None})
    def create(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
