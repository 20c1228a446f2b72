from django.conf import settings
from django.db import models


class Style(models.Model):
    """A built-in style. Rows mirror drawing.catalog and are rewritten by every `migrate`."""

    id = models.CharField(primary_key=True, max_length=64)
    family = models.CharField(max_length=16)
    name = models.CharField(max_length=64)
    # The style in words. The API returns it as `description`.
    prompt_template = models.TextField()
    # The name of the sample image in drawing/samples.
    sample_key = models.CharField(max_length=100)
    # The StyleConfig that the drawing backend receives.
    config = models.JSONField()
    position = models.PositiveSmallIntegerField()
    # A style that left the catalog keeps its row for the entries that were drawn in it.
    is_retired = models.BooleanField(default=False)

    class Meta:
        ordering = ["position"]

    def __str__(self) -> str:
        return self.id


class CustomStyle(models.Model):
    """A style that a Premium user described in their own words."""

    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="custom_styles"
    )
    description = models.TextField()
    # Set by the first successful drawing. Later drawings reuse the style at no cost.
    is_charged = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return str(self.id)
