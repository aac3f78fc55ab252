"""Reads the steps of a syllabus or a study plan from its schedule table or its topic list."""

import re
from itertools import takewhile

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.section import Section, create_titled_section
from saygist.analysis.imports.notes.titles import (
    DATE,
    MAX_TITLE_LENGTH,
    UNIT_LABEL,
    WEEKDAY,
    is_administrative,
)
from saygist.analysis.imports.patterns import count_words

_UNIT_HEADER = re.compile(r"week|wk|unit|module|lec|lesson|session|class|day|meeting|no\.?$", re.I)
_TIME_HEADER = re.compile(r"dates?|weeks?|wk|term|semester", re.I)
_SEASON = re.compile(r"(?:spring|summer|autumn|fall|winter|term) ?\d", re.I)
_TOPIC_HEADER = re.compile(r"topics?|themes?|subjects?|titles?|content|material", re.I)
_TOPIC_LIST_HEADING = re.compile(
    r"(?:(?:course|tentative|list of) )*(?:topics(?: covered| to be covered)?|course content"
    r"|course outline|topical outline):?",
    re.I,
)
_SKIPPED_HEADER = re.compile(r"reading|due|homework|assignment|date", re.I)
_TEST_HEADER = re.compile(r"definition|meaning|translation|english|answer", re.I)
_SCHEDULE_NAME = re.compile(
    r"\b(?:schedule|timetable|calendar|syllabus|(?:study|revision) plan(?:ner)?)\b", re.I
)
_OUTLINE_TITLE = re.compile(r"\b(?:course outline|syllabus|curriculum|study plan|roadmap)\b", re.I)
_COURSE_CODE = re.compile(r"\b[A-Z]{2,4} ?\d{3}")
_MIN_DATED_ROW_COUNT = 3
_MAX_UNIT_PREFIX_LENGTH = 5  # As in "L1" or "TTh 3".
_WEEKDAY = re.compile(WEEKDAY, re.I)


def read_schedule(blocks: list[Block]) -> list[Section]:
    """Reads a table whose rows are the weeks or lectures of a course."""
    rows = [block.cells for block in blocks if block.is_row]
    start = next((index for index, cells in enumerate(rows) if _is_schedule_start(cells)), None)
    if start is None:
        start = _find_dated_rows(blocks, rows)
    if start is None:
        return []
    header = [] if _is_unit_cell(rows[start][0]) else rows[start]
    sections = []
    for cells in rows[start + bool(header) :]:
        unit = next(filter(None, cells))  # A week's cell can span the rows of its classes.
        is_unit = _is_unit_cell(unit) or any(map(str.isdecimal, unit[:_MAX_UNIT_PREFIX_LENGTH]))
        labelled = [
            (header[index] if index < len(header) else "", cell)
            for index, cell in enumerate(cells)
            if index and re.search(r"[^\W\d]{3}", DATE.sub("", cell))
        ]
        labelled.sort(key=lambda entry: not _TOPIC_HEADER.search(entry[0]))
        texts = [cell for label, cell in labelled if not _SKIPPED_HEADER.search(label)]
        if is_unit and texts:
            sections.append(create_titled_section(texts[0], list(map(Block, texts[1:]))))
    return [section for section in sections if not is_administrative(str(section.title))]


def read_topic_list(blocks: list[Block]) -> list[Section]:
    """Reads each item of a course's list of topics, with its sub-items."""
    start = _find_topic_list(blocks)
    if start is None:
        return []
    items = list(takewhile(lambda block: block.marker, blocks[start:]))
    sections: list[Section] = []
    for item in items:
        if item.marker == items[0].marker or (item.number and items[0].number) or not sections:
            sections.append(create_titled_section(item.text, []))
        else:
            sections[-1].blocks.append(item)
    return [section for section in sections if not is_administrative(str(section.title))]


def _find_topic_list(blocks: list[Block]) -> int | None:
    """The list is under "Topics covered" among course rules, or is all that an outline has."""
    headings = [block.text for block in blocks if block.level]
    if len(headings) <= 1 and blocks and _OUTLINE_TITLE.search(blocks[0].text[:MAX_TITLE_LENGTH]):
        return next((index for index, block in enumerate(blocks) if block.marker), None)
    if sum(map(is_administrative, headings)) < 3:
        return None
    return next((i for i, b in enumerate(blocks, 1) if _TOPIC_LIST_HEADING.fullmatch(b.text)), None)


def is_course_document(blocks: list[Block]) -> bool:
    """Whether the notes have a course code at the top, or name a schedule."""
    return _names_schedule(blocks) or any(_COURSE_CODE.search(b.text) for b in blocks[:3])


def starts_with_class_date(text: str) -> bool:
    """A date with a year is more often an event to learn than the day of a class."""
    date = DATE.match(text)
    return date is not None and not re.search(r"\d{4}", text[: date.end() + 6])


def _names_schedule(blocks: list[Block]) -> bool:
    labels = (block.text for block in blocks if not block.is_row and count_words(block.text) <= 8)
    return any(_SCHEDULE_NAME.search(label) for label in labels)


def _find_dated_rows(blocks: list[Block], rows: list[list[str]]) -> int | None:
    """Returns the index at which a schedule with unknown column labels starts in `rows`."""
    # Without the word "schedule", a column of weekdays is vocabulary.
    has_weekdays = _names_schedule(blocks)
    indexes = [
        index
        for index, cells in enumerate(rows)
        if starts_with_class_date(cells[0]) or (has_weekdays and _WEEKDAY.match(cells[0]))
    ]
    if len(indexes) < _MIN_DATED_ROW_COUNT or not is_course_document(blocks):
        return None
    return max(indexes[0] - 1, 0)


def _is_unit_cell(cell: str) -> bool:
    return any(pattern.match(cell) for pattern in (UNIT_LABEL, DATE, _WEEKDAY, _SEASON))


def _is_schedule_start(cells: list[str]) -> bool:
    if any(map(_TEST_HEADER.match, cells)):
        return False
    first = cells[0].replace(" ", "")  # A narrow column breaks its label: "Wee k".
    has_topic = any(_TOPIC_HEADER.search(cell) for cell in cells if count_words(cell) <= 3)
    # Beside a column of dates or weeks, a column such as "Lecture" holds the topics.
    has_topic |= bool(_TIME_HEADER.fullmatch(first)) and any(map(_UNIT_HEADER.match, cells[1:]))
    has_unit = _UNIT_HEADER.match(first) or _TIME_HEADER.fullmatch(first) or first == "#"
    return bool(has_unit and has_topic) or (len(cells) > 2 and bool(UNIT_LABEL.match(cells[0])))
