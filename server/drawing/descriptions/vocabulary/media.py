"""Words for a family. The nearest style in it is then chosen by its name and description."""

from drawing.descriptions.changes import Shift
from drawing.descriptions.terms import Meaning, Precedence, Term, define_medium
from drawing.options import Family

FINE_CRAYON = Meaning(
    "fine crayon", (Shift("detail", 0.35), Shift("line_weight", -0.45)), family=Family.CRAYON
)

TERMS = (
    define_medium("watercolor", "watercolor, water color, aquarelle, watery", Family.WATERCOLOR),
    define_medium(
        "oil pastel",
        "oil pastel, oil crayon, oil stick, oil paint, oil, chalk pastel, pastel drawing, "
        "impasto, acrylic",
        Family.OIL_PASTEL,
    ),
    define_medium("crayon", "crayon, crayola, wax, wax crayon", Family.CRAYON),
    Term("color pencil, pencil crayon", FINE_CRAYON, None),
    define_medium(
        "line art",
        "line art, lineart, line drawing, just outline, only outline, outline only, "
        "just line, only line",
        Family.LINE_ART,
    ),
    define_medium(
        "pen and ink",
        "pen, ink, ballpoint, biro, fineliner, fountain pen, brush pen, marker, sharpie, felt tip, "
        "hatching, crosshatch, cross hatch",
        Family.LINE_ART,
    ),
    define_medium("pencil", "pencil, graphite, charcoal", Family.LINE_ART),
    define_medium(
        "collage",
        "collage, torn paper, ripped paper, cut paper, paper cut, papercut, cutout, cut out, "
        "paper craft, papercraft, tissue paper, washi, origami, magazine, newspaper, decoupage",
        Family.COLLAGE,
    ),
    define_medium("sticker", "sticker, decal, vinyl, emoji", Family.STICKERS),
    define_medium(
        "pet portrait",
        "pet, pet portrait, dog portrait, cat portrait, animal portrait",
        Family.PETS,
    ),
    # These only suggest a family, so any term above overrides them.
    define_medium(
        "painting",
        "paint, painterly, wash, ghibli, monet, anime",
        Family.WATERCOLOR,
        Precedence.TOPIC,
    ),
    define_medium(
        "impressionist",
        "impressionist, impressionism, expressionist, degas, fauvist",
        Family.OIL_PASTEL,
        Precedence.MOOD,
    ),
    define_medium(
        "a child’s drawing",
        "scribble, kid drew, child drew, kid drawing, child drawing, children drawing, childlike, "
        "childish, kindergarten, preschool",
        Family.CRAYON,
        Precedence.MOOD,
    ),
    define_medium("chalk", "chalk", Family.OIL_PASTEL, Precedence.TOPIC),
    define_medium("sketch", "sketch, sketchbook, doodle", Family.LINE_ART, Precedence.MOOD),
)
