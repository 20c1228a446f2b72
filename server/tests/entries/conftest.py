import pytest

from accounts.models import Plan
from entries.tasks import run_drawing_job
from tests.factories.accounts import create_api_client, create_user


@pytest.fixture
def user():
    return create_user(plan=Plan.BASIC)


@pytest.fixture
def client(user):
    return create_api_client(user)


@pytest.fixture
def paused_workers(monkeypatch):
    """Leave admitted jobs in the queue, also in tests whose transactions commit."""
    monkeypatch.setattr(run_drawing_job, "delay", lambda job_id: None)


@pytest.fixture(autouse=True)
def instant_fake_drawing(monkeypatch):
    monkeypatch.delenv("FAKE_DRAWING_MODE", raising=False)
    monkeypatch.setattr("dev.fake_drawing.sleep", lambda seconds: None)
