"""`begin` opens a transaction. `autocommit` and `engine` skip BEGIN and COMMIT."""

from typing import Any

import sqlalchemy as sa
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlalchemy.orm import sessionmaker

from saygist.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 5
TCP_TIMEOUT_MILLISECONDS = 10_000


def parse_database_url(database_url: str) -> sa.URL:
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def _build_engine_options(settings: DatabaseSettings) -> dict[str, Any]:
    return {
        "url": parse_database_url(settings.database_url),
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "isolation_level": "AUTOCOMMIT",
        "skip_autocommit_rollback": True,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": TCP_TIMEOUT_MILLISECONDS,
        },
    }


class AsyncDatabase:
    """The API's connections."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(**_build_engine_options(settings))
        transactional_engine = self.engine.execution_options(isolation_level="READ COMMITTED")
        self.begin = async_sessionmaker(transactional_engine, expire_on_commit=False).begin
        self.autocommit = async_sessionmaker(self.engine, expire_on_commit=False)


class SyncDatabase:
    """The connections of a worker or a command."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = sa.create_engine(**_build_engine_options(settings))
        transactional_engine = self.engine.execution_options(isolation_level="READ COMMITTED")
        self.begin = sessionmaker(transactional_engine, expire_on_commit=False).begin
        self.autocommit = sessionmaker(self.engine, expire_on_commit=False)
