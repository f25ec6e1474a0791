"""The sample vehicles, and what each is doing while the dev server runs."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto

from dev.accounts import ACCOUNTS
from dev.fleet.areas import (
    LOOP,
    LOOP_TO_ROOSEVELT_ROAD,
    LOWER_WEST_SIDE,
    MEDICAL_DISTRICT,
    NEAR_NORTH,
    SOUTH_LOOP,
    WEST_TOWN,
    Area,
)
from sweepline.models.vehicle import VehicleType


class Reporting(Enum):
    LIVE = auto()
    DELAYED = auto()
    STOPPED = auto()
    NEVER = auto()


# The age of the newest record. 7 minutes is stale, but not yet offline.
RECORD_AGES = {Reporting.DELAYED: timedelta(minutes=7), Reporting.STOPPED: timedelta(minutes=89)}
TYPES_BY_PLATE_PREFIX = {
    "SW": VehicleType.SWEEPER,
    "CP": VehicleType.COMPACTOR,
    "TK": VehicleType.TANKER,
}


@dataclass(frozen=True)
class SampleVehicle:
    """A vehicle that drove `progress` of its circuit, then held `speed_kmh` for `hold_minutes`."""

    plate: str
    driver_name: str | None
    area: Area
    speed_kmh: float
    progress: float = 0.6
    hold_minutes: int = 3
    voltage: float = 13.8
    reporting: Reporting = Reporting.LIVE
    geofence_override: Area | None = None

    @property
    def type(self) -> VehicleType:
        return TYPES_BY_PLATE_PREFIX.get(self.plate[:2], VehicleType.OTHER)

    @property
    def terminal_id(self) -> str:
        return f"013800{self.plate[-4:]}00"

    @property
    def geofence(self) -> Area:
        return self.geofence_override or self.area

    @property
    def record_age(self) -> timedelta:
        return RECORD_AGES.get(self.reporting, timedelta())


LAKESHORE_VEHICLES = [
    # Moving
    SampleVehicle("SW-4821", ACCOUNTS["driver"].name, NEAR_NORTH, 25),
    SampleVehicle("SW-5512", "Grace Okafor", NEAR_NORTH, 11, progress=0.3),
    SampleVehicle("CP-2958", "Tomasz Nowak", NEAR_NORTH, 22, progress=0.8),
    SampleVehicle("UT-8140", "Priya Nair", NEAR_NORTH, 34, progress=0.45),
    SampleVehicle("TK-2207", "Marcus Bell", LOOP, 13, progress=0.4),
    SampleVehicle("SW-1763", "Elena Petrova", LOOP, 9, progress=0.7),
    SampleVehicle("CP-3375", "Andre Lewis", LOOP, 21, progress=0.25),
    SampleVehicle("SW-6094", "Hana Kim", WEST_TOWN, 12, progress=0.3),
    SampleVehicle("CP-8512", "Omar Farouk", WEST_TOWN, 26, progress=0.55),
    SampleVehicle("TK-5639", "Joy Mensah", WEST_TOWN, 16, progress=0.8),
    SampleVehicle("SW-9027", "Victor Ruiz", SOUTH_LOOP, 10, progress=0.3),
    SampleVehicle("CP-4463", "Nina Kowalski", SOUTH_LOOP, 23, progress=0.5),
    SampleVehicle("TK-7718", "Caleb Young", SOUTH_LOOP, 15, progress=0.7),
    SampleVehicle("UT-3056", "Ivy Tran", SOUTH_LOOP, 31, progress=0.85),
    # Parked
    SampleVehicle("CP-4826", "Derek Shaw", WEST_TOWN, 0, progress=0.9, hold_minutes=18),
    SampleVehicle("CP-7751", "Mei Chen", SOUTH_LOOP, 0, progress=0.2, hold_minutes=25),
    SampleVehicle("TK-1385", "Paul Novak", NEAR_NORTH, 0, progress=0.5, hold_minutes=9),
    SampleVehicle("SW-2649", None, WEST_TOWN, 0, progress=1, hold_minutes=45),
    SampleVehicle("UT-6271", None, SOUTH_LOOP, 0, progress=1, hold_minutes=70),
    # Parked, after leaving its geofence and returning
    SampleVehicle(
        "SW-3310", "Rosa Marino", LOOP_TO_ROOSEVELT_ROAD, 0, progress=0.95, geofence_override=LOOP
    ),
    # Stale, offline, overspeed, and the vehicle with the tamper event
    SampleVehicle("SW-7406", "Leon Fischer", NEAR_NORTH, 24, reporting=Reporting.DELAYED),
    SampleVehicle("TK-0482", "Aisha Grant", NEAR_NORTH, 14, reporting=Reporting.STOPPED),
    SampleVehicle("CP-1094", "Ray Sullivan", WEST_TOWN, 74),
    SampleVehicle("CP-6630", "Jonah Weiss", SOUTH_LOOP, 0, progress=0.9, hold_minutes=40),
]

# The longest realistic values, for checking narrow screens.
LONG_NAME_VEHICLES = [
    SampleVehicle("CPWM-88046", ACCOUNTS["longDriver"].name, LOWER_WEST_SIDE, 22),
    # Low voltage, boundary, overtime, and a terminal that has never reported
    SampleVehicle("SWMW-60938", "Bartholomew Featherstonehaugh", LOWER_WEST_SIDE, 10, voltage=11.2),
    SampleVehicle(
        "TKWM-40685",
        "Anastasia Vandenberghe-Okonkwo",
        LOWER_WEST_SIDE,
        0,
        progress=0.5,
        geofence_override=MEDICAL_DISTRICT,
    ),
    SampleVehicle(
        "CPMW-99304", "Venkatanarasimha Subramaniam", LOWER_WEST_SIDE, 0, hold_minutes=25 * 60
    ),
    SampleVehicle("UTWM-20590", None, LOWER_WEST_SIDE, 0, reporting=Reporting.NEVER),
]

SAMPLE_VEHICLES = LAKESHORE_VEHICLES + LONG_NAME_VEHICLES
