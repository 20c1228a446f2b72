"""Production's routes, plus those with which the end-to-end tests arrange state."""

from django.urls import path

from config import urls as production
from dev.test_api import views

urlpatterns = [
    *production.urlpatterns,
    path("dev/entries", views.EntriesView.as_view()),
    path("dev/usage", views.UsageView.as_view()),
    path("dev/drawing-outcome", views.DrawingOutcomeView.as_view()),
    path("dev/expired-access-token", views.ExpiredAccessTokenView.as_view()),
    path("dev/last-mail", views.LastMailView.as_view()),
]

handler400 = production.handler400
handler403 = production.handler403
handler404 = production.handler404
handler500 = production.handler500
