"""Builds the Celery application of a worker. Each task calls one service function."""

import gc
from collections.abc import Callable, Collection
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from celery import Celery, signals
from sqlalchemy.exc import OperationalError

from saygist.content.library import load_topics_by_id
from saygist.engines import Engines
from saygist.schemas.jobs import JobKind
from saygist.services.job_queue import JOB_MODELS, RUN_JOB_TASK_NAME
from saygist.services.worker import goals, imports, job_runs, recovery, sessions, sweep
from saygist.services.worker.context import WorkerContext

HARD_TIME_LIMIT_MARGIN_SECONDS = 15
MAX_IDLE_CHILD_MEMORY_KIB = 600 * 1024
RECOVERIES_PER_STALE_PERIOD = 3

JOB_FUNCTIONS: dict[JobKind, Callable[[job_runs.JobRun[Any]], None]] = {
    JobKind.SCORE: sessions.score_session,
    JobKind.TRANSCRIPTION: sessions.transcribe_session,
    JobKind.GOAL: goals.plan_goal,
    JobKind.IMPORT: imports.analyze_import,
}


def _load_engines(engines: Engines, queue_names: Collection[str]) -> None:
    loaders: dict[JobKind, Callable[[], object]] = {
        JobKind.SCORE: lambda: (load_topics_by_id(), engines.scorer),
        JobKind.TRANSCRIPTION: lambda: engines.transcriber,
        JobKind.GOAL: lambda: engines.planner,
        JobKind.IMPORT: lambda: (engines.reader, engines.analyzer),
    }
    for kind, load in loaders.items():
        if kind in queue_names:
            load()


def _register_tasks(app: "Celery", context: WorkerContext) -> None:
    time_limit_seconds = context.settings.job_time_limit_seconds

    @app.task(
        name=RUN_JOB_TASK_NAME,
        shared=False,
        # A pooled connection fails once after PostgreSQL has restarted.
        autoretry_for=(OperationalError,),
        max_retries=1,
        default_retry_delay=0,
        soft_time_limit=time_limit_seconds,
        time_limit=time_limit_seconds + HARD_TIME_LIMIT_MARGIN_SECONDS,
    )
    def run_job(kind_name: str, job_id: str) -> None:
        kind = JobKind(kind_name)
        job_runs.run_job(context, JOB_MODELS[kind], UUID(job_id), JOB_FUNCTIONS[kind])

    @app.task(name="recover_stale_jobs", shared=False)
    def recover_stale_jobs() -> None:
        recovery.recover_stale_jobs(context)

    @app.task(name="sweep_orphans", shared=False)
    def sweep_orphans() -> None:
        sweep.sweep_orphans(context)


def _build_schedule_entry(task_name: str, seconds: float, queue: JobKind) -> dict[str, object]:
    """The task also runs at start-up, so that frequent restarts cannot postpone it forever."""
    return {
        "task": task_name,
        "schedule": seconds,
        "last_run_at": datetime.fromtimestamp(0, UTC),
        "options": {"queue": queue.value, "expires": seconds},
    }


def create_worker_app(context: WorkerContext) -> "Celery":
    recovery_seconds = context.settings.job_stale_seconds / RECOVERIES_PER_STALE_PERIOD
    app = context.job_queue.celery
    app.conf.update(
        task_queues={kind.value: {"routing_key": kind.value} for kind in JobKind},
        task_default_queue=JobKind.SCORE.value,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_IDLE_CHILD_MEMORY_KIB,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            "recovery": _build_schedule_entry(
                "recover_stale_jobs", recovery_seconds, JobKind.SCORE
            ),
            "sweep": _build_schedule_entry(
                "sweep_orphans", context.settings.sweep_interval_seconds, JobKind.IMPORT
            ),
        },
    )
    _register_tasks(app, context)

    @signals.celeryd_after_setup.connect(weak=False)
    def load_engines_before_fork(**_arguments: object) -> None:
        _load_engines(context.engines, app.amqp.queues.consume_from)
        # A full collection would otherwise scan the engines, and copy their shared pages.
        gc.freeze()

    return app
