"""Finds the rubric's misconceptions among the claims that a transcript asserts.

A misconception shares most of its words with the truth, so each span that resembles one of its
wordings is weighed on what only the misconception says, against the closest true statement.
"""

from collections.abc import Iterator, Mapping, Sequence
from itertools import pairwise
from operator import mul
from typing import NamedTuple

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.passage import Passage, Term, parse_topic_text
from saygist.analysis.scoring.stance import is_refuted
from saygist.analysis.scoring.topic_profile import TopicProfile
from saygist.analysis.text.stop_words import NEGATIONS, parse_words
from saygist.analysis.text.tokens import Token

MIN_RECALL = 0.4
SPAN_SLACK_TOKEN_COUNT = 8
MARGIN_BEFORE_TOKEN_COUNT, MARGIN_AFTER_TOKEN_COUNT = 4, 5
NEGATION_MARGIN_TOKEN_COUNT = 2
PAIR_DISTANCE = 3
TRUE_TERM_FACTOR = 0.5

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
    has_absolute_word: float
    has_opposite_term: float


# Fitted by logistic regression on model-labelled explanations, then rounded.
EVIDENCE_WEIGHTS = Evidence(2.7, 1.8, 1.1, 0.7, 0.9, -1.5, 0.8, -1.3)
MIN_EVIDENCE = 4.9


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
            wordings = [parse_topic_text(text) for text in misconception.wordings]
            for wording in wordings:
                for hits in self._find_spans(wording):
                    span = hits[0].token_index, hits[-1].token_index
                    if self._has_same_polarity(wording, hits) and not is_refuted(
                        self._speech, *span
                    ):
                        evidence = self._measure_evidence(wording, wordings, hits)
                        yield evidence, Finding(*span, misconception.correction)

    def _find_spans(self, wording: Passage) -> Iterator[list[Term]]:
        """Yields each short run of the wording's terms, without repeats, that has enough weight."""
        weights = self._weigh_terms(wording)
        min_weight = MIN_RECALL * sum(weights.values())
        max_length = len(wording.tokens) + SPAN_SLACK_TOKEN_COUNT
        hits = [term for term in self._speech.terms if term.concept in weights]
        for start, first in enumerate(hits):
            span: dict[str, Term] = {}
            for term in hits[start:]:
                if term.token_index - first.token_index >= max_length:
                    break
                if span.setdefault(term.concept, term) is term and (
                    sum(weights[concept] for concept in span) >= min_weight
                ):
                    yield list(span.values())

    def _weigh_terms(self, wording: Passage) -> Mapping[str, float]:
        return {
            term.concept: self._profile.get_weight(term.concept)
            * (TRUE_TERM_FACTOR if (term.concept, term.is_negated) in self._true_claims else 1)
            for term in wording.terms
        }

    def _has_same_polarity(self, wording: Passage, hits: Sequence[Term]) -> bool:
        if NEGATIONS.isdisjoint(token.word for token in wording.tokens):
            negated_concepts = {term.concept for term in wording.terms if term.is_negated}
            return not any(
                term.is_negated and term.concept not in negated_concepts for term in hits
            )
        heads = {term.concept for term in wording.terms if term.is_negation_head}
        start = max(0, hits[0].token_index - NEGATION_MARGIN_TOKEN_COUNT - 1)
        end = hits[-1].token_index + NEGATION_MARGIN_TOKEN_COUNT + 1
        has_negation = any(token.word in NEGATIONS for token in self._speech.tokens[start:end])
        return has_negation and all(term.is_negated for term in hits if term.concept in heads)

    def _measure_evidence(
        self, wording: Passage, wordings: Sequence[Passage], hits: Sequence[Term]
    ) -> Evidence:
        get_weight = self._profile.get_weight
        start = max(0, hits[0].token_index - MARGIN_BEFORE_TOKEN_COUNT)
        end = hits[-1].token_index + MARGIN_AFTER_TOKEN_COUNT + 1
        tokens = self._speech.tokens[start:end]
        terms = [term for term in self._speech.terms if start <= term.token_index < end]
        concepts = {term.concept for term in terms}
        claims = _collect_claims(terms)
        matched_concepts = [term.concept for term in hits]
        weights = self._weigh_terms(wording)
        false_concepts = {term.concept for item in wordings for term in item.terms}
        false_term_pairs = {pair for item in wordings for pair in _collect_term_pairs(item.terms)}
        word_pairs = _collect_word_pairs(tokens) & _collect_word_pairs(wording.tokens)
        term_pairs = _collect_term_pairs(terms) & false_term_pairs
        true_weight = max(
            sum(get_weight(concept) for concept, _ in claims & statement_claims)
            for statement_claims in self._statement_claims
        )
        return Evidence(
            recall=sum(weights[concept] for concept in matched_concepts) / sum(weights.values()),
            is_complete=matched_concepts == list(weights),
            false_word_pairs=len(word_pairs - self._true_word_pairs) ** 0.5,
            false_term_pairs=len(term_pairs - self._true_term_pairs) ** 0.5,
            other_wording_weight=sum(
                map(get_weight, (concepts & false_concepts).difference(matched_concepts))
            ),
            true_statement_lead=true_weight - sum(map(get_weight, matched_concepts)),
            has_absolute_word=any(token.word in _ABSOLUTE_WORDS for token in tokens),
            has_opposite_term=any(
                OPPOSITES.get(concept) in concepts - weights.keys() for concept in weights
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
