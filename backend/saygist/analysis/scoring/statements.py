"""The true statements about a topic, indexed by the concepts in them."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from saygist.analysis.scoring.passage import Passage, Term, collect_term_pairs, contains_sequence


class Statement(NamedTuple):
    """A true sentence about the topic, and the text that corrects a contradiction of it."""

    passage: Passage
    correction: str


@dataclass(frozen=True, slots=True)
class Occurrence:
    """`term` is `terms[term_index]` of `statement`."""

    term: Term
    term_index: int
    statement: Statement

    @property
    def terms(self) -> Sequence[Term]:
        return self.statement.passage.terms


class StatementIndex:
    def __init__(self, statements: Sequence[Statement]) -> None:
        self.passages = [statement.passage for statement in statements]
        self.occurrences: dict[str, list[Occurrence]] = {}
        self._following_concepts: dict[str, list[str]] = {}
        self._affirmations: dict[str, list[list[str]]] = {}
        for statement in statements:
            for index, term in enumerate(statement.passage.terms):
                occurrence = Occurrence(term, index, statement)
                self.occurrences.setdefault(term.concept, []).append(occurrence)
            affirmed = [term.concept for term in statement.passage.terms if not term.is_negated]
            for concept in set(affirmed):
                self._affirmations.setdefault(concept, []).append(affirmed)
            for first, second in collect_term_pairs(statement.passage.terms):
                self._following_concepts.setdefault(first, []).append(second)

    def has_term_pair(self, first: str, second: str) -> bool:
        """Tells whether a statement has the concept `second` shortly after the concept `first`."""
        return second in self._following_concepts.get(first, ())

    def has_sequence(self, concepts: Sequence[str]) -> bool:
        """Tells whether one statement affirms all of `concepts`, in that order."""
        return any(
            concepts[-1] in affirmed and contains_sequence(affirmed, concepts)
            for affirmed in self._affirmations.get(concepts[0], ())
        )

    def measure_best_match(
        self, terms: Iterable[Term], get_weight: Callable[[str], float]
    ) -> float:
        """Returns the largest weight that `terms` shares with one statement, in equal polarity."""
        shared_weights: defaultdict[str, float] = defaultdict(float)
        for concept, is_negated in {(term.concept, term.is_negated) for term in terms}:
            weight = get_weight(concept)
            for text in {
                item.statement.passage.text
                for item in self.occurrences.get(concept, ())
                if item.term.is_negated == is_negated
            }:
                shared_weights[text] += weight
        return max(shared_weights.values(), default=0)
