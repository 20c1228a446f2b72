"""Words for one built-in style. Its name always selects it and needs no entry here."""

from drawing.catalog import get_style
from drawing.descriptions.terms import Meaning, Precedence, Term


def define_style(style_id: str, phrases: str, precedence: Precedence = Precedence.MOOD) -> Term:
    style = get_style(style_id)
    meaning = Meaning(style.name, family=style.family, style_id=style.id)
    return Term(phrases, meaning, None, precedence=precedence)


TERMS = (
    define_style("wet_bloom", "wet on wet, wet in wet, drip, splatter"),
    define_style("travel_journal", "ink and wash, line and wash, urban sketch"),
    define_style("picnic_gouache", "gouache, poster paint"),
    define_style("sepia_study", "dry brush"),
    define_style("swirling_sky", "van gogh, swirl"),
    define_style("garden_dots", "pointillism, pointillist, seurat"),
    define_style("neon_night", "neon sign, neon light, glow in the dark"),
    define_style("fridge_door", "zigzag"),
    define_style("ink_dots", "stipple, dotwork"),
    define_style("chalkboard", "blackboard"),
    define_style("sunday_comic", "comic, comic book, manga, halftone"),
    define_style("wandering_line", "one line, single line, continuous line"),
    define_style("bold_cutouts", "matisse"),
    define_style("painted_tissue", "eric carle"),
    define_style("felt_applique", "applique, made of felt, patchwork, quilt"),
    define_style("paper_mosaic", "mosaic"),
    define_style("holographic", "holo, iridescent, foil"),
    define_style("enamel_pin", "enamel"),
    define_style("embroidered_patch", "embroidery, embroidered"),
    define_style("pixel_pal", "pixel, pixelated, 8 bit, 8bit, video game"),
    define_style("garden_wreath", "wreath"),
    define_style("royal_portrait", "royal, regal, renaissance, old master"),
    define_style("postage_stamp", "stamp, engraving, engraved, etching"),
    define_style("linocut", "lino, woodcut, woodblock, block print"),
    define_style("pop_star", "pop art, warhol, screen print, risograph"),
    define_style("sumi_ink", "sumi, sumi e, ink wash"),
    define_style("cross_stitch", "needlepoint, crossstitch"),
)
