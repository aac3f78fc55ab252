"""A titled part of notes."""

import re
from dataclasses import dataclass

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.titles import DATE, UNIT_LABEL, clean_heading
from saygist.analysis.imports.patterns import count_words

_PUNCTUATION = " .,:–—-\t"


@dataclass(frozen=True)
class Section:
    title: str | None
    blocks: list[Block]

    @property
    def word_count(self) -> int:
        return sum(count_words(block.text) for block in self.blocks)


def create_titled_section(text: str, body: list[Block]) -> Section:
    """Splits "Elasticity: price and income" into a title and a first line."""
    text = text.lstrip(_PUNCTUATION)
    if date := DATE.match(text):
        text = text[date.end() :].lstrip(_PUNCTUATION)
    if label := UNIT_LABEL.match(text):
        text = text[label.end() :].lstrip(_PUNCTUATION) or text
    title, *rest = re.split(r"[:.;] |\t| [-–—•] |(?<=\?) | (?=Readings?:)", text, maxsplit=1)
    return Section(clean_heading(title) or None, [*map(Block, rest), *body])
