"""The body of the `import-map` command."""

from pathlib import Path

import shapely
from rich.progress import Progress
from sqlalchemy import delete, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.geocoding.map_files import MapFileError, list_layers, read_layer
from sweepline.models import MapFeature

INSERT_BATCH_SIZE = 5_000


async def import_map(session: AsyncSession, path: Path) -> None:
    """Store the file's roads and districts, replacing those of an earlier file of the same name.

    Prints progress and a summary. Raises `MapFileError` before any write if the file is unusable.
    """
    with Progress(transient=True) as progress:
        features = [
            feature
            for layer_name in progress.track(list_layers(path), description="Reading")
            for feature in read_layer(path, layer_name)
        ]
        if not features:
            raise MapFileError(f"path={path} has no road or district with a 'name' property")

        # One row per part keeps the bounding boxes in the spatial index small.
        rows = [
            {"file_name": path.name, "name": feature.name, "geometry": part.wkb}
            for feature in features
            for part in shapely.get_parts(feature.geometry)
        ]
        await session.execute(delete(MapFeature).where(MapFeature.file_name == path.name))
        for offset in progress.track(range(0, len(rows), INSERT_BATCH_SIZE), description="Storing"):
            await session.execute(insert(MapFeature), rows[offset : offset + INSERT_BATCH_SIZE])

    road_count = sum(shapely.get_dimensions(feature.geometry) == 1 for feature in features)
    district_count = len(features) - road_count
    print(f"Imported {path.name}: road_count={road_count}, district_count={district_count}")
