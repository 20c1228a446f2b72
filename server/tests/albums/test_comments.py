from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from albums.models import Comment
from tests.factories.albums import create_album, create_card, create_comment, get_card_path


@pytest.fixture
def card(album):
    return create_card(album)


def post_comment(client, card, *, text, comment_id=None):
    return client.post(
        f"{get_card_path(card)}/comments", {"id": comment_id or uuid4(), "text": text}
    )


def list_comment_texts(client, card):
    comments = client.get(f"{get_card_path(card)}/comments").json()["results"]
    return [comment["text"] for comment in comments]


def test_comments_are_listed_newest_first_and_unchanged(card, owner_client, member_client):
    post_comment(owner_client, card, text="산책 🐶 <b>&")
    post_comment(member_client, card, text="שלום\n123!")

    assert list_comment_texts(owner_client, card) == ["שלום\n123!", "산책 🐶 <b>&"]


def test_resent_comment_is_stored_once(card, member_client):
    comment_id = uuid4()

    post_comment(member_client, card, text="Hi", comment_id=comment_id)
    response = post_comment(member_client, card, text="Hi", comment_id=comment_id)

    assert (response.status_code, Comment.objects.count()) == (201, 1)


@pytest.mark.parametrize(("text", "error_code"), [(" \n", "blank"), ("a" * 301, "max_length")])
def test_invalid_text_is_refused(card, member_client, text, error_code):
    response = post_comment(member_client, card, text=text)

    assert (response.status_code, response.json()["fields"]) == (400, {"text": [error_code]})


def test_comment_belongs_to_a_card_in_one_album(card, owner_client):
    other_album = create_album(owner=card.added_by)
    other_card = other_album.cards.create(entry=card.entry, added_by=card.added_by)

    post_comment(owner_client, card, text="Hi")

    assert list_comment_texts(owner_client, other_card) == []


def test_author_deletes_their_own_comment(card, member, member_client):
    comment = create_comment(card, author=member)

    member_client.delete(f"{get_card_path(card)}/comments/{comment.id}")

    assert list_comment_texts(member_client, card) == []


def test_owner_cannot_delete_a_comment_of_another_album_through_their_own(card, owner_client):
    other_comment = create_comment(create_card(create_album()))

    response = owner_client.delete(f"{get_card_path(card)}/comments/{other_comment.id}")

    assert response.status_code == 404


def test_comments_are_rate_limited(card, member_client, settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"comment": (1, timedelta(hours=1))}

    with time_machine.travel(timezone.now(), tick=False):
        statuses = [post_comment(member_client, card, text="Hi").status_code for _ in range(2)]

    assert statuses == [201, 429]
