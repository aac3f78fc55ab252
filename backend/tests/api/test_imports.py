import pytest

from saygist.analysis.errors import AnalysisError
from saygist.analysis.imports.contracts import ExtractedNotes
from tests.api.factories import JPEG_BYTES, PDF_BYTES, create_id, run_concurrently, wait_until
from tests.api.storage import list_stored_files, list_tables_containing, wait_for_idle_worker

UNREADABLE_ERROR = AnalysisError("unreadable_pages", "We couldn’t read page 2.")


def test_uploaded_pdf_is_analyzed(user):
    result = user.get_json(f"/imports/{user.create_import()}")

    assert (result["kind"], result["status"], result["pageCount"]) == ("pdf", "ready", 2)
    assert result["classification"] == result["proposal"]["classification"] == "test"
    assert result["extractedText"] == "chat\tcat"


def test_worker_receives_identical_photos_with_their_device_text(user, engines):
    photos = [JPEG_BYTES + b"1", JPEG_BYTES + b"2"]

    user.wait_for_import(user.upload_import(photos, deviceTexts=["", "犬 dog"]).json()["id"])

    files = engines.reader.read_notes.call_args.args[0]
    assert [file.path.read_bytes() for file in files] == photos
    assert [file.device_text for file in files] == [None, "犬 dog"]


def test_owner_can_download_a_file(user):
    response = user.get(f"/imports/{user.create_import()}/files/0")

    assert (response.content, response.headers["content-type"]) == (PDF_BYTES, "application/pdf")


def test_imports_of_another_user_are_not_listed(user, other_user):
    other_user.create_import()

    assert user.get_json("/imports") == []


def test_repeated_upload_stores_one_import(user, worker):
    import_id = create_id()

    run_concurrently(lambda: user.upload_import(id=import_id).raise_for_status(), 4)
    user.wait_for_import(import_id)

    assert [summary["id"] for summary in user.get_json("/imports")] == [import_id]
    assert len(list_stored_files(worker, user)) == 1


@pytest.mark.parametrize(
    "contents", [[], [JPEG_BYTES] * 21, [PDF_BYTES, JPEG_BYTES]], ids=["none", "21", "mixed"]
)
def test_invalid_set_of_files_is_refused_and_not_stored(user, worker, contents):
    assert user.upload_import(contents).status_code == 422
    assert list_stored_files(worker, user) == []


def test_failed_import_names_the_cause(user, engines):
    engines.reader.read_notes.side_effect = UNREADABLE_ERROR

    result = user.get_json(f"/imports/{user.create_import()}")

    assert (result["status"], result["error"]["message"]) == ("failed", UNREADABLE_ERROR.message)


def test_failed_import_can_be_retried(user, engines):
    engines.reader.read_notes.side_effect = [UNREADABLE_ERROR, ExtractedNotes("text", 1, [])]
    import_id = user.create_import()

    user.post(f"/imports/{import_id}/retry")

    assert user.wait_for_import(import_id)["status"] == "ready"


def test_retry_does_not_restart_a_finished_import(user):
    assert user.post(f"/imports/{user.create_import()}/retry").json()["status"] == "ready"


def test_failed_import_cannot_be_accepted(user, engines):
    engines.reader.read_notes.side_effect = UNREADABLE_ERROR

    assert user.post(f"/imports/{user.create_import()}/accept", json={}).status_code == 409


def test_rebuild_uses_the_corrected_text_without_reading_the_pages_again(user, engines):
    body = {"classification": "topic", "text": "corrected"}

    result = user.post(f"/imports/{user.create_import()}/rebuild", json=body).json()

    assert (result["classification"], result["extractedText"]) == ("topic", "corrected")
    assert engines.analyzer.analyze_notes.call_args.args == ("corrected", "topic")
    assert engines.reader.read_notes.call_count == 1


def test_failed_rebuild_keeps_the_previous_proposal(user, engines):
    import_id = user.create_import()
    engines.analyzer.analyze_notes.side_effect = AnalysisError("too_short", "Too short.")

    result = user.post(f"/imports/{import_id}/rebuild", json={"classification": "program"}).json()

    assert result["status"] == "failed"
    assert user.accept_import(import_id)["test"]["title"] == "Notes"


def test_accepted_import_cannot_be_rebuilt(user):
    import_id = user.create_import()
    user.accept_import(import_id)

    response = user.post(f"/imports/{import_id}/rebuild", json={"classification": "topic"})

    assert response.status_code == 409


def test_accepted_test_has_the_edited_title_and_items(user):
    items = [{"q": "chien", "a": "dog"}]

    user.accept_import(user.create_import(), title="French", items=items)

    [test] = user.get_changes()["tests"]
    assert (test["title"], test["items"]) == ("French", items)


def test_accepted_program_has_the_edited_steps_as_topics(user):
    steps = [{"topicIndex": 1, "title": "Renamed"}]

    user.accept_import(user.create_import("program"), steps=steps)

    changes = user.get_changes()
    [topic] = changes["topics"]
    assert changes["programs"][0]["steps"] == [{"topicId": topic["id"], "title": "Renamed"}]
    assert (topic["referenceSummary"], topic["isStandalone"]) == ("A summary of Tissues.", False)


def test_step_outside_the_proposal_is_refused(user):
    body = {"steps": [{"topicIndex": 2, "title": "Absent"}]}

    response = user.post(f"/imports/{user.create_import('program')}/accept", json=body)

    assert response.status_code == 422


def test_concurrent_requests_accept_an_import_once(user):
    import_id = user.create_import()

    results = run_concurrently(lambda: user.accept_import(import_id), 8)

    assert [result["test"] for result in results] == user.get_changes()["tests"] * 8


def test_deleting_an_import_removes_its_files_text_and_test(user, worker):
    import_id = user.create_import()
    test_id = user.accept_import(import_id)["test"]["id"]

    user.delete(f"/imports/{import_id}")

    assert list_stored_files(worker, user) == []
    assert list_tables_containing(worker, import_id) == ["deletions"]
    assert {"kind": "test", "id": test_id} in user.get_changes()["deletions"]


@pytest.mark.parametrize(
    ("query", "expected_counts"), [("", (1, 2)), ("includeAccepted=true", (0, 0))]
)
def test_accepted_program_is_deleted_only_on_request(user, query, expected_counts):
    import_id = user.create_import("program")
    user.accept_import(import_id)

    user.delete(f"/imports/{import_id}?{query}")

    changes = user.get_changes()
    assert (len(changes["programs"]), len(changes["topics"])) == expected_counts


def test_late_upload_does_not_restore_a_cancelled_import(user, worker):
    import_id = create_id()
    user.delete(f"/imports/{import_id}")

    assert user.upload_import(id=import_id).status_code == 410
    assert list_stored_files(worker, user) == []


def test_deletion_cancels_the_running_job(user, worker, engines):
    engines.pause()
    import_id = user.upload_import().json()["id"]
    wait_until(lambda: engines.reader.read_notes.called)

    user.delete(f"/imports/{import_id}")
    engines.resume()
    wait_for_idle_worker()

    assert not engines.analyzer.analyze_notes.called
    assert list_tables_containing(worker, import_id) == ["deletions"]
