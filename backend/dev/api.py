"""The API with the dev services, the routes under `/dev`, and CORS for the browser preview."""

from datetime import timedelta
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, FastAPI, Query
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field
from sqlalchemy import select

from dev.inbox import Inbox
from dev.purchases import FakePurchaseVerifier
from dev.scorer import get_timeout_key
from saygist.camel_model import CamelModel
from saygist.clock import get_current_time
from saygist.database.accounts import UserRow
from saygist.errors import NotFoundError
from saygist.main import create_app
from saygist.routes.dependencies import AppContext
from saygist.schemas.auth import AuthResult
from saygist.schemas.fields import Email, Timezone
from saygist.services import sign_in
from saygist.services.context import ApiServices
from saygist.settings import Settings

LOCAL_ORIGIN_PATTERN = r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))[\d.]+)(:\d+)?"


class DevLogin(CamelModel):
    """`pro_days` replaces the expiry of Pro, so a negative value makes it expired."""

    email: Email
    timezone: Timezone = "UTC"
    pro_days: float | None = Field(default=None, ge=-10_000, le=10_000)


class ScorerMode(CamelModel):
    email: Email | None = None
    user_id: UUID | None = None
    mode: Literal["normal", "timeout"]


def _build_router(inbox: Inbox) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/inbox")
    async def get_latest_code(email: Annotated[Email, Query()]) -> dict[str, str]:
        if email not in inbox.codes_by_email:
            raise NotFoundError
        return {"code": inbox.codes_by_email[email]}

    @router.post("/login")
    async def log_in(context: AppContext, body: DevLogin) -> AuthResult:
        async with context.database.begin() as db:
            user, is_new_user = await sign_in.get_or_create_user(db, body.email, body.timezone)
            if body.pro_days is not None:
                user.pro_expires_at = get_current_time() + timedelta(days=body.pro_days)
        return sign_in.build_auth_result(context, user, is_new_user=is_new_user)

    @router.post("/scorer", status_code=204)
    async def set_scorer_mode(context: AppContext, body: ScorerMode) -> None:
        is_selected = (UserRow.id == body.user_id) | (UserRow.email == body.email)
        async with context.database.autocommit() as db:
            user_id = await db.scalar(select(UserRow.id).where(is_selected))
        if user_id is None:
            raise NotFoundError
        key = get_timeout_key(context.settings, user_id)
        await (context.redis.set(key, 1) if body.mode == "timeout" else context.redis.delete(key))

    @router.get("/files")
    def count_files(
        context: AppContext, user_id: Annotated[UUID, Query(alias="userId")]
    ) -> dict[str, int]:
        paths = context.files.get_user_directory(user_id).rglob("*")
        return {"count": sum(path.is_file() for path in paths)}

    return router


def create_dev_app(settings: Settings, inbox: Inbox) -> FastAPI:
    app = create_app(settings, ApiServices(FakePurchaseVerifier(), is_transcription_available=True))
    app.include_router(_build_router(inbox))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCAL_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
