"""Kills a process while it holds accepted work."""

import os
from concurrent.futures import ThreadPoolExecutor
from http.client import HTTPConnection

import httpx
import pytest

from saygist.services.worker.recovery import MAX_RUN_COUNT
from tests.api.factories import build_wav, wait_until
from tests.deployment.cluster import TIMEOUT_SECONDS, TRANSCRIPT


@pytest.fixture
def running_score(cluster, user):
    """Yields a session's path and its waiting request, with the job in the middle of its run."""
    path = f"/sessions/{user.create_recorded_session()}"
    cluster.transcription.pause()
    with ThreadPoolExecutor() as executor:
        request = executor.submit(user.post, f"{path}/score")
        assert cluster.transcription.is_called.wait(TIMEOUT_SECONDS)
        yield path, request


def assert_scored(cluster, user, path):
    cluster.wait_for_jobs()
    session = user.get_json(path)
    assert (session["scoreStatus"], session["transcript"]) == ("ready", TRANSCRIPT)
    assert user.get_changes()["sessions"][0]["inDepth"] is not None


def test_score_is_stored_after_the_api_is_killed_mid_job(cluster, user, running_score):
    path, request = running_score

    cluster.api.process.kill()
    cluster.restore()

    assert isinstance(request.exception(), httpx.TransportError)
    assert_scored(cluster, user, path)


def test_running_and_waiting_jobs_finish_after_the_worker_is_killed(cluster, user, running_score):
    path, _request = running_score
    import_id = user.upload_notes().json()["id"]

    cluster.worker.kill()
    cluster.restore()

    assert_scored(cluster, user, path)
    assert user.get_json(f"/imports/{import_id}")["status"] == "ready"


def test_job_that_kills_its_pool_process_each_time_fails_and_can_be_retried(
    cluster, user, running_score
):
    path, _request = running_score

    for _ in range(MAX_RUN_COUNT):
        assert cluster.transcription.is_called.wait(TIMEOUT_SECONDS)
        cluster.transcription.pause()
        for process in cluster.worker.list_processes()[1:]:
            process.kill()
    cluster.wait_for_jobs()
    status_before_retry = user.get_json(path)["scoreStatus"]
    cluster.restore()
    user.post(f"{path}/score")

    assert status_before_retry == "failed"
    assert_scored(cluster, user, path)


def test_score_is_stored_after_postgresql_is_cut_mid_job(cluster, user, running_score):
    path, request = running_score

    cluster.database_proxy.cut()
    cluster.transcription.resume()
    response = request.result()
    cluster.restore()

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
    assert_scored(cluster, user, path)


def test_running_and_waiting_jobs_finish_after_redis_restarts_empty(cluster, user, running_score):
    path, _request = running_score
    # The worker prefetches one message, so the others exist only in Redis.
    import_ids = [user.upload_notes().json()["id"] for _ in range(3)]

    cluster.redis.kill()
    cluster.restore()

    assert_scored(cluster, user, path)
    assert {summary["id"]: summary["status"] for summary in user.get_json("/imports")} == (
        dict.fromkeys(import_ids, "ready")
    )


def start_recording_upload(cluster, user, path):
    """Returns the connection, after half of the body has reached a staged file."""
    content = build_wav(seconds=10)
    headers = {"Authorization": f"Bearer {user.token}", "Content-Length": str(2 * len(content))}
    connection = HTTPConnection("127.0.0.1", cluster.api.port)
    connection.request("PUT", f"{path}/recording", content, headers)
    wait_until(lambda: cluster.list_files(user))
    return connection


def test_upload_that_the_client_abandons_leaves_no_file(cluster, user):
    path = f"/sessions/{user.create_session()}"

    start_recording_upload(cluster, user, path).close()

    wait_until(lambda: not cluster.list_files(user))
    assert user.get_json(path)["hasRecording"] is False


def test_upload_of_a_killed_api_is_swept_when_the_scheduler_starts(cluster, user):
    path = f"/sessions/{user.create_session()}"
    connection = start_recording_upload(cluster, user, path)

    cluster.api.process.kill()
    connection.close()
    cluster.scheduler.kill()
    [staged_path] = cluster.list_files(user)
    os.utime(staged_path.parent, (0, 0))
    cluster.restore()

    wait_until(lambda: not staged_path.parent.exists(), TIMEOUT_SECONDS)
    assert user.get_json(path)["hasRecording"] is False
