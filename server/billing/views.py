from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import HasAccount, get_request_user
from accounts.serializers import MeSerializer
from billing.receipts import verify_receipt
from billing.serializers import ReceiptSerializer
from billing.services import record_entitlement
from common.throttling import enforce_rate_limit
from common.validation import validate_input


class EntitlementView(APIView):
    permission_classes = [HasAccount]

    @extend_schema(request=ReceiptSerializer, responses=MeSerializer)
    def post(self, request: Request) -> Response:
        """Verify a store receipt and record its entitlement. Repeating it changes nothing."""
        user_id = get_request_user(request).id
        receipt = validate_input(ReceiptSerializer, request.data)["receipt"]
        enforce_rate_limit("entitlement", user_id)
        user = record_entitlement(user_id=user_id, entitlement=verify_receipt(receipt))
        return Response(MeSerializer(user).data)
