"""Loads a period of a vehicle's history and turns it into a playback."""

import asyncio
import math
from datetime import UTC, datetime, timedelta
from uuid import UUID

import numpy as np
from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.errors import ErrorCode, InvalidInputError
from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import Alarm, Position
from sweepline.playback.analysis import Stop, analyze_track
from sweepline.playback.schemas import (
    Playback,
    PlaybackAlarm,
    PlaybackGap,
    PlaybackPosition,
    PlaybackStop,
)
from sweepline.playback.track import Track
from sweepline.visibility import VehicleAccess

MAX_PERIOD = timedelta(days=7)


def validate_period(start: datetime, end: datetime) -> None:
    if end <= start:
        raise InvalidInputError(
            f"end={end.isoformat()} must be after start={start.isoformat()}",
            code=ErrorCode.RANGE_REVERSED,
            field="end",
        )
    if end - start > MAX_PERIOD:
        raise InvalidInputError(
            f"end={end.isoformat()} must be within {MAX_PERIOD.days} days "
            f"of start={start.isoformat()}",
            code=ErrorCode.RANGE_TOO_LONG,
            field="end",
        )


async def load_playback(
    session: AsyncSession, geocoder: Geocoder, access: VehicleAccess, start: datetime, end: datetime
) -> Playback:
    visible_start = max(start, access.visible_since or start)
    track = await _load_track(session, access.vehicle.id, visible_start, end)
    alarms = await _load_alarms(session, access.vehicle.id, visible_start, end)
    visible_since = visible_start if visible_start > start else None
    return await asyncio.to_thread(_build_playback, geocoder, track, alarms, visible_since)


async def _load_track(
    session: AsyncSession, vehicle_id: UUID, start: datetime, end: datetime
) -> Track:
    is_in_period = and_(Position.vehicle_id == vehicle_id, Position.ts >= start, Position.ts < end)
    # `find_outliers` accepts the first position, so the track starts at one that ingest accepted.
    first_ts = (
        select(func.min(Position.ts))
        .where(is_in_period, ~Position.is_outlier)
        .correlate(None)
        .scalar_subquery()
    )
    columns = [
        func.date_part("epoch", Position.ts),
        Position.lat,
        Position.lng,
        func.coalesce(Position.speed_kmh, math.nan),
    ]
    # Each column arrives as one string of big-endian doubles, so that the event loop creates no
    # Python object per position.
    result = await session.execute(
        select(*(func.string_agg(func.float8send(column), b"") for column in columns)).where(
            is_in_period, Position.ts >= first_ts
        )
    )
    track = Track(*(np.frombuffer(data or b"", ">f8").astype(np.float64) for data in result.one()))
    return track[np.argsort(track.epoch_seconds, kind="stable")]


async def _load_alarms(
    session: AsyncSession, vehicle_id: UUID, start: datetime, end: datetime
) -> list[PlaybackAlarm]:
    rows = await session.execute(
        select(Alarm.id, Alarm.type, Alarm.started_at, Alarm.lat, Alarm.lng)
        .where(Alarm.vehicle_id == vehicle_id, Alarm.started_at >= start, Alarm.started_at < end)
        .order_by(Alarm.started_at)
    )
    return [PlaybackAlarm.model_validate(row) for row in rows]


def _build_playback(
    geocoder: Geocoder, track: Track, alarms: list[PlaybackAlarm], visible_since: datetime | None
) -> Playback:
    route = analyze_track(track)
    return Playback(
        positions=_build_positions(route.track),
        stops=_build_stops(geocoder, route.stops),
        gaps=[
            PlaybackGap(
                started_at=datetime.fromtimestamp(gap.start_epoch_seconds, UTC),
                ended_at=datetime.fromtimestamp(gap.end_epoch_seconds, UTC),
            )
            for gap in route.gaps
        ],
        alarms=alarms,
        distance_km=round(route.distance_meters / 1000, 3),
        driving_seconds=round(route.driving_seconds),
        visible_since=visible_since,
    )


def _build_positions(track: Track) -> list[PlaybackPosition]:
    rows = np.column_stack([track.epoch_seconds, track.lats, track.lngs, track.speeds_kmh.round(1)])
    return [
        PlaybackPosition(
            ts=datetime.fromtimestamp(epoch_seconds, UTC),
            lat=lat,
            lng=lng,
            speed_kmh=None if math.isnan(speed_kmh) else speed_kmh,
        )
        for epoch_seconds, lat, lng, speed_kmh in rows.tolist()
    ]


def _build_stops(geocoder: Geocoder, stops: list[Stop]) -> list[PlaybackStop]:
    addresses = geocoder.find_addresses([stop.lat for stop in stops], [stop.lng for stop in stops])
    return [
        PlaybackStop(
            arrived_at=datetime.fromtimestamp(stop.arrival_epoch_seconds, UTC),
            departed_at=datetime.fromtimestamp(stop.departure_epoch_seconds, UTC),
            duration_seconds=round(stop.departure_epoch_seconds - stop.arrival_epoch_seconds),
            lat=stop.lat,
            lng=stop.lng,
            address=address.label,
        )
        for stop, address in zip(stops, addresses, strict=True)
    ]
