import pytest
from PIL import Image

from drawing.__main__ import main
from drawing.catalog import STYLES
from tests.drawing.figures import PHOTO_DIRECTORY

PHOTO = str(PHOTO_DIRECTORY / "coffee_cup.jpg")


def test_list_styles_prints_one_id_per_line(capsys):
    main(["--list-styles"])

    assert capsys.readouterr().out.splitlines() == [style.id for style in STYLES]


def test_description_with_feedback_writes_a_drawing(tmp_path):
    output_path = tmp_path / "new" / "drawing.png"

    main([PHOTO, "--description", "crayon", "--feedback", "colors", "--output", str(output_path)])

    assert Image.open(output_path).size == (1100, 1400)


@pytest.mark.parametrize(
    ("arguments", "message"),
    [
        ([PHOTO, "--description", "asdf"], "no term of --description"),
        ([PHOTO, "--style", "missing"], "unknown --style"),
        ([__file__], "photo_unreadable"),
        (["missing.jpg"], "No such file"),
    ],
)
def test_bad_input_exits_with_a_message(tmp_path, arguments, message):
    with pytest.raises(SystemExit, match=message):
        main([*arguments, "--output", str(tmp_path / "drawing.png")])
