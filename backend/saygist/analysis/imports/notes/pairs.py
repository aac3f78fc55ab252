"""Collects the pairs of every layout, and measures how much of the notes they account for."""

from collections import Counter
from dataclasses import dataclass
from functools import partial
from itertools import pairwise
from statistics import median

from saygist.analysis.imports.contracts import QuestionAnswerPair
from saygist.analysis.imports.notes.answer_keys import resolve_matching_rows
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.entry_pairs import extract_entry_pairs
from saygist.analysis.imports.notes.labels import resolve_labels
from saygist.analysis.imports.notes.memorization import merge_duplicates
from saygist.analysis.imports.notes.packed_entries import split_run_in_lists, transpose_tables
from saygist.analysis.imports.notes.pair import Pair, PairKind
from saygist.analysis.imports.notes.question_pairs import extract_question_pairs
from saygist.analysis.imports.notes.readings import split_reading_entries
from saygist.analysis.imports.notes.stacked_pairs import (
    extract_alternating_pairs,
    extract_stacked_pairs,
    extract_unseparated_pairs,
)
from saygist.analysis.imports.notes.table_headers import are_column_labels
from saygist.analysis.imports.notes.table_pairs import extract_table_pairs
from saygist.analysis.imports.patterns import count_words

_MIN_LIST_LENGTH = 5
_MAX_FRONT_MATTER_LENGTH = 6
_MAX_REMARK_WORD_COUNT = 14


@dataclass(frozen=True)
class PairSet:
    """`coverage` is the share of the body text in pairs: the mean by line and by character."""

    items: list[QuestionAnswerPair]
    kind: PairKind
    coverage: float
    median_answer_word_count: float


def collect_pairs(blocks: list[Block]) -> PairSet:
    blocks = resolve_labels(transpose_tables(split_run_in_lists(blocks)))
    blocks = resolve_matching_rows(split_reading_entries(blocks))
    questions = list(extract_question_pairs(blocks))
    entries = _extract_lists(blocks, used=set())
    # Phrase lists contain questions, and answers contain colons: the larger reading goes first.
    if _measure_coverage(blocks, questions) > _measure_coverage(blocks, entries) - 0.05:
        pairs = questions + _extract_lists(blocks, _collect_indexes(questions))
    else:
        used = _collect_indexes(entries)
        pairs = entries + [pair for pair in questions if used.isdisjoint(pair.block_indexes)]
    if _measure_coverage(blocks, pairs) < 0.8:
        pairs = list(extract_unseparated_pairs(blocks)) or pairs
    pairs = max(pairs, extract_alternating_pairs(blocks), key=partial(_measure_coverage, blocks))
    kinds = Counter(pair.kind for pair in pairs)
    kind = kinds.most_common(1)[0][0] if kinds else PairKind.ENTRY
    pairs.sort(key=lambda pair: pair.block_indexes[0])
    coverage = _measure_coverage(blocks, pairs, _count_remarks(blocks, pairs))
    if kind is PairKind.QUESTION and kinds[kind] >= 0.8 * len(pairs):
        pairs = [pair for pair in pairs if pair.kind is kind]  # The rest are parts of answers.
    pairs = _remove_last_outlier(_remove_front_matter(blocks, pairs))
    if pairs and pairs[0].kind is PairKind.ENTRY and _is_header_entry(pairs[0]):
        pairs = pairs[1:]
    answer_lengths = [count_words(pair.answer) for pair in pairs] or [0]
    items = merge_duplicates(QuestionAnswerPair(q=pair.question, a=pair.answer) for pair in pairs)
    return PairSet(items, kind, coverage, median(answer_lengths))


def _count_remarks(blocks: list[Block], pairs: list[Pair]) -> int:
    """Counts the short lines between the entries of a glossary, if nothing else is between them."""
    gaps = [
        [block for block in blocks[a.block_indexes[-1] + 1 : b.block_indexes[0]] if not block.level]
        for a, b in pairwise(pairs)
    ]
    are_remarks = all(
        len(gap) <= 2 and all(count_words(block.text) <= _MAX_REMARK_WORD_COUNT for block in gap)
        for gap in gaps
    )
    return sum(map(len, gaps)) if are_remarks and len(pairs) > _MIN_LIST_LENGTH else 0


def _remove_front_matter(blocks: list[Block], pairs: list[Pair]) -> list[Pair]:
    """Drops the opening lines that resemble entries, such as a byline or "Level: A2".

    They stand apart from the list, and have another layout or far shorter answers.
    """
    if len(pairs) < _MIN_LIST_LENGTH or pairs[0].block_indexes[0] > _MAX_FRONT_MATTER_LENGTH:
        return pairs
    count = next((i for i in range(1, len(pairs)) if _stand_apart(pairs[i - 1], pairs[i])), 0)
    if pairs[0].block_indexes == [0] and _has_own_layout(pairs[:1], pairs[1:]):
        return pairs[1:]  # The title.
    if not 0 < count <= min(_MAX_FRONT_MATTER_LENGTH, len(pairs) / 4):
        return pairs
    levels = [block.level for block in blocks[: pairs[0].block_indexes[0]] if block.level]
    if count > 1 and levels and sum(block.level == levels[-1] for block in blocks) > 1:
        return pairs  # They are the first of several sections.
    opening, others = pairs[:count], pairs[count:]
    longest = max(count_words(pair.answer) for pair in opening)
    is_short = 3 * longest <= median(count_words(pair.answer) for pair in others)
    return others if is_short or _has_own_layout(opening, others) else pairs


def _remove_last_outlier(pairs: list[Pair]) -> list[Pair]:
    """Drops a closing line that resembles an entry, such as "Homework: page 12"."""
    if len(pairs) < _MIN_LIST_LENGTH:
        return pairs
    is_apart = _stand_apart(*pairs[-2:]) or pairs[-2].kind is PairKind.ROW
    return pairs[:-1] if is_apart and _has_own_layout(pairs[-1:], pairs[:-1]) else pairs


def _stand_apart(upper: Pair, lower: Pair) -> bool:
    return lower.block_indexes[0] - upper.block_indexes[-1] > 1


def _has_own_layout(pairs: list[Pair], others: list[Pair]) -> bool:
    layouts = {(pair.kind, pair.separator) for pair in pairs}
    return all((pair.kind, pair.separator) not in layouts for pair in others)


def _is_header_entry(pair: Pair) -> bool:
    labels = [pair.question, pair.answer]
    return all(count_words(label) == 1 for label in labels) and are_column_labels(labels)


def _extract_lists(blocks: list[Block], used: set[int]) -> list[Pair]:
    pairs = [pair for pair in extract_table_pairs(blocks) if used.isdisjoint(pair.block_indexes)]
    used = used | _collect_indexes(pairs)
    stacked = list(extract_stacked_pairs(blocks, used))
    entries = list(extract_entry_pairs(blocks, used | _collect_indexes(stacked)))
    if stacked:
        entries_first = list(extract_entry_pairs(blocks, used))
        if len(entries_first) > len(stacked) + len(entries):
            stacked, entries = [], entries_first
    return pairs + stacked + entries


def _collect_indexes(pairs: list[Pair]) -> set[int]:
    return {index for pair in pairs for index in pair.block_indexes}


def _measure_coverage(blocks: list[Block], pairs: list[Pair], remark_count: int = 0) -> float:
    used = _collect_indexes(pairs)
    start = min(used, default=0)
    # A few short lines above the first pair are the student's name, the date and the title.
    is_front_matter = start <= _MAX_FRONT_MATTER_LENGTH and all(
        count_words(block.text) <= 6 and not block.marker for block in blocks[:start]
    )
    body = [
        (index in used, len(block.text))
        for index, block in enumerate(blocks)
        if index in used or not (block.level or (is_front_matter and index < start))
    ]
    if not body:
        return 0
    by_character = sum(length for is_used, length in body if is_used) / sum(n for _, n in body)
    return (by_character + len(used) / max(len(body) - remark_count, 1)) / 2
