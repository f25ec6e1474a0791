"""Plans closed routes along the streets of the preview basemap."""

import json
from functools import cache
from itertools import compress, pairwise

import networkx
import numpy as np
import shapely

from dev.fleet.areas import LngLat
from dev.paths import BASEMAP_DIRECTORY
from sweepline.geometry import compute_distance_meters

CITY_CENTER_BOUNDS = (-87.70, 41.84, -87.60, 41.935)
MAIN_ROAD_CLASSES = {"primary", "secondary", "tertiary"}
# Lines from neighbouring tiles connect only after snapping to a grid of about a meter.
SNAP_GRID_DEGREES = 1e-5


def plan_circuit(waypoints: list[LngLat], boundary: shapely.Polygon) -> shapely.LineString:
    """Return a closed route inside `boundary` that passes near each of `waypoints` in order."""
    graph = _build_subgraph(boundary)
    nodes = list(graph)
    coordinates = np.array(nodes)
    targets = [nodes[np.linalg.norm(coordinates - point, axis=1).argmin()] for point in waypoints]

    route = [targets[0]]
    for origin, destination in pairwise([*targets, targets[0]]):
        for node in networkx.shortest_path(graph, origin, destination, weight="meters")[1:]:
            is_backtracking = len(route) > 1 and node == route[-2]
            if is_backtracking:
                route.pop()
            else:
                route.append(node)
    return shapely.LineString(route)


@cache
def _build_subgraph(boundary: shapely.Polygon) -> networkx.Graph:
    """Return the largest connected part of the street graph inside `boundary`."""
    graph = _build_graph()
    nodes = list(graph)
    inside = graph.subgraph(compress(nodes, shapely.contains_xy(boundary, nodes))).copy()
    return inside.subgraph(max(networkx.connected_components(inside), key=len)).copy()


@cache
def _build_graph() -> networkx.Graph:
    features = json.loads((BASEMAP_DIRECTORY / "road.geojson").read_bytes())["features"]
    roads = [
        shapely.geometry.shape(feature["geometry"])
        for feature in features
        if feature["properties"]["class"] in MAIN_ROAD_CLASSES
    ]
    network = shapely.union_all(
        shapely.clip_by_rect(roads, *CITY_CENTER_BOUNDS), grid_size=SNAP_GRID_DEGREES
    )
    graph = networkx.Graph()
    for line in network.geoms:
        for start, end in pairwise(line.coords):
            meters = compute_distance_meters(start[1], start[0], end[1], end[0])
            graph.add_edge(start, end, meters=meters)
    return graph
