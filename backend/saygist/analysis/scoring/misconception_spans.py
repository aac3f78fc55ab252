"""Lists the spans of a transcript that assert something like a wording of a misconception."""

from collections.abc import Iterator, Mapping, Sequence

from saygist.analysis.scoring.passage import Passage, Term
from saygist.analysis.scoring.stance import is_refuted
from saygist.analysis.text.stop_words import NEGATIONS

MIN_RECALL = 0.35
SPAN_SLACK_TOKEN_COUNT = 8
NEGATION_MARGIN_TOKEN_COUNT = 3


def find_asserted_spans(
    speech: Passage, wording: Passage, weights: Mapping[str, float]
) -> Iterator[list[Term]]:
    """Yields the matched terms of each span. `weights` maps the concepts of `wording`."""
    for span in _find_spans(speech, weights, len(wording.tokens) + SPAN_SLACK_TOKEN_COUNT):
        first_index, last_index = span[0].token_index, span[-1].token_index
        if (
            _has_same_polarity(speech, wording, span)
            and not any(map(speech.is_sentence_start, range(first_index + 1, last_index + 1)))
            and not is_refuted(speech, first_index, last_index)
        ):
            yield span


def _find_spans(
    speech: Passage, weights: Mapping[str, float], max_token_count: int
) -> Iterator[list[Term]]:
    min_weight = MIN_RECALL * sum(weights.values())
    hits = [term for term in speech.terms if term.concept in weights]
    for start, first in enumerate(hits):
        span: dict[str, Term] = {}
        for term in hits[start:]:
            if term.token_index - first.token_index >= max_token_count:
                break
            if term.concept not in span:
                span[term.concept] = term
                if len(span) > 1 and sum(weights[concept] for concept in span) >= min_weight:
                    yield list(span.values())


def _has_same_polarity(speech: Passage, wording: Passage, span: Sequence[Term]) -> bool:
    if any(token.word in NEGATIONS for token in wording.tokens):
        start = max(0, span[0].token_index - NEGATION_MARGIN_TOKEN_COUNT)
        end = span[-1].token_index + NEGATION_MARGIN_TOKEN_COUNT + 1
        return any(token.word in NEGATIONS for token in speech.tokens[start:end])
    negated_concepts = {term.concept for term in wording.terms if term.is_negated}
    return all(term.concept in negated_concepts for term in span if term.is_negated)
