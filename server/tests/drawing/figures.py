"""A synthetic half-length figure whose matte and landmarks are known, so no network judges it."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path

import cv2
import numpy as np

from drawing import face_mesh
from drawing.analysis.result import Face, PhotoAnalysis
from drawing.composition.people import sample_cheeks
from drawing.tools.photos import analyze_file

PHOTO_DIRECTORY = Path(__file__).resolve().parents[3] / "dev" / "photos"
PHOTO_SIZE = (1500, 1100)
FACE_HEIGHT = 230
FACE_TOP = 230

SKIN_TONES = {"dark": (92, 58, 42), "medium": (176, 122, 88), "light": (238, 196, 170)}
WALL = (178, 205, 214)
FLOOR = (120, 150, 110)
WINDOW = (250, 250, 248)
BLACK_HAIR = (34, 26, 24)
BLUE_SHIRT = (48, 92, 168)
BEIGE_SLEEVE = (222, 190, 156)
FUR = (196, 128, 56)
LIPS = (140, 62, 62)

# Offsets from the chin, in pixels of the photo.
SLEEVE_CENTER = (-20, 250)
PET_CENTER = (620, 260)


@dataclass(frozen=True)
class Figure:
    skin: tuple = SKIN_TONES["dark"]
    hair: tuple = BLACK_HAIR
    face_x: int = 750
    has_pet: bool = False
    is_mesh_reliable: bool = True
    shirt: tuple = BLUE_SHIRT
    has_shaded_face: bool = False
    """Whether only the cheeks and the nose are lit."""


@cache
def get_unit_mesh():
    """A real face's landmarks: upright, 1 high, and with the top of the forehead at the origin."""
    mesh = analyze_file(PHOTO_DIRECTORY / "portrait_astronaut.jpg").faces[0].mesh
    points = (mesh - mesh[face_mesh.FOREHEAD]) @ (1, 1j)
    points = 1j * points / points[face_mesh.CHIN]
    return np.column_stack([points.real, points.imag])


def fill_ellipse(layers, center, radii, color):
    """Paint the photo and set the mattes, which are the layers after it."""
    for layer in layers:
        value = color if layer.ndim == 3 else 1
        cv2.ellipse(layer, np.int32(center), radii, 0, 0, 360, value, -1)


def paint_surroundings():
    photo = np.full((*PHOTO_SIZE[::-1], 3), WALL, np.uint8)
    photo[820:] = FLOOR
    for left in range(30, PHOTO_SIZE[0], 150):
        photo[60:330, left : left + 100] = WINDOW
        photo[420:560, left : left + 70] = (200, 90, 110) if left % 300 == 30 else (226, 180, 70)
        photo[560:575, left - 20 : left + 110] = (90, 70, 60)
    return photo


def paint_face(photo, mesh, figure):
    cv2.fillConvexPoly(photo, cv2.convexHull(np.int32(mesh)), figure.skin)
    if figure.has_shaded_face:
        shadow = tuple(0.6 * value for value in figure.skin)
        cv2.fillConvexPoly(photo, cv2.convexHull(np.int32(mesh)), shadow)
        fill_ellipse([photo], sample_cheeks(mesh).mean(0), (85, 36), figure.skin)
    for upper, lower, brow in zip(
        face_mesh.UPPER_LIDS, face_mesh.LOWER_LIDS, face_mesh.UPPER_BROWS, strict=True
    ):
        eye = mesh[upper + lower].mean(0)
        fill_ellipse([photo], eye, (20, 9), WINDOW)
        fill_ellipse([photo], eye, (9, 9), BLACK_HAIR)
        cv2.polylines(photo, [np.int32(mesh[brow])], False, BLACK_HAIR, 6)
    cv2.fillPoly(photo, [np.int32(mesh[face_mesh.OUTER_LIPS])], LIPS)


def paint_pet(layers, center):
    fill_ellipse(layers, center + np.array([0, 210]), (130, 190), FUR)
    fill_ellipse(layers, center, (115, 100), FUR)
    for side in (-1, 1):
        fill_ellipse(layers, center + np.array([side * 105, -30]), (32, 70), (120, 70, 30))
        fill_ellipse(layers[:1], center + np.array([side * 42, -20]), (13, 13), BLACK_HAIR)
    fill_ellipse(layers[:1], center + np.array([0, 30]), (20, 14), BLACK_HAIR)


@cache
def create_analysis(figure):
    mesh = get_unit_mesh() * FACE_HEIGHT + (figure.face_x, FACE_TOP)
    chin = mesh[face_mesh.CHIN]
    photo = paint_surroundings()
    subject, people = np.zeros((2, *photo.shape[:2]), np.float32)
    layers = [photo, subject, people]
    fill_ellipse(layers, chin + np.array([0, -165]), (140, 150), figure.hair)
    fill_ellipse(layers, chin + np.array([0, 480]), (270, 440), figure.shirt)
    fill_ellipse(layers, chin + np.array([0, 5]), (52, 75), figure.skin)
    fill_ellipse(layers, chin + SLEEVE_CENTER, (190, 55), BEIGE_SLEEVE)
    paint_face(photo, mesh, figure)
    if figure.has_pet:
        paint_pet(layers[:2], chin + PET_CENTER)
    noise = np.random.default_rng(0).integers(-3, 4, (*photo.shape[:2], 1))
    photo = np.uint8(np.clip(cv2.GaussianBlur(photo, (0, 0), 1.2) + noise, 0, 255))
    return PhotoAnalysis(photo, subject, people, [Face(mesh, figure.is_mesh_reliable)])


def locate_on_card(scene, offset):
    """Return the output pixel of an offset from the chin, as a list of one point."""
    person = scene.people[0]
    return person.mesh[[face_mesh.CHIN]] + np.array(offset) * person.size / FACE_HEIGHT
