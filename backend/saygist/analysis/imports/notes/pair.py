"""A question with its answer, and the cleaning that every source of pairs shares."""

import re
from dataclasses import dataclass
from enum import StrEnum

from saygist.analysis.imports.notes.sentences import split_sentences
from saygist.analysis.imports.patterns import CJK, TRANSCRIPTION

_MAX_ANSWER_LENGTH = 600
_PART = r"(?:[nvfm]|adj|adv|prep|conj|pron|interj|v[it])"
_LEADING_PART_OF_SPEECH = re.compile(
    rf"(?:(?:\w{{0,3}}\.? ?/ ?)*(?:[ナイ]|\w{{1,2}}-)?{_PART}\.\s+(?![a-z]\.)"
    rf"|\((?:{_PART}\.?|noun|verb|adjective|adverb)\)[\s:–-]+)(?:\[[^\]]*\]\s*)?"
)
_TRAILING_PART_OF_SPEECH = re.compile(rf"\s\((?:{_PART}\.|n|v|adj|adv|noun|verb|adjective)\)$")
_LEADING_TRANSCRIPTION = re.compile(rf"^{TRANSCRIPTION}[\s:–-]*")
# A dictionary puts the part of speech after the transcription.
_TRAILING_TRANSCRIPTION = re.compile(rf"\s{TRANSCRIPTION}(?:\s\S+){{0,2}}$")
_SOURCE_LINK = re.compile(r"\s?[;.] ?\(?(?:Sources?|Link|Read more)\)?\.?$|\s\(?https?://\S+$")
_TRAILING_EXAMPLE = re.compile(r"(?<=\w)\.? \([A-Z][^()]{20,}[.!?]\)$|\s(?:Example|Ex): .*")
_PAGE_REFERENCE = re.compile(
    r" \((?:pp?\.|pages?|ch\.|chapter) ?\d[\d ,–-]*\)\.?$|(?<=\.) \(\d{1,2}\)$", re.I
)
_NUMBERED_SENSE = re.compile(r"(?:^|\s)\d[.)]\s")
_FOOTNOTE_MARK = re.compile(r"(?<=[\w?.)])\s?[*†‡]{1,3}$")
_ANSWER_BLANK = re.compile(r"(?<=[.?]) ?_{3,}$")
# A romanization goes in parentheses, which makes it optional in an answer.
_ROMANIZED_TERM = re.compile(rf"([{CJK}\uac00-\ud7af ]+) \[?([a-zà-ǜ][a-zà-ǜ' -]+)\]?")
_QUOTED = re.compile(r"[‘'“\"]([^‘’“”\"]+)[’'”\"]")


class PairKind(StrEnum):
    QUESTION = "question"
    ENTRY = "entry"
    ROW = "row"


@dataclass(frozen=True)
class Pair:
    """`block_indexes` are the pair's source blocks. `separator` names that of a one-line entry."""

    question: str
    answer: str
    kind: PairKind
    block_indexes: list[int]
    separator: str = ""


def create_pair(
    question: str, answer: str, kind: PairKind, block_indexes: list[int], separator: str = ""
) -> Pair | None:
    """Returns None when either side is empty, or the answer leads to something not in the text."""
    question = _FOOTNOTE_MARK.sub("", " ".join(question.split())).rstrip(" :=–—")
    question = _ANSWER_BLANK.sub("", question)
    question = clean_term(question)
    if quoted := _QUOTED.fullmatch(question):
        question = quoted[1]
    if romanized := _ROMANIZED_TERM.fullmatch(question):
        question = f"{romanized[1]} ({romanized[2]})"
    answer = _clean_answer(" ".join(answer.split()))
    if not (question and any(map(str.isalnum, answer.replace("ー", "")))) or answer.endswith(":"):
        return None
    if len(question) > _MAX_ANSWER_LENGTH:
        return None
    return Pair(question, answer, kind, block_indexes, separator)


def clean_term(term: str) -> str:
    """Removes the phonetic transcription and the part of speech."""
    return _TRAILING_PART_OF_SPEECH.sub("", _TRAILING_TRANSCRIPTION.sub("", term))


def _clean_answer(answer: str) -> str:
    answer = _LEADING_TRANSCRIPTION.sub("", answer)
    if label := _LEADING_PART_OF_SPEECH.match(answer):
        answer = answer[label.end() :]
    answer = _PAGE_REFERENCE.sub("", answer)
    answer = _SOURCE_LINK.sub("." if answer.endswith(".") else "", answer)
    answer = _TRAILING_EXAMPLE.sub("", answer)
    if answer.startswith(("1. ", "1) ")):
        answer = " / ".join(filter(None, _NUMBERED_SENSE.split(answer)))
    if quoted := _QUOTED.fullmatch(answer):
        answer = quoted[1]
    return _shorten_answer(answer).strip(" ;,")


def _shorten_answer(answer: str) -> str:
    if len(answer) <= _MAX_ANSWER_LENGTH:
        return answer
    shortened, *sentences = split_sentences(answer)
    for sentence in sentences:
        if len(shortened) + len(sentence) >= _MAX_ANSWER_LENGTH:
            break
        shortened += f" {sentence}"
    return shortened
