from drawing.catalog.style import BuiltInStyle
from drawing.config import StyleConfig
from drawing.options import Family

STYLES = (
    BuiltInStyle(
        id="soft_wash",
        name="Soft Wash",
        description="Gentle layered washes over a light pencil sketch.",
        config=StyleConfig(family=Family.WATERCOLOR, technique="classic"),
    ),
)
