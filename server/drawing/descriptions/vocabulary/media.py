"""Words for a family. The nearest style in it is then chosen by its name and description."""

from drawing.descriptions.terms import Precedence, define_medium
from drawing.options import Family

TERMS = (
    define_medium(
        "watercolor",
        "watercolor, water color, aquarelle, watery, wet on wet, wet in wet, ink and wash, "
        "ink wash, line and wash, urban sketch, sumi, sumi e",
        Family.WATERCOLOR,
    ),
    define_medium(
        "oil pastel",
        "oil pastel, oil crayon, oil stick, oil paint, oil painting, oil, chalk, chalk pastel, "
        "soft pastel drawing, pastel drawing, impasto, sgraffito, acrylic",
        Family.OIL_PASTEL,
    ),
    define_medium("crayon", "crayon, crayola, wax, wax crayon", Family.CRAYON),
    define_medium(
        "colored pencil",
        "colored pencil, color pencil, coloring pencil, pencil crayon",
        Family.CRAYON,
    ),
    define_medium(
        "line art",
        "line art, lineart, line drawing, one line, single line, continuous line, "
        "coloring book, coloring page, etching, engraving, woodcut, linocut",
        Family.LINE_ART,
    ),
    define_medium(
        "pen and ink",
        "pen, ink, ballpoint, biro, fineliner, fountain pen, brush pen, marker, sharpie, felt tip, "
        "hatching, crosshatch, cross hatch, stipple",
        Family.LINE_ART,
    ),
    define_medium("pencil", "pencil, graphite, charcoal", Family.LINE_ART),
    define_medium(
        "collage",
        "collage, scrapbook, torn paper, ripped paper, cut paper, paper cut, papercut, cutout, "
        "cut out, paper craft, papercraft, tissue paper, construction paper, washi, origami, "
        "magazine, newspaper, mosaic, patchwork, decoupage",
        Family.COLLAGE,
    ),
    define_medium(
        "sticker", "sticker, decal, die cut, holographic, holo, vinyl, emoji", Family.STICKERS
    ),
    define_medium(
        "pet portrait",
        "pet, pet portrait, dog portrait, cat portrait, animal portrait",
        Family.PETS,
    ),
    # These only suggest a family, so any term above overrides them.
    define_medium(
        "painting",
        "paint, painting, painterly, gouache, wash, ghibli, monet, anime",
        Family.WATERCOLOR,
        Precedence.MOOD,
    ),
    define_medium(
        "impressionist",
        "impressionist, impressionism, expressionist, van gogh, degas, fauvist",
        Family.OIL_PASTEL,
        Precedence.MOOD,
    ),
    define_medium(
        "a child's drawing",
        "scribble, kid drew, child drew, kid drawing, child drawing, children drawing, childlike, "
        "childish, kindergarten, preschool, toddler",
        Family.CRAYON,
        Precedence.MOOD,
    ),
    define_medium(
        "sketch", "sketch, sketchbook, doodle, comic, manga", Family.LINE_ART, Precedence.MOOD
    ),
    define_medium("cut paper", "matisse, eric carle", Family.COLLAGE, Precedence.MOOD),
    define_medium("pop art", "pop art, badge, vector", Family.STICKERS, Precedence.MOOD),
)
