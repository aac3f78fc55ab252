"""Plans a goal from the library's own topics and books."""

from itertools import zip_longest

from saygist.analysis.book_search import MAX_BOOK_COUNT, attach_source
from saygist.analysis.books import BookSource, RecommendedBook
from saygist.analysis.goals.contracts import GoalNotCoveredError, GoalPlan, LibraryStep
from saygist.analysis.goals.goal_search import load_goal_search
from saygist.analysis.goals.path_builder import MAX_STEP_COUNT, PathBuilder
from saygist.analysis.goals.targets import Target
from saygist.content.library import load_book_subjects, load_subjects, load_topics_by_id
from saygist.content.models import LibraryTopic


class BuiltInPlanner:
    def __init__(self) -> None:
        self._search = load_goal_search()
        self._path_builder = PathBuilder(load_subjects())
        self._books_by_subject_id = {subject.id: subject.books for subject in load_book_subjects()}
        self._subject_titles = {subject.id: subject.title for subject in load_subjects()}

    def plan_goal(self, goal_text: str) -> GoalPlan:
        result = self._search.search_goal(goal_text)
        if not result.targets:
            raise GoalNotCoveredError(result.nearest_subject_titles)
        topics = self._list_topics(result.targets)
        topic_ids = {topic.id for topic in topics}
        targets = [target for target in result.targets if topic_ids.issuperset(target.topic_ids)]
        return GoalPlan(
            title=self._build_title(targets),
            steps=[LibraryStep(topic_id=topic.id, title=topic.title) for topic in topics],
            books=self._select_books(targets),
        )

    def _list_topics(self, targets: list[Target]) -> list[LibraryTopic]:
        topic_ids = list(dict.fromkeys(key for target in targets for key in target.topic_ids))
        if not targets[0].is_broad:
            return self._path_builder.build_path(topic_ids)
        if len(topic_ids) > MAX_STEP_COUNT:
            topic_ids = targets[0].topic_ids
        return [load_topics_by_id()[topic_id] for topic_id in topic_ids]

    def _build_title(self, targets: list[Target]) -> str:
        if len(targets) > 1 and len({target.subject_id for target in targets}) == 1:
            return self._subject_titles[targets[0].subject_id]
        return " · ".join(target.title for target in targets)

    def _select_books(self, targets: list[Target]) -> list[RecommendedBook]:
        """Takes books from each fitting subject in turn."""
        subject_ids = dict.fromkeys(key for target in targets for key in target.book_subject_ids)
        rows = zip_longest(*(self._books_by_subject_id[key] for key in subject_ids))
        books = {book.title: book for row in rows for book in row if book}
        return attach_source(list(books.values())[:MAX_BOOK_COUNT], BookSource.CATALOGUE)
