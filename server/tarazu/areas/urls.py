from django.urls import path

from tarazu.areas.views import AreaListView

urlpatterns = [path("areas", AreaListView.as_view())]
