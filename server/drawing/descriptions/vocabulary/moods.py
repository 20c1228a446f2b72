"""Words for a mood. Each changes several fields a little, and any specific term overrides it."""

from drawing.descriptions.changes import Add, Assign, Shift
from drawing.descriptions.terms import define_mood
from drawing.options import Background, Decoration, FaceTreatment, Palette

TERMS = (
    define_mood(
        "dreamy",
        "dreamy, dream, dreamlike, ethereal, hazy, mist, fog",
        Shift("intensity", -0.2),
        Shift("brightness", 0.3),
        Shift("line_weight", -0.3),
        Assign("background", Background.FADED),
    ),
    define_mood(
        "cozy",
        "cozy, homey, snug, hygge, comfy, candlelight, candlelit, cottagecore",
        Shift("warmth", 0.5),
    ),
    define_mood(
        "cheerful",
        "cheerful, cheery, happy, joyful, joy, sunny, sunshine, upbeat, lively, energetic",
        Shift("saturation", 0.4),
        Shift("brightness", 0.25),
        Shift("warmth", 0.2),
    ),
    define_mood(
        "calm",
        "calm, peaceful, serene, quiet, tranquil, relaxed, relaxing, zen, soothing",
        Shift("saturation", -0.25),
        Shift("detail", -0.15),
    ),
    define_mood(
        "moody",
        "moody, gloomy, sad, melancholy, somber, mysterious, spooky, gothic, stormy, lonely",
        Shift("brightness", -0.45),
        Shift("saturation", -0.3),
        Shift("warmth", -0.2),
    ),
    define_mood(
        "dramatic",
        "dramatic, epic, cinematic, contrast, high contrast",
        Shift("intensity", 0.35),
        Shift("brightness", -0.25),
    ),
    define_mood(
        "romantic",
        "romantic, romance, valentine, lovey dovey",
        Add("decorations", Decoration.HEARTS),
        Shift("warmth", 0.3),
    ),
    define_mood(
        "magical",
        "magic, magical, whimsical, enchanted, fairy, fairytale, fairy tale, fantasy",
        Add("decorations", Decoration.SPARKLES),
        Shift("saturation", 0.2),
    ),
    define_mood(
        "playful",
        "playful, fun, funny, silly, goofy, quirky",
        Assign("face_treatment", FaceTreatment.PICTURE_BOOK),
        Shift("saturation", 0.35),
    ),
    define_mood(
        "cute",
        "cute, kawaii, adorable, sweet",
        Assign("face_treatment", FaceTreatment.PICTURE_BOOK),
        Assign("palette", Palette.PASTEL),
    ),
    define_mood(
        "festive",
        "festive, party, birthday, celebration, celebrate",
        Add("decorations", Decoration.CONFETTI),
        Shift("saturation", 0.3),
    ),
    define_mood(
        "elegant",
        "elegant, classy, sophisticated, refined, graceful",
        Shift("line_weight", -0.3),
        Shift("saturation", -0.25),
    ),
)
