"""Removes and resolves the labels around pairs, so that every reader of pairs sees plain ones."""

import re
from collections import Counter
from dataclasses import replace
from itertools import dropwhile, groupby, pairwise

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.table_headers import is_table_header, mark_capitalized_headers
from saygist.analysis.imports.patterns import MARK_COUNT, SENTENCE_END, SEPARATORS, starts_entry

_FIELD_LABEL = re.compile(
    r"(?:(?P<term>Term|Word|Front)|Definition|Meaning|Back"
    r"|(?P<annotation>Synonyms?|Antonyms?|Sentence|Usage|Pronunciation|Part of speech)"
    r"|(?P<remark>Examples?|Ex|Example sentence|Explanation|Rationale|See also)):\s*"
)
_LONE_LABEL = re.compile(
    r"(?:(?P<question>Question|Problem)|Answer|Solution) (?P<number>\d{1,3})(?:(?: of |/)\d+)?[.:]?"
    r"(?:\s\(?\d+ \w+\)?)?",
    re.I,
)
_FORM_FIELD = re.compile(
    r"(?:Name|Date|Class|Period|Teacher|Course|Author|Subject|Topic) ?:"
    r"(?:(?: ?\S+(?: \S+){0,3})?$|.*(?:__|\w:))"
)
_LOGISTICS_LINE = re.compile(
    r"(?:Reminder|Office hours|Prepared by|Last updated|Time allowed|(?:Exam|Test|Quiz|Due) date): "
    r"|(?:Homework|Readings?|Due|Deadline|Revised|Updated|Version|Total): .{0,25}\d"
    r"|(?:Copyright )?© ?\w"
)
_EMPTY_BLANK = re.compile(r"_{2,}+ ?(?P<marker>\d{1,3}[.)]) (?P<text>[^\t]+)")
_FILLED_BLANK = re.compile(
    r"_++ ?(?P<answer>[^\W_][^_]{0,30}?) ?_++ ?(?P<marker>\d{1,3}[.)]) (?P<text>.+)"
)
_TRAILING_VERDICT = re.compile(r"(.+[a-z\d]{2}(?<!Ans)\.)[\s:–—(-]+((?i:true|false)|[TF])\)?\.?")
_MARKS = re.compile(rf"^(?:{MARK_COUNT.pattern}) |\s(?:{MARK_COUNT.pattern})[ ._…]*+$")
_CLUE = re.compile(r"(?P<clue>(?:[^\s()]+ ){4,})\((?P<answer>[^\d(),]{2,30})\)\.?")
_CAPITAL_OPTION = re.compile(r"[A-E]\. \S")
_INDEX_LETTER = re.compile("[A-Z]")
_MAX_FORM_LINE_COUNT = 6
_MIN_ITEM_COUNT = 4


def resolve_labels(blocks: list[Block]) -> list[Block]:
    blocks = [_remove_empty_blank(b) for b in blocks if not _LOGISTICS_LINE.match(b.marked_text)]
    blocks = mark_capitalized_headers(_remove_blank_copy(_remove_form_fields(blocks)))
    blocks = _mark_options(_remove_repeated_questions(_remove_index_letters(blocks)))
    blocks = [replace(block, text=_MARKS.sub("", block.text) or block.text) for block in blocks]
    blocks = _label_clue_answers(_join_lone_labels(_resolve_field_labels(blocks)))
    return [_label_short_answer(block) for block in blocks]


def _remove_form_fields(blocks: list[Block]) -> list[Block]:
    """Removes the opening lines such as "Name: Sam". The title may precede them."""
    for index, block in enumerate(blocks[:_MAX_FORM_LINE_COUNT]):
        if _FORM_FIELD.match(block.cells[0]):
            return [
                *blocks[:index],
                *dropwhile(lambda b: _FORM_FIELD.match(b.cells[0]), blocks[index:]),
            ]
        if not block.level and (block.is_row or starts_entry(block.text)):
            break
    return blocks


def _remove_empty_blank(block: Block) -> Block:
    blank = _EMPTY_BLANK.fullmatch(block.text)
    return Block(blank["text"], marker=blank["marker"]) if blank else block


def _remove_blank_copy(blocks: list[Block]) -> list[Block]:
    """A teacher's sheet is followed by a copy of itself that has the answers."""
    indexes = [index for index, block in enumerate(blocks) if block.number]
    half = len(indexes) // 2
    items = [blocks[index].marked_text for index in indexes]
    if half < _MIN_ITEM_COUNT or items[:half] != items[half:]:
        return blocks
    return blocks[: indexes[0]] + blocks[indexes[half] :]


def _remove_index_letters(blocks: list[Block]) -> list[Block]:
    """A single letter that heads no entries is an answer, such as a chemical symbol."""
    texts = ["", *(block.text for block in blocks), ""]
    return [
        block
        for block, previous, following in zip(blocks, texts, texts[2:], strict=False)
        if not _INDEX_LETTER.fullmatch(block.marked_text)
        or previous.endswith("?")
        or not (block.level or following[:1].upper() == block.text)
    ]


def _remove_repeated_questions(blocks: list[Block]) -> list[Block]:
    """A quiz deck shows each question on one slide, and again with its answer on the next."""
    starts = [index for index, block in enumerate(blocks) if block.level]
    removed = {
        index
        for start, end in pairwise(starts)
        if blocks[start] == blocks[end] and SENTENCE_END.search(blocks[start].text)
        for index in range(start, end)
    }
    return [block for index, block in enumerate(blocks) if index not in removed]


def _mark_options(blocks: list[Block]) -> list[Block]:
    """Makes list items of the lines "A. …" and "B. …". Alone, "A." is the label of an answer."""
    marked: list[Block] = []
    for is_lettered, run in groupby(
        blocks, key=lambda b: bool(_CAPITAL_OPTION.match(b.marked_text))
    ):
        lines = list(run)
        are_options = is_lettered and len({line.text[0] for line in lines}) > 1
        marked += [Block(b.text[3:], marker=b.text[:2]) if are_options else b for b in lines]
    return marked


def _resolve_field_labels(blocks: list[Block]) -> list[Block]:
    """Reduces an entry with labelled fields to its term and its definition."""
    labels = [_FIELD_LABEL.match(block.text) for block in blocks]
    counts = Counter(label[0] for label in labels if label)
    resolved = []
    for block, label in zip(blocks, labels, strict=True):
        # A label that occurs once, such as "Synonym:", is a term of the glossary.
        if not label or is_table_header(block) or not (label["remark"] or counts[label[0]] > 1):
            resolved.append(block)
        elif text := "" if label["remark"] or label["annotation"] else block.text[label.end() :]:
            resolved.append(Block(text, level=1 if label["term"] else 0))
    return resolved


def _join_lone_labels(blocks: list[Block]) -> list[Block]:
    """Joins a line such as "Question 3 (2 points)" or "Answer 3" to the text below it."""
    joined: list[Block] = []
    for block in blocks:
        if joined and (label := _LONE_LABEL.fullmatch(joined[-1].text)):
            prefix = f"Q{label['number']}" if label["question"] else "Answer"
            joined[-1] = Block(f"{prefix}: {block.text}")
        else:
            joined.append(block)
    return joined


def _label_clue_answers(blocks: list[Block]) -> list[Block]:
    """Labels the answers of a numbered list in which every clue ends in a different one."""
    items = [block for block in blocks if block.number]
    clues = {
        block: clue
        for block in items
        if (clue := _CLUE.fullmatch(block.text))
        and not any(separator.search(block.text) for separator in SEPARATORS.values())
    }
    if len({clue["answer"] for clue in clues.values()}) < max(_MIN_ITEM_COUNT, 0.8 * len(items)):
        return blocks
    return [
        replace(block, text=clues[block].expand(r"\g<clue>Answer: \g<answer>"))
        if block in clues
        else block
        for block in blocks
    ]


def _label_short_answer(block: Block) -> Block:
    """Labels the answer of "__T__ 1. Ice floats." and of "1. Ice floats. (True)"."""
    if block.is_row or block.level:
        return block
    if blank := _FILLED_BLANK.fullmatch(block.text):
        return Block(f"{blank['text']} Answer: {blank['answer']}", marker=blank["marker"])
    if verdict := _TRAILING_VERDICT.fullmatch(block.text):
        return replace(block, text=f"{verdict[1]} Answer: {verdict[2]}")
    return block
