from common.errors import ApiError


class OwnerRequiredError(ApiError):
    code = "owner_required"
    status_code = 403


class OwnerCannotLeaveError(ApiError):
    code = "owner_cannot_leave"
    status_code = 409


class AlbumFullError(ApiError):
    code = "album_full"
    status_code = 409


class InviteLimitError(ApiError):
    code = "too_many_invites"
    status_code = 409


class InviteUnavailableError(ApiError):
    """One reply for every code that cannot admit the user, so that it reveals nothing."""

    code = "invite_unavailable"
    status_code = 404

    def __init__(self) -> None:
        super().__init__("The invite code is unknown, used, revoked or expired.")
