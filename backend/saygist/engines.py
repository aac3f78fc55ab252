"""Builds the configured analysis engines.

Each engine is imported on first use, so that a process loads only the libraries that it needs.
"""

from functools import cached_property
from typing import TYPE_CHECKING

from saygist.analysis.goals.contracts import GoalPlanner
from saygist.analysis.imports.contracts import ImportAnalyzer, NotesReader
from saygist.analysis.scoring.contracts import ExplanationScorer
from saygist.settings import EngineSettings
from saygist.transcription.contracts import Transcriber

if TYPE_CHECKING:
    from saygist.analysis.language_model import LanguageModel


class Engines:
    def __init__(self, settings: EngineSettings) -> None:
        self._settings = settings

    def _build_language_model(self, timeout_seconds: float) -> "LanguageModel | None":
        if self._settings.llm_url is None:
            return None
        from saygist.analysis.language_model import LanguageModel

        api_key = self._settings.llm_api_key
        return LanguageModel(
            self._settings.llm_url,
            self._settings.llm_model,
            api_key.get_secret_value() if api_key else None,
            timeout_seconds,
        )

    @cached_property
    def scorer(self) -> ExplanationScorer:
        if language_model := self._build_language_model(self._settings.llm_score_timeout_seconds):
            from saygist.analysis.scoring.model_scorer import ModelScorer

            return ModelScorer(language_model)
        from saygist.analysis.scoring.built_in_scorer import BuiltInScorer

        return BuiltInScorer()

    @cached_property
    def planner(self) -> GoalPlanner:
        if language_model := self._build_language_model(self._settings.llm_timeout_seconds):
            from saygist.analysis.goals.model_planner import ModelPlanner

            return ModelPlanner(language_model)
        from saygist.analysis.goals.built_in_planner import BuiltInPlanner

        return BuiltInPlanner()

    @cached_property
    def analyzer(self) -> ImportAnalyzer:
        if language_model := self._build_language_model(self._settings.llm_timeout_seconds):
            from saygist.analysis.imports.model_analyzer import ModelAnalyzer

            return ModelAnalyzer(language_model)
        from saygist.analysis.imports.built_in_analyzer import BuiltInAnalyzer

        return BuiltInAnalyzer()

    @cached_property
    def reader(self) -> NotesReader:
        from saygist.analysis.imports.reader import FileNotesReader

        language_model = self._build_language_model(self._settings.llm_timeout_seconds)
        return FileNotesReader(language_model if self._settings.llm_supports_vision else None)

    @cached_property
    def transcriber(self) -> Transcriber | None:
        if self._settings.transcription_url is None:
            return None
        from saygist.transcription.server_transcriber import ServerTranscriber

        api_key = self._settings.transcription_api_key
        return ServerTranscriber(
            self._settings.transcription_url,
            self._settings.transcription_model,
            api_key.get_secret_value() if api_key else None,
            self._settings.transcription_timeout_seconds,
        )
