from django.apps import AppConfig
from django.db.models.signals import post_migrate


class StylesConfig(AppConfig):
    name = "styles"

    def ready(self) -> None:
        from styles.catalog import sync_styles

        post_migrate.connect(sync_styles, sender=self)
