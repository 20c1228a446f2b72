from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Paper

create_config = partial(
    StyleConfig, family=Family.CRAYON, face_treatment=FaceTreatment.PICTURE_BOOK
)

STYLES = (
    BuiltInStyle(
        id="crayon_box",
        name="Crayon Box",
        description="Thick, waxy and colored in with care, the way a child draws.",
        config=create_config(technique="classic", detail=0.4),
    ),
    BuiltInStyle(
        id="fridge_door",
        name="Fridge Door",
        description="Wild zigzag scribbles in bright colors that run over the lines.",
        config=create_config(
            technique="zigzag",
            paper=Paper.SMOOTH,
            background=Background.WASH,
            decorations=(Decoration.FLOWERS, Decoration.CLOUDS),
            saturation=0.3,
            detail=0.3,
            head_scale=1.25,
        ),
    ),
    BuiltInStyle(
        id="coloring_book",
        name="Coloring Book",
        description="Clean black outlines, neatly colored in, with polka dots.",
        config=create_config(
            technique="coloring_book",
            paper=Paper.SMOOTH,
            face_treatment=FaceTreatment.ILLUSTRATED,
            background=Background.DOTS,
        ),
    ),
    BuiltInStyle(
        id="school_notebook",
        name="School Notebook",
        description="A blue doodle with hearts on a lined notebook page.",
        config=create_config(
            technique="doodle",
            paper=Paper.LINED,
            background=Background.PLAIN,
            decorations=(Decoration.HEARTS,),
            detail=0.4,
            head_scale=1.15,
        ),
    ),
    BuiltInStyle(
        id="loop_the_loop",
        name="Loop the Loop",
        description="Round and round in curly, candy-colored loops.",
        config=create_config(technique="loops", detail=0.35),
    ),
    BuiltInStyle(
        id="lights_out",
        name="Lights Out",
        description="Bright wax and little stars on black construction paper.",
        config=create_config(
            technique="bright",
            paper=Paper.BLACK,
            background=Background.PLAIN,
            decorations=(Decoration.STARS, Decoration.SPARKLES),
            detail=0.4,
        ),
    ),
    BuiltInStyle(
        id="autumn_rubbing",
        name="Autumn Rubbing",
        description="Broad, grainy sweeps with the side of a crayon, and falling leaves.",
        config=create_config(
            technique="rubbing",
            face_treatment=FaceTreatment.LIKENESS,
            decorations=(Decoration.LEAVES,),
            warmth=0.25,
        ),
    ),
    BuiltInStyle(
        id="wax_weave",
        name="Wax Weave",
        description="Two colors crosshatched over each other, like woven cloth.",
        config=create_config(
            technique="cross_hatch",
            paper=Paper.CREAM,
            face_treatment=FaceTreatment.ILLUSTRATED,
            detail=0.55,
        ),
    ),
)
