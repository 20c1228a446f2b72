from celery import shared_task

from common.files import delete_due_files


@shared_task
def delete_unreferenced_files() -> None:
    delete_due_files()
