"""Turns redraw feedback into the next version's config."""

from dataclasses import replace

from drawing.catalog import STYLES
from drawing.config import FeedbackChip, RedrawNote, StyleConfig
from drawing.descriptions import (
    ParsedDescription,
    apply_description,
    choose_style,
    parse_description,
)
from drawing.descriptions.changes import Assign, Change, Shift, apply_changes
from drawing.options import SINGLE_COLOR_PALETTES, Background, FaceTreatment, Family, Palette

# Each is followed by one that looks clearly different. No two steps lead back to the start.
NEXT_FAMILY = {
    Family.WATERCOLOR: Family.COLLAGE,
    Family.COLLAGE: Family.CRAYON,
    Family.CRAYON: Family.STICKERS,
    Family.STICKERS: Family.OIL_PASTEL,
    Family.OIL_PASTEL: Family.LINE_ART,
    Family.LINE_ART: Family.WATERCOLOR,
    Family.PETS: Family.LINE_ART,
}
# A warm palette is followed by a cool one, an unnatural one by NATURAL, and any other by SUNSET.
NEXT_PALETTE = {
    **dict.fromkeys(
        (Palette.SUNSET, Palette.SUNRISE, Palette.AUTUMN, Palette.EARTHY, Palette.RETRO),
        Palette.OCEAN,
    ),
    **dict.fromkeys((Palette.NIGHT, *SINGLE_COLOR_PALETTES), Palette.NATURAL),
}
QUIETER_BACKGROUNDS = {Background.SCENE: Background.FADED}
ALTERNATIVE_BACKGROUNDS = {Background.SCENE: Background.FADED, Background.FADED: Background.SCENE}
PATTERNS = (Background.DOTS, Background.STRIPES, Background.GINGHAM, Background.SUNBURST)


def apply_redraw_note(config: StyleConfig, note: RedrawNote) -> StyleConfig:
    """Return a config that differs from config. The note's text overrides its chips."""
    description = parse_description(note.text)
    changed = change_style(config, description, FeedbackChip.WRONG_STYLE in note.chips)
    for chip in FeedbackChip:
        if chip in note.chips:
            changed = apply_changes(changed, get_chip_changes(chip, changed, description))
    changed = apply_description(changed, description)
    if changed == config:
        changed = apply_changes(changed, get_variation(changed))
    # The seed places the marks, and a user who objects only to the colors keeps them.
    keeps_layout = set(note.chips) == {FeedbackChip.COLORS}
    return replace(changed, seed=config.seed if keeps_layout else config.seed + 1)


def change_style(
    config: StyleConfig, description: ParsedDescription, is_wrong_style: bool
) -> StyleConfig:
    """Return the config of the style that description names, or of a different one if need be."""
    if description.family is None:
        if not is_wrong_style and config.family not in description.excluded_families:
            return config
        excluded = description.excluded_families | {config.family}
        families = (NEXT_FAMILY[config.family], *Family)
        family = next((item for item in families if item not in excluded), families[0])
        return choose_style(replace(description, family=family)).config
    named = choose_style(description).config
    if description.style_id or named.family is not config.family:
        return named
    siblings = [style.config for style in STYLES if style.family is config.family]
    if named.technique != config.technique and (is_wrong_style or named != siblings[0]):
        return named
    if is_wrong_style:
        return next(item for item in siblings if item.technique != config.technique)
    return config


def get_chip_changes(
    chip: FeedbackChip, config: StyleConfig, description: ParsedDescription
) -> tuple[Change, ...]:
    match chip:
        case FeedbackChip.FACES:
            return (
                Assign("face_treatment", FaceTreatment.LIKENESS),
                Assign("head_scale", 1.0),
                Shift("face_emphasis", 0.6),
                Shift("detail", 0.15),
            )
        case FeedbackChip.COLORS if not description.changes_colors:
            return (
                Assign("palette", NEXT_PALETTE.get(config.palette, Palette.SUNSET)),
                *(Assign(field, 0.0) for field in ("warmth", "saturation", "brightness")),
                Assign("boosted_hues", ()),
            )
        case FeedbackChip.TOO_BUSY:
            return (
                Shift("detail", -0.3),
                Assign("background", get_quieter_background(config.background)),
                Assign("decorations", ()),
            )
        case FeedbackChip.DETAILS_LOST:
            return (Shift("detail", 0.45),)
        case _:
            return ()


def get_quieter_background(background: Background) -> Background:
    if background in PATTERNS:
        return Background.WASH
    return QUIETER_BACKGROUNDS.get(background, Background.PLAIN)


def get_variation(config: StyleConfig) -> tuple[Change, ...]:
    """Another take in the same style, for feedback that names nothing to change."""
    other_background = Background.DOTS if config.background is Background.WASH else Background.WASH
    return (
        Assign("background", ALTERNATIVE_BACKGROUNDS.get(config.background, other_background)),
        Shift("intensity", 0.3 if config.intensity <= 0.6 else -0.4),
        Shift("detail", 0.2 if config.detail <= 0.6 else -0.25),
        Shift("warmth", 0.35 if config.warmth <= 0 else -0.7),
    )
