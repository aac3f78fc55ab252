"""Redis carries only a job's kind and id. The job's row holds its input, status and result."""

from typing import Any
from uuid import UUID

from celery import Celery

from saygist.database.base import JobRow
from saygist.database.plan import GoalRow, ImportRow
from saygist.database.practice import ScoreJobRow, TranscriptionJobRow
from saygist.schemas.jobs import JobKind
from saygist.settings import Settings

RUN_JOB_TASK_NAME = "run_job"
REDIS_OPTIONS: dict[str, Any] = {"socket_connect_timeout": 2, "socket_timeout": 2}

JOB_MODELS: dict[JobKind, type[JobRow]] = {
    JobKind.SCORE: ScoreJobRow,
    JobKind.TRANSCRIPTION: TranscriptionJobRow,
    JobKind.GOAL: GoalRow,
    JobKind.IMPORT: ImportRow,
}


class JobQueue:
    def __init__(self, settings: Settings) -> None:
        self.celery = Celery("saygist", broker=settings.redis_url, set_as_current=False)
        self.celery.conf.update(
            broker_transport_options={
                "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
                "max_retries": 0,
                **REDIS_OPTIONS,
            },
            task_ignore_result=True,
            task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        )

    def send_job(self, kind: JobKind, job_id: UUID) -> None:
        """Blocks. A duplicate message is harmless, because only one run can claim the row."""
        self.celery.send_task(RUN_JOB_TASK_NAME, args=(kind.value, str(job_id)), queue=kind.value)

    def count_messages(self, kind: JobKind) -> int:
        with self.celery.connection_for_write() as connection:
            channel: Any = connection.default_channel
            return int(channel.queue_declare(kind.value).message_count)
