"""Words for paper, backgrounds and decorations."""

from drawing.descriptions.changes import Add, Assign, Remove
from drawing.descriptions.terms import Meaning, Precedence, Term, define_decoration, define_term
from drawing.descriptions.vocabulary.colors import HUES
from drawing.options import Background, Decoration, Paper

PLAIN_BACKGROUND = Meaning("a plain background", (Assign("background", Background.PLAIN),))
FADED_BACKGROUND = Meaning("a quieter background", (Assign("background", Background.FADED),))
FULL_BACKGROUND = Meaning("the whole scene", (Assign("background", Background.SCENE),))


def define_paper(label: str, phrases: str, paper: Paper) -> Term:
    return define_term(label, phrases, Assign("paper", paper))


def define_background(label: str, phrases: str, background: Background) -> Term:
    return define_term(label, phrases, Assign("background", background), opposite=f"no {label}")


def define_colored_background(hue_term: Term) -> Term:
    """Derive "pink background" from "pink". A background pattern overrides its wash."""
    assert hue_term.plain is not None
    hue = hue_term.plain
    changes = (*hue.changes, Assign("background", Background.WASH))
    return Term(
        ", ".join(
            f"{phrase} background, background {phrase}" for phrase in hue_term.phrases.split(", ")
        ),
        Meaning(f"{hue.label} background", changes),
        hue_term.less,
        precedence=Precedence.MOOD,
    )


PAPERS = (
    define_paper("smooth paper", "smooth paper, white paper, hot press, bristol", Paper.SMOOTH),
    define_paper("cold-press paper", "cold press, watercolor paper", Paper.COLD_PRESS),
    define_paper(
        "rough paper", "rough paper, texture, textured, grain, handmade paper", Paper.ROUGH
    ),
    define_paper(
        "cream paper",
        "cream, ivory, parchment, old paper, aged paper, vintage paper, off white, yellowed",
        Paper.CREAM,
    ),
    define_paper(
        "kraft paper", "kraft, craft paper, brown paper, cardboard, paper bag", Paper.KRAFT
    ),
    define_paper("gray paper", "gray paper, toned paper, gray background", Paper.GRAY),
    define_paper(
        "black paper",
        "black paper, dark paper, black background, background black, on black",
        Paper.BLACK,
    ),
    define_paper("canvas", "canvas, linen, fabric", Paper.CANVAS),
    define_paper("lined paper", "lined paper, ruled, notebook, notepad", Paper.LINED),
    define_paper("grid paper", "grid, graph paper, squared paper, bullet journal", Paper.GRID),
)

BACKGROUNDS = (
    Term(
        "background, surroundings, scenery",
        plain=None,
        more=FULL_BACKGROUND,
        less=FADED_BACKGROUND,
        none=PLAIN_BACKGROUND,
    ),
    Term(
        "keep background, keep the background, whole scene, full scene, full background, "
        "original background, with background, with the background",
        FULL_BACKGROUND,
        PLAIN_BACKGROUND,
    ),
    Term(
        "plain background, white background, blank background, empty background, clean background, "
        "simple background, background white, on white, plain, isolated, just the subject, "
        "only the subject",
        PLAIN_BACKGROUND,
        FULL_BACKGROUND,
    ),
    Term(
        "faded background, blurry background, blur background, blur the background, "
        "fade the background, soft background, quiet background, vignette",
        FADED_BACKGROUND,
        FULL_BACKGROUND,
    ),
    define_background(
        "wash of color", "solid background, color background, splash of color", Background.WASH
    ),
    define_background("polka dots", "polka dot, dot, spotty", Background.DOTS),
    define_background("stripes", "stripe, stripy", Background.STRIPES),
    define_background("gingham", "gingham, checkered, plaid, tartan", Background.GINGHAM),
    define_background("sunburst", "sunburst, starburst, ray, sunbeam", Background.SUNBURST),
    *(define_colored_background(term) for term in HUES),
)

DECORATIONS = (
    define_decoration(Decoration.STARS, "star, starry"),
    define_decoration(Decoration.HEARTS, "heart"),
    define_decoration(Decoration.FLOWERS, "flower, floral, blossom, petal, daisy, rose, tulip"),
    define_decoration(Decoration.LEAVES, "leaf, leaves, foliage, botanical, vine, greenery"),
    define_decoration(Decoration.SPARKLES, "sparkle, glitter, twinkle, shimmer"),
    define_decoration(Decoration.CONFETTI, "confetti, sprinkle, streamer"),
    define_decoration(Decoration.CLOUDS, "cloud, puffy cloud"),
    define_decoration(Decoration.SNOWFLAKES, "snowflake, snow, snowfall"),
    define_decoration(Decoration.RAINDROPS, "raindrop, rain, drizzle"),
    define_decoration(Decoration.PAW_PRINTS, "paw print, pawprint, paw"),
    define_decoration(Decoration.SMILEYS, "smiley, smiley face, happy face"),
    define_decoration(Decoration.CHERRIES, "cherry, fruit"),
    define_decoration(Decoration.RAINBOWS, "rainbow"),
    define_decoration(Decoration.BOWS, "bow, ribbon, coquette"),
    Term(
        "decoration, decorate, ornament, embellishment",
        plain=Meaning("decorations", (Add("decorations", Decoration.SPARKLES),)),
        less=Meaning("no decorations", tuple(Remove("decorations", item) for item in Decoration)),
        precedence=Precedence.TOPIC,
    ),
)

TERMS = (*PAPERS, *BACKGROUNDS, *DECORATIONS)
