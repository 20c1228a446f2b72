from tests.factories.albums import create_invite


def test_invite_page_shows_the_code_and_opens_the_app(client):
    page = client.get("/invite/abcd2345").text

    assert "ABCD 2345" in page
    assert 'href="crayday://invite/ABCD2345"' in page


def test_invite_page_is_the_same_whether_or_not_the_code_exists(client, album):
    unknown_code_page = client.get("/invite/ABCD2345").text

    create_invite(album, code="ABCD2345")

    assert client.get("/invite/ABCD2345").text == unknown_code_page


def test_invite_page_links_to_the_configured_stores(client, settings):
    settings.APP_STORE_URL = "https://store.test/crayday"

    page = client.get("/invite/ABCD2345").text

    assert 'href="https://store.test/crayday"' in page
    assert "Google Play" not in page


def test_invite_page_does_not_repeat_a_malformed_code(client):
    response = client.get("/invite/<b>bold")

    assert response.status_code == 404
    assert "bold" not in response.text


def test_ios_association_claims_invite_links(client, settings):
    settings.IOS_APP_ID = "TEAM.app.crayday"

    body = client.get("/.well-known/apple-app-site-association").json()

    assert body["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.crayday"], "components": [{"/": "/invite/*"}]}
    ]


def test_android_association_names_the_package_and_certificates(client, settings):
    settings.ANDROID_PACKAGE_NAME = "app.crayday"
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AB:CD"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.crayday",
        "sha256_cert_fingerprints": ["AB:CD"],
    }
