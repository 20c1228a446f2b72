"""Words for lines, detail, intensity and faces."""

from drawing.descriptions.changes import Assign, Replace, Shift
from drawing.descriptions.terms import Meaning, Precedence, Term, define_term
from drawing.options import Background, FaceTreatment

THICKER_LINES = Meaning("thicker lines", (Shift("line_weight", 0.6),))
THINNER_LINES = Meaning("thinner lines", (Shift("line_weight", -0.45),))
MORE_DETAIL = Meaning("more detail", (Shift("detail", 0.3),))
LESS_DETAIL = Meaning("less detail", (Shift("detail", -0.3),))
QUIETER = Meaning(
    "less busy", (Shift("detail", -0.3), Replace("background", Background.SCENE, Background.FADED))
)
CLOSER_LIKENESS = Meaning(
    "closer likeness",
    (
        Assign("face_treatment", FaceTreatment.LIKENESS),
        Assign("head_scale", 1.0),
        Shift("face_emphasis", 0.3),
    ),
)

LINES = (
    Term(
        "outline, line, linework, contour, black line, black outline, dark line, dark outline",
        plain=Meaning("outlines", (Replace("line_weight", 0, 1.0), Shift("line_weight", 0.2))),
        more=THICKER_LINES,
        less=THINNER_LINES,
        none=Meaning("no outlines", (Assign("line_weight", 0.0),)),
        precedence=Precedence.TOPIC,
    ),
    Term("lineless", Meaning("no outlines", (Assign("line_weight", 0.0),)), None),
    Term(
        "thick, chunky, fat line, bold line, bold outline, heavy line, heavy outline, strong line, "
        "strong outline",
        THICKER_LINES,
        THINNER_LINES,
    ),
    Term(
        "thin, fine line, fine outline, delicate line, delicate outline, light line, "
        "light outline, soft line, soft outline, hairline",
        THINNER_LINES,
        THICKER_LINES,
    ),
)

DETAIL = (
    Term(
        "detail, detailed, intricate, precise, sharp, crisp, elaborate, fine, lost detail",
        MORE_DETAIL,
        LESS_DETAIL,
    ),
    Term(
        "simple, simplify, simplified, minimal, minimalist, minimalistic, abstract, loose, sparse, "
        "basic, clean, blurry, low detail",
        LESS_DETAIL,
        MORE_DETAIL,
    ),
    Term("like a blob, cant see, cant tell, hard to see, unrecognizable", MORE_DETAIL, LESS_DETAIL),
    Term("busy, clutter, messy, noisy, chaotic, crowded", MORE_DETAIL, QUIETER),
)

INTENSITY = (
    define_term(
        "stronger",
        "strong, bold, intense, intensity, heavy, rich, deep, opaque, expressive",
        Shift("intensity", 0.3),
        opposite="softer",
    ),
    define_term(
        "softer",
        "soft, soften, subtle, faint, gentle, delicate, sheer, translucent, weak, light touch",
        Shift("intensity", -0.25),
        opposite="stronger",
    ),
)

FACES = (
    Term(
        "realistic, realism, lifelike, true to life, accurate, photorealistic",
        CLOSER_LIKENESS,
        Meaning("picture-book faces", (Assign("face_treatment", FaceTreatment.PICTURE_BOOK),)),
    ),
    # "Looks like me" and "doesn't look like me" ask for the same thing.
    Term(
        "likeness, recognizable, recognize, resemble, like me, like us, like her, like him, "
        "like them, like myself",
        CLOSER_LIKENESS,
        CLOSER_LIKENESS,
    ),
    Term(
        "face, eye, nose, mouth, beard, glasses, wrinkle",
        CLOSER_LIKENESS,
        CLOSER_LIKENESS,
        precedence=Precedence.TOPIC,
    ),
    define_term(
        "picture-book faces",
        "picture book, storybook, story book, children book, kid book, nursery, cartoon, "
        "cartoony, dot eye, simple face",
        Assign("face_treatment", FaceTreatment.PICTURE_BOOK),
        opposite="no picture-book faces",
    ),
    define_term(
        "illustrated faces",
        "illustration, illustrated",
        Assign("face_treatment", FaceTreatment.ILLUSTRATED),
        precedence=Precedence.TOPIC,
    ),
    define_term(
        "a closer crop",
        "close up, closeup, zoom in, headshot",
        Shift("face_emphasis", 0.8),
        opposite="a wider crop",
    ),
    define_term(
        "a bigger head",
        "big head, large head, chibi, caricature, bobblehead",
        Shift("head_scale", 0.25),
        opposite="a normal head size",
    ),
)

TERMS = (*LINES, *DETAIL, *INTENSITY, *FACES)
