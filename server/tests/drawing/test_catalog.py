import json
import subprocess
import sys
from collections import Counter
from pathlib import Path

import pytest

from drawing.catalog import STYLES
from drawing.config import StyleConfig
from drawing.media import get_medium
from drawing.options import FaceTreatment, Family, Palette
from drawing.tools.samples import format_gallery

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


def test_each_family_has_7_or_8_of_53_styles():
    counts = Counter(style.family for style in STYLES)

    assert sorted(counts.values()) == [7, 7, 7, 8, 8, 8, 8]


@pytest.mark.parametrize("attribute", ["id", "name", "description"])
def test_no_two_styles_share(attribute):
    assert len({getattr(style, attribute) for style in STYLES}) == len(STYLES)


def test_every_style_has_a_sample():
    assert [style.id for style in STYLES if not style.sample_path.is_file()] == []


def test_every_technique_exists():
    unknown = [
        style.id
        for style in STYLES
        if style.config.technique not in get_medium(style.family).TECHNIQUES
    ]

    assert unknown == []


@pytest.mark.parametrize("family", [Family.WATERCOLOR, Family.OIL_PASTEL, Family.CRAYON])
def test_painted_family_has_two_picture_book_styles(family):
    treatments = [style.config.face_treatment for style in STYLES if style.family is family]

    assert treatments.count(FaceTreatment.PICTURE_BOOK) >= 2


def test_line_art_includes_monochrome():
    palettes = [style.config.palette for style in STYLES if style.family is Family.LINE_ART]

    assert Palette.MONOCHROME in palettes


def test_gallery_page_is_current():
    docs_directory = SERVER_DIRECTORY.parent / "docs"

    assert (docs_directory / "styles.md").read_text("utf-8") == format_gallery(docs_directory)


def test_config_survives_json():
    configs = [style.config for style in STYLES]

    stored = json.loads(json.dumps([config.to_dict() for config in configs]))

    assert [StyleConfig.from_dict(data) for data in stored] == configs


def test_stored_config_with_missing_and_unknown_keys_loads():
    data = {"family": "crayon", "technique": "classic", "removed_field": 1}

    assert StyleConfig.from_dict(data) == StyleConfig(Family.CRAYON, "classic")


def test_modules_of_the_api_process_import_no_heavy_library():
    script = (
        "import sys, drawing.catalog, drawing.descriptions, drawing.photo;"
        "print(*sys.modules.keys() & {'cv2', 'numba', 'scipy', 'onnxruntime', 'django'})"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY)

    assert output.split() == []
