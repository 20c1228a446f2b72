"""The English function words that the parser knows."""

from drawing.descriptions.terms import Modifier

MODIFIER_PHRASES = {
    Modifier.NONE: (
        "no, not, non, never, without, w o, dont, doesnt, isnt, arent, shouldnt, cant, nothing, "
        "none, zero, remove, delete, erase, drop, skip, omit, avoid, lose, ditch, hate, dislike, "
        "rid of, take out, take away, leave out, instead of, rather than, anything but, except"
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
# These follow the term that they modify, as in "outline-free".
TRAILING_MODIFIERS = {"free": Modifier.NONE, "removed": Modifier.NONE, "gone": Modifier.NONE}
CLAUSE_BREAKS = frozenset({",", "but", "with", "just", "only", "then", "add", "make", "on", "in"})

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
UNRELATED_WORDS = frozenset(
    """
    better bitter bitten bought brought butter chair clear clearer close closer closet clothes
    could cream creek dinner drawer earth early family father fatter filter finally finer finish
    first flour follower font form friend fund funeral green greet group heard hearty heat herd
    holiday hole home letter lie life like likely liked line live lovely market master matter
    meeting mind minute moment money month mother muted nature note noted notes number order other
    paid pain pair party paste past pens people person petrol photo picture place plan plane plant
    play please point pretty print quite rather read ready real really right road same scared seat
    seed seen self shape share shop should sight since sister size smile space spent sport start
    started starting state stay stick still store story straight strange street string strip
    stripped style sweat teach team tear text than thank thanks them thing think this though time
    today trip under want wanted warn watch water wedding week were when where while whole wine
    wish with word work world would write year
    """.split()
)
