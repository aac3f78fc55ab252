"""Fills the steps that a syllabus only names with the library's topic of the same name."""

from functools import cache

from saygist.analysis.imports.notes.key_phrases import contains_stems, get_stems
from saygist.analysis.imports.patterns import count_words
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
        topic = _find_topic(step.title, category) if is_sparse else None
        if topic and topic.id not in used_ids:
            used_ids.add(topic.id)
            completed.append(_copy_topic(topic, step.title))
        else:
            completed.append(step.model_copy(update={"category": category}))
    return completed, len(used_ids)


def _find_topic(title: str, category: Category) -> LibraryTopic | None:
    """The topic's title may have one more word: "Monopoly" finds "Competition and monopoly"."""
    name = _extract_name(title)
    matches = [
        (len(topic_name - name), topic)
        for topic, topic_name in _list_topic_names()
        if topic.category is category and name and name <= topic_name
    ]
    extra_count, topic = min(matches, key=lambda match: match[0], default=(0, None))
    if topic and extra_count <= 1:
        return topic
    # A search phrase of one word is often a neighbouring subject, such as "elasticity".
    return _index_search_phrases().get((category, name)) if len(name) > 1 else None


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
def _list_topic_names() -> list[tuple[LibraryTopic, _Name]]:
    return [(topic, _extract_name(topic.title)) for topic in load_topics_by_id().values()]


@cache
def _index_search_phrases() -> dict[tuple[Category, _Name], LibraryTopic]:
    return {
        (topic.category, _extract_name(phrase)): topic
        for topic in load_topics_by_id().values()
        for phrase in topic.search_phrases
    }
