from rest_framework.routers import SimpleRouter

from prumo.contracts.views import ContractViewSet

router = SimpleRouter(trailing_slash=False)
router.register("contracts", ContractViewSet)

urlpatterns = router.urls
