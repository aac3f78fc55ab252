"""Finds true statements that the transcript repeats with one term negated, reversed or misnumbered.

Overlap alone cannot tell a contradiction from a remark on something else, so the terms on both
sides of the changed one must match the statement, and no statement may agree as closely.
"""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from typing import NamedTuple

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.passage import Passage, Term
from saygist.analysis.scoring.stance import is_refuted, is_supposed
from saygist.analysis.scoring.topic_profile import Statement, TopicProfile

CONTEXT_TERM_COUNT = 3
MIN_CONTEXT_MATCH_COUNT = 3
MIN_NUMBER_CONTEXT_MATCH_COUNT = 2
QUANTITY_TOLERANCE_RATIO = 1.3
YEAR_RANGE = range(400, 2100)


class _Occurrence(NamedTuple):
    statement: Statement
    term_index: int

    @property
    def term(self) -> Term:
        return self.statement.passage.terms[self.term_index]


def find_contradictions(profile: TopicProfile, speech: Passage) -> Iterator[Finding]:
    occurrences: defaultdict[str, list[_Occurrence]] = defaultdict(list)
    for statement in profile.statements:
        for term_index, term in enumerate(statement.passage.terms):
            occurrences[term.concept].append(_Occurrence(statement, term_index))
    unspoken_numbers = _list_numbers(occurrences) - {term.concept for term in speech.terms}

    for index, term in enumerate(speech.terms):
        same = occurrences.get(term.concept, [])
        conflicts = [item for item in same if _is_negation_of(speech.terms, index, item)]
        conflicts += [
            item
            for item in occurrences.get(OPPOSITES.get(term.concept, ""), [])
            if not (item.term.is_negated or term.is_negated)
        ]
        required_count = MIN_CONTEXT_MATCH_COUNT
        if _is_number(term.concept) and not same:
            required_count = MIN_NUMBER_CONTEXT_MATCH_COUNT
            conflicts += [
                item
                for number in sorted(unspoken_numbers)
                if _is_wrong_number(float(term.concept), float(number))
                for item in occurrences[number]
                if not is_supposed(item.statement.passage, item.term.token_index)
            ]
        agreements = [item for item in same if item.term.is_negated == term.is_negated]
        if finding := _confirm_conflict(speech, index, conflicts, agreements, required_count):
            yield finding


def _confirm_conflict(
    speech: Passage,
    index: int,
    conflicts: Sequence[_Occurrence],
    agreements: Sequence[_Occurrence],
    required_count: int,
) -> Finding | None:
    if not conflicts:
        return None
    conflict = max(conflicts, key=lambda item: len(_match_context(speech.terms, index, item)))
    context = _match_context(speech.terms, index, conflict)
    if len(context) < required_count or any(
        len(_match_context(speech.terms, index, item)) >= len(context) - 1 for item in agreements
    ):
        return None
    term = speech.terms[index]
    token_indexes = [item.token_index for item in (term, *context)]
    is_denial = term.is_negated and not conflict.term.is_negated
    if is_supposed(speech, term.token_index) != is_supposed(
        conflict.statement.passage, conflict.term.token_index
    ) or (not is_denial and is_refuted(speech, min(token_indexes), max(token_indexes))):
        return None
    return Finding(min(token_indexes), max(token_indexes), conflict.statement.correction)


def _match_context(terms: Sequence[Term], index: int, occurrence: _Occurrence) -> list[Term]:
    """Returns the neighbours of `terms[index]` that `occurrence` has on the same side.

    Returns none when a neighbour is reversed too, because "less supply raises prices" agrees
    with "more supply lowers prices".
    """
    matches = {}
    for spoken, stated in zip(
        _split_context(terms, index),
        _split_context(occurrence.statement.passage.terms, occurrence.term_index),
        strict=True,
    ):
        stated_concepts = {term.concept for term in stated}
        for term in spoken:
            if term.concept in stated_concepts:
                matches[term.concept] = term
            elif OPPOSITES.get(term.concept) in stated_concepts:
                return []
    return list(matches.values())


def _split_context(terms: Sequence[Term], index: int) -> tuple[Sequence[Term], Sequence[Term]]:
    return (
        terms[max(0, index - CONTEXT_TERM_COUNT) : index],
        terms[index + 1 : index + 1 + CONTEXT_TERM_COUNT],
    )


def _is_negation_of(terms: Sequence[Term], index: int, occurrence: _Occurrence) -> bool:
    """A negation's scope is uncertain, so only the first term in it counts as negated."""
    if terms[index].is_negated == occurrence.term.is_negated:
        return False
    if occurrence.term.is_negated:
        terms, index = occurrence.statement.passage.terms, occurrence.term_index
    return terms[index].is_negation_head


def _is_number(concept: str) -> bool:
    return concept.isascii() and concept.replace(".", "", 1).isdigit()


def _list_numbers(concepts: Iterable[str]) -> set[str]:
    return {concept for concept in concepts if _is_number(concept)}


def _is_wrong_number(spoken: float, stated: float) -> bool:
    """A rounded quantity, or the decade or century of a year, is not wrong."""
    if (spoken in YEAR_RANGE) != (stated in YEAR_RANGE):
        return False
    if stated in YEAR_RANGE:
        rounding = 100 if spoken % 100 == 0 or stated % 100 == 0 else 10
        is_rounded = spoken % 10 == 0 or stated % 10 == 0
        return not (is_rounded and abs(spoken - stated) < rounding)
    return max(spoken, stated) > QUANTITY_TOLERANCE_RATIO * min(spoken, stated)
