"""Finding the objects that no row refers to."""

from datetime import timedelta
from itertools import islice

from sqlalchemy import Column, MetaData, Table, Text, except_, func, insert, select

from snapline.models.media_deletion import MediaDeletion
from snapline.services.context import Context
from snapline.services.storage.references import BATCH_SIZE, MEDIA_KINDS

# An object is written before its row is committed, so a recent object can belong to a running transaction.
MIN_ORPHAN_AGE = timedelta(minutes=5)

# PostgreSQL compares the two sets of keys, which need not fit in this process's memory.
STORED_KEYS = Table("stored_keys", MetaData(), Column("key", Text), prefixes=["TEMPORARY"], postgresql_on_commit="DROP")


def list_orphaned_keys(context: Context, min_age: timedelta) -> list[str]:
    STORED_KEYS.create(context.session.connection())
    objects = context.adapters.media_storage.object_store.list_objects()
    rows = ({"key": stored.key} for stored in objects if stored.modified_at <= context.now - min_age)
    while batch := list(islice(rows, BATCH_SIZE)):
        context.session.execute(insert(STORED_KEYS), batch)

    keys_pending_deletion = select(func.unnest(MediaDeletion.keys))
    statement = except_(select(STORED_KEYS), keys_pending_deletion, *(kind.select_keys() for kind in MEDIA_KINDS))
    return sorted(context.session.scalars(statement))
