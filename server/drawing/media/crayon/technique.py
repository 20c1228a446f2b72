"""The ways of working in crayon that a StyleConfig can name."""

from dataclasses import dataclass

from drawing.painting.border import Border
from drawing.painting.outlines import Outline
from drawing.painting.reference import Layout
from drawing.painting.surroundings import Tint
from drawing.wax.deposition import Material
from drawing.wax.scribbles import Scribble

WAX = Material(opacity=0.92, transparency=0.25, streak=0.17, transition=0.5, shade_jitter=0.04)


@dataclass(frozen=True)
class CrayonTechnique:
    scribble: Scribble
    """The stroke on the subject. The background's is background_scale times as broad."""
    outline: Outline
    layout: Layout
    material: Material = WAX
    pressure: float = 0.96
    background_scale: float = 1.25
    background_pressure: float = 0.84
    saturation: float = 1.4
    overshoot: float = 4.0
    """How far the coloring strays over the subject's edge, in pixels."""
    loop_radius: float = 0.0
    has_cross_hatching: bool = False
    """Whether a neighboring color is hatched across the first one."""
    has_shading: bool = False
    """Whether the photo's shadows are scribbled over the flat colors."""


TECHNIQUES = {
    "classic": CrayonTechnique(
        scribble=Scribble(radius=12, half_length=130, row_count=30, spacing=1.6),
        outline=Outline(width=15, length=7000, wobble=2.6, stroke_length=380, smoothing=9),
        layout=Layout(Border(margin=50), is_flat=True, backdrop_colors="66b9ec"),
    ),
    "zigzag": CrayonTechnique(
        scribble=Scribble(radius=9, half_length=190, row_count=40, spacing=2.5),
        outline=Outline(width=12, length=3000, wobble=4.5, stroke_length=300, smoothing=13),
        layout=Layout(Border(margin=60, irregularity=0.25), is_flat=True, backdrop_colors="fbc21e"),
        pressure=1.05,
        background_scale=1.3,
        background_pressure=1.0,
        saturation=1.9,
        overshoot=16,
    ),
    "coloring_book": CrayonTechnique(
        scribble=Scribble(radius=9, half_length=70, row_count=24, spacing=1.25),
        outline=Outline(
            width=10,
            length=9000,
            color="17151a",
            wobble=0.3,
            stroke_length=2000,
            smoothing=8,
        ),
        layout=Layout(
            Border(margin=45, roundness=0.5, irregularity=0.02),
            is_flat=True,
            backdrop_colors="f27ca3 fbe78f",
        ),
        material=WAX._replace(transition=0.75),
        pressure=0.66,
        background_scale=1.0,
        background_pressure=0.62,
        overshoot=0,
    ),
    "doodle": CrayonTechnique(
        scribble=Scribble(radius=7, half_length=110, row_count=30, spacing=2.7),
        outline=Outline(width=10, length=7000, color="2446b4", wobble=3, smoothing=9),
        layout=Layout(Border(margin=105, irregularity=0.2), is_flat=True, backdrop_colors="f8a9c2"),
        pressure=0.78,
        background_pressure=0.6,
        overshoot=9,
    ),
    "loops": CrayonTechnique(
        scribble=Scribble(radius=5, half_length=200, row_count=30, spacing=7),
        outline=Outline(width=11, length=3500, color="6a3a9c", wobble=2.5, smoothing=9),
        layout=Layout(
            Border(margin=75, roundness=3),
            is_flat=True,
            backdrop_colors="59c4b4",
            tint=Tint("f58fb8 6fd0c0 fbd95a b49be8", strength=0.85, softness=1),
        ),
        pressure=0.92,
        background_scale=1.35,
        background_pressure=0.9,
        saturation=1.7,
        loop_radius=21,
    ),
    "rubbing": CrayonTechnique(
        scribble=Scribble(radius=27, half_length=170, row_count=14, spacing=1.55),
        outline=Outline(width=9, length=2500, opacity=0.75),
        layout=Layout(
            Border(margin=75, roundness=0.4),
            is_flat=True,
            backdrop_colors="f2a03d",
            tint=Tint("f0a838 e07a3a d8c050", strength=0.72, softness=1),
        ),
        material=WAX._replace(transition=0.9, streak=0.1, opacity=0.8, transparency=0.5),
        pressure=0.8,
        background_scale=1.6,
        background_pressure=0.68,
        overshoot=0,
        has_shading=True,
    ),
    "bright": CrayonTechnique(
        scribble=Scribble(radius=10, half_length=110, row_count=30, spacing=1.5),
        outline=Outline(width=12, length=5000, wobble=2.4, smoothing=9),
        layout=Layout(Border(margin=70), is_flat=True, backdrop_colors="3556b8"),
        pressure=1.08,
        background_pressure=0.7,
        saturation=1.7,
    ),
    "cross_hatch": CrayonTechnique(
        scribble=Scribble(radius=7, half_length=220, row_count=50, spacing=3.3),
        outline=Outline(width=10, length=7000, color="4a2c22", wobble=1.8, smoothing=6),
        layout=Layout(
            Border(margin=40, roundness=0.5),
            is_flat=True,
            backdrop_colors="e88a2e",
            tint=Tint("4fb0a8 e8b84a", strength=0.7, softness=1),
        ),
        pressure=0.95,
        background_scale=1.35,
        background_pressure=0.85,
        has_cross_hatching=True,
    ),
}
