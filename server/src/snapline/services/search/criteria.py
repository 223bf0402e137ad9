"""The parts of a parsed query."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement

from snapline.services.search.words import Word


@dataclass(frozen=True, eq=False)
class Criterion:
    """One condition that every result meets."""

    label: str
    # The words of the query that state it.
    words: Sequence[Word]
    condition: ColumnElement[bool]
    # Conditions on `project_terms`. A week can have a matching photo only when it has a row for each of them.
    week_conditions: Sequence[ColumnElement[bool]] = ()
