from django.db import transaction
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema
from rest_framework import mixins
from rest_framework.decorators import action
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.accounts.selectors import select_member_details
from prumo.accounts.serializers.members import (
    MemberCreateSerializer,
    MemberSerializer,
    MemberUpdateSerializer,
    RateChangeSerializer,
    RatePreviewSerializer,
)
from prumo.accounts.serializers.profile import MemberRateSerializer
from prumo.accounts.services.invitations import resend_invitation, revoke_invitation
from prumo.accounts.services.members import invite_member, update_member
from prumo.accounts.services.rates import set_member_rates
from prumo.core.locks import lock_member
from prumo.core.models import Membership
from prumo.core.pagination import KeysetPagination
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.timesheets.services.repricing import (
    MemberRateScope,
    count_repriceable_entries,
    reprice_pending_entries,
)


class MemberViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Membership]):
    queryset = Membership.objects.none()
    selector = staticmethod(select_member_details)
    serializer_class = MemberSerializer
    filter_backends = (DjangoFilterBackend, SearchFilter)
    filterset_fields = ("active", "role")
    search_fields = ("name__unaccent",)
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "create": ADMIN_ONLY,
        "partial_update": ADMIN_ONLY,
        "resend_invitation": ADMIN_ONLY,
        "revoke_invitation": ADMIN_ONLY,
        "list_rates": ADMIN_ONLY,
        "preview_rates": ADMIN_ONLY,
    }

    @extend_schema(
        request=MemberCreateSerializer, responses={200: MemberSerializer, 201: MemberSerializer}
    )
    def create(self, request: Request) -> Response:
        """Adds the person and mails the invitation."""
        return self.create_once(MemberCreateSerializer, invite_member)

    @extend_schema(request=MemberUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        """New rates re-price the pending entries that they cover."""
        member = self.get_object()
        values = self.validate_body(MemberUpdateSerializer)
        rates = {name: values.pop(name, None) for name in RateChangeSerializer().get_fields()}
        member = update_member(actor=self.actor, member=member, **values)
        if effective_from := set_member_rates(actor=self.actor, member=member, **rates):
            reprice_pending_entries(actor=self.actor, scope=MemberRateScope(member, effective_from))
        return self.build_response(member)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="resend-invitation")
    def resend_invitation(self, request: Request, id: str) -> Response:
        return self.build_response(resend_invitation(actor=self.actor, member=self.get_object()))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="revoke-invitation")
    def revoke_invitation(self, request: Request, id: str) -> Response:
        return self.build_response(revoke_invitation(actor=self.actor, member=self.get_object()))

    @extend_schema(responses=MemberRateSerializer(many=True))
    @action(detail=True, url_path="rates", filter_backends=())
    def list_rates(self, request: Request, id: str) -> Response:
        """Newest first. The oldest rates also cover every date before their own."""
        paginator = KeysetPagination()
        history = self.get_object().rates.order_by("-effective_from")
        rates = paginator.paginate_queryset(history, request)
        return paginator.get_paginated_response(MemberRateSerializer(rates, many=True).data)

    @extend_schema(parameters=[RateChangeSerializer], responses=RatePreviewSerializer)
    @action(detail=True, url_path="rate-preview")
    def preview_rates(self, request: Request, id: str) -> Response:
        """Counts the pending entries that these rates would re-price, and stores nothing."""
        member = lock_member(self.get_object())
        rates = self.validate_query(RateChangeSerializer)
        entry_count = 0
        with transaction.atomic():
            if effective_from := set_member_rates(actor=self.actor, member=member, **rates):
                entry_count = count_repriceable_entries(MemberRateScope(member, effective_from))
            transaction.set_rollback(True)
        return Response({"entry_count": entry_count})
