from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from prumo.core.roles import ALL_ROLES
from prumo.core.viewsets import TenantViewSet
from prumo.orders.models import OrderComment
from prumo.orders.selectors import select_editable_comments
from prumo.orders.serializers.orders import OrderCommentSerializer, OrderCommentUpdateSerializer
from prumo.orders.services.comments import remove_comment, update_comment


class OrderCommentViewSet(TenantViewSet[OrderComment]):
    """Changes to the caller's own comments. A comment is created and read through its order."""

    queryset = OrderComment.objects.none()
    selector = staticmethod(select_editable_comments)
    serializer_class = OrderCommentSerializer
    allowed_roles = {"partial_update": ALL_ROLES, "destroy": ALL_ROLES}

    @extend_schema(request=OrderCommentUpdateSerializer)
    def partial_update(self, request: Request, id: str) -> Response:
        comment = self.get_object()
        values = self.validate_body(OrderCommentUpdateSerializer)
        update_comment(actor=self.actor, comment=comment, **values)
        return self.build_response(comment)

    def destroy(self, request: Request, id: str) -> Response:
        remove_comment(actor=self.actor, comment=self.get_object())
        return Response(status=status.HTTP_204_NO_CONTENT)
