"""Generates the gateway records of a sample vehicle."""

from datetime import datetime, timedelta

import numpy as np

from dev.fleet.circuits import build_circuit
from dev.fleet.vehicles import SampleVehicle
from dev.gateway import Record
from sweepline.geometry import KMH_PER_METER_PER_SECOND, FloatArray, compute_bearing_degrees
from sweepline.models.vehicle import VehicleType

SHIFT_RECORD_INTERVAL = timedelta(seconds=15)
RECORDS_PER_MINUTE = timedelta(minutes=1) // SHIFT_RECORD_INTERVAL
WORKING_SPEEDS_KMH = {
    VehicleType.SWEEPER: 8,
    VehicleType.TANKER: 10,
    VehicleType.COMPACTOR: 12,
    VehicleType.OTHER: 18,
}
STOP_PROGRESS_VALUES = np.array([0.22, 0.47, 0.78])
HEADING_BASELINE_METERS = 5


def build_shift_speeds(
    vehicle: SampleVehicle, progress: float, random: np.random.Generator
) -> FloatArray:
    """Return the speed at each record of a shift that covers `progress` of the circuit."""
    distance_km = build_circuit(vehicle).length_meters * progress / 1000
    interval_hours = SHIFT_RECORD_INTERVAL / timedelta(hours=1)
    record_count = round(distance_km / WORKING_SPEEDS_KMH[vehicle.type] / interval_hours)
    weights = random.uniform(0.7, 1.3, record_count)
    speeds_kmh = weights / weights.sum() * distance_km / interval_hours

    stop_fractions = STOP_PROGRESS_VALUES[progress > STOP_PROGRESS_VALUES] / progress
    stop_indices = (stop_fractions * record_count).astype(int)
    stop_lengths = random.integers(6, 20, len(stop_indices)) * RECORDS_PER_MINUTE
    # Index 0 adds the record at the depot.
    return np.insert(speeds_kmh, [0, *np.repeat(stop_indices, stop_lengths)], 0)


def build_shift_records(
    vehicle: SampleVehicle, speeds_kmh: FloatArray, start: datetime
) -> list[Record]:
    meters = compute_travel_meters(speeds_kmh, SHIFT_RECORD_INTERVAL).cumsum()
    timestamps = [start + index * SHIFT_RECORD_INTERVAL for index in range(len(meters))]
    return build_records(vehicle, timestamps, meters, speeds_kmh)


def compute_travel_meters(speeds_kmh: FloatArray, interval: timedelta) -> FloatArray:
    return speeds_kmh / KMH_PER_METER_PER_SECOND * interval.total_seconds()


def build_records(
    vehicle: SampleVehicle, timestamps: list[datetime], meters: FloatArray, speeds_kmh: FloatArray
) -> list[Record]:
    circuit = build_circuit(vehicle)
    points = circuit.interpolate_coordinates(meters).round(6).tolist()
    previous_points = circuit.interpolate_coordinates(meters - HEADING_BASELINE_METERS).tolist()
    return [
        {
            "terminalId": vehicle.terminal_id,
            "ts": ts,
            "lat": point[0],
            "lng": point[1],
            "speedKmh": speed_kmh,
            "heading": compute_bearing_degrees(*previous_point, *point),
            "accOn": speed_kmh > 0,
            "voltage": vehicle.voltage,
        }
        for ts, point, previous_point, speed_kmh in zip(
            timestamps, points, previous_points, speeds_kmh.round(1).tolist(), strict=True
        )
    ]
