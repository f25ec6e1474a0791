"""Reduces a track to a number of positions that a phone can draw."""

from itertools import pairwise

import numpy as np
import shapely

from sweepline.playback.track import IndexArray, Track

MAX_POSITION_COUNT = 5_000
INITIAL_TOLERANCE_METERS = 5.0
TOLERANCE_GROWTH_FACTOR = 1.5


def thin_track(track: Track, required_indices: IndexArray) -> Track:
    """Return at most `MAX_POSITION_COUNT` positions that preserve the track's shape.

    The end points and `required_indices` always remain, so they must fit within the limit.
    """
    if len(track) <= MAX_POSITION_COUNT:
        return track

    required_indices = np.union1d(required_indices, [0, len(track) - 1])
    # The z coordinate carries each position's index through the simplification.
    vertices = np.column_stack([track.project_to_meters(), np.arange(len(track))])
    lines = [
        shapely.linestrings(vertices[first : last + 1])
        for first, last in pairwise(required_indices)
    ]

    shape_indices = np.arange(len(track))
    tolerance_meters = INITIAL_TOLERANCE_METERS
    while len(shape_indices) > MAX_POSITION_COUNT:
        lines = shapely.simplify(lines, tolerance_meters, preserve_topology=False)
        vertex_indices = shapely.get_coordinates(lines, include_z=True)[:, 2].astype(np.intp)
        shape_indices = np.union1d(vertex_indices, required_indices)
        tolerance_meters *= TOLERANCE_GROWTH_FACTOR

    # Evenly spaced positions fill the remainder, which restores timing along straight roads.
    remainder = MAX_POSITION_COUNT - len(shape_indices)
    timing_indices = np.linspace(0, len(track) - 1, remainder, dtype=np.intp)
    return track[np.union1d(shape_indices, timing_indices)]
