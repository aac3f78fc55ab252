"""Reads pairs from question sheets: labelled, numbered, multiple-choice or with an answer key."""

import re
from collections.abc import Iterator
from itertools import pairwise, takewhile

from saygist.analysis.imports.notes.answer_keys import find_answer_key, read_lettered_meanings
from saygist.analysis.imports.notes.blocks import Block
from saygist.analysis.imports.notes.pair import Pair, PairKind, create_pair
from saygist.analysis.imports.patterns import (
    ANSWER_LABEL,
    OPTION_MARKER,
    QUESTION_LABEL,
    count_words,
)

_MAX_QUESTION_WORD_COUNT = 70
_MAX_ANSWER_BLOCK_COUNT = 30
_MIN_REGULAR_COUNT = 5
_QUESTION_END = re.compile(r"[?？؟][\s*†”\"]*(?:\([^()]{0,40}\))?$|_{3}")
_COMMAND = re.compile(
    r"(?:^|[.?] )(?:Name|Define|Describe|Explain|List|State|Give|Identify|Compare|Calculate"
    r"|Translate|What|Which|Who|When|Where|Why|How|True or false)\b"
)
_INLINE_LABEL = re.compile(r"\s(?:A:|Ans(?:wer)?\s?[:.–-])\s*")
_INLINE_BREAK = re.compile(r"(?<=[?？])[\s:–—-]*+(?=\S)(?!\*)|(?<=[a-z]{2}\.) (?=[A-Z\d])")
_BRACKETED_ANSWER = re.compile(r"(?<=[.?_]) \(([^()]+)\)$")
_ANSWER_AFTER_BLANK = re.compile(r"(.*___(?!_)[^.?_]*+[.?]) ([^_]+)")
_TRAILING_LEAD_IN = re.compile(r"(?<=[.!]) [^.!]{1,60}:$")
_TEST_BANK_FIELDS = re.compile(r"\s(?:PTS|DIF|REF|OBJ|TOP|MSC|NAT|KEY):.*")
_REFERS_TO_OPTIONS = re.compile(r"\bof (?:the following|these)\b|\bwhich statement\b", re.I)
_OPTION_REFERENCE = re.compile(
    r"(?i:(?:the )?(?:correct )?answer(?: is|:) )?\(?([a-eA-E])(?:[.):,].*| [-–—(].*)?"
)
_OPTION_LETTER = re.compile(r"\(?[a-eA-E][.)]?")
_CORRECT_MARK = re.compile(r"^[*✓✔]\s?|\s?(?:[*✓✔]|\(correct\))$")


def extract_question_pairs(blocks: list[Block]) -> Iterator[Pair]:
    key = find_answer_key(blocks)
    blocks = [Block("") if i in key.block_indexes else block for i, block in enumerate(blocks)]
    starts = _find_questions(blocks, has_key=bool(key.parts))
    spans = list(pairwise([*starts, len(blocks)] if starts else []))
    answers = [
        _take_answer_blocks([b for b in blocks[i + 1 : stop] if b.text]) for i, stop in spans
    ]
    if len(answers) >= _MIN_REGULAR_COUNT and {len(answer) for answer in answers[:-1]} == {1}:
        # After one-line answers, further unmarked lines are the closing text of the sheet.
        answers[-1][1:] = takewhile(_is_marked, answers[-1][1:])
    has_options = sum(bool(_parse_options(answer)) for answer in answers) >= 2
    key_answers = key.match_answers([_get_question_number(blocks[start]) for start in starts])
    for start, following, key_answer in zip(starts, answers, key_answers, strict=True):
        label = QUESTION_LABEL.match(blocks[start].text)
        question = blocks[start].text[label.end() if label else 0 :]
        if key_answer:
            answer = _resolve_option(key_answer, following)
            if answer == key_answer:
                answer = read_lettered_meanings(blocks, start).get(answer.lower(), answer)
        elif key.parts and not any(ANSWER_LABEL.match(block.text) for block in following):
            continue
        else:
            question, answer = _read_answer(question, following)
        if has_options and _OPTION_LETTER.fullmatch(answer) and not _parse_options(following):
            continue  # The options were not read, and the letter alone is no answer.
        if _REFERS_TO_OPTIONS.search(question) and (options := _parse_options(following)):
            choices = (_CORRECT_MARK.sub("", option) for _, option in sorted(options.items()))
            question += f" ({'; '.join(choices)})"
        indexes = [*range(start, start + 1 + len(following))]
        if start == starts[0]:
            indexes += sorted(key.block_indexes)  # The key counts as read, once.
        if pair := create_pair(question, answer, PairKind.QUESTION, indexes):
            yield pair


def _get_question_number(block: Block) -> int:
    label = QUESTION_LABEL.match(block.text)
    return block.number or int(re.sub(r"\D", "", label[0] if label else "") or 0)


def _find_questions(blocks: list[Block], has_key: bool) -> list[int]:
    labelled = [index for index, block in enumerate(blocks) if QUESTION_LABEL.match(block.text)]
    answered = [
        index - 1
        for index, block in enumerate(blocks)
        if index
        and not (block.level or block.marker or OPTION_MARKER.match(blocks[index - 1].marker))
        and ANSWER_LABEL.match(block.text)
    ]
    if len(labelled) >= 3:
        # OCR can lose a label, and the answer's label then shows where the question is.
        return sorted({*labelled, *(index for index in answered if _follows_answer(blocks, index))})
    asking = [index for index, block in enumerate(blocks) if _asks_question(block)]
    numbered = [i for i, block in enumerate(blocks) if block.number and not block.is_row]
    with_options = [i for i in numbered if _parse_options(blocks[i + 1 : i + 3])]
    numbered_asking = {*asking, *with_options} & set(numbered)
    if has_key or len(numbered_asking) >= max(3, len(numbered) / 2):
        # A numbered statement is a question too, unless it is part of a numbered answer.
        return [
            index
            for previous, index in pairwise([-2, *numbered])
            if has_key or index in numbered_asking or _follows_in_sequence(blocks, previous, index)
        ]
    commands = [
        index
        for index, block in enumerate(blocks)
        if len(asking) >= 4 and index - 1 not in asking and _is_command(block)
    ]
    return sorted({*asking, *answered, *commands})


def _follows_answer(blocks: list[Block], index: int) -> bool:
    """Whether `blocks[index]` comes after a labelled answer, or before any label."""
    if ANSWER_LABEL.match(blocks[index].text):
        return False
    for block in reversed(blocks[max(index - _MAX_ANSWER_BLOCK_COUNT, 0) : index]):
        if ANSWER_LABEL.match(block.text) or QUESTION_LABEL.match(block.text):
            return not QUESTION_LABEL.match(block.text)
    return True


def _is_command(block: Block) -> bool:
    is_short_sentence = block.text.rstrip(" *").endswith(".") and count_words(block.text) <= 20
    return is_short_sentence and not block.marker and _COMMAND.match(block.text) is not None


def _follows_in_sequence(blocks: list[Block], previous: int, index: int) -> bool:
    is_next_number = previous >= 0 and blocks[index].number == (blocks[previous].number or 0) + 1
    return is_next_number and index > previous + 1


def _asks_question(block: Block) -> bool:
    if block.is_row or count_words(block.text.partition("?")[0]) > _MAX_QUESTION_WORD_COUNT:
        return False
    if " Answer: " in block.text:
        return True
    if _QUESTION_END.search(block.text):
        is_form_field = ": _" in block.text and block.number is None
        return not is_form_field
    if block.number is not None:
        is_plain_heading = block.level and not block.text.endswith(".")
        return "?" in block.text or bool(_COMMAND.search(block.text) and not is_plain_heading)
    return "? " in block.text and _COMMAND.match(block.text) is not None


def _take_answer_blocks(blocks: list[Block]) -> list[Block]:
    """Stops at a heading, or at the first unmarked line after a list of answers."""
    taken: list[Block] = []
    blocks = blocks[:_MAX_ANSWER_BLOCK_COUNT]
    label_index = next((i for i, block in enumerate(blocks) if ANSWER_LABEL.match(block.text)), 0)
    for index, block in enumerate(blocks):
        is_labelled = ANSWER_LABEL.match(block.text) is not None
        ends_list = taken and taken[0].marker and not block.marker and index > label_index
        is_label_line = taken and count_words(block.text) <= 5 and block is blocks[-1]
        is_subheading = is_label_line and not _is_marked(block) and block.text[-1].isalnum()
        if not is_labelled and (ends_list or is_subheading or (block.level and taken)):
            break
        taken.append(block)
    return [] if taken and taken[0].level and len(blocks) > 1 else taken


def _is_marked(block: Block) -> bool:
    return bool(block.marker or OPTION_MARKER.match(block.text) or ANSWER_LABEL.match(block.text))


def _read_answer(question: str, following: list[Block]) -> tuple[str, str]:
    if label := _INLINE_LABEL.search(question):
        return question[: label.start()], _resolve_option(question[label.end() :], following)
    options = _parse_options(following)
    for index, block in enumerate(following):
        if (label := ANSWER_LABEL.match(block.text)) and not (options and block.text[1:2] in ".)"):
            answer = _resolve_option(block.text[label.end() :], following)
            if options:
                return question, answer
            rest = _join_blocks([Block(answer), *following[index + 1 :]])
            return " ".join([question, *(block.text for block in following[:index])]), rest
    if options:
        marked = [text for text in options.values() if _CORRECT_MARK.search(text)]
        return question, _CORRECT_MARK.sub("", marked[0]) if len(marked) == 1 else ""
    if not following and (bracketed := _BRACKETED_ANSWER.search(question)):
        return question[: bracketed.start()], bracketed[1]
    if not following and (filled := _ANSWER_AFTER_BLANK.fullmatch(question)):
        return filled[1], filled[2]
    if not _QUESTION_END.search(question) and (inline := _split_inline(question, following)):
        return inline
    return question, _join_blocks(following)


def _split_inline(text: str, following: list[Block]) -> tuple[str, str] | None:
    breaks = list(_INLINE_BREAK.finditer(text))
    after_question = [match for match in breaks if text[match.start() - 1] in "?？"]
    if after_question and not (following and _COMMAND.match(text[after_question[-1].end() :])):
        match = after_question[-1]
    elif breaks and not following:
        match = breaks[0]
    else:
        return None
    return text[: match.start()], text[match.end() :]


def _parse_options(blocks: list[Block]) -> dict[str, str]:
    options: dict[str, str] = {}
    for block in blocks:
        if OPTION_MARKER.match(block.marked_text):
            parts = re.split(r"(?:^|\s)\(?([a-eA-E])[.)]\s", block.marked_text)
            options |= dict(zip(map(str.lower, parts[1::2]), parts[2::2], strict=True))
    return options if {"a", "b"} <= options.keys() else {}


def _resolve_option(answer: str, following: list[Block]) -> str:
    answer = _TEST_BANK_FIELDS.sub("", answer)
    reference = _OPTION_REFERENCE.fullmatch(answer)
    return _parse_options(following).get(reference[1].lower(), answer) if reference else answer


def _join_blocks(blocks: list[Block]) -> str:
    """Short list items are alternatives, which the app's checker splits at a slash."""
    texts = [block.text for block in blocks if block.text]
    are_alternatives = all(block.marker and count_words(block.text) <= 20 for block in blocks)
    if are_alternatives:
        return " / ".join(texts)
    sentences = [f"{text}." if text[-1].isalnum() else text for text in texts[:-1]]
    return _TRAILING_LEAD_IN.sub("", " ".join([*sentences, *texts[-1:]]))
