from concurrent.futures import ThreadPoolExecutor

import pytest
import sqlalchemy as sa
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.api.factories import (
    UNTRANSCRIBED,
    build_keyword_score,
    build_session,
    build_wav,
    create_id,
    run_concurrently,
    wait_until,
)
from tests.api.storage import execute_sql, list_stored_files

SELECT_BLOCKED_QUERIES = """
    SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""
property_settings = hypothesis_settings(
    derandomize=True,
    max_examples=20,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def test_get_session_returns_what_was_saved(user):
    session_id = user.create_session()

    assert user.get_json(f"/sessions/{session_id}") == build_session(
        id=session_id, isPassed=False, hasRecording=False, scoreStatus=None, inDepthScore=None
    )


@pytest.mark.parametrize(("score", "is_passed"), [(59, False), (60, True)])
def test_session_passes_from_a_keyword_score_of_60(user, score, is_passed):
    session_id = user.create_session(keywordScore=build_keyword_score(score))

    assert user.get_json(f"/sessions/{session_id}")["isPassed"] is is_passed


def test_concurrent_duplicates_store_one_session(user):
    path = f"/sessions/{create_id()}"

    statuses = run_concurrently(lambda: user.put(path, json=build_session()).status_code, 8)

    assert set(statuses) == {204}
    assert len(user.get_changes()["sessions"]) == 1


@property_settings
@given(states=st.lists(st.sampled_from(["submitted", "scored", "failed"]), min_size=1, max_size=5))
def test_session_keeps_the_first_final_state_in_any_order_of_requests(user, states):
    path = f"/sessions/{create_id()}"

    for state in states:
        user.put(path, json=build_session(state=state))

    expected_state = next((state for state in states if state != "submitted"), "submitted")
    assert user.get_json(path)["state"] == expected_state


@property_settings
@given(text=st.text(max_size=50))
def test_any_text_is_stored_except_nul_characters(user, text):
    keyword_score = {"score": 0, "covered": [text], "missed": []}

    session_id = user.create_session(transcript=f"\0{text}", keywordScore=keyword_score)

    session = user.get_json(f"/sessions/{session_id}")
    assert session["transcript"] == text.replace("\0", "")
    assert session["keywordScore"] == keyword_score


def test_submitted_session_takes_its_transcript_and_score(user):
    path = f"/sessions/{user.create_session(**UNTRANSCRIBED)}"

    user.put(path, json=build_session(transcript="cells", keywordScore=build_keyword_score(80)))

    session = user.get_json(path)
    assert (session["transcript"], session["isPassed"]) == ("cells", True)


def test_late_duplicate_does_not_restore_a_deleted_session(user):
    session_id = user.create_session()
    user.delete("/me/history")

    response = user.put(f"/sessions/{session_id}", json=build_session())

    assert (response.status_code, response.json()["code"]) == (410, "deleted")


def test_deleted_session_is_reported_as_deleted(user):
    session_id = user.create_session()

    user.delete("/me/history")

    assert user.get(f"/sessions/{session_id}").status_code == 410


def test_duplicate_that_waits_behind_a_deletion_does_not_restore_the_session(user, worker):
    session_id = user.create_session()

    with ThreadPoolExecutor() as executor, worker.database.begin() as db:
        lock = sa.text("SELECT 1 FROM practice_sessions WHERE id = :id FOR UPDATE")
        db.execute(lock, {"id": session_id})
        executor.submit(user.delete, "/me/history")
        wait_until(lambda: len(execute_sql(worker, SELECT_BLOCKED_QUERIES)) == 1)
        duplicate = executor.submit(user.put, f"/sessions/{session_id}", json=build_session())
        wait_until(lambda: len(execute_sql(worker, SELECT_BLOCKED_QUERIES)) == 2)

    assert duplicate.result().status_code == 410


def test_recording_is_returned_unchanged(user):
    session_id = user.create_recorded_session()

    response = user.get(f"/sessions/{session_id}/recording")

    assert (response.content, response.headers["content-type"]) == (build_wav(), "audio/wav")


def test_recording_supports_range_requests(user):
    session_id = user.create_recorded_session()

    response = user.get(f"/sessions/{session_id}/recording", headers={"Range": "bytes=0-3"})

    assert (response.status_code, response.content) == (206, b"RIFF")


def test_invalid_recording_is_refused_and_keeps_the_stored_one(user, worker):
    path = f"/sessions/{user.create_recorded_session()}/recording"

    response = user.put(path, content=b"<html>")

    assert response.json()["code"] == "recording_unreadable"
    assert [file.read_bytes() for file in list_stored_files(worker, user)] == [build_wav()]
