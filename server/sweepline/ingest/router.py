import secrets
from collections import Counter
from typing import Annotated

import structlog
from fastapi import APIRouter, Body, Depends, Request
from pydantic import SkipValidation, ValidationError

from sweepline.authentication import BearerCredentials
from sweepline.config import Settings
from sweepline.errors import AuthenticationError, InvalidInputError, PayloadTooLargeError
from sweepline.ingest.schemas import MAX_RECORD_COUNT, GatewayRecord, IngestResult, RejectedRecord
from sweepline.ingest.service import MAX_CLOCK_SKEW, Outcome
from sweepline.ingest.writer import RecordWriter

logger = structlog.get_logger()
router = APIRouter(prefix="/gateway", tags=["gateway"])

# `validate_records` validates each record separately, so that one cannot fail the others.
UnvalidatedBody = Annotated[SkipValidation[GatewayRecord | list[GatewayRecord]], Body()]


async def authenticate_gateway(credentials: BearerCredentials, request: Request) -> None:
    # This module reads `app.state` directly: each dependency slows single-record requests.
    settings: Settings = request.app.state.settings
    expected_key = settings.gateway_api_key.get_secret_value().encode()
    if not (credentials and secrets.compare_digest(credentials.credentials.encode(), expected_key)):
        raise AuthenticationError("The bearer token is not the gateway API key")


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(
        f"{detail['loc'][0] if detail['loc'] else 'record'}: {detail['msg']}"
        for detail in error.errors()
    )


def validate_records(body: object) -> tuple[dict[int, GatewayRecord], dict[int, str]]:
    """Return the valid records, and the rejection reasons of the others, by index."""
    items = [body] if isinstance(body, dict) else body
    if not isinstance(items, list):
        raise InvalidInputError(
            "The body must be a record or an array of records, with Content-Type: application/json"
        )
    if len(items) > MAX_RECORD_COUNT:
        raise PayloadTooLargeError(
            f"record_count={len(items)} exceeds the limit of {MAX_RECORD_COUNT} records"
        )
    records, reasons = {}, {}
    for index, item in enumerate(items):
        try:
            records[index] = GatewayRecord.model_validate(item)
        except ValidationError as error:
            reasons[index] = describe_validation_error(error)
    return records, reasons


@router.post("/positions", dependencies=[Depends(authenticate_gateway)])
async def ingest_positions(body: UnvalidatedBody, request: Request) -> IngestResult:
    """Store one record or an array of records. A 200 response means that they are committed."""
    writer: RecordWriter = request.app.state.record_writer
    records, reasons = validate_records(body)
    outcomes = await writer.write_records(list(records.values()))
    for (index, record), outcome in zip(records.items(), outcomes, strict=True):
        if outcome is Outcome.UNKNOWN_TERMINAL:
            reasons[index] = f"terminalId: unknown terminal {record.terminal_id!r}"
        elif outcome is Outcome.FUTURE_TIMESTAMP:
            reasons[index] = (
                f"ts: {record.ts.isoformat()} of terminal {record.terminal_id!r} "
                f"is more than {MAX_CLOCK_SKEW.seconds} s in the future"
            )
        elif outcome is Outcome.BEFORE_TERMINAL_MOVE:
            reasons[index] = (
                f"ts: {record.ts.isoformat()} is before terminal {record.terminal_id!r} "
                "was detached from its previous vehicle"
            )
    if reasons:
        logger.warning("gateway_records_rejected", counts_by_reason=dict(Counter(reasons.values())))
    return IngestResult(
        accepted_count=outcomes.count(Outcome.ACCEPTED),
        duplicate_count=outcomes.count(Outcome.DUPLICATE),
        rejected_records=[
            RejectedRecord(index=index, reason=reason) for index, reason in sorted(reasons.items())
        ],
    )
