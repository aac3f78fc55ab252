"""Gives each entry its own line, where notes put several in a paragraph or across a table."""

import re
from itertools import chain, groupby

from saygist.analysis.imports.notes.blocks import MAX_LINE_LENGTH, Block
from saygist.analysis.imports.notes.languages import (
    MIN_LANGUAGE_CONTRAST,
    measure_language_contrast,
)
from saygist.analysis.imports.notes.table_headers import are_column_labels
from saygist.analysis.imports.patterns import SEPARATORS, count_words

_MIN_ENTRY_COUNT = 3
_MIN_COLUMN_COUNT = 3
_MIN_TERM_COUNT = 5
_ENTRY_DELIMITER = re.compile(r" ?[;•·](?: |$)")
_SEPARATOR = re.compile("|".join(SEPARATORS[name].pattern for name in ("equals", "dash", "colon")))


def split_run_in_lists(blocks: list[Block]) -> list[Block]:
    """Splits a paragraph such as "o pão = bread; a faca = knife; o garfo = fork"."""
    lines: list[Block] = []
    is_in_list = False
    for block in blocks:
        if is_in_list and _continues_list(lines[-1], block):
            lines[-1] = Block(f"{lines[-1].text} {block.text}")
        else:
            lines.append(block)
            is_in_list = _is_run_in_list(block)
    return [
        entry
        for line in lines
        for entry in (map(Block, _split_parts(line)) if _is_run_in_list(line) else [line])
    ]


def _split_parts(block: Block) -> list[str]:
    return list(filter(None, _ENTRY_DELIMITER.split(block.text)))


def _is_entry(text: str) -> bool:
    sides = _SEPARATOR.split(text)
    return len(sides) == 2 and all(sides) and count_words(sides[0]) <= 5


def _is_run_in_list(block: Block) -> bool:
    """The last part may be cut off by the end of the line."""
    parts = _split_parts(block)
    is_paragraph = not (block.level or block.is_row)
    return is_paragraph and len(parts) >= _MIN_ENTRY_COUNT and all(map(_is_entry, parts[:-1]))


def _continues_list(previous: Block, block: Block) -> bool:
    """Whether the line break is inside an entry, or after the delimiter that ends one."""
    if block.level or block.marker or block.is_row or len(previous.text) > MAX_LINE_LENGTH:
        return False
    is_open = previous.text[-1] in ";•·" or not _is_entry(_split_parts(previous)[-1])
    return is_open or (block.text[0].islower() and not _is_entry(_split_parts(block)[0]))


def transpose_tables(blocks: list[Block]) -> list[Block]:
    """Turns a table whose terms are in one row, above their meanings, into a row for each term."""
    result: list[Block] = []
    for is_row, run in groupby(blocks, key=lambda block: block.is_row):
        rows = list(run)
        terms, meanings = ([row.cells for row in rows[start::2]] for start in (0, 1))
        if is_row and _is_horizontal(terms, meanings):
            entries = zip(chain(*terms), chain(*meanings), strict=True)
            rows = [Block("\t".join(cells)) for cells in entries if not are_column_labels([*cells])]
        result += rows
    return result


def _is_horizontal(term_rows: list[list[str]], meaning_rows: list[list[str]]) -> bool:
    """Whether the meanings are all longer, or the language changes by row and not by column."""
    widths = list(map(len, term_rows))
    terms, meanings = [*chain(*term_rows)], [*chain(*meaning_rows)]
    if widths != list(map(len, meaning_rows)) or widths[0] < _MIN_COLUMN_COUNT:
        return False
    if len(terms) < _MIN_TERM_COUNT or not all(terms + meanings) or are_column_labels(term_rows[0]):
        return False
    if min(map(count_words, meanings)) > max(map(count_words, terms)):
        return True
    columns = ([row[index] for row in term_rows + meaning_rows] for index in (0, -1))
    row_contrasts = map(measure_language_contrast, term_rows, meaning_rows)
    return all(contrast > 0.5 for contrast in row_contrasts) and (
        measure_language_contrast(terms, meanings)
        > max(MIN_LANGUAGE_CONTRAST, measure_language_contrast(*columns))
    )
