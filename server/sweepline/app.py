"""The application factory."""

from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import FastAPI

from sweepline import __version__, health
from sweepline.accounts import router as accounts
from sweepline.alarms import router as alarms
from sweepline.body_limit import BodyLimitMiddleware
from sweepline.cache_control import NoStoreMiddleware
from sweepline.clock import get_current_time
from sweepline.config import Settings
from sweepline.database import create_database_engine, create_session_factory
from sweepline.delivery.senders import Senders
from sweepline.drivers import router as drivers
from sweepline.error_handlers import register_error_handlers
from sweepline.errors import ErrorResponse
from sweepline.geocoding import router as geocoding
from sweepline.geocoding.geocoder import Geocoder
from sweepline.geofences import router as geofences
from sweepline.ingest import router as ingest
from sweepline.ingest.writer import RecordWriter
from sweepline.jobs import JobContext
from sweepline.live import router as live
from sweepline.live.hub import LiveHub
from sweepline.notices import router as notices
from sweepline.playback import router as playback
from sweepline.scheduler import build_jobs, run_scheduler
from sweepline.sharing import router as sharing
from sweepline.sos import router as sos
from sweepline.tracking import router as tracking
from sweepline.vehicles import router as vehicles

# Routes are matched in order, so the most frequent requests come first.
ROUTERS = [
    ingest.router,
    tracking.router,
    live.router,
    vehicles.router,
    alarms.router,
    sos.router,
    notices.router,
    playback.router,
    sharing.router,
    accounts.router,
    geofences.router,
    drivers.router,
    geocoding.router,
    health.router,
]


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.settings.media_directory.mkdir(parents=True, exist_ok=True)
    async with AsyncExitStack() as stack:
        stack.push_async_callback(state.engine.dispose)
        async with state.session_factory() as session:
            await state.geocoder.refresh(session)
        await stack.enter_async_context(state.live_hub.run_dispatcher())
        context = JobContext(
            state.settings, state.senders, state.session_factory, get_current_time()
        )
        await stack.enter_async_context(run_scheduler(state.jobs, context))
        yield


def create_app(settings: Settings, senders: Senders) -> FastAPI:
    app = FastAPI(
        title="Sweepline",
        version=__version__,
        lifespan=run_background_services,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.state.settings = settings
    app.state.senders = senders
    app.state.engine = create_database_engine(settings.database_url)
    app.state.session_factory = create_session_factory(app.state.engine)
    app.state.geocoder = Geocoder()
    app.state.live_hub = LiveHub(settings, app.state.session_factory, app.state.geocoder)
    app.state.record_writer = RecordWriter(app.state.session_factory)
    app.state.jobs = build_jobs(app.state.geocoder)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
