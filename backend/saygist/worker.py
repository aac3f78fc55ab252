"""The production worker: `celery --app saygist.worker worker --queues score,goal`."""

from saygist.engines import Engines
from saygist.logs import configure_logging
from saygist.services.worker.context import WorkerContext
from saygist.settings import Settings, load_settings
from saygist.tasks.application import create_worker_app

settings = load_settings(Settings)
configure_logging(settings.log_level)
context = WorkerContext(settings, Engines(settings))
app = create_worker_app(context)
