from django.conf import settings
from django.urls import include, path

urlpatterns = [path("", include(f"{app}.urls")) for app in settings.PRUMO_APPS]

handler400 = "prumo.core.errors.handle_bad_request"
handler404 = "prumo.core.errors.handle_unknown_path"
handler500 = "prumo.core.errors.handle_server_error"
