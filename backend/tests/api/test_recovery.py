import io
import os
from zipfile import ZipFile

from celery.exceptions import SoftTimeLimitExceeded

from saygist.schemas.jobs import JobKind
from saygist.services.job_queue import RUN_JOB_TASK_NAME, JobQueue
from saygist.services.worker.recovery import MAX_RUN_COUNT, recover_stale_jobs
from saygist.services.worker.sweep import sweep_orphans
from tests.api.api_user import request_code, verify_code
from tests.api.factories import create_email, create_id, wait_until
from tests.api.storage import execute_sql, list_stored_files, wait_for_idle_worker


def make_import_stale(worker, import_id, job_status, run_count):
    statement = """
        UPDATE imports SET job_status = :job_status, run_count = :run_count,
            heartbeat_at = now() - interval '1 hour'
        WHERE id = :id
    """
    execute_sql(worker, statement, id=import_id, job_status=job_status, run_count=run_count)


def create_file(path):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"orphan")
    return path


def make_files_old(directory):
    for path in directory.rglob("*"):
        os.utime(path, (0, 0))


def test_duplicate_message_does_not_run_a_job_again(user, worker, engines):
    goal_id = user.create_goal()["id"]

    worker.job_queue.celery.tasks[RUN_JOB_TASK_NAME](JobKind.GOAL, goal_id)

    assert engines.planner.plan_goal.call_count == 1


def test_job_whose_message_was_lost_is_sent_again(user, worker):
    import_id = user.create_import()
    make_import_stale(worker, import_id, "queued", run_count=0)

    recover_stale_jobs(worker)

    assert user.wait_for_import(import_id)["status"] == "ready"


def test_job_whose_worker_died_is_run_again(user, worker):
    import_id = user.create_import()
    make_import_stale(worker, import_id, "running", run_count=1)

    recover_stale_jobs(worker)

    assert user.wait_for_import(import_id)["status"] == "ready"


def test_job_with_a_recent_heartbeat_keeps_its_run(user, worker, engines):
    engines.pause()
    import_id = user.upload_import().json()["id"]
    wait_until(lambda: engines.reader.read_notes.called)

    recover_stale_jobs(worker)
    engines.resume()
    user.wait_for_import(import_id)

    assert engines.reader.read_notes.call_count == 1


def test_finished_job_is_not_recovered(user, worker):
    import_id = user.create_import()
    make_import_stale(worker, import_id, "ready", run_count=MAX_RUN_COUNT)

    recover_stale_jobs(worker)

    assert user.get_json(f"/imports/{import_id}")["status"] == "ready"


def test_job_that_repeatedly_loses_its_worker_fails(user, worker):
    import_id = user.create_import()
    make_import_stale(worker, import_id, "running", run_count=MAX_RUN_COUNT)

    recover_stale_jobs(worker)

    assert user.get_json(f"/imports/{import_id}")["error"]["code"] == "interrupted"


def test_replaced_run_cannot_write_its_result(user, worker, engines):
    engines.pause()
    import_id = user.upload_import().json()["id"]
    wait_until(lambda: engines.reader.read_notes.called)
    make_import_stale(worker, import_id, "running", run_count=1)

    recover_stale_jobs(worker)
    wait_until(lambda: engines.reader.read_notes.call_count == 2)
    engines.resume()
    wait_for_idle_worker()

    assert engines.analyzer.analyze_notes.call_count == 1


def test_replaced_score_run_cannot_write_to_its_session(pro_user, worker, engines, create_client):
    user = pro_user.use_client(create_client(session_job_wait_seconds=0.05))
    session_id = user.create_session()
    engines.pause()
    user.post(f"/sessions/{session_id}/score")
    wait_until(lambda: engines.scorer.score_explanation.called)

    statement = "UPDATE score_jobs SET job_status = 'failed', run_id = NULL WHERE id = :id"
    execute_sql(worker, statement, id=session_id)
    engines.resume()
    wait_for_idle_worker()

    session = user.get_json(f"/sessions/{session_id}")
    assert (session["scoreStatus"], session["inDepthScore"]) == ("failed", None)


def test_running_job_renews_its_heartbeat(user, worker, engines, monkeypatch):
    monkeypatch.setattr(worker.settings, "job_stale_seconds", 0.1)
    engines.pause()
    import_id = user.upload_import().json()["id"]
    wait_until(lambda: engines.reader.read_notes.called)

    make_import_stale(worker, import_id, "running", run_count=1)

    query = "SELECT 1 FROM imports WHERE id = :id AND heartbeat_at > now() - interval '1 minute'"
    assert wait_until(lambda: execute_sql(worker, query, id=import_id))


def test_job_past_its_time_limit_fails_with_a_timeout(user, engines):
    engines.reader.read_notes.side_effect = SoftTimeLimitExceeded

    assert user.get_json(f"/imports/{user.create_import()}")["error"]["code"] == "timeout"


def test_sweep_removes_only_files_without_a_row(user, worker, settings):
    user.create_recorded_session()
    user.create_import()
    referenced_files = set(list_stored_files(worker, user))
    create_file(worker.files.get_recording_path(user.id, create_id()))
    create_file(worker.files.get_import_path(user.id, create_id(), 0))
    create_file(worker.files.staging_directory / create_id() / "0")
    file_of_deleted_user = create_file(worker.files.get_recording_path(create_id(), create_id()))
    make_files_old(settings.file_directory)

    sweep_orphans(worker)

    assert set(list_stored_files(worker, user)) == referenced_files
    assert not file_of_deleted_user.exists()


def test_sweep_keeps_a_file_whose_row_may_not_have_committed_yet(user, worker):
    path = create_file(worker.files.get_recording_path(user.id, create_id()))

    sweep_orphans(worker)

    assert path.exists()


def test_sweep_keeps_a_valid_sign_in_code(client, inbox, worker):
    email = create_email()
    code = request_code(client, inbox, email)

    sweep_orphans(worker)

    assert verify_code(client, email, code).status_code == 200


def test_job_that_waits_in_a_backlog_is_not_sent_again(user, worker, monkeypatch):
    import_id = user.create_import()
    make_import_stale(worker, import_id, "queued", run_count=0)
    unconsumed_prefix = f"{worker.settings.redis_key_prefix}:backlog"
    job_queue = JobQueue(worker.settings.model_copy(update={"redis_key_prefix": unconsumed_prefix}))
    monkeypatch.setattr(worker, "job_queue", job_queue)
    job_queue.send_job(JobKind.IMPORT, import_id)

    recover_stale_jobs(worker)

    assert job_queue.count_messages(JobKind.IMPORT) == 1


def test_file_missing_after_a_restore_is_not_found(user, worker):
    session_id = user.create_recorded_session()
    worker.files.get_recording_path(user.id, session_id).unlink()

    assert user.get(f"/sessions/{session_id}/recording").status_code == 404


def test_export_lists_a_file_missing_after_a_restore(user, worker):
    session_id = user.create_recorded_session()
    worker.files.get_recording_path(user.id, session_id).unlink()

    with ZipFile(io.BytesIO(user.get("/me/export").content)) as archive:
        assert session_id in archive.read("missing-files.txt").decode()
