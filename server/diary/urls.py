from django.urls import include, path

from diary.views import CalendarDayListView, CalendarMonthListView, MemoryView

urlpatterns = [
    path("calendar/months", CalendarMonthListView.as_view()),
    path("calendar/days", CalendarDayListView.as_view()),
    path("memory", MemoryView.as_view()),
    path("", include("diary.export.urls")),
]
