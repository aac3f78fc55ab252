"""Runs the commands of `docs/operation.md` on loopback, for tests and benchmarks."""

import os
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil

from dev import infrastructure
from dev.inbox import Inbox
from dev.run import BACKEND_DIRECTORY, DEFAULT_ENVIRONMENT, RAISED_LIMITS

STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


class ServerProcess:
    """A command and its children, which `kill` ends at once, like a power failure."""

    def __init__(
        self, command: list[str], environment: Mapping[str, str], working_directory: Path
    ) -> None:
        self._command = command
        # Without a bytecode cache, each start would spend seconds compiling the dependencies.
        self._environment = {**os.environ, **environment, "PYTHONDONTWRITEBYTECODE": ""}
        self._working_directory = working_directory
        self._process: psutil.Popen | None = None

    def start(self) -> None:
        """Does nothing when the process has already been started."""
        self._process = self._process or psutil.Popen(
            self._command,
            cwd=self._working_directory,
            env=self._environment,
            stdin=subprocess.DEVNULL,
            stdout=subprocess.DEVNULL,
        )

    def kill(self) -> None:
        if self._process:
            infrastructure.kill_process_tree(self._process)
            self._process = None

    def list_processes(self) -> list[psutil.Process]:
        """Returns the command's own process first."""
        return [self._process, *self._process.children(recursive=True)] if self._process else []

    def wait_until_ready(self, is_ready: Callable[[], bool]) -> None:
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while not is_ready():
            if not self._process or self._process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{self._command} exited or did not become ready")
            time.sleep(POLL_INTERVAL_SECONDS)


@dataclass(frozen=True)
class ApiServer:
    process: ServerProcess
    port: int

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def _is_ready(self) -> bool:
        try:
            return httpx.get(f"{self.url}/health/ready", trust_env=False).is_success
        except httpx.TransportError:
            return False

    def wait_until_ready(self) -> None:
        self.process.wait_until_ready(self._is_ready)


@dataclass
class Deployment:
    """A change to `environment` applies only to the processes that are added afterwards."""

    environment: dict[str, str]
    inbox: Inbox
    exit_stack: ExitStack
    python_path: Path = Path(sys.executable)
    working_directory: Path = BACKEND_DIRECTORY

    @property
    def file_directory(self) -> Path:
        return Path(self.environment["FILE_DIRECTORY"])

    def start_process(self, command: list[str], **overrides: str) -> ServerProcess:
        process = ServerProcess(command, self.environment | overrides, self.working_directory)
        process.start()
        self.exit_stack.callback(process.kill)
        return process

    def start_api(
        self, *options: str, factory: str = "saygist.main:create_production_app", **overrides: str
    ) -> ApiServer:
        port = infrastructure.find_free_port()
        command = [str(self.python_path), "-m", "uvicorn", "--factory", factory, *options]
        command += ["--host", "127.0.0.1", "--port", str(port), "--no-access-log"]
        # A client may hold an idle connection for a whole test or benchmark.
        command += ["--timeout-keep-alive", "3600", "--log-level", "warning"]
        return ApiServer(self.start_process(command, **overrides), port)

    def start_worker(
        self, queue_names: str, concurrency: int, app: str = "saygist.worker"
    ) -> ServerProcess:
        options = ["--queues", queue_names, "--concurrency", str(concurrency)]
        return self._start_celery(app, "worker", *options)

    def start_scheduler(self) -> ServerProcess:
        return self._start_celery("saygist.worker", "beat")

    def _start_celery(self, app: str, *arguments: str) -> ServerProcess:
        command = [str(self.python_path), "-m", "celery", "--quiet", "--app", app, *arguments]
        return self.start_process(command)


@contextmanager
def create_deployment() -> Iterator[Deployment]:
    """Yields a deployment with empty storage, raised limits and no process. It is not migrated."""
    with ExitStack() as stack:
        inbox = Inbox()
        environment = {
            **DEFAULT_ENVIRONMENT,
            **RAISED_LIMITS,
            "DATABASE_URL": stack.enter_context(infrastructure.create_temporary_database()),
            "REDIS_URL": infrastructure.get_redis_url(),
            "REDIS_KEY_PREFIX": stack.enter_context(infrastructure.create_temporary_key_prefix()),
            "FILE_DIRECTORY": stack.enter_context(TemporaryDirectory(prefix="saygist-")),
            "SMTP_URL": stack.enter_context(inbox.serve()),
        }
        yield Deployment(environment, inbox, stack)
