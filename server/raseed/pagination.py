"""Keyset pagination of the finance lists."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import Mapped

from raseed.errors import FieldErrorCode, ValidationFailedError
from raseed.schemas import Schema

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 500

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = Field(description="The next page's `cursor`; null on the last page.")


class PageQuery(Schema):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: str | None = Field(default=None, description="The previous page's `nextCursor`.")


@dataclass(frozen=True)
class Keyset(Generic[ItemT]):
    """A unique ascending sort order. A cursor is the sort key of a page's last item."""

    columns: Sequence[Mapped[Any]]
    key_adapter: TypeAdapter[Any]
    get_key: Callable[[ItemT], tuple[object, ...]]

    def limit_statement(self, statement: SelectT, query: PageQuery) -> SelectT:
        """Select the page and one more row, from which `build_page` learns that a page follows."""
        if query.cursor:
            key = self._decode_cursor(query.cursor)
            statement = statement.where(tuple_(*self.columns) > key)
        return statement.order_by(*self.columns).limit(query.limit + 1)

    def build_page(self, items: list[ItemT], query: PageQuery) -> Page[ItemT]:
        if len(items) <= query.limit:
            return Page(items=items, next_cursor=None)
        page_items = items[: query.limit]
        return Page(items=page_items, next_cursor=self._encode_cursor(page_items[-1]))

    def _encode_cursor(self, item: ItemT) -> str:
        return base64.urlsafe_b64encode(self.key_adapter.dump_json(self.get_key(item))).decode()

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            return tuple(self.key_adapter.validate_json(base64.urlsafe_b64decode(cursor)))
        except ValueError as error:
            raise ValidationFailedError({"cursor": FieldErrorCode.INVALID}) from error
