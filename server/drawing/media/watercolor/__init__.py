"""Watercolor: light washes, then glazes and dark details, all added up in optical density."""

from drawing.config import StyleConfig
from drawing.fields import FloatArray
from drawing.media.watercolor.dabs import paint_dabs
from drawing.media.watercolor.drying import dry_painting
from drawing.media.watercolor.effects import paint_drips, paint_splatter, sprinkle_salt
from drawing.media.watercolor.glazes import paint_glazes
from drawing.media.watercolor.linework import (
    build_decoration_shapes,
    build_hatching_shapes,
    build_outline_shapes,
    build_strand_shapes,
    paint_dark_details,
)
from drawing.media.watercolor.painting import Painting
from drawing.media.watercolor.skin import paint_skin_glazes, refine_likeness
from drawing.media.watercolor.technique import TECHNIQUES
from drawing.media.watercolor.washes import (
    compute_wash_border,
    paint_backdrop,
    paint_head_wash,
    paint_region_washes,
    paint_subject_wash,
)
from drawing.painting.finishing import FeatureStyle, draw_features, match_skin_tones
from drawing.painting.outlines import trace_outlines
from drawing.painting.overlay import Grain, paint_grainy_shapes
from drawing.painting.reference import prepare_reference
from drawing.scene import Scene

__all__ = ["TECHNIQUES", "render"]

LINE_GRAIN = Grain(dropout=0.4, edge_roughness=0.35)
DECORATION_GRAIN = Grain(dropout=0.3, edge_roughness=0.5)
FEATURE_STYLE = FeatureStyle(
    line_grain=Grain(dropout=0.14, edge_roughness=0),
    tint_grain=Grain(dropout=0.3, edge_roughness=0),
    tint_softness=0.022,
    line_scale=1.05,
)


def apply_pigment(painting: Painting, border: FloatArray) -> None:
    """Paint from light to dark, within the signed distance border."""
    paint_backdrop(painting)
    if painting.technique.dab_radius:
        paint_subject_wash(painting, border)
        paint_dabs(painting, border)
    else:
        paint_region_washes(painting, border)
    paint_head_wash(painting, border)
    paint_glazes(painting, border)
    paint_skin_glazes(painting)
    refine_likeness(painting)
    paint_dark_details(painting)
    paint_drips(painting, border)
    paint_splatter(painting)
    sprinkle_salt(painting)


def render(scene: Scene, config: StyleConfig) -> FloatArray:
    technique = TECHNIQUES[config.technique]
    reference = prepare_reference(scene, config, technique.layout)
    lines = trace_outlines(reference, technique.outline)
    painting = Painting(reference, technique)
    border = compute_wash_border(painting)
    apply_pigment(painting, border)

    canvas, height = dry_painting(painting, border), painting.sheet.height
    match_skin_tones(canvas, reference)
    strokes = build_strand_shapes(painting) + build_hatching_shapes(painting)
    strokes += build_outline_shapes(painting, lines)
    paint_grainy_shapes(canvas, strokes, height, LINE_GRAIN)
    draw_features(canvas, reference, FEATURE_STYLE)
    paint_grainy_shapes(canvas, build_decoration_shapes(painting), height, DECORATION_GRAIN)
    return canvas
