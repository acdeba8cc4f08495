from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import get_account, select_members
from prumo.accounts.services.passwords import verify_password
from prumo.core.models import Membership
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.privacy.download import build_download_response
from prumo.privacy.grants import create_download_grant, verify_download_grant
from prumo.privacy.models import DeletionRequest
from prumo.privacy.records import build_payment_records_response, build_time_records_response
from prumo.privacy.selectors import (
    find_own_request,
    is_only_admin,
    select_account_members,
    select_deletion_requests,
)
from prumo.privacy.serializers import (
    DeletionRequestCreateSerializer,
    DeletionRequestSerializer,
    DownloadGrantSerializer,
    DownloadQuerySerializer,
    OwnDeletionStateSerializer,
    PasswordConfirmationSerializer,
)
from prumo.privacy.services.requests import (
    anonymize_member_without_account,
    request_deletion,
    withdraw_deletion_request,
)
from prumo.privacy.tasks import enqueue_deletion_mail

CSV_RESPONSES = {(200, "text/csv"): OpenApiTypes.STR}


class OwnDataViewSet(TenantViewSet[DeletionRequest]):
    allowed_roles = dict.fromkeys(
        ["retrieve", "create", "withdraw", "create_grant", "download"], ALL_ROLES
    )

    @extend_schema(responses=OwnDeletionStateSerializer)
    def retrieve(self, request: Request) -> Response:
        members = select_account_members(get_account(self.actor))
        state = {
            "request": find_own_request(self.actor),
            "only_admin_of": [member.tenant.name for member in members if is_only_admin(member)],
            "company_count": len(members),
        }
        return Response(OwnDeletionStateSerializer(state).data)

    @extend_schema(
        request=DeletionRequestCreateSerializer,
        responses={200: DeletionRequestSerializer, 201: DeletionRequestSerializer},
    )
    def create(self, request: Request) -> Response:
        """Ask for the caller's personal data to be deleted in every company."""
        values = self.validate_body(DeletionRequestCreateSerializer)
        verify_password(member=self.actor, password=values.pop("password"))
        user = get_account(self.actor)
        is_created = request_deletion(user=user, **values)
        if is_created:
            enqueue_deletion_mail()
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(DeletionRequestSerializer(find_own_request(self.actor)).data, status_code)

    @extend_schema(request=None, responses={204: None})
    def withdraw(self, request: Request) -> Response:
        withdraw_deletion_request(user=get_account(self.actor))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=PasswordConfirmationSerializer, responses=DownloadGrantSerializer)
    def create_grant(self, request: Request) -> Response:
        """Exchange the password for the `grant` of `GET /me/data`, valid for 5 minutes."""
        verify_password(member=self.actor, **self.validate_body(PasswordConfirmationSerializer))
        return Response({"grant": create_download_grant(self.session)})

    @extend_schema(parameters=[DownloadQuerySerializer], responses=OpenApiTypes.OBJECT)
    def download(self, request: Request) -> StreamingHttpResponse:
        """The caller's account and data: in this company, or with `grant` in every company."""
        user = get_account(self.actor)
        if grant := self.validate_query(DownloadQuerySerializer).get("grant"):
            verify_download_grant(session=self.session, grant=grant)
            return build_download_response(user, list(select_account_members(user)))
        return build_download_response(user, [self.actor])


class DeletionRequestViewSet(mixins.ListModelMixin, TenantViewSet[DeletionRequest]):
    queryset = DeletionRequest.objects.none()
    selector = staticmethod(select_deletion_requests)
    serializer_class = DeletionRequestSerializer
    allowed_roles = {"list": ADMIN_ONLY}


class MemberDataViewSet(TenantViewSet[Membership]):
    queryset = Membership.objects.none()
    selector = staticmethod(select_members)
    allowed_roles = dict.fromkeys(
        ["export_time_records", "export_payment_records", "anonymize"], ADMIN_ONLY
    )

    @extend_schema(responses=CSV_RESPONSES)
    @action(detail=True, url_path="time-records")
    def export_time_records(self, request: Request, id: str) -> StreamingHttpResponse:
        return build_time_records_response(self.get_object())

    @extend_schema(responses=CSV_RESPONSES)
    @action(detail=True, url_path="payment-records")
    def export_payment_records(self, request: Request, id: str) -> StreamingHttpResponse:
        return build_payment_records_response(self.get_object())

    @extend_schema(request=PasswordConfirmationSerializer, responses=DeletionRequestSerializer)
    @action(detail=True, methods=["post"])
    def anonymize(self, request: Request, id: str) -> Response:
        """Delete the personal data of a person without an account. `password` is the caller's."""
        member = self.get_object()
        verify_password(member=self.actor, **self.validate_body(PasswordConfirmationSerializer))
        deletion_request = anonymize_member_without_account(actor=self.actor, member=member)
        return Response(DeletionRequestSerializer(deletion_request).data)
