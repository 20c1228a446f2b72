from django.urls import path

from diary.export.views import ExportSummaryView, ExportView

urlpatterns = [
    path("me/export", ExportView.as_view()),
    path("me/export/summary", ExportSummaryView.as_view()),
]
