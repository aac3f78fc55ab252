"""Manages the databases, Redis keys and processes of a dev instance or a test run."""

import os
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psutil
import psycopg
from psycopg import sql
from redis import Redis

from saygist.database.connections import CONNECT_TIMEOUT_SECONDS, parse_database_url

DEFAULT_DATABASE_URL = "postgresql://localhost/saygist_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def create_unique_name() -> str:
    return f"saygist_{uuid4().hex[:12]}"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def kill_process_tree(root: psutil.Popen) -> None:
    children = []
    with suppress(psutil.NoSuchProcess):  # It has already exited.
        root.suspend()  # It could otherwise start a child after the listing.
        children = root.children(recursive=True)
    for process in [root, *children]:
        with suppress(psutil.NoSuchProcess):
            process.kill()
    root.wait()


def _replace_database_name(database_url: str, name: str) -> str:
    url = parse_database_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        _replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def create_database_if_absent(database_url: str) -> None:
    name = parse_database_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        query = "SELECT FROM pg_database WHERE datname = %s"
        if name and connection.execute(query, [name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yields the URL of an empty database on the server of `DATABASE_URL`."""
    name = create_unique_name()
    database_url = _replace_database_name(get_database_url(), name)
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            connection.execute(statement)


@contextmanager
def create_temporary_key_prefix() -> Iterator[str]:
    """Yields an unused key prefix on the server of `REDIS_URL`."""
    prefix = create_unique_name()
    try:
        yield prefix
    finally:
        with Redis.from_url(get_redis_url()) as redis:
            if keys := list(redis.scan_iter(f"{prefix}:*", count=1000)):
                redis.delete(*keys)
