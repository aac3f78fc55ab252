from concurrent.futures import ThreadPoolExecutor

import pytest

from saygist.analysis.errors import AnalysisError
from tests.api.factories import (
    UNTRANSCRIBED,
    build_keyword_score,
    run_concurrently,
    wait_until,
)
from tests.api.storage import execute_sql
from tests.api.stub_engines import build_score


def score_session(user, session_id):
    return user.post(f"/sessions/{session_id}/score")


def expire_pro(worker, user):
    execute_sql(worker, "UPDATE users SET pro_expires_at = '2020-01-01' WHERE id = :id", id=user.id)


def test_pro_user_gets_the_in_depth_score(pro_user):
    session = score_session(pro_user, pro_user.create_session()).json()

    assert session["scoreStatus"] == "ready"
    assert session["inDepthScore"] == build_score().model_dump(mode="json")


def test_scorer_receives_the_rubric_and_the_measured_delivery(pro_user, engines):
    score_session(pro_user, pro_user.create_session(durationSec=42, longPauseCount=3))

    topic, explanation = engines.scorer.score_explanation.call_args.args
    assert topic.rubric.key_points
    assert (explanation.duration_sec, explanation.long_pause_count) == (42, 3)


def test_score_reaches_other_devices(pro_user):
    session_id = pro_user.create_session()
    cursor = pro_user.get_changes()["cursor"]

    score_session(pro_user, session_id)

    assert pro_user.get_changes(cursor)["sessions"][0]["inDepth"]["overall"] == 80


def test_free_user_is_refused(user):
    response = score_session(user, user.create_session())

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_user_is_refused_after_pro_expires(pro_user, worker):
    expire_pro(worker, pro_user)

    assert score_session(pro_user, pro_user.create_session()).status_code == 403


def test_earlier_score_stays_readable_after_pro_expires(pro_user, worker):
    session_id = pro_user.create_session()
    score_session(pro_user, session_id)

    expire_pro(worker, pro_user)

    assert pro_user.get_json(f"/sessions/{session_id}")["inDepthScore"]["overall"] == 80


@pytest.mark.parametrize(("overall", "is_passed"), [(59, False), (60, True)])
def test_session_passes_from_an_in_depth_score_of_60(pro_user, engines, overall, is_passed):
    score = build_score().model_copy(update={"overall": overall})
    engines.scorer.score_explanation.side_effect = [score]

    assert score_session(pro_user, pro_user.create_session()).json()["isPassed"] is is_passed


def test_passed_session_stays_passed_after_a_low_in_depth_score(pro_user, engines):
    engines.scorer.score_explanation.side_effect = [build_score(2)]
    session_id = pro_user.create_session(keywordScore=build_keyword_score(70))

    assert score_session(pro_user, session_id).json()["isPassed"] is True


def test_concurrent_requests_score_once(pro_user, engines):
    session_id = pro_user.create_session()

    responses = run_concurrently(lambda: score_session(pro_user, session_id), 6)

    assert {response.json()["scoreStatus"] for response in responses} == {"ready"}
    assert engines.scorer.score_explanation.call_count == 1


@pytest.mark.parametrize("error", [AnalysisError("model_timeout", "Too slow."), KeyError("bug")])
def test_failed_score_is_retried_by_the_next_request(pro_user, engines, error):
    engines.scorer.score_explanation.side_effect = [error, build_score()]
    session_id = pro_user.create_session()

    statuses = [score_session(pro_user, session_id).json()["scoreStatus"] for _ in range(2)]

    assert statuses == ["failed", "ready"]


def test_slow_score_returns_as_pending_and_is_stored_later(pro_user, engines, create_client):
    user = pro_user.use_client(create_client(session_job_wait_seconds=0.05))
    session_id = user.create_session()
    engines.pause()

    session = score_session(user, session_id).json()
    engines.resume()

    assert session["scoreStatus"] in ("queued", "running")
    assert wait_until(lambda: user.get_json(f"/sessions/{session_id}")["inDepthScore"])


def test_waiting_requests_hold_no_database_connection(pro_user, engines, create_client):
    user = pro_user.use_client(create_client(database_pool_size=2))
    session_ids = [user.create_session() for _ in range(20)]
    engines.pause()

    with ThreadPoolExecutor(20) as executor:
        requests = [executor.submit(score_session, user, session_id) for session_id in session_ids]
        for path in (f"/sessions/{session_id}" for session_id in session_ids):
            wait_until(lambda path=path: user.get_json(path)["scoreStatus"])
        status_while_waiting = user.get("/me").status_code
        engines.resume()

    assert status_while_waiting == 200
    assert {request.result().json()["scoreStatus"] for request in requests} == {"ready"}


def test_audio_is_scored_when_there_is_no_transcript(pro_user):
    session = score_session(pro_user, pro_user.create_recorded_session()).json()

    assert (session["transcript"], session["scoreStatus"]) == ("cells divide", "ready")


def test_audio_without_words_gets_no_score(pro_user, engines):
    engines.transcriber.transcribe_recording.side_effect = [""]

    session = score_session(pro_user, pro_user.create_recorded_session()).json()

    assert (session["scoreStatus"], session["inDepthScore"]) == ("failed", None)


def test_session_without_transcript_or_audio_cannot_be_scored(pro_user):
    response = score_session(pro_user, pro_user.create_session(**UNTRANSCRIBED))

    assert response.json()["code"] == "recording_missing"


def test_user_topic_is_scored_against_its_own_summary(pro_user, engines):
    [topic] = pro_user.accept_import(pro_user.create_import("topic"))["topics"]

    score_session(pro_user, pro_user.create_session(topicId=topic["id"]))

    scored_topic = engines.scorer.score_explanation.call_args.args[0]
    assert scored_topic.reference_summary == topic["referenceSummary"]


def test_topic_of_another_user_cannot_be_scored(pro_user, other_user):
    [topic] = other_user.accept_import(other_user.create_import("topic"))["topics"]

    response = score_session(pro_user, pro_user.create_session(topicId=topic["id"]))

    assert response.json()["scoreStatus"] == "failed"
