"""Tells written language from the noise that a recognizer emits for scribbles and textures."""

import re
from statistics import fmean

from saygist.analysis.imports.notes.languages import is_english_prose
from saygist.analysis.word_frequency import count_english_uses, measure_rarity

_EDGE_PUNCTUATION = ".,;:!?()[]\"'“”‘’«»¿¡*"
_INNER_PUNCTUATION = re.compile(r"[-–—/'’.,:;=+^()]")
_UNPRONOUNCEABLE = re.compile(r"^[^aeiouy]{4,}$|[^aeiouy]{6}|(.)\1\1|q[^uai]|^[aeiou]{4,}$")
_MIXED_CASE = re.compile(r"[a-z][A-Z]{2}|[a-z][A-Z].*[a-z][A-Z]")
_NUMBER = re.compile(r"[$€£]?\d+[a-z%°]{0,3}")
_JOINED_ARTICLE = re.compile(r"\bA([a-z]{4,})(?= [a-z])")
_TRAILING_ARTICLE = re.compile(r"\b(as|at|by|in|is|of|on|to|with)a(?= [a-z])")
_MAX_RARITY = 2
_MIN_WORD_SHARE = 0.7
_MIN_LONG_WORD_SHARE = 0.3
_MAX_SYMBOL_SHARE = 0.35


def is_plausible_text(text: str) -> bool:
    """Whether most of `text` is shaped like words, in any language."""
    tokens = [
        part
        for token in text.split()
        for part in _INNER_PUNCTUATION.split(token.strip(_EDGE_PUNCTUATION))
        if any(map(str.isalnum, part))
    ]
    if not tokens:
        return False
    symbol_share = fmean(character in "~|\\{}<>@#^&`¬§¦" for character in "".join(text.split()))
    long_words = [token for token in tokens if len(token) >= 4 or not token.isascii()]
    non_numbers = [token for token in tokens if not token.isdecimal()]
    return (
        symbol_share < _MAX_SYMBOL_SHARE
        and len(long_words) >= max(_MIN_LONG_WORD_SHARE * len(non_numbers), 1)
        and fmean(map(_is_word, long_words)) >= _MIN_WORD_SHARE
        and len(set(tokens)) >= min(len(tokens) / 10, 8)
    )


def _is_word(token: str) -> bool:
    if not token.isascii():
        return not any(character.isascii() and not character.isalnum() for character in token)
    if not token.isalpha():
        return _NUMBER.fullmatch(token) is not None
    return not (_UNPRONOUNCEABLE.search(token.lower()) or _MIXED_CASE.search(token))


def separate_articles(text: str) -> str:
    """Restores the space that OCR loses beside the English article "a": "Asystem", "ina"."""

    def separate_article(match: re.Match[str]) -> str:
        is_joined = not count_english_uses(match[0].lower())
        return f"A {match[1]}" if is_joined and measure_rarity(match[1]) < _MAX_RARITY else match[0]

    if not is_english_prose(text):
        return text
    return _TRAILING_ARTICLE.sub(r"\1 a", _JOINED_ARTICLE.sub(separate_article, text))
