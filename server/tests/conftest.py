from datetime import UTC, datetime, timedelta
from functools import partial

import bcrypt
import hypothesis
import pytest
import time_machine
from httpx2 import ASGITransport, AsyncClient
from sqlalchemy import text

from dev.databases import create_temporary_database
from dev.fakes import create_fake_senders
from sweepline.app import create_app
from sweepline.config import Settings
from sweepline.database import create_database_engine, create_session_factory
from sweepline.jobs import JobContext
from sweepline.models import Base
from sweepline.models.user import Role
from tests.support.factories import Factory

pytest_plugins = ["tests.support.sockets"]

START_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)
GATEWAY_API_KEY = "test-gateway-key-0123456789abcdef"

hypothesis.settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=50,
    suppress_health_check=[
        hypothesis.HealthCheck.function_scoped_fixture,
        hypothesis.HealthCheck.too_slow,
    ],
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database("sweepline_test") as url:
        yield url


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    await engine.dispose()


@pytest.fixture(autouse=True)
def _minimize_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(bcrypt, "gensalt", partial(bcrypt.gensalt, rounds=4))


@pytest.fixture
def clock():
    """A frozen clock; `clock.shift(timedelta(...))` advances it."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
async def session_factory(engine, clock):
    """Sessions on a database whose tables are empty."""
    deletions = "".join(f"DELETE FROM {table};" for table in reversed(Base.metadata.sorted_tables))
    async with engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {deletions} END $$"))
    return create_session_factory(engine)


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret="test-jwt-secret-0123456789abcdef0",
        gateway_api_key=GATEWAY_API_KEY,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def senders():
    return create_fake_senders()


@pytest.fixture
async def app(settings, senders, session_factory):
    """The app without its lifespan: no background service runs unless a test starts it."""
    app = create_app(settings, senders)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def create_client(app):
    def create_token_client(token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        return AsyncClient(transport=ASGITransport(app), base_url="http://test", headers=headers)

    return create_token_client


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def gateway_client(create_client):
    return create_client(GATEWAY_API_KEY)


@pytest.fixture
def factory(session_factory, settings):
    return Factory(session_factory, settings)


@pytest.fixture
def sign_in(create_client, factory):
    """`await sign_in(user)` returns a client with a new token of `user`."""

    async def create_user_client(user):
        return create_client(await factory.create_token(user))

    return create_user_client


@pytest.fixture
def job_context(settings, senders, session_factory):
    return JobContext(
        settings, senders, session_factory, started_at=START_TIME - timedelta(hours=1)
    )


@pytest.fixture
def run_jobs(app, job_context):
    async def run_each_job():
        for job in app.state.jobs:
            await job.run(job_context)

    return run_each_job


@pytest.fixture
async def company(factory):
    return await factory.create_company(name="Lakeshore Sanitation")


@pytest.fixture
async def admin(factory, company):
    return await factory.create_user(Role.ADMIN, company, name="Dana Reyes")


@pytest.fixture
async def other_admin(factory):
    """An administrator of another company."""
    return await factory.create_user(Role.ADMIN, await factory.create_company())


@pytest.fixture
async def driver(factory, company):
    return await factory.create_user(Role.DRIVER, company, name="Luis Ortega", phone="+13125550142")


@pytest.fixture
async def officer(factory):
    return await factory.create_user(Role.OFFICER, name="Sam Whitfield")


@pytest.fixture
async def family(factory):
    """A family user who is not a member of any share."""
    return await factory.create_user(Role.FAMILY, name="Ana Ortega")


@pytest.fixture
async def vehicle(factory, company, driver):
    return await factory.create_vehicle(company, plate="SW-4821", driver_id=driver.id)


@pytest.fixture
async def admin_client(sign_in, admin):
    return await sign_in(admin)


@pytest.fixture
async def other_admin_client(sign_in, other_admin):
    return await sign_in(other_admin)


@pytest.fixture
async def driver_client(sign_in, driver):
    return await sign_in(driver)


@pytest.fixture
async def officer_client(sign_in, officer):
    return await sign_in(officer)


@pytest.fixture
async def family_client(sign_in, family):
    return await sign_in(family)
