from django.urls import path
from rest_framework.routers import SimpleRouter

from prumo.payouts.views.payouts import PayoutViewSet
from prumo.payouts.views.pix_keys import PixKeyViewSet
from prumo.payouts.views.settlement import SettlementViewSet

router = SimpleRouter(trailing_slash=False)
router.register("payouts", PayoutViewSet)

urlpatterns = [
    *router.urls,
    path("me/pix-key", PixKeyViewSet.as_view({"get": "retrieve", "put": "update"})),
    path("settlement", SettlementViewSet.as_view({"get": "retrieve", "put": "update"})),
]
