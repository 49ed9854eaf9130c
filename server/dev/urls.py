from django.contrib.staticfiles.views import serve as serve_static_file
from django.urls import path

from config import urls as production_urls
from dev.sms import list_messages

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/sms", list_messages),
    path("static/<path:path>", serve_static_file, {"insecure": True}),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
