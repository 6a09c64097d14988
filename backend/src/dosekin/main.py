import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from dosekin.core import limits
from dosekin.core.body_limit import BodyLimitMiddleware
from dosekin.core.database import Database
from dosekin.core.dependencies import Resources
from dosekin.core.error_handlers import register_error_handlers
from dosekin.core.settings import Settings
from dosekin.features.account.routes import router as account_router
from dosekin.features.auth.routes import router as auth_router
from dosekin.features.families.routes import router as families_router
from dosekin.features.health.routes import router as health_router
from dosekin.features.invites.routes import router as invites_router
from dosekin.features.live.hub import LiveHub
from dosekin.features.live.routes import router as live_router
from dosekin.features.rules.routes import maintainer_router as rules_maintainer_router
from dosekin.features.rules.routes import router as rules_router
from dosekin.features.sync.routes import router as sync_router
from dosekin.features.voices.routes import maintainer_router as voices_maintainer_router
from dosekin.features.voices.routes import router as voices_router
from dosekin.jobs.scheduler import create_scheduler

# Routes are matched in order, so the most frequent one is first.
ROUTERS = (
    sync_router,
    live_router,
    auth_router,
    account_router,
    families_router,
    invites_router,
    rules_router,
    rules_maintainer_router,
    voices_router,
    voices_maintainer_router,
    health_router,
)
MULTIPART_OVERHEAD_BYTES = 4096
GC_ALLOCATION_THRESHOLD = 50_000


def tune_garbage_collector() -> None:
    """A sync page allocates many short-lived objects: collect less often, and skip the modules."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    database: Database = app.state.resources.database
    listener = asyncio.create_task(app.state.live_hub.run())
    scheduler = create_scheduler(database)
    scheduler.start()
    tune_garbage_collector()
    yield
    scheduler.shutdown(wait=False)
    listener.cancel()
    await asyncio.wait([listener])
    await database.close_idle_connections()


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(settings: Settings | None = None) -> FastAPI:
    """Build the API. `settings` defaults to the values in the environment."""
    settings = settings or Settings()
    app = FastAPI(
        title="Dosekin API",
        version=version("dosekin-server"),
        lifespan=run_background_services,
        generate_unique_id_function=get_operation_id,
        docs_url=None,
        redoc_url=None,
    )
    app.state.resources = Resources(settings, Database(settings))
    app.state.live_hub = LiveHub(app.state.resources)
    register_error_handlers(app)
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=3, exclude_content_types=())
    app.add_middleware(
        BodyLimitMiddleware,
        default_limit=limits.REQUEST_BYTES,
        limits_by_path={"/rules": limits.RULES_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
