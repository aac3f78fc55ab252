"""Divides notes into the sections that become the steps of a program."""

import re
from enum import Enum, auto
from itertools import pairwise
from statistics import fmean, median

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.schedules import (
    is_course_document,
    read_schedule,
    read_topic_list,
    starts_with_class_date,
)
from saygist.analysis.imports.notes.section import Section, create_titled_section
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


class Division(Enum):
    UNITS = auto()  # Labelled weeks, chapters or lessons.
    HEADINGS = auto()
    LENGTH = auto()


def divide_notes(blocks: list[Block]) -> tuple[list[Section], Division]:
    by_heading = _divide_by_headings(blocks)
    units, schedule = _divide_by_unit_labels(blocks), read_schedule(blocks)
    # A few labelled parts may only group the rows of the schedule.
    if len(units) >= max(_MIN_UNIT_COUNT, len(schedule) / 2):
        return _limit_count(units), Division.UNITS
    if len(schedule) >= _MIN_UNIT_COUNT:
        # A syllabus often expands each row of its schedule under a heading.
        titles = {str(section.title).casefold() for section in schedule}
        match_count = sum(str(section.title).casefold() in titles for section in by_heading)
        sections = by_heading if match_count >= len(schedule) / 2 else schedule
        return _limit_count(sections), Division.UNITS
    # Topics that have sections of their own are the contents list of other notes.
    if len(topics := read_topic_list(blocks)) >= max(_MIN_UNIT_COUNT, len(by_heading) + 2):
        return _limit_count(topics), Division.UNITS
    if len(by_heading) >= 2:
        return _limit_count(by_heading), Division.HEADINGS
    return _divide_by_length(blocks), Division.LENGTH


def _divide_by_unit_labels(blocks: list[Block]) -> list[Section]:
    starts_by_label: dict[str, list[int]] = {}
    # The dated rows of a wider table are left to `read_schedule`.
    has_dated_lines = is_course_document(blocks) and all(len(b.cells) <= 2 for b in blocks)
    for index, block in enumerate(blocks):
        if block.is_row and len(block.cells) > 2:
            continue
        label = UNIT_LABEL.match(block.text)
        is_title = label and (block.level or not re.match(r" [a-z]", block.text[label.end() :]))
        if is_title:
            starts_by_label.setdefault(block.text[:2].casefold(), []).append(index)
        elif (block.level or has_dated_lines) and starts_with_class_date(block.text):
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
    ends = (i for i, block in enumerate(following) if i and _ends_unit(block, heading))
    end = next(ends, len(following))
    body, title = following[:end], clean_heading(heading.text)
    if (UNIT_LABEL.fullmatch(title) or DATE.fullmatch(title)) and body:
        return create_titled_section(re.sub(r"^Topics?: ", "", body[0].text), body[1:])
    if heading.level:
        return Section(title, body)
    label = UNIT_LABEL.match(heading.text)
    return create_titled_section(heading.text[label.end() if label else 0 :], body)


def _ends_unit(block: Block, heading: Block) -> bool:
    is_sibling = 0 < block.level <= (heading.level or 9)
    return 0 < block.level < heading.level or (is_sibling and is_administrative(block.text))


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
