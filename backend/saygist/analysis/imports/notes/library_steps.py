"""Fills the steps that a syllabus only names with the library's topic of the same name."""

import re
from functools import cache

from saygist.analysis.imports.patterns import count_words
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.analysis.text.tokens import extract_content_stems
from saygist.content.library import load_topics_by_id
from saygist.content.models import Category, LibraryTopic, TopicContent

_MAX_SPARSE_WORD_COUNT = 25
_IGNORED_STEMS = frozenset(extract_content_stems("work basics introduction intro overview"))

_Name = frozenset[str]


def complete_steps(steps: list[TopicContent], category: Category) -> tuple[list[TopicContent], int]:
    """Returns the steps in `category`, and how many of them took a library topic's content."""
    used_ids: set[str] = set()
    completed = []
    for step in steps:
        is_sparse = count_words(step.reference_summary) <= _MAX_SPARSE_WORD_COUNT
        topic = _index_topics().get((category, _extract_name(step.title))) if is_sparse else None
        if topic and topic.id not in used_ids:
            used_ids.add(topic.id)
            completed.append(_copy_topic(topic, step.title))
        else:
            completed.append(step.model_copy(update={"category": category}))
    return completed, len(used_ids)


def _copy_topic(topic: LibraryTopic, title: str) -> TopicContent:
    title_stems = get_stems(title)
    return TopicContent(
        title=title,
        category=topic.category,
        difficulty=topic.difficulty,
        guide_questions=topic.guide_questions,
        keywords=[k for k in topic.keywords if not contains_stems(title_stems, get_stems(k.term))],
        reference_summary=topic.reference_summary,
    )


def _extract_name(text: str) -> _Name:
    return frozenset(extract_content_stems(text)) - _IGNORED_STEMS


@cache
def _index_topics() -> dict[tuple[Category, _Name], LibraryTopic]:
    """A topic's names are its title, each item of a title that is a list, and its longer phrases.

    A search phrase of one word often names a neighbouring subject, such as "elasticity".
    """
    topics = load_topics_by_id().values()
    names = [
        *((topic, _extract_name(topic.title), 1) for topic in topics),
        *((t, _extract_name(item), 1) for t in topics for item in re.split(", | and ", t.title)),
        *((t, _extract_name(phrase), 2) for t in topics for phrase in t.search_phrases),
    ]
    index: dict[tuple[Category, _Name], LibraryTopic] = {}
    for topic, name, min_length in names:
        if len(name) >= min_length:
            index.setdefault((topic.category, name), topic)
    return index
