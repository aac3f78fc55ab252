"""Reads pairs from vocabulary lists and glossaries."""

import re
from collections import Counter
from collections.abc import Iterator
from statistics import median

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.languages import (
    LATIN,
    detect_script,
    estimate_english_probability,
)
from saygist.analysis.imports.notes.pair import Pair, PairKind, create_pair
from saygist.analysis.imports.notes.table_pairs import is_header_row
from saygist.analysis.imports.patterns import SENTENCE_END, SEPARATORS, count_words, starts_entry
from saygist.analysis.text.stop_words import STOP_WORDS

_MAX_TERM_WORD_COUNT = 10
_MAX_DEFINITION_WORD_COUNT = 90
_MIN_STACKED_COUNT = 5
_MIN_WEAK_COUNT = 4
_MIN_LANGUAGE_CONTRAST = 0.7
_NOT_A_TERM = re.compile(
    r"(?:notes?|remarks?|examples?|ex|e\.g\.|tips?|hints?|sources?|see also|directions"
    r"|instructions|proof|nb|https?|www|slides|q\d+|step \d+|fig(?:ure|\.) \d+|table \d+)",
    re.I,
)
_BRACKETED = re.compile(r"\([^()]*\)|\[[^\[\]]*\]")
_SEPARATORS = {
    **SEPARATORS,
    "script": re.compile(
        r"(?<=[^\x00-\u036f\u1e00-\u1eff\u2000-\u206f])(?:\s?[(\[][^()\[\]]*[)\]])?\s(?=[A-Za-z])"
    ),
    "part_of_speech": re.compile(
        r"\s\(?(?:(?:[nvmf]|adj|adv|prep)\.\)?|(?:n|v|adj|adv|noun|verb|adjective)\))\s"
    ),
    "full_stop": re.compile(r"(?<=[\w)]{2})\. (?=[A-Z])"),
    "acronym": re.compile(r"(?<=[A-Z0-9][A-Z]) (?=[A-Z][a-z])"),
    "capital": re.compile(r"(?<=[a-z]) (?=[A-Z][a-z]* [a-z])"),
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
        if index not in used and not (block.is_row and is_header_row(block.cells))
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
    for (index, _), split in zip(lines, splits, strict=True):
        name = next((name for name in accepted if name in split), None)
        if name is None or (blocks[index].level and not has_entry_headings):
            continue
        is_rare = counts[name] < max(0.1 * counts[accepted[0]], 2)
        if is_rare and not blocks[index].marker and count_words(split[name][1]) > 12:
            continue
        has_example = index + 1 not in entry_indexes and _is_example(blocks, index + 1)
        indexes = [index, index + 1] if has_example else [index]
        if pair := create_pair(*split[name], PairKind.ENTRY, indexes):
            yield pair


def extract_stacked_pairs(blocks: list[Block], used: set[int]) -> Iterator[Pair]:
    """Reads glossaries that put each term on a line of its own, above its definition."""
    indexes = [
        index
        for index in range(len(blocks) - 1)
        if used.isdisjoint((index, index + 1))
        and _is_term(blocks[index])
        and _is_definition(blocks[index + 1], blocks[index])
        and not _starts_bullet_list(blocks[index + 1 : index + 3])
    ]
    indexes = [index for index in indexes if index + 1 not in indexes[:2]]  # Skips a title.
    single = [i for i in indexes if i + 2 == len(blocks) or _is_term(blocks[i + 2])]
    if len(single) < max(_MIN_STACKED_COUNT, 0.7 * len(indexes)):
        return
    if median(count_words(blocks[index + 1].text) for index in single) > 50:
        return
    for index in indexes:
        term, definition = blocks[index].text, blocks[index + 1].text
        if pair := create_pair(term, definition, PairKind.ENTRY, [index, index + 1]):
            yield pair


def extract_unseparated_pairs(blocks: list[Block]) -> Iterator[Pair]:
    """Reads a word list that has no separators: the languages alternate, or follow each other."""
    indexes = list(range(len(blocks)))
    short_count = sum(count_words(block.text) <= 14 and not block.is_row for block in blocks)
    if len(blocks) < 12 or short_count < 0.95 * len(blocks):
        return
    indexes = indexes[len(indexes) % 2 :]  # The odd line is a title.
    half = len(indexes) // 2
    layouts = [(indexes[::2], indexes[1::2]), (indexes[:half], indexes[half:])]

    def measure_contrast(layout: tuple[list[int], list[int]]) -> float:
        return _measure_language_contrast(*([blocks[i].text for i in side] for side in layout))

    layout = max(layouts, key=measure_contrast)
    if measure_contrast(layout) < _MIN_LANGUAGE_CONTRAST:
        return
    for term, meaning in zip(*layout, strict=True):
        question, answer = blocks[term].text, blocks[meaning].text
        if pair := create_pair(question, answer, PairKind.ENTRY, [term, meaning]):
            yield pair


def _measure_language_contrast(terms: list[str], meanings: list[str]) -> float:
    """Returns 0 when both sides are in one language, up to 1 when they clearly are not."""
    scripts = [{detect_script(text) for text in side} for side in (terms, meanings)]
    if scripts != [{LATIN}, {LATIN}]:
        return float(scripts[0].isdisjoint(scripts[1]))
    return abs(estimate_english_probability(terms) - estimate_english_probability(meanings))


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
        match = pattern.search(text[:200] if name == "part_of_speech" else masked)
        if not match or text.count("\t") > (name == "tab" or "\t" in match[0]):
            continue
        term, meaning = text[: match.start()].strip(), text[match.end() :].strip()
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
    is_name = words[-1][0].isupper() and not meaning.startswith(("A ", "An ", "The "))
    has_stop_word = any(word.lower() in STOP_WORDS for word in (words[0], words[-1]))
    return len(words) <= 3 and meaning.endswith(".") and not (is_name or has_stop_word)


def _can_be_term(term: str, masked_term: str) -> bool:
    limit = _MAX_TERM_WORD_COUNT * (2 if term.istitle() or term.endswith(")") else 1)
    return (
        any(map(str.isalnum, term))
        and count_words(masked_term) <= limit
        and not _NOT_A_TERM.fullmatch(term)
        and not re.search(r"[a-z]{4}\. [A-Z]", term)
    )


def _is_example(blocks: list[Block], index: int) -> bool:
    """Whether `blocks[index]` is a short sentence that uses the first word of the entry above."""
    if index == len(blocks) or blocks[index].level or count_words(blocks[index].text) > 25:
        return False
    word = re.search(r"(?!(?:the|to) )\b[^\W\d]{3,5}", blocks[index - 1].text.lower())
    sentence = blocks[index].text.lower()
    return word is not None and word[0][:4] in sentence and bool(SENTENCE_END.search(sentence))


def _starts_bullet_list(blocks: list[Block]) -> bool:
    return len(blocks) > 1 and bool(blocks[0].marker) and blocks[0].marker == blocks[1].marker


def _is_term(block: Block) -> bool:
    is_entry = starts_entry(block.text) and block.text[-1] not in ":)"
    is_label = not (block.is_row or is_entry or SENTENCE_END.search(block.text))
    return is_label and count_words(block.text) <= 6 and not _NOT_A_TERM.fullmatch(block.text[:-1])


def _is_definition(block: Block, term: Block) -> bool:
    word_count = count_words(block.text)
    is_sentence = word_count > 6 or SENTENCE_END.search(block.text) is not None
    is_subordinate = bool(term.level) or term.text.endswith(":")
    return (
        not (block.level or block.is_row or (block.marker and block.marker == term.marker))
        and word_count <= _MAX_DEFINITION_WORD_COUNT
        and (is_sentence or is_subordinate)
    )
