from common.pagination import CursorPagination


class EntryPagination(CursorPagination):
    ordering = ("-date", "-created_at")
