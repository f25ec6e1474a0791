"""Conversion of exceptions to error responses."""

from collections.abc import Mapping
from http import HTTPStatus

import asyncpg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from sweepline.database import get_violated_constraint
from sweepline.errors import ApiError, ErrorCode, ErrorResponse, FieldError

logger = structlog.get_logger()

MAX_FIELD_ERROR_COUNT = 20

# SQLSTATE classes: connection exception, transaction rollback, insufficient resources,
# object not in prerequisite state, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "55", "57")


def build_error_response(
    status: int,
    code: ErrorCode,
    message: str,
    field_errors: list[FieldError] | None = None,
    headers: Mapping[str, str] | None = None,
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message, field_errors=field_errors)
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    field_errors = None
    if error.field is not None:
        field_errors = [FieldError(field=error.field, code=error.code, message=error.detail)]
    return build_error_response(error.status, error.code, error.detail, field_errors, error.headers)


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Handle the framework's own errors: an unknown route or method, or an unparsable body."""
    is_bad_request = error.status_code == HTTPStatus.BAD_REQUEST
    code = ErrorCode.VALIDATION_FAILED if is_bad_request else ErrorCode.NOT_FOUND
    return build_error_response(error.status_code, code, error.detail, headers=error.headers)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    field_errors = [
        FieldError(
            field=".".join(str(part) for part in detail["loc"][1:]) or "body",
            code=ErrorCode.VALIDATION_FAILED,
            message=detail["msg"],
        )
        for detail in error.errors()[:MAX_FIELD_ERROR_COUNT]
    ]
    message = "; ".join(f"{item.field}: {item.message}" for item in field_errors)
    return build_error_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.VALIDATION_FAILED, message, field_errors
    )


async def handle_integrity_error(
    _request: Request, error: sqlalchemy_errors.IntegrityError
) -> JSONResponse:
    """Handle a write that lost a race, such as one that refers to a row deleted meanwhile."""
    message = f"The request violates constraint {get_violated_constraint(error)}"
    return build_error_response(HTTPStatus.CONFLICT, ErrorCode.CONFLICT, message)


async def handle_stale_data_error(_request: Request, _error: StaleDataError) -> JSONResponse:
    message = "The request updates a row that a concurrent request deleted"
    return build_error_response(HTTPStatus.CONFLICT, ErrorCode.CONFLICT, message)


async def handle_unavailable_resource(_request: Request, error: Exception) -> JSONResponse:
    logger.warning("resource_unavailable", error=repr(error))
    message = "The database or the media directory is unavailable; retry the request"
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, message
    )


async def handle_database_error(
    request: Request, error: sqlalchemy_errors.DBAPIError
) -> JSONResponse:
    sqlstate = getattr(error.orig, "sqlstate", None) or ""
    if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES):
        return await handle_unavailable_resource(request, error)
    raise error


async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
    message = f"Unhandled {type(error).__name__}; the server log has the traceback"
    return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, message)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(sqlalchemy_errors.IntegrityError)(handle_integrity_error)
    app.exception_handler(StaleDataError)(handle_stale_data_error)
    app.exception_handler(sqlalchemy_errors.DBAPIError)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
    # SQLAlchemy does not wrap the errors of a failed connection attempt.
    for error_class in (OSError, asyncpg.PostgresError, sqlalchemy_errors.TimeoutError):
        app.exception_handler(error_class)(handle_unavailable_resource)
