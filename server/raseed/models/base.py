from enum import StrEnum
from typing import Any

from sqlalchemy import Column, Enum, MetaData
from sqlmodel import SQLModel


class Table(SQLModel):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def create_enum_column(
    enum_class: type[StrEnum], *, nullable: bool = False, server_default: str | None = None
) -> Column[Any]:
    """Create a VARCHAR column of the enum's values, so that a new value needs no migration."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable, server_default=server_default)
