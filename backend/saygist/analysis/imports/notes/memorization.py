"""Builds the proposal for a test, with the languages in which it is asked and answered."""

from collections.abc import Iterable
from statistics import median

from saygist.analysis.imports.contracts import Classification, ImportProposal, QuestionAnswerPair
from saygist.analysis.imports.failures import create_failure
from saygist.analysis.imports.notes.languages import KANA, detect_language, detect_script
from saygist.analysis.imports.patterns import count_words

MAX_ITEM_COUNT = 5000
_MAX_MERGED_ANSWER_LENGTH = 1000
_VERDICTS = {"T": "True", "F": "False"}


def create_test_proposal(
    title: str, reason: str, items: list[QuestionAnswerPair], notes: str
) -> ImportProposal:
    if len(items) > MAX_ITEM_COUNT:
        raise create_failure("too_many_pairs", f"{MAX_ITEM_COUNT:,}")
    items = _expand_verdicts(items)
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
    if KANA.search(notes):  # Words in kanji alone look Chinese.
        question_language, answer_language = (
            "ja" if tag == "zh" else tag for tag in (question_language, answer_language)
        )
    if answer_language == "la":  # Scientific names, far more often than a Latin translation.
        answer_language = "en"
    is_translation = len({question_language, answer_language} - {None}) == 2
    return ImportProposal(
        classification=Classification.TEST,
        reason=reason,
        title=title,
        items=items,
        is_reversible=is_short or is_translation,
        question_language=question_language,
        answer_language=answer_language,
    )


def _expand_verdicts(items: list[QuestionAnswerPair]) -> list[QuestionAnswerPair]:
    """Spells out "T" and "F" after a statement, since the learner says the whole word."""
    return [
        QuestionAnswerPair(q=item.q, a=_VERDICTS.get(item.a, item.a))
        if item.q.endswith(".")
        else item
        for item in items
    ]


def merge_duplicates(items: Iterable[QuestionAnswerPair]) -> list[QuestionAnswerPair]:
    """A prompt that occurs twice accepts either answer."""
    answers: dict[str, list[str]] = {}
    for item in items:
        known = answers.setdefault(item.q, [])
        is_new = item.a.casefold() not in map(str.casefold, known)
        if is_new and sum(map(len, known)) < _MAX_MERGED_ANSWER_LENGTH:
            known.append(item.a)
    return [QuestionAnswerPair(q=question, a=" / ".join(a)) for question, a in answers.items()]
