"""What a search tries when no photo matches: correcting typos, then suggesting a part to omit."""

from snapline.schemas.search import Suggestion
from snapline.services.context import Context
from snapline.services.search.matches import find_matches
from snapline.services.search.parsing import ParsedQuery, omit_words, replace_keyword
from snapline.services.search.scope import SearchScope
from snapline.services.search.typos import is_correctable, list_similar_terms
from snapline.services.search.words import join_words

# Each examined criterion costs queries.
_MAX_EXAMINED_CRITERIA = 8
_MAX_SUGGESTION_COUNT = 4


def correct_typos(context: Context, scope: SearchScope, parsed_query: ParsedQuery) -> ParsedQuery:
    """Replaces each keyword that matches no photo with the nearest term that matches one."""
    for keyword_index, keyword in enumerate(parsed_query.keywords[:_MAX_EXAMINED_CRITERIA]):
        term = "".join(keyword.terms)
        if not is_correctable(term) or _has_match(context, scope, parsed_query, keyword_index):
            continue
        for similar_term in list_similar_terms(context, parsed_query.name_terms_by_project_id, term):
            corrected_query = replace_keyword(context, parsed_query, keyword_index, similar_term)
            if _has_match(context, scope, corrected_query, keyword_index):
                parsed_query = corrected_query
                break
    return parsed_query


def list_suggestions(context: Context, scope: SearchScope, parsed_query: ParsedQuery) -> list[Suggestion]:
    """Omitting a filter comes before omitting a keyword, because the keywords say what the photo shows."""
    criteria = [*parsed_query.filter_criteria, *parsed_query.keyword_criteria]
    if len(criteria) < 2:
        return []
    suggestions = []
    for omitted in criteria[:_MAX_EXAMINED_CRITERIA]:
        matches = find_matches(context, scope, [criterion for criterion in criteria if criterion is not omitted])
        if matches.photo_count:
            suggestions.append(
                Suggestion(
                    omitted_text=join_words(omitted.words),
                    query=join_words(omit_words(parsed_query.words, [omitted])),
                    photo_count=matches.photo_count,
                    is_capped=matches.is_capped,
                )
            )
    return suggestions[:_MAX_SUGGESTION_COUNT]


def _has_match(context: Context, scope: SearchScope, parsed_query: ParsedQuery, keyword_index: int) -> bool:
    return find_matches(context, scope, [parsed_query.keyword_criteria[keyword_index]]).photo_count > 0
