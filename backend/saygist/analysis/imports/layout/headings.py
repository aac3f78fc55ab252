"""Finds the headings of a document, and their levels, from font sizes and styles."""

import re
from itertools import groupby

from saygist.analysis.imports.layout.geometry import PageLayout
from saygist.analysis.imports.layout.paragraphs import Paragraph
from saygist.analysis.imports.patterns import CORRECT_MARK, LIST_MARKER, WORD, count_words

# The font size of a typed heading, relative to that of the body text.
MIN_HEADING_SCALE = 1.14
_MAX_HEADING_LEVEL = 6
_MAX_HEADING_WORD_COUNT = 16
_MAX_SLIDE_WORD_COUNT = 110
_SECTION_NUMBER = re.compile(r"\d+((?:\.\d+)*)\.?\s")

# A heading style sorts before the styles that it outranks.
_Style = tuple[float, int, bool]


def find_heading_levels(
    paragraphs: list[Paragraph], pages: list[PageLayout], body_size: float
) -> dict[int, int]:
    """Maps the index of each heading in `paragraphs` to its level, from 1."""
    if _is_slide_deck(pages):
        return _rank_slide_titles(paragraphs, pages)
    sizes = [measure_body_size([page]) if page.is_recognized else body_size for page in pages]
    return _rank_headings(paragraphs, sizes)


def measure_body_size(pages: list[PageLayout]) -> float:
    sizes = sorted(word.size for page in pages for word in page.words if len(word.text) > 2)
    return sizes[int(0.6 * len(sizes))] if sizes else pages[0].words[0].size


def _is_slide_deck(pages: list[PageLayout]) -> bool:
    sparse_count = sum(
        page.width > page.height and len(page.words) <= _MAX_SLIDE_WORD_COUNT for page in pages
    )
    return len(pages) >= 3 and sparse_count >= 0.6 * len(pages)


def _can_be_heading(paragraph: Paragraph) -> bool:
    marker = LIST_MARKER.match(paragraph.text)
    return (
        not paragraph.lines[0].is_table_row
        and not (marker and marker["bullet"])
        and count_words(paragraph.text) <= _MAX_HEADING_WORD_COUNT
        and WORD.search(paragraph.text) is not None
        and not paragraph.text.endswith(CORRECT_MARK)
    )


def _rank_slide_titles(paragraphs: list[Paragraph], pages: list[PageLayout]) -> dict[int, int]:
    levels: dict[int, int] = {}
    for page_index, run in groupby(enumerate(paragraphs), key=lambda pair: pair[1].page_index):
        index, title = max(run, key=lambda pair: round(pair[1].lines[0].size))
        is_high = title.lines[0].baseline < 0.6 * pages[page_index].height
        if is_high and _can_be_heading(title):
            levels[index] = 2 if page_index else 1
    return levels


def _rank_headings(paragraphs: list[Paragraph], body_sizes: list[float]) -> dict[int, int]:
    styles = {
        index: style
        for index, paragraph in enumerate(paragraphs)
        if (style := _get_heading_style(paragraph, body_sizes[paragraph.page_index]))
    }
    ranks = {style: rank for rank, style in enumerate(sorted(set(styles.values())), start=1)}
    return {index: min(ranks[style], _MAX_HEADING_LEVEL) for index, style in styles.items()}


def _get_heading_style(paragraph: Paragraph, body_size: float) -> _Style | None:
    line = paragraph.lines[0]
    scale = line.size / body_size
    is_large = scale >= (1.3 if paragraph.is_recognized else MIN_HEADING_SCALE)
    is_bold = scale > 0.95 and all(line.is_bold for line in paragraph.lines)
    if not (is_large or is_bold) or not _can_be_heading(paragraph):
        return None
    if not is_large and paragraph.text.rstrip("*").endswith((".", ",", ";", "?")):
        return None
    if paragraph.is_recognized:
        return (-1.5, 0, False) if paragraph.text[-1] not in ".,;" else None
    number = _SECTION_NUMBER.match(paragraph.text)
    depth = number[1].count(".") if number else 0
    return (
        -round(scale * 20) / 20,
        depth,
        not (paragraph.text.isupper() and len(paragraph.text) > 10),
    )
