import pytest

from dev.app import create_dev_app


@pytest.fixture
async def app(database_url, session_factory):
    app = create_dev_app(database_url)
    yield app
    await app.state.engine.dispose()
