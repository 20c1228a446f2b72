from django.urls import path

from albums.views import pages

urlpatterns = [
    path("invite/<str:code>", pages.render_invite_page, name="invite-page"),
    path(".well-known/apple-app-site-association", pages.get_ios_association),
    path(".well-known/assetlinks.json", pages.get_android_association),
]
