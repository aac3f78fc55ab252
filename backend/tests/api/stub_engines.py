import threading
from unittest.mock import Mock

from saygist.analysis.books import BookSource, RecommendedBook
from saygist.analysis.goals.contracts import GoalPlan, LibraryStep
from saygist.analysis.imports.contracts import (
    Classification,
    ExtractedNotes,
    ImportProposal,
    QuestionAnswerPair,
)
from saygist.analysis.scoring.contracts import DeliveryMetrics, InDepthScore
from saygist.content.models import Category, Keyword, TopicContent

PAUSE_TIMEOUT_SECONDS = 30
BOOK = RecommendedBook(title="A book", author="An author", note="", source=BookSource.CATALOGUE)


def build_score(sub_score=8):
    return InDepthScore(
        informativeness=sub_score,
        accuracy=sub_score,
        structure=sub_score,
        delivery=sub_score,
        overall=sub_score * 10,
        reference_coverage=0.5,
        key_points=[],
        misconceptions=[],
        tips=["Give an example."],
        follow_up_question="Why?",
        delivery_metrics=DeliveryMetrics(
            words_per_minute=120, filler_count=0, long_pause_count=0, duration_sec=50
        ),
    )


def build_topic(title):
    return TopicContent(
        title=title,
        category=Category.SCIENCE,
        difficulty=1,
        guide_questions=["What is it?"],
        keywords=[Keyword(term="cell", weight=3)],
        reference_summary=f"A summary of {title}.",
    )


def build_proposal(_text, classification):
    content = {
        Classification.TEST: {
            "items": [QuestionAnswerPair(q="chat", a="cat"), QuestionAnswerPair(q="犬", a="dog")]
        },
        Classification.TOPIC: {"topics": [build_topic("Cells")]},
        Classification.PROGRAM: {
            "topics": [build_topic("Cells"), build_topic("Tissues")],
            "books": [BOOK],
        },
    }
    classification = classification or Classification.TEST
    return ImportProposal(
        classification=classification, reason="A reason.", title="Notes", **content[classification]
    )


def build_plan(_goal_text):
    steps = [LibraryStep(topic_id="t001", title="How vaccines work"), build_topic("Adjuvants")]
    return GoalPlan(title="Immunity", steps=steps, books=[BOOK])


def read_notes(_files, on_progress):
    on_progress(1, 2)
    return ExtractedNotes(text="chat\tcat", page_count=2, unreadable_page_numbers=[])


class StubEngines:
    """Each engine is a mock with a fixed result. After `pause`, a call blocks until `resume`."""

    def __init__(self):
        self._is_resumed = threading.Event()
        self._is_resumed.set()
        self.scorer = Mock(score_explanation=self._create_method(lambda *_: build_score()))
        self.transcriber = Mock(transcribe_recording=self._create_method(lambda _: "cells divide"))
        self.planner = Mock(plan_goal=self._create_method(build_plan))
        self.reader = Mock(read_notes=self._create_method(read_notes))
        self.analyzer = Mock(analyze_notes=self._create_method(build_proposal))

    def _create_method(self, function):
        def call_when_resumed(*arguments):
            assert self._is_resumed.wait(PAUSE_TIMEOUT_SECONDS)
            return function(*arguments)

        return Mock(side_effect=call_when_resumed)

    def pause(self):
        self._is_resumed.clear()

    def resume(self):
        self._is_resumed.set()
