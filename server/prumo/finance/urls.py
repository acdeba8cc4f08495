from rest_framework.routers import SimpleRouter

from prumo.finance.views.invoices import ContractFinanceViewSet, InvoiceViewSet
from prumo.finance.views.ledger import FinanceViewSet, TransactionViewSet

router = SimpleRouter(trailing_slash=False)
router.register("transactions", TransactionViewSet)
router.register("invoices", InvoiceViewSet)
router.register("finance", FinanceViewSet)
router.register("contracts", ContractFinanceViewSet, basename="contract-finance")

urlpatterns = router.urls
