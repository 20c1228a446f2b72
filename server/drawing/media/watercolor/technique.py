"""The ways of working in watercolor that a StyleConfig can name."""

from dataclasses import dataclass, field

from drawing.media.watercolor.deposition import Brush
from drawing.painting.border import Border
from drawing.painting.outlines import Outline
from drawing.painting.reference import Layout
from drawing.painting.surroundings import Tint

PENCIL = Outline(width=2.2, length=8000, color="4d4650", opacity=0.5, wobble=1.5)


@dataclass(frozen=True)
class WashTechnique:
    layout: Layout = field(default_factory=Layout)
    brush: Brush = field(default_factory=Brush)
    outline: Outline = PENCIL
    wash_count: int = 70
    """Number of first washes at a detail of 0.5."""
    gap: float = 0.7
    """Mean inset of a first wash in pixels, which leaves paper between its neighbors."""
    highlight_threshold: float = 9
    """Lightness above the surroundings that stays bare paper."""
    glaze_thresholds: tuple[float, ...] = (0.13, 0.22, 0.34)
    """Missing density at which each of up to three glazes is applied."""
    background_density: float = 0.62
    subject_density: float = 0.9
    hue_variation: float = 0.12
    granulation: float = 0.085
    melting: float = 0.0
    """How far the background's colors run into each other, from 0 to 1."""
    bleeding: float = 0.0
    """How far the subject's colors run out of its edge, from 0 to 1."""
    has_hatching: bool = False
    """Whether the shadows are hatched with the outline's pen."""
    dab_radius: float = 0.0
    """When positive, separate dabs of this radius replace the first washes outside the skin."""
    splatter_count: int = 26
    drip_count: int = 0
    salt_count: int = 0


TECHNIQUES = {
    "classic": WashTechnique(),
    "wet_on_wet": WashTechnique(
        layout=Layout(
            Border(margin=95, irregularity=0.3, roundness=3),
            tint=Tint("f26a9a 46b8d8 fbc94a 8f7fe0", strength=0.45),
        ),
        brush=Brush(wobble=4, wetness=0.95, edge_darkening=1.1, turbulence=0.4),
        outline=Outline(width=1.8, length=3000, color="4d4650", opacity=0.3),
        wash_count=28,
        gap=-1.5,
        glaze_thresholds=(0.16, 0.32),
        background_density=0.72,
        hue_variation=0.26,
        granulation=0.13,
        melting=1.0,
        bleeding=1.0,
        splatter_count=170,
        drip_count=11,
    ),
    "ink_and_wash": WashTechnique(
        layout=Layout(Border(margin=75, background_reach=130)),
        brush=Brush(wobble=3.6, wetness=0.2, dryness=1.5),
        outline=Outline(width=6, length=13000, color="1d1a22", wobble=2, smoothing=3),
        wash_count=28,
        gap=3.6,
        highlight_threshold=8,
        glaze_thresholds=(0.2,),
        background_density=0.45,
        subject_density=0.6,
        has_hatching=True,
        splatter_count=14,
    ),
    "storybook": WashTechnique(
        layout=Layout(Border(margin=55), is_flat=True, backdrop_colors="bfe0d2"),
        brush=Brush(wobble=1.4, wetness=0.3, edge_darkening=0.8, turbulence=0.26),
        outline=Outline(width=4.4, length=4500, color="6b4636", opacity=0.85, smoothing=7),
        gap=0.4,
        glaze_thresholds=(),
        background_density=0.6,
        subject_density=0.74,
        splatter_count=0,
    ),
    "dabs": WashTechnique(
        layout=Layout(
            Border(margin=58, roundness=0.6), tint=Tint("6fcfc8 8fc3ee a9e0b0", strength=0.55)
        ),
        brush=Brush(wobble=0.9, wetness=0.0, edge_darkening=0.9, turbulence=0.2, dryness=0.4),
        outline=Outline(width=3.6, length=4000, color="33508f", opacity=0.75, stroke_length=140),
        glaze_thresholds=(0.45,),
        background_density=0.95,
        subject_density=0.95,
        dab_radius=21,
        splatter_count=0,
    ),
    "dry_brush": WashTechnique(
        layout=Layout(Border(margin=80, background_reach=90, irregularity=0.25)),
        brush=Brush(wobble=2.6, wetness=0.55, edge_darkening=0.5, turbulence=0.32, dryness=2.6),
        outline=Outline(width=11, length=4500, color="18151a", opacity=0.92, stroke_length=300),
        wash_count=26,
        gap=3,
        highlight_threshold=4,
        glaze_thresholds=(0.2, 0.38),
        background_density=0.35,
        subject_density=0.95,
        hue_variation=0.0,
        splatter_count=45,
    ),
    "gouache": WashTechnique(
        layout=Layout(
            Border(margin=60, roundness=0.4, irregularity=0.03),
            is_flat=True,
            backdrop_colors="e8695f",
        ),
        brush=Brush(wobble=1.0, wetness=0.0, edge_darkening=0.15, turbulence=0.08, dryness=0.8),
        outline=Outline(width=4.6, length=5000, opacity=0.9, smoothing=7),
        gap=-1.0,
        glaze_thresholds=(),
        background_density=1.0,
        subject_density=1.0,
        hue_variation=0.04,
        granulation=0.03,
        splatter_count=0,
    ),
    "salt": WashTechnique(
        layout=Layout(
            Border(margin=42, roundness=0, irregularity=0),
            backdrop_colors="33428f",
            tint=Tint("232f68 2f4f92 453578 1d5578", strength=0.9),
        ),
        brush=Brush(wobble=2, wetness=0.8, edge_darkening=0.9, turbulence=0.3),
        outline=Outline(width=4.6, length=5000, color="fbf6e4", opacity=0.9, is_light=True),
        wash_count=40,
        gap=-1.5,
        highlight_threshold=16,
        glaze_thresholds=(0.16, 0.32),
        background_density=0.95,
        subject_density=1.08,
        hue_variation=0.14,
        granulation=0.2,
        melting=0.6,
        splatter_count=0,
        salt_count=520,
    ),
}
