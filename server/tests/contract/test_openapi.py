"""Sends generated requests, valid and invalid, to every operation of openapi.yaml."""

import pytest
import schemathesis
from django.conf import settings
from django.core import signals
from django.core.cache import cache
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, transaction
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.models import Plan
from tests.factories import albums
from tests.factories.accounts import create_tokens, create_user

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = get_wsgi_application()
# Not schema.parametrize(), whose tests share one node id, so that pytest-xdist runs only one.
OPERATIONS = [result.ok() for result in schema.get_all_operations()]


@pytest.fixture
def owner(db):
    """A subscriber. The requests that follow share the test's connection and transaction."""
    request_signals = (signals.request_started, signals.request_finished)
    for signal in request_signals:
        signal.disconnect(close_old_connections)
    yield create_user(plan=Plan.PREMIUM)
    for signal in request_signals:
        signal.connect(close_old_connections)


@pytest.fixture
def headers(owner):
    return {"Authorization": f"Bearer {create_tokens(owner).access}", "Host": "crayday.test"}


@pytest.fixture
def existing_ids(owner):
    """Path parameters that name real rows. Random ones would only ever reach the 404."""
    album = albums.create_album(owner=owner)
    card = albums.create_card(album)
    return {
        "album_id": album.id,
        "entry_id": card.entry_id,
        "version_id": card.entry.current_version_id,
        "user_id": albums.create_member(album).id,
        "comment_id": albums.create_comment(card).id,
        "code": albums.create_invite(album).code,
        "style_id": "soft_wash",
    }


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@hypothesis_settings(
    max_examples=10, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
@given(data=strategies.data())
def test_reply_conforms_to_schema(operation, headers, existing_ids, data):
    mode = data.draw(strategies.sampled_from(schemathesis.GenerationMode))
    case = data.draw(operation.as_strategy(generation_mode=mode))
    case.path_parameters = {name: str(existing_ids[name]) for name in case.path_parameters}
    cache.clear()

    with transaction.atomic():
        response = case.call(headers=headers)
        transaction.set_rollback(True)

    case.validate_response(response, checks=CHECKS)
