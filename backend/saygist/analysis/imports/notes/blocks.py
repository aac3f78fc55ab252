"""Parses the editable text of notes into headings, list items, table rows and paragraphs."""

import re
import unicodedata
from dataclasses import dataclass, replace
from itertools import pairwise

from saygist.analysis.imports.patterns import (
    LIST_MARKER,
    SENTENCE_END,
    TRANSCRIPTION,
    count_words,
    join_wrapped_text,
    resolve_hyphens,
    share_separator,
    starts_entry,
    starts_item,
)

MAX_LINE_LENGTH = 4000
_MAX_WRAPPED_LINE_LENGTH = 130
_HEADING = re.compile(r"(#{1,6}) +([^\t]+)$|(#{1,6})([A-Z][a-z][^\t]*)$")
_INVISIBLE = re.compile(r"[\x00-\x08\x0e-\x1f\xad\u200b\u200e\u200f\ufeff\ud800-\udfff]|\*\*")
_SPACE = re.compile(r"[^\S\t\n]")
_CELL_GAP = re.compile(r" {3,}| \| ")
_SECTION_NUMBER_TAB = re.compile(r"^(\d+(?:\.\d+)+\.?)\t(?=[^\t]+$)")
_CONTENTS_ENTRY = re.compile(r"(?:\. ?){5}\s*\d{1,3}(?:\s|$)")
_OPEN_QUESTION = re.compile(r"\d+[.)] (?:Wh|How )[^?]+")
_ROMAN_HEADING = re.compile(r"[IVX]{1,4}\. ?(?=[A-Z])")
_MISREAD_NUMBER = re.compile(r"(\d{1,3}), (?=\D)")
_OUTLINE_LETTER = re.compile(r"^[A-H]\. ")
_DANGLING_END = re.compile(r"(?:,|\b(?:the|of|and|or|with|by|from|an|is|are|that|which))$")


@dataclass(frozen=True)
class Block:
    """One logical line. `text` has no heading or list marker, and `level` is 0 in body text.

    `is_header` is set for a table row that starts with `#`.
    """

    text: str
    level: int = 0
    marker: str = ""
    is_header: bool = False

    @property
    def is_row(self) -> bool:
        return "\t" in self.text

    @property
    def marked_text(self) -> str:
        return f"{self.marker} {self.text}".strip()

    @property
    def cells(self) -> list[str]:
        return [cell.strip() for cell in self.text.split("\t")]

    @property
    def number(self) -> int | None:
        digits = self.marker.strip("().．、")
        return int(digits) if digits.isdecimal() else None


def parse_blocks(text: str) -> list[Block]:
    text = unicodedata.normalize("NFC", _INVISIBLE.sub("", "\n".join(text.splitlines())))
    lines = [_normalize_spacing(line) for line in _SPACE.sub(" ", text).split("\n")]
    lines = _restore_list_numbers(lines)
    if _is_table_of_contents_present(lines):
        lines = [line for line in lines if not _CONTENTS_ENTRY.search(line)]
    blocks = [
        _parse_line(line[start : start + MAX_LINE_LENGTH])
        for line in _unwrap_lines(lines)
        for start in range(0, len(line), MAX_LINE_LENGTH)
    ]
    blocks = [block for block in blocks if any(map(str.isalnum, block.text))]
    has_page_header = len(blocks) > 1 and blocks[0].is_row and blocks[1].level > 0
    return blocks[1:] if has_page_header and not blocks[0].is_header else blocks


def infer_headings(blocks: list[Block]) -> list[Block]:
    """Promotes the short lines that introduce prose or a list, in notes without `#` sections."""
    if sum(block.level > 0 for block in blocks) >= 3:
        return blocks
    level = max((block.level for block in blocks), default=0) + 1
    if {"I.", "II.", "III."} <= {block.text.partition(".")[0] + "." for block in blocks}:
        return [_parse_outline_line(block, level) for block in blocks]
    return [
        replace(block, level=level) if _introduces_section(block, following) else block
        for block, following in zip(blocks, [*blocks[1:], Block("")], strict=False)
    ]


def _parse_outline_line(block: Block, level: int) -> Block:
    if numeral := _ROMAN_HEADING.match(block.text):
        return Block(block.text[numeral.end() :], level)
    return replace(block, text=_OUTLINE_LETTER.sub("", block.text))


def _introduces_section(block: Block, following: Block) -> bool:
    return (
        not (block.level or block.is_row or (block.marker and block.number is None))
        and count_words(block.text) <= 7
        and block.text.lstrip("0123456789. ")[:1].isupper()
        and not SENTENCE_END.search(block.text)
        and not (starts_entry(block.text) and not re.match(r"\w+ \d+\W", block.text))
        and not (block.marker and following.number)
        and (bool(following.marker) or count_words(following.text) >= 10)
    )


def _normalize_spacing(line: str) -> str:
    line = line.rstrip().strip(" |")
    line = _SECTION_NUMBER_TAB.sub(r"\1 ", line)
    content = line.lstrip()
    if marker := LIST_MARKER.match(content):
        return f"{marker[0].strip()} {_normalize_cells(content[marker.end() :])}"
    return _normalize_cells(line if "\t" in content else content)


def _normalize_cells(line: str) -> str:
    return _CELL_GAP.sub("\t", line).replace("  ", " ")


def _restore_list_numbers(lines: list[str]) -> list[str]:
    """OCR reads "4." as "4,". It is a list number where the list has a "3." or a "5."."""
    first_words = {line.partition(" ")[0] for line in lines}

    def restore_number(line: str) -> str:
        match = _MISREAD_NUMBER.match(line)
        is_listed = match and any(f"{int(match[1]) + step}." in first_words for step in (-1, 1))
        return line.replace(",", ".", 1) if is_listed else line

    return list(map(restore_number, lines))


def _is_table_of_contents_present(lines: list[str]) -> bool:
    """Dot leaders before ascending numbers; a list of facts has leaders too, in no order."""
    pages = [int(m[0].strip(". \t")) for line in lines if (m := _CONTENTS_ENTRY.search(line))]
    descent_count = sum(second < first for first, second in pairwise(pages))
    return descent_count <= len(pages) / 4


def _unwrap_lines(lines: list[str]) -> list[str]:
    """Joins the lines of text that was recognized on the phone, or typed with line breaks."""
    result: list[str] = []
    previous = ""
    for line in lines:
        if previous and line and _continues_line(previous, line):
            result[-1] = join_wrapped_text(result[-1], line)
        elif line:
            result.append(line)
        previous = line
    return resolve_hyphens("\n".join(result)).split("\n")


def _continues_line(previous: str, line: str) -> bool:
    if previous[0] == "#" or line[0] == "#" or "\t" in previous + line or starts_item(line):
        return False
    if len(previous) > _MAX_WRAPPED_LINE_LENGTH or count_words(previous) < 5:
        return False
    if starts_entry(line) or SENTENCE_END.search(previous) or previous.endswith(":"):
        return False
    if share_separator(previous, line) or re.search(TRANSCRIPTION, previous):
        return False
    if _OPEN_QUESTION.fullmatch(previous) and line.endswith("?") and count_words(line) <= 4:
        return True
    is_prose = line[0].islower() and (count_words(previous) >= 6 or count_words(line) >= 5)
    return is_prose or _DANGLING_END.search(previous) is not None


def _parse_line(line: str) -> Block:
    if line.startswith("# ") and "\t" in line:
        return Block(line[2:], is_header=True)
    level = 0
    if heading := _HEADING.match(line):
        level, line = len(heading[1] or heading[3]), heading[2] or heading[4]
    marker = LIST_MARKER.match(line)
    if not marker:
        return Block(line.strip(" "), level)
    return Block(line[marker.end() :].strip(), level, marker[0].strip())
