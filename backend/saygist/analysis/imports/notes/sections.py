"""Divides notes into the sections that become the steps of a program."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise, takewhile
from statistics import fmean, median

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.sentences import split_sentences
from saygist.analysis.imports.notes.titles import (
    DATE,
    UNIT_LABEL,
    clean_heading,
    is_administrative,
)
from saygist.analysis.imports.patterns import count_words

MAX_STEP_COUNT = 24
_MIN_UNIT_COUNT = 3
_MIN_SECTION_WORD_COUNT = 15
_CHUNK_WORD_COUNT = 400
_UNIT_HEADER = re.compile(r"(?:week|wk|unit|module|lecture|lesson|session|class|day)", re.I)
_TOPIC_HEADER = re.compile(r"topics?|themes?|subjects?|titles?|content", re.I)
_TOPIC_LIST_HEADING = re.compile(
    r"(?:(?:course|tentative|list of) )*(?:topics(?: covered| to be covered)?|course content"
    r"|course outline|topical outline):?",
    re.I,
)
_SKIPPED_HEADER = re.compile(r"reading|due|homework|assignment|date", re.I)


class Division(Enum):
    UNITS = auto()  # Labelled weeks, chapters or lessons.
    HEADINGS = auto()
    LENGTH = auto()


@dataclass(frozen=True)
class Section:
    title: str | None
    blocks: list[Block]

    @property
    def word_count(self) -> int:
        return sum(count_words(block.text) for block in self.blocks)


def divide_notes(blocks: list[Block]) -> tuple[list[Section], Division]:
    by_heading = _divide_by_headings(blocks)
    if len(units := _divide_by_unit_labels(blocks)) >= _MIN_UNIT_COUNT:
        return _limit_count(units), Division.UNITS
    if len(schedule := _read_schedule(blocks)) >= _MIN_UNIT_COUNT:
        # A syllabus often expands each row of its schedule under a heading.
        titles = {str(section.title).casefold() for section in schedule}
        match_count = sum(str(section.title).casefold() in titles for section in by_heading)
        sections = by_heading if match_count >= len(schedule) / 2 else schedule
        return _limit_count(sections), Division.UNITS
    # Topics that have sections of their own are the contents list of other notes.
    if len(topics := _read_topic_list(blocks)) >= max(_MIN_UNIT_COUNT, len(by_heading) + 2):
        return _limit_count(topics), Division.UNITS
    if len(by_heading) >= 2:
        return _limit_count(by_heading), Division.HEADINGS
    return _divide_by_length(blocks), Division.LENGTH


def _divide_by_unit_labels(blocks: list[Block]) -> list[Section]:
    starts_by_label: dict[str, list[int]] = {}
    for index, block in enumerate(blocks):
        label = UNIT_LABEL.match(block.text)
        is_title = label and (block.level or not re.match(r" [a-z]", block.text[label.end() :]))
        if is_title and not (block.is_row and len(block.cells) > 2):
            starts_by_label.setdefault(block.text[:2].casefold(), []).append(index)
        elif block.level and (date := DATE.match(block.text)) and not re.search(r"\d{4}", date[0]):
            starts_by_label.setdefault("date", []).append(index)
    starts = max(starts_by_label.values(), key=len, default=[])
    sections: dict[str, Section] = {}
    for start, end in pairwise([*starts, len(blocks)] if starts else []):
        section = _create_unit(blocks[start], blocks[start + 1 : end])
        known = sections.get(str(section.title))
        # A contents list names the units a second time.
        if not is_administrative(str(section.title)) and (
            not known or known.word_count < section.word_count
        ):
            sections[str(section.title)] = section
    return list(sections.values())


def _create_unit(heading: Block, following: list[Block]) -> Section:
    end = next(
        (
            index
            for index, block in enumerate(following)
            if index and 0 < block.level <= (heading.level or 9) and is_administrative(block.text)
        ),
        len(following),
    )
    body, title = following[:end], clean_heading(heading.text)
    if (UNIT_LABEL.fullmatch(title) or DATE.fullmatch(title)) and body:
        return _create_titled_section(re.sub(r"^Topics?: ", "", body[0].text), body[1:])
    if heading.level:
        return Section(title, body)
    label = UNIT_LABEL.match(heading.text)
    return _create_titled_section(heading.text[label.end() if label else 0 :], body)


def _create_titled_section(text: str, body: list[Block]) -> Section:
    """Splits "Elasticity: price and income" into a title and a first line."""
    text = DATE.sub("", text.lstrip(" .,:–—-\t"), count=1).lstrip(" .,:–—-\t")
    title, *rest = re.split(r"[:.;] |\t| [-–—] ", text, maxsplit=1)
    return Section(clean_heading(title) or None, [*map(Block, rest), *body])


def _read_schedule(blocks: list[Block]) -> list[Section]:
    """Reads a table whose rows are the weeks or lectures of a course."""
    rows = [block.cells for block in blocks if block.is_row]
    start = next((index for index, cells in enumerate(rows) if _is_schedule_start(cells)), None)
    if start is None:
        return []
    header = rows[start] if not UNIT_LABEL.match(rows[start][0]) else []
    sections = []
    for cells in rows[start + bool(header) :]:
        is_unit = re.match(r"\d", cells[0]) or UNIT_LABEL.match(cells[0]) or DATE.match(cells[0])
        labelled = [
            (header[index] if index < len(header) else "", cell)
            for index, cell in enumerate(cells)
            if index and re.search(r"[^\W\d]{3}", DATE.sub("", cell))
        ]
        labelled.sort(key=lambda entry: not _TOPIC_HEADER.search(entry[0]))
        texts = [cell for label, cell in labelled if not _SKIPPED_HEADER.search(label)]
        if is_unit and texts:
            sections.append(_create_titled_section(texts[0], list(map(Block, texts[1:]))))
    return [section for section in sections if not is_administrative(str(section.title))]


def _read_topic_list(blocks: list[Block]) -> list[Section]:
    """Reads the list under a heading such as "Topics covered", in notes that have course rules."""
    start = next((i for i, b in enumerate(blocks) if _TOPIC_LIST_HEADING.fullmatch(b.text)), None)
    if start is None or sum(is_administrative(b.text) for b in blocks if b.level) < 3:
        return []
    items = list(takewhile(lambda block: block.marker, blocks[start + 1 :]))
    sections: list[Section] = []
    for item in items:
        if item.marker == items[0].marker or (item.number and items[0].number) or not sections:
            sections.append(_create_titled_section(item.text, []))
        else:
            sections[-1].blocks.append(item)
    return [section for section in sections if not is_administrative(str(section.title))]


def _is_schedule_start(cells: list[str]) -> bool:
    has_topic = any(_TOPIC_HEADER.search(cell) for cell in cells if count_words(cell) <= 3)
    # Beside a date column, a column such as "Lecture" holds the topics.
    has_topic |= cells[0].casefold() == "date" and any(map(_UNIT_HEADER.fullmatch, cells[1:]))
    has_unit = _UNIT_HEADER.match(cells[0]) or cells[0].casefold() in ("date", "dates", "#")
    return bool(has_unit and has_topic) or (len(cells) > 2 and bool(UNIT_LABEL.match(cells[0])))


def _divide_by_headings(blocks: list[Block]) -> list[Section]:
    """Uses the highest heading level that divides the notes into at least three real parts."""
    best: list[Section] = []
    for level in sorted({block.level for block in blocks if block.level}):
        best = max(best, _split_at_level(blocks, level), key=len)
        sizes = [section.word_count for section in best]
        if len(best) >= _MIN_UNIT_COUNT and max(sizes) < 0.7 * sum(sizes):
            break
    return best


def _split_at_level(blocks: list[Block], level: int) -> list[Section]:
    starts = [index for index, block in enumerate(blocks) if 0 < block.level <= level]
    sections: list[Section] = []
    for start, end in pairwise([*starts, len(blocks)]):
        title, body = clean_heading(blocks[start].text), blocks[start + 1 : end]
        if sections and sections[-1].title == title:
            sections[-1].blocks.extend(body)
        else:
            sections.append(Section(title, body))
    sections = [s for s in sections if s.title and not is_administrative(s.title)]
    if not sections:
        return []
    # Short notes have short sections, so the minimum is relative too.
    minimum = min(_MIN_SECTION_WORD_COUNT, median(s.word_count for s in sections) / 2)
    minimum = max(minimum, fmean(s.word_count for s in sections) / 12, 3)
    return [section for section in sections if section.word_count >= minimum]


def _divide_by_length(blocks: list[Block]) -> list[Section]:
    if len(blocks) < 6:
        blocks = [Block(text) for block in blocks for text in split_sentences(block.text)]
    total = sum(count_words(block.text) for block in blocks)
    count = min(max(total // _CHUNK_WORD_COUNT, min(total // 30, 3), 1), MAX_STEP_COUNT // 2)
    sections = [Section(None, []) for _ in range(count)]
    position = 0
    for block in blocks:
        sections[position * count // max(total, 1)].blocks.append(block)
        position += count_words(block.text)
    return [section for section in sections if section.blocks]


def _limit_count(sections: list[Section]) -> list[Section]:
    """Merges the smallest neighbours until there are at most `MAX_STEP_COUNT` sections."""
    sections = list(sections)
    sizes = [section.word_count for section in sections]
    while len(sections) > MAX_STEP_COUNT:
        index = min(range(len(sizes) - 1), key=lambda i: sizes[i] + sizes[i + 1])
        first, second = sections[index], sections.pop(index + 1)
        heading = Block(second.title or "", level=1)
        sections[index] = Section(first.title, [*first.blocks, heading, *second.blocks])
        sizes[index] += sizes.pop(index + 1)
    return sections
