"""A request during an outage is refused as unavailable, and succeeds when it is repeated later."""

import resource
import signal
from contextlib import contextmanager

import pytest

from tests.api.api_user import request_code, verify_code
from tests.api.factories import PDF_BYTES, build_session, build_wav, create_email, create_id

FILE_SIZE_LIMIT_BYTES = 1_000_000


def assert_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_session_refused_without_postgresql_is_stored_once_afterwards(cluster, user):
    path = f"/sessions/{create_id()}"

    cluster.database_proxy.cut()
    response = user.put(path, json=build_session())
    cluster.restore()
    user.put(path, json=build_session()).raise_for_status()

    assert_unavailable(response)
    assert len(user.get_changes()["sessions"]) == 1


def test_import_refused_without_redis_stores_nothing(cluster, user):
    cluster.redis.kill()

    response = user.upload_import()

    assert_unavailable(response)
    assert (user.get_json("/imports"), cluster.list_files(user)) == ([], [])


def test_goal_refused_by_an_unresponsive_redis_is_planned_afterwards(cluster, user):
    body = {"id": create_id(), "text": "how vaccines work"}
    [redis] = cluster.redis.list_processes()

    redis.send_signal(signal.SIGSTOP)
    try:
        response = user.post("/goals", json=body)
    finally:
        redis.send_signal(signal.SIGCONT)
    user.post("/goals", json=body).raise_for_status()
    cluster.wait_for_jobs()

    assert_unavailable(response)
    assert user.get_json(f"/goals/{body['id']}")["status"] == "ready"


def test_earlier_code_stays_valid_while_smtp_is_down(cluster):
    email = create_email()
    code = request_code(cluster.client, cluster.deployment.inbox, email)

    cluster.stop_smtp()
    response = cluster.client.post("/auth/code", json={"email": email})

    assert_unavailable(response)
    assert "couldn’t send the email" in response.json()["message"]
    assert verify_code(cluster.client, email, code).status_code == 200


def test_requests_while_smtp_is_down_do_not_count_toward_the_limit_of_the_address(cluster):
    def request_codes():
        return [cluster.client.post("/auth/code", json=body).status_code for _ in range(3)]

    body = {"email": create_email()}
    cluster.stop_smtp()
    statuses_during_outage = request_codes()
    cluster.restore()

    assert statuses_during_outage == [503, 503, 503]
    assert request_codes() == [204, 204, 429]


@contextmanager
def replace_directory_with_file(cluster):
    """Unlike a permission change, this also stops root."""
    directory = cluster.deployment.file_directory
    moved_directory = directory.rename(directory.with_suffix(".moved"))
    directory.touch()
    try:
        yield
    finally:
        directory.unlink()
        moved_directory.rename(directory)


@contextmanager
def limit_file_size(cluster):
    """Fails a write in the middle of a file, as a full disk does."""
    [process] = cluster.api.process.list_processes()
    soft_limit, hard_limit = process.rlimit(resource.RLIMIT_FSIZE)
    process.rlimit(resource.RLIMIT_FSIZE, (FILE_SIZE_LIMIT_BYTES, hard_limit))
    try:
        yield
    finally:
        process.rlimit(resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


STORAGE_FAULTS = [
    replace_directory_with_file,
    pytest.param(
        limit_file_size,
        marks=pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="Needs Linux"),
    ),
]


@pytest.mark.parametrize("break_storage", STORAGE_FAULTS)
def test_recording_that_cannot_be_written_keeps_the_stored_one(cluster, user, break_storage):
    path = f"/sessions/{user.create_recorded_session()}/recording"

    with break_storage(cluster):
        response = user.put(path, content=build_wav(seconds=60))

    assert_unavailable(response)
    assert user.get(path).content == build_wav()
    assert len(cluster.list_files(user)) == 1


@pytest.mark.parametrize("break_storage", STORAGE_FAULTS)
def test_import_that_cannot_be_written_stores_nothing(cluster, user, break_storage):
    with break_storage(cluster):
        response = user.upload_import([PDF_BYTES.ljust(2 * FILE_SIZE_LIMIT_BYTES)])

    assert_unavailable(response)
    assert (user.get_json("/imports"), cluster.list_files(user)) == ([], [])
