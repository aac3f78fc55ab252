"""Collects the pairs of every layout, and measures how much of the notes they account for."""

import re
from collections import Counter
from dataclasses import dataclass
from itertools import dropwhile
from statistics import median

from saygist.analysis.imports.contracts import QuestionAnswerPair
from saygist.analysis.imports.notes.answer_keys import resolve_matching_rows
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.entry_pairs import (
    extract_entry_pairs,
    extract_stacked_pairs,
    extract_unseparated_pairs,
)
from saygist.analysis.imports.notes.pair import Pair, PairKind
from saygist.analysis.imports.notes.question_pairs import extract_question_pairs
from saygist.analysis.imports.notes.table_pairs import extract_table_pairs, is_header_row
from saygist.analysis.imports.patterns import count_words
from saygist.analysis.text.stop_words import parse_words

_FIELD_LABEL = re.compile(
    r"(?:(?P<term>Term|Word|Front)|Definition|Meaning|Back|(?P<annotation>Examples?|Ex|Synonyms?"
    r"|Antonyms?|(?:Example s|S)entence|Usage|Explanation|Rationale"
    r"|Pronunciation|Part of speech|See also)):\s*"
)
_LONE_QUESTION_LABEL = re.compile(r"(?:Question|Problem) (\d{1,3})[.:]?(?:\s\(?\d+ \w+\)?)?", re.I)
_INDEX_LETTER = re.compile("[A-Z]")
_FORM_FIELDS = parse_words("name date class period teacher course author subject topic")
_MAX_MERGED_ANSWER_LENGTH = 1000


@dataclass(frozen=True)
class PairSet:
    """`coverage` is the share of the body text in pairs: the mean by line and by character."""

    items: list[QuestionAnswerPair]
    kind: PairKind
    coverage: float
    median_answer_word_count: float


def collect_pairs(blocks: list[Block]) -> PairSet:
    blocks = _resolve_field_labels(
        [b for b in blocks if not _INDEX_LETTER.fullmatch(b.marked_text)]
    )
    blocks = resolve_matching_rows(_join_question_labels(blocks))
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
    kinds = Counter(pair.kind for pair in pairs)
    kind = kinds.most_common(1)[0][0] if kinds else PairKind.ENTRY
    coverage = _measure_coverage(blocks, pairs)
    if kind is PairKind.QUESTION and kinds[kind] >= 0.8 * len(pairs):
        pairs = [pair for pair in pairs if pair.kind is kind]  # The rest are parts of answers.
    pairs.sort(key=lambda pair: pair.block_indexes[0])
    pairs = list(dropwhile(lambda pair: pair.question.lower() in _FORM_FIELDS, pairs))
    if pairs and pairs[0].kind is PairKind.ENTRY and _is_language_header(pairs[0]):
        pairs = pairs[1:]
    answer_lengths = [count_words(pair.answer) for pair in pairs] or [0]
    return PairSet(_merge_duplicates(pairs), kind, coverage, median(answer_lengths))


def _is_language_header(pair: Pair) -> bool:
    labels = [pair.question, pair.answer]
    return all(count_words(label) == 1 for label in labels) and is_header_row(labels)


def _resolve_field_labels(blocks: list[Block]) -> list[Block]:
    """Reduces an entry with labelled fields to its term and its definition."""
    resolved = []
    for block in blocks:
        label = _FIELD_LABEL.match(block.text)
        if not label or (block.is_row and is_header_row(block.cells)):
            resolved.append(block)
        elif text := "" if label["annotation"] else block.text[label.end() :]:
            resolved.append(Block(text, level=1 if label["term"] else 0))
    return resolved


def _join_question_labels(blocks: list[Block]) -> list[Block]:
    """Joins a line such as "Question 3 (2 points)" to the question below it."""
    joined: list[Block] = []
    for block in blocks:
        if joined and (label := _LONE_QUESTION_LABEL.fullmatch(joined[-1].text)):
            joined[-1] = Block(f"Q{label[1]}: {block.text}")
        else:
            joined.append(block)
    return joined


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


def _measure_coverage(blocks: list[Block], pairs: list[Pair]) -> float:
    used = _collect_indexes(pairs)
    body = [(i in used, len(b.text)) for i, b in enumerate(blocks) if i in used or not b.level]
    if not body:
        return 0
    by_character = sum(length for is_used, length in body if is_used) / sum(n for _, n in body)
    return (by_character + len(used) / len(body)) / 2


def _merge_duplicates(pairs: list[Pair]) -> list[QuestionAnswerPair]:
    """A prompt that occurs twice accepts either answer."""
    answers: dict[str, list[str]] = {}
    for pair in pairs:
        known = answers.setdefault(pair.question, [])
        is_new = pair.answer.casefold() not in map(str.casefold, known)
        if is_new and sum(map(len, known)) < _MAX_MERGED_ANSWER_LENGTH:
            known.append(pair.answer)
    return [QuestionAnswerPair(q=question, a=" / ".join(a)) for question, a in answers.items()]
