from datetime import date

from accounts.models import Plan
from albums.models import Comment
from entries.models import Entry
from tests.factories.accounts import create_api_client, create_user
from tests.factories.albums import (
    create_card,
    create_comment,
    create_member,
    get_album_path,
    get_card_path,
)
from tests.factories.entries import create_drawing_entry, create_ready_entry


def post_batch(client, album, entries):
    entry_ids = [entry.id for entry in entries]
    return client.post(f"{get_album_path(album)}/cards/batch", {"entry_ids": entry_ids})


def list_cards(client, album):
    return client.get(f"{get_album_path(album)}/cards").json()["results"]


def test_member_sees_only_the_public_fields_of_a_card(album, member, owner_client):
    create_card(album, author=member)

    [card] = list_cards(owner_client, album)

    assert card["author"] == {"id": str(member.id), "display_name": "Jo"}
    assert set(card) == {
        *("entry_id", "title", "date", "image_url", "thumbnail_url"),
        *("author", "added_at", "comment_count", "last_comment_at"),
    }


def test_card_image_is_privately_cacheable(album, member_client):
    create_card(album)
    [card] = list_cards(member_client, album)

    response = member_client.get(card["image_url"])

    assert response["Content-Type"].startswith("image/")
    assert response["Cache-Control"].startswith("private")


def test_member_cannot_load_an_older_version(album, member_client):
    card = create_card(album, redraws_used=1)
    older_version = card.entry.versions.get(index=0)

    response = member_client.get(f"{get_card_path(card)}/versions/{older_version.id}/image")

    assert response.status_code == 404


def test_member_cannot_read_the_entry_behind_a_card(album, member_client):
    card = create_card(album)

    assert member_client.get(f"/api/v1/entries/{card.entry_id}").status_code == 404


def test_export_is_watermarked_by_the_requesters_plan(album):
    author = create_member(album, plan=Plan.PREMIUM)
    card = create_card(album, author=author)
    path = f"{get_card_path(card)}/export?size=print"
    author_export = create_api_client(author).get(path).content

    subscriber_export = create_api_client(create_member(album, plan=Plan.BASIC)).get(path).content
    planless_export = create_api_client(create_member(album)).get(path).content

    assert subscriber_export == author_export != planless_export


def test_adding_a_card_twice_keeps_one(album, owner_client):
    body = {"entry_id": create_ready_entry(owner=album.owner).id}

    owner_client.post(f"{get_album_path(album)}/cards", body)
    response = owner_client.post(f"{get_album_path(album)}/cards", body)

    assert (response.status_code, album.cards.count()) == (201, 1)


def test_unfinished_entry_cannot_be_added(album, owner_client):
    response = post_batch(owner_client, album, [create_drawing_entry(owner=album.owner)])

    assert (response.status_code, response.json()["code"]) == (409, "entry_not_ready")


def test_batch_is_listed_in_diary_order(album, owner_client):
    entries = [create_ready_entry(owner=album.owner, date=date(2027, 1, day)) for day in (2, 3, 1)]

    post_batch(owner_client, album, entries)

    dates = [card["date"] for card in list_cards(owner_client, album)]
    assert dates == ["2027-01-03", "2027-01-02", "2027-01-01"]


def test_batch_with_someone_elses_entry_adds_nothing(album, owner_client):
    entries = [create_ready_entry(owner=album.owner), create_ready_entry(owner=create_user())]

    response = post_batch(owner_client, album, entries)

    assert (response.status_code, album.cards.count()) == (404, 0)


def test_available_entries_are_finished_and_not_in_the_album(album, owner_client):
    create_card(album)
    create_drawing_entry(owner=album.owner)
    available_entry = create_ready_entry(owner=album.owner)

    entries = owner_client.get(f"{get_album_path(album)}/available-entries").json()["results"]

    assert [entry["entry_id"] for entry in entries] == [str(available_entry.id)]


def test_pages_cover_every_card_once(album, owner_client):
    for title in "ABC":
        create_card(album, title=title)

    first_page = owner_client.get(f"{get_album_path(album)}/cards?page_size=2").json()
    last_page = owner_client.get(first_page["next"]).json()

    titles = [card["title"] for card in first_page["results"] + last_page["results"]]
    assert (titles, last_page["next"]) == (["C", "B", "A"], None)


def test_author_removes_their_own_card(album, member, member_client):
    member_client.delete(get_card_path(create_card(album, author=member)))

    assert album.cards.count() == 0


def test_owner_removing_a_commented_card_keeps_the_members_entry(album, member, owner_client):
    card = create_card(album, author=member)
    create_comment(card)

    owner_client.delete(get_card_path(card))

    assert (album.cards.count(), Comment.objects.count()) == (0, 0)
    assert Entry.objects.filter(id=card.entry_id, owner=member).exists()


def test_last_comment_at_skips_the_requesters_own_comments(album, owner_client):
    create_comment(create_card(album))

    [card] = list_cards(owner_client, album)

    assert (card["comment_count"], card["last_comment_at"]) == (1, None)
