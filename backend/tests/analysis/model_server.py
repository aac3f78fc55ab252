"""A loopback double of an OpenAI-compatible server that plays scripted replies in order.

with run_model_server(malformed_reply(), valid_reply({"answer": 1})) as server:
    server.create_language_model().request_json(...)
"""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from saygist.analysis.language_model import LanguageModel

POLL_INTERVAL_SECONDS = 0.01


@dataclass(frozen=True)
class Reply:
    body: str
    status_code: int = 200
    # A slow reply sends whitespace until the server stops, so that no read ever times out.
    is_slow: bool = False


def text_reply(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    choice = {"index": 0, "message": message, "finish_reason": finish_reason}
    return Reply(json.dumps({"object": "chat.completion", "choices": [choice]}))


def valid_reply(payload):
    return text_reply(json.dumps(payload))


def malformed_reply():
    return text_reply("Sure! Here is the JSON: {")


def truncated_reply(payload):
    return text_reply(json.dumps(payload), finish_reason="length")


def slow_reply():
    return replace(valid_reply({}), is_slow=True)


def refused_reply(status_code=503):
    return Reply(json.dumps({"error": {"message": "refused"}}), status_code)


class ModelServer(ThreadingHTTPServer):
    """`requests` holds the JSON body of each request. The last reply repeats."""

    def __init__(self, replies):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.replies = replies
        self.requests = []
        self.stop_event = threading.Event()
        self.base_url = f"http://127.0.0.1:{self.server_port}/v1"

    def create_language_model(self, timeout_seconds=20):
        return LanguageModel(self.base_url, "test-model", None, timeout_seconds)

    def get_request_data(self, request_index=0):
        content = self.requests[request_index]["messages"][1]["content"]
        return json.loads(content if isinstance(content, str) else content[0]["text"])


class _Handler(BaseHTTPRequestHandler):
    def do_POST(self):
        server = self.server
        reply = server.replies[min(len(server.requests), len(server.replies) - 1)]
        server.requests.append(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))
        self.send_response(reply.status_code)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        try:
            while reply.is_slow and not server.stop_event.wait(POLL_INTERVAL_SECONDS):
                self.wfile.write(b" ")
            self.wfile.write(reply.body.encode())
        except ConnectionError:
            self.log_message("The client disconnected")

    def log_message(self, *_arguments):
        """Keeps access logs out of the test output."""


@contextmanager
def run_model_server(*replies: Reply) -> Iterator[ModelServer]:
    with ModelServer(replies) as server:
        thread = threading.Thread(target=server.serve_forever, args=(POLL_INTERVAL_SECONDS,))
        thread.start()
        try:
            yield server
        finally:
            server.stop_event.set()
            server.shutdown()
            thread.join()
