from rest_framework.routers import SimpleRouter

from prumo.announcements.views import AnnouncementViewSet

router = SimpleRouter(trailing_slash=False)
router.register("announcements", AnnouncementViewSet)

urlpatterns = router.urls
