import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from urllib.parse import urlsplit

from aiohttp.abc import AbstractResolver
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from structlog.typing import Processor

from daybranch.api.body_limit import BodyLimitMiddleware
from daybranch.api.error_handlers import ErrorBody, add_error_handlers
from daybranch.api.no_store import NoStoreMiddleware
from daybranch.api.request_log import REQUEST_ID_HEADER, RequestLogMiddleware
from daybranch.core.logs import configure_logging, render_redacted_json
from daybranch.core.settings import Settings
from daybranch.core.units import KILOBYTE
from daybranch.db.engine import create_database_engine, create_session_factory
from daybranch.jobs import SCHEDULED_JOBS
from daybranch.mail.mailer import Mailer
from daybranch.mail.smtp import SmtpMailer
from daybranch.realtime.listener import run_listener
from daybranch.routers import ROUTERS
from daybranch.scheduler.runner import JobContext, run_scheduler
from daybranch.storage.file_storage import FileStorage
from daybranch.storage.health_check import StorageHealthCheck


def create_app(
    settings: Settings | None = None,
    mailer: Mailer | None = None,
    log_renderer: Processor = render_redacted_json,
    host_resolver: AbstractResolver | None = None,
) -> FastAPI:
    """Creates the server. By default, it reads the environment and sends mail over SMTP."""
    settings = settings or Settings()
    configure_logging(log_renderer)
    app = create_base_app()
    app.state.settings = settings
    app.state.mailer = mailer or SmtpMailer(settings)
    app.state.host_resolver = host_resolver
    app.state.file_storage = FileStorage(settings.file_storage_url)
    app.state.storage_health_check = StorageHealthCheck(app.state.file_storage)
    app.add_middleware(BodyLimitMiddleware, secret_key=settings.secret_key.get_secret_value())
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(NoStoreMiddleware)
    _add_cors_middleware(app, settings)
    return app


def create_base_app() -> FastAPI:
    """Creates the part of the server that needs no settings: its routes and error handlers."""
    app = FastAPI(
        title="Daybranch API",
        version=version("daybranch"),
        lifespan=_manage_resources,
        responses={"default": {"model": ErrorBody, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        # The defaults would keep a 50 MB form of text fields or of small files in memory.
        form_limits={"max_files": 1, "max_fields": 10, "max_part_size": 16 * KILOBYTE},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def _add_cors_middleware(app: FastAPI, settings: Settings) -> None:
    public_url = urlsplit(settings.public_url)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[f"{public_url.scheme}://{public_url.netloc}"],
        allow_origin_regex=settings.cors_origin_regex,
        allow_methods=["*"],
        allow_headers=["Authorization", "Content-Type"],
        expose_headers=["Content-Disposition", "Retry-After", REQUEST_ID_HEADER],
    )


@asynccontextmanager
async def _manage_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: Settings = app.state.settings
    engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(engine)
    app.state.job_context = JobContext(
        settings,
        app.state.session_factory,
        app.state.mailer,
        app.state.file_storage,
        app.state.host_resolver,
    )
    # Otherwise each full garbage collection scans the imported modules and blocks the event loop.
    gc.freeze()
    try:
        async with run_listener(settings.database_url) as app.state.event_hub:
            with run_scheduler(SCHEDULED_JOBS, app.state.job_context):
                yield
    finally:
        await engine.dispose()
