"""Reads pairs whose term and meaning are on separate lines."""

from collections.abc import Iterator
from statistics import median

from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.entry_lines import NOT_A_TERM, is_example
from saygist.analysis.imports.notes.languages import (
    MIN_LANGUAGE_CONTRAST,
    measure_language_contrast,
)
from saygist.analysis.imports.notes.pair import Pair, PairKind, clean_term, create_pair
from saygist.analysis.imports.patterns import OPTION_MARKER, SENTENCE_END, count_words, starts_entry

_MAX_DEFINITION_WORD_COUNT = 90
_MIN_STACKED_COUNT = 5
_MIN_LENGTH_RATIO = 2.5


def extract_stacked_pairs(blocks: list[Block], used: set[int]) -> Iterator[Pair]:
    """Reads glossaries that put each term on a line of its own, above its definition."""
    indexes = [
        index
        for index in range(len(blocks) - 1)
        if used.isdisjoint((index, index + 1))
        and _is_term(blocks[index])
        and _is_definition(blocks[index + 1], blocks[index])
        and (_has_example(blocks, index) or not _starts_bullet_list(blocks[index + 1 : index + 3]))
    ]
    indexes = [index for index in indexes if index + 1 not in indexes[:2]]  # Skips a title.
    ends = {index: index + 2 + _has_example(blocks, index) for index in indexes}
    single = [i for i, end in ends.items() if end == len(blocks) or _is_term(blocks[end])]
    if len(single) < max(_MIN_STACKED_COUNT, 0.7 * len(indexes)):
        return
    if median(count_words(blocks[index + 1].text) for index in single) > 50:
        return
    for index, end in ends.items():
        term, definition = blocks[index].text, blocks[index + 1].text
        if pair := create_pair(term, definition, PairKind.ENTRY, [*range(index, end)]):
            yield pair


def extract_alternating_pairs(blocks: list[Block]) -> list[Pair]:
    """Reads notes that are nothing but short terms, each above a longer meaning.

    The regular pattern is the only evidence, so the style of the lines does not matter.
    """
    pairs: list[Pair] = []
    index = 0
    while index < len(blocks) - 1:
        pair = _read_short_term(blocks, index)
        pairs += [pair] if pair else []
        index += len(pair.block_indexes) if pair else 1
    unread_count = len(blocks) - sum(len(pair.block_indexes) for pair in pairs)
    if len(pairs) < _MIN_STACKED_COUNT or unread_count > 2 + len(blocks) / 10:
        return []
    ratios = [count_words(pair.answer) / count_words(pair.question) for pair in pairs]
    return pairs if median(ratios) >= _MIN_LENGTH_RATIO else []


def _read_short_term(blocks: list[Block], index: int) -> Pair | None:
    term, meaning = blocks[index : index + 2]
    if not _is_term(term) or meaning.is_row or starts_entry(meaning.text):
        return None
    has_example = _has_example(blocks, index)
    term_length = count_words(clean_term(term.text))
    if term_length > 4 or not (has_example or count_words(meaning.text) > term_length):
        return None
    indexes = [*range(index, index + 2 + has_example)]
    return create_pair(term.text, meaning.text, PairKind.ENTRY, indexes)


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
        return measure_language_contrast(*([blocks[i].text for i in side] for side in layout))

    layout = max(layouts, key=measure_contrast)
    if measure_contrast(layout) < MIN_LANGUAGE_CONTRAST:
        return
    for term, meaning in zip(*layout, strict=True):
        question, answer = blocks[term].text, blocks[meaning].text
        if pair := create_pair(question, answer, PairKind.ENTRY, [term, meaning]):
            yield pair


def _has_example(blocks: list[Block], term_index: int) -> bool:
    """In prose below a heading, the first sentence uses the heading's word too."""
    is_prose = is_example(blocks, term_index + 1, term_index)
    return not is_prose and is_example(blocks, term_index + 2, term_index)


def _starts_bullet_list(blocks: list[Block]) -> bool:
    return len(blocks) > 1 and bool(blocks[0].marker) and blocks[0].marker == blocks[1].marker


def _is_term(block: Block) -> bool:
    is_entry = starts_entry(block.text) and block.text[-1] not in ":)"
    if count_words(block.text) > 6 or OPTION_MARKER.match(block.marked_text):
        return False
    is_sentence = SENTENCE_END.search(clean_term(block.text))
    is_label = not (block.is_row or is_entry or is_sentence)
    return is_label and not NOT_A_TERM.fullmatch(block.text[:-1])


def _is_definition(block: Block, term: Block) -> bool:
    word_count = count_words(block.text)
    is_sentence = word_count > 6 or SENTENCE_END.search(block.text) is not None
    is_subordinate = bool(term.level) or term.text.endswith(":")
    return (
        not (block.level or block.is_row or (block.marker and block.marker == term.marker))
        and word_count <= _MAX_DEFINITION_WORD_COUNT
        and (is_sentence or is_subordinate)
    )
