from django.urls import path
from rest_framework.routers import SimpleRouter

from prumo.privacy.views import DeletionRequestViewSet, MemberDataViewSet, OwnDataViewSet

router = SimpleRouter(trailing_slash=False)
router.register("deletion-requests", DeletionRequestViewSet)
router.register("members", MemberDataViewSet, basename="member-data")

urlpatterns = [
    *router.urls,
    path("me/data", OwnDataViewSet.as_view({"get": "download"})),
    path("me/data/grant", OwnDataViewSet.as_view({"post": "create_grant"})),
    path("me/deletion-request", OwnDataViewSet.as_view({"get": "retrieve", "post": "create"})),
    path("me/deletion-request/withdraw", OwnDataViewSet.as_view({"post": "withdraw"})),
]
