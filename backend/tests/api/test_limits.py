import json

import httpx
import pytest
import uvicorn
from fastapi.testclient import TestClient

from saygist.analysis.imports.contracts import MAX_FILE_BYTES
from saygist.routes.middleware import MAX_JSON_BYTES
from saygist.schemas.sessions import MAX_RECORDING_BYTES, MAX_TRANSCRIPT_LENGTH
from tests.api.api_user import verify_code
from tests.api.factories import PDF_BYTES, build_session, build_wav, create_email, create_id
from tests.api.storage import list_stored_files


def request_code_status(client, email=None, headers=None):
    body = {"email": email or create_email()}
    return client.post("/auth/code", json=body, headers=headers).status_code


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 204), (1, 413)])
def test_chunked_recording_is_limited_to_the_byte(user, worker, excess_bytes, expected_status):
    chunks = iter([build_wav().ljust(MAX_RECORDING_BYTES + excess_bytes)])

    response = user.put(f"/sessions/{user.create_session()}/recording", content=chunks)

    assert response.status_code == expected_status
    assert len(list_stored_files(worker, user)) == 1 - excess_bytes


def test_chunked_pdf_one_byte_over_the_limit_is_refused_and_not_stored(user, worker):
    files = {"files": PDF_BYTES.ljust(MAX_FILE_BYTES + 1)}
    form = httpx.Request("POST", "http://testserver", data={"id": create_id()}, files=files)
    headers = {"Content-Type": form.headers["Content-Type"]}

    response = user.post("/imports", content=iter([form.read()]), headers=headers)

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]
    assert (user.get_json("/imports"), list_stored_files(worker, user)) == ([], [])


def test_json_body_over_the_limit_is_refused(client):
    response = client.post("/auth/code", json={"email": "x" * MAX_JSON_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_edited_import_may_exceed_the_json_limit(user):
    items = [{"q": "x" * 200, "a": "y" * 200}] * (MAX_JSON_BYTES // 400 + 1)

    response = user.post(f"/imports/{user.create_import()}/accept", json={"items": items})

    assert response.status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"transcript": "x" * (MAX_TRANSCRIPT_LENGTH + 1)},
        {"transcript": "\ud800"},
        {"studySeconds": 2**31},
        {"durationSec": float("nan")},
        {"submittedAt": "0001-01-01T00:00:00+14:00"},
        {"submittedAt": "2027-01-11T18:00:00"},
        {"keywordScore": {"score": 50, "covered": ["x"] * 101, "missed": []}},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_session_field_outside_its_limits_is_refused(user, fields):
    content = json.dumps(build_session(**fields))
    headers = {"Content-Type": "application/json"}

    response = user.put(f"/sessions/{create_id()}", content=content, headers=headers)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


@pytest.mark.parametrize("setting_name", ["hourly_codes_per_email", "daily_codes_per_email"])
def test_codes_per_address_are_limited_across_api_instances(create_client, setting_name):
    email = create_email()
    clients = [create_client(create_id(), **{setting_name: 2}) for _ in range(2)]

    statuses = [request_code_status(client, email) for client in clients * 2]

    assert statuses == [204, 204, 429, 429]


def test_sign_in_attempts_per_client_are_limited(create_client):
    client = create_client(create_id(), hourly_sign_ins_per_client=2)

    statuses = [verify_code(client, create_email(), "000000").status_code for _ in range(3)]

    assert statuses == [401, 401, 429]


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_statuses"),
    [("127.0.0.2", [204, 429, 204]), ("127.0.0.1", [204, 429, 429])],
    ids=["trusted", "untrusted"],
)
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    create_client, trusted_proxy, expected_statuses
):
    client = create_client("127.0.0.2", hourly_codes_per_client=1)
    config = uvicorn.Config(client.app, forwarded_allow_ips=trusted_proxy, log_config=None)
    config.load()
    proxied_client = TestClient(config.loaded_app, client=("127.0.0.2", 1))
    proxied_client.portal = client.portal

    statuses = [
        request_code_status(proxied_client, headers={"X-Forwarded-For": address})
        for address in ("127.0.1.1", "127.0.1.1", "127.0.1.2")
    ]

    assert statuses == expected_statuses


def test_goal_over_the_quota_is_refused(user, create_client):
    limited_user = user.use_client(create_client(daily_goal_quota=1))
    limited_user.create_goal()

    response = limited_user.post("/goals", json={"id": create_id(), "text": "how tides work"})

    assert (response.status_code, response.json()["code"]) == (429, "quota_exceeded")


def test_repeated_request_consumes_no_quota(user, create_client):
    limited_user = user.use_client(create_client(daily_goal_quota=1))
    goal = limited_user.create_goal()

    assert limited_user.create_goal(goal["id"]) == goal


def test_each_user_has_a_separate_quota(user, other_user, create_client):
    client = create_client(daily_goal_quota=1)
    user.use_client(client).create_goal()

    assert other_user.use_client(client).create_goal()["status"] == "ready"


@pytest.mark.parametrize("job_kind", ["score", "transcription"])
def test_session_job_over_the_quota_is_refused(pro_user, create_client, job_kind):
    paths = [f"/sessions/{pro_user.create_recorded_session()}/{job_kind}" for _ in range(2)]
    limited_user = pro_user.use_client(create_client(**{f"daily_{job_kind}_quota": 1}))

    assert [limited_user.post(path).status_code for path in paths] == [200, 429]


def test_recording_over_the_quota_is_refused(user, create_client):
    paths = [f"/sessions/{user.create_session()}/recording" for _ in range(2)]
    limited_user = user.use_client(create_client(daily_recording_quota=1))

    assert [limited_user.put(path, content=build_wav()).status_code for path in paths] == [204, 429]


def test_goal_over_the_quota_is_not_stored(user, create_client):
    limited_user = user.use_client(create_client(daily_goal_quota=1))
    limited_user.create_goal()
    goal_id = create_id()

    limited_user.post("/goals", json={"id": goal_id, "text": "how tides work"})

    assert limited_user.get(f"/goals/{goal_id}").status_code == 404


def test_import_over_the_quota_stores_no_file(user, worker, create_client):
    limited_user = user.use_client(create_client(daily_import_quota=1))
    limited_user.create_import()

    assert limited_user.upload_import().status_code == 429
    assert len(list_stored_files(worker, user)) == 1
