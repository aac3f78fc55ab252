"""The dev worker, which `dev.run` starts."""

from functools import cached_property

from structlog.dev import ConsoleRenderer

from dev.scorer import SwitchableScorer
from saygist.analysis.scoring.contracts import ExplanationScorer
from saygist.engines import Engines
from saygist.logs import configure_logging
from saygist.services.worker.context import WorkerContext
from saygist.settings import Settings, load_settings
from saygist.tasks.application import create_worker_app
from saygist.transcription.contracts import Transcriber

settings = load_settings(Settings)


class DevEngines(Engines):
    @cached_property
    def scorer(self) -> ExplanationScorer:
        return SwitchableScorer(settings, super().scorer)

    @cached_property
    def transcriber(self) -> Transcriber:
        from dev.transcriber import PocketSphinxTranscriber

        return super().transcriber or PocketSphinxTranscriber()


configure_logging(settings.log_level, ConsoleRenderer(colors=False))
app = create_worker_app(WorkerContext(settings, DevEngines(settings)))
