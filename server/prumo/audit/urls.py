from rest_framework.routers import SimpleRouter

from prumo.audit.views import AuditLogViewSet

router = SimpleRouter(trailing_slash=False)
router.register("audit-logs", AuditLogViewSet)

urlpatterns = router.urls
