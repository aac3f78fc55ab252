import pytest

from dev.infrastructure import find_free_port
from tests.api.factories import build_session, build_wav, create_id


@pytest.fixture
def user_without_redis(user, create_client):
    return user.use_client(create_client(redis_url=f"redis://127.0.0.1:{find_free_port()}"))


def test_readiness_succeeds_with_every_dependency(client):
    assert client.get("/health/ready").status_code == 204


def test_readiness_fails_without_redis(user_without_redis):
    assert user_without_redis.get("/health/ready").status_code == 503


def test_liveness_succeeds_without_redis(user_without_redis):
    assert user_without_redis.get("/health/live").status_code == 204


def test_job_is_refused_as_unavailable_without_redis(user_without_redis):
    response = user_without_redis.post("/goals", json={"id": create_id(), "text": "how tides work"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_job_refused_without_redis_starts_on_the_next_request(user, user_without_redis):
    body = {"id": create_id(), "text": "how tides work"}
    user_without_redis.post("/goals", json=body)

    assert user.post("/goals", json=body).json()["status"] == "ready"


def test_session_is_saved_without_redis(user_without_redis):
    session_id = user_without_redis.create_session()

    assert user_without_redis.get_changes()["sessions"][0]["id"] == session_id


def test_session_is_refused_as_unavailable_without_postgresql(user, create_client):
    client = create_client(database_url=f"postgresql://127.0.0.1:{find_free_port()}/saygist")

    response = user.use_client(client).put(f"/sessions/{create_id()}", json=build_session())

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_recording_is_refused_as_unavailable_with_an_unwritable_directory(
    user, create_client, tmp_path
):
    (tmp_path / "file").touch()
    client = create_client(file_directory=tmp_path / "file" / "directory")
    path = f"/sessions/{user.create_session()}"

    response = user.use_client(client).put(f"{path}/recording", content=build_wav())

    assert response.status_code == 503
    assert user.get_json(path)["hasRecording"] is False
