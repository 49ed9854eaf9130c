from django.urls import path

from tarazu.addresses.views import AddressDetailView, AddressListView

urlpatterns = [
    path("addresses", AddressListView.as_view()),
    path("addresses/<uuid:id>", AddressDetailView.as_view()),
]
