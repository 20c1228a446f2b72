"""Every term that a description or a redraw note can use."""

from drawing.descriptions.vocabulary import colors, marks, media, moods, surroundings, techniques

TERMS = (
    *media.TERMS,
    *techniques.TERMS,
    *colors.TERMS,
    *moods.TERMS,
    *marks.TERMS,
    *surroundings.TERMS,
)
