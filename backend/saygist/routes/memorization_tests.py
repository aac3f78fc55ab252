from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from saygist.routes.dependencies import AppContext, CurrentUser
from saygist.routes.error_responses import declare_errors
from saygist.schemas.memorization_tests import MemorizationTestUpdate, TestAttemptInput
from saygist.services import memorization_tests

router = APIRouter(prefix="/tests", tags=["tests"], responses=declare_errors(401, 404))

TestId = Annotated[UUID, Path(alias="testId")]


@router.patch("/{testId}", status_code=204, responses=declare_errors(410))
async def update_test(
    context: AppContext, user: CurrentUser, test_id: TestId, body: MemorizationTestUpdate
) -> None:
    await memorization_tests.update_test(context, user.id, test_id, body)


@router.delete("/{testId}", status_code=204)
async def delete_test(context: AppContext, user: CurrentUser, test_id: TestId) -> None:
    """Idempotent. Also deletes the test's attempts."""
    await memorization_tests.delete_test(context, user.id, test_id)


@router.put("/{testId}/attempts/{attemptId}", status_code=204, responses=declare_errors(410))
async def save_test_attempt(
    context: AppContext,
    user: CurrentUser,
    test_id: TestId,
    attempt_id: Annotated[UUID, Path(alias="attemptId")],
    body: TestAttemptInput,
) -> None:
    """Idempotent. A stored attempt never changes."""
    await memorization_tests.save_attempt(context, user.id, test_id, attempt_id, body)
