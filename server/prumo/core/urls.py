from django.urls import path

from prumo.core.views import HealthViewSet

urlpatterns = [path("health", HealthViewSet.as_view({"get": "retrieve"}))]
