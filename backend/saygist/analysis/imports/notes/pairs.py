"""Collects the pairs of every layout, and measures how much of the notes they account for."""

from collections import Counter
from dataclasses import dataclass
from statistics import median

from saygist.analysis.imports.contracts import Classification, ImportProposal, QuestionAnswerPair
from saygist.analysis.imports.failures import create_failure
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.entry_pairs import (
    extract_entry_pairs,
    extract_stacked_pairs,
    extract_unseparated_pairs,
)
from saygist.analysis.imports.notes.languages import detect_language, detect_script
from saygist.analysis.imports.notes.pair import Pair, PairKind
from saygist.analysis.imports.notes.question_pairs import extract_question_pairs
from saygist.analysis.imports.notes.table_pairs import extract_table_pairs
from saygist.analysis.imports.patterns import count_words

MAX_ITEM_COUNT = 5000
_MAX_MERGED_ANSWER_LENGTH = 1000


@dataclass(frozen=True)
class PairSet:
    """`coverage` is the share of the body text in pairs: the mean by line and by character."""

    items: list[QuestionAnswerPair]
    kind: PairKind
    coverage: float
    median_answer_word_count: float


def collect_pairs(blocks: list[Block]) -> PairSet:
    questions = list(extract_question_pairs(blocks))
    entries = _extract_lists(blocks, used=set())
    # Phrase lists contain questions, and answers contain colons: the larger reading goes first.
    if _measure_coverage(blocks, questions) > _measure_coverage(blocks, entries) - 0.05:
        pairs = questions + _extract_lists(blocks, _collect_indexes(questions))
    else:
        used = _collect_indexes(entries)
        pairs = entries + [pair for pair in questions if used.isdisjoint(pair.block_indexes)]
    kinds = Counter(pair.kind for pair in pairs)
    kind = kinds.most_common(1)[0][0] if kinds else PairKind.ENTRY
    coverage = _measure_coverage(blocks, pairs)
    pairs = _remove_form_fields(sorted(pairs, key=lambda pair: pair.block_indexes.start), kind)
    answer_lengths = [count_words(pair.answer) for pair in pairs] or [0]
    return PairSet(_merge_duplicates(pairs), kind, coverage, median(answer_lengths))


def create_test_proposal(
    title: str, reason: str, items: list[QuestionAnswerPair]
) -> ImportProposal:
    if len(items) > MAX_ITEM_COUNT:
        raise create_failure("too_many_pairs", f"{MAX_ITEM_COUNT:,}")
    questions, answers = [item.q for item in items], [item.a for item in items]
    is_short = max(median(map(count_words, side)) for side in (questions, answers)) <= 4
    is_quiz = not is_short and sum("?" in question for question in questions) > len(items) / 2
    # Names and technical terms mislead detection, so the side that has sentences decides.
    if is_quiz:
        question_language = answer_language = detect_language(questions)
    elif not is_short and detect_script(" ".join(questions)) == detect_script(" ".join(answers)):
        answer_language = detect_language(answers)
        has_phrases = median(map(count_words, questions)) > 3
        question_language = detect_language(questions) if has_phrases else answer_language
    else:
        question_language, answer_language = detect_language(questions), detect_language(answers)
    return ImportProposal(
        classification=Classification.TEST,
        reason=reason,
        title=title,
        items=items,
        is_reversible=is_short or question_language != answer_language,
        question_language=question_language,
        answer_language=answer_language,
    )


def _extract_lists(blocks: list[Block], used: set[int]) -> list[Pair]:
    pairs = [pair for pair in extract_table_pairs(blocks) if used.isdisjoint(pair.block_indexes)]
    used = used | _collect_indexes(pairs)
    stacked = list(extract_stacked_pairs(blocks, used))
    entries = list(extract_entry_pairs(blocks, used | _collect_indexes(stacked)))
    if stacked:
        entries_first = list(extract_entry_pairs(blocks, used))
        if len(entries_first) > len(stacked) + len(entries):
            stacked, entries = [], entries_first
    pairs += stacked + entries
    return pairs or list(extract_unseparated_pairs(blocks, used))


def _collect_indexes(pairs: list[Pair]) -> set[int]:
    return {index for pair in pairs for index in pair.block_indexes}


def _measure_coverage(blocks: list[Block], pairs: list[Pair]) -> float:
    used = _collect_indexes(pairs)
    body = [(i in used, len(b.text)) for i, b in enumerate(blocks) if i in used or not b.level]
    if not body:
        return 0
    by_character = sum(length for is_used, length in body if is_used) / sum(n for _, n in body)
    return (by_character + len(used) / len(body)) / 2


def _remove_form_fields(pairs: list[Pair], kind: PairKind) -> list[Pair]:
    """Drops the "Name: …" and "Date: …" lines above the first real pair."""
    fields = {"name", "date", "class", "period", "teacher", "course", "author", "subject", "topic"}
    while pairs and (
        pairs[0].question.lower() in fields
        or (kind is PairKind.QUESTION and pairs[0].kind is not kind)
    ):
        pairs = pairs[1:]
    return pairs


def _merge_duplicates(pairs: list[Pair]) -> list[QuestionAnswerPair]:
    """A prompt that occurs twice accepts either answer."""
    answers: dict[str, list[str]] = {}
    for pair in pairs:
        known = answers.setdefault(pair.question, [])
        is_new = pair.answer.casefold() not in map(str.casefold, known)
        if is_new and sum(map(len, known)) < _MAX_MERGED_ANSWER_LENGTH:
            known.append(pair.answer)
    return [QuestionAnswerPair(q=question, a=" / ".join(a)) for question, a in answers.items()]
