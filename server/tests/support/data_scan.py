"""Searches everything that the server stores, without knowing the schema."""

import re
from io import BytesIO
from zipfile import ZipFile, is_zipfile

from sqlalchemy import inspect, text

from tests.support.photos import list_media_files


def find_tables_containing(runtime, *values):
    """Returns the tables in which any column of any row contains one of `values`, ignoring case."""
    with runtime.engine.connect() as connection:
        return [
            table_name
            for table_name in inspect(connection).get_table_names()
            if connection.scalar(
                text(f'SELECT count(*) FROM "{table_name}" AS record WHERE record::text ILIKE ANY (:patterns)'),
                {"patterns": [f"%{value}%" for value in values]},
            )
        ]


def list_media_keys(runtime):
    return {str(path.relative_to(runtime.settings.media_directory)) for path in list_media_files(runtime.settings)}


def find_media_containing(runtime, *values):
    """Returns the keys of the files that contain one of `values` after decryption and, for a ZIP, decompression."""
    pattern = re.compile("|".join(map(re.escape, values)).encode())
    return [key for key in list_media_keys(runtime) if pattern.search(_read_media(runtime, key))]


def _read_media(runtime, key):
    content = runtime.adapters.media_storage.read_bytes(key)
    if not is_zipfile(BytesIO(content)):
        return content
    archive = ZipFile(BytesIO(content))
    return b"".join(map(archive.read, archive.namelist()))
