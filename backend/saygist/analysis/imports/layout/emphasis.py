"""Writes into the text what only a font style shows: a term, or the correct option."""

import re
from collections import Counter
from itertools import groupby, takewhile

from saygist.analysis.imports.layout.geometry import FontStyle
from saygist.analysis.imports.layout.paragraphs import Paragraph
from saygist.analysis.imports.patterns import (
    CORRECT_MARK,
    LIST_MARKER,
    OPTION_MARKER,
    SEPARATORS,
    TWO_SCRIPT_ENTRY,
    WORD,
    starts_entry,
)

_LINKING_VERB = re.compile(r"^ (?:is defined as|is|are|means|refers? to)(?= )")


def mark_correct_options(paragraphs: list[Paragraph]) -> None:
    """Appends `CORRECT_MARK` to the only bold option of a multiple-choice question."""
    for is_option, run in groupby(paragraphs, key=lambda p: bool(OPTION_MARKER.match(p.text))):
        options = list(run)
        if is_option and len(options) > 1 and not any("\t" in option.text for option in options):
            bold_options = [option for option in options if _has_bold_text(option)]
            if len(bold_options) == 1 and not bold_options[0].text.endswith((CORRECT_MARK, "*")):
                bold_options[0].text += f" {CORRECT_MARK}"


def _has_bold_text(option: Paragraph) -> bool:
    """Ignores the letter, which automatic numbering sets in its own style."""
    words = option.lines[0].words[1:]
    return bool(words) and all(word.is_bold for word in words)


def separate_styled_terms(paragraphs: list[Paragraph]) -> None:
    """Inserts a colon after the terms of a glossary that only a font style sets apart."""
    terms = [(p, term) for p in paragraphs if (term := _get_unseparated_term(p))]
    # A paragraph of one character is an index letter.
    page_counts = Counter(p.page_index for p in paragraphs if len(p.text) > 1)
    term_counts = Counter(paragraph.page_index for paragraph, _ in terms)
    for paragraph, term in terms:
        if term_counts[paragraph.page_index] >= max(2, page_counts[paragraph.page_index] / 2):
            meaning = _LINKING_VERB.sub("", paragraph.text[len(term) :])
            paragraph.text = f"{term.rstrip('.,')}:{meaning}"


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
    if not paragraph.text.startswith(f"{term} ") or term.endswith("?") or not WORD.search(term):
        return None
    return None if any(pattern.search(junction) for pattern in SEPARATORS.values()) else term
