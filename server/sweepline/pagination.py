"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sweepline.errors import InvalidInputError
from sweepline.schemas import Timestamp, normalize_text

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 2000

SortColumn = InstrumentedAttribute[Any] | ColumnElement[Any]
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=1000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageDependency = Annotated[PageRequest, Depends(get_page_request)]


def build_type_adapter(python_type: type) -> TypeAdapter[Any]:
    return TypeAdapter(Timestamp if python_type is datetime else python_type)


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: Sequence[SortColumn]) -> list[ColumnElement[Any]]:
    try:
        return [
            literal(
                build_type_adapter(column.type.python_type).validate_python(normalize_text(value)),
                column.type,
            )
            for column, value in zip(
                sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True
            )
        ]
    except (TypeError, ValueError) as error:
        raise InvalidInputError(f"cursor={cursor!r} is malformed", field="cursor") from error


async def fetch_page(
    session: AsyncSession,
    statement: AnySelect,
    page: PageRequest,
    sort_columns: Sequence[SortColumn],
    *,
    descending: bool = False,
) -> tuple[Sequence[AnyRow], str | None]:
    """Return one page of `statement` and the next page's cursor.

    `sort_columns` must be unique together and not nullable. They are appended to each row.
    """
    if page.cursor:
        sort_key = tuple_(*sort_columns)
        cursor_key = tuple_(*decode_cursor(page.cursor, sort_columns))
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    statement = (
        statement.add_columns(*(column.label(None) for column in sort_columns))
        .order_by(*(column.desc() if descending else column.asc() for column in sort_columns))
        .limit(page.limit + 1)
    )
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    return rows[:-1], encode_cursor(rows[-2][-len(sort_columns) :])
