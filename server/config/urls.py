from django.contrib import admin
from django.urls import path

from tarazu.accounts import urls as account_urls
from tarazu.addresses import urls as address_urls
from tarazu.catalog import urls as catalog_urls
from tarazu.common import urls as common_urls
from tarazu.orders import urls as order_urls
from tarazu.privacy import urls as privacy_urls
from tarazu.slots import urls as slot_urls

# A flat list, most requested first: each `include("")` that does not match raises an exception.
urlpatterns = [
    *catalog_urls.urlpatterns,
    *slot_urls.urlpatterns,
    *order_urls.urlpatterns,
    *address_urls.urlpatterns,
    *account_urls.urlpatterns,
    *privacy_urls.urlpatterns,
    *common_urls.urlpatterns,
    path("admin/", admin.site.urls),
]

handler400 = "tarazu.common.error_views.handle_bad_request"
handler404 = "tarazu.common.error_views.handle_not_found"
handler500 = "tarazu.common.error_views.handle_server_error"
