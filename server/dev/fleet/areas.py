"""The parts of Chicago in which the sample vehicles work."""

from dataclasses import dataclass, replace

LngLat = tuple[float, float]


@dataclass(frozen=True)
class Area:
    name: str
    depot: LngLat
    polygon: tuple[LngLat, ...]


NEAR_NORTH = Area(
    "Near North",
    depot=(-87.6475, 41.8857),
    polygon=(
        (-87.661, 41.883),
        (-87.618, 41.883),
        (-87.613, 41.893),
        (-87.625, 41.914),
        (-87.661, 41.914),
    ),
)
WEST_TOWN = Area(
    "West Town",
    depot=(-87.6669, 41.8853),
    polygon=((-87.69, 41.879), (-87.645, 41.879), (-87.655, 41.913), (-87.69, 41.913)),
)
LOOP = Area(
    "Loop and Greektown",
    depot=(-87.6473, 41.8818),
    polygon=((-87.66, 41.87), (-87.616, 41.87), (-87.616, 41.894), (-87.66, 41.894)),
)
LOOP_TO_ROOSEVELT_ROAD = replace(
    LOOP, polygon=((-87.66, 41.86), (-87.616, 41.86), (-87.616, 41.894), (-87.66, 41.894))
)
SOUTH_LOOP = Area(
    "South Loop",
    depot=(-87.6392, 41.8672),
    polygon=((-87.66, 41.849), (-87.612, 41.849), (-87.617, 41.879), (-87.66, 41.879)),
)
LOWER_WEST_SIDE = Area(
    "Lower West Side, Heart of Chicago and University Village",
    depot=(-87.6859, 41.8594),
    polygon=((-87.69, 41.848), (-87.644, 41.848), (-87.644, 41.877), (-87.69, 41.877)),
)
MEDICAL_DISTRICT = Area(
    "Illinois Medical District and Tri-Taylor overnight zone",
    depot=LOWER_WEST_SIDE.depot,
    polygon=((-87.69, 41.848), (-87.668, 41.848), (-87.668, 41.877), (-87.69, 41.877)),
)
