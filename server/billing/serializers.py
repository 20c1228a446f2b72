from typing import Any

from rest_framework import serializers


class ReceiptSerializer(serializers.Serializer[Any]):
    receipt = serializers.CharField(help_text="Opaque; only the receipt verifier reads it.")
