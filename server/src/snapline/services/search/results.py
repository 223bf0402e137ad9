"""Searching photos in the user's own words."""

from uuid import UUID

from snapline.schemas.search import SearchPage, SearchQuery
from snapline.services.context import UserContext
from snapline.services.photos.listing import count_photos_by_day, fetch_photo_page
from snapline.services.photos.responses import build_photo_response
from snapline.services.search.empty_results import correct_typos, list_suggestions
from snapline.services.search.matches import Matches, find_matches, find_page_matches
from snapline.services.search.parsing import ParsedQuery, build_interpretation, parse_query
from snapline.services.search.scope import SearchScope, load_account_scope, load_project_scope


def search_project(context: UserContext, project_id: UUID, query: SearchQuery) -> SearchPage:
    return _search_photos(context, load_project_scope(context, project_id), query)


def search_all_projects(context: UserContext, query: SearchQuery) -> SearchPage:
    return _search_photos(context, load_account_scope(context), query)


def _search_photos(context: UserContext, scope: SearchScope, query: SearchQuery) -> SearchPage:
    parsed_query, matches = _interpret_query(context, scope, query)
    page_condition = (
        find_page_matches(context, scope, parsed_query.criteria, query) if matches.is_capped else matches.condition
    )
    photos, next_cursor = fetch_photo_page(context, page_condition, query)
    return SearchPage(
        items=[build_photo_response(photo, scope.access_by_project_id[photo.project_id].role) for photo in photos],
        next_cursor=next_cursor,
        day_counts=count_photos_by_day(context, matches.condition, {photo.local_date for photo in photos}),
        photo_count=matches.photo_count,
        is_capped=matches.is_capped,
        interpretation=build_interpretation(parsed_query),
        suggestions=[] if matches.photo_count else list_suggestions(context, scope, parsed_query),
        excluded_project_ids=scope.excluded_project_ids,
    )


def _interpret_query(context: UserContext, scope: SearchScope, query: SearchQuery) -> tuple[ParsedQuery, Matches]:
    """The result does not depend on the cursor, so every page has the same interpretation."""
    parsed_query = parse_query(context, scope, query)
    matches = find_matches(context, scope, parsed_query.criteria)
    if matches.photo_count:
        return parsed_query, matches

    # "pump 2010" can be a year's photos of a pump, or a caption.
    if parsed_query.keywords and parsed_query.date_match and parsed_query.date_match.is_ambiguous:
        literal_query = parse_query(context, scope, query, has_date=False)
        literal_matches = find_matches(context, scope, literal_query.criteria)
        if literal_matches.photo_count:
            return literal_query, literal_matches

    corrected_query = correct_typos(context, scope, parsed_query)
    if corrected_query is parsed_query:
        return parsed_query, matches
    return corrected_query, find_matches(context, scope, corrected_query.criteria)
