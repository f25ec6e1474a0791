"""Normalisation of the identifiers that users type or paste."""

import unicodedata


def normalize_typed_text(text: str) -> str:
    """Apply NFKC, and drop invisible format characters and surrounding whitespace."""
    characters = unicodedata.normalize("NFKC", text)
    return "".join(
        character for character in characters if unicodedata.category(character) != "Cf"
    ).strip()
