"""How much of a reference answer an explanation conveys. It needs no rubric."""

from collections.abc import Sequence

from rapidfuzz import fuzz, process

from saygist.analysis.scoring.arithmetic import scale_between
from saygist.analysis.scoring.passage import Passage, Term, collect_concepts
from saygist.analysis.text.stop_words import STOP_WORDS

TITLE_TERM_WEIGHT = 0.2
# Stop words count a little, because a short reference such as "No, both do" has no others.
STOP_WORD_WEIGHT = 0.1
POLARITY_MISMATCH_CREDIT = 0.5
NO_CREDIT_SIMILARITY, FULL_CREDIT_SIMILARITY = 60, 100
# Graders give most of the credit for part of the reference's words, so recall is made concave.
RECALL_EXPONENT = 0.6


def measure_reference_coverage(title: Passage, reference: Passage, answer: Passage) -> float:
    """Returns a value from 0 to 1."""
    title_concepts = collect_concepts(title.terms)
    answer_polarities = {(term.concept, term.is_negated) for term in answer.terms}
    answer_stems = list({answer.tokens[term.token_index].stem for term in answer.terms})

    def rate_term(term: Term) -> float:
        if (term.concept, term.is_negated) in answer_polarities:
            return 1
        if (term.concept, not term.is_negated) in answer_polarities:
            return POLARITY_MISMATCH_CREDIT
        return _rate_closest_spelling(reference.tokens[term.token_index].stem, answer_stems)

    stop_words = STOP_WORDS.intersection(reference.words)
    matched_stop_words = stop_words.intersection(answer.words)
    total_weight = STOP_WORD_WEIGHT * len(stop_words)
    matched_weight = STOP_WORD_WEIGHT * len(matched_stop_words)
    for concept, term in {term.concept: term for term in reference.terms}.items():
        weight = TITLE_TERM_WEIGHT if concept in title_concepts else 1
        total_weight += weight
        matched_weight += weight * rate_term(term)
    return float((matched_weight / total_weight) ** RECALL_EXPONENT) if total_weight else 0.0


def _rate_closest_spelling(stem: str, answer_stems: Sequence[str]) -> float:
    match = process.extractOne(
        stem, answer_stems, scorer=fuzz.ratio, score_cutoff=NO_CREDIT_SIMILARITY
    )
    return scale_between(match[1], NO_CREDIT_SIMILARITY, FULL_CREDIT_SIMILARITY) if match else 0
