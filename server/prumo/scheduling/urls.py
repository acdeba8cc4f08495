from rest_framework.routers import SimpleRouter

from prumo.scheduling.views import ShiftViewSet

router = SimpleRouter(trailing_slash=False)
router.register("shifts", ShiftViewSet)

urlpatterns = router.urls
