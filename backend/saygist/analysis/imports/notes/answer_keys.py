"""Reads the answer key at the end of a question sheet, and the matching exercises that use it."""

import re
from dataclasses import dataclass
from itertools import pairwise

from saygist.analysis.imports.notes.blocks import Block

_MIN_ENTRY_COUNT = 3
_HEADING = re.compile(
    r"(?:.{0,60}[-–—:(] ?)?(?:answers?(?: sheet)?|solutions?|key|mark scheme)"
    r"(?: (?:to|for) .{0,40})?[:)]?"
    r"|.{0,60}\banswer key\b.{0,40}",
    re.I,
)
_INLINE_HEADING = re.compile(r"(?:answers|answer key|solutions|key):\s(?=1\D)", re.I)
_NUMBER = re.compile(r"(?:^|[,;]?\s)(\d{1,3})(?:[.):]\s|\t|\s?[-–=.)]?\s?(?=[A-Za-z]\b))")
_MATCHING_ROW = re.compile(
    r"(?:_*\s?(?P<answer>[A-Za-z]))?_*\s?(?P<number>\d{1,2})[.)][\s_]*(?P<term>[^\t]+)\t+"
    r"(?P<letter>[A-Za-z])[.)]\s(?P<meaning>[^\t]+)"
)


@dataclass(frozen=True)
class AnswerKey:
    """A question number has several `answers` when each part of the sheet restarts at 1."""

    block_indexes: range
    answers: dict[int, list[str]]


def find_answer_key(blocks: list[Block]) -> AnswerKey:
    """Without a key, both fields are empty."""
    for index, block in enumerate(blocks[_MIN_ENTRY_COUNT:], start=_MIN_ENTRY_COUNT):
        inline = _INLINE_HEADING.match(block.text)
        if inline or _HEADING.fullmatch(block.text):
            first_lines = [Block(block.text[inline.end() :])] if inline else []
            # In a two-column sheet, the second column's questions can follow the key.
            end = next((i for i in range(index + 1, len(blocks)) if _is_question(blocks[i])), None)
            answers = _parse_answers(first_lines + blocks[index + 1 : end])
            if 1 in answers and len(answers) >= _MIN_ENTRY_COUNT:
                return AnswerKey(range(index, end or len(blocks)), answers)
            break
    return AnswerKey(range(0), {})


def resolve_matching_rows(blocks: list[Block]) -> list[Block]:
    """Pairs each numbered term with the meaning that its blank or the key names, or drops it."""
    rows = {
        index: row
        for index, block in enumerate(blocks)
        if block.is_row and (row := _MATCHING_ROW.fullmatch(block.marked_text))
    }
    meanings = {row["letter"].lower(): row["meaning"] for row in rows.values()}
    if len(meanings) < _MIN_ENTRY_COUNT or "a" not in meanings:
        return blocks
    key = find_answer_key(blocks)
    resolved = []
    for index, block in enumerate(blocks):
        if index not in rows:
            is_needed = index not in key.block_indexes or len(key.answers) > len(rows)
            resolved += [block] if is_needed else []
            continue
        row = rows[index]
        letter = row["answer"] or key.answers.get(int(row["number"]), [""])[0]
        if meaning := meanings.get(letter.lower()):
            resolved.append(Block(f"{row['term']}\t{meaning}"))
    return resolved


def _is_question(block: Block) -> bool:
    return block.number is not None and block.text.endswith("?")


def _parse_answers(blocks: list[Block]) -> dict[int, list[str]]:
    answers: dict[int, list[str]] = {}
    for previous, block in pairwise([Block(""), *blocks]):
        if _is_number_row(previous):
            entries = list(zip(map(int, previous.cells), block.cells, strict=False))
        elif _is_number_row(block):
            entries = []
        else:
            entries = _split_entries(block.marked_text)
        for number, answer in entries:
            answers.setdefault(number, []).append(answer.strip())
    return answers


def _is_number_row(block: Block) -> bool:
    """Whether the cells are consecutive question numbers, above the row of their answers."""
    numbers = [int(cell) for cell in block.cells if cell.isdecimal() and len(cell) <= 3]
    is_consecutive = all(second == first + 1 for first, second in pairwise(numbers))
    return block.is_row and len(numbers) == len(block.cells) and is_consecutive


def _split_entries(line: str) -> list[tuple[int, str]]:
    """Reads "1. Paris", and several entries in one line, such as "1-B, 2-D"."""
    prefix, *parts = _NUMBER.split(line)
    if prefix or not parts:
        return []
    numbers = [int(number) for number in parts[::2]]
    if all(left < right for left, right in pairwise(numbers)):
        return list(zip(numbers, parts[1::2], strict=True))
    return [(numbers[0], _NUMBER.sub("", line, count=1))]
