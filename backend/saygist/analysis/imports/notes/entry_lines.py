"""Recognizes the lines of a word list that are not entries."""

import re

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.patterns import SENTENCE_END, count_words

_MAX_EXAMPLE_WORD_COUNT = 25
_FIRST_WORD = re.compile(r"(?!(?:the|to) )\b[^\W\d]{3,}")
_EXAMPLE_LABEL = re.compile(r"(?:e\.?g\.?|ex\.|for example)[,:]? ", re.I)
NOT_A_TERM = re.compile(
    r"(?:notes?|remarks?|examples?|ex|e\.g\.|tips?|hints?|sources?|see also|directions"
    r"|instructions|proof|nb|https?|www|slides|summary|q\d+|step \d+|fig(?:ure|\.) \d+|table \d+)",
    re.I,
)


def is_example(blocks: list[Block], index: int, term_index: int) -> bool:
    """Whether `blocks[index]` is labelled as an example, or uses the term at `term_index`."""
    if index >= len(blocks) or blocks[index].level:
        return False
    if _EXAMPLE_LABEL.match(blocks[index].text):
        return True
    word = _FIRST_WORD.search(blocks[term_index].text.lower())
    if word is None:
        return False
    stem = word[0][: max(len(word[0]) - 3, 4)]  # The example may inflect the word.
    sentence = blocks[index].text.lower()
    is_short = count_words(sentence) <= _MAX_EXAMPLE_WORD_COUNT
    return is_short and stem in sentence and SENTENCE_END.search(sentence) is not None
