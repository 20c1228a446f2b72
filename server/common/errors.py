class ApiError(Exception):
    """A refusal that the API returns as {code, detail}. The message becomes the detail."""

    code = "bad_request"
    status_code = 400


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = 503


class StorageUnavailableError(ServiceUnavailableError):
    pass


class RateLimitError(ApiError):
    code = "rate_limited"
    status_code = 429

    def __init__(self, *, scope: str, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit of scope={scope} exceeded")
        self.retry_after_seconds = retry_after_seconds
