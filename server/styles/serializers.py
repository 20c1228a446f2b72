from typing import Any

from django.urls import reverse
from rest_framework import serializers

from common.fields import GraphemeCharField
from drawing.config import Family
from styles.models import CustomStyle, Style

MIN_DESCRIPTION_LENGTH = 10
MAX_DESCRIPTION_LENGTH = 200
FAMILY_CHOICES = [family.value for family in Family]


class StyleSerializer(serializers.ModelSerializer[Style]):
    family = serializers.ChoiceField(FAMILY_CHOICES)
    description = serializers.CharField(source="prompt_template")
    sample_url = serializers.SerializerMethodField()

    class Meta:
        model = Style
        fields = ["id", "family", "name", "description", "sample_url"]

    def get_sample_url(self, style: Style) -> str:
        return reverse("style-sample", args=[style.id])


class CustomStyleSerializer(serializers.ModelSerializer[CustomStyle]):
    is_charged = serializers.BooleanField(
        read_only=True, help_text="Whether a drawing has used the style, which makes reuse free."
    )

    class Meta:
        model = CustomStyle
        fields = ["id", "description", "is_charged", "created_at"]


class CustomStyleCreationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    description = GraphemeCharField(
        min_length=MIN_DESCRIPTION_LENGTH, max_length=MAX_DESCRIPTION_LENGTH
    )


class DescriptionSerializer(serializers.Serializer[Any]):
    text = GraphemeCharField(max_length=MAX_DESCRIPTION_LENGTH, allow_blank=True)


class ParsedDescriptionSerializer(serializers.Serializer[Any]):
    understood_terms = serializers.ListField(child=serializers.CharField())
    suggestions = serializers.ListField(child=serializers.CharField())
