"""The declarative base, the column types and the columns that several tables share."""

from datetime import datetime
from enum import Enum
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from pydantic import TypeAdapter
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from saygist.clock import get_current_time
from saygist.schemas.jobs import PENDING_JOB_STATUSES, JobError, JobStatus

# Literal values let PostgreSQL use the partial index for a prepared statement too.
IS_JOB_PENDING = sa.text("job_status IN ('queued', 'running')")


class PlainText(sa.TypeDecorator[str]):
    """Drops NUL characters, which PostgreSQL's `text` cannot hold."""

    impl = sa.Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: sa.Dialect) -> str | None:
        return value and value.replace("\0", "")


class ValidatedJson(sa.TypeDecorator[Any]):
    """Stores values of `value_type` as `json`, which unlike `jsonb` accepts any string."""

    impl = sa.JSON
    cache_ok = True

    def __init__(self, value_type: type[object]) -> None:
        super().__init__(none_as_null=True)
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: sa.Dialect) -> object:
        return None if value is None else self._adapter.dump_python(value, mode="json")

    def process_result_value(self, value: object, dialect: sa.Dialect) -> object:
        return None if value is None else self._adapter.validate_python(value)


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {
        str: PlainText,
        datetime: sa.DateTime(timezone=True),
        Enum: sa.Enum(
            Enum,
            native_enum=False,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class OwnedRow(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    user_id: Mapped[UUID] = mapped_column(
        sa.ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1
    )


class SyncedRow(OwnedRow):
    """A row of the change feed. `revision` is the owner's revision at its last change."""

    __abstract__ = True

    revision: Mapped[int] = mapped_column(sa.BigInteger)


class JobRow(OwnedRow):
    """`run_id` identifies the one worker run that may write the result."""

    __abstract__ = True

    job_status: Mapped[JobStatus]
    run_id: Mapped[UUID | None]
    run_count: Mapped[int]
    heartbeat_at: Mapped[datetime]
    error: Mapped[JobError | None] = mapped_column(ValidatedJson(JobError))

    @property
    def is_pending(self) -> bool:
        return self.job_status in PENDING_JOB_STATUSES

    def reset_job(self) -> None:
        """Queues the job, which also cancels a run in progress."""
        for name, value in build_queued_job_values().items():
            setattr(self, name, value)


def build_queued_job_values() -> dict[str, object]:
    return {
        "job_status": JobStatus.QUEUED,
        "run_id": None,
        "run_count": 0,
        "heartbeat_at": get_current_time(),
        "error": None,
    }


def build_revision_index() -> sa.Index:
    return sa.Index(None, "user_id", "revision")


def build_job_indexes() -> tuple[sa.Index, ...]:
    return sa.Index(None, "user_id"), sa.Index(
        None, "heartbeat_at", postgresql_where=IS_JOB_PENDING
    )
