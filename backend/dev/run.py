"""Runs the server side for development: the database, an SMTP inbox, the API and the workers."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import psutil
import psycopg
import sqlalchemy as sa
import typer
import uvicorn
from redis import Redis, RedisError
from structlog.dev import ConsoleRenderer

from dev import infrastructure
from dev.api import create_dev_app
from dev.inbox import Inbox
from saygist.database.migrate import upgrade_database
from saygist.logs import configure_logging
from saygist.services.job_queue import REDIS_OPTIONS
from saygist.settings import Settings, load_settings

BACKEND_DIRECTORY = Path(__file__).parent.parent
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)
DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "a-development-key-that-protects-nothing",
    "MAIL_SENDER": "SayGist <sign-in@saygist.test>",
    "REDIS_KEY_PREFIX": "saygist_dev",
    "FILE_DIRECTORY": str(BACKEND_DIRECTORY.parent / ".dev-data"),
    "LOG_LEVEL": "WARNING",
}
RAISED_LIMITS = {
    name.upper(): "1000000000"
    for name in Settings.model_fields
    if name.startswith(("hourly_", "daily_"))
}
WORKER_ARGUMENTS = (
    ["--hostname", "scoring", "--queues", "score,goal", "--concurrency", "2", "--beat"],
    ["--hostname", "imports", "--queues", "import,transcription", "--concurrency", "2"],
)


@contextmanager
def exit_if_unreachable(variable_name: str) -> Iterator[None]:
    try:
        yield
    except (psycopg.Error, sa.exc.SQLAlchemyError, RedisError, OSError, ValueError) as error:
        raise SystemExit(f"Cannot use {variable_name}: {str(error).splitlines()[0]}") from None


def prepare_storage(stack: ExitStack, *, is_disposable: bool) -> dict[str, str]:
    """Returns the environment variables that locate the database, the keys and the files."""
    environment = {"REDIS_URL": infrastructure.get_redis_url()}
    with (
        exit_if_unreachable("REDIS_URL"),
        Redis.from_url(environment["REDIS_URL"], **REDIS_OPTIONS) as redis,
    ):
        redis.ping()
    with exit_if_unreachable("DATABASE_URL"):
        if not is_disposable:
            infrastructure.create_database_if_absent(infrastructure.get_database_url())
            return environment | {"DATABASE_URL": infrastructure.get_database_url()}
        database_url = stack.enter_context(infrastructure.create_temporary_database())
    return environment | {
        "DATABASE_URL": database_url,
        "REDIS_KEY_PREFIX": stack.enter_context(infrastructure.create_temporary_key_prefix()),
        "FILE_DIRECTORY": stack.enter_context(TemporaryDirectory(prefix="saygist-")),
    }


@contextmanager
def run_worker(arguments: list[str]) -> Iterator[None]:
    """Kills the worker without waiting for its jobs, which recover from their rows."""
    command = [sys.executable, "-m", "celery", "--quiet", "--app", "dev.worker", "worker"]
    worker = psutil.Popen([*command, *arguments], cwd=BACKEND_DIRECTORY, stdin=subprocess.DEVNULL)
    try:
        yield
    finally:
        infrastructure.kill_process_tree(worker)


def exit_once(_signal_number: int, _frame: object) -> None:
    """Ignores a repeated signal, which would interrupt the cleanup."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    raise SystemExit(0)


def print_code(email: str, code: str) -> None:
    print(f"Sign-in code for {email}: {code}", flush=True)


def run_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    disposable: Annotated[
        bool, typer.Option(help="Use a temporary database, keys and files, and raise the limits.")
    ] = False,
) -> None:
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, exit_once)
    with ExitStack() as stack:
        with exit_if_unreachable(f"API_PORT {port}"):
            listener = stack.enter_context(socket.create_server((host, port)))
        for name, value in (DEFAULT_ENVIRONMENT | (RAISED_LIMITS if disposable else {})).items():
            os.environ.setdefault(name, value)
        inbox = Inbox(on_code=print_code)
        os.environ["SMTP_URL"] = stack.enter_context(inbox.serve())
        os.environ.update(prepare_storage(stack, is_disposable=disposable))
        settings = load_settings(Settings)
        configure_logging(settings.log_level, ConsoleRenderer(colors=False))
        upgrade_database(settings.database_url)
        for arguments in WORKER_ARGUMENTS:
            stack.enter_context(run_worker(arguments))
        config = uvicorn.Config(
            create_dev_app(settings, inbox), log_config=None, timeout_graceful_shutdown=1
        )
        print(f"SayGist API: http://{host}:{listener.getsockname()[1]}", flush=True)
        uvicorn.Server(config).run(sockets=[listener])


if __name__ == "__main__":
    typer.run(run_server)
