"""What a goal can be about: a topic, a subject or an authored path."""

from dataclasses import dataclass
from statistics import mode

from saygist.content.goal_vocabulary import GoalVocabulary, LearningPath
from saygist.content.models import LibraryTopic, Subject

# How well a word of each kind of text accounts for the same word in a goal.
PHRASE_STRENGTH = 1.0
KEYWORD_STRENGTH = 0.85
PARENT_STRENGTH = 0.8
MEMBER_STRENGTH = 0.6
BODY_STRENGTH = 0.55


@dataclass(frozen=True, eq=False)
class Target:
    """A broad target lists all its steps in `topic_ids`; any other holds one topic."""

    title: str
    topic_ids: list[str]
    subject_id: str
    book_subject_ids: list[str]
    is_broad: bool
    cues: list[str]
    phrases: list[str]
    texts_by_strength: dict[float, list[str]]


def build_targets(subjects: list[Subject], vocabulary: GoalVocabulary) -> list[Target]:
    """Returns paths, then subjects, then topics: of two equal matches the earlier one wins."""
    topic_targets = {
        topic.id: _build_topic_target(topic, subject, vocabulary)
        for subject in subjects
        for topic in subject.topics
    }
    return [
        *(_build_path_target(path, topic_targets) for path in vocabulary.paths),
        *(_build_subject_target(subject, vocabulary, topic_targets) for subject in subjects),
        *topic_targets.values(),
    ]


def _build_topic_target(
    topic: LibraryTopic, subject: Subject, vocabulary: GoalVocabulary
) -> Target:
    closer_book_subject_ids = [vocabulary.books[topic.id]] if topic.id in vocabulary.books else []
    return Target(
        title=topic.title,
        topic_ids=[topic.id],
        subject_id=subject.id,
        book_subject_ids=[*closer_book_subject_ids, subject.id],
        is_broad=False,
        cues=vocabulary.cues.get(topic.id, []),
        phrases=[topic.title, *topic.search_phrases],
        texts_by_strength={
            KEYWORD_STRENGTH: [keyword.term for keyword in topic.keywords],
            PARENT_STRENGTH: [subject.title, *vocabulary.cues.get(subject.id, [])],
            BODY_STRENGTH: [
                topic.reference_summary,
                *topic.guide_questions,
                *subject.search_phrases,
                *(alias for keyword in topic.keywords for alias in keyword.aliases),
                *(wording for point in topic.rubric.key_points for wording in point.wordings),
            ],
        },
    )


def _build_subject_target(
    subject: Subject, vocabulary: GoalVocabulary, topic_targets: dict[str, Target]
) -> Target:
    topic_ids = [topic.id for topic in subject.topics]
    return Target(
        title=subject.title,
        topic_ids=topic_ids,
        subject_id=subject.id,
        book_subject_ids=[subject.id],
        is_broad=True,
        cues=[subject.title, *vocabulary.cues.get(subject.id, [])],
        phrases=subject.search_phrases,
        texts_by_strength=_collect_member_texts([topic_targets[key] for key in topic_ids]),
    )


def _build_path_target(path: LearningPath, topic_targets: dict[str, Target]) -> Target:
    members = [topic_targets[topic_id] for topic_id in path.topic_ids]
    subject_id = mode(member.subject_id for member in members)
    return Target(
        title=path.title,
        topic_ids=path.topic_ids,
        subject_id=subject_id,
        book_subject_ids=path.book_subject_ids or [subject_id],
        is_broad=True,
        cues=path.cues,
        phrases=[path.title],
        texts_by_strength=_collect_member_texts(members),
    )


def _collect_member_texts(members: list[Target]) -> dict[float, list[str]]:
    texts = [
        text
        for member in members
        for text in (*member.cues, *member.phrases, *member.texts_by_strength[KEYWORD_STRENGTH])
    ]
    return {MEMBER_STRENGTH: texts}
