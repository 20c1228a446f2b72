from common.errors import ApiError


class BillingUnavailableError(ApiError):
    code = "billing_unavailable"
    status_code = 403

    def __init__(self) -> None:
        super().__init__("Purchases are refused, because RECEIPT_VERIFIER is not set.")


class InvalidReceiptError(ApiError):
    code = "invalid_receipt"

    def __init__(self) -> None:
        super().__init__("The store did not confirm the receipt.")


class ReceiptInUseError(ApiError):
    code = "receipt_in_use"
    status_code = 409

    def __init__(self) -> None:
        super().__init__("The receipt belongs to another account.")
