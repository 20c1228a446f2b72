from common.errors import ApiError
from drawing.errors import PhotoError


class QuotaExceededError(ApiError):
    code = "quota_exceeded"
    status_code = 403


class QueueFullError(ApiError):
    code = "queue_full"
    status_code = 503


class DateNotTodayError(ApiError):
    code = "date_not_today"
    status_code = 400


class InvalidPhotoError(ApiError):
    """An upload that the engine refused to decode. The code names the limit that it broke."""

    def __init__(self, error: PhotoError) -> None:
        super().__init__(str(error))
        self.code = error.code
        self.status_code = 400 if error.code == "photo_unreadable" else 413


class PhotoRefusedError(ApiError):
    code = "unsafe_photo"
    status_code = 409


class EntryNotReadyError(ApiError):
    code = "entry_not_ready"
    status_code = 409


class EntryNotFailedError(ApiError):
    code = "entry_not_failed"
    status_code = 409


class RedrawLimitError(ApiError):
    code = "redraw_limit_reached"
    status_code = 409
