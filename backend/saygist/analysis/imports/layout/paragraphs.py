"""Joins the wrapped lines of paragraphs, across columns and pages."""

from dataclasses import dataclass
from itertools import pairwise, starmap, zip_longest

from saygist.analysis.imports.layout.geometry import FontStyle, Line, PageLayout
from saygist.analysis.imports.patterns import (
    LIST_MARKER,
    SENTENCE_END,
    count_words,
    join_wrapped_text,
    share_separator,
    starts_entry,
    starts_item,
)
from saygist.analysis.text.stop_words import FUNCTION_WORDS


@dataclass
class Paragraph:
    text: str
    lines: list[Line]
    page_index: int
    is_recognized: bool


def append_paragraphs(
    paragraphs: list[Paragraph], lines: list[Line], page_index: int, page: PageLayout
) -> None:
    line_spacing = _measure_line_spacing(lines)
    size_tolerance = 0.3 if page.is_recognized else 0.12
    if paragraphs and lines and _is_split_row(paragraphs[-1], lines):
        cells = zip_longest(
            paragraphs[-1].text.split("\t"), lines[0].text.split("\t"), fillvalue=""
        )
        paragraphs[-1].text = "\t".join(starmap(join_wrapped_text, cells))
        lines = lines[1:]
    for line in lines:
        last = paragraphs[-1] if paragraphs else None
        is_title = len(lines) > 1 and line is lines[1] and _wraps_slide_title(lines, page)
        if last and (is_title or _continues_paragraph(last, line, line_spacing, size_tolerance)):
            last.text = join_wrapped_text(last.text, line.text)
            last.lines.append(line)
        else:
            paragraphs.append(Paragraph(line.text, [line], page_index, page.is_recognized))


def _is_split_row(last: Paragraph, lines: list[Line]) -> bool:
    """Whether the page's `lines` open with the rest of the table row that `last` began.

    An unfinished cell then continues in lower case, in a column of capitalized cells.
    """
    rows = [last.text, *(line.text for line in lines[:2])]
    if len(rows) < 3 or not all("\t" in row for row in rows):
        return False
    return any(
        count_words(upper) >= 4
        and not SENTENCE_END.search(upper)
        and upper[0].isupper()
        and rest[:1].islower()
        and lower[:1].isupper()
        for upper, rest, lower in zip(*(row.split("\t") for row in rows), strict=False)
    )


def _wraps_slide_title(lines: list[Line], page: PageLayout) -> bool:
    """Whether the first two of `lines` are one large title, too long for the width of the slide."""
    first, second, *body = lines
    word = second.words[0]
    return (
        page.width > page.height
        and not (page.is_recognized or first.is_table_row or starts_item(second.text))
        and abs(first.size - second.size) < 0.5
        and all(line.size < first.size - 1 for line in body)
        and 0 < second.baseline - first.baseline < 1.4 * first.size
        and first.right - first.left + word.right - word.left > 0.7 * page.width
    )


def _measure_line_spacing(lines: list[Line]) -> float:
    """Returns the lower quartile of the baseline distances, in multiples of the font size."""
    distances = ((lower.baseline - upper.baseline) / lower.size for upper, lower in pairwise(lines))
    spacings = sorted(distance for distance in distances if distance > 0.9)
    return spacings[len(spacings) // 4] if spacings else 1.2


def _continues_paragraph(
    paragraph: Paragraph, line: Line, line_spacing: float, size_tolerance: float
) -> bool:
    first, previous = paragraph.lines[0], paragraph.lines[-1]
    if line.is_table_row or "\t" in line.text:
        return False
    if previous.is_table_row:
        return _continues_last_cell(previous, line)
    closes_parenthesis = previous.text.count("(") > previous.text.count(")") and ")" in line.text
    if starts_item(line.text):
        return closes_parenthesis and line.text.count(")") > line.text.count("(")
    if abs(line.size - previous.size) > size_tolerance * previous.size:
        return False
    is_mid_sentence = line.text[0].islower() and not SENTENCE_END.search(previous.text)
    is_indented = not line.starts_column and line.left > first.left + 0.5 * line.size
    if _starts_next_entry(paragraph, line) and not is_indented:
        return False
    is_cut_off = _is_full(previous, line) and not SENTENCE_END.search(previous.text)
    keeps_style = previous.words[-1].style is line.words[0].style
    if line.starts_column:
        is_long = count_words(previous.text) >= 9 and count_words(line.text) >= 5
        return is_cut_off and keeps_style and (is_mid_sentence or is_long)
    if not 0 < line.baseline - previous.baseline <= (line_spacing + 0.3) * line.size:
        return False
    if LIST_MARKER.match(paragraph.text) and line.left < first.left - 0.5 * line.size:
        return is_cut_off and is_mid_sentence
    if previous.is_bold != line.is_bold:
        return is_cut_off and (is_mid_sentence or keeps_style or previous.text[-1] in "-–—")
    if closes_parenthesis:
        return True
    if _starts_styled_part(paragraph, line, is_indented):
        return False
    if SENTENCE_END.search(previous.text):
        return _is_full(previous, line) and not _starts_after_sentence(paragraph, line)
    width_share = (previous.right - previous.left) / max(previous.column_right - previous.left, 1)
    is_prose = count_words(previous.text) >= 7 and width_share > 0.55
    return _is_full(previous, line, is_indented) or (is_mid_sentence and is_prose)


def _continues_last_cell(row: Line, line: Line) -> bool:
    """Text after a tab stop wraps to the left margin, where a long line ends the table."""
    is_mid_sentence = line.text[0].islower() and not SENTENCE_END.search(row.text)
    is_long = count_words(row.text.rpartition("\t")[2]) >= 5 and _is_full(row, line)
    is_adjacent = 0 < line.baseline - row.baseline < 1.5 * line.size
    return is_mid_sentence and is_long and is_adjacent and not starts_item(line.text)


def _starts_next_entry(paragraph: Paragraph, line: Line) -> bool:
    if len(paragraph.lines) == 1 and share_separator(paragraph.text, line.text):
        return True
    if not starts_entry(line.text):
        return False
    is_same_case = line.text[0].islower() == paragraph.text[0].islower()
    return starts_entry(paragraph.text) and is_same_case


def _starts_styled_part(paragraph: Paragraph, line: Line, is_indented: bool) -> bool:
    """Whether the next bold term, or an italic example, follows an entry that has a bold term."""
    last_word = paragraph.lines[-1].words[-1]
    has_bold_term = any(word.is_bold for word in paragraph.lines[0].words[:2])
    is_unfinished = last_word.text in FUNCTION_WORDS or last_word.text[-1] in ",-"
    if not has_bold_term or is_unfinished or last_word.style is line.words[0].style:
        return False
    is_italic = all(word.style is FontStyle.ITALIC for word in line.words)
    is_example = is_italic and line.text[0].isupper() and len(line.words) >= 3
    return is_example or (line.words[0].is_bold and not is_indented)


def _starts_after_sentence(paragraph: Paragraph, line: Line) -> bool:
    """Whether indentation, a label or a bold term starts a paragraph after a full last line."""
    previous = paragraph.lines[-1]
    shift = (line.left - previous.left) / line.size
    if len(paragraph.lines) > 1 and abs(shift) > 0.7:
        return True
    if count_words(line.text) <= 4 and line.text[-1].isalnum():
        return True
    if line.text[0].islower() and paragraph.text[0].islower() and len(previous.words[-1].text) > 4:
        return True  # The next lower-case term of a glossary; a short last word is an abbreviation.
    has_bold_term = line.words[0].is_bold and not previous.words[-1].is_bold
    return has_bold_term or (previous.text.endswith("?") and len(paragraph.lines) <= 2)


def _is_full(previous: Line, line: Line, is_indented: bool = False) -> bool:
    """Whether the first word of `line` would not have fitted at the end of `previous`."""
    word = line.words[0]
    word_width = min(word.right - word.left, 8 * line.size)
    is_wide = previous.column_right - previous.left > (7 if is_indented else 11) * previous.size
    return is_wide and previous.right + word_width + line.size > previous.column_right
