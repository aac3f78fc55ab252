"""Widens matched words to a readable excerpt of a transcript that may have no punctuation."""

from saygist.analysis.scoring.passage import CONJUNCTIONS, SUBJECT_PRONOUNS, Passage
from saygist.analysis.text.stop_words import FUNCTION_WORDS, HESITATIONS, parse_words

MAX_EXTENSION_TOKEN_COUNT = 8

_DISCOURSE_MARKERS = parse_words("okay ok well yeah basically anyway also now like")
_CLAUSE_OPENERS = CONJUNCTIONS | _DISCOURSE_MARKERS | parse_words("whereas where")
_LEADING_WORDS = _DISCOURSE_MARKERS | parse_words("and but so because then")
_DETERMINERS = parse_words("the a an your our their its this these each some most")
_AUXILIARIES = parse_words("is are was were can will would has have had do does did")
_PRONOUNS = SUBJECT_PRONOUNS | parse_words("that this")
_VALID_FINAL_WORDS = parse_words(
    "it them you us him itself themselves yourself up down out off again too more less most all "
    "other else 1 ones there here away around over not nothing everything everyone anything"
)


def rate_boundary(passage: Passage, index: int) -> float:
    """Returns how likely a clause starts at token `index`, from 0 (cannot) to 4 (certain)."""
    tokens = passage.tokens
    if index in (0, len(tokens)) or passage.has_punctuation_before(index):
        return 4
    previous, word = tokens[index - 1].word, tokens[index].word
    following = tokens[index + 1].word if index + 1 < len(tokens) else ""
    if previous in FUNCTION_WORDS and previous not in _VALID_FINAL_WORDS:
        return 0
    if not HESITATIONS.isdisjoint(
        passage.text[tokens[index - 1].end : tokens[index].start].split()
    ):
        return 2.5
    if word in ("and", "like"):
        return 3 if following in _PRONOUNS | _DETERMINERS | _CLAUSE_OPENERS else 1.5
    if word in _CLAUSE_OPENERS or (word, following) == ("for", "example"):
        return 3
    if word in _PRONOUNS and (
        following in _AUXILIARIES or word in ("i", "he", "she", "we", "they")
    ):
        return 3
    if word in SUBJECT_PRONOUNS:
        return 1.5
    return 1 if word in _DETERMINERS else 0.5


def extract_quote(passage: Passage, first_index: int, last_index: int) -> str:
    """Returns the exact text of the clauses around the tokens `first_index` to `last_index`."""
    tokens = passage.tokens
    starts = range(first_index, max(0, first_index - MAX_EXTENSION_TOKEN_COUNT) - 1, -1)
    ends = range(last_index + 1, min(len(tokens), last_index + 1 + MAX_EXTENSION_TOKEN_COUNT) + 1)
    start, end = _choose_boundary(passage, starts), _choose_boundary(passage, ends)
    while start < first_index and tokens[start].word in _LEADING_WORDS:
        start += 1
    return passage.text[tokens[start].start : tokens[end - 1].end]


def _choose_boundary(passage: Passage, indexes: range) -> int:
    return max(
        indexes, key=lambda index: rate_boundary(passage, index) - 0.25 * indexes.index(index)
    )
