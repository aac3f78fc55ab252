"""Reduces a text to its terms: the concepts that it mentions, each affirmed or negated."""

import re
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from saygist.analysis.scoring.lexicon import DECREASE, INCREASE, get_concept
from saygist.analysis.text.stop_words import HESITATIONS, NEGATIONS, STOP_WORDS, parse_words
from saygist.analysis.text.tokens import Token, tokenize_text

# Stop words that change what a claim says.
_QUALIFIERS = parse_words(
    "more less most all every everything everyone everybody only before after"
)
_IGNORED_WORDS = (STOP_WORDS - _QUALIFIERS) | {"instead", "rather"}
_DIRECTIONS = {"up": INCREASE, "down": DECREASE}
_AMBIGUOUS_WORDS = {*_DIRECTIONS, "mean"}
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
_SCOPE_ENDS = CONJUNCTIONS | parse_words("i he she we they just instead yet")
_COPULAS = parse_words("is was are were")
_IMPLIED_NEGATION = re.compile(r"\b(instead of|rather than|(fail|fails|failed|unable|too \w+) to)$")
_IMPLIED_NEGATION_ENDS = parse_words("of than to")
_AFFIRMING_PAIRS = {
    ("not", "only"),
    ("not", "just"),
    ("no", "matter"),
    ("no", "wonder"),
    ("no", "doubt"),
}
_DENIAL_WORDS = parse_words("true case")
_NEGATION_SCOPE_TERM_COUNT = 3
_DENIAL_SCOPE_TERM_COUNT = 8
_TERM_PAIR_DISTANCE = 3
_SENTENCE_END = re.compile(r"(?<=[.!?])\s+(?![a-z])|\n+")
_SENTENCE_PUNCTUATION = frozenset(".!?")
_CLAUSE_PUNCTUATION = frozenset(".!?;:,—()\n")

Pair = tuple[str, str]


@dataclass(slots=True)
class Term:
    """`is_negation_head` marks the first term that a negation covers."""

    concept: str
    token_index: int
    is_negated: bool = False
    is_negation_head: bool = False


@dataclass(frozen=True, slots=True)
class Passage:
    """`tokens` and their `words` exclude hesitations and immediately repeated words.

    `gaps` maps a token index to the text before that token, unless it is a single space.
    """

    text: str
    tokens: Sequence[Token]
    words: Sequence[str]
    gaps: Mapping[int, str]
    terms: Sequence[Term]

    def has_punctuation_before(self, token_index: int) -> bool:
        return _has_punctuation(self.gaps.get(token_index, ""))

    def starts_later_sentence(self, token_index: int) -> bool:
        return not _SENTENCE_PUNCTUATION.isdisjoint(self.gaps.get(token_index, ""))

    def join_words(self, start_index: int, end_index: int) -> str:
        return " ".join(self.words[max(0, start_index) : end_index])


def parse_passage(text: str) -> Passage:
    return build_passage(text, tokenize_text(text))


# Holds every text of the library, which `Corpus` parses at startup so that no request has to.
parse_topic_text = lru_cache(maxsize=40_000)(parse_passage)


def split_sentences(text: str) -> list[str]:
    return [sentence.strip() for sentence in _SENTENCE_END.split(text) if sentence.strip()]


def build_passage(text: str, spoken_tokens: Sequence[Token]) -> Passage:
    tokens: list[Token] = []
    for token in spoken_tokens:
        if token.word not in HESITATIONS and not (tokens and tokens[-1].word == token.word):
            tokens.append(token)
    words = [token.word for token in tokens]
    gaps = {
        index: gap
        for index, (previous, token) in enumerate(pairwise(tokens), start=1)
        if (gap := text[previous.end : token.start]) != " "
    }
    return Passage(text, tuple(tokens), words, gaps, tuple(_extract_terms(tokens, words, gaps)))


def collect_concepts(terms: Iterable[Term]) -> set[str]:
    return {term.concept for term in terms}


def contains_sequence(concepts: Iterable[str], sequence: Iterable[str]) -> bool:
    """Tells whether `concepts` has all of `sequence` in that order, with or without gaps."""
    remaining_concepts = iter(concepts)
    return all(concept in remaining_concepts for concept in sequence)


def collect_word_pairs(tokens: Sequence[Token]) -> set[Pair]:
    return set(pairwise([token.stem for token in tokens]))


def collect_term_pairs(terms: Sequence[Term]) -> set[Pair]:
    """Pairs each concept with the few that follow it."""
    concepts = [term.concept for term in terms]
    pairs: set[Pair] = set()
    for distance in range(1, _TERM_PAIR_DISTANCE + 1):
        pairs.update(zip(concepts, concepts[distance:], strict=False))
    return pairs


def _has_punctuation(gap: str) -> bool:
    return not _CLAUSE_PUNCTUATION.isdisjoint(gap)


def _extract_terms(
    tokens: Sequence[Token], words: list[str], gaps: Mapping[int, str]
) -> list[Term]:
    terms = []
    scope_term_count, is_head = 0, False
    for index, word in enumerate(words):
        if scope_term_count and (
            _ends_negation_scope(words, index, scope_term_count)
            or _has_punctuation(gaps.get(index, ""))
        ):
            scope_term_count = 0
        if word in NEGATIONS:
            scope_term_count, is_head = _measure_negation_scope(words, index), True
        elif word in _IMPLIED_NEGATION_ENDS and _ends_implied_negation(words, index):
            scope_term_count, is_head = _NEGATION_SCOPE_TERM_COUNT, False
        elif scope_term_count > _NEGATION_SCOPE_TERM_COUNT and word in _DENIAL_WORDS:
            continue
        elif word not in _IGNORED_WORDS or (
            word in _AMBIGUOUS_WORDS and _is_content_word_in_context(words, index)
        ):
            concept = _DIRECTIONS.get(word) or get_concept(tokens[index].stem)
            if scope_term_count:
                terms.append(Term(concept, index, is_negated=True, is_negation_head=is_head))
                scope_term_count, is_head = scope_term_count - 1, False
            else:
                terms.append(Term(concept, index))
    return terms


def _ends_implied_negation(words: Sequence[str], index: int) -> bool:
    return bool(_IMPLIED_NEGATION.search(" ".join(words[max(0, index - 2) : index + 1])))


def _is_content_word_in_context(words: Sequence[str], index: int) -> bool:
    """Tells whether the stop word at `index` is a direction ("goes up") or the noun "mean"."""
    if words[index] in _DIRECTIONS:
        return not _MOTION_VERBS.isdisjoint(words[max(0, index - _MOTION_VERB_DISTANCE) : index])
    return index > 0 and words[index - 1] == "the"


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
    if not following_words or (words[index], following_words[0]) in _AFFIRMING_PAIRS:
        return 0
    if words[index - 2 : index + 1] == ["all", "or", "nothing"]:
        return 0
    if "that" in following_words and not _DENIAL_WORDS.isdisjoint(following_words):
        return _DENIAL_SCOPE_TERM_COUNT
    return _NEGATION_SCOPE_TERM_COUNT
