"""Temporary databases on the PostgreSQL server at DATABASE_URL."""

import os
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg

SERVER_DIRECTORY = Path(__file__).parents[2]
SERVER_URL = os.environ.get("DATABASE_URL") or "postgresql:///postgres"


def build_database_url(database_name):
    parts = urlsplit(SERVER_URL)
    return f"{parts.scheme}://{parts.netloc}/{database_name}?{parts.query}".removesuffix("?")


def execute_admin_statement(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_database():
    """Yield the URL of an empty database, and drop the database afterwards."""
    name = f"raseed_test_{uuid4().hex[:12]}"
    execute_admin_statement(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        execute_admin_statement(f"ALTER DATABASE {name} SET synchronous_commit = off")
        # No result may depend on the server's time zone.
        execute_admin_statement(f"ALTER DATABASE {name} SET timezone = 'America/Los_Angeles'")
        yield build_database_url(name)
    finally:
        execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")


def run_alembic(database_url, *arguments):
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def count_blocked_connections(database):
    query = """
        SELECT count(*) FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'
    """
    return database.execute(query).fetchone()[0]


def count_used_connections(resources):
    return resources.autocommit_engine.pool.checkedout()


def insert_drafts(database, advance, count):
    """Insert drafts without files, created when `advance` was assigned."""
    database.execute(
        """
        WITH draft AS (
            INSERT INTO expense
                (id, employee_id, advance_id, status, edited_fields, created_at, updated_at)
            SELECT gen_random_uuid(), employee_id, id, 'draft', '{}', assigned_at,
                updated_at - number * interval '1 ms'
            FROM advance, generate_series(1, %s::int) AS number WHERE id = %s
            RETURNING id
        )
        INSERT INTO document (id, expense_id, mime_type, size_bytes, pages, sha256, storage_key)
        SELECT gen_random_uuid(), id, 'image/jpeg', 1, 1, id, id FROM draft
        """,
        [count, advance["id"]],
    )
