"""Removes and resolves the labels around pairs, so that every reader of pairs sees plain ones."""

import re
from dataclasses import replace
from itertools import dropwhile, pairwise

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.table_headers import is_table_header, mark_capitalized_headers
from saygist.analysis.imports.patterns import SENTENCE_END, starts_entry

_FIELD_LABEL = re.compile(
    r"(?:(?P<term>Term|Word|Front)|Definition|Meaning|Back|(?P<annotation>Examples?|Ex|Synonyms?"
    r"|Antonyms?|(?:Example s|S)entence|Usage|Explanation|Rationale"
    r"|Pronunciation|Part of speech|See also)):\s*"
)
_LONE_LABEL = re.compile(
    r"(?:(?P<question>Question|Problem)|Answer|Solution) (?P<number>\d{1,3})[.:]?"
    r"(?:\s\(?\d+ \w+\)?)?",
    re.I,
)
_FORM_FIELD = re.compile(
    r"(?:Name|Date|Class|Period|Teacher|Course|Author|Subject|Topic) ?:"
    r"(?:(?: ?\S+(?: \S+){0,3})?$|.*(?:__|\w:))"
)
_FILLED_BLANK = re.compile(
    r"_++ ?(?P<answer>[^\W_][^_]{0,30}?) ?_++ ?(?P<marker>\d{1,3}[.)]) (?P<text>.+)"
)
_TRAILING_VERDICT = re.compile(r"(.+[a-z\d]{2}(?<!Ans)\.)[\s:–—(-]+((?i:true|false)|[TF])\)?\.?")
_MARKS = re.compile(r" [(\[]\d{1,2} (?:marks?|points?|pts?)[)\]][ ._…]*+$", re.I)
_INDEX_LETTER = re.compile("[A-Z]")
_MAX_FORM_LINE_COUNT = 6


def resolve_labels(blocks: list[Block]) -> list[Block]:
    blocks = mark_capitalized_headers(_remove_form_fields(blocks))
    blocks = _remove_repeated_questions(_remove_index_letters(blocks))
    blocks = [replace(block, text=_MARKS.sub("", block.text) or block.text) for block in blocks]
    return [_label_short_answer(b) for b in _join_lone_labels(_resolve_field_labels(blocks))]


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


def _resolve_field_labels(blocks: list[Block]) -> list[Block]:
    """Reduces an entry with labelled fields to its term and its definition."""
    resolved = []
    for block in blocks:
        label = _FIELD_LABEL.match(block.text)
        if not label or is_table_header(block):
            resolved.append(block)
        elif text := "" if label["annotation"] else block.text[label.end() :]:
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


def _label_short_answer(block: Block) -> Block:
    """Labels the answer of "__T__ 1. Ice floats." and of "1. Ice floats. (True)"."""
    if block.is_row or block.level:
        return block
    if blank := _FILLED_BLANK.fullmatch(block.text):
        return Block(f"{blank['text']} Answer: {blank['answer']}", marker=blank["marker"])
    if verdict := _TRAILING_VERDICT.fullmatch(block.text):
        return replace(block, text=f"{verdict[1]} Answer: {verdict[2]}")
    return block
