import re
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from albums.limits import MAX_MEMBER_COUNT, MAX_OPEN_INVITE_COUNT
from albums.models import Invite
from tests.factories.accounts import create_api_client, create_user
from tests.factories.albums import create_invite, create_member, get_album_path


@pytest.fixture(autouse=True)
def frozen_time():
    """Keeps a rate limit's window from ending in the middle of a test."""
    with time_machine.travel(timezone.now(), tick=False):
        yield


@pytest.fixture
def invitee_client(db):
    return create_api_client(create_user())


def post_invite(client, album):
    return client.post(f"{get_album_path(album)}/invites")


def accept_code(client, code):
    return client.post(f"/api/v1/invites/{code}/accept")


def fill_album(album):
    for _ in range(MAX_MEMBER_COUNT - 1):
        create_member(album)


def test_invite_has_an_eight_character_code_and_an_https_link(album, owner_client):
    body = post_invite(owner_client, album).json()

    assert re.fullmatch("[A-Z2-9]{8}", body["code"])
    assert body["url"] == f"https://crayday.test/invite/{body['code']}"


def test_invite_is_valid_for_seven_days(album, owner_client):
    post_invite(owner_client, album)

    assert Invite.objects.get().expires_at == timezone.now() + timedelta(days=7)


def test_accepting_joins_and_shares_the_album(album, invitee_client):
    body = accept_code(invitee_client, create_invite(album).code).json()

    assert (body["id"], body["role"], body["shared"]) == (str(album.id), "member", True)


@pytest.mark.parametrize(
    "typed_code", ["abcd2345", "ABCD 2345", " abcd-2345 ", "ABCD–2345.", "ＡＢＣＤ２３４５"]
)
def test_code_ignores_case_width_and_punctuation(album, invitee_client, typed_code):
    create_invite(album, code="ABCD2345")

    assert accept_code(invitee_client, typed_code).status_code == 200


def test_invite_admits_one_person(album, invitee_client):
    code = create_invite(album).code
    accept_code(create_api_client(create_user()), code)

    assert accept_code(invitee_client, code).json()["code"] == "invite_unavailable"


@pytest.mark.parametrize(("method", "suffix"), [("get", ""), ("post", "/accept")])
def test_every_unusable_code_gets_the_same_reply(album, invitee_client, method, suffix):
    codes = [
        "UNKNOWN2",
        "short%00",
        create_invite(album, status="used").code,
        create_invite(album, status="revoked").code,
        create_invite(album, expires_at=timezone.now()).code,
    ]

    send = getattr(invitee_client, method)
    responses = [send(f"/api/v1/invites/{code}{suffix}") for code in codes]

    assert {response.status_code for response in responses} == {404}
    assert len({response.content for response in responses}) == 1


def test_member_reopening_their_used_invite_gets_the_album(album, invitee_client):
    code = create_invite(album).code
    accept_code(invitee_client, code)

    assert invitee_client.get(f"/api/v1/invites/{code}").json()["is_member"] is True
    assert accept_code(invitee_client, code).json()["id"] == str(album.id)


def test_member_accepting_an_open_invite_leaves_it_open(album, member_client):
    response = accept_code(member_client, create_invite(album).code)

    assert (response.json()["id"], Invite.objects.get().status) == (str(album.id), "open")


def test_preview_names_the_album_and_does_not_join_it(album, invitee_client):
    response = invitee_client.get(f"/api/v1/invites/{create_invite(album).code}")

    assert response.json() == {
        "is_member": False,
        "album_name": "Family",
        "inviter_name": album.owner.display_name,
        "member_count": 1,
    }
    assert album.memberships.count() == 1


def test_list_holds_only_invites_that_still_work(album, owner_client):
    open_invite = create_invite(album)
    create_invite(album, status="used")
    create_invite(album, expires_at=timezone.now())

    invites = owner_client.get(f"{get_album_path(album)}/invites").json()

    assert [invite["code"] for invite in invites] == [open_invite.code]


def test_revoked_invite_cannot_be_accepted(album, owner_client, invitee_client):
    code = create_invite(album).code

    owner_client.delete(f"{get_album_path(album)}/invites/{code}")

    assert accept_code(invitee_client, code).status_code == 404


def test_full_album_refuses_a_21st_member_and_keeps_the_invite(album, invitee_client):
    code = create_invite(album).code
    fill_album(album)

    response = accept_code(invitee_client, code)

    assert (response.json()["code"], Invite.objects.get().status) == ("album_full", "open")


def test_full_album_refuses_a_new_invite(album, owner_client):
    fill_album(album)

    assert post_invite(owner_client, album).json()["code"] == "album_full"


def test_open_invites_are_limited(album, owner_client):
    for _ in range(MAX_OPEN_INVITE_COUNT):
        create_invite(album)

    assert post_invite(owner_client, album).json()["code"] == "too_many_invites"


def test_invite_creation_is_rate_limited(album, owner_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"invite_creation": (1, timedelta(hours=1))}

    assert [post_invite(owner_client, album).status_code for _ in range(2)] == [201, 429]


def test_ten_failures_refuse_even_a_valid_code(album, invitee_client):
    for _ in range(5):
        invitee_client.get("/api/v1/invites/UNKNOWN2")
        accept_code(invitee_client, "UNKNOWN2")

    assert accept_code(invitee_client, create_invite(album).code).status_code == 429


def test_valid_codes_do_not_count_as_failures(album, invitee_client):
    path = f"/api/v1/invites/{create_invite(album).code}"

    assert {invitee_client.get(path).status_code for _ in range(12)} == {200}
