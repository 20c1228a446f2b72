"""Private PostgreSQL, Redis, SeaweedFS and SMTP servers. Each listens on loopback only."""

import email
import email.policy
import json
import os
import shutil
import signal
import subprocess
import sys
from email.message import EmailMessage
from pathlib import Path
from typing import Any

from dev.stack.processes import LOOPBACK_ADDRESS, Service

DATABASE_USER = "crayday"
# PostgreSQL refuses to run as root.
POSTGRES_OS_USER = "nobody" if os.geteuid() == 0 else None
S3_ACCESS_KEY = "private-stack"
S3_SECRET_KEY = "private-stack-secret"
SEAWEEDFS_PORT_OPTIONS = [
    "master.port",
    "master.port.grpc",
    "volume.port",
    "volume.port.grpc",
    "filer.port",
    "filer.port.grpc",
    "s3.port.grpc",
]


def find_executable(name: str) -> str:
    return shutil.which(name) or sys.exit(f"{name} is not on PATH. See docs/performance.md.")


def find_postgres_executable(name: str) -> Path:
    command = [find_executable("pg_config"), "--bindir"]
    return Path(subprocess.check_output(command, text=True).strip()) / name


def create_postgres(directory: Path, port: int) -> Service:
    data_directory = directory / "postgres"
    data_directory.mkdir()
    if POSTGRES_OS_USER:
        directory.chmod(0o711)
        shutil.chown(data_directory, POSTGRES_OS_USER)
    initdb_options = [f"--username={DATABASE_USER}", "--auth=trust", "--encoding=UTF8", "--no-sync"]
    subprocess.run(
        [find_postgres_executable("initdb"), "--no-locale", *initdb_options, data_directory],
        user=POSTGRES_OS_USER,
        cwd=directory,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    return Service(
        [
            find_postgres_executable("postgres"),
            *("-D", data_directory, "-h", LOOPBACK_ADDRESS, "-p", str(port)),
            "--unix_socket_directories=",
        ],
        directory / "postgres.log",
        {"user": POSTGRES_OS_USER, "cwd": directory},
        # An immediate shutdown: the next start runs crash recovery.
        stop_signal=signal.SIGQUIT,
    )


def create_redis(directory: Path, port: int) -> Service:
    options = ["--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""]
    command = [find_executable("redis-server"), *options]
    return Service(command, directory / "redis.log", {"cwd": directory})


def create_seaweedfs(directory: Path, s3_port: int, internal_ports: list[int]) -> Service:
    data_directory = directory / "seaweedfs"
    data_directory.mkdir()
    credentials = [{"accessKey": S3_ACCESS_KEY, "secretKey": S3_SECRET_KEY}]
    identity = {"name": "crayday", "credentials": credentials, "actions": ["Admin"]}
    (data_directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
    port_options = zip(SEAWEEDFS_PORT_OPTIONS, internal_ports, strict=True)
    return Service(
        [
            find_executable("weed"),
            "server",
            "-dir=.",
            f"-ip={LOOPBACK_ADDRESS}",
            f"-ip.bind={LOOPBACK_ADDRESS}",
            "-master.telemetry=false",
            "-master.volumeSizeLimitMB=256",
            "-volume.max=32",
            "-filer.localSocket=filer.sock",
            "-s3",
            "-s3.config=s3.json",
            "-s3.localSocket=s3.sock",
            "-s3.port.iceberg=0",
            f"-s3.port={s3_port}",
            *(f"-{option}={port}" for option, port in port_options),
        ],
        directory / "seaweedfs.log",
        {"cwd": data_directory},
    )


class Mailbox:
    """An aiosmtpd handler that keeps every message."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_DATA(self, server: Any, session: Any, envelope: Any) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.messages.append(message)
        return "250 OK"
