"""Reads pairs from the one-line entries of vocabulary lists and glossaries."""

import re
from collections import Counter
from collections.abc import Iterator

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.entry_lines import NOT_A_TERM, is_example
from saygist.analysis.imports.notes.pair import Pair, PairKind, create_pair
from saygist.analysis.imports.notes.readings import append_reading
from saygist.analysis.imports.notes.table_headers import is_table_header
from saygist.analysis.imports.patterns import SENTENCE_END, SEPARATORS, TRANSCRIPTION, count_words
from saygist.analysis.text.stop_words import STOP_WORDS

_MAX_TERM_WORD_COUNT = 10
_MIN_WEAK_COUNT = 4
_MIN_EXAMPLE_COUNT = 3
_UNSPACED_DASH = re.compile(r"(?<=[^\W\d]{2})[-–—](?=\w)")
_BRACKETED = re.compile(r"\([^()]*\)|\[[^\[\]]*\]")
_SEPARATORS = {
    **SEPARATORS,
    "script": re.compile(
        r"(?<=[^\x00-\u036f\u1e00-\u1eff\u2000-\u206f])(?:\s?[(\[][^()\[\]]*[)\]])?\s(?=[A-Za-z])"
    ),
    "part_of_speech": re.compile(
        r"\s\(?(?:(?:[nvmf]|adj|adv|prep)\.\)?|(?:n|v|adj|adv|noun|verb|adjective)\))\s"
    ),
    "year": re.compile(r"(?:(?<=\d{4})|(?<=\d (?:BC|AD|CE))|(?<=\d BCE)) (?!BC|AD|CE)(?=[A-Z])"),
    "transcription": re.compile(rf"\s(?={TRANSCRIPTION}\s)"),
    "full_stop": re.compile(r"(?<=[\w)]{2})\. (?=[A-Z])"),
    "acronym": re.compile(r"(?<=[A-Z0-9][A-Z]) (?=[A-Z][a-z])"),
    "capital": re.compile(r"(?<=[a-z)]) (?=[A-Z][a-z]* [a-z])"),
    "parenthesis": re.compile(r"\s\((?=[^()]+\)$)"),
    "slash": re.compile(r"\s/\s"),
    "hyphen": re.compile(r"(?<=[^\W\d]{2})-(?=[^\W\d]{2})"),
    "comma": re.compile(r"\s?[;,]\s?"),
}
# These occur in ordinary text, so they count only when most lines have one.
_WEAK_SEPARATORS = _SEPARATORS.keys() - SEPARATORS.keys() | {"long_dash"}


def extract_entry_pairs(blocks: list[Block], used: set[int]) -> Iterator[Pair]:
    """Reads "term: meaning" lines, by the separators that these notes use most."""
    lines = [
        (index, text)
        for index, block in enumerate(blocks)
        if index not in used and not is_table_header(block)
        for text in _split_side_by_side(block)
    ]
    splits = [_split_entry(text) for _, text in lines]
    counts = Counter(name for split in splits for name in split)
    if counts["script"] >= _MIN_WEAK_COUNT:
        # A space beside a wide term reads as a cell gap, which makes some of the list a table.
        counts["script"] += sum(blocks[index].is_row for index in used)
    body_count = sum(not block.level for block in blocks)
    accepted = [
        name
        for name in _SEPARATORS
        if counts[name]
        >= (max(0.6 * body_count, _MIN_WEAK_COUNT) if name in _WEAK_SEPARATORS else 1)
    ]
    accepted.sort(key=lambda name: (name in _WEAK_SEPARATORS, -round(counts[name] / len(lines), 1)))
    has_entry_headings = sum(
        bool(blocks[index].level and split) for (index, _), split in zip(lines, splits, strict=True)
    ) > max(body_count, 3)
    entry_indexes = used | {
        index for (index, _), split in zip(lines, splits, strict=True) if split.keys() & accepted
    }
    item_indexes = {index for index, block in enumerate(blocks) if block.marker}
    is_entry_list = len(item_indexes & entry_indexes) >= max(
        0.6 * len(item_indexes), _MIN_WEAK_COUNT
    )
    example_indexes = _find_examples(blocks, entry_indexes)
    for (index, text), split in zip(lines, splits, strict=True):
        name = next((name for name in accepted if name in split), None)
        if name is None and is_entry_list and index in item_indexes:
            # In a typed list, the spaces around the dash of some items are missing.
            split = _split_entry(_UNSPACED_DASH.sub(" - ", text, count=1))
            name = "dash" if "dash" in split and "dash" in accepted else None
        if name is None or (blocks[index].level and not has_entry_headings):
            continue
        is_rare = counts[name] < max(0.1 * counts[accepted[0]], 2)
        if is_rare and not blocks[index].marker and count_words(split[name][1]) > 12:
            continue
        indexes = [index, index + 1] if index + 1 in example_indexes else [index]
        if pair := create_pair(*split[name], PairKind.ENTRY, indexes, name):
            yield pair


def _find_examples(blocks: list[Block], entry_indexes: set[int]) -> set[int]:
    """Prose repeats a term too, so the examples count only if several entries have one."""
    indexes = {i + 1 for i in entry_indexes if is_example(blocks, i + 1, i)} - entry_indexes
    return indexes if len(indexes) >= _MIN_EXAMPLE_COUNT else set()


def _split_side_by_side(block: Block) -> list[str]:
    cells = [cell for cell in block.cells if cell]
    has_whole_entries = len(cells) > 1 and all(
        _split_entry(cell).keys() - _WEAK_SEPARATORS for cell in cells
    )
    return cells if has_whole_entries else [block.text.strip()]


def _split_entry(text: str) -> dict[str, tuple[str, str]]:
    """Returns the term and the meaning that each separator in `text` would give."""
    masked = _BRACKETED.sub(lambda match: f"({'x' * (len(match[0]) - 2)})", text[:200])
    splits = {}
    for name, pattern in _SEPARATORS.items():
        match = pattern.search(
            text[:200] if name in ("part_of_speech", "transcription") else masked
        )
        if not match or text.count("\t") > (name == "tab" or "\t" in match[0]):
            continue
        term, meaning = text[: match.start()].strip(), text[match.end() :].strip()
        if name == "script":  # The match includes the term's reading in brackets.
            term = append_reading(term, text[match.start() : match.end()].strip(" ()[]"))
        if name == "parenthesis":
            meaning = meaning[:-1]
        is_short_line = count_words(text) <= 7 and not SENTENCE_END.search(text)
        if name in ("parenthesis", "slash", "hyphen", "comma") and not is_short_line:
            continue
        if name == "full_stop" and (count_words(term) > 4 or not SENTENCE_END.search(meaning)):
            continue
        if name == "capital" and not _starts_definition(term, meaning):
            continue
        if meaning and _can_be_term(term, masked[: match.start()]):
            splits[name] = (term, meaning)
    return splits


def _starts_definition(term: str, meaning: str) -> bool:
    """Whether a capital starts a sentence rather than a name. OCR does not report a bold term."""
    words = term.split()
    opening = meaning.partition(" ")[0].lower()
    is_name = words[-1][0].isupper() and not (opening in STOP_WORDS or opening.endswith("ing"))
    has_stop_word = any(word.lower() in STOP_WORDS for word in (words[0], words[-1]))
    return len(words) <= 3 and meaning.endswith(".") and not (is_name or has_stop_word)


def _can_be_term(term: str, masked_term: str) -> bool:
    limit = _MAX_TERM_WORD_COUNT * (2 if term.istitle() or term.endswith(")") else 1)
    return (
        any(map(str.isalnum, term))
        and count_words(masked_term) <= limit
        and not NOT_A_TERM.fullmatch(term)
        and not re.search(r"[a-z]{4}\. [A-Z]", term)
    )
