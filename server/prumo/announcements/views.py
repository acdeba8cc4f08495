from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.announcements.filters import AnnouncementFilter
from prumo.announcements.models import Announcement
from prumo.announcements.selectors import select_announcements, select_receipts
from prumo.announcements.serializers import (
    AnnouncementCreateSerializer,
    AnnouncementReceiptSerializer,
    AnnouncementSerializer,
    AnnouncementUpdateSerializer,
)
from prumo.announcements.services import (
    create_announcement,
    delete_announcement,
    mark_announcement_read,
    update_announcement,
)
from prumo.core.pagination import KeysetPagination
from prumo.core.roles import ADMIN_ONLY, ALL_ROLES
from prumo.core.viewsets import TenantViewSet


class AnnouncementViewSet(
    mixins.ListModelMixin, mixins.RetrieveModelMixin, TenantViewSet[Announcement]
):
    queryset = Announcement.objects.none()
    selector = staticmethod(select_announcements)
    serializer_class = AnnouncementSerializer
    filterset_class = AnnouncementFilter
    allowed_roles = {
        "list": ALL_ROLES,
        "retrieve": ALL_ROLES,
        "read": ALL_ROLES,
        "create": ADMIN_ONLY,
        "partial_update": ADMIN_ONLY,
        "destroy": ADMIN_ONLY,
        "receipts": ADMIN_ONLY,
    }

    @extend_schema(
        request=AnnouncementCreateSerializer,
        responses={200: AnnouncementSerializer, 201: AnnouncementSerializer},
    )
    def create(self, request: Request) -> Response:
        return self.create_once(AnnouncementCreateSerializer, create_announcement)

    @extend_schema(request=AnnouncementUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        announcement = self.get_object()
        values = self.validate_body(AnnouncementUpdateSerializer)
        update_announcement(actor=self.actor, announcement=announcement, **values)
        return self.build_response(announcement)

    def destroy(self, request: Request, id: str) -> Response:
        delete_announcement(actor=self.actor, announcement=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def read(self, request: Request, id: str) -> Response:
        announcement = self.get_object()
        mark_announcement_read(actor=self.actor, announcement=announcement)
        return self.build_response(announcement)

    @extend_schema(responses=AnnouncementReceiptSerializer(many=True), filters=False)
    @action(detail=True)
    def receipts(self, request: Request, id: str) -> Response:
        """Lists every active member, with the time at which they read the announcement."""
        paginator = KeysetPagination()
        page = paginator.paginate_queryset(select_receipts(self.actor, self.get_object()), request)
        return paginator.get_paginated_response(AnnouncementReceiptSerializer(page, many=True).data)
