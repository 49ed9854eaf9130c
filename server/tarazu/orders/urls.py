from django.urls import path

from tarazu.orders.views import orders, photos

urlpatterns = [
    path("orders", orders.OrderListView.as_view()),
    path("orders/<uuid:id>", orders.OrderDetailView.as_view()),
    path("orders/<uuid:id>/reschedule", orders.RescheduleView.as_view()),
    path("orders/<uuid:id>/cancel", orders.CancellationView.as_view()),
    path("orders/<uuid:id>/problem-reports", orders.ProblemReportView.as_view()),
    path("orders/drafts", photos.DraftView.as_view()),
    path("orders/<uuid:id>/photos", photos.PhotoUploadView.as_view()),
    path("photos/<uuid:id>/<str:variant>", photos.PhotoFileView.as_view()),
    path("me/summary", orders.SummaryView.as_view()),
]
