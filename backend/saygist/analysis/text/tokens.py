"""Splits English text into normalised tokens that keep their offsets."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple

from saygist.analysis.text.spoken_numbers import read_number
from saygist.analysis.text.stems import stem_word
from saygist.analysis.text.stop_words import STOP_WORDS

_WORD = re.compile(r"[0-9]+(?:,[0-9]{3}\b|\.[0-9]+)+|[^\W_]+(?:['’][^\W_]+)*|%")
_NEGATED_AUXILIARY = re.compile(
    r"(is|are|was|were|do|does|did|has|have|had|could|would|should|must|need|ca|wo|ai|sha)n'?t"
)
_AUXILIARY_BASE_FORMS = {"ca": "can", "wo": "will", "ai": "is", "sha": "shall"}
_CLITICS = {"re": "are", "ve": "have", "ll": "will", "d": "would", "m": "am"}
_PRONOUNS_BEFORE_IS = frozenset(["it", "that", "there", "here", "what", "who", "he", "she"])
_EXPANSIONS = {"cannot": ("can", "not"), "%": ("percent",), "thats": ("that", "is")}


class Token(NamedTuple):
    """`word` is in lower case, without accents; a number is in digits, however it was written.

    `start` and `end` are offsets into the text. The parts of a contraction share their offsets.
    """

    word: str
    stem: str
    start: int
    end: int


def tokenize_text(text: str) -> list[Token]:
    words: list[str] = []
    spans: list[tuple[int, int]] = []
    for match in _WORD.finditer(text):
        for word in _normalize_word(match[0]):
            words.append(word)
            spans.append(match.span())

    tokens = []
    index = 0
    while index < len(words):
        word, end_index = read_number(words, index) or (words[index], index + 1)
        tokens.append(Token(word, stem_word(word), spans[index][0], spans[end_index - 1][1]))
        index = end_index
    return tokens


def extract_content_stems(text: str) -> list[str]:
    """Returns the stems of the words in `text` that are not stop words, in order."""
    return [token.stem for token in tokenize_text(text) if token.word not in STOP_WORDS]


@lru_cache(maxsize=100_000)
def _normalize_word(raw_word: str) -> tuple[str, ...]:
    decomposed = unicodedata.normalize("NFKD", raw_word).casefold().replace("’", "'")
    word = "".join(c for c in decomposed if not unicodedata.combining(c) and c != ",")
    if word in _EXPANSIONS:
        return _EXPANSIONS[word]
    if negated := _NEGATED_AUXILIARY.fullmatch(word):
        return _AUXILIARY_BASE_FORMS.get(negated[1], negated[1]), "not"
    base, _, clitic = word.rpartition("'")
    if base and clitic in _CLITICS:
        return base, _CLITICS[clitic]
    if base and clitic == "s":
        return (base, "is") if base in _PRONOUNS_BEFORE_IS else (base,)
    return (word.replace("'", ""),) if word else ()
