"""Multi-row statements that bind one array per column.

Their SQL is the same for any number of rows, so it is compiled and prepared once.
"""

from collections.abc import Iterable, Sequence
from typing import Any

from sqlalchemy import ARRAY, TableValuedAlias, bindparam, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.types import TypeEngine

from sweepline.models import Base


def get_column_types(model: type[Base], names: Iterable[str]) -> dict[str, TypeEngine[Any]]:
    return {name: model.__table__.columns[name].type for name in names}


def build_unnest(column_types: dict[str, TypeEngine[Any]]) -> TableValuedAlias:
    """Return a table expression whose rows are bound with `build_array_parameters`."""
    arrays = [
        bindparam(f"array_{index}", type_=ARRAY(column_type, dimensions=1))
        for index, column_type in enumerate(column_types.values())
    ]
    return func.unnest(*arrays).table_valued(*column_types).render_derived()


def build_bulk_insert(model: type[Base], names: Sequence[str]) -> Insert:
    return insert(model).from_select(names, select(build_unnest(get_column_types(model, names))))


def build_array_parameters(rows: Iterable[Sequence[object]]) -> dict[str, Sequence[object]]:
    """Transpose one or more rows whose values are in the order of the statement's columns."""
    return {f"array_{index}": values for index, values in enumerate(zip(*rows, strict=True))}
