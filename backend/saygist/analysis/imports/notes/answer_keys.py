"""Reads the answer key at the end of a question sheet, and the matching exercises that use it."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import dropwhile, pairwise, takewhile
from string import ascii_lowercase

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.patterns import count_words

_MIN_ENTRY_COUNT = 3
_MAX_INLINE_WORD_COUNT = 6
_MAX_UNANSWERED_LIST_COUNT = 20
_HEADING = re.compile(
    r"(?:.{0,60}[-–—:(] ?)?(?:(?:teacher(?:['’]?s)?|model|correct|suggested|quiz|test) )?"
    r"(?:answers?(?: sheet)?|solutions?|key|mark scheme)"
    r"(?: (?:to|for|and|&|with) .{0,40}| explanations)?[:)]?"
    r"|.{0,60}\banswer key\b.{0,40}",
    re.I,
)
_INLINE_HEADING = re.compile(r"(?:answers|answer key|solutions|key):\s(?=1\D)", re.I)
_NUMBER = re.compile(r"(?:^|[,;]?\s)(\d{1,3})(?:[.):]\s|\t|\s?[-–=.)]?\s?(?=[A-Za-z]\b))")
_FIRST_OPTION = re.compile(r"\(?[aA][.)] ")
_LETTERED_LINE = re.compile(r"\(?([A-Za-z])[.)] ([^\t]+)")
_MATCHING_ROW = re.compile(
    r"(?:_*\s?(?P<answer>[A-Za-z]))?_*\s?(?P<number>\d{1,2})[.)][\s_]*(?P<term>[^\t]+)\t+"
    r"(?P<letter>[A-Za-z])[.)]\s(?P<meaning>[^\t]+)"
)


@dataclass(frozen=True)
class AnswerKey:
    """`parts` has the answers by number, once for each time that the numbering restarts."""

    block_indexes: set[int]
    parts: list[dict[int, str]]

    def match_answers(self, numbers: list[int]) -> list[str]:
        """Returns the answer, or "", for each of the sheet's question `numbers`.

        A sheet can have more numbered lists than its key, such as a list of instructions. Each part
        of the key then goes to the list whose numbers are most like its own.
        """
        lists = _split_parts((number, "") for number in numbers)
        spare_count = min(max(len(lists) - len(self.parts), 0), _MAX_UNANSWERED_LIST_COUNT)
        index = 0
        for part in self.parts[: len(lists)]:
            candidates = lists[index : index + spare_count + 1]
            differences = [len(answers.keys() ^ part.keys()) for answers in candidates]
            skipped_count = differences.index(min(differences))
            spare_count -= skipped_count
            index += skipped_count
            lists[index] = {number: part.get(number, "") for number in lists[index]}
            index += 1
        return [answer for answers in lists for answer in answers.values()]


def find_answer_key(blocks: list[Block]) -> AnswerKey:
    """Joins the keys of a sheet that has one after each chapter. Without a key, it is empty."""
    key = AnswerKey(set(), [])
    for index, block in enumerate(blocks[_MIN_ENTRY_COUNT:], start=_MIN_ENTRY_COUNT):
        inline = _INLINE_HEADING.match(block.text)
        if index in key.block_indexes or not (inline or _HEADING.fullmatch(block.text)):
            continue
        first_lines = [Block(block.text[inline.end() :])] if inline else []
        following = range(index + 1, len(blocks))
        end = next((i for i in following if _is_question(blocks, i)), len(blocks))
        parts = _split_parts(_parse_entries(first_lines + blocks[index + 1 : end]))
        if not parts or len(parts[0]) < _MIN_ENTRY_COUNT or not (key.parts or 1 in parts[0]):
            break
        key.block_indexes.update(range(index, end))
        if key.parts and key.parts[-1].keys().isdisjoint(parts[0]):
            key.parts[-1] |= parts.pop(0)  # The numbering continues from the previous chapter.
        key.parts.extend(parts)
    return key


def _split_parts(entries: Iterable[tuple[int, str]]) -> list[dict[int, str]]:
    """Starts a part at each number that the current part already has."""
    parts: list[dict[int, str]] = []
    for number, text in entries:
        if not parts or number in parts[-1]:
            parts.append({})
        parts[-1][number] = text.strip()
    return parts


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
    numbers = [int(row["number"]) for row in rows.values()]
    letters = dict(zip(rows, key.match_answers(numbers), strict=True))
    resolved = []
    for index, block in enumerate(blocks):
        if index not in rows:
            is_needed = index not in key.block_indexes or sum(map(len, key.parts)) > len(rows)
            resolved += [block] if is_needed else []
            continue
        row = rows[index]
        letter = row["answer"] or letters[index]
        if meaning := meanings.get(letter.lower()):
            resolved.append(Block(f"{row['term']}\t{meaning}"))
    return resolved


def read_lettered_meanings(blocks: list[Block], term_index: int) -> dict[str, str]:
    """Reads the lettered list below the numbered terms of a matching exercise."""
    following = blocks[term_index : term_index + 2 * len(ascii_lowercase)]
    lines = dropwhile(lambda block: block.number or block.level, following)
    matches = takewhile(bool, (_LETTERED_LINE.fullmatch(block.marked_text) for block in lines))
    return {match[1].lower(): match[2] for match in matches if match}


def _is_question(blocks: list[Block], index: int) -> bool:
    has_options = index + 1 < len(blocks) and _FIRST_OPTION.match(blocks[index + 1].marked_text)
    return blocks[index].number is not None and bool(has_options or blocks[index].text[-1:] == "?")


def _parse_entries(blocks: list[Block]) -> Iterator[tuple[int, str]]:
    for previous, block in pairwise([Block(""), *blocks]):
        if _is_number_row(previous):
            yield from zip(map(int, previous.cells), block.cells, strict=False)
        elif not _is_number_row(block):
            yield from ((n, _choose_cell(text)) for n, text in _split_entries(block.marked_text))


def _choose_cell(text: str) -> str:
    """The other cells in a row of the key are marks, page numbers or explanations."""
    cells = text.strip().split("\t")
    return next((cell for cell in cells if len(cell) == 1 and cell.isalpha()), cells[0])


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
    # A number inside an explanation, as in "See section 2. It…", starts no entry.
    are_short = all(count_words(a) <= _MAX_INLINE_WORD_COUNT and ". " not in a for a in parts[1::2])
    is_run = len(numbers) > 2 and all(right == left + 1 for left, right in pairwise(numbers))
    if is_run or (are_short and all(left < right for left, right in pairwise(numbers))):
        return list(zip(numbers, parts[1::2], strict=True))
    return [(numbers[0], _NUMBER.sub("", line, count=1))]
