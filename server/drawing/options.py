"""The named choices of a StyleConfig. Stored configs hold these values, so never rename one."""

from enum import StrEnum


class Family(StrEnum):
    WATERCOLOR = "watercolor"
    OIL_PASTEL = "oilPastel"
    CRAYON = "crayon"
    LINE_ART = "lineArt"
    COLLAGE = "collage"
    STICKERS = "stickers"
    PETS = "pets"


class Palette(StrEnum):
    """The color scheme. Every palette except SEPIA and MONOCHROME preserves skin and hair."""

    NATURAL = "natural"
    PASTEL = "pastel"
    VIVID = "vivid"
    MUTED = "muted"
    EARTHY = "earthy"
    CANDY = "candy"
    PRIMARY = "primary"
    RETRO = "retro"
    OCEAN = "ocean"
    FOREST = "forest"
    SPRING = "spring"
    SUMMER = "summer"
    AUTUMN = "autumn"
    WINTER = "winter"
    SUNRISE = "sunrise"
    SUNSET = "sunset"
    NIGHT = "night"
    SEPIA = "sepia"
    MONOCHROME = "monochrome"


SINGLE_COLOR_PALETTES = (Palette.SEPIA, Palette.MONOCHROME)


class Hue(StrEnum):
    RED = "red"
    ORANGE = "orange"
    YELLOW = "yellow"
    GREEN = "green"
    TEAL = "teal"
    BLUE = "blue"
    PURPLE = "purple"
    PINK = "pink"
    BROWN = "brown"


class Paper(StrEnum):
    SMOOTH = "smooth"
    COLD_PRESS = "cold_press"
    ROUGH = "rough"
    CREAM = "cream"
    KRAFT = "kraft"
    GRAY = "gray"
    BLACK = "black"
    CANVAS = "canvas"
    LINED = "lined"
    GRID = "grid"


class FaceTreatment(StrEnum):
    LIKENESS = "likeness"  # The medium's closest rendering of the photographed face.
    ILLUSTRATED = "illustrated"  # Almond eyes and lips, drawn from the face mesh.
    PICTURE_BOOK = "picture_book"  # Dot eyes and a small mouth, drawn from the face mesh.


class Background(StrEnum):
    """What surrounds the subject. A photo without a subject is always drawn as a whole scene."""

    SCENE = "scene"  # The photographed surroundings.
    FADED = "faded"  # The surroundings, paler and with fewer marks.
    PLAIN = "plain"  # Bare paper.
    WASH = "wash"  # One loose area of color.
    DOTS = "dots"
    STRIPES = "stripes"
    GINGHAM = "gingham"
    SUNBURST = "sunburst"


class Decoration(StrEnum):
    STARS = "stars"
    HEARTS = "hearts"
    FLOWERS = "flowers"
    LEAVES = "leaves"
    SPARKLES = "sparkles"
    CONFETTI = "confetti"
    CLOUDS = "clouds"
    SNOWFLAKES = "snowflakes"
    RAINDROPS = "raindrops"
    PAW_PRINTS = "paw_prints"
    SMILEYS = "smileys"
    CHERRIES = "cherries"
    RAINBOWS = "rainbows"
    BOWS = "bows"
