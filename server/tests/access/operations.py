"""The operations of the API, and the rows of every module in `rows`."""

import re
from importlib import import_module
from pkgutil import iter_modules

from snapline.app import build_api
from tests.access import rows
from tests.access.table import AccessRow, ForeignIdRow

ROWS = [row for module in iter_modules(rows.__path__) for row in import_module(f"{rows.__name__}.{module.name}").ROWS]
ACCESS_ROWS = [row for row in ROWS if isinstance(row, AccessRow)]
FOREIGN_ID_ROWS = [row for row in ROWS if isinstance(row, ForeignIdRow)]
OPENAPI = build_api().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def send_call(client, operation, call):
    method, path = operation.split()
    url = re.sub(r"\{\w+\}", "{}", path).format(*call.path_values)
    return client.request(method, url, follow_redirects=False, **call.options)
