"""Compiles a rubric's misconceptions into what sets each one apart from the true statements."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from typing import NamedTuple

from saygist.analysis.scoring.passage import (
    Pair,
    Passage,
    collect_concepts,
    collect_term_pairs,
    collect_word_pairs,
    parse_topic_text,
)
from saygist.content.models import Misconception

TRUE_TERM_FACTOR = 0.5


class Wording(NamedTuple):
    """`weights` maps each concept, in order. One that a true statement also uses weighs less."""

    passage: Passage
    weights: Mapping[str, float]

    def measure_recall(self, concepts: Iterable[str]) -> float:
        return sum([self.weights[concept] for concept in concepts]) / sum(self.weights.values())


class FalseClaim(NamedTuple):
    wordings: Sequence[Wording]
    correction: str
    # The pairs of nearby concepts in any wording.
    term_pairs: set[Pair]
    # What a wording has and no true statement has.
    false_concepts: set[str]
    false_word_pairs: set[Pair]
    # What the correction has and no wording has.
    correction_concepts: set[str]


def compile_false_claims(
    misconceptions: Sequence[Misconception],
    statements: Sequence[Passage],
    get_weight: Callable[[str], float],
) -> list[FalseClaim]:
    true_word_pairs = {pair for item in statements for pair in collect_word_pairs(item.tokens)}
    # A correction restates its misconception, so its terms say nothing about the truth.
    corrections = {item.correction for item in misconceptions}
    true_terms = [
        term for item in statements if item.text not in corrections for term in item.terms
    ]
    true_polarities = {(term.concept, term.is_negated) for term in true_terms}

    def compile_wording(passage: Passage) -> Wording:
        weights = {
            term.concept: get_weight(term.concept)
            * (TRUE_TERM_FACTOR if (term.concept, term.is_negated) in true_polarities else 1)
            for term in passage.terms
        }
        return Wording(passage, weights)

    def compile_claim(misconception: Misconception) -> FalseClaim:
        passages = [parse_topic_text(text) for text in misconception.wordings]
        concepts = {term.concept for item in passages for term in item.terms}
        word_pairs = {pair for item in passages for pair in collect_word_pairs(item.tokens)}
        correction = parse_topic_text(misconception.correction)
        return FalseClaim(
            wordings=[compile_wording(item) for item in passages],
            correction=correction.text,
            term_pairs={pair for item in passages for pair in collect_term_pairs(item.terms)},
            false_concepts=concepts - collect_concepts(true_terms),
            false_word_pairs=word_pairs - true_word_pairs,
            correction_concepts=collect_concepts(correction.terms) - concepts,
        )

    return [compile_claim(item) for item in misconceptions]
