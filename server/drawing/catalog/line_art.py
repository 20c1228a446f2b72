from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Palette, Paper

create_config = partial(StyleConfig, Family.LINE_ART)

STYLES: tuple[BuiltInStyle, ...] = (
    BuiltInStyle(
        id="diary_pen",
        name="Diary Pen",
        description="A fineliner doodle with loose marker color on grid paper.",
        config=create_config(
            "fineliner",
            paper=Paper.GRID,
            face_treatment=FaceTreatment.PICTURE_BOOK,
            decorations=(Decoration.SPARKLES, Decoration.HEARTS),
        ),
    ),
    BuiltInStyle(
        id="brush_ink",
        name="Brush Ink",
        description="Bold brush pen strokes and solid blacks in front of one spot of color.",
        config=create_config(
            "brush",
            paper=Paper.SMOOTH,
            background=Background.WASH,
            decorations=(Decoration.SPARKLES,),
        ),
    ),
    BuiltInStyle(
        id="graphite_sketch",
        name="Graphite Sketch",
        description="A soft gray pencil sketch with smudged, hatched shading.",
        config=create_config(
            "graphite",
            paper=Paper.COLD_PRESS,
            face_treatment=FaceTreatment.LIKENESS,
            background=Background.FADED,
            palette=Palette.MONOCHROME,
            detail=0.6,
        ),
    ),
    BuiltInStyle(
        id="ink_dots",
        name="Ink Dots",
        description="Pure black and white: clean ink outlines shaded with stippled dots.",
        config=create_config(
            "stipple",
            paper=Paper.SMOOTH,
            background=Background.SUNBURST,
            palette=Palette.MONOCHROME,
        ),
    ),
    BuiltInStyle(
        id="blue_ballpoint",
        name="Blue Ballpoint",
        description="A biro scribble in blue ballpoint on a lined notebook page.",
        config=create_config(
            "ballpoint",
            paper=Paper.LINED,
            face_treatment=FaceTreatment.LIKENESS,
            background=Background.PLAIN,
            decorations=(Decoration.STARS, Decoration.CLOUDS),
            palette=Palette.OCEAN,
        ),
    ),
    BuiltInStyle(
        id="chalkboard",
        name="Chalkboard",
        description="Dusty white and colored chalk on a café blackboard.",
        config=create_config(
            "chalk",
            paper=Paper.BLACK,
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.PLAIN,
            decorations=(Decoration.STARS, Decoration.LEAVES, Decoration.HEARTS),
            detail=0.4,
        ),
    ),
    BuiltInStyle(
        id="sunday_comic",
        name="Sunday Comic",
        description="A comic book panel with thick outlines, flat color and halftone.",
        config=create_config(
            "comic", paper=Paper.CREAM, background=Background.SUNBURST, intensity=0.7, detail=0.45
        ),
    ),
    BuiltInStyle(
        id="wandering_line",
        name="Wandering Line",
        description="A minimalist continuous line over abstract boho shapes.",
        config=create_config(
            "continuous", paper=Paper.CREAM, background=Background.WASH, detail=0.25
        ),
    ),
)
