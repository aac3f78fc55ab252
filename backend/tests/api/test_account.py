import io
import json
import zipfile

import pytest
from fastapi.testclient import TestClient

from saygist.main import create_app
from saygist.services.context import ApiServices
from saygist.services.purchases import RejectingPurchaseVerifier
from tests.api.api_user import request_code
from tests.api.factories import (
    PDF_BYTES,
    build_attempt,
    build_session,
    build_wav,
    create_id,
    wait_until,
)
from tests.api.storage import (
    execute_sql,
    list_stored_files,
    list_tables_containing,
    wait_for_idle_worker,
)


def test_update_me_changes_only_the_given_fields(user):
    user.patch("/me", json={"timezone": "Asia/Calcutta", "remindersOn": False})

    me = user.get_json("/me")
    assert (me["timezone"], me["remindersOn"], me["reminderTime"]) == (
        "Asia/Calcutta",
        False,
        "19:00",
    )


@pytest.mark.parametrize("body", [{"timezone": "Mars/Olympus"}, {"reminderTime": "24:00"}])
def test_update_me_rejects_an_invalid_value(user, body):
    assert user.patch("/me", json=body).status_code == 422


def test_skipped_dates_of_two_devices_are_merged(user):
    user.patch("/me", json={"skippedDates": ["2027-03-01"]})

    me = user.patch("/me", json={"skippedDates": ["2027-01-01"]}).json()

    assert me["skippedDates"] == ["2027-01-01", "2027-03-01"]


def test_update_me_cannot_grant_pro(user):
    body = {"isPro": True, "proExpiresAt": "2999-01-01T00:00:00Z"}

    assert user.patch("/me", json=body).json()["isPro"] is False


def test_verified_purchase_grants_pro(user):
    assert user.buy_pro()["isPro"] is True


def test_older_receipt_does_not_shorten_pro(pro_user):
    assert pro_user.buy_pro("2020-01-01T00:00:00Z")["isPro"] is True


def test_production_verifier_rejects_a_fake_receipt(settings, user):
    services = ApiServices(RejectingPurchaseVerifier(), is_transcription_available=False)
    body = {"receipt": "fake-receipt:monthly:2999-01-01T00:00:00Z"}

    with TestClient(create_app(settings, services)) as client:
        response = user.use_client(client).post("/billing/purchases", json=body)

    assert response.json()["code"] == "invalid_receipt"


def test_deleting_the_history_removes_sessions_and_recordings_only(user, worker):
    session_id = user.create_recorded_session()
    user.create_program()

    user.delete("/me/history")

    changes = user.get_changes()
    assert changes["deletions"] == [{"kind": "session", "id": session_id}]
    assert (changes["sessions"], len(changes["programs"])) == ([], 1)
    assert list_stored_files(worker, user) == []


def test_deleting_the_history_keeps_the_sessions_of_another_user(user, other_user):
    session_id = other_user.create_session()

    user.delete("/me/history").raise_for_status()

    assert other_user.get(f"/sessions/{session_id}").status_code == 200


def test_deleting_the_history_clears_the_skipped_dates(user):
    user.patch("/me", json={"skippedDates": ["2027-03-01"]}).raise_for_status()

    user.delete("/me/history")

    assert user.get_json("/me")["skippedDates"] == []


def test_export_contains_the_data_and_files_of_the_user_alone(user, other_user):
    other_user.create_recorded_session()
    session_id = user.create_recorded_session()
    import_id = user.create_import()
    user.accept_import(import_id)

    archive = zipfile.ZipFile(io.BytesIO(user.get("/me/export").content))

    assert json.loads(archive.read("account.json")) == user.get_json("/me")
    assert json.loads(archive.read("sessions.json")) == [user.get_json(f"/sessions/{session_id}")]
    assert json.loads(archive.read("tests.json")) == user.get_changes()["tests"]
    assert {name: archive.read(name) for name in archive.namelist() if "/" in name} == {
        f"recordings/2027-01-11-{session_id}.wav": build_wav(),
        f"imports/{import_id}/1.pdf": PDF_BYTES,
    }


def test_deleting_the_account_leaves_no_row_or_file_while_a_job_runs(
    pro_user, inbox, worker, engines
):
    user = pro_user
    session_id = user.create_recorded_session()
    user.post(f"/sessions/{session_id}/transcription")
    user.post(f"/sessions/{session_id}/score")
    user.create_program(steps=user.create_goal()["program"]["steps"])
    user.put(f"/tests/{user.create_test()}/attempts/{create_id()}", json=build_attempt())
    user.delete(f"/programs/{user.create_program()}")
    request_code(user.client, inbox, user.email)
    execute_sql(
        worker, "INSERT INTO identities VALUES ('issuer', :id, :user)", id="1", user=user.id
    )
    engines.pause()
    user.upload_import()
    wait_until(lambda: engines.reader.read_notes.call_count == 2)
    assert len(list_tables_containing(worker, user.id)) == 12

    user.delete("/me").raise_for_status()
    engines.resume()
    wait_for_idle_worker()

    assert list_tables_containing(worker, user.id) == []
    assert list_tables_containing(worker, user.email) == []
    assert not worker.files.get_user_directory(user.id).exists()


def test_token_of_a_deleted_account_is_refused(user):
    user.delete("/me")

    assert user.get("/me").status_code == 401
    assert user.put(f"/sessions/{create_id()}", json=build_session()).status_code == 401
    assert user.get(f"/sessions/{create_id()}").status_code == 401
    assert user.post("/goals", json={"id": create_id(), "text": "tides"}).status_code == 401
