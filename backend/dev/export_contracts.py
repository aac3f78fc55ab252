"""Writes the files that the app is built from: `openapi.json` and the bundled topics."""

import json
from pathlib import Path

from saygist.content.library import load_subjects
from saygist.content.models import LibraryTopic, TopicContent
from saygist.main import create_app
from saygist.schemas.topics import TopicSource
from saygist.services.context import ApiServices
from saygist.services.purchases import RejectingPurchaseVerifier
from saygist.settings import Settings

BACKEND_DIRECTORY = Path(__file__).parent.parent
OPENAPI_PATH = BACKEND_DIRECTORY / "openapi.json"
TOPICS_PATH = BACKEND_DIRECTORY.parent / "mobile" / "assets" / "topics.json"


def render_openapi() -> str:
    services = ApiServices(RejectingPurchaseVerifier(), is_transcription_available=False)
    schema = create_app(Settings.model_construct(), services).openapi()
    return json.dumps(schema, indent=2, ensure_ascii=False) + "\n"


def render_topic(topic: LibraryTopic, subject_id: str) -> str:
    fields = {
        "id": topic.id,
        **topic.model_dump(include=set(TopicContent.model_fields)),
        "relatedIds": topic.related_ids,
        "source": TopicSource.BUILTIN,
        "ownerId": None,
        "subjectId": subject_id,
    }
    return json.dumps(fields, ensure_ascii=False, separators=(",", ":"))


def render_topics() -> str:
    lines = sorted(
        render_topic(topic, subject.id) for subject in load_subjects() for topic in subject.topics
    )
    return "[\n" + ",\n".join(lines) + "\n]\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
    TOPICS_PATH.parent.mkdir(parents=True, exist_ok=True)
    TOPICS_PATH.write_text(render_topics(), encoding="utf-8")
