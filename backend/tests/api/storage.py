"""Inspects the database, the file directory and the worker, for what the API cannot show."""

import sqlalchemy as sa
from celery.worker import state as worker_state

from saygist.database.base import Base
from tests.api.factories import wait_until


def execute_sql(worker, statement, **parameters):
    with worker.database.engine.connect() as connection:
        result = connection.execute(sa.text(statement), parameters)
        return result.all() if result.returns_rows else None


def list_tables_containing(worker, text):
    return [
        name
        for name in Base.metadata.tables
        if execute_sql(
            worker, f"SELECT 1 FROM {name} AS r WHERE r::text LIKE :pattern", pattern=f"%{text}%"
        )
    ]


def list_stored_files(worker, user):
    """Includes every staged file."""
    directories = (worker.files.get_user_directory(user.id), worker.files.staging_directory)
    return [path for directory in directories for path in directory.rglob("*") if path.is_file()]


def wait_for_idle_worker():
    wait_until(lambda: not worker_state.reserved_requests)
