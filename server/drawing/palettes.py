"""What each Palette and Hue means in colors."""

from dataclasses import dataclass

from drawing.options import Hue, Palette


@dataclass(frozen=True)
class ColorScheme:
    swatches: str
    """Six RRGGBB colors for backgrounds and decorations, the main one first."""
    pull: float = 0.0
    """How far the photo's hues turn toward the nearest swatch, from 0 to 1."""
    colorfulness: float = 1.0
    """Multiplier of the photo's chroma."""
    lightness_range: tuple[float, float] = (0, 100)
    """The Lab lightness that black and white become."""
    shadow_tint: tuple[float, float] = (0, 0)
    """Added to dark colors: toward red (+) or green (-), then toward yellow (+) or blue (-)."""
    highlight_tint: tuple[float, float] = (0, 0)
    """Added to light colors, in the same form."""


SCHEMES = {
    Palette.NATURAL: ColorScheme("9cc9dd f4c95d ee8f7d 93bf8c f2b5c4 b3a2d6"),
    Palette.PASTEL: ColorScheme(
        "f8c8d4 bfe0f0 fbe8a6 c6e6c8 d9ccf0 fcd5b8", 0.45, 0.7, (36, 100), (8, -10), (3, 0)
    ),
    Palette.VIVID: ColorScheme("ffc526 f2455c 1fa6e0 35b968 ff8a2b 9256d9", 0.3, 1.6),
    Palette.MUTED: ColorScheme(
        "b4c2bd d6c3a1 c49a94 94a5b8 a9ae8c b0a0b2", 0.3, 0.5, (16, 96), (0, 0), (0, 4)
    ),
    Palette.EARTHY: ColorScheme(
        "d9b47c b8653f 8a9160 e5d2ac 7a5a44 6f8f8a", 0.65, 0.75, (6, 96), (5, 14), (1, 12)
    ),
    Palette.CANDY: ColorScheme(
        "ff9ec7 7fe0d4 ffe27a b79cff 8ccbff ff9f8a", 0.75, 1.3, (26, 100), (20, -16), (8, -2)
    ),
    Palette.PRIMARY: ColorScheme("ffd21f e5322d 1f63c9 2ea44f ffd21f e5322d", 0.85, 1.6),
    Palette.RETRO: ColorScheme(
        "e9b44c 4f9d9a d9603b f0dfb4 9b3f3a 35605a", 0.8, 0.95, (14, 95), (-10, 0), (3, 17)
    ),
    Palette.OCEAN: ColorScheme(
        "8fd3dc 2f7fb5 f0dfb8 46b3a8 1f4e79 f29a86", 0.7, 1.0, (8, 100), (-8, -18), (-10, -6)
    ),
    Palette.FOREST: ColorScheme(
        "a9c48c 3f7150 d8c27a 7d9b5a 8a6642 c9dcc0", 0.65, 0.85, (4, 95), (-14, 12), (-7, 12)
    ),
    Palette.SPRING: ColorScheme(
        "f9c6d5 b5dd8b fdeb8f a9dbee f59ab5 cdb8ec", 0.6, 1.1, (24, 100), (-8, 8), (7, 3)
    ),
    Palette.SUMMER: ColorScheme(
        "ffd84d 35c0d9 ff7a66 6fcf6a ffab45 ff8fb1", 0.5, 1.4, (14, 100), (-6, -4), (0, 13)
    ),
    Palette.AUTUMN: ColorScheme(
        "e8a64b c4552d 8f3b2c d9b44a 8a7a3a f0d3a0", 0.8, 1.0, (5, 96), (13, 18), (7, 20)
    ),
    Palette.WINTER: ColorScheme(
        "c5dcee 7fa3c9 e8eef5 4d6b94 a9c7c9 b9b3d9", 0.4, 0.5, (16, 100), (1, -18), (-3, -9)
    ),
    Palette.SUNRISE: ColorScheme(
        "ffd9b0 f9b4b0 ffeaa8 c9bfe6 f7c67e b9d8ec", 0.4, 0.9, (22, 100), (9, -9), (7, 15)
    ),
    Palette.SUNSET: ColorScheme(
        "ffab6b f2697a ffd27a 9a5fa8 d9527f 5d4a8f", 0.6, 1.0, (4, 92), (22, -12), (16, 28)
    ),
    Palette.NIGHT: ColorScheme(
        "39487f ffe08a 6f7fc4 8f6fb8 a9c4ee 27305c", 0.4, 0.65, (4, 66), (9, -26), (1, -19)
    ),
    Palette.SEPIA: ColorScheme("dcc5a0 a07c55 eaddc3 7a5a3c c2a379 5a412c"),
    Palette.MONOCHROME: ColorScheme("d4d4d4 8f8f8f e6e6e6 666666 b0b0b0 404040"),
}


@dataclass(frozen=True)
class HueRange:
    angle: float
    """Center of the range, as a Lab hue in degrees."""
    half_width: float
    swatches: str
    """A light and a strong RRGGBB color."""


HUE_RANGES = {
    Hue.RED: HueRange(30, 24, "f2a09a d9372f"),
    Hue.ORANGE: HueRange(60, 22, "fcc590 f2862a"),
    Hue.YELLOW: HueRange(92, 24, "fdeb9a f7c928"),
    Hue.GREEN: HueRange(138, 42, "b5dba5 4a9e55"),
    Hue.TEAL: HueRange(195, 32, "a0ddd6 239c9a"),
    Hue.BLUE: HueRange(268, 42, "a5cbee 3373c4"),
    Hue.PURPLE: HueRange(312, 26, "cfbaec 8453bf"),
    Hue.PINK: HueRange(358, 34, "f9c0d5 ec6a9f"),
    Hue.BROWN: HueRange(66, 28, "d4b896 86593a"),
}
