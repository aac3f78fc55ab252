"""The shapes and the loader of the goal planner's vocabulary."""

from functools import cache

from saygist.camel_model import CamelModel
from saygist.content.library import CONTENT_DIRECTORY, read_yaml


class Wording(CamelModel):
    """Each string holds words that are separated by spaces."""

    ignored_words: str
    context_words: str
    unstemmed_words: str
    synonyms: dict[str, list[str]]


class LearningPath(CamelModel):
    title: str
    topic_ids: list[str]
    book_subject_ids: list[str] = []
    cues: list[str]


class UncoveredArea(CamelModel):
    nearest_subject_ids: list[str]
    phrases: list[str]


class GoalVocabulary(CamelModel):
    """Each field is a file. `cues` is keyed by topic or subject id, and `books` by topic id."""

    wording: Wording
    cues: dict[str, list[str]]
    paths: list[LearningPath]
    uncovered: list[UncoveredArea]
    books: dict[str, str]


@cache
def load_goal_vocabulary() -> GoalVocabulary:
    paths = CONTENT_DIRECTORY.glob("goals/*.yaml")
    return GoalVocabulary.model_validate({path.stem: read_yaml(path) for path in paths})
