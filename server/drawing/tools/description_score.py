"""Scores the description parser on a file of labelled descriptions."""

import argparse
import re
from pathlib import Path

from drawing.config import StyleConfig
from drawing.descriptions import build_custom_config, parse_description

CHECK_PATTERN = re.compile(r"([a-z_]+)([=<>+-])(.+)")


def read_cases(path: Path) -> list[tuple[str, list[str]]]:
    """Return each line's description and checks. The file's header explains its format."""
    lines = [line for line in path.read_text("utf-8").splitlines() if not line.startswith("#")]
    return [(text, checks.split()) for text, checks in (line.split(" => ") for line in lines)]


def passes_check(config: StyleConfig, check: str) -> bool:
    _, field, operator, operand, _ = CHECK_PATTERN.split(check)
    value = getattr(config, field)
    match operator:
        case "+":
            return operand in value
        case "-":
            return operand not in value
        case ">":
            return bool(value > float(operand))
        case "<":
            return bool(value < float(operand))
        case _:
            return (
                value in operand.split("|") if isinstance(value, str) else value == float(operand)
            )


def find_failed_checks(text: str, checks: list[str]) -> list[str]:
    is_understood = bool(parse_description(text).understood_terms)
    if checks == ["nothing"]:
        return checks if is_understood else []
    config = build_custom_config(text)
    return [check for check in checks if not (is_understood and passes_check(config, check))]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cases", type=Path)
    cases = read_cases(parser.parse_args().cases)
    failures = {
        text: failed for text, checks in cases if (failed := find_failed_checks(text, checks))
    }
    for text, failed in failures.items():
        print(
            f"{text!r}: {' '.join(failed)}; understood {parse_description(text).understood_terms}"
        )
    print(f"{len(cases) - len(failures)} of {len(cases)} descriptions pass every check")


if __name__ == "__main__":
    main()
