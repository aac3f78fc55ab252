"""How much of a reference answer an explanation conveys. It needs no rubric."""

from functools import lru_cache
from itertools import pairwise

from saygist.analysis.scoring.passage import Passage
from saygist.analysis.text.stop_words import STOP_WORDS

TITLE_WORD_WEIGHT = 0.3
STOP_WORD_WEIGHT = 0.1
WORD_PAIR_SHARE = 0.15
POLARITY_MISMATCH_CREDIT = 0.5
CHARACTER_GRAM_LENGTH = 4
# Graders give most of the credit for part of the reference's words, so recall is made concave.
RECALL_EXPONENT = 0.6


def measure_reference_coverage(title: Passage, reference: Passage, answer: Passage) -> float:
    """Returns a value from 0 to 1."""
    term_recall = _measure_term_recall(title, reference, answer)
    pair_recall = _measure_pair_recall(title, reference, answer)
    recall = (1 - WORD_PAIR_SHARE) * term_recall + WORD_PAIR_SHARE * pair_recall
    return float(recall**RECALL_EXPONENT)


def _measure_term_recall(title: Passage, reference: Passage, answer: Passage) -> float:
    title_concepts = {term.concept for term in title.terms}
    answer_claims = {(term.concept, term.is_negated) for term in answer.terms}
    answer_grams = {
        gram for term in answer.terms for gram in _split_grams(answer.tokens[term.token_index].stem)
    }
    total_weight = matched_weight = 0.0
    for term in {term.concept: term for term in reference.terms}.values():
        if (term.concept, term.is_negated) in answer_claims:
            credit = 1.0
        elif (term.concept, not term.is_negated) in answer_claims:
            credit = POLARITY_MISMATCH_CREDIT
        else:
            grams = _split_grams(reference.tokens[term.token_index].stem)
            credit = len(grams & answer_grams) / len(grams)
        weight = TITLE_WORD_WEIGHT if term.concept in title_concepts else 1.0
        total_weight += weight
        matched_weight += weight * credit
    # Stop words count a little, because a short reference such as "No, both do" has no others.
    stop_words = {token.word for token in reference.tokens} & STOP_WORDS
    total_weight += STOP_WORD_WEIGHT * len(stop_words)
    matched_weight += STOP_WORD_WEIGHT * len(stop_words & {token.word for token in answer.tokens})
    return matched_weight / total_weight if total_weight else 0.0


def _measure_pair_recall(title: Passage, reference: Passage, answer: Passage) -> float:
    title_pairs, answer_pairs = _collect_pairs(title), _collect_pairs(answer)
    weights = {
        pair: TITLE_WORD_WEIGHT if pair in title_pairs else 1.0
        for pair in _collect_pairs(reference)
    }
    matched_weight = sum(weight for pair, weight in weights.items() if pair in answer_pairs)
    return matched_weight / sum(weights.values()) if weights else 0.0


def _collect_pairs(passage: Passage) -> set[tuple[str, str]]:
    return set(pairwise(["", *(token.stem for token in passage.tokens)]))


@lru_cache(maxsize=20_000)
def _split_grams(stem: str) -> frozenset[str]:
    padded = f" {stem} "
    start_count = max(1, len(padded) - CHARACTER_GRAM_LENGTH + 1)
    return frozenset(padded[start : start + CHARACTER_GRAM_LENGTH] for start in range(start_count))
