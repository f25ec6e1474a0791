"""The dev entry: the production app with fake senders, the /dev routes and CORS."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.accounts import GATEWAY_API_KEY
from dev.fakes import create_fake_senders
from dev.router import router
from sweepline.app import create_app
from sweepline.config import Settings

JWT_SECRET = "dev-jwt-secret-not-for-production-use"
# The browser preview, on this machine or at a private network address.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?"
)


def create_dev_app(database_url: str) -> FastAPI:
    settings = Settings(
        database_url=database_url, jwt_secret=JWT_SECRET, gateway_api_key=GATEWAY_API_KEY
    )
    app = create_app(settings, create_fake_senders())
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )
    return app
