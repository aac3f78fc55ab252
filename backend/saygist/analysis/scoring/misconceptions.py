"""Finds the rubric's misconceptions among the claims that a transcript asserts.

A misconception shares most of its words with the truth, so each span that resembles one of its
wordings is weighed on what only the misconception says, against the closest true statement.
"""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from itertools import pairwise
from operator import mul
from typing import NamedTuple

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.misconception_spans import find_asserted_spans
from saygist.analysis.scoring.passage import Passage, Term, parse_topic_text
from saygist.analysis.scoring.topic_profile import TopicProfile
from saygist.analysis.text.stop_words import parse_words
from saygist.analysis.text.tokens import Token
from saygist.content.models import Misconception

MARGIN_BEFORE_TOKEN_COUNT, MARGIN_AFTER_TOKEN_COUNT = 4, 5
PAIR_DISTANCE = 3
TRUE_TERM_FACTOR = 0.5
CORRECTION_WEIGHT_SMOOTHING = 0.5

_ABSOLUTE_WORDS = parse_words(
    """
    all every always everything everyone everybody whole entire completely totally only just simply
    purely exactly actually really basically same forever permanently guarantees proves
    """
)

Pair = tuple[str, str]


class Evidence(NamedTuple):
    """The measurements of one span against one wording."""

    # The matched share of the wording's weight. A term that the truth also uses weighs less.
    recall: float
    # 1 when every term of the wording is present, in order.
    is_complete: float
    # Adjacent words, and nearby terms, that a wording has and no true statement has.
    false_word_pairs: float
    false_term_pairs: float
    # The weight of nearby terms from the misconception's other wordings.
    other_wording_weight: float
    # How much more weight the closest true statement matches than the wording does.
    true_statement_lead: float
    # The share of the correction's own terms that the transcript has anywhere.
    correction_recall: float
    has_absolute_word: float
    has_opposite_term: float


class _FalseClaim(NamedTuple):
    wordings: Sequence[Passage]
    concepts: set[str]
    term_pairs: set[Pair]
    correction_recall: float


# Fitted by logistic regression on model-labelled explanations, then rounded.
EVIDENCE_WEIGHTS = Evidence(
    recall=2.8,
    is_complete=1.4,
    false_word_pairs=1.1,
    false_term_pairs=0.6,
    other_wording_weight=0.8,
    true_statement_lead=-1.2,
    correction_recall=-2.8,
    has_absolute_word=0.7,
    has_opposite_term=-1.1,
)
MIN_EVIDENCE = 4.5


def find_misconceptions(profile: TopicProfile, speech: Passage) -> list[Finding]:
    """Returns the findings with the strongest evidence first."""
    weighed_findings = [
        (sum(map(mul, evidence, EVIDENCE_WEIGHTS)), finding)
        for evidence, finding in MisconceptionMatcher(profile, speech).list_candidates()
    ]
    return [finding for weight, finding in sorted(weighed_findings)[::-1] if weight >= MIN_EVIDENCE]


class MisconceptionMatcher:
    def __init__(self, profile: TopicProfile, speech: Passage) -> None:
        self._profile = profile
        self._speech = speech
        statements = [statement.passage for statement in profile.statements]
        self._statement_claims = [_collect_claims(passage.terms) for passage in statements]
        self._true_term_pairs = set[Pair]().union(
            *(_collect_term_pairs(item.terms) for item in statements)
        )
        self._true_word_pairs = set[Pair]().union(
            *(_collect_word_pairs(item.tokens) for item in statements)
        )
        # A correction restates its misconception, so its terms say nothing about the truth.
        corrections = {item.correction for item in profile.misconceptions}
        self._true_claims = _collect_claims(
            [term for item in statements if item.text not in corrections for term in item.terms]
        )

    def list_candidates(self) -> Iterator[tuple[Evidence, Finding]]:
        for misconception in self._profile.misconceptions:
            claim = self._compile_claim(misconception)
            for wording in claim.wordings:
                weights = self._weigh_terms(wording)
                for span in find_asserted_spans(self._speech, wording, weights):
                    yield (
                        self._measure_evidence(claim, wording, weights, span),
                        Finding(
                            span[0].token_index, span[-1].token_index, misconception.correction
                        ),
                    )

    def _compile_claim(self, misconception: Misconception) -> _FalseClaim:
        wordings = [parse_topic_text(text) for text in misconception.wordings]
        concepts = {term.concept for wording in wordings for term in wording.terms}
        term_pairs = set[Pair]().union(*(_collect_term_pairs(item.terms) for item in wordings))
        correction = parse_topic_text(misconception.correction)
        correction_concepts = {term.concept for term in correction.terms} - concepts
        spoken_concepts = correction_concepts & {term.concept for term in self._speech.terms}
        correction_recall = self._sum_weights(spoken_concepts) / (
            self._sum_weights(correction_concepts) + CORRECTION_WEIGHT_SMOOTHING
        )
        return _FalseClaim(
            wordings, concepts, term_pairs - self._true_term_pairs, correction_recall
        )

    def _sum_weights(self, concepts: Iterable[str]) -> float:
        return sum(map(self._profile.get_weight, concepts))

    def _weigh_terms(self, wording: Passage) -> dict[str, float]:
        return {
            term.concept: self._profile.get_weight(term.concept)
            * (TRUE_TERM_FACTOR if (term.concept, term.is_negated) in self._true_claims else 1)
            for term in wording.terms
        }

    def _measure_evidence(
        self,
        claim: _FalseClaim,
        wording: Passage,
        weights: Mapping[str, float],
        span: Sequence[Term],
    ) -> Evidence:
        start = max(0, span[0].token_index - MARGIN_BEFORE_TOKEN_COUNT)
        end = span[-1].token_index + MARGIN_AFTER_TOKEN_COUNT + 1
        tokens = self._speech.tokens[start:end]
        terms = [term for term in self._speech.terms if start <= term.token_index < end]
        matched_concepts = [term.concept for term in span]
        other_concepts = {term.concept for term in terms}.difference(matched_concepts)
        word_pairs = _collect_word_pairs(tokens) & _collect_word_pairs(wording.tokens)
        spoken_claims = _collect_claims(terms)
        overlaps = filter(None, (spoken_claims & claims for claims in self._statement_claims))
        true_weight = max(
            (self._sum_weights(concept for concept, _ in overlap) for overlap in overlaps),
            default=0,
        )
        return Evidence(
            recall=sum(weights[concept] for concept in matched_concepts) / sum(weights.values()),
            is_complete=matched_concepts == list(weights),
            false_word_pairs=len(word_pairs - self._true_word_pairs) ** 0.5,
            false_term_pairs=len(_collect_term_pairs(terms) & claim.term_pairs) ** 0.5,
            other_wording_weight=self._sum_weights(other_concepts & claim.concepts),
            true_statement_lead=true_weight - self._sum_weights(matched_concepts),
            correction_recall=claim.correction_recall,
            has_absolute_word=any(token.word in _ABSOLUTE_WORDS for token in tokens),
            has_opposite_term=any(
                OPPOSITES.get(concept) in weights for concept in other_concepts - weights.keys()
            ),
        )


def _collect_claims(terms: Sequence[Term]) -> set[tuple[str, bool]]:
    return {(term.concept, term.is_negated) for term in terms}


def _collect_word_pairs(tokens: Sequence[Token]) -> set[Pair]:
    return set(pairwise([token.stem for token in tokens]))


def _collect_term_pairs(terms: Sequence[Term]) -> set[Pair]:
    concepts = [term.concept for term in terms]
    pairs: set[Pair] = set()
    for distance in range(1, PAIR_DISTANCE + 1):
        pairs.update(zip(concepts, concepts[distance:], strict=False))
    return pairs
