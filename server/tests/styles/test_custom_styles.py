from uuid import uuid4

import pytest

from accounts.models import Plan
from entries.models import Usage
from styles.models import CustomStyle
from tests.entries.requests import get_error, get_remaining_counts, post_entry
from tests.factories.accounts import create_api_client, create_guest, create_user
from tests.factories.entries import create_custom_style

pytestmark = pytest.mark.django_db

UNUSABLE_DESCRIPTION = "zxqv qwjk vbnm"


@pytest.fixture
def user():
    return create_user(plan=Plan.PREMIUM)


@pytest.fixture
def client(user):
    return create_api_client(user)


def post_custom_style(client, **fields):
    defaults = {"id": uuid4(), "description": "Blue crayon, no outlines"}
    return client.post("/api/v1/custom-styles", defaults | fields)


def parse_text(text):
    client = create_api_client(create_guest())
    return client.post("/api/v1/style-descriptions/parse", {"text": text}).json()


def test_parse_returns_the_understood_terms():
    assert "crayon" in " ".join(parse_text("Blue crayon")["understood_terms"]).lower()


def test_parse_of_an_unusable_text_returns_suggestions():
    parsed_description = parse_text(UNUSABLE_DESCRIPTION)

    assert parsed_description["understood_terms"] == []
    assert parsed_description["suggestions"]


def test_creating_a_style_charges_nothing(client):
    assert post_custom_style(client).status_code == 201
    assert get_remaining_counts(client) == (30, 3)


def test_resent_creation_makes_one_style(client):
    style_id = uuid4()
    post_custom_style(client, id=style_id)

    assert post_custom_style(client, id=style_id).status_code == 201
    assert CustomStyle.objects.count() == 1


def test_creation_with_the_id_of_another_user_is_not_found(client):
    other_style = create_custom_style(owner=create_user())

    assert get_error(post_custom_style(client, id=other_style.id)) == (404, "not_found")


def test_creation_needs_premium():
    client = create_api_client(create_user(plan=Plan.BASIC))

    assert get_error(post_custom_style(client)) == (403, "premium_required")


def test_creation_is_refused_with_none_left(client, user):
    Usage.objects.create(user=user, period_start=user.period_start, custom_used=3)

    assert get_error(post_custom_style(client)) == (403, "custom_style_quota_exceeded")


def test_unusable_description_is_refused(client):
    response = post_custom_style(client, description=UNUSABLE_DESCRIPTION)

    assert get_error(response) == (400, "description_not_understood")


@pytest.mark.parametrize(
    ("description", "expected_code"), [("crayon", "min_length"), ("crayon " * 30, "max_length")]
)
def test_description_must_have_10_to_200_characters(client, description, expected_code):
    response = post_custom_style(client, description=description)

    assert response.data["fields"] == {"description": [expected_code]}


def test_list_holds_only_own_styles(client, user):
    own_style = create_custom_style(owner=user)
    create_custom_style(owner=create_user())

    results = client.get("/api/v1/custom-styles").data["results"]

    assert [style["id"] for style in results] == [str(own_style.id)]


def test_entry_takes_the_family_that_its_description_names(client, user):
    custom_style = create_custom_style(owner=user, description="Blue crayon, no outlines")

    assert post_entry(client, custom_style_id=custom_style.id).data["family"] == "crayon"
