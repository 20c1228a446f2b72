from typing import Any

from drawing.catalog import STYLES, STYLES_BY_ID
from styles.models import Style


def sync_styles(**kwargs: Any) -> None:
    """Make the Style rows match drawing.catalog. Runs after every `migrate`."""
    rows = [
        Style(
            id=style.id,
            family=style.family,
            name=style.name,
            prompt_template=style.description,
            sample_key=style.sample_path.name,
            config=style.config.to_dict(),
            position=position,
        )
        for position, style in enumerate(STYLES)
    ]
    Style.objects.bulk_create(
        rows,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=[field.name for field in Style._meta.fields if not field.primary_key],
    )
    Style.objects.exclude(id__in=STYLES_BY_ID).update(is_retired=True)
