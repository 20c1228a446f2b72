"""Errors that the engine raises for a photo that it does not draw."""

from typing import Literal

PhotoErrorCode = Literal["photo_unreadable", "photo_too_large", "photo_too_many_pixels"]


class PhotoError(Exception):
    """The file is not a photo that load_photo accepts."""

    def __init__(self, code: PhotoErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class UnsafePhotoError(Exception):
    """The content classifier scored the photo at or above the refusal threshold."""
