from functools import partial

from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Background, Decoration, FaceTreatment, Family, Palette, Paper

create_config = partial(StyleConfig, family=Family.WATERCOLOR)

STYLES = (
    BuiltInStyle(
        id="soft_wash",
        name="Soft Wash",
        description="Gentle layered washes over a light pencil sketch.",
        config=create_config(technique="classic", face_treatment=FaceTreatment.LIKENESS),
    ),
    BuiltInStyle(
        id="bedtime_story",
        name="Bedtime Story",
        description="A sweet picture book page with rosy cheeks, pale washes and little flowers.",
        config=create_config(
            technique="storybook",
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.WASH,
            decorations=(Decoration.FLOWERS, Decoration.LEAVES),
            saturation=0.15,
            detail=0.4,
            head_scale=1.15,
        ),
    ),
    BuiltInStyle(
        id="wet_bloom",
        name="Wet Bloom",
        description="Loose, vivid paint that bleeds, drips and splashes across wet paper.",
        config=create_config(
            technique="wet_on_wet",
            paper=Paper.ROUGH,
            face_treatment=FaceTreatment.LIKENESS,
            saturation=0.45,
            detail=0.4,
        ),
    ),
    BuiltInStyle(
        id="travel_journal",
        name="Travel Journal",
        description="A quick ink sketch with splashes of color, like an urban sketchbook.",
        config=create_config(
            technique="ink_and_wash", paper=Paper.CREAM, detail=0.6, saturation=0.3
        ),
    ),
    BuiltInStyle(
        id="sea_glass",
        name="Sea Glass",
        description="A bright mosaic of clear, overlapping brush dabs.",
        config=create_config(
            technique="dabs",
            paper=Paper.SMOOTH,
            face_treatment=FaceTreatment.LIKENESS,
            saturation=0.2,
        ),
    ),
    BuiltInStyle(
        id="picnic_gouache",
        name="Picnic Gouache",
        description="Flat, cheerful gouache shapes with picture book faces on a gingham cloth.",
        config=create_config(
            technique="gouache",
            paper=Paper.KRAFT,
            face_treatment=FaceTreatment.PICTURE_BOOK,
            background=Background.GINGHAM,
            saturation=0.3,
        ),
    ),
    BuiltInStyle(
        id="midnight_salt",
        name="Midnight Salt",
        description="Deep indigo washes sprinkled with salt, like a starry night sky.",
        config=create_config(
            technique="salt",
            paper=Paper.ROUGH,
            decorations=(Decoration.SPARKLES,),
            warmth=-0.15,
        ),
    ),
    BuiltInStyle(
        id="sepia_study",
        name="Sepia Study",
        description="An old master's study in brown ink wash, with bold dry brush strokes.",
        config=create_config(
            technique="dry_brush",
            paper=Paper.ROUGH,
            face_treatment=FaceTreatment.LIKENESS,
            palette=Palette.SEPIA,
        ),
    ),
)
