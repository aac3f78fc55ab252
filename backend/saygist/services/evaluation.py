"""Runs the engines on an operator's inputs, without a database. Each result is a JSON object."""

from collections.abc import Iterable, Iterator
from pathlib import Path

from pydantic import Field, TypeAdapter, ValidationError

from saygist.analysis.errors import AnalysisError
from saygist.analysis.goals.contracts import GoalNotCoveredError
from saygist.analysis.imports.contracts import ImportFile
from saygist.analysis.scoring.contracts import Explanation, ScoringTopic
from saygist.content.library import load_topics_by_id
from saygist.engines import Engines
from saygist.schemas.goals import GoalText
from saygist.schemas.sessions import MAX_DURATION_SECONDS, MAX_TRANSCRIPT_LENGTH

Result = dict[str, object]


class TranscriptLine(Explanation):
    transcript: str = Field(max_length=MAX_TRANSCRIPT_LENGTH)
    duration_sec: float = Field(ge=0, le=MAX_DURATION_SECONDS)
    long_pause_count: int = Field(default=0, ge=0)
    topic_id: str | None = None
    topic: ScoringTopic | None = None


def _build_failure(error: AnalysisError) -> Result:
    return {"status": "failed", "error": error.message, "errorCode": error.code}


def _convert_validation_error(error: ValidationError) -> AnalysisError:
    problems = [
        ": ".join([*map(str, problem["loc"]), problem["msg"]]) for problem in error.errors()
    ]
    return AnalysisError("invalid_input", "; ".join(problems))


def _resolve_topic(line: TranscriptLine) -> ScoringTopic:
    if line.topic_id is not None:
        if line.topic_id not in load_topics_by_id():
            raise AnalysisError("invalid_input", f"topicId: {line.topic_id!r} is not a topic")
        return ScoringTopic.model_validate(load_topics_by_id()[line.topic_id])
    if line.topic is None:
        raise AnalysisError("invalid_input", "Either topicId or topic is required")
    return line.topic


def _score_line(engines: Engines, text: str) -> Result:
    try:
        line = TranscriptLine.model_validate_json(text)
        score = engines.scorer.score_explanation(_resolve_topic(line), line)
    except ValidationError as error:
        return _build_failure(_convert_validation_error(error))
    except AnalysisError as error:
        return _build_failure(error)
    return {"status": "ready", "error": None, **score.model_dump(mode="json")}


def score_transcripts(engines: Engines, lines: Iterable[str]) -> Iterator[Result]:
    for line_number, text in enumerate(lines, start=1):
        if text.strip():
            yield {"line": line_number, **_score_line(engines, text)}


def analyze_import(engines: Engines, paths: list[Path]) -> Result:
    result: Result = {
        "classification": None,
        "extractedText": "",
        "items": [],
        "steps": [],
        "books": [],
    }
    try:
        notes = engines.reader.read_notes([ImportFile(path) for path in paths], lambda *_: None)
        result["extractedText"] = notes.text
        result["pageCount"] = notes.page_count
        result["unreadablePageNumbers"] = notes.unreadable_page_numbers
        proposal = engines.analyzer.analyze_notes(notes.text)
    except AnalysisError as error:
        return _build_failure(error) | result
    result |= proposal.model_dump(mode="json")
    result["steps"] = result.pop("topics")
    return {"status": "ready", "error": None, **result}


def plan_goal(engines: Engines, goal_text: str) -> Result:
    result: Result = {"goal": goal_text, "steps": [], "books": []}
    try:
        plan = engines.planner.plan_goal(TypeAdapter(GoalText).validate_python(goal_text))
    except ValidationError as error:
        return _build_failure(_convert_validation_error(error)) | result
    except GoalNotCoveredError as error:
        return _build_failure(error) | result | {"nearestSubjects": error.nearest_subjects}
    except AnalysisError as error:
        return _build_failure(error) | result
    return {"status": "ready", "error": None, **result, **plan.model_dump(mode="json")}
