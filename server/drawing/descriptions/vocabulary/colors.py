"""Words for hues, palettes, seasons and times of day."""

from drawing.descriptions.changes import Assign, Change, Shift
from drawing.descriptions.terms import Meaning, Precedence, Term, define_hue, define_term
from drawing.options import Hue, Palette


def define_palette(
    label: str,
    phrases: str,
    palette: Palette,
    *shifts: Change,
    precedence: Precedence = Precedence.SPECIFIC,
) -> Term:
    """shifts keep part of the term's effect when another palette overrides it."""
    changes = (Assign("palette", palette), *shifts)
    opposite = f"less {label}" if precedence is Precedence.MOOD else None
    return define_term(label, phrases, *changes, opposite=opposite, precedence=precedence)


HUES = (
    define_hue(Hue.RED, "red, crimson, scarlet, ruby, burgundy, maroon"),
    define_hue(Hue.ORANGE, "orange, peach, apricot, amber, tangerine, coral"),
    define_hue(Hue.YELLOW, "yellow, gold, golden, lemon, mustard"),
    define_hue(Hue.GREEN, "green, mint, sage, olive, emerald, lime"),
    define_hue(Hue.TEAL, "teal, turquoise, aqua, cyan"),
    define_hue(Hue.BLUE, "blue, royal blue, navy, indigo, cobalt, azure"),
    define_hue(Hue.PURPLE, "purple, violet, lavender, lilac, mauve, plum"),
    define_hue(Hue.PINK, "pink, magenta, fuchsia, blush, rosy"),
    define_hue(Hue.BROWN, "brown, beige, tan, chocolate, caramel"),
)

PALETTES = (
    define_palette(
        "natural colors",
        "natural, natural color, true color, real color, original color, realistic color",
        Palette.NATURAL,
    ),
    define_palette(
        "black and white",
        "black and white, black white, black n white, b and w, bw, bnw, monochrome, monochromatic, "
        "grayscale, gray scale, colorless, noir, black ink",
        Palette.MONOCHROME,
    ),
    define_palette("sepia", "sepia, antique, old photo, old photograph", Palette.SEPIA),
    define_palette(
        "pastel colors",
        "pastel, pastel color, soft color, pale color, baby color",
        Palette.PASTEL,
        Shift("brightness", 0.2),
        precedence=Precedence.MOOD,
    ),
    define_palette(
        "vivid colors",
        "vivid, vibrant, neon, saturated, colorful, bold color, bright color, strong color, "
        "rich color, punchy, rainbow color, psychedelic, fluorescent",
        Palette.VIVID,
        Shift("saturation", 0.3),
        precedence=Precedence.MOOD,
    ),
    define_palette(
        "muted colors",
        "muted, dull, desaturated, washed out, dusty, subdued, neutral, drab, faded, gray",
        Palette.MUTED,
        Shift("saturation", -0.35),
        precedence=Precedence.MOOD,
    ),
    define_palette(
        "earthy colors", "earthy, earth tone, rustic, terracotta, boho, desert", Palette.EARTHY
    ),
    define_palette("candy colors", "candy, bubblegum, cotton candy, unicorn", Palette.CANDY),
    define_palette("primary colors", "primary, primary color, bauhaus", Palette.PRIMARY),
    define_palette(
        "retro colors",
        "retro, vintage, nostalgic, old fashioned, old school, mid century, postcard, polaroid, "
        "50s, 60s, 70s, 80s, 90s, sixties, seventies, eighties",
        Palette.RETRO,
        precedence=Precedence.MOOD,
    ),
    define_palette(
        "ocean colors", "ocean, sea, seaside, underwater, coastal, nautical, beach", Palette.OCEAN
    ),
    define_palette("forest colors", "forest, woodland, woods, jungle, moss", Palette.FOREST),
)

SEASONS = (
    define_palette("spring", "spring, springtime, easter, cherry blossom, sakura", Palette.SPRING),
    define_palette("summer", "summer, summertime, tropical", Palette.SUMMER),
    define_palette(
        "autumn",
        "autumn, autumnal, fall, harvest, halloween, thanksgiving, pumpkin",
        Palette.AUTUMN,
        Shift("warmth", 0.15),
    ),
    define_palette(
        "winter",
        "winter, wintry, frost, icy, frozen, christmas, xmas",
        Palette.WINTER,
        Shift("warmth", -0.15),
    ),
)

TIMES_OF_DAY = (
    define_palette("sunrise", "sunrise, dawn, morning, daybreak", Palette.SUNRISE),
    define_term("daylight", "daylight, daytime, noon, midday, afternoon", Shift("brightness", 0.4)),
    define_palette(
        "sunset",
        "sunset, sundown, dusk, evening, twilight, golden hour",
        Palette.SUNSET,
        Shift("warmth", 0.15),
    ),
    define_palette(
        "night",
        "night, nighttime, midnight, moonlight, moonlit, moon, nocturnal, galaxy",
        Palette.NIGHT,
        Shift("brightness", -0.15),
    ),
)

ADJUSTMENTS = (
    define_term("warmer", "warm, warmth", Shift("warmth", 0.5), opposite="cooler"),
    define_term(
        "cooler",
        "cooler, cold, cool tone, cool color, cool palette, chilly",
        Shift("warmth", -0.5),
        opposite="warmer",
    ),
    define_term(
        "lighter", "light, lighten, pale, airy", Shift("brightness", 0.45), opposite="darker"
    ),
    define_term(
        "brighter",
        "bright, brighten, brightness",
        Shift("brightness", 0.3),
        Shift("saturation", 0.3),
        opposite="less bright",
    ),
    define_term(
        "darker", "dark, darken, dim, shadowy", Shift("brightness", -0.5), opposite="lighter"
    ),
    Term(
        "color, saturation",
        plain=None,
        more=Meaning("more color", (Shift("saturation", 0.6),)),
        less=Meaning("less color", (Shift("saturation", -0.5),)),
        none=Meaning("black and white", (Assign("palette", Palette.MONOCHROME),)),
    ),
    define_term("in color", "in color, full color, add color", Shift("saturation", 0.2)),
)

TERMS = (*HUES, *PALETTES, *SEASONS, *TIMES_OF_DAY, *ADJUSTMENTS)
