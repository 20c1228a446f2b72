"""The ways of working in oil pastel that a StyleConfig can name."""

from dataclasses import dataclass, field

from drawing.painting.border import Border
from drawing.painting.outlines import Outline
from drawing.painting.reference import Layout
from drawing.painting.surroundings import Tint
from drawing.wax.deposition import Material
from drawing.wax.scribbles import Scribble
from drawing.wax.skin import SkinStrokes

PASTEL = Material(opacity=0.9, transparency=0, streak=0.12, transition=0.36, shade_jitter=0.06)
SKIN = SkinStrokes(Scribble(radius=6, half_length=36, row_count=4, tolerance=9))


@dataclass(frozen=True)
class PastelTechnique:
    scribbles: tuple[Scribble, ...]
    """One for each layer, from the broadest to the finest."""
    outline: Outline
    layout: Layout = field(default_factory=Layout)
    material: Material = PASTEL
    skin: SkinStrokes = SKIN
    seed_spacing: float = 1.9
    """Distance between the starting points of scribbles, in radii."""
    pressure: float = 0.86
    underlayer: float = 0.1
    """Opacity of the color that is rubbed into the background before the first stroke."""
    subject_underlayer: float = 0.45
    stick_weight: float = 0.7
    """0 keeps the photo's colors, 1 uses only the sticks and their tints."""
    color_jitter: float = 4.5
    """Standard deviation in Lab units that is added before a stick is chosen."""
    saturation: float = 1.25
    refinement: float = 1.0
    """How readily later layers correct the first. Below 1, paper and broken color remain."""
    flow_weight: float = 2.0
    """How closely strokes follow the forms in the photo."""
    has_swirls: bool = False
    smudging: float = 0.0
    """Opacity of the blending with a finger, from 0 to 1."""
    relief: float = 0.07


TECHNIQUES = {
    "classic": PastelTechnique(
        scribbles=(
            Scribble(radius=11, half_length=77, row_count=11, max_overlap=0.65),
            Scribble(radius=7.5, half_length=38, row_count=3, max_overlap=0.5),
            Scribble(radius=4.8, half_length=22, row_count=2),
            Scribble(radius=3, half_length=12, row_count=1),
        ),
        outline=Outline(width=7.5, length=6000),
    ),
    "swirls": PastelTechnique(
        scribbles=(
            Scribble(
                radius=8.5,
                half_length=44,
                row_count=0,
                tolerance=28,
                flow_gain=1,
                angle_jitter=0.04,
            ),
            Scribble(radius=6, half_length=30, row_count=0, flow_gain=1, angle_jitter=0.04),
            Scribble(radius=3.6, half_length=15, row_count=1, flow_gain=0.7),
        ),
        outline=Outline(width=9, length=5000, color="1f2c66", stroke_length=150),
        layout=Layout(
            Border(margin=-30),
            backdrop_colors="f5c33b 2f62b8",
            tint=Tint("2f62b8 5b9bd8 274a9c f0cf55", strength=0.62),
        ),
        material=PASTEL._replace(opacity=1, shade_jitter=0.1),
        pressure=1.2,
        skin=SkinStrokes(
            Scribble(radius=5, half_length=20, row_count=0, flow_gain=0.8),
            pressure=1.2,
            color_jitter=4.5,
            flow_weight=6,
        ),
        seed_spacing=2.3,
        underlayer=0.9,
        stick_weight=0.9,
        color_jitter=13,
        saturation=1.5,
        refinement=0.75,
        has_swirls=True,
        relief=0.13,
    ),
    "sketch": PastelTechnique(
        scribbles=(
            Scribble(radius=7.5, half_length=85, row_count=14, spacing=2.8, flow_gain=0.1),
            Scribble(radius=4.4, half_length=36, row_count=5, spacing=2.6),
        ),
        outline=Outline(width=6, length=9000, color="35231f", wobble=2, stroke_length=160),
        layout=Layout(Border(margin=100, background_reach=70, irregularity=0.2, roundness=3)),
        material=PASTEL._replace(transition=0.5),
        pressure=0.76,
        underlayer=0,
        subject_underlayer=0.08,
        saturation=1.1,
        refinement=0.6,
        flow_weight=0.8,
    ),
    "neon": PastelTechnique(
        scribbles=(
            Scribble(radius=5.5, half_length=70, row_count=12, spacing=3.0, flow_gain=0.4),
            Scribble(radius=4.2, half_length=26, row_count=2, spacing=2.4),
        ),
        outline=Outline(
            width=12,
            length=12000,
            is_glowing=True,
            is_light=True,
            stroke_length=330,
            smoothing=7,
        ),
        layout=Layout(
            Border(margin=60, background_reach=160),
            backdrop_colors="7a3fb8",
            tint=Tint("5a2fa8 1f4fb0 a0288c", strength=0.85),
        ),
        pressure=0.7,
        underlayer=0,
        subject_underlayer=0.12,
        stick_weight=0.9,
        saturation=1.7,
        refinement=0.4,
    ),
    "dots": PastelTechnique(
        scribbles=(
            Scribble(radius=13, half_length=4, row_count=0, angle_jitter=0.6),
            Scribble(radius=9.5, half_length=3, row_count=0, angle_jitter=0.6),
            Scribble(radius=6, half_length=2, row_count=0, angle_jitter=0.6),
            Scribble(radius=3.6, half_length=2, row_count=0, angle_jitter=0.6),
        ),
        outline=Outline(width=6, length=3000, stroke_length=70),
        layout=Layout(
            Border(margin=50, roundness=0.3, irregularity=0.02),
            tint=Tint("a8d47a f6c0d0 9fd0ea", strength=0.58),
        ),
        material=PASTEL._replace(opacity=1),
        pressure=1.35,
        skin=SkinStrokes(
            Scribble(radius=5.5, half_length=2, row_count=0), pressure=1.35, color_jitter=4.5
        ),
        seed_spacing=1.45,
        underlayer=0.4,
        stick_weight=0.9,
        color_jitter=13,
        saturation=1.35,
        refinement=0.7,
    ),
    "poster": PastelTechnique(
        scribbles=(
            Scribble(radius=13, half_length=90, row_count=12, spacing=1.35, tolerance=6),
            Scribble(radius=6, half_length=30, row_count=4, tolerance=6),
            Scribble(radius=3.5, half_length=12, row_count=1, tolerance=6),
        ),
        outline=Outline(width=15, length=4500, color="1e1a22", stroke_length=420, smoothing=8),
        layout=Layout(Border(margin=-30), is_flat=True, backdrop_colors="f2622e fcc733"),
        pressure=1.08,
        underlayer=0.5,
        color_jitter=2.5,
        saturation=1.55,
        relief=0.1,
    ),
    "smudged": PastelTechnique(
        scribbles=(
            Scribble(radius=15, half_length=90, row_count=10, tolerance=8),
            Scribble(radius=7, half_length=30, row_count=4, tolerance=8),
        ),
        outline=Outline(width=6, length=3500, opacity=0.6, smoothing=8),
        layout=Layout(Border(margin=70, roundness=5), is_flat=True, backdrop_colors="c3b5ea"),
        underlayer=0.4,
        stick_weight=0.4,
        color_jitter=4,
        saturation=1.05,
        smudging=0.75,
        relief=0.03,
    ),
}
