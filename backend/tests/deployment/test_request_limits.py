import socket
from http.client import HTTPResponse

import pytest

from saygist.routes.middleware import MAX_JSON_BYTES
from saygist.schemas.imports import MAX_UPLOAD_BYTES
from saygist.schemas.sessions import MAX_RECORDING_BYTES
from tests.api.factories import create_email
from tests.deployment.cluster import TIMEOUT_SECONDS, open_client

MEGABYTE = 2**20
MAX_MEMORY_GROWTH_BYTES = 15 * MEGABYTE
MULTIPART_START = b'--b\r\nContent-Disposition: form-data; name="files"; filename="a"\r\n\r\n'


@pytest.fixture(scope="module")
def limited_apis(shared_cluster):
    shared_cluster.restore()
    apis = [shared_cluster.deployment.start_api(HOURLY_CODES_PER_CLIENT="2") for _ in range(2)]
    for api in apis:
        api.wait_until_ready()
    yield apis
    for api in apis:
        api.process.kill()


def request_code_status(api, peer_address, forwarded_for):
    with open_client(api, peer_address) as client:
        headers = {"X-Forwarded-For": forwarded_for}
        return client.post(
            "/auth/code", json={"email": create_email()}, headers=headers
        ).status_code


@pytest.mark.parametrize(
    ("forwarded_values", "other_client"),
    [
        (["127.0.1.1"] * 4, "127.0.1.2"),
        ([f"127.0.9.{index}, 127.0.2.1" for index in range(4)], "127.0.2.2"),
        ([f"2001:db8:0:1::{index}" for index in range(4)], "2001:db8:0:2::1"),
    ],
    ids=["one address", "header extended by the proxy", "one IPv6 prefix"],
)
def test_client_behind_a_proxy_has_one_limit_across_processes(
    cluster, limited_apis, forwarded_values, other_client
):
    statuses = [
        request_code_status(api, "127.0.0.1", forwarded_for)
        for api, forwarded_for in zip(limited_apis * 2, forwarded_values, strict=True)
    ]

    assert statuses == [204, 204, 429, 429]
    assert request_code_status(limited_apis[0], "127.0.0.1", other_client) == 204


def open_request(cluster, user, request_line, headers):
    connection = socket.create_connection(("127.0.0.1", cluster.api.port), TIMEOUT_SECONDS)
    headers = {"Host": "localhost", "Authorization": f"Bearer {user.token}", **headers}
    lines = [f"{request_line} HTTP/1.1", *(f"{name}: {value}" for name, value in headers.items())]
    connection.sendall(("\r\n".join(lines) + "\r\n\r\n").encode())
    return connection


def send_chunk(connection, data):
    connection.sendall(b"%x\r\n%b\r\n" % (len(data), data))


def read_status(connection):
    with HTTPResponse(connection) as response:
        response.begin()
        return response.status


BODY_CASES = pytest.mark.parametrize(
    ("request_line", "content_type", "limit_bytes"),
    [
        ("PUT /sessions/{id}", "application/json", MAX_JSON_BYTES),
        ("PUT /sessions/imports", "application/json", MAX_JSON_BYTES),
        ("PUT /sessions/{id}/recording", "audio/wav", MAX_RECORDING_BYTES),
        ("POST /imports", "multipart/form-data; boundary=b", MAX_UPLOAD_BYTES),
    ],
)


@BODY_CASES
def test_declared_size_over_the_limit_is_refused_before_the_body_is_sent(
    cluster, user, request_line, content_type, limit_bytes
):
    request_line = request_line.format(id=user.create_session())
    headers = {"Content-Type": content_type, "Content-Length": limit_bytes + 1}

    with open_request(cluster, user, request_line, headers) as connection:
        assert read_status(connection) == 413


@BODY_CASES
def test_chunked_body_is_refused_at_its_limit_in_bounded_memory(
    cluster, user, request_line, content_type, limit_bytes
):
    request_line = request_line.format(id=user.create_session())
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    [api_process] = cluster.api.process.list_processes()
    memory_samples = [api_process.memory_info().rss]
    sent_bytes = 0

    with open_request(cluster, user, request_line, headers) as connection:
        send_chunk(connection, MULTIPART_START)
        while sent_bytes <= limit_bytes:
            send_chunk(connection, bytes(MEGABYTE))
            sent_bytes += MEGABYTE
            memory_samples.append(api_process.memory_info().rss)
        status = read_status(connection)

    assert status == 413
    assert max(memory_samples) - memory_samples[0] < MAX_MEMORY_GROWTH_BYTES
    assert cluster.list_files(user) == []
