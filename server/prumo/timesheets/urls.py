from rest_framework.routers import SimpleRouter

from prumo.timesheets.views import TimeEntryViewSet

router = SimpleRouter(trailing_slash=False)
router.register("time-entries", TimeEntryViewSet)

urlpatterns = router.urls
