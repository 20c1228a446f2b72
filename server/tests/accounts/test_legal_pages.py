import pytest


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
def test_page_is_public_and_names_support_email(client, settings, path):
    assert settings.SUPPORT_EMAIL in client.get(path).text


def test_terms_state_enforced_limits(client):
    text = " ".join(client.get("/terms").text.split())

    assert "Basic gives 4 diaries a month. Premium gives 30 diaries and 3 custom styles" in text
