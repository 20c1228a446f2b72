"""The backup and restore procedure of docs/deployment.md, run against a total loss."""

import subprocess
import sys
from pathlib import Path

from django.db import connection

from dev.faults.audit import audit_recovery, check_equal
from dev.stack.backing_services import find_executable, find_postgres_executable
from dev.stack.client import ApiClient
from dev.stack.deployment import SERVER_DIRECTORY, Deployment

BUCKET = ":s3,provider=Other,env_auth:crayday"


def run_command(deployment: Deployment, *command: str | Path) -> None:
    environment = {
        **deployment.environment,
        "RCLONE_S3_ENDPOINT": deployment.environment["AWS_ENDPOINT_URL"],
        "RCLONE_CONFIG": "/dev/null",
    }
    subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, stdout=subprocess.DEVNULL, check=True
    )


def restore_backup(deployment: Deployment) -> str:
    rclone = find_executable("rclone")
    pg_dump, pg_restore = map(find_postgres_executable, ("pg_dump", "pg_restore"))
    database_option = f"--dbname={deployment.environment['DATABASE_URL']}"
    dump_path = deployment.directory / "crayday.dump"
    files_directory = deployment.directory / "backup-files"
    client = ApiClient(deployment)
    entry = client.draw_entry()
    image = client.send_request("GET", entry["image_url"]).content

    run_command(deployment, rclone, "sync", BUCKET, files_directory)
    run_command(deployment, pg_dump, "--format=custom", f"--file={dump_path}", database_option)
    # This entry's files reach the backup without its rows, so the restore must remove them.
    client.draw_entry()
    run_command(deployment, rclone, "copy", BUCKET, files_directory)

    for service in deployment.application_services:
        service.stop()
    connection.close()
    connection.close_pool()  # type: ignore[attr-defined]
    deployment.create_database()
    run_command(deployment, rclone, "delete", BUCKET)

    run_command(deployment, pg_restore, "--no-owner", database_option, dump_path)
    run_command(deployment, rclone, "copy", files_directory, BUCKET)
    run_command(deployment, sys.executable, "manage.py", "sweep_files")
    for service in deployment.application_services:
        service.start()

    summary = audit_recovery(deployment, client, [entry["id"]])
    restored_image = client.send_request("GET", entry["image_url"]).content
    check_equal("Restored image is identical", restored_image == image, True)
    return summary
