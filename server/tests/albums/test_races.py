import time
from threading import Event

import pytest

from albums.limits import MAX_MEMBER_COUNT
from albums.services import cards, invites
from tests.concurrency import send_concurrently
from tests.factories.accounts import PASSWORD, create_api_client, create_user
from tests.factories.albums import create_invite, create_member, get_album_path
from tests.factories.entries import create_ready_entry

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 4
RACE_WINDOW_SECONDS = 0.2


def add_delay(function):
    def call_and_sleep(**kwargs):
        result = function(**kwargs)
        time.sleep(RACE_WINDOW_SECONDS)
        return result

    return call_and_sleep


@pytest.fixture(autouse=True)
def widen_race_window(monkeypatch):
    """Pause between each check and its write, so that a missing lock fails these tests."""
    monkeypatch.setattr(invites, "check_invite_usable", add_delay(invites.check_invite_usable))
    monkeypatch.setattr(cards, "lock_membership", add_delay(cards.lock_membership))


def build_acceptance(code, *, user=None):
    client = create_api_client(user or create_user())
    return lambda: client.post(f"/api/v1/invites/{code}/accept")


def test_race_for_one_invite_admits_one_person(album):
    code = create_invite(album).code

    statuses = send_concurrently([build_acceptance(code) for _ in range(REQUEST_COUNT)])

    assert (statuses, album.memberships.count()) == ([200, 404, 404, 404], 2)


def test_race_to_be_the_twentieth_member_admits_one_person(album):
    for _ in range(MAX_MEMBER_COUNT - 2):
        create_member(album)
    codes = [create_invite(album).code for _ in range(REQUEST_COUNT)]

    statuses = send_concurrently([build_acceptance(code) for code in codes])

    assert (statuses, album.memberships.count()) == ([200, 409, 409, 409], MAX_MEMBER_COUNT)


def test_one_person_accepting_twice_at_once_joins_once(album):
    user, code = create_user(), create_invite(album).code

    statuses = send_concurrently([build_acceptance(code, user=user) for _ in range(2)])

    assert (statuses, album.memberships.count()) == ([200, 200], 2)


def test_card_added_during_removal_does_not_remain(album, member, owner_client, member_client):
    body = {"entry_id": create_ready_entry(owner=member).id}

    send_concurrently(
        [
            lambda: member_client.post(f"{get_album_path(album)}/cards", body),
            lambda: owner_client.delete(f"{get_album_path(album)}/members/{member.id}"),
        ]
    )

    assert (album.memberships.count(), album.cards.count()) == (1, 0)


@pytest.mark.parametrize("deleted_role", ["owner", "member"])
def test_account_is_deleted_while_a_card_is_being_added(
    album, member, member_client, monkeypatch, deleted_role
):
    deleted_user = album.memberships.get(role=deleted_role).user
    deleting_client = create_api_client(deleted_user)
    body = {"entry_ids": [create_ready_entry(owner=member).id]}
    card_inserted = Event()

    def pause_before_commit(album_id):
        card_inserted.set()
        time.sleep(RACE_WINDOW_SECONDS)

    def delete_account():
        card_inserted.wait(timeout=30)
        return deleting_client.delete("/api/v1/me", {"password": PASSWORD})

    monkeypatch.setattr(cards, "publish_album_change", pause_before_commit)

    statuses = send_concurrently(
        [lambda: member_client.post(f"{get_album_path(album)}/cards/batch", body), delete_account]
    )

    assert statuses == [204, 204]
