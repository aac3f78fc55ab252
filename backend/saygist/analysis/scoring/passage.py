"""Reduces a text to its terms: the concepts that it mentions, each affirmed or negated."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple

from saygist.analysis.scoring.lexicon import DECREASE, INCREASE, get_concept
from saygist.analysis.text.stop_words import HESITATIONS, NEGATIONS, STOP_WORDS, parse_words
from saygist.analysis.text.tokens import Token, tokenize_text

# Stop words that change what a claim says.
_QUALIFIERS = parse_words(
    "more less most all every everything everyone everybody only before after"
)
_IGNORED_WORDS = STOP_WORDS - _QUALIFIERS
_DIRECTIONS = {"up": INCREASE, "down": DECREASE}
_MOTION_VERBS = parse_words(
    """
    go goes going went gone push pushes pushed pushing drive drives drove driving bid bids
    shoot shoots shot bring brings brought move moves moved put puts keep keeps
    """
)
_MOTION_VERB_DISTANCE = 3

CONJUNCTIONS = parse_words(
    "and but so because since although though while whereas which when if then unless until"
)
SUBJECT_PRONOUNS = parse_words("i it he she we they you there")
_SCOPE_ENDS = CONJUNCTIONS | parse_words("i he she we they just instead")
_COPULAS = parse_words("is was are were")
_NEGATING_WORDS = NEGATIONS | {"instead", "rather"}
_NEGATING_PAIRS = {("instead", "of"), ("rather", "than")}
_AFFIRMING_WORDS_AFTER_NEGATION = parse_words("only just matter wonder doubt")
_DENIAL_WORDS = parse_words("true case")
_NEGATION_SCOPE_TERM_COUNT = 3
_DENIAL_SCOPE_TERM_COUNT = 8
_CLAUSE_PUNCTUATION = frozenset(".!?;:,—()\n")


class Term(NamedTuple):
    """`is_negation_head` marks the first term that a negation covers."""

    concept: str
    token_index: int
    is_negated: bool = False
    is_negation_head: bool = False


@dataclass(frozen=True)
class Passage:
    """`tokens` excludes hesitations and immediately repeated words."""

    text: str
    tokens: Sequence[Token]
    terms: Sequence[Term]

    def has_punctuation_before(self, token_index: int) -> bool:
        return _has_punctuation_before(self.text, self.tokens, token_index)


def parse_passage(text: str) -> Passage:
    return build_passage(text, tokenize_text(text))


def build_passage(text: str, spoken_tokens: Sequence[Token]) -> Passage:
    tokens: list[Token] = []
    for token in spoken_tokens:
        if token.word not in HESITATIONS and not (tokens and tokens[-1].word == token.word):
            tokens.append(token)
    return Passage(text, tokens, _extract_terms(text, tokens))


def _has_punctuation_before(text: str, tokens: Sequence[Token], index: int) -> bool:
    return index > 0 and not _CLAUSE_PUNCTUATION.isdisjoint(
        text[tokens[index - 1].end : tokens[index].start]
    )


def _extract_terms(text: str, tokens: Sequence[Token]) -> list[Term]:
    words = [token.word for token in tokens]
    terms = []
    scope_term_count, is_head = 0, False
    for index, word in enumerate(words):
        if scope_term_count and (
            _ends_negation_scope(words, index, scope_term_count)
            or _has_punctuation_before(text, tokens, index)
        ):
            scope_term_count = 0
        if word in _NEGATING_WORDS:
            scope_term_count, is_head = _measure_negation_scope(words, index), True
        elif scope_term_count > _NEGATION_SCOPE_TERM_COUNT and word in _DENIAL_WORDS:
            continue
        elif word not in _IGNORED_WORDS or (word in _DIRECTIONS and _follows_motion(words, index)):
            concept = _DIRECTIONS.get(word) or get_concept(tokens[index].stem)
            is_negated = scope_term_count > 0
            terms.append(Term(concept, index, is_negated, is_negated and is_head))
            scope_term_count, is_head = max(0, scope_term_count - 1), False
    return terms


def _follows_motion(words: Sequence[str], index: int) -> bool:
    return not _MOTION_VERBS.isdisjoint(words[max(0, index - _MOTION_VERB_DISTANCE) : index])


def _ends_negation_scope(words: Sequence[str], index: int, scope_term_count: int) -> bool:
    if scope_term_count > _NEGATION_SCOPE_TERM_COUNT:
        return False
    starts_clause = words[index] in ("it", "that") and not _COPULAS.isdisjoint(
        words[index + 1 : index + 2]
    )
    return starts_clause or words[index] in _SCOPE_ENDS


def _measure_negation_scope(words: Sequence[str], index: int) -> int:
    """Returns how many terms the word at `index` negates. "Not true that" negates a clause."""
    following_words = words[index + 1 : index + 4]
    if not following_words or following_words[0] in _AFFIRMING_WORDS_AFTER_NEGATION:
        return 0
    if words[index] not in NEGATIONS:
        is_negating = (words[index], following_words[0]) in _NEGATING_PAIRS
        return _NEGATION_SCOPE_TERM_COUNT if is_negating else 0
    if "that" in following_words and not _DENIAL_WORDS.isdisjoint(following_words):
        return _DENIAL_SCOPE_TERM_COUNT
    return _NEGATION_SCOPE_TERM_COUNT
