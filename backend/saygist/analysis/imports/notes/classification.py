"""Decides from the structure of notes whether they are a test, a program or a topic."""

import re
from statistics import median

from saygist.analysis.imports.contracts import Classification
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.pair import PairKind
from saygist.analysis.imports.notes.pairs import PairSet
from saygist.analysis.imports.notes.section import Section
from saygist.analysis.imports.notes.sections import Division

_MIN_PAIR_COUNT = 4
_MIN_PAIR_COVERAGE = 0.53
_MAX_TEST_ANSWER_WORD_COUNT = 90
_MIN_PROGRAM_WORD_COUNT = 900
_MIN_STEP_WORD_COUNT = 90
_CURRICULUM_TITLE = re.compile(
    r"^learn\b|\b(?:course|curriculum|syllabus|roadmap|(?:study|learning) (?:plan|path))\b"
    r"|\b(?:final|midterm)(?: exam)? (?:study guide|review)",
    re.I,
)
_SYLLABUS_HEADING = re.compile(
    r"(?:(?:course|class|weekly|tentative) (?:outline|schedule|contents?|description)|syllabus"
    r"|grading):?",
    re.I,
)
_ABSTRACT = re.compile(r"abstract(?:$|\s?[.:—–-])", re.I)
_PAPER_HEADING = re.compile(
    r"introduction|(?:materials and )?method\w*|results\b.*|discussion|conclusions?"
    r"|related work|experiment\w*(?: \w+)?",
    re.I,
)


def classify_notes(
    title: str | None,
    blocks: list[Block],
    pairs: PairSet,
    sections: list[Section],
    division: Division,
) -> Classification:
    is_test = (
        len(pairs.items) >= _MIN_PAIR_COUNT
        # A few definitions are usual in any notes, so a short list must be nearly all of them.
        and pairs.coverage >= _MIN_PAIR_COVERAGE + 1 / len(pairs.items)
        and pairs.median_answer_word_count <= _MAX_TEST_ANSWER_WORD_COUNT
    )
    is_syllabus = any(_SYLLABUS_HEADING.fullmatch(block.text) for block in blocks)
    if division is Division.UNITS and is_syllabus:
        return Classification.PROGRAM
    if division is Division.UNITS:
        # The lessons of a vocabulary book are still a test; a schedule's rows are not.
        has_many_pairs = len(pairs.items) >= 3 * len(sections) and pairs.coverage >= 0.8
        return Classification.TEST if is_test and has_many_pairs else Classification.PROGRAM
    if is_test:
        return Classification.TEST
    is_curriculum = len(sections) >= 4 and (
        _CURRICULUM_TITLE.search(title or "") is not None or is_syllabus
    )
    has_chapters = _has_chapters(blocks, sections) and not _is_paper(blocks, sections)
    is_program = division is Division.HEADINGS and (is_curriculum or has_chapters)
    return Classification.PROGRAM if is_program else Classification.TOPIC


def describe_test(pairs: PairSet) -> str:
    count = len(pairs.items)
    if count == 1:
        return "We found one question with its answer."
    if pairs.kind is PairKind.QUESTION:
        return f"We found {count} questions with their answers."
    if pairs.kind is PairKind.ROW:
        return f"We found a table of {count} things to memorise."
    meaning = "definitions" if pairs.median_answer_word_count > 4 else "meanings"
    return f"We found {count} terms with their {meaning}."


def describe_program(step_count: int, division: Division, library_step_count: int) -> str:
    description = {
        Division.UNITS: f"Your notes lay out a course in {step_count} parts.",
        Division.HEADINGS: f"Your notes have {step_count} sections to explain one at a time.",
        Division.LENGTH: f"We split your notes into {step_count} parts, in their own order.",
    }[division]
    if library_step_count:
        return f"{description} Our library fills in {library_step_count} that they only name."
    return description


def _is_paper(blocks: list[Block], sections: list[Section]) -> bool:
    has_abstract = any(_ABSTRACT.match(block.text) for block in blocks[:20])
    return has_abstract + sum(bool(_PAPER_HEADING.fullmatch(str(s.title))) for s in sections) >= 3


def _has_chapters(blocks: list[Block], sections: list[Section]) -> bool:
    sizes = [section.word_count for section in sections]
    is_numbered = sum(bool(block.level and block.number) for block in blocks) >= len(sections)
    return (
        (len(sections) >= 4 or (len(sections) == 3 and sum(sizes) >= 2 * _MIN_PROGRAM_WORD_COUNT))
        and (is_numbered or sum(sizes) >= _MIN_PROGRAM_WORD_COUNT)
        and median(sizes) >= _MIN_STEP_WORD_COUNT
    )
