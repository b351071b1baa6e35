import psycopg
import pytest

from tests.support.database import create_database, run_alembic


def list_column_types(database, name_pattern):
    query = """
        SELECT DISTINCT data_type FROM information_schema.columns
        WHERE table_schema = 'public' AND column_name ~ %s
    """
    return [data_type for (data_type,) in database.execute(query, [name_pattern])]


def test_downgrade_removes_every_table():
    with create_database() as database_url, psycopg.connect(database_url) as connection:
        run_alembic(database_url, "upgrade", "head")

        run_alembic(database_url, "downgrade", "base")

        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        assert tables.fetchall() == [("alembic_version",)]


def test_amounts_are_64_bit_integers(database):
    assert list_column_types(database, "_minor$") == ["bigint"]


def test_timestamps_have_a_time_zone(database):
    assert list_column_types(database, "_(at|until)$") == ["timestamp with time zone"]


@pytest.mark.parametrize(
    "statement", ["UPDATE audit_event SET actor = ''", "DELETE FROM audit_event"]
)
def test_audit_events_are_append_only(advance, database, statement):
    with pytest.raises(psycopg.errors.RaiseException, match="append-only"):
        database.execute(statement)
