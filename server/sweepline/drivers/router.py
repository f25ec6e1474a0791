from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from sweepline.authentication import CurrentAdmin, CurrentUser
from sweepline.codes import CodeRedemption, limit_code_guesses
from sweepline.database import SessionDependency
from sweepline.drivers import invitations, service
from sweepline.drivers.schemas import CompanySchema, DriverInvitationSchema, DriverSchema
from sweepline.pagination import PageDependency
from sweepline.rate_limits import ClientAddress
from sweepline.schemas import Page

router = APIRouter(tags=["drivers"])


@router.get("/drivers")
async def list_drivers(
    session: SessionDependency, admin: CurrentAdmin, page: PageDependency
) -> Page[DriverSchema]:
    return await service.list_drivers(session, admin.company_id, page)


@router.delete("/drivers/{driver_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_driver(session: SessionDependency, admin: CurrentAdmin, driver_id: UUID) -> None:
    """Remove a driver from the company and from their vehicle. Their account stays."""
    await service.remove_driver(session, admin.company_id, driver_id)


@router.post("/driver-invitations", status_code=HTTPStatus.CREATED)
async def create_driver_invitation(
    session: SessionDependency, admin: CurrentAdmin
) -> DriverInvitationSchema:
    """Create a single-use code that is valid for 7 days. Earlier codes stay valid."""
    return DriverInvitationSchema.model_validate(invitations.create_invitation(session, admin))


@router.post("/driver-invitations/redeem")
async def redeem_driver_invitation(
    session: SessionDependency,
    user: CurrentUser,
    client_address: ClientAddress,
    body: CodeRedemption,
) -> CompanySchema:
    async with limit_code_guesses(session, user, client_address):
        company = await invitations.redeem_invitation(session, user.id, body.code)
    return CompanySchema.model_validate(company)


@router.get("/companies")
async def list_companies(
    session: SessionDependency, _admin: CurrentAdmin, page: PageDependency
) -> Page[CompanySchema]:
    """List the companies that an administrator can address a notice to."""
    return await service.list_companies(session, page)
