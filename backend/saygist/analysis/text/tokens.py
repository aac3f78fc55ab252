"""Splits English text into normalised tokens that keep their offsets."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache

from saygist.analysis.text.spoken_numbers import find_numbers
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


@dataclass(slots=True)
class Token:
    """`word` is in lower case, without accents; a number is in digits, however it was written.

    `start` and `end` are offsets into the text. The parts of a contraction share their offsets.
    """

    word: str
    stem: str
    start: int
    end: int


def tokenize_text(text: str) -> list[Token]:
    tokens = [
        Token(word, stem_word(word), match.start(), match.end())
        for match in _WORD.finditer(text)
        for word in _normalize_word(match[0])
    ]
    numbers = list(find_numbers([token.word for token in tokens]))
    # From the end, so that a replacement does not shift the indexes of the others.
    for digits, start_index, end_index in reversed(numbers):
        number = Token(digits, digits, tokens[start_index].start, tokens[end_index - 1].end)
        tokens[start_index:end_index] = [number]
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
