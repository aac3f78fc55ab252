"""Writes guiding questions that direct the learner's study and give no answer away."""

import re

from saygist.analysis.imports.notes.sentences import Sentence
from saygist.analysis.imports.notes.titles import clean_heading, is_administrative
from saygist.analysis.imports.patterns import count_words

_MAX_QUESTION_COUNT = 4
_MAX_SUBJECT_COUNT = 2
_QUESTION_START = re.compile(r"(?:what|how|why|when|where|which|who|is|are|can|do|does) ", re.I)
_OPEN_QUESTION = re.compile(r"(?:What|How|Why|In what|Under what|Which) [^:;]+\?")
_VAGUE_REFERENCE = re.compile(r"\b(?:it|this|these|they|each approach|above|about)\b")
# Each question is asked when the summary has at least two matches of its pattern.
_CUED_QUESTIONS = [
    (
        r"\b(?:1\d{3}|20[012]\d|century|BCE?)\b",
        "When did the key events happen, and in what order?",
    ),
    (
        r"\b(?:increas|decreas|proportional|inversely|ris(?:es|ing)\b|higher|lower)",
        "Which quantities depend on each other, and in which direction?",
    ),
    (
        r"\b(?:because|caus|leads? to|led to|therefore|so that|due to|results? in)",
        "What are the causes, and what are their effects?",
    ),
    (r"\b(?:first|then|next|finally|steps?|stages?)\b", "What happens first, and what follows?"),
    (
        r"\b(?:unlike|whereas|versus|vs|differ|compar|rather than|while|instead)",
        "What is being compared, and what are the differences?",
    ),
    (
        r"\b(?:must|should|never|always|avoid|don[’']t|no)\b",
        "Which rules apply, and what breaks them?",
    ),
    (r"\b(?:types?|kinds?|consists?|parts?|includes?)\b", "What are its main parts or kinds?"),
]
_SUBJECT_QUESTIONS = ["What is meant by “{}”?", "Where does “{}” fit in?"]
_CLOSING_QUESTIONS = [
    "Which terms do you need, and what does each one mean?",
    "Which example would make it clear to a beginner?",
]


def choose_subjects(sentences: list[Sentence], summary: str, title: str) -> list[str]:
    """Returns the subheadings and defined terms of the summary that a question can name."""
    names = [
        sentence.term or sentence.text[:-1]
        for sentence in sentences
        if _is_named(sentence, summary)
    ]
    subjects = [
        subject
        for subject in dict.fromkeys(clean_heading(name.partition("(")[0]) for name in names)
        if 0 < count_words(subject) <= 5
        and subject.casefold() in summary.casefold()
        and subject.casefold() not in title.casefold()
        and not (is_administrative(subject) or subject.endswith("?"))
    ]
    # Longer names are the specific ones. Most terms stay unnamed, so that they can be keywords.
    chosen = sorted(subjects, key=lambda subject: -min(count_words(subject), 2))
    return sorted(chosen[: min(_MAX_SUBJECT_COUNT, len(subjects) // 2)], key=subjects.index)


def write_guide_questions(
    title: str, sentences: list[Sentence], subjects: list[str], summary: str
) -> list[str]:
    own_questions = [
        sentence.text
        for sentence in sentences
        if _OPEN_QUESTION.fullmatch(sentence.text)
        and 4 <= count_words(sentence.text) <= 20
        and not _VAGUE_REFERENCE.search(sentence.text)
    ]
    cued = sorted(
        ((len(re.findall(pattern, summary, re.I)), text) for pattern, text in _CUED_QUESTIONS),
        key=lambda entry: -entry[0],
    )
    questions = [
        *(own_questions[:2] or [_ask_about_title(title)]),
        *(
            template.format(subject)
            for template, subject in zip(_SUBJECT_QUESTIONS, subjects, strict=False)
        ),
        *(text for count, text in cued if count >= 2),
    ]
    count = min(max(len(questions) + 2, 3), _MAX_QUESTION_COUNT)
    return list(dict.fromkeys(questions + _CLOSING_QUESTIONS))[:count]


def _is_named(sentence: Sentence, summary: str) -> bool:
    return sentence.is_heading or (bool(sentence.term) and sentence.text in summary)


def _ask_about_title(title: str) -> str:
    if title.endswith("?") and _QUESTION_START.match(title):
        return title
    if _QUESTION_START.match(title):
        return f"In one sentence, how would you explain {title[0].lower()}{title[1:]}?"
    return f"In one sentence, what is the main idea of “{title}”?"
