from typing import Any

from rest_framework.serializers import Serializer


def validate_input(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated fields of data, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
