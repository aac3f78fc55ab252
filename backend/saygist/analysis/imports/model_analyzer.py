"""Has the operator's language model turn notes into a test, a topic or a program."""

import re
from collections.abc import Iterator
from functools import partial
from typing import Annotated

from pydantic import Field, StringConstraints

from saygist.analysis.book_search import label_books
from saygist.analysis.books import BookSource
from saygist.analysis.imports.contracts import Classification, ImportProposal, QuestionAnswerPair
from saygist.analysis.imports.failures import check_text_length, create_failure
from saygist.analysis.imports.notes.memorization import create_test_proposal, merge_duplicates
from saygist.analysis.imports.notes.reading_list import complete_books
from saygist.analysis.language_model import LanguageModel
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.camel_model import CamelModel
from saygist.content.models import Book, Category, Difficulty, Keyword, TopicContent

# Some servers silently truncate a long prompt, so no request carries more notes than this.
MAX_PROMPT_CHARACTER_COUNT = 12_000
MAX_PART_COUNT = 20

_ENTRY_BOUNDARY = re.compile(r"\n(?=#|Q|\d+[.)])")

_Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=1500)]
_Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]

_ITEM_INSTRUCTIONS = (
    "items holds every question and answer, or term and meaning, copied from the notes without "
    "numbering. Separate alternative answers with ' / '. Skip entries that have no answer."
)
_INSTRUCTIONS = (
    "Turn a learner's notes into study material, using only what the notes say. Classify them as "
    "'test' (vocabulary, a glossary, or questions with answers), 'program' (a course or several "
    "chapters) or 'topic' (one subject). If requiredClassification is set, use it. reason is one "
    f"sentence for the learner. For a test, {_ITEM_INSTRUCTIONS} For a topic, topics holds one "
    "entry. For a program, topics holds 2 to 12 steps in learning order, and books holds the "
    "notes' reading list or real, well-known books on the subject. Leave the other lists empty. "
    "A topic is in English, and has 3 to 5 guideQuestions that contain none of its keywords, 6 to "
    "10 keywords weighted 1 to 3, and a referenceSummary of 100 to 150 words that uses them all."
)


class _Item(CamelModel):
    q: _Text
    a: _Text


class _Keyword(CamelModel):
    term: _Title
    weight: int = Field(ge=1, le=3)


class _Topic(CamelModel):
    title: _Title
    category: Category
    difficulty: Difficulty
    guide_questions: list[_Text] = Field(min_length=3, max_length=5)
    keywords: list[_Keyword] = Field(min_length=3, max_length=12)
    reference_summary: _Text


class _Book(CamelModel):
    title: _Title
    author: _Title
    note: _Text


class NotesItems(CamelModel):
    items: list[_Item]


class NotesAnalysis(CamelModel):
    classification: Classification
    reason: _Text
    title: _Title
    items: list[_Item]
    topics: list[_Topic] = Field(max_length=24)
    books: list[_Book] = Field(max_length=8)


class ModelAnalyzer:
    def __init__(self, language_model: LanguageModel) -> None:
        self._language_model = language_model

    def analyze_notes(
        self, text: str, classification: Classification | None = None
    ) -> ImportProposal:
        check_text_length(text)
        parts = list(_split_text(text))
        analysis = self._language_model.request_json(
            NotesAnalysis,
            _INSTRUCTIONS,
            {"notes": _condense_text(text), "requiredClassification": classification},
            validate=partial(_validate_analysis, classification=classification),
        )
        if analysis.classification is Classification.TEST:
            items = analysis.items if len(parts) == 1 else self._request_items(parts)
            pairs = merge_duplicates(QuestionAnswerPair(q=item.q, a=item.a) for item in items)
            if not pairs:
                raise create_failure("no_pairs")
            return create_test_proposal(analysis.title, analysis.reason, pairs, text)
        proposal = ImportProposal(
            classification=analysis.classification,
            reason=analysis.reason,
            title=analysis.title,
            topics=[_convert_topic(topic) for topic in analysis.topics],
        )
        if analysis.classification is Classification.PROGRAM:
            books = label_books([Book.model_validate(book) for book in analysis.books])
            for book in books:
                if book.source is BookSource.SUGGESTION and book.title.lower() in text.lower():
                    book.source = BookSource.NOTES
            subject = ". ".join([analysis.title, *(topic.title for topic in analysis.topics)])
            proposal.books = complete_books(books, subject, analysis.topics[0].category)
        return proposal

    def _request_items(self, parts: list[str]) -> list[_Item]:
        """A test must have every pair, so long notes are sent whole, one part at a time."""
        if len(parts) > MAX_PART_COUNT:
            raise create_failure(
                "too_much_text", f"{MAX_PART_COUNT * MAX_PROMPT_CHARACTER_COUNT:,} characters"
            )
        request = partial(self._language_model.request_json, NotesItems, _ITEM_INSTRUCTIONS)
        return [item for part in parts for item in request({"notes": part}).items]


def _validate_analysis(analysis: NotesAnalysis, classification: Classification | None) -> None:
    if classification not in (None, analysis.classification):
        raise ValueError(f"classification is {analysis.classification}, not {classification}")
    is_complete = {
        Classification.TEST: bool(analysis.items),
        Classification.TOPIC: len(analysis.topics) == 1,
        Classification.PROGRAM: len(analysis.topics) >= 2,
    }[analysis.classification]
    if not is_complete:
        raise ValueError(f"items or topics do not fit classification {analysis.classification}")
    if not all(_convert_topic(topic).keywords for topic in analysis.topics):
        raise ValueError("guideQuestions contain every keyword of a topic")


def _convert_topic(topic: _Topic) -> TopicContent:
    """Drops the keywords that occur in a guiding question."""
    content = TopicContent.model_validate(topic)
    shown = [get_stems(question) for question in topic.guide_questions]
    content.keywords = [
        Keyword(term=keyword.term, weight=keyword.weight)
        for keyword in topic.keywords
        if not any(contains_stems(stems, get_stems(keyword.term)) for stems in shown)
    ]
    return content


def _split_text(text: str) -> Iterator[str]:
    while len(text) > MAX_PROMPT_CHARACTER_COUNT:
        window = text[:MAX_PROMPT_CHARACTER_COUNT]
        # Ending before a heading or numbered line keeps a question with its answers.
        starts = [match.start() for match in _ENTRY_BOUNDARY.finditer(window, len(window) // 2)]
        end = starts[-1] if starts else window.rfind("\n", len(window) // 2)
        end = end if end > 0 else len(window)
        yield text[:end]
        text = text[end:]
    yield text


def _condense_text(text: str) -> str:
    """Keeps the start of evenly spaced stretches of `text`, at headings where there are any."""
    if len(text) <= MAX_PROMPT_CHARACTER_COUNT:
        return text
    sections = text.split("\n#")
    if not 4 <= len(sections) <= 120:
        step = len(text) // 20 + 1
        sections = [text[start : start + step] for start in range(0, len(text), step)]
    else:
        sections = [sections[0], *(f"#{section}" for section in sections[1:])]
    return "\n".join(s[: MAX_PROMPT_CHARACTER_COUNT // len(sections) - 1] for s in sections)
