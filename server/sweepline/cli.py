"""Operator commands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import asyncpg
import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import ProgrammingError
from sqlalchemy.ext.asyncio import AsyncSession

from sweepline.accounts.credentials import replace_password
from sweepline.accounts.identifiers import normalize_identifier
from sweepline.accounts.passwords import NewPassword
from sweepline.accounts.roles import COMPANY_ROLES, change_role, get_or_create_company
from sweepline.accounts.service import find_user
from sweepline.config import DatabaseSettings
from sweepline.database import create_database_engine, create_session_factory
from sweepline.geocoding import importer
from sweepline.geocoding.map_files import MapFileError
from sweepline.migrations import migrate_database
from sweepline.models import User
from sweepline.models.user import Role

cli = typer.Typer(
    help="Operate the Sweepline database at DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

IdentifierArgument = Annotated[
    str, typer.Argument(help="The account's e-mail, or its phone number with the country code.")
]


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise SystemExit("Set DATABASE_URL to a postgresql:// URL") from error
    except (OSError, asyncpg.PostgresError) as error:
        raise SystemExit(f"Cannot connect to DATABASE_URL: {error!r}") from error
    except ProgrammingError as error:
        raise SystemExit(f"{error.orig}. Has `sweepline migrate` run?") from error


def run_transaction(operation: Callable[[AsyncSession], Awaitable[None]]) -> None:
    async def connect_and_run() -> None:
        engine = create_database_engine(DatabaseSettings().database_url)
        try:
            async with create_session_factory(engine).begin() as session:
                await operation(session)
        finally:
            await engine.dispose()

    with report_database_errors():
        asyncio.run(connect_and_run())


async def get_user(session: AsyncSession, identifier: str) -> User:
    try:
        user = await find_user(session, normalize_identifier(identifier))
    except ValueError as error:
        raise typer.BadParameter(f"identifier={identifier!r}: {error}") from error
    if user is None:
        raise typer.BadParameter(f"identifier={identifier!r} has no account; register in the app")
    return user


@cli.command("migrate")
def apply_migrations() -> None:
    """Create the schema, or upgrade it to this release."""
    with report_database_errors():
        migrate_database(DatabaseSettings().database_url)
    print("The schema is up to date")


@cli.command()
def set_role(
    identifier: IdentifierArgument,
    role: Annotated[Role, typer.Argument(case_sensitive=False)],
    company: Annotated[
        str, typer.Option(help="The company of an admin or driver. A new name creates it.")
    ] = "",
) -> None:
    """Set the role of an account."""
    needs_company = role in COMPANY_ROLES
    if needs_company and not company.strip():
        raise typer.BadParameter(f"role={role} requires --company")
    if company and not needs_company:
        raise typer.BadParameter(f"role={role} does not take --company")

    async def update_role(session: AsyncSession) -> None:
        user = await get_user(session, identifier)
        company_id = (await get_or_create_company(session, company)).id if needs_company else None
        await change_role(session, user, role, company_id)

    run_transaction(update_role)
    print(f"{identifier} now has role={role}")


@cli.command()
def set_password(identifier: IdentifierArgument) -> None:
    """Prompt for a new password, and sign the account out on all devices."""
    password = typer.prompt("New password", hide_input=True, confirmation_prompt=True)
    try:
        TypeAdapter(NewPassword).validate_python(password)
    except ValidationError as error:
        raise typer.BadParameter(f"password: {error.errors()[0]['msg']}") from error

    async def update_password(session: AsyncSession) -> None:
        await replace_password(session, await get_user(session, identifier), password)

    run_transaction(update_password)
    print(f"{identifier} has a new password")


@cli.command()
def import_map(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Import roads and districts for addresses from an .osm.pbf or GeoJSON file."""
    try:
        run_transaction(lambda session: importer.import_map(session, file))
    except MapFileError as error:
        raise typer.BadParameter(str(error)) from error
