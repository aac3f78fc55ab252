from enum import StrEnum
from typing import Annotated, Protocol

from pydantic import Field

from saygist.camel_model import CamelModel
from saygist.content.models import Keyword, Rubric

SubScore = Annotated[int, Field(ge=0, le=10)]


class ScoringTopic(CamelModel):
    title: str
    reference_summary: str
    guide_questions: list[str] = []
    keywords: list[Keyword] = []
    rubric: Rubric | None = None


class Explanation(CamelModel):
    transcript: str
    duration_sec: float
    long_pause_count: int = 0


class KeyPointResult(CamelModel):
    """`quote` is the transcript excerpt that conveys the point, or None when it was missed."""

    label: str
    quote: str | None


class MistakeCertainty(StrEnum):
    ERROR = "error"
    DOUBT = "doubt"


class Mistake(CamelModel):
    quote: str
    correction: str
    certainty: MistakeCertainty


class DeliveryMetrics(CamelModel):
    words_per_minute: int
    filler_count: int
    long_pause_count: int
    duration_sec: float


class InDepthScore(CamelModel):
    informativeness: SubScore
    accuracy: SubScore
    structure: SubScore
    delivery: SubScore
    overall: int = Field(ge=0, le=100)
    reference_coverage: float = Field(ge=0, le=1)
    key_points: list[KeyPointResult]
    misconceptions: list[Mistake]
    tips: list[str] = Field(description="Markdown, the most important first")
    follow_up_question: str
    delivery_metrics: DeliveryMetrics


class ExplanationScorer(Protocol):
    def score_explanation(self, topic: ScoringTopic, explanation: Explanation) -> InDepthScore:
        """Raises `AnalysisError` when no valid score can be produced."""
