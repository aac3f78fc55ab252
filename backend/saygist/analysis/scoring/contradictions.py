"""Finds true statements that the transcript repeats with a term negated, reversed or misnumbered.

Overlap alone cannot tell a contradiction from a remark on something else, so the changed term's
neighbours must match the statement, and no other statement may agree almost as closely.
"""

from collections.abc import Iterator, Sequence

from saygist.analysis.scoring.findings import Finding
from saygist.analysis.scoring.lexicon import OPPOSITES
from saygist.analysis.scoring.passage import CONJUNCTIONS, Passage, Term, collect_concepts
from saygist.analysis.scoring.stance import is_denied, is_refuted, is_supposed
from saygist.analysis.scoring.statements import Occurrence
from saygist.analysis.scoring.topic_profile import TopicProfile
from saygist.analysis.text.stop_words import parse_words

CONTEXT_TERM_COUNT = 4
MIN_CONTEXT_MATCH_COUNT = 3
MIN_YEAR_CONTEXT_MATCH_COUNT = 2
QUANTITY_TOLERANCE_RATIO = 1.3
YEAR_RANGE = range(300, 2100)
APPROXIMATE_YEAR_TOLERANCE = 25

_APPROXIMATIONS = parse_words("about around roughly approximately")


def find_contradictions(profile: TopicProfile, speech: Passage) -> Iterator[Finding]:
    occurrences = profile.statements.occurrences
    for index, term in enumerate(speech.terms):
        same = occurrences.get(term.concept, [])
        conflicts = [
            item
            for item in same
            # A negation's scope is uncertain, so only the first term in it counts.
            if item.term.is_negated != term.is_negated
            and (term.is_negation_head or item.term.is_negation_head)
        ]
        if opposite := occurrences.get(OPPOSITES.get(term.concept, "")):
            conflicts += [item for item in opposite if _is_reversed(speech.terms, index, item)]
        if not same and _is_number(term.concept):
            numbers = filter(_is_number, occurrences.keys() - collect_concepts(speech.terms))
            omitted = [item for number in sorted(numbers) for item in occurrences[number]]
            conflicts += [item for item in omitted if _is_misnumbered(speech, term, item)]
        if conflicts and (finding := _confirm_conflict(speech, index, conflicts, same)):
            yield finding


def _confirm_conflict(
    speech: Passage,
    index: int,
    conflicts: Sequence[Occurrence],
    same: Sequence[Occurrence],
) -> Finding | None:
    term = speech.terms[index]
    conflict = max(conflicts, key=lambda item: len(_match_context(speech, index, item)))
    context = _match_context(speech, index, conflict)
    if not _is_number(term.concept) and not _is_in_context_clause(speech, term, context):
        return None
    is_year = _is_number(term.concept) and float(term.concept) in YEAR_RANGE
    if len(context) < (MIN_YEAR_CONTEXT_MATCH_COUNT if is_year else MIN_CONTEXT_MATCH_COUNT):
        return None
    if any(
        len(_match_context(speech, index, item)) >= len(context) - 1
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


def _match_context(speech: Passage, index: int, occurrence: Occurrence) -> list[Term]:
    """Returns the unbroken run of neighbours that `terms[index]` shares with `occurrence`.

    Returns none when the run ends at a second reversal, because "less supply raises prices"
    agrees with "more supply lowers prices".
    """
    terms = speech.terms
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


def _is_in_context_clause(speech: Passage, term: Term, context: Sequence[Term]) -> bool:
    """Tells whether `term` and its negation belong to the same clause as a term of `context`.

    In "the south was not the US feared it", a negation without its subject ends the clause before.
    """
    if term.is_negated and not is_denied(speech, term.token_index):
        context = [item for item in context if item.token_index < term.token_index]
    return any(
        CONJUNCTIONS.isdisjoint(
            speech.join_words(*sorted([item.token_index, term.token_index])).split()
        )
        for item in context
    )


def _is_reversed(terms: Sequence[Term], index: int, occurrence: Occurrence) -> bool:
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


def _is_misnumbered(speech: Passage, term: Term, occurrence: Occurrence) -> bool:
    """A rounded quantity, a shortened or rounded year, and a worked example are not wrong."""
    spoken, stated = float(term.concept), float(occurrence.term.concept)
    if stated in YEAR_RANGE and spoken in (stated % 100, stated % 100 // 10 * 10):
        return False
    if spoken in YEAR_RANGE and stated in YEAR_RANGE:
        if speech.join_words(term.token_index - 1, term.token_index) in _APPROXIMATIONS:
            return abs(spoken - stated) > APPROXIMATE_YEAR_TOLERANCE
        rounding = 100 if spoken % 100 == 0 or stated % 100 == 0 else 10
        is_rounded = spoken % 10 == 0 or stated % 10 == 0
        return not (is_rounded and abs(spoken - stated) < rounding)
    is_example = sum(_is_number(item.concept) for item in occurrence.terms) > 1 or is_supposed(
        occurrence.statement.passage, occurrence.term.token_index
    )
    return not is_example and max(spoken, stated) > QUANTITY_TOLERANCE_RATIO * min(spoken, stated)
