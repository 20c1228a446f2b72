from django.urls import path

from albums.views import albums, blocks, cards, comments, invites, reports
from entries.responses import ImageKind

ALBUM = "albums/<id:album_id>"
CARD = f"{ALBUM}/cards/<id:entry_id>"
VERSION = f"{CARD}/versions/<id:version_id>"
COMMENT = f"{CARD}/comments/<id:comment_id>"

urlpatterns = [
    path("albums", albums.AlbumListView.as_view()),
    path(ALBUM, albums.AlbumDetailView.as_view()),
    path(f"{ALBUM}/seen", albums.AlbumSeenView.as_view()),
    path(f"{ALBUM}/members/<id:user_id>", albums.MemberView.as_view()),
    path(f"{ALBUM}/available-entries", cards.AvailableEntryListView.as_view()),
    path(f"{ALBUM}/cards", cards.CardListView.as_view()),
    path(f"{ALBUM}/cards/batch", cards.CardBatchView.as_view()),
    path(CARD, cards.CardDetailView.as_view()),
    path(f"{CARD}/export", cards.CardExportView.as_view()),
    path(f"{VERSION}/image", cards.CardImageView.as_view()),
    path(f"{VERSION}/thumbnail", cards.CardImageView.as_view(kind=ImageKind.THUMBNAIL)),
    path(f"{CARD}/comments", comments.CommentListView.as_view()),
    path(COMMENT, comments.CommentDetailView.as_view()),
    path(f"{ALBUM}/invites", invites.AlbumInviteListView.as_view()),
    path(f"{ALBUM}/invites/<str:code>", invites.AlbumInviteDetailView.as_view()),
    path("invites/<str:code>", invites.InvitePreviewView.as_view()),
    path("invites/<str:code>/accept", invites.InviteAcceptView.as_view()),
    path("blocks", blocks.BlockListView.as_view()),
    path("blocks/<id:user_id>", blocks.BlockDetailView.as_view()),
    path("entries/<id:entry_id>/reports", reports.DrawingReportView.as_view()),
    path(f"{CARD}/reports", reports.CardReportView.as_view()),
    path(f"{COMMENT}/reports", reports.CommentReportView.as_view()),
]
