"""A production deployment in a temporary directory: two API processes, two workers and beat."""

import logging
import os
import secrets
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

import django
import httpx
import psycopg
from aiosmtpd.controller import Controller
from django.core.files.storage import default_storage
from django.core.management import call_command
from django.db import connection

from dev.stack import backing_services
from dev.stack.processes import LOOPBACK_ADDRESS, Service, find_free_ports, wait_until

SERVER_DIRECTORY = Path(__file__).resolve().parents[2] / "server"
API_PROCESS_COUNT = 2
WORKER_COUNT = 2
INHERITED_VARIABLES = ("PATH", "HOME")
# What a TLS proxy in front of the API would add.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class Deployment:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        port_count = 4 + API_PROCESS_COUNT + len(backing_services.SEAWEEDFS_PORT_OPTIONS)
        postgres_port, redis_port, s3_port, smtp_port, *other_ports = find_free_ports(port_count)
        api_ports, seaweedfs_ports = (
            other_ports[:API_PROCESS_COUNT],
            other_ports[API_PROCESS_COUNT:],
        )
        database_user = backing_services.DATABASE_USER
        self.postgres_url = f"postgres://{database_user}@{LOOPBACK_ADDRESS}:{postgres_port}"
        self.api_origins = [f"http://{LOOPBACK_ADDRESS}:{port}" for port in api_ports]
        # Only these variables reach the services, so none can use this machine's own accounts.
        self.environment = {
            **{name: os.environ[name] for name in INHERITED_VARIABLES},
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "PUBLIC_BASE_URL": f"https://{LOOPBACK_ADDRESS}",
            "TRUSTED_PROXY_COUNT": "1",
            "DATABASE_URL": f"{self.postgres_url}/crayday",
            "REDIS_URL": f"redis://{LOOPBACK_ADDRESS}:{redis_port}/0",
            "S3_BUCKET": "crayday",
            "AWS_ENDPOINT_URL": f"http://{LOOPBACK_ADDRESS}:{s3_port}",
            "AWS_ACCESS_KEY_ID": backing_services.S3_ACCESS_KEY,
            "AWS_SECRET_ACCESS_KEY": backing_services.S3_SECRET_KEY,
            "AWS_DEFAULT_REGION": "us-east-1",
            "AWS_EC2_METADATA_DISABLED": "true",
            "EMAIL_URL": f"smtp://{LOOPBACK_ADDRESS}:{smtp_port}",
            "EMAIL_FROM": "Crayday <hello@crayday.test>",
            "SUPPORT_EMAIL": "support@crayday.test",
        }
        self.postgres = backing_services.create_postgres(directory, postgres_port)
        self.redis = backing_services.create_redis(directory, redis_port)
        self.storage = backing_services.create_seaweedfs(directory, s3_port, seaweedfs_ports)
        self.mailbox = backing_services.Mailbox()
        self.smtp = Controller(self.mailbox, hostname=LOOPBACK_ADDRESS, port=smtp_port)
        self.apis = [self.create_api(port) for port in api_ports]
        self.workers = [self.create_worker(index) for index in range(WORKER_COUNT)]
        self.beat = self.create_python_service(
            "beat", "celery", "--app=config", "beat", f"--schedule={directory / 'beat-schedule'}"
        )
        self.application_services = [*self.apis, *self.workers, self.beat]

    def create_python_service(self, name: str, *arguments: str) -> Service:
        options = {"cwd": SERVER_DIRECTORY, "env": self.environment}
        return Service([sys.executable, "-m", *arguments], self.directory / f"{name}.log", options)

    def create_api(self, port: int) -> Service:
        options = [f"--host={LOOPBACK_ADDRESS}", f"--port={port}", "--no-proxy-headers"]
        options += ["--lifespan=off", "--ws-max-size=4096"]
        return self.create_python_service(
            f"api-{port}", "uvicorn", "config.asgi:application", *options
        )

    def create_worker(self, index: int) -> Service:
        options = ["--concurrency=1", f"--hostname=worker-{index}"]
        options += ["--without-mingle", "--without-gossip"]
        return self.create_python_service(
            f"worker-{index}", "celery", "--app=config", "--quiet", "worker", *options
        )

    def create_database(self) -> None:
        url = f"{self.postgres_url}/postgres"
        pg_isready = backing_services.find_postgres_executable("pg_isready")
        wait_until(
            lambda: subprocess.call([pg_isready, "-q", "-d", url]) == 0, "PostgreSQL answers"
        )
        with psycopg.connect(url, autocommit=True) as server:
            server.execute("DROP DATABASE IF EXISTS crayday WITH (FORCE)")
            server.execute("CREATE DATABASE crayday")

    def create_bucket(self) -> None:
        wait_until(lambda: get_status_code(self.environment["AWS_ENDPOINT_URL"]), "S3 answers")
        default_storage.bucket.create()  # type: ignore[attr-defined]

    def wait_until_ready(self) -> None:
        urls = [f"{origin}/api/v1/ready" for origin in self.api_origins]
        wait_until(lambda: all(get_status_code(url) == 200 for url in urls), "the API is ready")

    def read_application_logs(self) -> str:
        return "".join(service.log_path.read_text() for service in self.application_services)


def get_status_code(url: str) -> int | None:
    try:
        return httpx.get(url, headers=PROXY_HEADERS, timeout=30).status_code
    except httpx.TransportError:
        return None


@contextmanager
def run_deployment() -> Iterator[Deployment]:
    """Start a deployment, and set up this process's Django to use its database and storage."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as resources:
        directory = resources.enter_context(tempfile.TemporaryDirectory(prefix="crayday-"))
        deployment = Deployment(Path(directory))
        os.environ.clear()
        os.environ.update(deployment.environment)
        django.setup()
        logging.disable(logging.INFO)
        for service in (deployment.postgres, deployment.redis, deployment.storage):
            service.start()
            resources.callback(service.stop)
        deployment.smtp.start()
        resources.callback(deployment.smtp.stop)
        deployment.create_database()
        resources.callback(connection.close_pool)  # type: ignore[attr-defined]
        call_command("migrate", verbosity=0)
        deployment.create_bucket()
        for service in deployment.application_services:
            service.start()
            resources.callback(service.stop)
        deployment.wait_until_ready()
        yield deployment
