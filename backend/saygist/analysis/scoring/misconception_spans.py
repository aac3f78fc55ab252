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
# These hedge a claim from within it ("is like a"), and not from before it ("and also").
_CLAUSE_OPENERS = parse_words("also like")
_HEDGE = re.compile(
    r"\b(can(?! not| never)|may|might|could(?! not| never)|some|sometimes|often|usually|partly|also"
    r"|like(?= an?\b)|seems?)\b"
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


class SpanFinder:
    def __init__(self, speech: Passage, statements: StatementIndex) -> None:
        self._speech = speech
        self._statements = statements
        self._concepts = collect_concepts(speech.terms)
        self._sentence_starts = list(filter(speech.starts_later_sentence, speech.gaps))
        self._conjunctions = [item for item in enumerate(speech.words) if item[1] in _CONJUNCTIONS]

    def find_asserted_spans(self, wording: Wording) -> list[Span]:
        if not _is_similar(wording, self._concepts.intersection(wording.weights)):
            return []
        speech = self._speech
        return [
            span
            for span in self._find_similar_spans(wording)
            if not _follows_true_statement(self._statements, wording, span)
            and not _substitutes_true_term(self._statements, wording, span)
            and not _has_opposite_term(speech, wording, span)
            and not _is_hedged(speech, wording, span)
            and _has_same_polarity(speech, wording, span)
            and not is_refuted(speech, span.first_index, span.last_index)
        ]

    def _find_similar_spans(self, wording: Wording) -> Iterator[Span]:
        """Yields, for each matched term, the longest span that starts there within one clause."""
        terms, weights = self._speech.terms, wording.weights
        hits = [(index, term) for index, term in enumerate(terms) if term.concept in weights]
        max_token_count = len(wording.passage.tokens) + SPAN_SLACK_TOKEN_COUNT
        clause_ends = self._list_clause_ends(wording)
        for hit_index, (start, first) in enumerate(hits):
            clause_end = clause_ends[bisect(clause_ends, first.token_index)]
            end_token_index = min(clause_end, first.token_index + max_token_count)
            concepts, end = [first.concept], start
            for index, term in hits[hit_index + 1 :]:
                if term.token_index >= end_token_index:
                    break
                if term.concept not in concepts:
                    concepts.append(term.concept)
                    end = index
            if _is_similar(wording, concepts):
                yield Span(terms[start : end + 1], concepts)

    def _list_clause_ends(self, wording: Wording) -> list[int]:
        """In a correct contrast, "A is X and B is Y", the span from A to Y crosses a conjunction.

        A conjunction that `wording` also has does not end a clause.
        """
        indexes = [index for index, word in self._conjunctions if word not in wording.passage.words]
        return sorted([*indexes, *self._sentence_starts, len(self._speech.tokens)])


def is_complete(wording: Wording, span: Span) -> bool:
    """Tells whether `span` has every term of `wording`, in order."""
    return len(span.concepts) == len(wording.weights) and contains_sequence(
        (term.concept for term in span.terms), (term.concept for term in wording.passage.terms)
    )


def list_nearby_terms(speech: Passage, span: Span) -> list[Term]:
    """Returns the terms of `span` and of its margins."""
    start, end = span.first_index - MARGIN_TOKEN_COUNT, span.last_index + MARGIN_TOKEN_COUNT
    return [term for term in speech.terms if start <= term.token_index <= end]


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
    margin = speech.words[max(0, span.first_index - HEDGE_MARGIN_TOKEN_COUNT) : span.first_index]
    leading_words = [word for word in margin if word not in _CLAUSE_OPENERS]
    text = " ".join([*leading_words, *speech.words[span.first_index : span.last_index + 1]])
    return any(hedge not in wording.passage.words for hedge in _HEDGE.findall(text))


def _has_same_polarity(speech: Passage, wording: Wording, span: Span) -> bool:
    if not NEGATIONS.isdisjoint(wording.passage.words):
        start = span.first_index - NEGATION_MARGIN_TOKEN_COUNT
        end = span.last_index + NEGATION_MARGIN_TOKEN_COUNT + 1
        return not NEGATIONS.isdisjoint(speech.join_words(start, end).split())
    negated_concepts = {term.concept for term in wording.passage.terms if term.is_negated}
    affirmed_concepts = wording.weights.keys() - negated_concepts
    return not any(term.is_negated and term.concept in affirmed_concepts for term in span.terms)
