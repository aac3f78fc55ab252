"""Renders positioned pages as editable text, with `#` headings and tab-separated cells."""

import re
from collections import Counter
from itertools import groupby, takewhile

from saygist.analysis.imports.layout.fragments import build_rows
from saygist.analysis.imports.layout.geometry import FontStyle, PageLayout
from saygist.analysis.imports.layout.paragraphs import Paragraph, append_paragraphs
from saygist.analysis.imports.layout.regions import order_lines
from saygist.analysis.imports.layout.running_headers import remove_running_headers
from saygist.analysis.imports.patterns import (
    CJK,
    LIST_MARKER,
    SEPARATORS,
    TWO_SCRIPT_ENTRY,
    count_words,
    resolve_hyphens,
    starts_entry,
)

_MAX_HEADING_LEVEL = 6
_MAX_HEADING_WORD_COUNT = 16
_MAX_SLIDE_WORD_COUNT = 110
_WORD = re.compile(rf"[^\W\d_]{{3}}|[{CJK}]")
_SECTION_NUMBER = re.compile(r"\d+((?:\.\d+)*)\.?\s")

# A heading style sorts before the styles that it outranks.
_Style = tuple[float, int, bool]


def render_document(pages: list[PageLayout | str]) -> str:
    """A `str` page has no positions and is kept as it is."""
    parts: list[str] = []
    for _, run in groupby(pages, key=type):
        run_pages = list(run)
        parts += [page for page in run_pages if isinstance(page, str)]
        parts.append(_render_layouts([page for page in run_pages if not isinstance(page, str)]))
    return "\n\n".join(part for part in parts if part)


def _render_layouts(pages: list[PageLayout]) -> str:
    pages = [page for page in pages if page.words]
    if not pages:
        return ""
    body_size = _measure_body_size([page for page in pages if not page.is_recognized] or pages)
    page_rows = remove_running_headers([(page, build_rows(page)) for page in pages], body_size)
    paragraphs: list[Paragraph] = []
    for index, (page, rows) in enumerate(zip(pages, page_rows, strict=True)):
        append_paragraphs(paragraphs, order_lines(rows, page), index, page.is_recognized)
    if _is_slide_deck(pages):
        levels = _rank_slide_titles(paragraphs, pages)
    else:
        sizes = [_measure_body_size([page]) if page.is_recognized else body_size for page in pages]
        levels = _rank_headings(paragraphs, sizes)
    _separate_styled_terms([p for index, p in enumerate(paragraphs) if index not in levels])
    text = "\n".join(
        f"\n{'#' * levels[index]} {' '.join(p.text.split())}" if index in levels else p.text
        for index, p in enumerate(paragraphs)
    )
    return resolve_hyphens(text.strip("\n"))


def _measure_body_size(pages: list[PageLayout]) -> float:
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
        and _WORD.search(paragraph.text) is not None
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
    is_large = scale >= (1.3 if paragraph.is_recognized else 1.14)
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


def _separate_styled_terms(paragraphs: list[Paragraph]) -> None:
    """Inserts a colon after the terms of a glossary that only a font style sets apart."""
    terms = [(p, term) for p in paragraphs if (term := _get_unseparated_term(p))]
    # A paragraph of one character is an index letter.
    page_counts = Counter(p.page_index for p in paragraphs if len(p.text) > 1)
    term_counts = Counter(paragraph.page_index for paragraph, _ in terms)
    for paragraph, term in terms:
        if term_counts[paragraph.page_index] >= max(2, page_counts[paragraph.page_index] / 2):
            paragraph.text = f"{term.rstrip('.,')}:{paragraph.text[len(term) :]}"


def _get_unseparated_term(paragraph: Paragraph) -> str | None:
    words = paragraph.lines[0].words
    marker_count = 1 if LIST_MARKER.fullmatch(words[0].text) else 0
    styles = [style for style, _ in groupby(word.style for word in words[marker_count:])]
    entry = paragraph.text.partition(" ")[2] if marker_count else paragraph.text
    if len(styles) < 2 or paragraph.lines[0].is_table_row or starts_entry(entry):
        return None
    term_length = len(list(takewhile(lambda word: word.style is styles[0], words[marker_count:])))
    is_two_part_line = len(styles) == 2 and len(words) <= 8 and not paragraph.text.endswith(".")
    if term_length > 6 or not (styles[0] is FontStyle.BOLD or is_two_part_line):
        return None
    end = marker_count + term_length
    term = " ".join(word.text for word in words[:end])
    if TWO_SCRIPT_ENTRY.match(paragraph.text):
        return None  # A fallback font can lose the style, so the script is the better boundary.
    junction = paragraph.text[: len(term) + 3]
    if not paragraph.text.startswith(f"{term} ") or term.endswith("?") or not _WORD.search(term):
        return None
    return None if any(pattern.search(junction) for pattern in SEPARATORS.values()) else term
