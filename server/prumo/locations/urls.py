from rest_framework.routers import SimpleRouter

from prumo.locations.views import LocationViewSet

router = SimpleRouter(trailing_slash=False)
router.register("locations", LocationViewSet)

urlpatterns = router.urls
