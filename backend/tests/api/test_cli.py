"""Runs the console script with the built-in engines."""

import json
from datetime import datetime, timedelta

import pytest
from reportlab.pdfgen.canvas import Canvas
from typer.testing import CliRunner

from dev.infrastructure import find_free_port
from saygist import cli
from saygist.clock import get_current_time
from saygist.content.library import load_topics_by_id
from saygist.main import create_production_app
from tests.api.json_server import serve_json

VOCABULARY = {
    "le chat": "the cat",
    "le chien": "the dog",
    "la maison": "the house",
    "la voiture": "the car",
    "le livre": "the book",
    "la fenêtre": "the window",
    "le jardin": "the garden",
    "la cuisine": "the kitchen",
}


@pytest.fixture(autouse=True)
def keep_logging_configuration(monkeypatch):
    """The runner closes its stderr, so the process-wide loggers must not be bound to it."""
    monkeypatch.setattr(cli, "configure_logging", lambda _level: None)


def run_command(*arguments, **environment):
    return CliRunner().invoke(
        cli.app, list(map(str, arguments)), env=environment, catch_exceptions=False
    )


def read_results(*arguments):
    return [json.loads(line) for line in run_command(*arguments).stdout.splitlines()]


def build_line(**fields):
    summary = load_topics_by_id()["t001"].reference_summary
    return json.dumps({"transcript": summary, "durationSec": 50} | fields)


def test_score_transcripts_accepts_a_topic_id_or_an_inline_topic(tmp_path):
    topic = {"title": "Vaccines", "referenceSummary": load_topics_by_id()["t001"].reference_summary}
    path = tmp_path / "lines.jsonl"
    path.write_text(f"{build_line(topicId='t001')}\r\n\r\n{build_line(topic=topic)}", "utf-8-sig")

    results = read_results("score-transcripts", path)

    assert [result["overall"] >= 60 for result in results] == [True, True]


def test_score_transcripts_reports_each_invalid_line_and_continues(tmp_path):
    lines = ["{", build_line(), build_line(topicId="absent"), build_line(topicId="t001")]
    path = tmp_path / "lines.jsonl"
    path.write_text("\n".join(lines))

    results = read_results("score-transcripts", path)

    assert [result["status"] for result in results] == ["failed", "failed", "failed", "ready"]
    assert (results[2]["line"], results[2]["error"]) == (3, "topicId: 'absent' is not a topic")


def test_llm_url_sends_the_transcript_to_that_server(tmp_path):
    path = tmp_path / "lines.jsonl"
    path.write_text(build_line(topicId="t001"))
    request_paths = []

    def refuse_request(request_path, _body):
        request_paths.append(request_path)
        return 503, {}

    with serve_json(refuse_request) as url:
        result = run_command("score-transcripts", path, LLM_URL=f"{url}/v1", LLM_MODEL="model")

    assert request_paths == ["/v1/chat/completions"]
    assert json.loads(result.stdout)["errorCode"] == "model_unavailable"


def test_analyze_import_prints_the_items_of_a_vocabulary_pdf(tmp_path):
    path = tmp_path / "vocabulary.pdf"
    canvas = Canvas(str(path))
    for index, (term, meaning) in enumerate(VOCABULARY.items()):
        canvas.drawString(72, 720 - 20 * index, f"{term} - {meaning}")
    canvas.save()

    [result] = read_results("analyze-import", path)

    assert (result["status"], result["classification"]) == ("ready", "test")
    assert {item["q"]: item["a"] for item in result["items"]} == VOCABULARY


def test_analyze_import_prints_the_cause_of_a_failure(tmp_path):
    path = tmp_path / "notes.pdf"
    path.write_bytes(b"%PDF-1.7 truncated")

    [result] = read_results("analyze-import", path)

    assert (result["status"], result["items"]) == ("failed", [])
    assert "PDF" in result["error"]


def test_plan_goals_prints_one_result_for_each_goal():
    results = read_results("plan-goals", "x", "how vaccines work", "zzqx vvbnm kkpl")

    assert [result["status"] for result in results] == ["failed", "ready", "failed"]
    assert 4 <= len(results[1]["steps"]) <= 12


def test_grant_pro_adds_to_the_remaining_days(user, settings):
    for _ in range(2):
        run_command(
            "grant-pro", user.email.upper(), "--days", 10, DATABASE_URL=settings.database_url
        )

    expires_at = datetime.fromisoformat(user.get_json("/me")["proExpiresAt"])
    assert round((expires_at - get_current_time()) / timedelta(days=1)) == 20


def test_grant_pro_counts_from_now_after_an_expiry(user, settings):
    user.buy_pro("2020-01-01T00:00:00Z")

    run_command("grant-pro", user.email, "--days", 10, DATABASE_URL=settings.database_url)

    assert user.get_json("/me")["isPro"] is True


def test_grant_pro_reports_an_unknown_address(settings):
    result = run_command(
        "grant-pro", "a@example.com", "--days", 1, DATABASE_URL=settings.database_url
    )

    assert (result.exit_code, result.output) == (1, "No account has the address a@example.com.\n")


def test_migrate_reports_an_unreachable_database_in_one_line():
    result = run_command("migrate", DATABASE_URL=f"postgresql://127.0.0.1:{find_free_port()}/db")

    [line] = result.output.splitlines()
    assert (result.exit_code, line.partition(":")[0]) == (1, "DATABASE_URL")


def test_production_api_refuses_to_start_without_its_secrets(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        create_production_app()
