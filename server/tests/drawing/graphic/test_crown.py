from dataclasses import replace

import numpy as np

from drawing.crown import restore_crowns
from tests.drawing.graphic.scenes import get_scene


def cut_above(scene, row):
    """Return scene as if the photo began at row."""
    is_kept = (np.arange(len(scene.coverage)) >= row)[:, None]
    people = [replace(person, hair_mask=person.hair_mask * is_kept) for person in scene.people]
    return replace(
        scene, coverage=scene.coverage * is_kept, subject=scene.subject * is_kept, people=people
    )


def get_top_row(mask):
    return (mask > 0.5).any(1).argmax()


def test_cut_hair_gets_a_crown_above_the_photo():
    row = get_top_row(get_scene().hair_mask) + 25

    restored = restore_crowns(cut_above(get_scene(), row))

    assert get_top_row(restored.subject * restored.hair_mask) < row - 10


def test_complete_hair_is_left_alone():
    row = get_top_row(get_scene().hair_mask) - 15
    scene = cut_above(get_scene(), row)

    assert restore_crowns(scene) is scene
