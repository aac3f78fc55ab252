"""Follows `docs/operation.md`, from building the wheel to serving a learner."""

import os
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

import pytest

from dev.deployment import create_deployment
from dev.run import BACKEND_DIRECTORY
from saygist.content.library import load_topics_by_id
from tests.api.api_user import ApiUser
from tests.api.factories import wait_until
from tests.deployment.cluster import TIMEOUT_SECONDS, open_client


def run_command(*command, **options):
    return subprocess.run(command, check=True, stdout=subprocess.PIPE, text=True, **options).stdout


def install_wheel(directory):
    """Returns the `bin` directory of a new environment, which borrows only the dependencies."""
    run_command(
        "poetry", "-P", BACKEND_DIRECTORY, "build", "--format", "wheel", "--output", directory
    )
    environment_directory = directory / "environment"
    venv.create(environment_directory, symlinks=True)
    python_path = environment_directory / "bin" / "python"
    pip_command = [sys.executable, "-m", "pip", "--disable-pip-version-check", "--python"]
    wheel_path = next(directory.glob("*.whl"))
    run_command(*pip_command, python_path, "install", "--no-deps", "--no-index", wheel_path)
    [site_directory] = environment_directory.glob("lib/*/site-packages")
    (site_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return python_path.parent


@pytest.fixture
def deployment(tmp_path):
    with create_deployment() as deployment:
        deployment.python_path = install_wheel(tmp_path) / "python"
        deployment.working_directory = tmp_path
        yield deployment


def run_installed_command(deployment, name, *arguments):
    return run_command(
        deployment.python_path.with_name(name),
        *arguments,
        cwd=deployment.working_directory,
        env=os.environ | deployment.environment,
    )


def wait_for_resource(user, path, is_finished):
    wait_until(lambda: is_finished(user.get_json(path)), TIMEOUT_SECONDS, interval_seconds=0.2)
    return user.get_json(path)


def test_installed_wheel_signs_in_scores_plans_and_imports(deployment, tmp_path):
    script = "import saygist; print(saygist.__file__)"
    assert Path(run_installed_command(deployment, "python", "-c", script)).is_relative_to(tmp_path)
    run_installed_command(deployment, "saygist", "migrate")
    apis = [deployment.start_api() for _ in range(2)]
    deployment.start_worker("score,goal", concurrency=2)
    deployment.start_worker("import,transcription", concurrency=1)
    for api in apis:
        api.wait_until_ready()

    with open_client(apis[0]) as first_client, open_client(apis[1]) as second_client:
        writer = ApiUser.sign_up(first_client, deployment.inbox)
        reader = writer.use_client(second_client)
        run_installed_command(deployment, "saygist", "grant-pro", writer.email, "--days", "1")

        import_id = writer.upload_notes().json()["id"]
        summary = load_topics_by_id()["t001"].reference_summary
        session_path = f"/sessions/{writer.create_session(transcript=summary)}"
        reader.post(f"{session_path}/score").raise_for_status()
        goal_path = f"/goals/{writer.create_goal()['id']}"

        session = wait_for_resource(reader, session_path, lambda session: session["inDepthScore"])
        goal = wait_for_resource(reader, goal_path, lambda goal: goal["program"])
        wait_for_resource(reader, f"/imports/{import_id}", lambda notes: notes["proposal"])
        accepted = reader.accept_import(import_id)

    assert session["isPassed"] is True
    assert "t001" in [step["topicId"] for step in goal["program"]["steps"]]
    assert {"q": "le chien", "a": "the dog"} in accepted["test"]["items"]
