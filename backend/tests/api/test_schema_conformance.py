"""Sends each operation of `openapi.json` generated requests, aimed at the user's own resources."""

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.export_contracts import OPENAPI_PATH
from tests.api.api_user import ApiUser
from tests.api.factories import create_id

EXAMPLE_COUNT = 10
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_path(OPENAPI_PATH).get_all_operations()
]
RESOURCE_FACTORIES = {
    "sessionId": ApiUser.create_recorded_session,
    "goalId": lambda user: user.create_goal()["id"],
    "programId": ApiUser.create_program,
    "topicId": lambda user: user.accept_import(user.create_import("topic"))["topics"][0]["id"],
    "importId": ApiUser.create_import,
    "fileIndex": lambda _user: 0,
    "testId": ApiUser.create_test,
    "attemptId": lambda _user: create_id(),
}


def send_case(user, case):
    """Encodes the case with Requests, whose arguments Schemathesis produces."""
    request = requests.Request(**case.as_transport_kwargs(base_url="http://testserver")).prepare()
    headers = {name: value for name, value in request.headers.items() if name == "Content-Type"}
    return user.request(request.method, request.url, headers, content=request.body)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_requests_get_documented_replies(pro_user, operation):
    resource_ids = {
        name: create_resource(pro_user)
        for name, create_resource in RESOURCE_FACTORIES.items()
        if f"{{{name}}}" in operation.path
    }
    has_input = operation.body or operation.query

    @given(data=strategies.data())
    @settings(
        max_examples=EXAMPLE_COUNT if has_input else 1,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def check_replies(mode, data):
        case = data.draw(operation.as_strategy(generation_mode=mode))
        case.path_parameters = resource_ids

        response = send_case(pro_user, case)

        case.validate_response(response, checks=CHECKS)
        assert response.status_code != 404

    check_replies(GenerationMode.POSITIVE)
    if has_input:
        check_replies(GenerationMode.NEGATIVE)
