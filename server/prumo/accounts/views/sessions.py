from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from prumo.accounts.serializers.sessions import SignInSerializer, TokenSerializer
from prumo.accounts.services.sessions import sign_in
from prumo.core.models import SessionToken
from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import PublicViewSet, TenantViewSet


class SignInViewSet(PublicViewSet):
    @extend_schema(request=SignInSerializer, responses={200: TokenSerializer})
    def create(self, request: Request) -> Response:
        address = BaseThrottle().get_ident(request)
        return Response({"token": sign_in(address=address, **self.validate_body(SignInSerializer))})


class SignOutViewSet(TenantViewSet[SessionToken]):
    allowed_roles = {"create": ALL_ROLES}

    @extend_schema(request=None, responses={204: None})
    def create(self, request: Request) -> Response:
        self.session.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)
