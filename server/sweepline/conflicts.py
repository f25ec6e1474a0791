"""Conversion of unique violations to errors that name a request field."""

from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.database import get_violated_constraint
from sweepline.errors import ConflictError, ErrorCode


@asynccontextmanager
async def report_field_conflicts(
    session: AsyncSession, field_and_code_by_constraint: Mapping[str, tuple[str, ErrorCode]]
) -> AsyncIterator[None]:
    """Flush the enclosed writes, and raise `ConflictError` if they violate a listed constraint."""
    try:
        yield
        await session.flush()
    except IntegrityError as error:
        constraint = get_violated_constraint(error)
        if constraint is None or constraint not in field_and_code_by_constraint:
            raise
        field, code = field_and_code_by_constraint[constraint]
        raise ConflictError(f"{field} is already in use", code=code, field=field) from error
