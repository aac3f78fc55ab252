"""Finds true statements that the transcript repeats with a term negated, reversed or misnumbered.

Overlap alone cannot tell a contradiction from a remark on something else, so the changed term's
neighbours must match the statement, and no other statement may agree almost as closely.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import NamedTuple

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.passage import Passage, Term
from saygist.analysis.scoring.stance import is_refuted, is_supposed
from saygist.analysis.scoring.topic_profile import Statement, TopicProfile

CONTEXT_TERM_COUNT = 4
MIN_CONTEXT_MATCH_COUNT = 3
MIN_YEAR_CONTEXT_MATCH_COUNT = 2
QUANTITY_TOLERANCE_RATIO = 1.3
YEAR_RANGE = range(300, 2100)


class _Occurrence(NamedTuple):
    term: Term
    term_index: int
    statement: Statement

    @property
    def terms(self) -> Sequence[Term]:
        return self.statement.passage.terms


def find_contradictions(profile: TopicProfile, speech: Passage) -> Iterator[Finding]:
    spoken_concepts = {term.concept for term in speech.terms}
    compared_concepts = spoken_concepts | {OPPOSITES.get(concept) for concept in spoken_concepts}
    occurrences: defaultdict[str, list[_Occurrence]] = defaultdict(list)
    for statement in profile.statements:
        for term_index, term in enumerate(statement.passage.terms):
            if term.concept in compared_concepts or term.concept[:1].isdigit():
                occurrences[term.concept].append(_Occurrence(term, term_index, statement))
    omitted_numbers = [
        occurrence
        for concept, group in occurrences.items()
        if _is_number(concept) and concept not in spoken_concepts
        for occurrence in group
    ]
    for index, term in enumerate(speech.terms):
        same = occurrences.get(term.concept, [])
        opposite = occurrences.get(OPPOSITES.get(term.concept, ""), [])
        conflicts = [item for item in same if _is_negated(term, item.term)]
        conflicts += [item for item in opposite if _is_reversed(speech.terms, index, item)]
        if _is_number(term.concept) and not same:
            conflicts += [item for item in omitted_numbers if _is_misnumbered(term, item)]
        if conflicts and (finding := _confirm_conflict(speech, index, conflicts, same)):
            yield finding


def _confirm_conflict(
    speech: Passage,
    index: int,
    conflicts: Sequence[_Occurrence],
    same: Sequence[_Occurrence],
) -> Finding | None:
    term = speech.terms[index]
    conflict = max(conflicts, key=lambda item: len(_match_context(speech.terms, index, item)))
    context = _match_context(speech.terms, index, conflict)
    is_year = _is_number(term.concept) and float(term.concept) in YEAR_RANGE
    if len(context) < (MIN_YEAR_CONTEXT_MATCH_COUNT if is_year else MIN_CONTEXT_MATCH_COUNT):
        return None
    if any(
        len(_match_context(speech.terms, index, item)) >= len(context) - 1
        for item in same
        if item.term.is_negated == term.is_negated
    ):
        return None
    if is_supposed(speech, term.token_index) and not is_supposed(
        conflict.statement.passage, conflict.term.token_index
    ):
        return None
    token_indexes = [item.token_index for item in (term, *context)]
    finding = Finding(min(token_indexes), max(token_indexes), conflict.statement.correction)
    # Denying a true statement is itself the mistake, so it cannot count as a refutation.
    is_denial = term.is_negated and not conflict.term.is_negated
    return finding if is_denial or not is_refuted(speech, *finding[:2]) else None


def _match_context(terms: Sequence[Term], index: int, occurrence: _Occurrence) -> list[Term]:
    """Returns the unbroken run of neighbours that `terms[index]` shares with `occurrence`.

    Returns none when the run ends at a second reversal, because "less supply raises prices"
    agrees with "more supply lowers prices".
    """
    context = []
    for direction in (-1, 1):
        for distance in range(1, CONTEXT_TERM_COUNT + 1):
            spoken_index = index + direction * distance
            stated_index = occurrence.term_index + direction * distance
            if not (0 <= spoken_index < len(terms) and 0 <= stated_index < len(occurrence.terms)):
                break
            spoken, stated = terms[spoken_index], occurrence.terms[stated_index]
            if OPPOSITES.get(spoken.concept) == stated.concept:
                return []
            if spoken.concept != stated.concept:
                break
            context.append(spoken)
    return context


def _is_negated(spoken: Term, stated: Term) -> bool:
    """A negation's scope is uncertain, so only the first term in it counts."""
    return spoken.is_negated != stated.is_negated and (
        spoken.is_negation_head or stated.is_negation_head
    )


def _is_reversed(terms: Sequence[Term], index: int, occurrence: _Occurrence) -> bool:
    """The opposite must describe the same thing, and the statement must not contrast the two."""
    spoken = terms[index]
    described = [term.concept for term in occurrence.terms[occurrence.term_index + 1 :][:1]]
    return (
        not (spoken.is_negated or occurrence.term.is_negated)
        and described in ([], [term.concept for term in terms[index + 1 : index + 2]])
        and all(term.concept != spoken.concept for term in occurrence.terms)
    )


def _is_number(concept: str) -> bool:
    return concept.isascii() and concept.replace(".", "", 1).isdigit()


def _is_misnumbered(term: Term, occurrence: _Occurrence) -> bool:
    """A rounded quantity, a year's decade or century, and a worked example are never wrong."""
    spoken, stated = float(term.concept), float(occurrence.term.concept)
    if spoken in YEAR_RANGE and stated in YEAR_RANGE:
        rounding = 100 if spoken % 100 == 0 or stated % 100 == 0 else 10
        is_rounded = spoken % 10 == 0 or stated % 10 == 0
        return not (is_rounded and abs(spoken - stated) < rounding)
    is_example = sum(_is_number(item.concept) for item in occurrence.terms) > 1 or is_supposed(
        occurrence.statement.passage, occurrence.term.token_index
    )
    return not is_example and max(spoken, stated) > QUANTITY_TOLERANCE_RATIO * min(spoken, stated)
