"""Turns the rows of a table, ruled or not, into logical rows of whole cells."""

from bisect import bisect_right
from functools import reduce
from itertools import pairwise
from statistics import fmean

from saygist.analysis.imports.layout.fragments import create_line
from saygist.analysis.imports.layout.geometry import Line, PageLayout, Row
from saygist.analysis.imports.patterns import count_words, join_wrapped_text

_Cells = list[str]


def read_table(rows: list[Row], page: PageLayout) -> list[Line]:
    boundaries = _remove_header_boundaries(rows, _find_column_boundaries(rows))
    grid = [_assign_cells(row, boundaries) for row in rows]
    if count_ruled_rows(rows, page):
        breaks = _find_ruled_breaks(rows, page)
    else:
        breaks = _find_unruled_breaks(rows, grid, boundaries)
    if not page.is_recognized:
        _move_overflow(rows, grid, breaks)
    starts = [0, *(index + 1 for index, is_break in enumerate(breaks) if is_break), len(rows)]
    if _is_card_grid(rows, starts):
        for start in starts[:-1]:
            grid[start] = [cell and f"{cell.rstrip(':')}:" for cell in grid[start]]
    lines = [_join_rows(rows[start:end], grid[start:end]) for start, end in pairwise(starts)]
    _mark_header([line for line in lines if line.is_table_row])
    return lines


def _move_overflow(rows: list[Row], grid: list[_Cells], breaks: list[bool]) -> None:
    """Text after a tab stop wraps to the left margin, although it continues the last cell.

    It is drawn after that cell, whereas the second line of a real first cell is drawn before it.
    """
    right = max(row[-1].right for row in rows)
    for index, (upper, lower) in enumerate(pairwise(rows)):
        word, cells = lower[0].words[0], grid[index + 1]
        is_full = upper[-1].right + word.right - word.left + word.size > right
        is_next = lower[0].index == upper[-1].index + 1 and not breaks[index]
        if is_full and is_next and grid[index][-1] and not any(cells[1:]):
            cells[0], cells[-1] = "", cells[0]


def _join_rows(rows: list[Row], grid: list[_Cells]) -> Line:
    cells = [reduce(join_wrapped_text, column) for column in zip(*grid, strict=True)]
    line = create_line(rows[0])
    line.is_table_row = sum(map(bool, cells)) > 1
    line.text = "\t".join(cells).rstrip() if line.is_table_row else "".join(cells)
    if line.is_table_row:
        line.words = [word for row in rows for fragment in row for word in fragment.words]
    return line


def _mark_header(lines: list[Line]) -> None:
    """A table style makes any first row bold, so a row in lower case is not taken for labels."""
    is_bold = [all(word.is_bold for word in line.words) for line in lines]
    if is_bold[:2] == [True, False] and fmean(is_bold[1:]) < 0.2:
        lines[0].is_table_header = not any(cell[:1].islower() for cell in lines[0].text.split("\t"))


def _is_card_grid(rows: list[Row], starts: list[int]) -> bool:
    """Whether every cell is a bold term above its regular meaning."""
    is_bold = [all(word.is_bold for fragment in row for word in fragment.words) for row in rows]
    return len(starts) > 2 and all(
        end - start > 1 and len(rows[start]) > 1 and is_bold[start] and not is_bold[start + 1]
        for start, end in pairwise(starts)
    )


def count_ruled_rows(rows: list[Row], page: PageLayout) -> int:
    """Returns 0 unless horizontal rules separate the logical rows, not just a header."""
    breaks = _find_ruled_breaks(rows, page)
    break_count = sum(breaks)
    bands = "".join("|" if is_break else "." for is_break in breaks).split("|")
    is_ruled = break_count >= 2 and max(map(len, bands)) < max(4, len(rows) / 2)
    return break_count + 1 if is_ruled and break_count >= len(rows) / 20 else 0


def _find_ruled_breaks(rows: list[Row], page: PageLayout) -> list[bool]:
    left, right = min(row[0].left for row in rows), max(row[-1].right for row in rows)
    middles = [row[0].baseline - row[0].size / 3 for row in rows]
    covered_steps: list[set[int]] = [set() for _ in range(len(rows) + 1)]
    step = max((right - left) / 20, 1)
    for rule in page.horizontal_rules:
        start, end = max(rule.start, left) - left, min(rule.end, right) - left
        steps = range(round(start / step), round(end / step))
        covered_steps[bisect_right(middles, rule.position)].update(steps)
    minimum = 12 if page.is_recognized else 17
    return [len(steps) >= minimum for steps in covered_steps[1:-1]]


def _find_column_boundaries(rows: list[Row]) -> list[float]:
    """Returns the abscissas between columns. A few merged cells may cross one."""
    fragments = [fragment for row in rows if len(row) > 1 for fragment in row]
    if len(fragments) < len(rows):
        fragments = [fragment for row in rows for fragment in row]
    events = sorted([(f.left, 1) for f in fragments] + [(f.right - 1, -1) for f in fragments])
    tolerance = len(rows) // 12
    boundaries: list[float] = []
    depth = 0
    valley: tuple[int, float] | None = None
    has_column = False
    for x, change in events:
        if change > 0 and has_column and depth <= tolerance and (not valley or depth <= valley[0]):
            valley = (depth, x - 0.5)
        depth += change
        if depth > tolerance:
            has_column = True
            if valley:
                boundaries.append(valley[1])
                valley = None
    return boundaries


def _remove_header_boundaries(rows: list[Row], boundaries: list[float]) -> list[float]:
    """A centred header over short, left-aligned cells is not a column of its own."""
    header, *body = (_assign_cells(row, boundaries) for row in rows)
    return [
        boundary
        for index, boundary in enumerate(boundaries)
        if header[index] or not header[index + 1] or any(cells[index + 1] for cells in body)
    ]


def _get_column_index(left: float, size: float, boundaries: list[float]) -> int:
    return bisect_right(boundaries, left + size / 2)


def _assign_cells(row: Row, boundaries: list[float]) -> _Cells:
    cells = [""] * (len(boundaries) + 1)
    for fragment in row:
        index = _get_column_index(fragment.left, fragment.size, boundaries)
        cells[index] = f"{cells[index]} {fragment.text}".lstrip()
    return cells


def _find_unruled_breaks(
    rows: list[Row], grid: list[_Cells], boundaries: list[float]
) -> list[bool]:
    """Splits at padding where the table has it, and otherwise at each new first cell."""
    line_pitch = _measure_line_pitch(rows, boundaries)
    is_padded = [
        lower[0].baseline - upper[0].baseline > line_pitch + 0.22 * lower[0].size
        for upper, lower in pairwise(rows)
    ]
    first_cells = [cells[0] for cells in grid if cells[0]] or [""]
    has_padding = sum(is_padded) >= 0.3 * len(first_cells)
    is_capitalized = fmean(not cell[:1].islower() for cell in first_cells) >= 0.6
    if not has_padding and _is_bottom_aligned(rows, grid):
        return [
            bool(upper[0]) and not (is_capitalized and lower[0][:1].islower())
            for upper, lower in pairwise(grid)
        ]
    breaks = []
    for (upper, lower), is_padded_row in zip(pairwise(grid), is_padded, strict=True):
        is_complete = sum(map(bool, lower)) > 1
        if is_padded_row or not lower[0]:
            is_break = is_padded_row or (all(lower[1:]) and len(lower) > 2 and _is_short(upper))
        elif has_padding:
            is_break = is_complete and bool(upper[0]) and _is_short(upper)
        else:
            is_break = not (lower[0][0] == "(" or (is_capitalized and lower[0][0].islower()))
            is_break = is_break or (is_complete and _is_short(upper))
        breaks.append(is_break)
    return breaks


def _is_bottom_aligned(rows: list[Row], grid: list[_Cells]) -> bool:
    """Whether first cells sit on the last line of their rows, as in a spreadsheet.

    Every line of a wrapped cell but the last is full. So a line without a first cell is full in
    such a table, while in a top-aligned table the line above it is.
    """
    ends = [row[-1].right for row in rows]
    indexes = [index for index in range(1, len(rows) - 1) if not grid[index][0]]
    if len(indexes) < 2 or not grid[-1][0]:
        return False
    return all(ends[index] > max(ends) - 6 * rows[index][-1].size for index in indexes) and (
        fmean(ends[index] for index in indexes) > fmean(ends[index - 1] for index in indexes)
    )


def _is_short(cells: _Cells) -> bool:
    """Whether no cell is long enough to have wrapped."""
    return all(count_words(cell) <= 3 for cell in cells)


def _measure_line_pitch(rows: list[Row], boundaries: list[float]) -> float:
    """Returns the smallest distance between two lines of one column."""
    last_baselines: dict[int, float] = {}
    pitches = []
    for fragment in (fragment for row in rows for fragment in row):
        index = _get_column_index(fragment.left, fragment.size, boundaries)
        pitch = fragment.baseline - last_baselines.get(index, fragment.baseline)
        if pitch > 0.9 * fragment.size:
            pitches.append(pitch)
        last_baselines[index] = fragment.baseline
    return min(pitches, default=0)
