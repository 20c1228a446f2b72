from typing import Any

from django.core.files.storage import default_storage
from django.core.management.base import BaseCommand

from common.files import schedule_orphan_check

# Files outside these directories are not Crayday's, and are left alone.
STORAGE_DIRECTORIES = ("photos", "drawings", "thumbnails")


class Command(BaseCommand):
    help = "Has the workers delete every stored file that no row refers to. Run it after a restore."

    def handle(self, *args: Any, **options: Any) -> None:
        directories, _ = default_storage.listdir("")
        for directory in sorted(set(directories) & set(STORAGE_DIRECTORIES)):
            _, file_names = default_storage.listdir(directory)
            schedule_orphan_check(f"{directory}/{name}" for name in file_names)
            self.stdout.write(f"{directory}: {len(file_names)} files to check")
