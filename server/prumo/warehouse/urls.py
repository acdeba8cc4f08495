from rest_framework.routers import SimpleRouter

from prumo.warehouse.views import StockItemViewSet, StockMovementViewSet, StockRequestViewSet

router = SimpleRouter(trailing_slash=False)
router.register("stock-items", StockItemViewSet)
router.register("stock-movements", StockMovementViewSet)
router.register("stock-requests", StockRequestViewSet)

urlpatterns = router.urls
