import os
import subprocess
import sys

import httpx
import psutil
import psycopg
import pytest

from dev.infrastructure import find_free_port
from dev.run import BACKEND_DIRECTORY
from tests.api.factories import build_session, create_id, wait_until

COMMAND = [sys.executable, "-m", "dev.run", "--disposable", "--port", "0"]


@pytest.mark.parametrize(
    ("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_unreachable_server_is_reported_in_one_line(name, scheme):
    environment = os.environ | {name: f"{scheme}://127.0.0.1:{find_free_port()}"}

    result = subprocess.run(COMMAND, cwd=BACKEND_DIRECTORY, env=environment, capture_output=True)

    [line] = result.stderr.decode().splitlines()
    assert (result.returncode, line.partition(":")[0]) == (1, f"Cannot use {name}")


@pytest.fixture
def dev_server():
    process = psutil.Popen(COMMAND, cwd=BACKEND_DIRECTORY, stdout=subprocess.PIPE, text=True)
    with process.stdout:
        yield process, process.stdout.readline().split()[-1]
        if process.poll() is None:
            process.terminate()
            process.wait()


def score_new_session(base_url):
    path = f"/sessions/{create_id()}"
    with httpx.Client(base_url=base_url, timeout=30) as client:
        result = client.post("/dev/login", json={"email": "a@example.com", "proDays": 1}).json()
        client.headers["Authorization"] = f"Bearer {result['token']}"
        client.put(path, json=build_session())
        return wait_until(lambda: client.post(f"{path}/score").json()["inDepthScore"], 90)


def test_disposable_instance_scores_a_session(dev_server):
    _, base_url = dev_server

    assert score_new_session(base_url)["keyPoints"]


def test_sigterm_after_a_job_leaves_no_worker_or_database(dev_server):
    process, base_url = dev_server
    score_new_session(base_url)
    workers = process.children(recursive=True)
    database_url = process.children()[0].environ()["DATABASE_URL"]

    process.terminate()

    assert process.wait() == 0
    assert psutil.wait_procs(workers, timeout=10)[1] == []
    with pytest.raises(psycopg.OperationalError, match="does not exist"):
        psycopg.connect(database_url)
