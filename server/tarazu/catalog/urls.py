from django.urls import path

from tarazu.catalog import views

urlpatterns = [
    path("areas", views.AreaListView.as_view()),
    path("categories", views.CategoryListView.as_view()),
    path("categories/icons/<uuid:id>", views.CategoryIconView.as_view(), name="category-icon"),
    path("rates", views.RateListView.as_view()),
    path("rates/<uuid:id>/history", views.RateHistoryView.as_view()),
]
