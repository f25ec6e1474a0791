"""Plate normalisation."""

from sweepline.typed_text import normalize_typed_text


def normalize_plate(plate: str) -> str:
    """Return the display form of `plate`: NFKC, upper case, single spaces."""
    return " ".join(normalize_typed_text(plate).upper().split())


def build_plate_key(plate: str) -> str:
    """Return the form of `plate` that search and uniqueness use: its letters and digits."""
    return "".join(character for character in normalize_plate(plate) if character.isalnum())
