"""Matches the words of a query against captions, tags and project names."""

import re
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from itertools import islice, pairwise
from uuid import UUID

from sqlalchemy import ColumnElement, and_, true

from snapline.models.photo import Photo
from snapline.models.project_term import ANY_PHOTO_TERM, project_terms
from snapline.services.context import Context
from snapline.services.search.criteria import Criterion
from snapline.services.search.terms import list_project_terms
from snapline.services.search.variants import list_singulars, list_variants
from snapline.services.search.words import LOCATION_NOUNS, Word

_MIN_PREFIX_LENGTH = 3
_INCH_TERMS = {"in", "inch", "inches"}


@dataclass(frozen=True)
class Keyword:
    word: Word
    # The word as typed, or its correction.
    label: str
    # A photo must match each of them: "rough-in" has two.
    terms: Sequence[str]


@dataclass(frozen=True)
class _TermMatcher:
    """A photo matches one term of a query when it has one of `photo_terms`, or is in one of `named_project_ids`."""

    photo_terms: set[str]
    label_condition: ColumnElement[bool]
    named_project_ids: list[UUID]

    def build_photo_condition(self) -> ColumnElement[bool]:
        condition = _build_overlap(self.photo_terms) & self.label_condition
        return condition | Photo.project_id.in_(self.named_project_ids) if self.named_project_ids else condition

    def build_week_condition(self) -> ColumnElement[bool]:
        condition = project_terms.c.term.in_(self.photo_terms)
        is_named = project_terms.c.project_id.in_(self.named_project_ids) & (project_terms.c.term == ANY_PHOTO_TERM)
        return condition | is_named if self.named_project_ids else condition


def create_keyword(word: Word, terms: Sequence[str]) -> Keyword:
    """A code such as "4-B" or "A/C" is one term, because its parts alone would match unrelated photos."""
    # Captions mostly write inches as a mark, which is not a term.
    if terms[0][0].isdigit() and terms[-1] in _INCH_TERMS:
        terms = terms[:-1]
    is_code = all(re.fullmatch(r"\d+|[a-z]{1,2}", term) for term in terms) and any(map(str.isalpha, terms))
    return Keyword(word, word.text, ["".join(terms)] if is_code else terms)


def build_keyword_criteria(
    context: Context, name_terms_by_project_id: Mapping[UUID, Sequence[str]], keywords: Sequence[Keyword]
) -> list[Criterion]:
    """Returns one criterion for each of `keywords`, in order."""
    terms = [term for keyword in keywords for term in keyword.terms]
    prefixes = {prefix for term in terms for prefix in (*_list_word_prefixes(term), *_list_number_prefixes(term))}
    known_terms = list_project_terms(context, name_terms_by_project_id, prefixes) if prefixes else set()
    matchers = (
        _create_matcher(term, previous_term, next_term, known_terms, name_terms_by_project_id)
        for previous_term, term, next_term in zip(["", *terms], terms, [*terms[1:], ""], strict=False)
    )
    return [
        _build_criterion(keyword, islice(matchers, len(keyword.terms)), len(name_terms_by_project_id))
        for keyword in keywords
    ]


def _create_matcher(
    term: str,
    previous_term: str,
    next_term: str,
    known_terms: Collection[str],
    name_terms_by_project_id: Mapping[UUID, Sequence[str]],
) -> _TermMatcher:
    # Both words of "dry wall" match "drywall".
    variants = list_variants(term)
    for compound in (previous_term + term, term + next_term):
        if any(map(str.isalpha, compound)):
            variants |= list_variants(compound)

    prefixes = _list_word_prefixes(term)

    def is_match(other_term: str) -> bool:
        return other_term in variants or any(_is_completion(prefix, other_term) for prefix in prefixes)

    return _TermMatcher(
        photo_terms=variants | set(filter(is_match, known_terms)),
        label_condition=_build_label_condition(previous_term, term, known_terms),
        named_project_ids=[
            project_id
            for project_id, name_terms in name_terms_by_project_id.items()
            if any(map(is_match, _list_matchable_name_terms(name_terms, previous_term, term)))
        ],
    )


def _build_criterion(keyword: Keyword, matchers: Iterable[_TermMatcher], project_count: int) -> Criterion:
    # A term that is in the name of every project excludes no photo.
    selective_matchers = [matcher for matcher in matchers if len(matcher.named_project_ids) < project_count]
    return Criterion(
        keyword.label,
        [keyword.word],
        condition=and_(true(), *(matcher.build_photo_condition() for matcher in selective_matchers)),
        week_conditions=[matcher.build_week_condition() for matcher in selective_matchers],
    )


def _build_label_condition(label: str, number: str, known_terms: Collection[str]) -> ColumnElement[bool]:
    """Keeps "level 2" from matching a photo of "Level 5, Unit 2", whose 2 has another label."""
    prefixes = _list_number_prefixes(number)
    labeled_terms = {term for term in known_terms if term.startswith(prefixes)}
    own_terms = labeled_terms & {prefix + variant for prefix in prefixes for variant in list_variants(label)}
    if not own_terms or own_terms == labeled_terms:
        return true()
    return _build_overlap(own_terms) | ~_build_overlap(labeled_terms - own_terms)


def _build_overlap(terms: Collection[str]) -> ColumnElement[bool]:
    return Photo.search_terms.bool_op("&&")(sorted(terms))


def _list_matchable_name_terms(name_terms: Sequence[str], previous_term: str, term: str) -> list[str]:
    """Keeps the 2 of "unit 2" from matching the name "Phase 2", and the B of "4 B" from matching "Building B"."""
    is_labeled = previous_term in LOCATION_NOUNS or (previous_term.isdigit() and term.isalpha())
    if is_labeled and (term.isdigit() or len(term) == 1):
        return [second for first, second in pairwise(name_terms) if first in list_variants(previous_term)]
    return [*name_terms, *(first + second for first, second in pairwise(name_terms))]


def _list_word_prefixes(term: str) -> list[str]:
    """A plural is completed as its singular is: "ducts" matches "ductwork"."""
    return [singular for singular in list_singulars(term) if len(singular) >= _MIN_PREFIX_LENGTH and not term.isdigit()]


def _list_number_prefixes(term: str) -> tuple[str, ...]:
    """Returns the starts of the terms that pair the number `term` with a label, such as "12 unit"."""
    return tuple(f"{variant} " for variant in list_variants(term) if variant.isdigit())


def _is_completion(prefix: str, term: str) -> bool:
    """A number is never extended: "2x4" matches "2x4x8" but not "2x48"."""
    if not term.startswith(prefix):
        return False
    return not (prefix[-1].isdigit() and term[len(prefix) :][:1].isdigit())
