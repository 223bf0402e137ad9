"""Search terms: words without case, accents or punctuation, as `photos.search_terms` holds them."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY

from snapline.models.project_term import project_terms
from snapline.services.context import Context

_LAST_CHARACTER = "\U0010ffff"


def split_terms(context: Context, texts: Iterable[str]) -> dict[str, list[str]]:
    """Maps each of `texts` to its terms, with the SQL function that splits captions and tags."""
    text = func.unnest(cast(list(texts), ARRAY(Text))).column_valued()
    return dict(context.session.execute(select(text, func.split_search_terms(text))).all())


def list_project_terms(context: Context, project_ids: Collection[UUID], prefixes: Collection[str]) -> set[str]:
    """Returns the terms that start with one of `prefixes`. A term can be one that no photo has any longer."""
    prefix_rows = func.unnest(cast(list(prefixes), ARRAY(Text))).table_valued("prefix").render_derived()
    terms = (
        select(project_terms.c.term)
        .where(
            project_terms.c.project_id.in_(project_ids),
            project_terms.c.term.between(prefix_rows.c.prefix, prefix_rows.c.prefix.concat(_LAST_CHARACTER)),
        )
        .distinct()
        .lateral()
    )
    return set(context.session.scalars(select(terms.c.term).select_from(prefix_rows.join(terms, true()))))
