"""A few weeks of diary for each test login, drawn by the real engine, and a shared album."""

from datetime import date, timedelta
from itertools import cycle
from typing import NamedTuple
from uuid import uuid4

from django.db import transaction

from accounts.models import Plan, User
from albums.services.albums import create_album
from albums.services.cards import add_cards
from albums.services.comments import create_comment
from albums.services.invites import accept_invite, create_invite
from dev.sample_entries import PHOTO_DIRECTORY, SampleEntry, StoredDrawing, insert_entries
from drawing.catalog import STYLES
from drawing.config import Family
from drawing.photo import load_photo
from entries.admission import store_photo
from entries.models import Entry, Usage
from entries.versions import store_version_files


class Day(NamedTuple):
    days_ago: int
    plan: Plan
    photo_name: str
    family: Family
    title: str


DAYS = [
    Day(1, Plan.PREMIUM, "dog_golden_retriever", Family.WATERCOLOR, "Biscuit found the sun"),
    Day(2, Plan.PREMIUM, "pancakes", Family.CRAYON, "Slow breakfast"),
    Day(3, Plan.PREMIUM, "street_old_town", Family.LINE_ART, "The long way home"),
    Day(5, Plan.PREMIUM, "flower_sunflower", Family.OIL_PASTEL, ""),
    Day(6, Plan.PREMIUM, "cat_tabby_lying", Family.PETS, "Not moving today"),
    Day(8, Plan.PREMIUM, "hot_air_balloon", Family.COLLAGE, "Up before the alarm 🎈"),
    Day(11, Plan.PREMIUM, "parrot", Family.STICKERS, "He said hello back"),
    Day(13, Plan.PREMIUM, "mountain_path", Family.WATERCOLOR, "Almost at the top"),
    Day(16, Plan.PREMIUM, "coffee_cup", Family.OIL_PASTEL, "오늘의 커피"),
    Day(19, Plan.PREMIUM, "bridge_over_water", Family.CRAYON, "Café by the bridge"),
    Day(23, Plan.PREMIUM, "beach_cocktail", Family.WATERCOLOR, "Last day of the holiday"),
    Day(365, Plan.PREMIUM, "flower_sunflower", Family.WATERCOLOR, "The first one bloomed"),
    Day(2, Plan.BASIC, "mountain_path", Family.OIL_PASTEL, "Worth the climb"),
    Day(7, Plan.BASIC, "coffee_cup", Family.WATERCOLOR, "Second cup"),
    Day(14, Plan.BASIC, "parrot", Family.CRAYON, ""),
    Day(21, Plan.BASIC, "dog_golden_retriever", Family.PETS, "Dog-sitting"),
    Day(4, Plan.NONE, "cat_tabby_lying", Family.WATERCOLOR, "My first drawing"),
]


def seed_diaries(users: dict[Plan, User]) -> None:
    """Do nothing once a test login has an entry, so that later starts cost no drawing."""
    if Entry.objects.filter(owner__in=users.values()).exists():
        return
    drawings = draw_days()
    with transaction.atomic():
        for day, drawing in zip(DAYS, drawings, strict=True):
            sample = SampleEntry(date.today() - timedelta(days=day.days_ago), day.title)
            insert_entries(users[day.plan], [sample], [drawing])
        record_usage(users[Plan.BASIC])
        record_usage(users[Plan.PREMIUM])
        seed_album(owner=users[Plan.PREMIUM], member=users[Plan.BASIC])


def draw_days() -> list[StoredDrawing]:
    # Importing the engine takes seconds, which only the first start should spend.
    from drawing.engine import draw_image

    styles_by_family = {
        family: cycle([style for style in STYLES if style.family == family]) for family in Family
    }
    drawings = []
    for day in DAYS:
        style = next(styles_by_family[day.family])
        with (PHOTO_DIRECTORY / f"{day.photo_name}.jpg").open("rb") as photo_file:
            version = store_version_files(draw_image(load_photo(photo_file), style.config))
            drawings.append(StoredDrawing(style.id, store_photo(photo_file), version))
    return drawings


def record_usage(user: User) -> None:
    assert user.period_start is not None
    entry_count = user.entries.filter(date__gte=user.period_start).count()
    Usage.objects.update_or_create(
        user=user, period_start=user.period_start, defaults={"entries_used": entry_count}
    )


def seed_album(*, owner: User, member: User) -> None:
    album = create_album(owner=owner, album_id=uuid4(), name="Little things")
    accept_invite(user=member, code=create_invite(user=owner, album_id=album.id).code)
    for user, card_count in ((member, 2), (owner, 5)):
        entry_ids = [entry.id for entry in user.entries.order_by("-date")[:card_count]]
        add_cards(user=user, album_id=album.id, entry_ids=entry_ids)
    create_comment(
        user=member,
        album_id=album.id,
        entry_id=owner.entries.latest("date").id,
        comment_id=uuid4(),
        text="This one belongs on the fridge.",
    )
