from contextlib import contextmanager
from uuid import uuid4

from snapline_dev.databases import drop_database, prepare_database
from snapline_dev.settings import load_settings


@contextmanager
def create_test_database(**setting_overrides):
    """Yields the settings of a new, migrated database, and drops it on exit."""
    overrides = {"bcrypt_rounds": 4} | setting_overrides
    settings = load_settings(f"snapline_test_{uuid4().hex[:12]}").model_copy(update=overrides)
    try:
        prepare_database(settings)
        yield settings
    finally:
        drop_database(settings)
