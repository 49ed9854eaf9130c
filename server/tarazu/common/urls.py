from django.urls import path

from tarazu.common.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
