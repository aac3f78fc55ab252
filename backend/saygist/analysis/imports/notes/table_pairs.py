"""Reads pairs from tables, choosing the columns that hold the prompt and the answer."""

import re
from collections.abc import Iterator
from itertools import groupby, pairwise
from statistics import fmean

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.languages import (
    LATIN,
    detect_language,
    detect_script,
    estimate_english_probability,
)
from saygist.analysis.imports.notes.pair import Pair, PairKind, create_pair
from saygist.analysis.imports.patterns import count_words, starts_entry

_MAX_LANGUAGE_CONTRAST = 0.8
_ANSWER_HEADER = re.compile(
    r"\b(?:english|meanings?|definitions?|translations?|answers?|descriptions?|explanations?|back"
    r"|gloss|inglés|anglais|englisch|significado|bedeutung|traduction|перевод)\b|英語|意味|英文"
    r"|영어|뜻|英语|意思",
    re.I,
)
_AUXILIARY_HEADER = re.compile(
    r"\b(?:pinyin|r[oō]maji|romani[sz]ation|transliteration|pronunciation|reading|ipa|furigana"
    r"|examples?|notes?|part of speech|pos|type|gender|level|page|unit|lesson|category|plural)\b"
    r"|ふりがな|例文|拼音",
    re.I,
)
_PROMPT_HEADER = re.compile(
    r"^(?:#|no\.?|nr\.?)$|\b(?:terms?|words?|questions?|front|phrases?|vocabulary|concept|name|date"
    r"|year|event|country|capital|symbol|element|abbreviation|acronym|verb|infinitive|expression"
    r"|past|participle|present|base form|singular|state|formula|structure|function|author|kana"
    r"|infinitiv|partizip|nomen|wort|mot|palabra|nouns?|characters?"
    r"|spanish|french|german|italian|portuguese|russian|japanese|chinese|korean|arabic|hebrew|latin"
    r"|greek|dutch|hindi|turkish|polish|swedish|kanji|hanzi|español|français|deutsch)\b|日本語|単語"
    r"|한국어|단어|汉字|中文|生词",
    re.I,
)
_ARTICLE = re.compile(r"d(?:er|ie|as|e)|het|el|l[aeo]s?|l['’]|il|gli|une?|[oa]s?|en|ett")
_PART_OF_SPEECH = re.compile(
    r"\(?(?:[nv]|v[it]|adj|adv|prep|conj|pron|interj|noun|verb|adjective|adverb)\.?\)?", re.I
)
_NUMERIC = re.compile(r"[\W\d]*\d[\W\d]*")
_PRONUNCIATION = re.compile(r"^[\[/].*[\]/]$|[ˈˌːəɪʊʃʒŋāǎēěīǐōǒūǔ]")

_Row = tuple[int, list[str]]


def extract_table_pairs(blocks: list[Block]) -> Iterator[Pair]:
    for header, rows in _group_tables(blocks):
        columns = [list(column) for column in zip(*(cells for _, cells in rows), strict=True)]
        for prompt_index, answer_index in _choose_columns(header, columns):
            has_articles = prompt_index > 0 and _is_article_column(columns[prompt_index - 1])
            for index, cells in rows:
                # A word with no kanji has only the reading, in the next column.
                prompt = next(filter(None, cells[prompt_index:answer_index][:2]), "")
                if has_articles:
                    prompt = f"{cells[prompt_index - 1]} {prompt}".replace("' ", "'")
                answer = cells[answer_index]
                if pair := create_pair(prompt, answer, PairKind.ROW, [index]):
                    yield pair


def is_header_row(cells: list[str]) -> bool:
    patterns = (_ANSWER_HEADER, _AUXILIARY_HEADER, _PROMPT_HEADER)
    labels = [cell for cell in cells if cell]
    label_count = sum(
        count_words(label) <= 4 and any(pattern.search(label) for pattern in patterns)
        for label in labels
    )
    return label_count >= max(len(labels) / 2, min(len(labels), 2))


def _group_tables(blocks: list[Block]) -> list[tuple[list[str], list[_Row]]]:
    """A table without a header continues the previous one, if they have the same width."""
    tables: list[tuple[list[str], list[_Row]]] = []
    for is_row, run in groupby(enumerate(blocks), key=lambda entry: entry[1].is_row):
        rows = [(index, block.cells) for index, block in run] if is_row else []
        first_cells = rows[0][1] if rows else []
        starts = [
            index
            for index, (_, cells) in enumerate(rows)
            if index == 0 or (cells == first_cells and is_header_row(cells))
        ]
        for start, end in pairwise([*starts, len(rows)] if rows else []):
            width = max(len(cells) for _, cells in rows[start:end])
            part = [
                (index, cells + [""] * (width - len(cells))) for index, cells in rows[start:end]
            ]
            if is_header_row(part[0][1]):
                tables.append((part[0][1], part[1:]))
            elif tables and len(tables[-1][0]) == width:
                tables[-1][1].extend(part)
            else:
                tables.append(([""] * width, part))
    return [(header, rows) for header, rows in tables if len(rows) >= 2]


def _choose_columns(header: list[str], columns: list[list[str]]) -> list[tuple[int, int]]:
    indexes = [index for index, column in enumerate(columns) if fmean(map(bool, column)) >= 0.5]
    if len(indexes) > 2:
        indexes = [index for index in indexes if not _is_row_number(columns[index])]
        indexes = [index for index in indexes if not _is_article_column(columns[index])]
        indexes = [i for i in indexes if _measure_share(_PART_OF_SPEECH, columns[i]) < 0.7]
    if len(indexes) < 2 or _is_data_sheet([columns[index] for index in indexes]):
        return []
    if all(fmean(map(starts_entry, columns[index])) > 0.6 for index in indexes):
        return []  # Each cell is a whole entry.
    for width in (2, 3):
        groups = [indexes[start : start + width] for start in range(0, len(indexes), width)]
        if len(groups) > 1 and all(_repeats(groups[0], g, header, columns) for g in groups[1:]):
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


def _repeats(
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
        is_pronunciation = fmean(bool(_PRONUNCIATION.search(cell)) for cell in column) > 0.4
        is_example = _measure_length(column) > 25 and index != candidates[0]
        is_ambiguous = len(candidates) > 1 and not any(header) and not is_example
        return (
            _ANSWER_HEADER.search(header[index]) is not None,
            not is_pronunciation and (is_translation or prompt_script == LATIN),
            round(2 * estimate_english_probability(column)) if is_ambiguous else 0,
        )

    return prompt, max(candidates, key=rank_answer)


def _is_auxiliary(label: str, column: list[str]) -> bool:
    """Detects a column of examples, pronunciations or a few repeated labels."""
    is_labelled = _AUXILIARY_HEADER.search(label) and not _ANSWER_HEADER.search(label)
    return bool(is_labelled) or (len(column) >= 8 and len(set(column)) <= 0.4 * len(column))
