from django.urls import path
from rest_framework.routers import SimpleRouter

from prumo.accounts.views.landing import show_landing_page
from prumo.accounts.views.member_work import MemberWorkViewSet
from prumo.accounts.views.members import MemberViewSet
from prumo.accounts.views.profile import DeviceViewSet, MeViewSet, OwnTenantViewSet
from prumo.accounts.views.sessions import AuthViewSet, SignOutViewSet
from prumo.accounts.views.tenants import CompanyViewSet, LogoViewSet, PublicTenantViewSet

router = SimpleRouter(trailing_slash=False)
router.register("members", MemberViewSet)
router.register("members", MemberWorkViewSet, basename="member-work")
router.register("me/companies", OwnTenantViewSet)
router.register("me/devices", DeviceViewSet)

urlpatterns = [
    path("", show_landing_page),
    path("tenants/resolve", PublicTenantViewSet.as_view({"get": "retrieve"})),
    path("tenants/domain-check", PublicTenantViewSet.as_view({"get": "check_domain"})),
    path("tenants/<slug:code>/logo", PublicTenantViewSet.as_view({"get": "get_logo"})),
    path("auth/login", AuthViewSet.as_view({"post": "sign_in"})),
    path("auth/logout", SignOutViewSet.as_view({"post": "create"})),
    path("auth/reset", AuthViewSet.as_view({"post": "request_reset"})),
    path("auth/reset/confirm", AuthViewSet.as_view({"post": "confirm_reset"})),
    path("auth/invitation", AuthViewSet.as_view({"post": "look_up_invitation"})),
    path("auth/invitation/accept", AuthViewSet.as_view({"post": "accept_invitation"})),
    path("me", MeViewSet.as_view({"get": "retrieve", "patch": "partial_update"})),
    path("me/password", MeViewSet.as_view({"post": "change_password"})),
    path("company", CompanyViewSet.as_view({"patch": "partial_update"})),
    path("company/setup", CompanyViewSet.as_view({"get": "get_setup_progress"})),
    path("company/logo", LogoViewSet.as_view({"put": "update", "delete": "destroy"})),
    *router.urls,
]
