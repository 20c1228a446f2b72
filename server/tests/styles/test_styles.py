import pytest
from rest_framework.test import APIClient

from drawing.catalog import STYLES
from styles.catalog import sync_styles
from styles.models import Style

pytestmark = pytest.mark.django_db


def list_styles():
    return APIClient().get("/api/v1/styles").json()


def test_migrate_stores_the_catalog_in_order():
    assert [style["id"] for style in list_styles()] == [style.id for style in STYLES]


def test_every_sample_url_serves_an_image_without_a_token():
    responses = [APIClient().get(style["sample_url"]) for style in list_styles()]

    assert {response["Content-Type"] for response in responses} == {"image/webp"}


def test_sample_of_an_unknown_style_is_not_found():
    assert APIClient().get("/api/v1/styles/no_such_style/sample").status_code == 404


def test_sync_restores_a_changed_row():
    Style.objects.filter(id="soft_wash").update(name="Old name")

    sync_styles()

    assert Style.objects.get(id="soft_wash").name == "Soft Wash"


def test_style_that_left_the_catalog_keeps_its_row_but_is_not_listed():
    Style.objects.create(id="dropped", family="crayon", name="Dropped", config={}, position=0)

    sync_styles()

    assert Style.objects.filter(id="dropped").exists()
    assert "dropped" not in {style["id"] for style in list_styles()}


def test_prompt_template_is_the_description_that_the_api_returns():
    style = Style.objects.first()

    assert list_styles()[0]["description"] == style.prompt_template == STYLES[0].description
