from django.urls import path

from tarazu.slots.views import SlotListView

urlpatterns = [path("slots", SlotListView.as_view())]
