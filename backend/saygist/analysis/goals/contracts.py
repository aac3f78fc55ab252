from typing import Protocol

from saygist.analysis.books import RecommendedBook
from saygist.analysis.errors import AnalysisError
from saygist.camel_model import CamelModel
from saygist.content.models import TopicContent


class LibraryStep(CamelModel):
    topic_id: str
    title: str


class GoalPlan(CamelModel):
    """A step is a built-in topic, or the content of a new user topic."""

    title: str
    steps: list[LibraryStep | TopicContent]
    books: list[RecommendedBook]


class GoalNotCoveredError(AnalysisError):
    """Each title in `nearest_subjects` yields a plan when it is submitted as a goal."""

    def __init__(self, nearest_subjects: list[str]) -> None:
        super().__init__("goal_not_covered", "Our library doesn’t cover this yet.")
        self.nearest_subjects = nearest_subjects


class GoalPlanner(Protocol):
    def plan_goal(self, goal_text: str) -> GoalPlan:
        """Raises `GoalNotCoveredError`, or `AnalysisError` for any other failure."""
