from common.errors import ApiError


class PremiumRequiredError(ApiError):
    code = "premium_required"
    status_code = 403


class CustomStyleQuotaExceededError(ApiError):
    code = "custom_style_quota_exceeded"
    status_code = 403


class DescriptionNotUnderstoodError(ApiError):
    code = "description_not_understood"
    status_code = 400
