from enum import StrEnum
from uuid import UUID

from pydantic import Field

from saygist.camel_model import CamelModel
from saygist.schemas.memorization_tests import MemorizationTest, TestAttempt
from saygist.schemas.programs import Program
from saygist.schemas.sessions import PracticeSessionSummary
from saygist.schemas.topics import Topic
from saygist.schemas.users import User


class DeletionKind(StrEnum):
    SESSION = "session"
    PROGRAM = "program"
    TOPIC = "topic"
    TEST = "test"
    IMPORT = "import"


class Deletion(CamelModel):
    """The deletion of a test includes its attempts."""

    kind: DeletionKind
    id: UUID


class Changes(CamelModel):
    user: User
    sessions: list[PracticeSessionSummary] = []
    programs: list[Program] = []
    topics: list[Topic] = []
    tests: list[MemorizationTest] = []
    test_attempts: list[TestAttempt] = []
    deletions: list[Deletion] = []
    cursor: int = Field(description="The `cursor` of the next request")
    has_more: bool
