from rest_framework.exceptions import AuthenticationFailed, ValidationError

from common.errors import ApiError


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"


class InvalidCredentialsError(ApiError):
    """Not a 401, which would make the app refresh its token."""

    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("No active account has this email and password.")


class AccountRequiredError(ApiError):
    code = "account_required"
    status_code = 403

    def __init__(self) -> None:
        super().__init__("A guest cannot use this route.")


class EmailTakenError(ValidationError):
    def __init__(self) -> None:
        super().__init__({"email": ["Another account has this email."]}, code="email_taken")


class IncorrectPasswordError(ValidationError):
    def __init__(self) -> None:
        super().__init__({"password": ["The password is incorrect."]}, code="incorrect_password")


class InvalidResetCodeError(ValidationError):
    def __init__(self) -> None:
        super().__init__({"code": ["The code is wrong or expired."]}, code="invalid_reset_code")
