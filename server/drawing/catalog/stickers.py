from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Paper

create_config = partial(StyleConfig, Family.STICKERS, paper=Paper.SMOOTH)

STYLES: tuple[BuiltInStyle, ...] = (
    BuiltInStyle(
        id="die_cut",
        name="Die Cut",
        description="A cute cartoon sticker with a white border on a picnic cloth.",
        config=create_config(
            "die_cut",
            background=Background.GINGHAM,
            decorations=(
                Decoration.HEARTS,
                Decoration.FLOWERS,
                Decoration.CHERRIES,
                Decoration.BOWS,
            ),
            head_scale=1.2,
        ),
    ),
    BuiltInStyle(
        id="sticker_sheet",
        name="Sticker Sheet",
        description="A kawaii planner sheet with close-up badges and tiny extras.",
        config=create_config(
            "sheet",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.WASH,
            decorations=(
                Decoration.RAINBOWS,
                Decoration.SMILEYS,
                Decoration.CLOUDS,
                Decoration.STARS,
            ),
            head_scale=1.25,
            detail=0.4,
        ),
    ),
    BuiltInStyle(
        id="holographic",
        name="Holographic",
        description="Shimmering iridescent foil that glitters in the dark.",
        config=create_config(
            "holographic",
            paper=Paper.BLACK,
            face_treatment=FaceTreatment.LIKENESS,
            background=Background.SUNBURST,
            decorations=(Decoration.SPARKLES, Decoration.STARS),
            head_scale=1.1,
        ),
    ),
    BuiltInStyle(
        id="puffy",
        name="Puffy",
        description="A squishy, glossy bubble sticker in soft colors.",
        config=create_config(
            "puffy",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.DOTS,
            head_scale=1.3,
            detail=0.25,
            line_weight=0.7,
            brightness=0.35,
            saturation=0.3,
        ),
    ),
    BuiltInStyle(
        id="enamel_pin",
        name="Enamel Pin",
        description="Shiny enamel between gold metal lines, pinned on green velvet.",
        config=create_config(
            "enamel",
            paper=Paper.CREAM,
            background=Background.WASH,
            decorations=(Decoration.SPARKLES,),
            detail=0.15,
            intensity=0.8,
        ),
    ),
    BuiltInStyle(
        id="embroidered_patch",
        name="Embroidered Patch",
        description="Embroidery in satin thread, ironed onto a denim jacket.",
        config=create_config(
            "embroidered",
            paper=Paper.CANVAS,
            background=Background.WASH,
            detail=0.42,
            intensity=0.65,
        ),
    ),
    BuiltInStyle(
        id="pixel_pal",
        name="Pixel Pal",
        description="A chunky 8-bit pixel sprite from an old video game.",
        config=create_config(
            "pixel",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.STRIPES,
            decorations=(Decoration.HEARTS, Decoration.STARS),
            head_scale=1.3,
            intensity=0.75,
        ),
    ),
)
