from rest_framework.routers import SimpleRouter

from prumo.orders.views.comments import OrderCommentViewSet
from prumo.orders.views.orders import OrderViewSet
from prumo.orders.views.requests import CustomerRequestViewSet

router = SimpleRouter(trailing_slash=False)
router.register("service-orders", OrderViewSet)
router.register("order-comments", OrderCommentViewSet)
router.register("customer-requests", CustomerRequestViewSet)

urlpatterns = router.urls
