"""Builds the steps of a program from the sections of notes."""

import re
from collections import Counter

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.section import Section
from saygist.analysis.imports.notes.titles import is_structural
from saygist.analysis.imports.notes.topics import SAMPLE_LENGTH, build_named_topic, build_topic
from saygist.analysis.imports.patterns import count_words
from saygist.content.models import TopicContent

_MIN_SAMPLE_LENGTH = 4000
_MIN_REPEAT_COUNT = 3
_MAX_REPEATED_WORD_COUNT = 12


def build_steps(sections: list[Section], program_title: str | None) -> list[TopicContent]:
    sections = _remove_repeated_lines(sections)
    sample_length = max(SAMPLE_LENGTH // max(len(sections), 1), _MIN_SAMPLE_LENGTH)
    steps = [step for s in sections if (step := _build_step(s, program_title, sample_length))]
    titles = [step.title for step in steps]
    for index, step in enumerate(steps):
        if titles.count(step.title) > 1:
            step.title += f" ({titles[: index + 1].count(step.title)})"
    return steps


def _remove_repeated_lines(sections: list[Section]) -> list[Section]:
    """A short line that most sections have, such as "Quiz 3", is not about their subjects."""

    def mask_numbers(block: Block) -> str:
        return re.sub(r"\d+", "0", block.text)

    counts: Counter[str] = Counter()
    for section in sections:
        short_lines = (b for b in section.blocks if count_words(b.text) <= _MAX_REPEATED_WORD_COUNT)
        counts.update(set(map(mask_numbers, short_lines)))
    limit = max(_MIN_REPEAT_COUNT, len(sections) / 2)
    return [
        Section(s.title, [b for b in s.blocks if b.level or counts[mask_numbers(b)] < limit])
        for s in sections
    ]


def _build_step(
    section: Section, program_title: str | None, sample_length: int
) -> TopicContent | None:
    title = section.title
    if title and program_title and is_structural(title):
        title = f"{program_title}: {title.lower()}"
    topic = build_topic(title, section.blocks, sample_length)
    if topic or not title:
        return topic
    return build_topic(title, [Block(title)]) or build_named_topic(title)
