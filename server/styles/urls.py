from django.urls import path

from styles import views

urlpatterns = [
    path("styles", views.StyleListView.as_view()),
    path("styles/<slug:style_id>/sample", views.StyleSampleView.as_view(), name="style-sample"),
    path("style-descriptions/parse", views.DescriptionParsingView.as_view()),
    path("custom-styles", views.CustomStyleListView.as_view()),
]
