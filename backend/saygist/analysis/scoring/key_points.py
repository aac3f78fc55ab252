"""Finds the part of a transcript that best conveys each key point."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate

from saygist.analysis.scoring.arithmetic import scale_between
from saygist.analysis.scoring.passage import Term
from saygist.analysis.scoring.quotes import QuoteExtractor
from saygist.analysis.scoring.topic_profile import KeyPointProfile

WINDOW_TOKEN_COUNT = 20
MAX_QUOTED_SPAN_TOKEN_COUNT = 16
FULL_EVIDENCE_WEIGHT = 4.0
# A point without a rubric has one wording, which a paraphrase matches less well.
DERIVED_STRENGTH_FACTOR = 1.25
NO_CREDIT_STRENGTH = 0.38
FULL_CREDIT_STRENGTH = 0.8
CONVEYED_CREDIT = 0.45
TOKEN_COST = 0.08
BOUNDARY_COST = 0.05


@dataclass(frozen=True)
class KeyPointMatch:
    """`credit` runs from 0 to 1. The indexes bound the tokens that convey the point, if any do."""

    key_point: KeyPointProfile
    credit: float
    first_index: int
    last_index: int

    @property
    def is_conveyed(self) -> bool:
        return self.credit >= CONVEYED_CREDIT


def match_key_point(
    key_point: KeyPointProfile, quotes: QuoteExtractor, terms: Sequence[Term]
) -> KeyPointMatch:
    """`terms` holds the transcript's terms that can earn credit, in order."""
    hits = [term for term in terms if term.concept in key_point.weights]
    best_strength, best_window = 0.0, hits[:0]
    end = 0
    for start, first in enumerate(hits):
        previous_end = end
        while end < len(hits) and hits[end].token_index - first.token_index < WINDOW_TOKEN_COUNT:
            end += 1
        if end == previous_end:
            continue
        concepts = {term.concept for term in hits[start:end]}
        strength = _measure_strength(key_point, concepts)
        if strength > best_strength:
            best_strength, best_window = strength, hits[start:end]
    if key_point.is_derived:
        best_strength *= DERIVED_STRENGTH_FACTOR
    credit = scale_between(best_strength, NO_CREDIT_STRENGTH, FULL_CREDIT_STRENGTH)
    if credit < CONVEYED_CREDIT:
        return KeyPointMatch(key_point, credit, 0, 0)
    return KeyPointMatch(key_point, credit, *_find_densest_span(key_point, quotes, best_window))


def _find_densest_span(
    key_point: KeyPointProfile, quotes: QuoteExtractor, window: Sequence[Term]
) -> tuple[int, int]:
    """Drops the stray matches at the edges of `window`, which belong to neighbouring clauses."""
    first_index = window[0].token_index
    costs = list(
        accumulate(
            TOKEN_COST + BOUNDARY_COST * max(0, rating + 1) ** 2
            for rating in quotes.boundary_ratings[first_index : window[-1].token_index + 1]
        )
    )
    best_value, best_span = 0.0, (first_index, first_index)
    for start, first in enumerate(window):
        concepts, weight = set(), 0.0
        for last in window[start:]:
            if last.token_index - first.token_index >= MAX_QUOTED_SPAN_TOKEN_COUNT:
                break
            if last.concept not in concepts:
                concepts.add(last.concept)
                weight += key_point.weights[last.concept]
            cost = costs[last.token_index - first_index] - costs[first.token_index - first_index]
            if (value := weight - cost) > best_value:
                best_value, best_span = value, (first.token_index, last.token_index)
    return best_span


def _measure_strength(key_point: KeyPointProfile, concepts: set[str]) -> float:
    """Averages the recall of the closest wording and the evidence pooled from all wordings."""
    get_weight = key_point.weights.__getitem__
    recall = max(
        sum(map(get_weight, concepts & wording)) / total_weight
        for wording, total_weight in key_point.wordings.items()
    )
    return (recall + sum(map(get_weight, concepts)) / FULL_EVIDENCE_WEIGHT) / 2
