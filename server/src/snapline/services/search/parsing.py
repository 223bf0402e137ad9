"""Turns the text of a query into criteria."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from snapline.models.photo import Photo
from snapline.schemas.search import Correction, Interpretation, SearchQuery
from snapline.services.context import Context, UserContext
from snapline.services.search.criteria import Criterion
from snapline.services.search.dates.extraction import DateMatch, find_date
from snapline.services.search.dates.locales import is_month_first_locale
from snapline.services.search.dates.ranges import ONE_DAY, DateContext, format_date_range
from snapline.services.search.headings import find_heading
from snapline.services.search.keywords import Keyword, build_keyword_criteria, create_keyword
from snapline.services.search.scope import SearchScope
from snapline.services.search.terms import split_terms
from snapline.services.search.uploaders import find_uploader
from snapline.services.search.words import Word, is_stop_word, split_words


@dataclass(frozen=True)
class ParsedQuery:
    words: Sequence[Word]
    name_terms_by_project_id: dict[UUID, list[str]]
    keywords: Sequence[Keyword]
    # One for each of `keywords`.
    keyword_criteria: Sequence[Criterion]
    # The date, the uploader and the heading.
    filter_criteria: Sequence[Criterion]
    date_match: DateMatch | None

    @property
    def criteria(self) -> list[Criterion]:
        return [*self.keyword_criteria, *self.filter_criteria]


def parse_query(context: UserContext, scope: SearchScope, query: SearchQuery, *, has_date: bool = True) -> ParsedQuery:
    """Without `has_date`, words that read as a date are keywords."""
    time_zone = ZoneInfo(query.time_zone)
    today = query.reference_date or context.now.astimezone(time_zone).date()
    words = split_words(query.q)
    projects = [access.project for access in scope.access_by_project_id.values()]
    terms_by_text = split_terms(context, [word.text for word in words] + [project.name for project in projects])
    name_terms_by_project_id = {project.id: terms_by_text[project.name] for project in projects}

    date_match = find_date(words, DateContext(today, is_month_first_locale(query.locale))) if has_date else None
    filter_criteria = [_build_date_criterion(date_match, today, time_zone)] if date_match else []
    if uploader := find_uploader(context, scope.project_ids, omit_words(words, filter_criteria), terms_by_text):
        filter_criteria.append(uploader)
    if heading := find_heading(words):
        filter_criteria.append(heading)

    keywords = [
        create_keyword(word, terms_by_text[word.text])
        for word in omit_words(words, filter_criteria)
        if terms_by_text[word.text] and not is_stop_word(words, word)
    ]
    keyword_criteria = build_keyword_criteria(context, name_terms_by_project_id, keywords)
    return ParsedQuery(words, name_terms_by_project_id, keywords, keyword_criteria, filter_criteria, date_match)


def omit_words(words: Sequence[Word], criteria: Sequence[Criterion]) -> list[Word]:
    """Returns the words that state none of `criteria`."""
    return [word for word in words if not any(word in criterion.words for criterion in criteria)]


def replace_keyword(context: Context, parsed_query: ParsedQuery, keyword_index: int, text: str) -> ParsedQuery:
    keywords = list(parsed_query.keywords)
    keywords[keyword_index] = Keyword(keywords[keyword_index].word, text, text.split())
    keyword_criteria = build_keyword_criteria(context, parsed_query.name_terms_by_project_id, keywords)
    return replace(parsed_query, keywords=keywords, keyword_criteria=keyword_criteria)


def build_interpretation(parsed_query: ParsedQuery) -> Interpretation:
    corrections = [
        Correction(typed=keyword.word.text, corrected=keyword.label)
        for keyword in parsed_query.keywords
        if keyword.label != keyword.word.text
    ]
    keyword_label = " ".join(keyword.label for keyword in parsed_query.keywords)
    if corrections:
        keyword_label += f" (corrected from {', '.join(f'“{correction.typed}”' for correction in corrections)})"
    labels = [keyword_label, *(criterion.label for criterion in parsed_query.filter_criteria)]
    label = ", ".join(filter(None, labels)) or "All photos"
    date_range = parsed_query.date_match.date_range if parsed_query.date_match else None
    return Interpretation(
        label=label[0].upper() + label[1:],
        start_date=date_range.start if date_range and date_range.has_start else None,
        end_date=date_range.end if date_range else None,
        corrections=corrections,
    )


def _build_date_criterion(date_match: DateMatch, today: date, time_zone: ZoneInfo) -> Criterion:
    date_range = date_match.date_range
    condition = Photo.captured_at < datetime.combine(date_range.end + ONE_DAY, time(), time_zone)
    if date_range.has_start:
        condition &= Photo.captured_at >= datetime.combine(date_range.start, time(), time_zone)
    return Criterion(format_date_range(date_range, today), date_match.words, condition)
