from django.urls import path

from entries import views
from entries.responses import ImageKind

VERSION_PATH = "entries/<id:entry_id>/versions/<id:version_id>"

urlpatterns = [
    path("entries", views.EntryListView.as_view()),
    path("entries/<id:entry_id>", views.EntryDetailView.as_view()),
    path("entries/<id:entry_id>/retries", views.RetryView.as_view()),
    path("entries/<id:entry_id>/redraws", views.RedrawView.as_view()),
    path("entries/<id:entry_id>/export", views.EntryExportView.as_view()),
    path(f"{VERSION_PATH}/image", views.VersionImageView.as_view(kind=ImageKind.IMAGE)),
    path(f"{VERSION_PATH}/thumbnail", views.VersionImageView.as_view(kind=ImageKind.THUMBNAIL)),
]
