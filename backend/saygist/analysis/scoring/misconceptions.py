"""Finds the rubric's misconceptions among the claims that a transcript asserts.

A misconception shares most of its words with the truth, so each span that resembles one of its
wordings is weighed on what only the misconception says, against what the true statements say.
"""

from math import sqrt
from operator import mul
from typing import NamedTuple

from saygist.analysis.scoring.false_claims import FalseClaim, Wording
from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.misconception_spans import (
    MARGIN_TOKEN_COUNT,
    Span,
    SpanFinder,
    is_complete,
    list_nearby_terms,
)
from saygist.analysis.scoring.passage import (
    Passage,
    collect_concepts,
    collect_term_pairs,
    collect_word_pairs,
)
from saygist.analysis.scoring.topic_profile import TopicProfile

CORRECTION_WEIGHT_SMOOTHING = 0.5
# A wording said in full is a mistake even when the transcript has the truth elsewhere.
COMPLETE_SPAN_CORRECTION_FACTOR = 0.3


class Evidence(NamedTuple):
    """The measurements of one span, with its margins, against one wording."""

    # The matched share of the wording's weight.
    recall: float
    is_complete: float
    # The last term of a wording is usually the false one.
    lacks_last_term: float
    # Adjacent words, and further concepts, that only the misconception has.
    false_word_pairs: float
    false_concept_weight: float
    # Pairs of nearby concepts that only the true statements have.
    true_term_pairs: float
    # How much more weight the closest true statement matches than the wording does.
    true_statement_lead: float
    # The share of the correction's own concepts that the transcript has anywhere.
    correction_recall: float


# Rounded from a logistic regression on model-labelled explanations and sentences.
EVIDENCE_WEIGHTS = Evidence(
    recall=4.1,
    is_complete=1.3,
    lacks_last_term=-0.9,
    false_word_pairs=1.2,
    false_concept_weight=1.9,
    true_term_pairs=-0.8,
    true_statement_lead=-0.8,
    correction_recall=-3.7,
)
MIN_EVIDENCE = 3.65


def find_misconceptions(profile: TopicProfile, speech: Passage) -> list[Finding]:
    """Returns the findings with the strongest evidence first."""
    strengths: list[tuple[float, Finding]] = []
    span_finder = SpanFinder(speech, profile.statements)
    for claim in profile.false_claims:
        for wording in claim.wordings:
            for span in span_finder.find_asserted_spans(wording):
                evidence = _measure_evidence(profile, speech, claim, wording, span)
                finding = Finding(span.first_index, span.last_index, claim.correction)
                strengths.append((sum(map(mul, evidence, EVIDENCE_WEIGHTS)), finding))
    strengths.sort(reverse=True)
    return [finding for strength, finding in strengths if strength >= MIN_EVIDENCE]


def _measure_evidence(
    profile: TopicProfile, speech: Passage, claim: FalseClaim, wording: Wording, span: Span
) -> Evidence:
    start = max(0, span.first_index - MARGIN_TOKEN_COUNT)
    word_pairs = collect_word_pairs(speech.tokens[start : span.last_index + MARGIN_TOKEN_COUNT + 1])
    terms = list_nearby_terms(speech, span)
    term_pairs = collect_term_pairs(terms) - claim.term_pairs
    other_concepts = collect_concepts(terms).difference(span.concepts)
    true_weight = profile.statements.measure_best_match(terms, profile.get_weight)
    is_span_complete = is_complete(wording, span)
    correction_factor = COMPLETE_SPAN_CORRECTION_FACTOR if is_span_complete else 1
    return Evidence(
        recall=wording.measure_recall(span.concepts),
        is_complete=is_span_complete,
        lacks_last_term=wording.passage.terms[-1].concept not in span.concepts,
        false_word_pairs=sqrt(len(word_pairs & claim.false_word_pairs)),
        false_concept_weight=sqrt(profile.sum_weights(other_concepts & claim.false_concepts)),
        true_term_pairs=sqrt(sum(profile.statements.has_term_pair(*pair) for pair in term_pairs)),
        true_statement_lead=true_weight - profile.sum_weights(span.concepts),
        correction_recall=correction_factor * _measure_correction_recall(profile, speech, claim),
    )


def _measure_correction_recall(profile: TopicProfile, speech: Passage, claim: FalseClaim) -> float:
    spoken_weight = profile.sum_weights(claim.correction_concepts & collect_concepts(speech.terms))
    total_weight = profile.sum_weights(claim.correction_concepts)
    return spoken_weight / (total_weight + CORRECTION_WEIGHT_SMOOTHING)
