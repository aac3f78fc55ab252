from contextlib import contextmanager

import pytest

from tests.api.factories import wait_until


@contextmanager
def watch_job(user, kind, job_id, **overrides):
    with user.client.websocket_connect("/jobs/watch") as websocket:
        websocket.send_json({"token": user.token, "kind": kind, "id": job_id} | overrides)
        yield websocket


def test_first_message_is_ready_when_the_job_has_already_finished(user):
    with watch_job(user, "import", user.create_import()) as websocket:
        assert websocket.receive_json()["status"] == "ready"
        assert websocket.receive()["code"] == 1000


def test_progress_and_result_are_sent_as_they_change(user, engines):
    read_notes = engines.reader.read_notes.side_effect

    def read_notes_after_progress(files, on_progress):
        on_progress(1, 5)
        return read_notes(files, on_progress)

    engines.reader.read_notes.side_effect = read_notes_after_progress
    engines.pause()

    with watch_job(user, "import", user.upload_import().json()["id"]) as websocket:
        wait_until(lambda: websocket.receive_json()["finishedPageCount"] == 1)
        engines.resume()

        assert wait_until(lambda: websocket.receive_json()["proposal"])["title"] == "Notes"


def test_goal_that_finishes_after_its_request_is_reported(user, engines, create_client):
    engines.pause()
    goal = user.use_client(create_client(plan_job_wait_seconds=0.05)).create_goal()

    with watch_job(user, "goal", goal["id"]) as websocket:
        assert websocket.receive_json()["program"] is None
        engines.resume()

        assert wait_until(lambda: websocket.receive_json()["program"])["title"] == "Immunity"


def test_job_of_another_user_is_not_found(user, other_user):
    with watch_job(user, "import", other_user.create_import()) as websocket:
        assert websocket.receive_json()["code"] == "not_found"
        assert websocket.receive()["code"] == 4404


@pytest.mark.parametrize(
    ("overrides", "expected_close_code"), [({"token": "wrong"}, 4401), ({"id": "wrong"}, 4422)]
)
def test_invalid_first_message_closes_the_socket(user, overrides, expected_close_code):
    with watch_job(user, "goal", user.create_goal()["id"], **overrides) as websocket:
        assert set(websocket.receive_json()) == {"code", "message"}
        assert websocket.receive()["code"] == expected_close_code
