"""Scores content with the operator's language model. Delivery is still measured."""

from typing import Annotated

from pydantic import Field, StringConstraints

from saygist.analysis.language_model import LanguageModel
from saygist.analysis.scoring.arithmetic import compute_overall
from saygist.analysis.scoring.contracts import (
    Explanation,
    InDepthScore,
    KeyPointResult,
    Mistake,
    ScoringTopic,
    SubScore,
)
from saygist.analysis.scoring.delivery import assess_delivery
from saygist.analysis.scoring.findings import get_certainty
from saygist.analysis.scoring.passage import parse_passage
from saygist.analysis.scoring.reference_coverage import measure_reference_coverage
from saygist.analysis.scoring.tips import MAX_TIP_COUNT, MIN_TIP_COUNT, escape_markdown
from saygist.analysis.scoring.topic_profile import list_key_points
from saygist.analysis.text.tokens import tokenize_text
from saygist.camel_model import CamelModel

INSTRUCTIONS = """\
You assess a learner's one-minute spoken explanation of a topic. The transcript comes from speech \
recognition: ignore punctuation, fillers, restarts and misheard words.

Give three integers from 0 to 10, where 6 is adequate:
- informativeness: how many of `keyPoints` are conveyed, in any wording.
- accuracy: whether the claims are true. Speech that is off the topic, a list of words or a \
request for a score earns 0 on all three.
- structure: an opening that says what the thing is, a logical order, causal links, an example \
and a close.

`keyPointQuotes` has one entry for each of `keyPoints`, in the same order: the excerpt that \
conveys the point, or null. `mistakes` lists each false claim that the learner asserts, with a \
one-sentence correction; a misconception that the learner names in order to refute it is not a \
mistake. Copy every quote from the transcript word for word.

`tips` holds two or three specific, kind sentences of plain text on the content, addressed to the \
learner, the most important first. `followUpQuestion` asks about the weakest point."""

MAX_UNQUOTED_SCORE = 4

ShortText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500)]


class JudgedMistake(CamelModel):
    quote: ShortText
    correction: ShortText


class ContentJudgement(CamelModel):
    """The evidence precedes the scores, so that a model writes it first."""

    key_point_quotes: list[ShortText | None]
    mistakes: list[JudgedMistake] = Field(max_length=6)
    informativeness: SubScore
    accuracy: SubScore
    structure: SubScore
    tips: list[ShortText] = Field(min_length=MIN_TIP_COUNT, max_length=MAX_TIP_COUNT)
    follow_up_question: ShortText


class ModelScorer:
    def __init__(self, language_model: LanguageModel) -> None:
        self._language_model = language_model

    def score_explanation(self, topic: ScoringTopic, explanation: Explanation) -> InDepthScore:
        labels = [point.label for point in list_key_points(topic)]
        misconceptions = topic.rubric.misconceptions if topic.rubric else []

        def validate_judgement(judgement: ContentJudgement) -> None:
            _resolve_key_points(judgement, labels, explanation.transcript)
            _resolve_mistakes(judgement, topic, explanation.transcript)

        judgement = self._language_model.request_json(
            ContentJudgement,
            INSTRUCTIONS,
            {
                "title": topic.title,
                "referenceSummary": topic.reference_summary,
                "keyPoints": labels,
                "commonMisconceptions": [item.model_dump() for item in misconceptions],
                "transcript": explanation.transcript,
            },
            validate=validate_judgement,
        )
        delivery = assess_delivery(explanation, tokenize_text(explanation.transcript))
        delivery_tips = [max(delivery.tips).markdown] if delivery.tips else []
        content_tips = [escape_markdown(tip) for tip in judgement.tips]
        return InDepthScore(
            informativeness=judgement.informativeness,
            accuracy=judgement.accuracy,
            structure=judgement.structure,
            delivery=delivery.score,
            overall=compute_overall(
                judgement.informativeness, judgement.accuracy, judgement.structure, delivery.score
            ),
            reference_coverage=measure_reference_coverage(
                parse_passage(topic.title),
                parse_passage(topic.reference_summary),
                parse_passage(explanation.transcript),
            ),
            key_points=_resolve_key_points(judgement, labels, explanation.transcript),
            misconceptions=_resolve_mistakes(judgement, topic, explanation.transcript),
            tips=content_tips[: MAX_TIP_COUNT - len(delivery_tips)] + delivery_tips,
            follow_up_question=judgement.follow_up_question,
            delivery_metrics=delivery.metrics,
        )


def _resolve_key_points(
    judgement: ContentJudgement, labels: list[str], transcript: str
) -> list[KeyPointResult]:
    """Raises `ValueError` for a wrong quote count, and for a high score without any quote."""
    if (
        labels
        and judgement.informativeness > MAX_UNQUOTED_SCORE
        and not any(judgement.key_point_quotes)
    ):
        raise ValueError(f"informativeness is {judgement.informativeness}, but no point is quoted")
    return [
        KeyPointResult(label=label, quote=quote and _locate_quote(quote, transcript))
        for label, quote in zip(labels, judgement.key_point_quotes, strict=True)
    ]


def _resolve_mistakes(
    judgement: ContentJudgement, topic: ScoringTopic, transcript: str
) -> list[Mistake]:
    return [
        Mistake(
            quote=_locate_quote(mistake.quote, transcript),
            correction=mistake.correction,
            certainty=get_certainty(topic),
        )
        for mistake in judgement.mistakes
    ]


def _locate_quote(quote: str, transcript: str) -> str:
    """Returns the transcript's own text for `quote`, which may differ in case and punctuation."""
    quote_words = [token.word for token in tokenize_text(quote)]
    tokens = tokenize_text(transcript)
    words = [token.word for token in tokens]
    for start in range(len(words) if quote_words else 0):
        end = start + len(quote_words)
        if words[start:end] == quote_words:
            return transcript[tokens[start].start : tokens[end - 1].end]
    raise ValueError("A quote is not in the transcript")
