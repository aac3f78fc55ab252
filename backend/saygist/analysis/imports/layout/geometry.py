"""Positioned text, from a PDF text layer or from OCR. The y axis points down."""

from dataclasses import dataclass, field
from enum import Enum, auto
from typing import NamedTuple


class FontStyle(Enum):
    REGULAR = auto()
    BOLD = auto()
    ITALIC = auto()


class Word(NamedTuple):
    text: str
    left: float
    right: float
    baseline: float
    size: float
    style: FontStyle = FontStyle.REGULAR

    @property
    def is_bold(self) -> bool:
        return self.style is FontStyle.BOLD


class Rule(NamedTuple):
    """A drawn line at `position` on one axis, extending from `start` to `end` on the other."""

    position: float
    start: float
    end: float


@dataclass
class PageLayout:
    """Words are in content-stream order, or in recognition order when `is_recognized`."""

    width: float
    height: float
    words: list[Word]
    horizontal_rules: list[Rule] = field(default_factory=list)
    vertical_rules: list[Rule] = field(default_factory=list)
    is_recognized: bool = False


@dataclass
class Fragment:
    """Adjacent words on one baseline. `index` is the rank in the page's word order."""

    words: list[Word]
    text: str
    left: float
    right: float
    baseline: float
    size: float
    index: int


@dataclass
class Line:
    """One line of a column, or one logical table row with its cells separated by tabs."""

    text: str
    words: list[Word]
    left: float
    right: float
    baseline: float
    size: float
    column_right: float = 0
    starts_column: bool = False
    is_table_row: bool = False
    is_table_header: bool = False

    @property
    def is_bold(self) -> bool:
        return all(word.is_bold for word in self.words if word.text[0].isalpha()) and any(
            word.is_bold for word in self.words
        )


Row = list[Fragment]
