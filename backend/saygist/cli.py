"""The `saygist` console script.

The database commands import SQLAlchemy themselves, so that the other commands start faster.
"""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from saygist.engines import Engines
from saygist.errors import ServiceError
from saygist.logs import configure_logging
from saygist.services import evaluation
from saygist.settings import DatabaseSettings, EngineSettings, load_settings

app = typer.Typer(
    help="Operates a SayGist server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
    callback=lambda: configure_logging("WARNING"),
)


def _build_engines() -> Engines:
    return Engines(load_settings(EngineSettings))


def _print_result(result: evaluation.Result) -> None:
    typer.echo(json.dumps(result))


@contextmanager
def _exit_on_database_error() -> Iterator[None]:
    from sqlalchemy.exc import DBAPIError

    try:
        yield
    except DBAPIError as error:
        raise SystemExit(f"DATABASE_URL: {str(error.orig).splitlines()[0]}") from None


@app.command()
def score_transcripts(
    file: Annotated[
        typer.FileText,
        typer.Argument(encoding="utf-8-sig", errors="replace", help="JSON Lines, or - for stdin"),
    ],
) -> None:
    """Score each line: transcript, durationSec, and topicId or topic {title, referenceSummary}."""
    for result in evaluation.score_transcripts(_build_engines(), file):
        _print_result(result)


@app.command()
def analyze_import(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Analyze one import: a PDF, or up to 20 photos."""
    _print_result(evaluation.analyze_import(_build_engines(), files))


@app.command()
def plan_goals(goals: list[str]) -> None:
    """Plan a program for each goal."""
    engines = _build_engines()
    for goal_text in goals:
        _print_result(evaluation.plan_goal(engines, goal_text))


@app.command()
def grant_pro(email: str, days: Annotated[int, typer.Option(min=1, max=36_500)]) -> None:
    """Add days of Pro to an account."""
    from saygist.database.connections import SyncDatabase
    from saygist.schemas.fields import normalize_email
    from saygist.services import billing

    database = SyncDatabase(load_settings(DatabaseSettings))
    try:
        with _exit_on_database_error():
            expires_at = billing.grant_pro(database, normalize_email(email), days)
    except (ServiceError, ValueError) as error:
        raise SystemExit(str(error)) from None
    finally:
        database.engine.dispose()
    typer.echo(f"{email} has Pro until {expires_at.isoformat(timespec='seconds')}.")


@app.command()
def migrate() -> None:
    """Upgrade the database to the current schema."""
    from saygist.database.migrate import upgrade_database

    with _exit_on_database_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)
