"""The production processes, with dependencies of their own that a test can break."""

import threading
from contextlib import ExitStack

import httpx
import psycopg
from redis import ConnectionError as RedisConnectionError
from redis import Redis

from dev.infrastructure import find_free_port
from saygist.database.migrate import upgrade_database
from saygist.services.job_queue import JOB_MODELS
from tests.api.api_user import ApiUser
from tests.api.factories import wait_until
from tests.api.json_server import serve_json
from tests.deployment.tcp_proxy import proxy_database

TIMEOUT_SECONDS = 90
TRANSCRIPT = "a vaccine shows the immune system an antigen so that it makes antibodies"


def open_client(api, local_address="127.0.0.1"):
    transport = httpx.HTTPTransport(local_address=local_address)
    return httpx.Client(base_url=api.url, transport=transport, timeout=TIMEOUT_SECONDS)


class TranscriptionServer:
    """While it is paused, a job that transcribes stays in the middle of its run."""

    def __init__(self):
        self.is_called = threading.Event()
        self.is_resumed = threading.Event()

    def pause(self):
        self.is_called.clear()
        self.is_resumed.clear()

    def resume(self):
        self.is_resumed.set()

    def get_reply(self, _path, _body):
        self.is_called.set()
        self.is_resumed.wait(TIMEOUT_SECONDS)
        return 200, {"text": TRANSCRIPT}


class Cluster:
    def __init__(self, deployment, redis_directory):
        self.deployment = deployment
        self._database_url = deployment.environment["DATABASE_URL"]
        self._redis_port = find_free_port()
        self._smtp_port = find_free_port()
        enter_context = deployment.exit_stack.enter_context
        upgrade_database(self._database_url)

        self.transcription = TranscriptionServer()
        self.database_proxy, proxied_url = enter_context(proxy_database(self._database_url))
        self._smtp_stack = enter_context(ExitStack())
        deployment.environment |= {
            "DATABASE_URL": proxied_url,
            "REDIS_URL": f"redis://127.0.0.1:{self._redis_port}",
            "SMTP_URL": f"smtp://127.0.0.1:{self._smtp_port}",
            "TRANSCRIPTION_URL": enter_context(serve_json(self.transcription.get_reply)),
            "HOURLY_CODES_PER_EMAIL": "2",
            "JOB_STALE_SECONDS": "3",
            # A request must still be waiting when a slowly starting worker takes its job.
            "SESSION_JOB_WAIT_SECONDS": str(TIMEOUT_SECONDS - 10),
        }
        redis_options = ["--bind", "127.0.0.1", "--port", str(self._redis_port), "--save", ""]
        self.redis = deployment.start_process(
            ["redis-server", *redis_options, "--dir", str(redis_directory)]
        )
        self.api = deployment.start_api()
        self.worker = deployment.start_worker("score,goal,import,transcription", concurrency=1)
        self.scheduler = deployment.start_scheduler()
        self.client = enter_context(open_client(self.api))

    def restore(self):
        """Undoes every fault."""
        self.transcription.resume()
        self.database_proxy.restore()
        self.stop_smtp()
        self._smtp_stack.enter_context(self.deployment.inbox.serve(self._smtp_port))
        self.redis.start()
        self.redis.wait_until_ready(self._is_redis_ready)
        for process in (self.api.process, self.worker, self.scheduler):
            process.start()
        self.api.wait_until_ready()

    def stop_smtp(self):
        self._smtp_stack.close()

    def _is_redis_ready(self):
        try:
            with Redis("127.0.0.1", self._redis_port, retry=None) as redis:
                return redis.ping()
        except RedisConnectionError:
            return False

    def execute_sql(self, statement, *parameters):
        """Bypasses the proxy."""
        with psycopg.connect(self._database_url, autocommit=True) as connection:
            return connection.execute(statement, parameters).fetchall()

    def create_pro_user(self):
        user = ApiUser.sign_up(self.client, self.deployment.inbox)
        statement = "UPDATE users SET pro_expires_at = '2999-01-01' WHERE id = %s RETURNING id"
        self.execute_sql(statement, user.id)
        return user

    def wait_for_jobs(self):
        """Returns when no job of any kind is pending."""
        query = " UNION ".join(
            f"SELECT id FROM {model.__tablename__} WHERE job_status IN ('queued', 'running')"
            for model in JOB_MODELS.values()
        )
        wait_until(lambda: not self.execute_sql(query), TIMEOUT_SECONDS, interval_seconds=0.2)

    def list_files(self, user):
        """Includes every staged file."""
        root = self.deployment.file_directory
        directories = (root / "users" / user.id, root / "staging")
        return [
            path for directory in directories for path in directory.rglob("*") if path.is_file()
        ]
