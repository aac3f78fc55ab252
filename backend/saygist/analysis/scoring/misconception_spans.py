"""Lists the spans of a transcript that assert something like a wording of a misconception."""

import re
from bisect import bisect
from collections.abc import Collection, Iterator, Sequence
from typing import NamedTuple

from saygist.analysis.scoring.false_claims import Wording
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.passage import Passage, Term, collect_concepts, contains_sequence
from saygist.analysis.scoring.stance import is_refuted
from saygist.analysis.scoring.statements import StatementIndex
from saygist.analysis.text.stop_words import NEGATIONS, parse_words

MIN_RECALL = 0.35
SPAN_SLACK_TOKEN_COUNT = 8
MARGIN_TOKEN_COUNT = 4
NEGATION_MARGIN_TOKEN_COUNT = 3
HEDGE_MARGIN_TOKEN_COUNT = 2

_CONJUNCTIONS = parse_words("and but while whereas so")
_HEDGE = re.compile(
    r"\b(can(?! not| never)|may|might|could(?! not| never)|some|sometimes|often|usually|partly|also"
    r"|like|seems?)\b"
)


class Span(NamedTuple):
    """`terms` runs from the first match to the last, and `concepts` holds the matched ones."""

    terms: Sequence[Term]
    concepts: Sequence[str]

    @property
    def first_index(self) -> int:
        return self.terms[0].token_index

    @property
    def last_index(self) -> int:
        return self.terms[-1].token_index


def list_clause_starts(speech: Passage) -> list[int]:
    """In a correct contrast, "A is X and B is Y", a span from A to Y must not cross the "and"."""
    conjunctions = {index for index, word in enumerate(speech.words) if word in _CONJUNCTIONS}
    return sorted(conjunctions.union(filter(speech.starts_later_sentence, speech.gaps)))


def find_asserted_spans(
    speech: Passage, clause_starts: Sequence[int], wording: Wording, statements: StatementIndex
) -> list[Span]:
    return [
        span
        for span in _find_similar_spans(speech, clause_starts, wording)
        if not _follows_true_statement(statements, wording, span)
        and not _substitutes_true_term(statements, wording, span)
        and not _has_opposite_term(speech, wording, span)
        and not _is_hedged(speech, wording, span)
        and _has_same_polarity(speech, wording, span)
        and not is_refuted(speech, span.first_index, span.last_index)
    ]


def is_complete(wording: Wording, span: Span) -> bool:
    """Tells whether `span` has every term of `wording`, in order."""
    return len(span.concepts) == len(wording.weights) and contains_sequence(
        (term.concept for term in span.terms), (term.concept for term in wording.passage.terms)
    )


def list_nearby_terms(speech: Passage, span: Span) -> list[Term]:
    """Returns the terms of `span` and of its margins."""
    start, end = span.first_index - MARGIN_TOKEN_COUNT, span.last_index + MARGIN_TOKEN_COUNT
    return [term for term in speech.terms if start <= term.token_index <= end]


def _find_similar_spans(
    speech: Passage, clause_starts: Sequence[int], wording: Wording
) -> Iterator[Span]:
    """Yields, for each matched term, the longest span that starts there within one clause."""
    weights = wording.weights
    hits = [(index, term) for index, term in enumerate(speech.terms) if term.concept in weights]
    if not _is_similar(wording, {term.concept for _, term in hits}):
        return
    max_token_count = len(wording.passage.tokens) + SPAN_SLACK_TOKEN_COUNT
    # A span may cross a conjunction that the wording has too.
    limits = [
        index
        for index in clause_starts
        if speech.words[index] not in wording.words or speech.starts_later_sentence(index)
    ]
    limits.append(len(speech.tokens))
    for hit_index, (start, first) in enumerate(hits):
        limit = min(limits[bisect(limits, first.token_index)], first.token_index + max_token_count)
        concepts, end = [first.concept], start
        for index, term in hits[hit_index + 1 :]:
            if term.token_index >= limit:
                break
            if term.concept not in concepts:
                concepts.append(term.concept)
                end = index
        if _is_similar(wording, concepts):
            yield Span(speech.terms[start : end + 1], concepts)


def _is_similar(wording: Wording, concepts: Collection[str]) -> bool:
    return len(concepts) > 1 and wording.measure_recall(concepts) >= MIN_RECALL


def _follows_true_statement(statements: StatementIndex, wording: Wording, span: Span) -> bool:
    """The span omits or reorders terms of the wording, and what is left is in a true statement."""
    return not is_complete(wording, span) and statements.has_sequence(span.concepts)


def _substitutes_true_term(statements: StatementIndex, wording: Wording, span: Span) -> bool:
    """The span omits a term of the wording, and has a true statement's term in that position."""
    positions = {concept: index for index, concept in enumerate(wording.weights)}
    concepts = [term.concept for term in span.terms]
    return any(
        before in positions
        and concept not in positions
        and positions.get(after) == positions[before] + 2
        and (statements.has_term_pair(before, concept) or statements.has_term_pair(concept, after))
        for before, concept, after in zip(concepts, concepts[1:], concepts[2:], strict=False)
    )


def _has_opposite_term(speech: Passage, wording: Wording, span: Span) -> bool:
    other_concepts = collect_concepts(list_nearby_terms(speech, span)) - wording.weights.keys()
    return any(OPPOSITES.get(concept) in wording.weights for concept in other_concepts)


def _is_hedged(speech: Passage, wording: Wording, span: Span) -> bool:
    text = speech.join_words(span.first_index - HEDGE_MARGIN_TOKEN_COUNT, span.last_index + 1)
    return not wording.words.issuperset(_HEDGE.findall(text))


def _has_same_polarity(speech: Passage, wording: Wording, span: Span) -> bool:
    if NEGATIONS & wording.words:
        start = span.first_index - NEGATION_MARGIN_TOKEN_COUNT
        end = span.last_index + NEGATION_MARGIN_TOKEN_COUNT + 1
        return not NEGATIONS.isdisjoint(speech.join_words(start, end).split())
    negated_concepts = {term.concept for term in wording.passage.terms if term.is_negated}
    affirmed_concepts = wording.weights.keys() - negated_concepts
    return not any(term.is_negated and term.concept in affirmed_concepts for term in span.terms)
