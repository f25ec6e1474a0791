"""Multi-row inserts that bind one array per column.

Their SQL is the same for any number of rows, so it is compiled and prepared once.
"""

from collections.abc import Iterable, Sequence

from sqlalchemy import ARRAY, bindparam, func, select
from sqlalchemy.dialects.postgresql import Insert, insert

from sweepline.models import Base


def build_bulk_insert(model: type[Base], column_names: Sequence[str]) -> Insert:
    """Return an `INSERT ... unnest` to execute with the result of `build_array_parameters`."""
    arrays = [
        bindparam(f"array_{index}", type_=ARRAY(model.__table__.columns[name].type, dimensions=1))
        for index, name in enumerate(column_names)
    ]
    rows = func.unnest(*arrays).table_valued(*column_names).render_derived()
    return insert(model).from_select(column_names, select(rows))


def build_array_parameters(rows: Iterable[Sequence[object]]) -> dict[str, Sequence[object]]:
    """Transpose one or more rows whose values are in the order of the statement's columns."""
    return {f"array_{index}": values for index, values in enumerate(zip(*rows, strict=True))}
