"""Reads named roads and districts from an OpenStreetMap extract or a GeoJSON file."""

import sys
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import Transformer

OSM_RELATION_LAYERS = {"multilinestrings", "other_relations"}
OSM_TAG_KEYS = {"highway", "boundary", "place"}
UNBUILT_HIGHWAY_VALUES = {"proposed", "construction"}
DISTRICT_PLACE_VALUES = {"town", "village", "hamlet", "suburb", "quarter", "neighbourhood"}


class MapFileError(Exception):
    """The file is unreadable or has no usable feature."""


@dataclass(frozen=True, slots=True)
class NamedGeometry:
    name: str
    geometry: shapely.Geometry


def list_layers(path: Path) -> list[str]:
    try:
        layers = pyogrio.list_layers(path)
    except DataSourceError as error:
        raise MapFileError(f"path={path} is not a readable .osm.pbf or GeoJSON file") from error
    return [name for name, _ in layers if name not in OSM_RELATION_LAYERS]


def read_layer(path: Path, layer_name: str) -> list[NamedGeometry]:
    """Return the layer's named roads and districts in WGS 84.

    A layer with OpenStreetMap tags is filtered by them. In any other, every named feature counts.
    """
    # GDAL's custom node index fails on extracts whose node IDs are not in ascending order.
    pyogrio.set_gdal_config_options({"OSM_USE_CUSTOM_INDEXING": "NO"})
    try:
        metadata, _, wkb_geometries, columns = pyogrio.raw.read(
            path, layer=layer_name, force_2d=True
        )
    except (DataSourceError, DataLayerError) as error:
        raise MapFileError(f"cannot read layer={layer_name} of path={path}: {error}") from error

    if metadata["crs"] is None:
        raise MapFileError(f"layer={layer_name} of path={path} has no coordinate reference system")

    keys = [field.lower() for field in metadata["fields"]]
    has_osm_tags = not OSM_TAG_KEYS.isdisjoint(keys)
    transformer = Transformer.from_crs(metadata["crs"], "EPSG:4326", always_xy=True)
    geometries = shapely.transform(
        shapely.from_wkb(wkb_geometries, on_invalid="ignore"),
        transformer.transform,
        interleaved=False,
    )

    features = []
    for geometry, *values in zip(geometries, *columns, strict=True):
        tags = dict(zip(keys, values, strict=True))
        name = " ".join(str(tags.get("name") or "").split())
        if not name:
            continue
        if not geometry:
            print(f"Skipped name={name!r}: its geometry is missing or invalid", file=sys.stderr)
        elif not has_osm_tags or _is_road_or_district(geometry, tags):
            _validate_bounds(name, geometry)
            features.append(NamedGeometry(name, geometry))
    return features


def _is_road_or_district(geometry: shapely.Geometry, tags: dict[str, Any]) -> bool:
    if shapely.get_dimensions(geometry) == 1:
        return bool(tags.get("highway")) and tags["highway"] not in UNBUILT_HIGHWAY_VALUES
    return tags.get("boundary") == "administrative" or tags.get("place") in DISTRICT_PLACE_VALUES


def _validate_bounds(name: str, geometry: shapely.Geometry) -> None:
    west, south, east, north = geometry.bounds
    if west < -180 or east > 180 or south < -90 or north > 90:
        raise MapFileError(
            f"feature name={name!r} has bounds={geometry.bounds}; "
            "coordinates must be degrees in [longitude, latitude] order"
        )
