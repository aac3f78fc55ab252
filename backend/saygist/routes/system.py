from fastapi import APIRouter

from saygist.routes.dependencies import AppContext
from saygist.schemas.config import ServerConfig

router = APIRouter(tags=["system"])


@router.get("/config")
async def get_config(context: AppContext) -> ServerConfig:
    return ServerConfig(
        is_transcription_available=context.services.is_transcription_available,
        uses_language_model=context.settings.llm_url is not None,
        identity_providers=context.settings.identity_providers,
    )


@router.get("/health/live", status_code=204)
async def check_liveness() -> None:
    """Succeeds while the process serves requests."""


@router.get("/health/ready", status_code=204)
async def check_readiness(context: AppContext) -> None:
    """Succeeds when PostgreSQL and Redis respond and the file directory is writable."""
    await context.check_dependencies()
