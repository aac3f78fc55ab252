"""Finds a phrase in a text by the stems of its words."""

from saygist.analysis.text.tokens import tokenize_text

Stems = tuple[str, ...]


def get_stems(text: str) -> Stems:
    return tuple(token.stem for token in tokenize_text(text))


def join_stems(stems: Stems) -> str:
    """The surrounding spaces make a substring test match whole words only."""
    return f" {' '.join(stems)} "


def contains_stems(stems: Stems, phrase: Stems) -> bool:
    return join_stems(phrase) in join_stems(stems)
