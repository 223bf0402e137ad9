"""Finds what a misspelled term could stand for."""

from collections.abc import Mapping, Sequence
from itertools import chain
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import OSA

from snapline.services.context import Context
from snapline.services.search.terms import list_project_terms
from snapline.services.search.variants import SYNONYMS_BY_TERM, list_variants

# One edit turns most shorter words into other words: "tile", "tire".
_MIN_LENGTH_FOR_ONE_EDIT = 5
_MIN_LENGTH_FOR_TWO_EDITS = 9
_MIN_PART_LENGTH = 3
_MAX_CANDIDATE_COUNT = 3


def is_correctable(term: str) -> bool:
    """A word of the synonym table is spelled correctly even when no photo has it: "siding" is not "sliding"."""
    return term.isalpha() and len(term) >= _MIN_LENGTH_FOR_ONE_EDIT and list_variants(term).isdisjoint(SYNONYMS_BY_TERM)


def list_similar_terms(
    context: Context, name_terms_by_project_id: Mapping[UUID, Sequence[str]], term: str
) -> list[str]:
    """Returns known terms with the first letter of `term`, nearest first. Swapping two letters is one edit.

    They are followed by `term` split in two after a known term: "fire stop" for "firestop".
    """
    project_terms = list_project_terms(context, name_terms_by_project_id, [term[0]])
    known_terms = chain(project_terms, SYNONYMS_BY_TERM, *name_terms_by_project_id.values())
    variants = set(chain.from_iterable(map(list_variants, known_terms)))
    # Of equally near terms, the first is returned, so those that photos have as written come first.
    candidates = sorted(variants, key=lambda variant: (variant not in project_terms, variant))
    matches = process.extract(
        term,
        [candidate for candidate in candidates if candidate[0] == term[0] and candidate != term],
        scorer=OSA.distance,
        score_cutoff=2 if len(term) >= _MIN_LENGTH_FOR_TWO_EDITS else 1,
        limit=_MAX_CANDIDATE_COUNT,
    )
    split_indexes = range(_MIN_PART_LENGTH, len(term) - _MIN_PART_LENGTH + 1)
    phrases = [f"{term[:index]} {term[index:]}" for index in split_indexes if term[:index] in project_terms]
    return [candidate for candidate, _, _ in matches] + phrases[:_MAX_CANDIDATE_COUNT]
