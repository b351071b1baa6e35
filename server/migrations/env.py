"""Runs the migrations on DATABASE_URL, in one transaction."""

import asyncio
import logging

from alembic import context
from sqlalchemy import Connection
from sqlalchemy.exc import OperationalError

from raseed.database import create_unpooled_engine
from raseed.models import Table
from raseed.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Table.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(settings: DatabaseSettings) -> None:
    async with create_unpooled_engine(settings).connect() as connection:
        await connection.run_sync(run_migrations)


logging.basicConfig(format="%(message)s")
logging.getLogger("alembic.runtime.migration").setLevel(logging.INFO)
try:
    asyncio.run(migrate_database(load_settings(DatabaseSettings)))
except OperationalError as error:
    raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
