"""Recognizes the labels of a table's columns."""

import re
from dataclasses import replace
from itertools import groupby

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.patterns import count_words

_MIN_LOWER_CASE_ROW_COUNT = 5
ANSWER_HEADER = re.compile(
    r"\b(?:english|meanings?|definitions?|translations?|answers?|descriptions?|explanations?|back"
    r"|gloss|inglés|anglais|englisch|significado|bedeutung|traduction|перевод)\b|英語|意味|英文"
    r"|영어|뜻|英语|意思",
    re.I,
)
AUXILIARY_HEADER = re.compile(
    r"\b(?:pinyin|r[oō]maji|romani[sz]ation|transliteration|pronunciation|reading|ipa|furigana"
    r"|examples?|notes?|part of speech|pos|type|gender|level|page|unit|lesson|category|plural"
    r"|chapter|week|hiragana|topic|theme|section|group|system|deck|tags?)\b"
    r"|ふりがな|例文|拼音",
    re.I,
)
_PROMPT_HEADER = re.compile(
    r"^(?:#|no\.?|nr\.?)$|\b(?:terms?|words?|questions?|front|phrases?|vocabulary|concept|cues?|name|date"
    r"|year|event|country|capital|symbol|element|abbreviation|acronym|verb|infinitive|expression"
    r"|past|participle|present|base form|singular|state|formula|structure|function|author|kana"
    r"|infinitiv|partizip|nomen|wort|mot|palabra|nouns?|characters?"
    r"|spanish|french|german|italian|portuguese|russian|japanese|chinese|korean|arabic|hebrew|latin"
    r"|greek|dutch|hindi|turkish|polish|swedish|kanji|hanzi|español|français|deutsch)\b|日本語|単語"
    r"|한국어|단어|汉字|中文|生词",
    re.I,
)


def is_table_header(block: Block) -> bool:
    return block.is_header or (block.is_row and are_column_labels(block.cells))


def are_column_labels(cells: list[str]) -> bool:
    patterns = (ANSWER_HEADER, AUXILIARY_HEADER, _PROMPT_HEADER)
    labels = [cell for cell in cells if cell]
    label_count = sum(
        count_words(label) <= 4 and any(pattern.search(label) for pattern in patterns)
        for label in labels
    )
    return label_count >= max(len(labels) / 2, min(len(labels), 2))


def mark_capitalized_headers(blocks: list[Block]) -> list[Block]:
    """Finds labels in any language: the only capitalized row of a table in lower case."""
    result: list[Block] = []
    for is_row, run in groupby(blocks, key=lambda block: block.is_row):
        first, *others = run
        is_header = (
            is_row
            and len(others) >= _MIN_LOWER_CASE_ROW_COUNT
            and all(cell.istitle() and count_words(cell) <= 2 for cell in first.cells)
            and all(cell[0].islower() for row in others for cell in row.cells if cell)
        )
        result += [replace(first, is_header=True) if is_header else first, *others]
    return result
