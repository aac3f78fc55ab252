"""Loads the authored YAML files, once per process."""

from functools import cache
from pathlib import Path

import yaml
from pydantic import TypeAdapter

from saygist.content.models import BookSubject, LibraryTopic, Subject

CONTENT_DIRECTORY = Path(__file__).parent


def read_yaml(path: Path) -> object:
    # The base loader reads every scalar as a string, so "1789" and "no" stay text.
    return yaml.load(path.read_bytes(), Loader=yaml.CBaseLoader)


def load_subject(path: Path) -> Subject:
    return Subject.model_validate(read_yaml(path))


@cache
def load_subjects() -> list[Subject]:
    return [load_subject(path) for path in sorted(CONTENT_DIRECTORY.glob("subjects/*.yaml"))]


@cache
def load_topics_by_id() -> dict[str, LibraryTopic]:
    return {topic.id: topic for subject in load_subjects() for topic in subject.topics}


@cache
def load_book_subjects() -> list[BookSubject]:
    adapter = TypeAdapter(list[BookSubject])
    return [
        book_subject
        for path in sorted(CONTENT_DIRECTORY.glob("books/*.yaml"))
        for book_subject in adapter.validate_python(read_yaml(path))
    ]
