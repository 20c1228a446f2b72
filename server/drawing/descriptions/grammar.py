"""The English function words that the parser knows."""

from pathlib import Path

from drawing.descriptions.terms import Modifier

MODIFIER_PHRASES = {
    Modifier.NONE: (
        "no, not, non, never, without, w o, dont, doesnt, isnt, arent, shouldnt, cant, nothing, "
        "none, zero, remove, delete, erase, drop, skip, omit, avoid, lose, ditch, hate, dislike, "
        "rid of, dont want, dont like, dont need, take out, take away, leave out, instead of, "
        "rather than, anything but, except"
    ),
    Modifier.LESS: (
        "less, fewer, too, too much, too many, not so, not as, not too, not very, nothing too, "
        "reduce, lower, decrease, tone down, turn down, dial back, cut back, overly"
    ),
    Modifier.MORE: (
        "more, very, really, super, extra, lot of, lots of, plenty of, increase, boost, turn up, "
        "not enough, too little, too few, lack, missing, lost"
    ),
    Modifier.SLIGHTLY: "bit, slightly, somewhat, touch of, hint of, kind of, kinda",
}
# These follow the term that they modify, as in "outline-free" and "not pink enough".
TRAILING_MODIFIERS = {
    "free": Modifier.NONE,
    "removed": Modifier.NONE,
    "gone": Modifier.NONE,
    "enough": Modifier.MORE,
}
# These refer back when they end a clause, as in "the pink is too much".
FINAL_MODIFIERS = frozenset({"too much", "too many"})
CLAUSE_BREAKS = frozenset({",", "but", "with", "just", "only", "then", "on", "in"})
DISJUNCTIONS = frozenset({"or", "nor"})
# "The pencil is too dark" and "on the flowers" point at the drawing; they ask for neither.
POSSESSIVES = frozenset({"my", "our"})
DETERMINERS = POSSESSIVES | {"the", "this", "that", "these"}
COPULAS = frozenset({"is", "are", "was", "were", "isnt", "arent", "looks", "look", "seems"})
# These occur in the styles' descriptions, but say nothing about which one is meant.
FILLER_TEXT = (
    "the and for with like little over that from look style drawing drawn draw paint picture photo "
    "page paper color portrait made make into onto your their every each other around across front "
    "very just some round way one two old big out box pet until they under between whole spirit"
)

SPELLING_VARIANTS = {
    "colour": "color",
    "grey": "gray",
    "cosy": "cozy",
    "backdrop": "background",
    "childrens": "children",
    "chequered": "checkered",
    "recognis": "recogniz",
}

# Everyday words that are one typo or one suffix away from a word of the vocabulary.
UNRELATED_WORDS = frozenset(Path(__file__).with_name("unrelated_words.txt").read_text().split())
