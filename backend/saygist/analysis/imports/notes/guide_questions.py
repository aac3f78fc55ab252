"""Writes guiding questions that direct the learner's study and contain no keyword."""

import re

from saygist.analysis.imports.notes.sentences import Sentence
from saygist.analysis.imports.notes.statement_questions import convert_to_question
from saygist.analysis.imports.notes.titles import clean_heading, is_administrative, is_structural
from saygist.analysis.imports.patterns import count_words
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.content.models import Keyword

_MAX_QUESTION_COUNT = 4
_MIN_QUESTION_COUNT = 3
# Questions from one source sound alike.
_MAX_COUNT_PER_SOURCE = 2
_MAX_SUBJECT_WORD_COUNT = 5
_QUESTION_START = re.compile(r"(?:what|how|why|when|where|which|who|is|are|can|do|does) ", re.I)
_OPEN_QUESTION = re.compile(r"(?:What|How|Why|In what|Under what|Which) [^:;]+\?")
_VAGUE_REFERENCE = re.compile(r"\b(?:it|this|these|they|each|above|about)\b")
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
_CLOSING_QUESTIONS = [
    "Which terms do you need, and what does each one mean?",
    "Which example would make it clear to a beginner?",
]


def find_own_questions(sentences: list[Sentence]) -> list[str]:
    return [
        sentence.text
        for sentence in sentences
        if _OPEN_QUESTION.fullmatch(sentence.text)
        and 4 <= count_words(sentence.text) <= 20
        and not _VAGUE_REFERENCE.search(sentence.text)
    ][:_MAX_COUNT_PER_SOURCE]


def write_guide_questions(
    title: str, sentences: list[Sentence], summary: str, keywords: list[Keyword]
) -> list[str]:
    """Prefers the notes' own questions, then their statements and headings, then templates."""
    keyword_stems = [get_stems(keyword.term) for keyword in keywords]

    def count_keywords(text: str) -> int:
        stems = get_stems(text)
        return sum(contains_stems(stems, keyword) for keyword in keyword_stems)

    def select_questions(candidates: list[str]) -> list[str]:
        return [text for text in candidates if not count_keywords(text)]

    statements = [s for s in sentences if not s.is_heading and s.text in summary]
    statements.sort(key=lambda sentence: not count_keywords(sentence.text))
    notes = " ".join(sentence.text for sentence in sentences if not sentence.is_heading)
    asked = [text for statement in statements if (text := _ask_about_statement(statement, notes))]
    specific = [
        *find_own_questions(sentences),
        *select_questions(asked)[:_MAX_COUNT_PER_SOURCE],
        *select_questions(_ask_about_headings(title, sentences, summary))[:_MAX_COUNT_PER_SOURCE],
        *select_questions(_list_cued_questions(summary)),
    ]
    opening = [_ask_about_title(title)] if len(specific) < _MAX_QUESTION_COUNT else []
    questions = list(dict.fromkeys(opening + specific))
    missing_count = max(_MIN_QUESTION_COUNT - len(questions), 0)
    return (questions + _CLOSING_QUESTIONS[:missing_count])[:_MAX_QUESTION_COUNT]


def _ask_about_statement(statement: Sentence, notes: str) -> str | None:
    if term := _extract_subject(statement.term):
        return f"What is meant by “{term}”?"
    return convert_to_question(statement.text, notes)


def _ask_about_headings(title: str, sentences: list[Sentence], summary: str) -> list[str]:
    """Asks only about the sections from which the summary takes a sentence."""
    headings: dict[str, None] = {}
    heading = ""
    for sentence in sentences:
        if sentence.is_heading:
            heading = _extract_subject(sentence.text)
        elif sentence.text in summary:
            headings[heading] = None
    return [
        f"What are the key points about “{heading}”?"
        for heading in headings
        if heading.casefold() not in title.casefold() and title.casefold() not in heading.casefold()
    ]


def _extract_subject(label: str) -> str:
    """Returns "" unless the heading or term `label` is a short name for part of the material."""
    subject = clean_heading(label.partition("(")[0])
    is_name = count_words(subject) <= _MAX_SUBJECT_WORD_COUNT and not _QUESTION_START.match(subject)
    return subject if is_name and not (is_administrative(subject) or is_structural(subject)) else ""


def _list_cued_questions(summary: str) -> list[str]:
    counts = {text: len(re.findall(pattern, summary, re.I)) for pattern, text in _CUED_QUESTIONS}
    return sorted((text for text in counts if counts[text] >= 2), key=lambda text: -counts[text])


def _ask_about_title(title: str) -> str:
    if title.endswith("?") and _QUESTION_START.match(title):
        return title
    if _QUESTION_START.match(title):
        return f"In one sentence, how would you explain {title[0].lower()}{title[1:]}?"
    return f"In one sentence, what is the main idea of “{title}”?"
