from django.contrib import admin
from django.urls import include, path

api_urlpatterns = [
    path("", include("common.urls")),
    path("", include("accounts.urls")),
    path("", include("billing.urls")),
    path("", include("styles.urls")),
    path("", include("entries.urls")),
    path("", include("diary.urls")),
    path("", include("albums.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("admin/", admin.site.urls),
    path("", include("accounts.page_urls")),
    path("", include("albums.page_urls")),
]

handler400 = "common.exception_handlers.handle_bad_request"
handler403 = "common.exception_handlers.handle_permission_denied"
handler404 = "common.exception_handlers.handle_not_found"
handler500 = "common.exception_handlers.handle_server_error"
