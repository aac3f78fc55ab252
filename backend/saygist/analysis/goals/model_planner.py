"""Plans any goal with the operator's language model, reusing the library's topics."""

from typing import Annotated

from pydantic import Field, StringConstraints

from saygist.analysis.book_search import (
    MAX_BOOK_COUNT,
    find_closest_subject,
    label_books,
    load_book_index,
)
from saygist.analysis.goals.contracts import GoalNotCoveredError, GoalPlan, LibraryStep
from saygist.analysis.goals.goal_search import SearchResult, load_goal_search
from saygist.analysis.goals.path_builder import MAX_STEP_COUNT, MIN_STEP_COUNT
from saygist.analysis.language_model import LanguageModel
from saygist.analysis.text.phrases import contains_stems, get_stems
from saygist.camel_model import CamelModel
from saygist.content.library import load_book_subjects, load_subjects, load_topics_by_id
from saygist.content.models import Book, Category, Difficulty, Keyword, TopicContent

INSTRUCTIONS = f"""\
You plan a learning path for `goal`. For each step, the learner studies one topic for 15 minutes \
and then explains it aloud in one minute.

Give a short `title`, and {MIN_STEP_COUNT} to {MAX_STEP_COUNT} distinct `steps` from the basics \
upward, each of them relevant to the goal. Where an entry of `libraryTopics` fits, the step is \
just its `topicId`; ignore the entries that do not fit. Write any other step in full, in English:
- title: something that can be explained in a minute.
- guideQuestions: 3 to 5 specific questions that lead to the keywords without naming them.
- keywords: 6 to 10 terms that any good explanation would use and that are not in the title, with \
a weight from 1 (optional) to 3 (essential) and with synonyms as aliases.
- referenceSummary: an accurate spoken explanation of 100 to 150 words that uses every keyword.

`books` holds 1 to {MAX_BOOK_COUNT} real books that you are sure of, each with a one-line note. \
Prefer those of `catalogueBooks` that fit the goal.

If `goal` is nonsense or names nothing that can be learned, give no steps and no books."""

# Bounds the prompt, which some servers truncate silently.
MAX_OFFERED_TOPIC_COUNT = 30
MAX_OFFERED_TARGET_COUNT = 4
# A learner who says the summary must get a high keyword score.
MIN_SUMMARY_KEYWORD_PERCENT = 80

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120)]
Sentence = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=300)]


class ProposedKeyword(CamelModel):
    term: Name
    weight: int = Field(ge=1, le=3)
    aliases: list[Name] = Field(max_length=8)


class ProposedTopic(CamelModel):
    title: Name
    category: Category
    difficulty: Difficulty
    guide_questions: list[Sentence] = Field(min_length=3, max_length=5)
    keywords: list[ProposedKeyword] = Field(min_length=6, max_length=10)
    reference_summary: str = Field(min_length=250, max_length=1500)


class ReusedTopic(CamelModel):
    topic_id: str


class ProposedBook(CamelModel):
    title: Sentence
    author: Sentence
    note: Sentence


class ProposedPlan(CamelModel):
    title: Name
    steps: list[ReusedTopic | ProposedTopic] = Field(max_length=MAX_STEP_COUNT)
    books: list[ProposedBook] = Field(max_length=MAX_BOOK_COUNT)


class ModelPlanner:
    def __init__(self, language_model: LanguageModel) -> None:
        self._language_model = language_model
        self._search = load_goal_search()
        load_book_index()  # Fills the cache, so that the first goal is not slower.

    def plan_goal(self, goal_text: str) -> GoalPlan:
        result = self._search.search_goal(goal_text)
        offered_titles = _list_offered_titles(result)
        proposal = self._language_model.request_json(
            ProposedPlan,
            INSTRUCTIONS,
            {
                "goal": goal_text,
                "libraryTopics": [{"topicId": k, "title": v} for k, v in offered_titles.items()],
                "catalogueBooks": [b.model_dump() for b in _list_offered_books(goal_text, result)],
            },
            validate=lambda reply: _validate_proposal(reply, offered_titles),
        )
        if not proposal.steps:
            raise GoalNotCoveredError(result.nearest_subject_titles)
        return GoalPlan(
            title=proposal.title,
            steps=[_resolve_step(step, offered_titles) for step in proposal.steps],
            books=label_books([Book.model_validate(book.model_dump()) for book in proposal.books]),
        )


def _list_offered_titles(result: SearchResult) -> dict[str, str]:
    """Maps the ids of the closest topics, and of the others in their subjects, to their titles."""
    targets = [*result.targets, *result.candidates][:MAX_OFFERED_TARGET_COUNT]
    subjects = {subject.id: subject for subject in load_subjects()}
    topic_ids = dict.fromkeys(
        [
            *(topic_id for target in targets for topic_id in target.topic_ids),
            *(topic.id for target in targets for topic in subjects[target.subject_id].topics),
        ]
    )
    return {k: load_topics_by_id()[k].title for k in list(topic_ids)[:MAX_OFFERED_TOPIC_COUNT]}


def _list_offered_books(goal_text: str, result: SearchResult) -> list[Book]:
    subject_ids = {key for target in result.targets for key in target.book_subject_ids}
    if closest_subject := find_closest_subject(goal_text):
        subject_ids.add(closest_subject.id)
    return [book for s in load_book_subjects() if s.id in subject_ids for book in s.books]


def _resolve_step(
    step: ReusedTopic | ProposedTopic, offered_titles: dict[str, str]
) -> LibraryStep | TopicContent:
    if isinstance(step, ProposedTopic):
        return TopicContent.model_validate(step.model_dump())
    if step.topic_id not in offered_titles:
        raise ValueError(f"topicId {step.topic_id!r} is not in libraryTopics")
    return LibraryStep(topic_id=step.topic_id, title=offered_titles[step.topic_id])


def _validate_proposal(proposal: ProposedPlan, offered_titles: dict[str, str]) -> None:
    if not proposal.steps:
        return
    steps = [_resolve_step(step, offered_titles) for step in proposal.steps]
    if len(steps) < MIN_STEP_COUNT:
        raise ValueError(f"steps has {len(steps)} entries, expected at least {MIN_STEP_COUNT}")
    if len({step.title.casefold() for step in steps}) < len(steps):
        raise ValueError("steps repeats a title")
    if not proposal.books:
        raise ValueError("books is empty")
    for step in steps:
        if isinstance(step, TopicContent):
            _validate_keywords(step)


def _validate_keywords(topic: TopicContent) -> None:
    summary = get_stems(topic.reference_summary)

    def is_in_summary(keyword: Keyword) -> bool:
        spellings = (keyword.term, *keyword.aliases)
        return any(contains_stems(summary, get_stems(text)) for text in spellings)

    if len({get_stems(keyword.term) for keyword in topic.keywords}) < len(topic.keywords):
        raise ValueError("keywords repeats a term")
    used_weight = sum(keyword.weight for keyword in topic.keywords if is_in_summary(keyword))
    total_weight = sum(keyword.weight for keyword in topic.keywords)
    if 100 * used_weight < MIN_SUMMARY_KEYWORD_PERCENT * total_weight:
        raise ValueError(f"referenceSummary uses keyword weight {used_weight} of {total_weight}")
