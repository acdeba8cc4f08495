from django.urls import path
from rest_framework.routers import SimpleRouter

from prumo.accounts.views.members import MemberViewSet
from prumo.accounts.views.profile import MeViewSet
from prumo.accounts.views.sessions import SignInViewSet, SignOutViewSet
from prumo.accounts.views.tenants import TenantResolveViewSet

router = SimpleRouter(trailing_slash=False)
router.register("members", MemberViewSet)

urlpatterns = [
    path("tenants/resolve", TenantResolveViewSet.as_view({"get": "retrieve"})),
    path("auth/login", SignInViewSet.as_view({"post": "create"})),
    path("auth/logout", SignOutViewSet.as_view({"post": "create"})),
    path("me", MeViewSet.as_view({"get": "retrieve"})),
    *router.urls,
]
