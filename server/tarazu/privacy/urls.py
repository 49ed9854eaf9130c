from django.urls import path

from tarazu.privacy import pages, views

urlpatterns = [
    path("config", views.ConfigView.as_view()),
    path("me/deletion", views.DeletionView.as_view()),
    path("me/export", views.DataExportView.as_view()),
    path("privacy", pages.show_notice, name="privacy-notice"),
    path("privacy/delete", pages.handle_phone_step, name="privacy-delete"),
    path("privacy/delete/confirm", pages.handle_pin_step, name="privacy-delete-confirm"),
]
