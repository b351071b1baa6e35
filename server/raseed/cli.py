"""The `raseed` command. Each subcommand imports only what it uses, so that it starts quickly."""

import json
from collections.abc import Awaitable, Callable
from pathlib import Path
from typing import TYPE_CHECKING, Any, TypeVar

import click

from raseed.clock import get_system_time

if TYPE_CHECKING:
    from sqlmodel.ext.asyncio.session import AsyncSession

ResultT = TypeVar("ResultT")


@click.group()
@click.version_option(package_name="raseed")
def main() -> None:
    """Administer a Raseed server."""


@main.group("api-keys")
def manage_api_keys() -> None:
    """Manage the finance office's keys. Needs DATABASE_URL."""


@manage_api_keys.command("create")
@click.argument("name")
def create_key(name: str) -> None:
    """Print a new key. Only its hash is stored; audit events show NAME."""
    from raseed.auth.api_keys import create_api_key

    click.echo(_run_in_session(lambda session: create_api_key(session, name, get_system_time())))


@manage_api_keys.command("list")
def list_keys() -> None:
    """Print each key's name, creation date and state."""
    from raseed.auth.api_keys import list_api_keys

    for key in _run_in_session(list_api_keys):
        state = f"revoked {key.revoked_at:%Y-%m-%d}" if key.revoked_at else "active"
        click.echo(f"{key.name}\tcreated {key.created_at:%Y-%m-%d}\t{state}")


@manage_api_keys.command("revoke")
@click.argument("name")
def revoke_key(name: str) -> None:
    """Revoke the key named NAME, with immediate effect."""
    from raseed.auth.api_keys import revoke_api_key

    _run_in_session(lambda session: revoke_api_key(session, name, get_system_time()))


@main.command("extract")
@click.option("--company-tax-no", help="The buyer's tax number, which is never the vendor's.")
@click.option("--company-name", help="The buyer's name, which is never the vendor's.")
@click.argument("files", metavar="FILE...", nargs=-1, required=True)
def extract_files(
    files: tuple[str, ...], company_tax_no: str | None, company_name: str | None
) -> None:
    """Print the fields of each receipt as one line of JSON. Needs no settings."""
    for file_number, file in enumerate(files, start=1):
        click.echo(f"[{file_number}/{len(files)}] {click.format_filename(file)}", err=True)
        fields = _extract_file(Path(file), company_tax_no, company_name)
        line = json.dumps({"file": click.format_filename(file), **fields}, ensure_ascii=False)
        click.echo(line.encode())


@main.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document. Needs no settings."""
    from raseed.main import build_openapi_document

    click.echo(json.dumps(build_openapi_document(), indent=2))


def _extract_file(
    path: Path, company_tax_no: str | None, company_name: str | None
) -> dict[str, Any]:
    from raseed.extraction.pipeline import extract_fields
    from raseed.extraction.result import NoInvoiceError, UnreadableFileError

    try:
        content = path.read_bytes()
    except OSError as error:
        click.echo(error, err=True)
        return {"error": "unreadable_file"}
    try:
        result = extract_fields(content, company_tax_no=company_tax_no, company_name=company_name)
    except NoInvoiceError:
        return {"error": "no_invoice"}
    except UnreadableFileError as error:
        click.echo(error, err=True)
        return {"error": "unreadable_file"}
    except Exception as error:
        click.echo(repr(error), err=True)
        return {"error": "extraction_failed"}
    return result.model_dump(mode="json")


def _run_in_session(operation: Callable[["AsyncSession"], Awaitable[ResultT]]) -> ResultT:
    import asyncio

    from psycopg.errors import UndefinedTable
    from sqlalchemy.exc import DBAPIError

    from raseed.auth.api_keys import ApiKeyNameError
    from raseed.database import create_session_factory, create_unpooled_engine
    from raseed.settings import DatabaseSettings, load_settings

    engine = create_unpooled_engine(load_settings(DatabaseSettings))

    async def run_operation() -> ResultT:
        async with create_session_factory(engine)() as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except ApiKeyNameError as error:
        raise click.ClickException(str(error)) from None
    except DBAPIError as error:
        is_unmigrated = isinstance(error.orig, UndefinedTable)
        reason = "run `alembic upgrade head` first" if is_unmigrated else error.orig
        raise click.ClickException(f"Cannot use the database at DATABASE_URL: {reason}") from None
