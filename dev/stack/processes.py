"""Child processes of the private stack."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Sequence
from contextlib import ExitStack, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, TypeVar

LOOPBACK_ADDRESS = "127.0.0.1"
STOP_TIMEOUT_SECONDS = 10

Result = TypeVar("Result")


def wait_until(
    get_result: Callable[[], Result | None],
    description: str,
    *,
    timeout_seconds: float = 120,
    interval_seconds: float = 0.1,
) -> Result:
    """Poll get_result and return its first truthy value, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if result := get_result():
            return result
        time.sleep(interval_seconds)
    raise TimeoutError(f"Waited {timeout_seconds} s until {description}")


def find_free_ports(count: int) -> list[int]:
    with ExitStack() as resources:
        address = (LOOPBACK_ADDRESS, 0)
        servers = [resources.enter_context(socket.create_server(address)) for _ in range(count)]
        return [server.getsockname()[1] for server in servers]


@dataclass
class Service:
    """A restartable process group whose output is appended to log_path."""

    command: Sequence[str | Path]
    log_path: Path
    popen_options: dict[str, Any] = field(default_factory=dict)
    stop_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] = field(init=False)

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.process = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
                **self.popen_options,
            )

    def stop(self) -> None:
        if self.process.poll() is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, self.stop_signal)
            self.process.wait(STOP_TIMEOUT_SECONDS)
