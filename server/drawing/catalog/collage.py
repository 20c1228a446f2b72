from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Paper

create_config = partial(StyleConfig, Family.COLLAGE)

STYLES: tuple[BuiltInStyle, ...] = (
    BuiltInStyle(
        id="torn_washi",
        name="Torn Washi",
        description="The whole scene in hand-torn Japanese paper with soft white edges.",
        config=create_config(
            "torn", paper=Paper.CREAM, face_treatment=FaceTreatment.PICTURE_BOOK, detail=0.45
        ),
    ),
    BuiltInStyle(
        id="painted_tissue",
        name="Painted Tissue",
        description="Bright brush-painted tissue paper, cut and glued like a storybook.",
        config=create_config(
            "painted",
            paper=Paper.SMOOTH,
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.WASH,
            decorations=(Decoration.FLOWERS, Decoration.LEAVES, Decoration.STARS),
            intensity=0.65,
            detail=0.45,
        ),
    ),
    BuiltInStyle(
        id="scrapbook",
        name="Scrapbook",
        description="Patterned scraps, newspaper and washi tape on a kraft journal page.",
        config=create_config(
            "scrapbook",
            paper=Paper.KRAFT,
            background=Background.WASH,
            decorations=(Decoration.HEARTS, Decoration.FLOWERS, Decoration.STARS),
            detail=0.38,
        ),
    ),
    BuiltInStyle(
        id="bold_cutouts",
        name="Bold Cutouts",
        description="Big angular scissor cuts on blocks of color, in the spirit of Matisse.",
        config=create_config(
            "cut_out", paper=Paper.SMOOTH, background=Background.WASH, detail=0.15, intensity=0.7
        ),
    ),
    BuiltInStyle(
        id="felt_applique",
        name="Felt Appliqué",
        description="Cozy felt shapes sewn onto fabric with a running stitch.",
        config=create_config(
            "felt",
            paper=Paper.CANVAS,
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.WASH,
            detail=0.15,
            line_weight=0.8,
            head_scale=1.15,
        ),
    ),
    BuiltInStyle(
        id="shadow_box",
        name="Shadow Box",
        description="Layers of smooth papercut card stacked with deep shadows.",
        config=create_config(
            "layered",
            paper=Paper.SMOOTH,
            background=Background.WASH,
            detail=0.28,
            intensity=0.46,
            line_weight=0,
        ),
    ),
    BuiltInStyle(
        id="paper_mosaic",
        name="Paper Mosaic",
        description="Thousands of tiny colorful tiles that flow around each shape.",
        config=create_config(
            "mosaic",
            paper=Paper.BLACK,
            face_treatment=FaceTreatment.LIKENESS,
            intensity=0.62,
            brightness=0.25,
            line_weight=0,
        ),
    ),
)
