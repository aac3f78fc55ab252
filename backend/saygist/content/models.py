"""The shapes of topics, rubrics and books, for built-in and user topics alike."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from saygist.camel_model import CamelModel

Difficulty = Annotated[int, Field(ge=1, le=3)]


class Category(StrEnum):
    SCIENCE = "science"
    HISTORY = "history"
    ECONOMICS = "economics"
    TECHNOLOGY = "technology"
    ARTS = "arts"
    PHILOSOPHY = "philosophy"
    HEALTH = "health"
    OTHER = "other"


class Keyword(CamelModel):
    term: str
    weight: int = Field(ge=1, le=3)
    aliases: list[str] = []


class TopicContent(CamelModel):
    """The fields that studying and scoring a topic require."""

    title: str
    category: Category
    difficulty: Difficulty
    guide_questions: list[str]
    keywords: list[Keyword]
    reference_summary: str


class KeyPoint(CamelModel):
    label: str
    wordings: list[str]
    follow_up_question: str


class Misconception(CamelModel):
    wordings: list[str]
    correction: str


class Rubric(CamelModel):
    key_points: list[KeyPoint]
    misconceptions: list[Misconception]


class LibraryTopic(TopicContent):
    id: str
    prerequisite_ids: list[str]
    related_ids: list[str]
    rubric: Rubric
    search_phrases: list[str]


class Subject(CamelModel):
    """A sequence of topics, ordered from the basics upward."""

    id: str
    title: str
    search_phrases: list[str]
    topics: list[LibraryTopic]


class Book(CamelModel):
    title: str
    author: str
    note: str


class BookSubject(CamelModel):
    """The books on one subject. `id` equals `Subject.id` when the library teaches the subject."""

    id: str
    title: str
    category: Category
    is_general: bool = False
    search_terms: list[str]
    books: list[Book]
