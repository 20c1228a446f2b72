from django.urls import path

from common.views import HealthView, ReadinessView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("ready", ReadinessView.as_view()),
]
