from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import structlog
from redis import Redis, RedisError

from saygist.database.connections import SyncDatabase
from saygist.engines import Engines
from saygist.services.files import FileStore
from saygist.services.job_events import get_channel_name
from saygist.services.job_queue import REDIS_OPTIONS, JobQueue
from saygist.settings import Settings

logger = structlog.get_logger()


class WorkerContext:
    """Every connection and thread starts on first use, so a forked worker process shares none."""

    def __init__(self, settings: Settings, engines: Engines) -> None:
        self.settings = settings
        self.engines = engines
        self.database = SyncDatabase(settings)
        self.files = FileStore(settings.file_directory)
        self.job_queue = JobQueue(settings)
        self.heartbeat_executor = ThreadPoolExecutor()
        self._redis = Redis.from_url(settings.redis_url, **REDIS_OPTIONS)

    def publish_job_event(self, job_id: UUID) -> None:
        try:
            self._redis.publish(get_channel_name(self.settings), str(job_id))
        except RedisError as error:  # A waiting request also polls the row.
            logger.warning("job_event_lost", error=repr(error))
