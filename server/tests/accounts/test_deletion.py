import pytest
from django.apps import apps
from rest_framework.test import APIClient

from accounts.models import Plan, User
from albums.models import Album, AlbumCard, Comment, Membership
from common.files import delete_due_files
from tests.factories.accounts import (
    PASSWORD,
    create_api_client,
    create_bearer_client,
    create_guest,
    create_tokens,
    create_user,
)
from tests.factories.entries import create_custom_style, create_drawing_entry, create_ready_entry

pytestmark = pytest.mark.django_db

USER_DATA_APPS = ["accounts", "billing", "entries", "albums"]


def delete_account(user, password=PASSWORD):
    return create_api_client(user).delete("/api/v1/me", {"password": password})


def add_commented_card(album, entry):
    Membership.objects.create(album=album, user=entry.owner)
    card = AlbumCard.objects.create(album=album, entry=entry, added_by=entry.owner)
    Comment.objects.create(album=album, card=card, author=entry.owner, text="Hello")


def create_user_with_data():
    user = create_user(plan=Plan.PREMIUM)
    create_api_client(user).post("/api/v1/me/entitlement", {"receipt": "fake:premium:first"})
    APIClient().post("/api/v1/auth/reset-code", {"email": user.email})
    user.usages.create(period_start=user.period_start, entries_used=1)
    create_drawing_entry(owner=user)
    entry = create_ready_entry(
        owner=user, redraws_used=2, custom_style=create_custom_style(owner=user)
    )
    add_commented_card(Album.objects.create(owner=user, name="Family"), entry)
    return user


def test_deletion_leaves_no_row():
    delete_account(create_user_with_data())

    models = [apps.get_model("styles.CustomStyle")]
    models += [model for name in USER_DATA_APPS for model in apps.get_app_config(name).get_models()]
    assert [model.__name__ for model in models if model.objects.exists()] == []


def test_deletion_removes_own_files_only(list_stored_keys):
    create_ready_entry()
    expected_keys = list_stored_keys()

    delete_account(create_user_with_data())
    delete_due_files()

    assert list_stored_keys() == expected_keys


def test_deletion_removes_cards_and_comments_from_other_album():
    album = Album.objects.create(owner=create_user(), name="Friends")
    entry = create_ready_entry()
    add_commented_card(album, entry)

    delete_account(entry.owner)

    album.refresh_from_db()
    assert (album.cards.count(), album.comments.count()) == (0, 0)


def test_deletion_keeps_entries_that_members_added():
    album = Album.objects.create(owner=create_user(), name="Friends")
    entry = create_ready_entry()
    add_commented_card(album, entry)

    delete_account(album.owner)

    assert create_api_client(entry.owner).get(f"/api/v1/entries/{entry.id}").status_code == 200


def test_deletion_revokes_tokens_of_other_device():
    user = create_user()
    tokens = create_tokens(user)

    delete_account(user)

    me = create_bearer_client(tokens.access).get("/api/v1/me")
    refresh = APIClient().post("/api/v1/auth/refresh", {"refresh": tokens.refresh})
    assert (me.status_code, refresh.status_code) == (401, 401)


@pytest.mark.parametrize("password", ["", "wrong"])
def test_deletion_requires_password(password):
    user = create_user()

    response = delete_account(user, password)

    assert response.json()["fields"] == {"password": ["incorrect_password"]}
    assert User.objects.filter(id=user.id).exists()


def test_guest_is_deleted_without_password():
    create_api_client(create_guest()).delete("/api/v1/me")

    assert not User.objects.exists()
