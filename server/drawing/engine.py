"""The engine's entry point: a photo and a style in, a drawing out."""

import ctypes
from collections.abc import Callable

import cv2
import numpy as np
from PIL import Image
from threadpoolctl import threadpool_limits

from drawing.analysis import PhotoAnalysis, analyze_photo
from drawing.catalog import STYLES, get_style
from drawing.composition import compose_scene
from drawing.config import DrawingResult, RedrawNote, Stage, StyleConfig
from drawing.fields import convert_to_bytes
from drawing.grading import grade_drawing
from drawing.illustration.materials import Material, get_texture
from drawing.media import get_framing, get_medium
from drawing.networks import load_networks
from drawing.photo import load_photo
from drawing.redraw import apply_redraw_note
from drawing.safety import check_content_safety
from drawing.scene import Scene

# One style of every family, and any other that is needed to call every Numba kernel.
WARM_UP_STYLE_IDS = (
    "soft_wash",
    "velvet_pastel",
    "crayon_box",
    "diary_pen",
    "torn_washi",
    "die_cut",
    "garden_wreath",
)

# Each worker process draws on one core; more processes, not threads, use the others.
cv2.setNumThreads(1)
threadpool_limits(1)
# OpenCV warns about an unused option every time that it creates the face detector.
cv2.utils.logging.setLogLevel(cv2.utils.logging.LOG_LEVEL_ERROR)


def draw_image(
    photo: Image.Image,
    style: StyleConfig,
    note: RedrawNote | None = None,
    *,
    on_stage: Callable[[Stage], None] | None = None,
) -> DrawingResult:
    """Draw photo, a result of load_photo, at 1100 x 1400. Raises UnsafePhotoError.

    For a redraw, style is the previous version's config. on_stage is called as each stage starts.
    """
    report_stage = on_stage or (lambda stage: None)
    config = style if note is None else apply_redraw_note(style, note)
    rgb = np.asarray(photo)
    report_stage(Stage.CHECKING)
    release_free_memory()
    check_content_safety(rgb)
    report_stage(Stage.ANALYZING)
    analysis = analyze_photo(rgb)
    report_stage(Stage.COMPOSING)
    scene = compose_style(analysis, config)
    del rgb, analysis  # Rendering is when the process needs the most memory.
    report_stage(Stage.RENDERING)
    return DrawingResult(render_scene(scene, config), config)


def release_free_memory() -> None:
    """Return the heap's free pages to the system, or fragmentation grows a long-lived worker."""
    # Only glibc keeps these pages, and only glibc has this function.
    if malloc_trim := getattr(ctypes.CDLL(None), "malloc_trim", None):
        malloc_trim(0)


def compose_style(analysis: PhotoAnalysis, config: StyleConfig) -> Scene:
    return compose_scene(analysis, config, get_framing(config))


def render_scene(scene: Scene, config: StyleConfig) -> Image.Image:
    rgb = get_medium(config.family).render(scene, config).astype(np.float32, copy=False)
    return Image.fromarray(convert_to_bytes(grade_drawing(rgb, config, scene)))


def warm_up() -> None:
    """Load the models, compile the kernels and build the textures before the first drawing."""
    load_networks()
    for material in Material:
        get_texture(material)
    with STYLES[0].sample_path.open("rb") as file:
        analysis = analyze_photo(np.asarray(load_photo(file)))
    for style_id in WARM_UP_STYLE_IDS:
        config = get_style(style_id).config
        render_scene(compose_style(analysis, config), config)
