from enum import StrEnum
from uuid import UUID

from pydantic import Field

from saygist.content.models import TopicContent


class TopicSource(StrEnum):
    BUILTIN = "builtin"
    USER = "user"


class Topic(TopicContent):
    id: UUID
    related_ids: list[str] = []
    source: TopicSource = TopicSource.USER
    owner_id: UUID | None
    import_id: UUID | None
    is_standalone: bool = Field(description="True for a saved topic that is not a program step")
