"""Starts production's settings in a subprocess, with only the documented variables."""

import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": "h7Qz" + "0123456789abcdefghij" * 3,
    "PUBLIC_BASE_URL": "https://crayday.test",
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://localhost:6379/0",
    "MEDIA_DIRECTORY": "/nonexistent",
    "EMAIL_URL": "smtp://localhost:25",
    "EMAIL_FROM": "hello@crayday.test",
    "SUPPORT_EMAIL": "support@crayday.test",
}


def run_python(*arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


def load_settings(environment):
    return run_python("-c", "import config.settings", environment=environment)


def test_deployment_check_is_clean():
    result = run_python(
        "manage.py", "check", "--deploy", "--fail-level=WARNING", environment=REQUIRED_VARIABLES
    )

    assert result.returncode == 0, result.stderr


def test_api_process_loads_neither_stand_ins_nor_engine():
    script = "import sys, config.asgi, config.urls; print(*sys.modules)"

    result = run_python("-c", script, environment=REQUIRED_VARIABLES)

    module_names = set(result.stdout.split())
    assert "entries.views" in module_names, result.stderr
    assert module_names.isdisjoint({"dev", "corsheaders", "cv2", "numba", "onnxruntime"})


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "MEDIA_DIRECTORY"])
def test_missing_variable_stops_startup(name):
    environment = {key: value for key, value in REQUIRED_VARIABLES.items() if key != name}

    assert f"Set the {name} environment variable" in load_settings(environment).stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "short"), ("RECEIPT_VERIFIER", "dev.fake_receipts.verify_receipt")],
)
def test_unsafe_value_stops_startup(name, value):
    result = load_settings({**REQUIRED_VARIABLES, name: value})

    assert f"ImproperlyConfigured: {name}" in result.stderr
