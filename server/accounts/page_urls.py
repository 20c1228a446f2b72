"""The legal pages, which the app and the store listings link to."""

from django.urls import path

from accounts.views.legal import LegalPageView

urlpatterns = [
    path("terms", LegalPageView.as_view(template_name="legal/terms.html"), name="terms"),
    path("privacy", LegalPageView.as_view(template_name="legal/privacy.html"), name="privacy"),
]
