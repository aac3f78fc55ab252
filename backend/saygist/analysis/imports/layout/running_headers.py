"""Removes page numbers, and the headers and footers that repeat across pages."""

import re
from collections import Counter
from collections.abc import Hashable
from itertools import pairwise
from statistics import median

from saygist.analysis.imports.layout.geometry import PageLayout, Row
from saygist.analysis.imports.layout.headings import MIN_HEADING_SCALE

_MARGIN_SHARE = 0.16
_PAGE_NUMBER_MARGIN_SHARE = 0.2  # LaTeX sets it far above the edge of an A4 page.
_MAX_MARGIN_ROW_COUNT = 3
_FOOTER_SHARE = 0.075
# The default header of a browser or a spreadsheet program.
_PRINT_STAMP = re.compile(r"(?:https?|file)://|[\d/.-]{6,10},? \d{1,2}:\d\d|Sheet ?\d+$")
_PAGE_NUMBER = re.compile(r"\W*(?:page |p\. ?|slide )?\d{1,3}(?: ?(?:/|of) ?\d{1,3})?\W*", re.I)


def remove_running_headers(
    pages: list[tuple[PageLayout, list[Row]]], body_size: float
) -> list[list[Row]]:
    candidates = [
        {
            index: _create_signatures(rows[index], page, page_index, body_size)
            for index in _find_margin_rows(page, rows)
        }
        for page_index, (page, rows) in enumerate(pages)
    ]
    counts = Counter(
        signature for candidate in candidates for signature in set().union(*candidate.values())
    )
    min_count = max(2, 0.35 * len(pages))
    result: list[list[Row]] = []
    for (page, rows), candidate in zip(pages, candidates, strict=True):
        removed = {
            index
            for index, signatures in candidate.items()
            if _PAGE_NUMBER.fullmatch(_get_text(rows[index]))
            or (not page.is_recognized and _is_numbered_header(rows, index))
            or (len(pages) == 1 and _is_footer(rows, index, page, body_size))
            or _PRINT_STAMP.match(_get_text(rows[index]))
            or (
                any(counts[signature] >= min_count for signature in signatures)
                and not _is_title(rows, index, page, body_size, is_first_page=not result)
            )
        }
        result.append([row for index, row in enumerate(rows) if index not in removed])
    return result


def _is_title(
    rows: list[Row], index: int, page: PageLayout, body_size: float, is_first_page: bool
) -> bool:
    """A slide's title may repeat, and so may the only title of a document."""
    fragment = rows[index][0]
    if page.is_recognized or len(rows[index]) > 1 or fragment.baseline > page.height / 2:
        return False
    is_largest = all(row[0].size <= fragment.size for row in rows) and fragment.size > body_size
    return fragment.size >= 1.4 * body_size or (is_first_page and is_largest)


def _is_numbered_header(rows: list[Row], index: int) -> bool:
    """Detects a book's header or footer on a single page: a title, far from a page number."""
    if index not in (0, len(rows) - 1) or len(rows) < 5 or len(rows[index]) != 2:
        return False
    first, second = rows[index]
    neighbor = rows[1 if index == 0 else -2]
    has_number = [f.text.isdecimal() and len(f.text) <= 3 for f in (first, second)]
    is_distant = abs(neighbor[0].baseline - first.baseline) > 3 * first.size
    is_spread = second.left - first.right > 2.5 * first.size
    return sum(has_number) == 1 and is_spread and (len(neighbor) == 1 or is_distant)


def _is_footer(rows: list[Row], index: int, page: PageLayout, body_size: float) -> bool:
    """Detects the footer of a single page: a row in the bottom margin, apart from the body."""
    fragment = rows[index][0]
    if page.is_recognized or index != len(rows) - 1 or index < 2 or fragment.size > 1.1 * body_size:
        return False
    *gaps, last_gap = (lower[0].baseline - upper[0].baseline for upper, lower in pairwise(rows))
    is_in_margin = fragment.baseline > (1 - _FOOTER_SHARE) * page.height
    return is_in_margin and last_gap > max(2.5 * fragment.size, 1.8 * median(gaps))


def _get_text(row: Row) -> str:
    return " ".join(fragment.text for fragment in row)


def _find_margin_rows(page: PageLayout, rows: list[Row]) -> list[int]:
    """Returns the outer rows that a blank line or the page's edge sets apart from the body."""
    found: list[int] = []
    for indexes in (range(len(rows)), range(len(rows) - 1, -1, -1)):
        for count, index in enumerate(indexes[:_MAX_MARGIN_ROW_COUNT], start=1):
            fragment = rows[index][0]
            edge_distance = min(fragment.baseline, page.height - fragment.baseline) / page.height
            is_page_number = _get_text(rows[index]).isdecimal() and page.height > page.width
            margin_share = _PAGE_NUMBER_MARGIN_SHARE if is_page_number else _MARGIN_SHARE
            if edge_distance > margin_share and not (page.is_recognized and count == 1):
                break
            inner = rows[indexes[count]][0].baseline if count < len(rows) else page.height / 2
            is_at_edge = edge_distance < 0.05 and not page.is_recognized  # OCR crops the page.
            if is_at_edge or abs(inner - fragment.baseline) > 1.9 * fragment.size:
                found += indexes[:count]
    return found


def _create_signatures(
    row: Row, page: PageLayout, page_index: int, body_size: float
) -> set[Hashable]:
    """A running row repeats its text, or ends in a number that advances with the page."""
    position = round(row[0].baseline / page.height * (4 if page.is_recognized else 50))
    text = _get_text(row)
    # Headings such as "Chapter 2" and "Chapter 3" differ only in their digits.
    is_heading = (
        len(row) == 1 and row[0].size >= MIN_HEADING_SCALE * body_size and not page.is_recognized
    )
    signatures: set[Hashable] = {(position, text if is_heading else re.sub(r"\d+", "0", text))}
    if 1 < len(row) <= 3:
        signatures |= {(position, fragment.text) for fragment in row if len(fragment.words) >= 3}
        signatures |= {
            (position, int(fragment.text) - page_index)
            for fragment in (row[0], row[-1])
            if fragment.text.isdecimal() and len(fragment.text) <= 4
        }
    return signatures
