"""Recovers jobs whose message was lost or whose worker died."""

from datetime import timedelta

import sqlalchemy as sa
import structlog

from saygist.database.base import IS_JOB_PENDING
from saygist.schemas.jobs import JobError, JobStatus
from saygist.services.job_queue import JOB_MODELS
from saygist.services.worker.context import WorkerContext

MAX_RUN_COUNT = 3
INTERRUPTED_ERROR = JobError(code="interrupted", message="That didn’t finish. Please try again.")

logger = structlog.get_logger()


def recover_stale_jobs(context: WorkerContext) -> None:
    """Only a run counts toward `MAX_RUN_COUNT`, so a job that waits in a backlog never fails.

    A queued job is sent again only when its queue is empty, so that a backlog gains no duplicates.
    """
    stale_before = sa.func.now() - timedelta(seconds=context.settings.job_stale_seconds)
    for kind, model in JOB_MODELS.items():
        update_stale_jobs = (
            sa.update(model)
            .where(IS_JOB_PENDING, model.heartbeat_at < stale_before)
            .values(run_id=None, heartbeat_at=sa.func.now())
            .returning(model.id)
        )
        if context.job_queue.count_messages(kind) > 0:
            update_stale_jobs = update_stale_jobs.where(model.job_status == JobStatus.RUNNING)
        with context.database.autocommit() as db:
            failed_ids = db.scalars(
                update_stale_jobs.where(model.run_count >= MAX_RUN_COUNT).values(
                    job_status=JobStatus.FAILED, error=INTERRUPTED_ERROR
                )
            ).all()
            queued_ids = db.scalars(update_stale_jobs.values(job_status=JobStatus.QUEUED)).all()
        for job_id in failed_ids:
            context.publish_job_event(job_id)
        for job_id in queued_ids:
            context.job_queue.send_job(kind, job_id)
        if failed_ids or queued_ids:
            logger.warning(
                "stale_jobs_recovered",
                kind=kind,
                failed_count=len(failed_ids),
                queued_count=len(queued_ids),
            )
