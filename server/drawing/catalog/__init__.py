"""The built-in styles in display order. Each family lists its own in one file."""

from drawing.catalog import collage, crayon, line_art, oil_pastel, pets, stickers, watercolor
from drawing.catalog.style import BuiltInStyle

__all__ = ["STYLES", "STYLES_BY_ID", "BuiltInStyle", "get_style"]

STYLES: tuple[BuiltInStyle, ...] = (
    *watercolor.STYLES,
    *oil_pastel.STYLES,
    *crayon.STYLES,
    *line_art.STYLES,
    *collage.STYLES,
    *stickers.STYLES,
    *pets.STYLES,
)
STYLES_BY_ID = {style.id: style for style in STYLES}


def get_style(style_id: str) -> BuiltInStyle:
    """Return the style with style_id, or raise KeyError."""
    return STYLES_BY_ID[style_id]
