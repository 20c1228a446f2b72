"""The kinds of entries in the vocabulary."""

from dataclasses import dataclass, replace
from enum import Enum, IntEnum, auto

from drawing.descriptions.changes import Add, Assign, Change, Remove, Replace, Shift
from drawing.options import Background, Decoration, FaceTreatment, Family, Hue, Palette, Paper


class Modifier(Enum):
    PLAIN = auto()
    SLIGHTLY = auto()
    MORE = auto()
    LESS = auto()
    NONE = auto()


class Precedence(IntEnum):
    """Terms apply in this order, so a later kind overrides an earlier one."""

    TOPIC = auto()  # A noun such as "lines". Dropped when another term changes the same field.
    MOOD = auto()
    SPECIFIC = auto()


SHIFT_SCALES = {Modifier.SLIGHTLY: 0.6, Modifier.MORE: 1.3}
# What a negated choice falls back to.
NEUTRAL_VALUES = {
    "palette": Palette.NATURAL,
    "paper": Paper.COLD_PRESS,
    "background": Background.SCENE,
    "face_treatment": FaceTreatment.ILLUSTRATED,
}


@dataclass(frozen=True)
class Meaning:
    label: str
    """What the user is shown as understood."""
    changes: tuple[Change, ...] = ()
    family: Family | None = None
    style_id: str | None = None
    excluded_family: Family | None = None


@dataclass(frozen=True)
class Term:
    phrases: str
    """Comma-separated. Plurals, comparatives and typos need no entry."""
    plain: Meaning | None
    less: Meaning | None
    none: Meaning | None = None
    """Defaults to less."""
    more: Meaning | None = None
    """Defaults to plain, with larger shifts."""
    precedence: Precedence = Precedence.SPECIFIC

    @property
    def topic(self) -> str:
        """The first field that the term changes. "No" carries over terms that share it."""
        meaning = self.plain or self.less
        return meaning.changes[0].field if meaning and not meaning.family else "family"

    def get_meaning(self, modifier: Modifier) -> Meaning | None:
        if modifier is Modifier.NONE:
            return self.none or self.less
        if modifier is Modifier.LESS:
            return self.less
        if modifier is Modifier.MORE and self.more:
            return self.more
        scale = SHIFT_SCALES.get(modifier, 1)
        return self.plain and replace(self.plain, changes=scale_shifts(self.plain.changes, scale))


def scale_shifts(changes: tuple[Change, ...], scale: float) -> tuple[Change, ...]:
    return tuple(
        Shift(change.field, change.amount * scale) if isinstance(change, Shift) else change
        for change in changes
    )


def invert_changes(changes: tuple[Change, ...]) -> tuple[Change, ...]:
    inverted: list[Change] = []
    for change in scale_shifts(changes, -1):
        if isinstance(change, Assign):
            inverted.append(Replace(change.field, change.value, NEUTRAL_VALUES[change.field]))
        elif isinstance(change, Add):
            inverted.append(Remove(change.field, change.item))
        elif isinstance(change, Shift):
            inverted.append(change)
    return tuple(inverted)


def define_term(
    label: str,
    phrases: str,
    *changes: Change,
    opposite: str | None = None,
    precedence: Precedence = Precedence.SPECIFIC,
) -> Term:
    """Negating the term undoes changes, and is shown as opposite."""
    less = Meaning(opposite or f"not {label}", invert_changes(changes))
    return Term(phrases, Meaning(label, changes), less, precedence=precedence)


def define_mood(label: str, phrases: str, *changes: Change) -> Term:
    return define_term(
        label, phrases, *changes, opposite=f"less {label}", precedence=Precedence.MOOD
    )


def define_medium(
    label: str, phrases: str, family: Family, precedence: Precedence = Precedence.SPECIFIC
) -> Term:
    less = Meaning(f"not {label}", excluded_family=family)
    return Term(phrases, Meaning(label, family=family), less, precedence=precedence)


def define_hue(hue: Hue, phrases: str) -> Term:
    boost = (Add("boosted_hues", hue), Remove("reduced_hues", hue))
    reduce = (Add("reduced_hues", hue), Remove("boosted_hues", hue))
    return Term(
        phrases,
        plain=Meaning(hue.value, boost),
        more=Meaning(f"more {hue.value}", boost),
        less=Meaning(f"less {hue.value}", reduce),
        none=Meaning(f"no {hue.value}", reduce),
    )


def define_decoration(decoration: Decoration, phrases: str) -> Term:
    label = decoration.value.replace("_", " ")
    return define_term(label, phrases, Add("decorations", decoration), opposite=f"no {label}")
