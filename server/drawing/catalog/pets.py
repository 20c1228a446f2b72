from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Palette, Paper

create_config = partial(StyleConfig, Family.PETS, background=Background.WASH)

STYLES: tuple[BuiltInStyle, ...] = (
    BuiltInStyle(
        id="garden_wreath",
        name="Garden Wreath",
        description="A fluffy gouache pet portrait in a ring of blossoms.",
        config=create_config("gouache", decorations=(Decoration.SPARKLES, Decoration.HEARTS)),
    ),
    BuiltInStyle(
        id="royal_portrait",
        name="Royal Portrait",
        description="A regal old master in thick impasto, in a gilded museum frame.",
        config=create_config("oil", paper=Paper.CANVAS, face_treatment=FaceTreatment.LIKENESS),
    ),
    BuiltInStyle(
        id="postage_stamp",
        name="Postage Stamp",
        description="A finely engraved vintage stamp with a paw postmark.",
        config=create_config(
            "engraving",
            paper=Paper.KRAFT,
            palette=Palette.OCEAN,
            face_treatment=FaceTreatment.LIKENESS,
        ),
    ),
    BuiltInStyle(
        id="linocut",
        name="Linocut",
        description="A hand-carved woodblock print in black and red.",
        config=create_config("linocut", paper=Paper.CREAM),
    ),
    BuiltInStyle(
        id="pop_star",
        name="Pop Star",
        description="A loud pop art screen print poster, in the spirit of Warhol.",
        config=create_config("screen_print", paper=Paper.SMOOTH),
    ),
    BuiltInStyle(
        id="sumi_ink",
        name="Sumi Ink",
        description="A calm zen brush painting on rice paper under a red sun.",
        config=create_config("ink_wash", paper=Paper.CREAM, palette=Palette.MUTED),
    ),
    BuiltInStyle(
        id="cross_stitch",
        name="Cross-Stitch",
        description="Tiny needlepoint crosses on linen in a wooden hoop.",
        config=create_config(
            "cross_stitch", paper=Paper.CANVAS, face_treatment=FaceTreatment.PICTURE_BOOK
        ),
    ),
    BuiltInStyle(
        id="stained_glass",
        name="Stained Glass",
        description="Glowing jewel-colored panes in an arched chapel window.",
        config=create_config("stained_glass", paper=Paper.GRAY, detail=0.42, intensity=0.8),
    ),
)
