from django.contrib import admin
from django.urls import include, path

urlpatterns = [
    path("", include("tarazu.accounts.urls")),
    path("", include("tarazu.slots.urls")),
    path("", include("tarazu.catalog.urls")),
    path("", include("tarazu.addresses.urls")),
    path("", include("tarazu.orders.urls")),
    path("", include("tarazu.privacy.urls")),
    path("", include("tarazu.common.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "tarazu.common.error_views.handle_bad_request"
handler404 = "tarazu.common.error_views.handle_not_found"
handler500 = "tarazu.common.error_views.handle_server_error"
