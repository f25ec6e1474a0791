"""Creates, acknowledges and resolves SOS calls."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.authentication import Admin
from sweepline.clock import get_current_time
from sweepline.delivery.schemas import NotificationData
from sweepline.delivery.service import Push, enqueue_pushes
from sweepline.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from sweepline.events import Audience, Topic, publish_change
from sweepline.geocoding.geocoder import Geocoder
from sweepline.models import Delivery, SosCall, User, Vehicle, VehicleState
from sweepline.models.delivery import DeliveryChannel
from sweepline.models.sos_call import PositionSource, SosState
from sweepline.models.user import Role
from sweepline.sos.messages import format_push_body, format_push_title
from sweepline.sos.queries import build_position, find_sent_call, get_call
from sweepline.sos.schemas import SosCallCreate, SosCallSchema, SosPosition

ESCALATION_DELAY = timedelta(seconds=60)


async def create_call(
    session: AsyncSession, geocoder: Geocoder, driver: User, request: SosCallCreate
) -> SosCallSchema:
    """Return the new call, or the driver's existing call with the same `client_ref`."""
    if driver.role != Role.DRIVER or driver.company_id is None:
        # Refusing the resend of a stored call would report that nobody was alerted.
        if sent_call := await find_sent_call(session, geocoder, driver, request.client_ref):
            return sent_call
        raise ForbiddenError(f"role={driver.role} is not allowed; expected role={Role.DRIVER}")

    now = get_current_time()
    admins = await list_admins(session, driver.company_id)
    vehicle_state = await find_vehicle_state(session, driver, request.vehicle_id)
    unique_key = {"user_id": driver.id, "client_ref": request.client_ref}
    new_call = await session.scalar(
        insert(SosCall)
        .values(
            **unique_key,
            **build_position_values(request, vehicle_state),
            company_id=driver.company_id,
            vehicle_id=vehicle_state.vehicle_id if vehicle_state else None,
            alerted_admin_count=len(admins),
            triggered_at=min(request.triggered_at, now),
            created_at=now,
            escalation_due_at=now + ESCALATION_DELAY,
        )
        .on_conflict_do_nothing()
        .returning(SosCall)
    )
    if new_call is None:
        result = await session.execute(select(SosCall.id).filter_by(**unique_key))
        return await get_call(session, geocoder, driver, result.scalar_one())
    call = await get_call(session, geocoder, driver, new_call.id)
    position = build_position(new_call, geocoder)
    pushes = [build_push(call, position, admin) for admin in admins]
    await enqueue_pushes(session, pushes, sos_call_id=call.id)
    await publish_call_change(session, new_call)
    return call


async def list_admins(session: AsyncSession, company_id: UUID) -> Sequence[User]:
    statement = select(User).where(User.company_id == company_id, User.role == Role.ADMIN)
    return (await session.scalars(statement)).all()


async def find_vehicle_state(
    session: AsyncSession, driver: User, vehicle_id: UUID | None
) -> VehicleState | None:
    """Use `vehicle_id` if it is in the driver's company, and otherwise the assigned vehicle.

    A queued call can name a vehicle that was since deleted or reassigned. It is not refused, and
    does not wait for a deletion that is in progress.
    """
    return await session.scalar(
        select(VehicleState)
        .join(Vehicle)
        .where(
            Vehicle.company_id == driver.company_id,
            or_(Vehicle.id == vehicle_id, Vehicle.driver_id == driver.id),
        )
        .order_by(Vehicle.id.is_distinct_from(vehicle_id))
        .limit(1)
        .with_for_update(of=Vehicle, read=True, key_share=True, skip_locked=True)
    )


def build_position_values(
    request: SosCallCreate, vehicle_state: VehicleState | None
) -> dict[str, object]:
    if request.lat is not None:
        return {
            "lat": request.lat,
            "lng": request.lng,
            "position_ts": min(request.position_ts or request.triggered_at, get_current_time()),
            "position_source": PositionSource.PHONE,
        }
    if vehicle_state and vehicle_state.position_ts:
        return {
            "lat": vehicle_state.lat,
            "lng": vehicle_state.lng,
            "position_ts": vehicle_state.position_ts,
            "position_source": PositionSource.TERMINAL,
        }
    return {}


def build_push(call: SosCallSchema, position: SosPosition | None, admin: User) -> Push:
    return Push(
        user_id=admin.id,
        title=format_push_title(call.driver_name, admin.language),
        body=format_push_body(call.plate, position, admin.language),
        data=NotificationData(type="sos", id=call.id),
    )


async def acknowledge_call(session: AsyncSession, admin: Admin, call_id: UUID) -> None:
    call = await change_state(session, admin, call_id, SosState.RECEIVED)
    call.acknowledged_at = get_current_time()
    call.acknowledged_by = admin.user.id


async def resolve_call(session: AsyncSession, admin: Admin, call_id: UUID) -> None:
    call = await change_state(session, admin, call_id, SosState.RESOLVED)
    call.resolved_at = get_current_time()
    call.resolved_by = admin.user.id


async def change_state(
    session: AsyncSession, admin: Admin, call_id: UUID, state: SosState
) -> SosCall:
    """Move the call forward to `state` and cancel its escalation, pending voice calls included."""
    call = await session.scalar(
        select(SosCall).filter_by(id=call_id, company_id=admin.company_id).with_for_update()
    )
    if call is None:
        raise NotFoundError(f"call_id={call_id} was not found")
    if call.state in (state, SosState.RESOLVED):
        raise ConflictError(
            f"call_id={call_id} already has state={call.state}", code=ErrorCode.SOS_ALREADY_HANDLED
        )
    await session.execute(
        delete(Delivery).filter_by(sos_call_id=call.id, channel=DeliveryChannel.VOICE)
    )
    await publish_call_change(session, call)
    call.state = state
    call.escalation_due_at = None
    return call


async def publish_call_change(session: AsyncSession, call: SosCall) -> None:
    await publish_change(session, Topic.SOS_CALLS, Audience.COMPANY_ADMINS, [call.company_id])
    await publish_change(session, Topic.SOS_CALLS, Audience.USERS, [call.user_id])
