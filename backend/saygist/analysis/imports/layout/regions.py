"""Orders the rows of a page by splitting it at gutters into text columns and tables."""

from bisect import bisect_left
from collections import Counter
from dataclasses import dataclass
from itertools import chain, groupby, pairwise
from statistics import fmean, median

from saygist.analysis.imports.layout.fragments import create_line, group_rows
from saygist.analysis.imports.layout.geometry import Fragment, Line, PageLayout, Row
from saygist.analysis.imports.layout.tables import count_ruled_rows, read_table
from saygist.analysis.imports.patterns import LIST_MARKER, count_words, starts_entry

_MAX_DEPTH = 20
_MAX_CANDIDATE_COUNT = 40
_MIN_MEASURABLE_LINE_COUNT = 6


@dataclass(frozen=True)
class _Gutter:
    """No fragment of `rows[start:end]` crosses the abscissa `x`."""

    x: float
    start: int
    end: int
    left: list[Fragment]
    right: list[Fragment]

    @property
    def score(self) -> int:
        return min(len({f.baseline for f in side}) for side in (self.left, self.right))


def order_lines(rows: list[Row], page: PageLayout) -> list[Line]:
    lines = _read_region(rows, page, depth=0)
    _mark_column(lines)
    if len(lines) < _MIN_MEASURABLE_LINE_COUNT and not page.is_recognized:
        # The longest of a few lines need not reach the margin, so the margins are taken as equal.
        for line in lines:
            margin = min(other.left for other in lines) + 2 * line.size
            line.column_right = max(line.column_right, page.width - margin)
    return lines


def _read_region(rows: list[Row], page: PageLayout, depth: int) -> list[Line]:
    gutters = _find_gutters(rows) if depth < _MAX_DEPTH else []
    if not gutters:
        return [create_line(row) for row in rows]
    tallest = max(gutters, key=lambda gutter: (gutter.end - gutter.start, gutter.score))
    column_gutters = (
        gutter
        for gutter in sorted(gutters, key=lambda gutter: (gutter.start - gutter.end, gutter.x))
        if gutter.end - gutter.start >= 0.6 * (tallest.end - tallest.start)
        and _separates_columns(gutter, page)
    )
    if gutter := next(column_gutters, None):
        start, end, lines = gutter.start, gutter.end, []
        for side in (gutter.left, gutter.right):
            column = _read_region(group_rows(side), page, depth + 1)
            _mark_column(column)
            lines += column
    else:
        start, end = _trim_table(rows, max(gutters, key=lambda gutter: gutter.score))
        lines = read_table(rows[start:end], page)
    above = _read_region(rows[:start], page, depth + 1)
    return above + lines + _read_region(rows[end:], page, depth + 1)


def _mark_column(lines: list[Line]) -> None:
    unmarked = [line for line in lines if not line.column_right]
    if not unmarked:
        return
    # The quantile ignores an overfull line, such as a long URL.
    column_right = sorted(line.right for line in unmarked)[int(0.93 * len(unmarked))]
    width = column_right - min(line.left for line in unmarked)
    full_share = fmean(line.right > column_right - 0.15 * width for line in unmarked)
    if width < 26 * median(line.size for line in unmarked) and full_share < 0.3:
        column_right += width  # The longest line of a list of short lines did not wrap.
    unmarked[0].starts_column = True
    for line in unmarked:
        line.column_right = column_right


def _find_gutters(rows: list[Row]) -> list[_Gutter]:
    if not rows:
        return []
    first_end = min(row[0].right for row in rows)
    edges = Counter(int(f.left - 0.2) for row in rows for f in row if f.left > first_end)
    gutters: dict[tuple[int, int, int], _Gutter] = {}
    for x, _ in edges.most_common(_MAX_CANDIDATE_COUNT):
        is_open = [not any(f.left < x < f.right - 1 for f in row) for row in rows]
        for is_open_run, run in groupby(range(len(rows)), key=is_open.__getitem__):
            indexes = list(run)
            if not is_open_run or len(indexes) < 2:
                continue
            fragments = [fragment for index in indexes for fragment in rows[index]]
            left = [fragment for fragment in fragments if fragment.left < x]
            right = [fragment for fragment in fragments if fragment.left >= x]
            gutter = _Gutter(x, indexes[0], indexes[-1] + 1, left, right)
            if _is_significant(gutter):
                gutters[gutter.start, gutter.end, len(left)] = gutter
    return list(gutters.values())


def _is_significant(gutter: _Gutter) -> bool:
    if gutter.score < 2:
        return False
    left_baselines = [fragment.baseline for fragment in gutter.left]
    right_baselines = [fragment.baseline for fragment in gutter.right]
    top = max(min(left_baselines), min(right_baselines))
    if top >= min(max(left_baselines), max(right_baselines)):
        return False
    width = min(f.left for f in gutter.right) - max(f.right for f in gutter.left)
    return gutter.score >= 3 or width > 1.5 * gutter.left[0].size


def _separates_columns(gutter: _Gutter, page: PageLayout) -> bool:
    """Whether the sides are read one after the other, rather than as the cells of rows."""
    left, right = gutter.left, gutter.right
    if not page.is_recognized and _is_drawn_side_by_side(gutter):
        return not _are_parallel_lists(left, right)
    if count_ruled_rows(group_rows(left + right), page):
        return False
    if _is_entry_list(left) and _is_entry_list(right):
        return True
    return page.is_recognized and _is_prose(left) and _is_prose(right)


def _is_drawn_side_by_side(gutter: _Gutter) -> bool:
    """A content stream draws a table row by row, and text columns one after the other."""
    rows = group_rows(gutter.left + gutter.right)
    body_rows = rows[1:-1] if len(rows) > 10 else rows  # A header may be drawn at any time.
    drawn = sorted(chain.from_iterable(body_rows), key=lambda fragment: fragment.index)
    switch_count = sum((a.left < gutter.x) != (b.left < gutter.x) for a, b in pairwise(drawn))
    return switch_count <= max(2, gutter.score // 8)


def _are_parallel_lists(left: list[Fragment], right: list[Fragment]) -> bool:
    """Detects terms and meanings typed as two text boxes whose lines match one to one."""
    left_rows, right_rows = group_rows(left), group_rows(right)
    return (
        len(left) == len(left_rows) >= 4
        and abs(len(left_rows) - len(right_rows)) <= 1
        and median(count_words(fragment.text) for fragment in left) <= 3
        and not _is_entry_list(right)
        and _measure_alignment(left, right) >= 0.9
    )


def _measure_alignment(left: list[Fragment], right: list[Fragment]) -> float:
    baselines = sorted(fragment.baseline for fragment in right)
    return fmean(
        bisect_left(baselines, f.baseline - f.size / 4)
        < bisect_left(baselines, f.baseline + f.size / 4)
        for f in left
    )


def _is_entry_list(side: list[Fragment]) -> bool:
    texts = [row[0].text for row in group_rows(side)]
    marker_share = fmean(LIST_MARKER.match(text) is not None for text in texts)
    entry_share = fmean(starts_entry(text) and text[-1] not in ":=-–" for text in texts)
    return marker_share >= 0.25 or entry_share >= (0.25 if _is_prose(side) else 0.6)


def _is_prose(side: list[Fragment]) -> bool:
    """Whether most of the text is in long lines that are not questions."""
    long_length = sum(len(f.text) for f in side if count_words(f.text) >= 5)
    question_count = sum(fragment.text.endswith("?") for fragment in side)
    total_length = sum(len(fragment.text) for fragment in side)
    return long_length >= 0.55 * total_length and question_count < 0.3 * len(side)


def _trim_table(rows: list[Row], gutter: _Gutter) -> tuple[int, int]:
    """Excludes the headings and paragraphs around a table that happen not to cross `gutter`."""

    def is_detached(index: int, neighbor_index: int) -> bool:
        fragment, neighbor = rows[index][0], rows[neighbor_index][0]
        return abs(fragment.baseline - neighbor.baseline) > 1.6 * min(fragment.size, neighbor.size)

    def is_heading(index: int) -> bool:
        is_inner = gutter.start < index < gutter.end - 1 and len(rows[index]) == 1
        return is_inner and is_detached(index, index - 1) and is_detached(index, index + 1)

    sections = [
        [index for index in section if rows[index][-1].left >= gutter.x]
        for _, section in groupby(range(gutter.start, gutter.end), key=is_heading)
    ]
    indexes = max(sections, key=len)
    start, end = indexes[0], indexes[-1] + 1
    if start > gutter.start and len(rows[start]) == 1 and not is_detached(start - 1, start):
        start -= 1
    while end < gutter.end and not is_detached(end, end - 1):
        end += 1
    return start, end
