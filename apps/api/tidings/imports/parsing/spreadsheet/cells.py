"""Parses one cell, and names its column when that fails."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar

from tidings.core.text import shorten_text
from tidings.imports.parsing.spreadsheet.header import Column
from tidings.imports.parsing.spreadsheet.table import Row

# What people and programs write in a cell that has no value.
PLACEHOLDERS = {"-", "--", "–", "—", "n/a", "#n/a", "na", "nan", "none", "null"}
MAX_QUOTED_LENGTH = 60

ValueT = TypeVar("ValueT")


@dataclass(frozen=True)
class Cell:
    column: Column
    text: str

    def parse(self, parse_text: Callable[[str], ValueT]) -> ValueT | None:
        """Return None for a blank cell."""
        try:
            return parse_text(self.text) if self.text else None
        except ValueError as error:
            raise self.build_error(str(error)) from error

    def build_error(self, predicate: str) -> ValueError:
        quoted_text = f", “{shorten_text(self.text, MAX_QUOTED_LENGTH)}”," if self.text else ""
        return ValueError(f"Its {self.column}{quoted_text} {predicate}")


def get_cell(row: Row, column: Column) -> Cell:
    text = row.cells.get(column, "")
    return Cell(column, "" if text.lower() in PLACEHOLDERS else text)
