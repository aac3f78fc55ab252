"""Builds the steps of a program from the sections of notes."""

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.section import Section
from saygist.analysis.imports.notes.titles import is_structural
from saygist.analysis.imports.notes.topics import SAMPLE_LENGTH, build_named_topic, build_topic
from saygist.content.models import TopicContent

_MIN_SAMPLE_LENGTH = 4000


def build_steps(sections: list[Section], program_title: str | None) -> list[TopicContent]:
    sample_length = max(SAMPLE_LENGTH // max(len(sections), 1), _MIN_SAMPLE_LENGTH)
    steps = [step for s in sections if (step := _build_step(s, program_title, sample_length))]
    titles = [step.title for step in steps]
    for index, step in enumerate(steps):
        if titles.count(step.title) > 1:
            step.title += f" ({titles[: index + 1].count(step.title)})"
    return steps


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
