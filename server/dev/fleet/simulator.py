"""Drives the sample vehicles by posting their records to the gateway route."""

import asyncio
from datetime import datetime, timedelta

import numpy as np
import structlog
from httpx2 import AsyncClient, HTTPError

from dev.fleet.circuits import build_circuit
from dev.fleet.records import build_records, compute_travel_meters
from dev.fleet.vehicles import Reporting, SampleVehicle
from dev.gateway import Record, post_records
from sweepline.clock import get_current_time
from sweepline.models import VehicleState

TICK_INTERVAL = timedelta(seconds=3)
TICKS_PER_PARKED_RECORD = 30

logger = structlog.get_logger(__name__)


class Simulator:
    """Continues each reporting vehicle from its stored position."""

    def __init__(self, states: dict[SampleVehicle, VehicleState]) -> None:
        self._random = np.random.default_rng(0)
        self._tick_count = 0
        self._meters_by_vehicle = {
            vehicle: build_circuit(vehicle).locate_point(state.lat, state.lng)
            for vehicle, state in states.items()
            if vehicle.reporting in (Reporting.LIVE, Reporting.DELAYED) and state.lat and state.lng
        }

    def advance_fleet(self, now: datetime) -> list[Record]:
        """Move the vehicles by one `TICK_INTERVAL` and return the records that are due."""
        is_parked_record_due = self._tick_count % TICKS_PER_PARKED_RECORD == 0
        self._tick_count += 1
        return [
            self._advance_vehicle(vehicle, now)
            for vehicle in self._meters_by_vehicle
            if vehicle.speed_kmh > 0 or is_parked_record_due
        ]

    def _advance_vehicle(self, vehicle: SampleVehicle, now: datetime) -> Record:
        speeds_kmh = vehicle.speed_kmh * self._random.uniform(0.88, 1, size=1)
        meters = self._meters_by_vehicle[vehicle] + compute_travel_meters(speeds_kmh, TICK_INTERVAL)
        self._meters_by_vehicle[vehicle] = meters.item()
        [record] = build_records(vehicle, [now - vehicle.record_age], meters, speeds_kmh)
        return record


async def run_simulator(simulator: Simulator, client: AsyncClient) -> None:
    """Post records until cancelled."""
    while True:
        await asyncio.sleep(TICK_INTERVAL.total_seconds())
        try:
            await post_records(client, simulator.advance_fleet(get_current_time()))
        except HTTPError as error:
            logger.warning("simulator_request_failed", error=repr(error))
