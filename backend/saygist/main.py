"""The API. In production: `uvicorn --factory saygist.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from saygist.logs import configure_logging
from saygist.routes import (
    auth,
    billing,
    changes,
    goals,
    imports,
    jobs,
    me,
    memorization_tests,
    programs,
    sessions,
    system,
    topics,
)
from saygist.routes.error_responses import declare_errors, register_error_handlers
from saygist.routes.middleware import BodyLimitMiddleware, RequestLogMiddleware
from saygist.services.context import ApiServices, open_context
from saygist.services.purchases import PurchaseVerifier, RejectingPurchaseVerifier
from saygist.settings import Settings, load_settings

# Routes are matched in this order, so the most frequent ones come first.
ROUTERS = (
    sessions.router,
    changes.router,
    auth.router,
    me.router,
    billing.router,
    goals.router,
    programs.router,
    topics.router,
    imports.router,
    memorization_tests.router,
    jobs.router,
    system.router,
)


def create_app(settings: Settings, services: ApiServices) -> FastAPI:
    @asynccontextmanager
    async def manage_context(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, services) as context:
            app.state.context = context
            yield

    app = FastAPI(
        title="SayGist API",
        version="1",
        lifespan=manage_context,
        docs=None,
        responses=declare_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: route.name,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_production_app(purchase_verifier: PurchaseVerifier | None = None) -> FastAPI:
    settings = load_settings(Settings)
    configure_logging(settings.log_level)
    services = ApiServices(
        purchase_verifier=purchase_verifier or RejectingPurchaseVerifier(),
        is_transcription_available=settings.transcription_url is not None,
    )
    app = create_app(settings, services)
    gc.freeze()  # A full collection would otherwise scan every module during a request.
    return app
