"""Add search

The terms of a photo are computed by the database, so that no writer of captions or tags can leave them stale, and so
that queries are split by the same function as the text that they match.
"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0009"
down_revision = "0008"

FUNCTIONS = r"""
CREATE FUNCTION normalize_search_text(content text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
    -- A fraction character, a Chinese or Japanese character and an emoji are each a word.
    content := regexp_replace(
        content, '[¼-¾⅐-⅞\u3040-\u30ff\u3400-\u9fff\u2600-\u27bf\U0001f300-\U0001faff]', ' \& ', 'g'
    );
    content := lower(unaccent(translate(normalize(content, NFKC), '×⁄’', 'x/''')));
    -- "2 x 4" becomes "2x4".
    content := regexp_replace(content, '(?<=\d)["'']* ?x ?(?=\d)', 'x', 'g');
    -- Removes a possessive, the plural of a number and a thousands separator.
    RETURN regexp_replace(content, '''s\M|(?<=\d)s\M|(?<=\d),(?=\d{3}\M)', '', 'g');
END
$$;

-- The runs of letters and the numbers, in order. A decimal, a fraction and a size such as "2x4" are each one number.
CREATE FUNCTION split_search_terms(content text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(
    SELECT left(match[1], 60)
    FROM regexp_matches(
        normalize_search_text(content), '\d+(?:[./x]\d+)*|[[:alpha:]]+|[\u2600-\u27bf\U0001f300-\U0001faff]', 'g'
    ) AS match
);

CREATE FUNCTION extract_photo_terms(caption text, tags text[]) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
    content text := normalize_search_text(array_to_string(caption || tags, '; '));
BEGIN
    RETURN ARRAY(
        SELECT unnest(split_search_terms(content))
        UNION
        -- Compounds without their punctuation: "a/c" as "ac", "4-b" as "4b".
        SELECT left(translate(match[1], '-/.&''', ''), 60)
        FROM regexp_matches(content, '[[:alnum:]]+(?:[-/.&''][[:alnum:]]+)*', 'g') AS match
        WHERE match[1] ~ '[[:alpha:]]'
        UNION
        -- A whole number and the word that labels it: "unit 12" as "12 unit".
        SELECT left(match[2] || ' ' || match[1], 60)
        FROM regexp_matches(content, '\m([[:alpha:]]{3,})[- ]?#?(\d+)(?![./x]?\d)', 'g') AS match
        WHERE match[1] NOT IN ('and', 'the', 'for', 'with', 'from', 'thru', 'through')
    );
END
$$;
"""
VOCABULARY_TRIGGER = """
CREATE FUNCTION add_project_terms() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    photo_terms text[] := array_append(NEW.search_terms, '');
    photo_week_start timestamptz := date_trunc('week', NEW.captured_at, 'UTC');
BEGIN
    INSERT INTO project_terms (project_id, term, week_start)
    SELECT NEW.project_id, unnest(photo_terms), photo_week_start
    EXCEPT
    SELECT project_id, term, week_start FROM project_terms
    WHERE project_id = NEW.project_id AND term = ANY (photo_terms) AND week_start = photo_week_start;
    RETURN NULL;
END
$$;

CREATE TRIGGER photos_add_project_terms AFTER INSERT OR UPDATE OF caption, tags, project_id, captured_at ON photos
FOR EACH ROW EXECUTE FUNCTION add_project_terms();
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    # op.execute would read the ":" characters as bind parameters.
    op.get_bind().exec_driver_sql(FUNCTIONS)
    op.add_column(
        "photos",
        sa.Column(
            "search_terms",
            ARRAY(sa.Text()),
            sa.Computed("extract_photo_terms(caption, tags)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_photos_search",
        "photos",
        ["project_id", "search_terms"],
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
        postgresql_where=sa.text("deleted_at IS NULL"),
    )

    op.create_table(
        "project_terms",
        sa.Column("project_id", sa.Uuid(), sa.ForeignKey("projects.id", ondelete="CASCADE"), nullable=False),
        sa.Column("term", sa.Text(collation="C"), nullable=False),
        sa.Column("week_start", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_project_terms_lookup", "project_terms", ["project_id", "term", "week_start"])
    op.execute(VOCABULARY_TRIGGER)
    op.execute(
        """
        INSERT INTO project_terms (project_id, term, week_start)
        SELECT DISTINCT project_id, unnest(array_append(search_terms, '')), date_trunc('week', captured_at, 'UTC')
        FROM photos
        """
    )
