"""Finds the rubric's misconceptions among the claims that a transcript asserts.

A misconception shares most of its words with the truth, so each span that resembles one of its
wordings is weighed on what only the misconception says, against the closest true statement.
"""

from collections import defaultdict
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

_CONJUNCTIONS = parse_words("and but while whereas so")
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
    # In a correct contrast, "A is X and B is Y", the span from A to Y crosses a conjunction.
    crosses_conjunction: float
    has_absolute_word: float
    has_opposite_term: float


class _FalseClaim(NamedTuple):
    concepts: set[str]
    term_pairs: set[Pair]
    correction_recall: float


# Rounded from logistic regressions on model-labelled explanations and sentences.
EVIDENCE_WEIGHTS = Evidence(
    recall=2.8,
    is_complete=1.3,
    false_word_pairs=0.6,
    false_term_pairs=0.7,
    other_wording_weight=0.5,
    true_statement_lead=-1.2,
    correction_recall=-2.7,
    crosses_conjunction=-0.7,
    has_absolute_word=0.9,
    has_opposite_term=-1.3,
)
MIN_EVIDENCE = 3.65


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
        self._statement_indexes: defaultdict[tuple[str, bool], list[int]] = defaultdict(list)
        spoken_claims = _collect_claims(speech.terms)
        for index, passage in enumerate(statements):
            for claim in _collect_claims(passage.terms) & spoken_claims:
                self._statement_indexes[claim].append(index)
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
            claim = None
            for wording in map(parse_topic_text, misconception.wordings):
                weights = self._weigh_terms(wording)
                for span in find_asserted_spans(self._speech, wording, weights):
                    claim = claim or self._compile_claim(misconception)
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
        return _FalseClaim(concepts, term_pairs - self._true_term_pairs, correction_recall)

    def _sum_weights(self, concepts: Iterable[str]) -> float:
        return sum(map(self._profile.get_weight, concepts))

    def _match_closest_statement(self, terms: Sequence[Term]) -> float:
        """Returns the largest weight that `terms` shares with one true statement."""
        shared_weights: defaultdict[int, float] = defaultdict(float)
        for claim in _collect_claims(terms):
            weight = self._profile.get_weight(claim[0])
            for index in self._statement_indexes[claim]:
                shared_weights[index] += weight
        return max(shared_weights.values(), default=0)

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
        span_words = self._speech.join_words(span[0].token_index, span[-1].token_index).split()
        added_words = set(span_words).difference(token.word for token in wording.tokens)
        return Evidence(
            recall=sum(weights[concept] for concept in matched_concepts) / sum(weights.values()),
            is_complete=matched_concepts == list(weights),
            false_word_pairs=len(word_pairs - self._true_word_pairs) ** 0.5,
            false_term_pairs=len(_collect_term_pairs(terms) & claim.term_pairs) ** 0.5,
            other_wording_weight=self._sum_weights(other_concepts & claim.concepts),
            true_statement_lead=self._match_closest_statement(terms)
            - self._sum_weights(matched_concepts),
            correction_recall=claim.correction_recall,
            crosses_conjunction=not _CONJUNCTIONS.isdisjoint(added_words),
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
