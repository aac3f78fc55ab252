"""Reads pairs from tables, choosing the columns that hold the prompt and the answer."""

import re
from collections.abc import Iterator
from itertools import pairwise
from statistics import fmean

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.languages import (
    LATIN,
    detect_language,
    detect_script,
    estimate_english_probability,
)
from saygist.analysis.imports.notes.pair import Pair, PairKind, create_pair
from saygist.analysis.imports.notes.readings import (
    append_reading,
    find_reading_index,
    is_pronunciation,
)
from saygist.analysis.imports.notes.table_headers import (
    ANSWER_HEADER,
    AUXILIARY_HEADER,
    is_table_header,
)
from saygist.analysis.imports.patterns import starts_entry

_MAX_LANGUAGE_CONTRAST = 0.8
_ARTICLE = re.compile(r"d(?:er|ie|as|e)|het|el|l[aeo]s?|l['’]|il|gli|une?|[oa]s?|en|ett")
_PART_OF_SPEECH = re.compile(
    r"\(?(?:[nv]|v[it]|adj|adv|prep|conj|pron|interj|noun|verb|adjective|adverb)\.?\)?", re.I
)
_NUMERIC = re.compile(r"[\W\d]*\d[\W\d]*")
_LEADING_NUMBER = re.compile(r"^\d{1,4} (?=\S)")

_Row = tuple[int, list[str]]


def extract_table_pairs(blocks: list[Block]) -> Iterator[Pair]:
    for header, rows in _group_tables(blocks):
        columns = [list(column) for column in zip(*(cells for _, cells in rows), strict=True)]
        for prompt_index, answer_index in _choose_columns(header, columns):
            prompts = _read_prompts(header, columns, prompt_index, answer_index)
            for (index, cells), prompt in zip(rows, prompts, strict=True):
                if pair := create_pair(prompt, cells[answer_index], PairKind.ROW, [index]):
                    yield pair


def _read_prompts(
    header: list[str], columns: list[list[str]], prompt_index: int, answer_index: int
) -> list[str]:
    """Returns the prompt of each row, with its article and its reading."""
    prompts = _remove_row_numbers(columns[prompt_index])
    if prompt_index > 0 and _is_article_column(columns[prompt_index - 1]):
        nouns = zip(columns[prompt_index - 1], prompts, strict=True)
        return [f"{article} {noun}".replace("' ", "'") for article, noun in nouns]
    reading_index = find_reading_index(header, columns, prompt_index, answer_index)
    if reading_index is None:
        return prompts
    return list(map(append_reading, prompts, columns[reading_index]))


def _remove_row_numbers(column: list[str]) -> list[str]:
    """Row numbers that are set close to the next column end up in its cells."""
    if len(column) < 4 or not _is_row_number([cell.partition(" ")[0] for cell in column]):
        return column
    return [_LEADING_NUMBER.sub("", cell) for cell in column]


def _group_tables(blocks: list[Block]) -> list[tuple[list[str], list[_Row]]]:
    """A table without a header continues the previous one, if they have the same width."""
    tables: list[tuple[list[str], list[_Row]]] = []
    for indexes in _split_tables(blocks):
        width = max(len(blocks[index].cells) for index in indexes)
        rows = [(index, (blocks[index].cells + [""] * width)[:width]) for index in indexes]
        if is_table_header(blocks[indexes[0]]):
            tables.append((rows[0][1], rows[1:]))
        elif tables and len(tables[-1][0]) == width:
            tables[-1][1].extend(rows)
        else:
            tables.append(([""] * width, rows))
    return [(header, rows) for header, rows in tables if len(rows) >= 2]


def _split_tables(blocks: list[Block]) -> list[list[int]]:
    """Returns the block indexes of each run of rows. A marked or repeated header starts one."""
    tables: list[list[int]] = []
    for index, block in enumerate(blocks):
        if not block.is_row:
            continue
        is_adjacent = bool(tables) and tables[-1][-1] == index - 1
        is_repeated = is_adjacent and block == blocks[tables[-1][0]] and is_table_header(block)
        if block.is_header or is_repeated or not is_adjacent:
            tables.append([])
        tables[-1].append(index)
    return tables


def _choose_columns(header: list[str], columns: list[list[str]]) -> list[tuple[int, int]]:
    indexes = [index for index, column in enumerate(columns) if fmean(map(bool, column)) >= 0.5]
    if len(indexes) > 2:
        indexes = [i for i in indexes if not (header[i] == "#" or _is_row_number(columns[i]))]
        indexes = [index for index in indexes if not _is_article_column(columns[index])]
        indexes = [i for i in indexes if _measure_share(_PART_OF_SPEECH, columns[i]) < 0.7]
    if len(indexes) < 2 or _is_data_sheet([columns[index] for index in indexes]):
        return []
    if all(fmean(map(starts_entry, columns[index])) > 0.6 for index in indexes):
        return []  # Each cell is a whole entry.
    for width in (2, 3):
        groups = [indexes[start : start + width] for start in range(0, len(indexes), width)]
        if len(groups) > 1 and all(
            _is_parallel_list(groups[0], g, header, columns) for g in groups[1:]
        ):
            return [_choose_pair(group, header, columns) for group in groups]
    return [_choose_pair(indexes, header, columns)]


def _is_row_number(column: list[str]) -> bool:
    numbers = [int(cell.rstrip(".")) for cell in column if re.fullmatch(r"\d{1,4}\.?", cell)]
    step_count = sum(second == first + 1 for first, second in pairwise(numbers))
    return step_count >= 0.7 * (len(column) - 1)


def _is_article_column(column: list[str]) -> bool:
    return _measure_share(_ARTICLE, column) >= 0.7


def _is_data_sheet(columns: list[list[str]]) -> bool:
    numeric_count = sum(_measure_share(_NUMERIC, column) > 0.5 for column in columns)
    return numeric_count >= max(2, len(columns) / 2) and len(columns) > 2


def _measure_share(pattern: re.Pattern[str], column: list[str]) -> float:
    return fmean(pattern.fullmatch(cell) is not None for cell in column)


def _measure_length(column: list[str]) -> float:
    return fmean(len(cell) for cell in column if cell)


def _is_parallel_list(
    first: list[int], second: list[int], header: list[str], columns: list[list[str]]
) -> bool:
    """Whether the columns `second` are another list of the kind in `first`, set beside it."""
    if len(first) != len(second):
        return False
    if any(header):
        return [header[index] for index in first] == [header[index] for index in second]
    lengths = [[_measure_length(columns[index]) for index in group] for group in (first, second)]
    if any(not 0.55 < left / right < 1.8 for left, right in zip(*lengths, strict=True)):
        return False
    if lengths[0][-1] > 2.5 * lengths[0][0]:
        return True
    left, right = (estimate_english_probability(columns[group[-1]]) for group in (first, second))
    if abs(left - right) > _MAX_LANGUAGE_CONTRAST:
        return False  # The forms of one word, and then its translation.
    terms, meanings = (columns[first[i]] + columns[second[i]] for i in (0, -1))
    scripts = [[detect_script(" ".join(columns[i])) for i in group] for group in (first, second)]
    return scripts[0] == scripts[1] and detect_language(terms) != detect_language(meanings)


def _choose_pair(
    indexes: list[int], header: list[str], columns: list[list[str]]
) -> tuple[int, int]:
    main = [index for index in indexes if not _is_auxiliary(header[index], columns[index])]
    prompt, *candidates = main if len(main) >= 2 else indexes
    prompt_script = detect_script(" ".join(columns[prompt]))

    def rank_answer(index: int) -> tuple[bool, bool, float]:
        column = columns[index]
        is_translation = prompt_script != LATIN and detect_script(" ".join(column)) == LATIN
        is_example = _measure_length(column) > 25 and index != candidates[0]
        is_ambiguous = len(candidates) > 1 and not any(header) and not is_example
        return (
            ANSWER_HEADER.search(header[index]) is not None,
            not is_pronunciation(column) and (is_translation or prompt_script == LATIN),
            round(2 * estimate_english_probability(column)) if is_ambiguous else 0,
        )

    return prompt, max(candidates, key=rank_answer)


def _is_auxiliary(label: str, column: list[str]) -> bool:
    """Detects a column of examples, pronunciations or a few repeated labels."""
    is_labelled = AUXILIARY_HEADER.search(label) and not ANSWER_HEADER.search(label)
    return bool(is_labelled) or (len(column) >= 8 and len(set(column)) <= 0.4 * len(column))
