"""Walks every operation of `openapi.json`, so that a new route is covered automatically."""

import json

import pytest

from dev.export_contracts import OPENAPI_PATH, render_openapi
from tests.api.api_user import ApiUser
from tests.api.factories import build_attempt, build_program, build_session, create_id
from tests.api.stub_engines import StubEngines

PUBLIC_OPERATIONS = {
    "get_config",
    "check_liveness",
    "check_readiness",
    "request_code",
    "verify_code",
    "verify_id_token",
}
REQUEST_BODIES = {
    "save_session": build_session(),
    "save_program": build_program(),
    "save_test_attempt": build_attempt(),
}
PRIVATE_OPERATIONS = [
    (operation["operationId"], method, path)
    for path, operations in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATIONS
]
RESOURCE_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if "{" in operation[2]]


@pytest.fixture(scope="module")
def resource_ids(shared_client, inbox, worker):
    worker.engines = StubEngines()
    owner = ApiUser.sign_up(shared_client, inbox)
    return {
        "sessionId": owner.create_recorded_session(),
        "goalId": owner.create_goal()["id"],
        "programId": owner.create_program(),
        "topicId": owner.accept_import(owner.create_import("topic"))["topics"][0]["id"],
        "importId": owner.create_import(),
        "fileIndex": 0,
        "testId": owner.create_test(),
        "attemptId": create_id(),
    }


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()


@pytest.mark.parametrize(("operation_id", "method", "path"), PRIVATE_OPERATIONS)
def test_request_without_a_token_is_refused(client, resource_ids, operation_id, method, path):
    body = REQUEST_BODIES.get(operation_id, {})

    response = client.request(method, path.format(**resource_ids), json=body)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


@pytest.mark.parametrize(("operation_id", "method", "path"), RESOURCE_OPERATIONS)
def test_resource_of_another_user_is_not_found(user, resource_ids, operation_id, method, path):
    body = REQUEST_BODIES.get(operation_id, {})

    response = user.request(method, path.format(**resource_ids), json=body)

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_goal_id_of_another_user_is_not_found(user, resource_ids):
    body = {"id": resource_ids["goalId"], "text": "how vaccines work"}

    assert user.post("/goals", json=body).status_code == 404


def test_import_id_of_another_user_is_not_found(user, resource_ids):
    assert user.upload_import(id=resource_ids["importId"]).status_code == 404


def test_production_app_has_no_dev_route(client):
    assert client.post("/dev/login", json={"email": "a@example.com"}).status_code == 404
