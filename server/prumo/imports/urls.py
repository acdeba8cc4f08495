from rest_framework.routers import SimpleRouter

from prumo.imports.views import ImportUploadViewSet, TimeEntryImportViewSet

router = SimpleRouter(trailing_slash=False)
router.register("time-entries/import", ImportUploadViewSet, basename="import-upload")
router.register("time-entries/imports", TimeEntryImportViewSet)

urlpatterns = router.urls
