"""Errors that the API reports as `{code, message, fieldErrors?}`."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar

from fastapi import HTTPException

from sweepline.schemas import ApiModel


class ErrorCode(StrEnum):
    """The machine-readable cause of an error. The app translates each value."""

    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    CONFLICT = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    CHANNEL_UNAVAILABLE = auto()
    CODE_INVALID = auto()

    INVALID_CREDENTIALS = auto()
    PASSWORD_INCORRECT = auto()
    PHONE_TAKEN = auto()
    EMAIL_TAKEN = auto()
    IDENTIFIER_REQUIRED = auto()

    PLATE_TAKEN = auto()
    TERMINAL_TAKEN = auto()
    DRIVER_TAKEN = auto()
    DRIVER_NOT_FOUND = auto()
    INVITATION_NOT_APPLICABLE = auto()
    PHOTO_INVALID = auto()
    PHOTO_TOO_LARGE = auto()

    GEOFENCE_NOT_FOUND = auto()
    GEOFENCE_INVALID = auto()
    GEOFENCE_NAME_TAKEN = auto()
    GEOFENCE_IN_USE = auto()

    RANGE_TOO_LONG = auto()
    RANGE_REVERSED = auto()

    ALARM_ALREADY_HANDLED = auto()
    SOS_ALREADY_HANDLED = auto()

    SHARE_LIMIT_REACHED = auto()


class FieldError(ApiModel):
    field: str
    code: ErrorCode
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: list[FieldError] | None = None


class ApiError(HTTPException):
    """Base class. `field` is the camelCase name of the request field that caused the error."""

    status: ClassVar[HTTPStatus]
    default_code: ClassVar[ErrorCode]

    def __init__(
        self,
        message: str,
        *,
        code: ErrorCode | None = None,
        field: str | None = None,
        headers: dict[str, str] | None = None,
    ) -> None:
        super().__init__(self.status, message, headers)
        self.code = code or self.default_code
        self.field = field


class AuthenticationError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    default_code = ErrorCode.UNAUTHENTICATED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    default_code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    default_code = ErrorCode.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    default_code = ErrorCode.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    default_code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    default_code = ErrorCode.VALIDATION_FAILED


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    default_code = ErrorCode.RATE_LIMITED
