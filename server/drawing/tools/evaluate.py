"""Draws real photos in every style and reports each fault. Exits with 1 if there is any."""

import argparse
import sys
from collections import defaultdict
from pathlib import Path

from drawing.analysis import PhotoAnalysis
from drawing.tools.faults import CHECKS, create_drawing
from drawing.tools.photos import analyze_file, list_photos, select_styles


def describe_faces(analysis: PhotoAnalysis) -> str:
    """A false beard, false glasses or a human face on an animal shows only beside the photo."""
    descriptions = [
        f"eyewear {face.eyewear}, beard {face.beard.name.lower()}"
        if face.is_mesh_reliable
        else "drawn from the photo"
        for face in analysis.faces
    ]
    return f"{len(descriptions)} human faces" + "".join(f" [{text}]" for text in descriptions)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos", nargs="+", type=Path, help="files or directories")
    parser.add_argument("--styles", nargs="+", help="style ids or families; default: all")
    arguments = parser.parse_args()
    results = defaultdict(list)
    for path in list_photos(arguments.photos):
        analysis = analyze_file(path)
        print(f"{path.name}: {describe_faces(analysis)}", flush=True)
        for style in select_styles(arguments.styles):
            drawing = create_drawing(analysis, style.config)
            for check in CHECKS:
                if drawing.scene.people and check.applies_to(style.config):
                    value = check.measure(drawing)
                    results[check.name].append(check.accepts(value))
                    if not check.accepts(value):
                        print(f"  {style.id}: {check.name} is {value:.2f}, outside {check.limits}")
    for name, outcomes in results.items():
        print(f"{name}: {outcomes.count(False)} faults in {len(outcomes)} drawings of people")
    sys.exit(not all(all(outcomes) for outcomes in results.values()))


if __name__ == "__main__":
    main()
