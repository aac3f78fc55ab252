from dataclasses import dataclass, replace
from functools import partialmethod

from fastapi.testclient import TestClient

from tests.api.factories import (
    PDF_BYTES,
    UNTRANSCRIBED,
    build_program,
    build_session,
    build_vocabulary_pdf,
    build_wav,
    create_email,
    create_id,
    wait_until,
)


def request_code(client, inbox, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return inbox.codes_by_email[email]


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code, "timezone": "UTC"})


@dataclass(frozen=True)
class ApiUser:
    """A signed-in client. Its helpers arrange data through the API and raise on an error."""

    client: TestClient
    id: str
    email: str
    token: str

    @classmethod
    def sign_up(cls, client, inbox):
        email = create_email()
        result = verify_code(client, email, request_code(client, inbox, email)).json()
        return cls(client, result["user"]["id"], email, result["token"])

    def use_client(self, client):
        return replace(self, client=client)

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    put = partialmethod(request, "PUT")
    post = partialmethod(request, "POST")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def get_json(self, path):
        return self.get(path).raise_for_status().json()

    def get_changes(self, cursor=0):
        return self.get_json(f"/changes?cursor={cursor}")

    def buy_pro(self, expires_at="2999-01-01T00:00:00.000Z"):
        body = {"receipt": f"fake-receipt:monthly:{expires_at}"}
        return self.post("/billing/purchases", json=body).raise_for_status().json()

    def create_session(self, **overrides):
        session_id = create_id()
        self.put(f"/sessions/{session_id}", json=build_session(**overrides)).raise_for_status()
        return session_id

    def create_recorded_session(self):
        session_id = self.create_session(**UNTRANSCRIBED)
        self.put(f"/sessions/{session_id}/recording", content=build_wav()).raise_for_status()
        return session_id

    def create_program(self, **overrides):
        program_id = create_id()
        self.put(f"/programs/{program_id}", json=build_program(**overrides)).raise_for_status()
        return program_id

    def create_goal(self, goal_id=None, text="how vaccines work"):
        body = {"id": goal_id or create_id(), "text": text}
        return self.post("/goals", json=body).raise_for_status().json()

    def upload_import(self, contents=(PDF_BYTES,), **fields):
        files = [("files", ("notes", content)) for content in contents]
        return self.post("/imports", data={"id": create_id()} | fields, files=files)

    def upload_notes(self):
        """Uploads a PDF that the real engines can read."""
        return self.upload_import([build_vocabulary_pdf()]).raise_for_status()

    def wait_for_import(self, import_id):
        wait_until(lambda: self.get_json(f"/imports/{import_id}")["status"] != "analyzing")
        return self.get_json(f"/imports/{import_id}")

    def create_import(self, classification=None):
        """Returns the id of an analyzed import. The stub analyzer proposes a test by default."""
        import_id = self.upload_import().raise_for_status().json()["id"]
        self.wait_for_import(import_id)
        if classification:
            body = {"classification": classification}
            self.post(f"/imports/{import_id}/rebuild", json=body).raise_for_status()
        return import_id

    def accept_import(self, import_id, **edits):
        return self.post(f"/imports/{import_id}/accept", json=edits).raise_for_status().json()

    def create_test(self):
        return self.accept_import(self.create_import())["test"]["id"]
