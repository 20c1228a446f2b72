from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Paper

create_config = partial(StyleConfig, family=Family.OIL_PASTEL)

STYLES = (
    BuiltInStyle(
        id="velvet_pastel",
        name="Velvet Pastel",
        description="Rich, creamy strokes layered until they glow.",
        config=create_config(technique="classic", face_treatment=FaceTreatment.LIKENESS),
    ),
    BuiltInStyle(
        id="sunny_poster",
        name="Sunny Poster",
        description="Bold picture book shapes with thick black outlines on a sunburst.",
        config=create_config(
            technique="poster",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.SUNBURST,
            detail=0.4,
            head_scale=1.12,
        ),
    ),
    BuiltInStyle(
        id="swirling_sky",
        name="Swirling Sky",
        description="Thick, swirling strokes from edge to edge, in the spirit of Van Gogh.",
        config=create_config(
            technique="swirls",
            paper=Paper.CANVAS,
            face_treatment=FaceTreatment.LIKENESS,
            saturation=0.2,
        ),
    ),
    BuiltInStyle(
        id="kraft_sketch",
        name="Kraft Sketch",
        description="A loose sketch with chalky highlights on brown kraft paper.",
        config=create_config(
            technique="sketch", paper=Paper.KRAFT, face_treatment=FaceTreatment.LIKENESS
        ),
    ),
    BuiltInStyle(
        id="cotton_cloud",
        name="Cotton Cloud",
        description="Soft, smudged and dreamy, with picture book faces among the clouds.",
        config=create_config(
            technique="smudged",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.WASH,
            decorations=(Decoration.CLOUDS,),
            brightness=0.3,
            head_scale=1.15,
        ),
    ),
    BuiltInStyle(
        id="garden_dots",
        name="Garden Dots",
        description="Hundreds of impressionist dots in fresh spring colors.",
        config=create_config(
            technique="dots",
            face_treatment=FaceTreatment.LIKENESS,
            brightness=0.15,
            line_weight=0,
        ),
    ),
    BuiltInStyle(
        id="neon_night",
        name="Neon Night",
        description="Glowing neon lines and electric color on black paper.",
        config=create_config(technique="neon", paper=Paper.BLACK, saturation=0.3),
    ),
)
