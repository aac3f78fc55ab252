"""Groups words into fragments, and fragments into rows."""

import re
from collections import Counter
from itertools import groupby, pairwise
from operator import attrgetter

from saygist.analysis.imports.layout.geometry import Fragment, Line, PageLayout, Row, Rule, Word
from saygist.analysis.imports.patterns import (
    ANSWER_LABEL,
    CJK,
    LIST_MARKER,
    MARK_COUNT,
    QUESTION_LABEL,
    RIGHT_TO_LEFT,
)

# Distances are in multiples of the font size.
_MAX_WORD_GAP = 0.8
_MAX_RECOGNIZED_WORD_GAP = 1.2
_MAX_MARKER_GAP = 4
_MIN_CELL_GAP = 1.8
_RIGHT_TO_LEFT_CHARACTER = re.compile(f"[{RIGHT_TO_LEFT}]")
_HANGUL_PAIR = re.compile("[\uac00-\ud7af]{2}")
_UNSPACED_PAIR = re.compile(f"[{CJK}][{CJK}(]|[)][{CJK}]")


def build_rows(page: PageLayout) -> list[Row]:
    groups = _split_at_tab_stops(_group_adjacent_words(page))
    fragments = [_create_fragment(words, index) for index, words in enumerate(groups)]
    # Marks in the right margin would make the questions of an exam a table.
    rows = (
        row[:-1] if MARK_COUNT.fullmatch(row[-1].text) else row for row in group_rows(fragments)
    )
    return [_attach_list_markers(row) for row in rows if row]


def group_rows(fragments: list[Fragment]) -> list[Row]:
    rows: list[Row] = []
    for fragment in sorted(fragments, key=lambda fragment: fragment.baseline):
        first = rows[-1][0] if rows else None
        if first and fragment.baseline - first.baseline < 0.45 * max(first.size, fragment.size):
            rows[-1].append(fragment)
        else:
            rows.append([fragment])
    return [sorted(row, key=lambda fragment: fragment.left) for row in rows]


def create_line(row: Row) -> Line:
    text = row[0].text
    for previous, fragment in pairwise(row):
        is_cell_gap = fragment.left - previous.right > _MIN_CELL_GAP * fragment.size
        text += ("\t" if is_cell_gap else " ") + fragment.text
    longest = max(row, key=lambda fragment: len(fragment.text))
    words = [word for fragment in row for word in fragment.words]
    return Line(text, words, row[0].left, row[-1].right, longest.baseline, longest.size)


def _group_adjacent_words(page: PageLayout) -> list[list[Word]]:
    max_gap = _MAX_RECOGNIZED_WORD_GAP if page.is_recognized else _MAX_WORD_GAP
    groups: list[list[Word]] = []
    for word in _sort_within_lines(page.words):
        if groups and _are_adjacent(groups[-1][-1], word, max_gap, page.vertical_rules):
            groups[-1].append(word)
        else:
            groups.append([word])
    return groups


def _sort_within_lines(words: list[Word]) -> list[Word]:
    """Word processors draw the letters of a fallback font after the rest of their line."""
    lines = groupby(words, key=attrgetter("baseline"))
    return [word for _, line in lines for word in sorted(line, key=attrgetter("left"))]


def _are_adjacent(first: Word, second: Word, max_gap: float, vertical_rules: list[Rule]) -> bool:
    size = max(first.size, second.size)
    if abs(first.baseline - second.baseline) > 0.6 * size:
        return False
    if second.left < first.left:
        first, second = second, first
    if second.left - first.right > max_gap * size:
        return False
    return not vertical_rules or not any(
        first.right - 1 <= rule.position <= second.left + 1
        and rule.start < second.baseline - size / 3 < rule.end
        for rule in vertical_rules
    )


def _split_at_tab_stops(groups: list[list[Word]]) -> list[list[Word]]:
    """Separates a table cell that almost touches the previous one, by its column's left edge."""
    edge_counts = Counter(
        round(words[0].left * 2)
        for previous, words in pairwise(groups)
        if previous[-1].right < words[0].left
    )
    # A spreadsheet right-aligns numbers against the next cell, so only its header shows the edge.
    edge_counts.update(
        edge
        for words in groups
        for previous, word in pairwise(words)
        if previous.text.isdecimal() and (edge := round(word.left * 2)) in edge_counts
    )
    tab_stops = {edge for edge, count in edge_counts.items() if count >= 3}
    if not tab_stops:
        return groups
    result: list[list[Word]] = []
    for words in groups:
        result.append([words[0]])
        for word in words[1:]:
            if round(word.left * 2) in tab_stops:
                result.append([])
            result[-1].append(word)
    return result


def _create_fragment(words: list[Word], index: int) -> Fragment:
    longest = max(words, key=lambda word: len(word.text))
    left, right = min(word.left for word in words), max(word.right for word in words)
    return Fragment(words, _join_words(words), left, right, longest.baseline, longest.size, index)


def _join_words(words: list[Word]) -> str:
    if _RIGHT_TO_LEFT_CHARACTER.search("".join([word.text for word in words])):
        words = _order_bidirectional_words(words)
    parts = [words[0].text]
    for previous, word in pairwise(words):
        parts.append(word.text if _is_same_word(previous, word) else f" {word.text}")
    return "".join(parts)


def _is_same_word(first: Word, second: Word) -> bool:
    """Detects a false space before a subscript, a punctuation mark or a CJK character."""
    gap = max(second.left - first.right, first.left - second.right) / second.size
    if _RIGHT_TO_LEFT_CHARACTER.match(second.text):
        return gap < 0.1
    if not -0.5 < gap < 0.25:
        return False
    return (
        second.text[0] in ",.)"
        or _UNSPACED_PAIR.match(first.text[-1] + second.text[0]) is not None
        or (gap < 0.16 and _HANGUL_PAIR.match(first.text[-1] + second.text[0]) is not None)
        or (abs(gap) < 0.04 and first.text[-1] != "f")  # The box of an "f" overhangs a space.
        or (gap < 0.08 and second.size < 0.85 * first.size)
    )


def _order_bidirectional_words(words: list[Word]) -> list[Word]:
    ordered: list[Word] = []
    for is_right_to_left, run in groupby(
        sorted(words, key=lambda word: word.left),
        key=lambda word: bool(_RIGHT_TO_LEFT_CHARACTER.search(word.text)),
    ):
        ordered += list(run)[:: -1 if is_right_to_left else 1]
    return ordered


def _attach_list_markers(row: Row) -> Row:
    result: Row = []
    for fragment in row:
        marker = result[-1] if result else None
        if (
            marker
            and (LIST_MARKER.fullmatch(marker.text) or (len(result) == 1 and _is_label(marker)))
            and fragment.left - marker.right < _MAX_MARKER_GAP * fragment.size
            and marker.text != "v."  # A part of speech in a table more often than a numeral.
            and (len(result) == 1 or marker.text not in "-–—")
        ):
            result.pop()
            fragment.words = marker.words + fragment.words
            fragment.text = f"{marker.text} {fragment.text}"
            fragment.left = marker.left
        result.append(fragment)
    return result


def _is_label(fragment: Fragment) -> bool:
    return any(pattern.fullmatch(fragment.text) for pattern in (QUESTION_LABEL, ANSWER_LABEL))
