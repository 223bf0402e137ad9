"""The program of the typesetter process. Its argument is the file descriptor of the connection to its parent."""

import sys
import traceback
from contextlib import suppress
from multiprocessing.connection import Connection

from snapline.services.reports.pdf.content import ReportContent
from snapline.services.reports.pdf.page_objects import serialize_pages
from snapline.services.reports.pdf.pages import typeset_pages
from snapline.services.reports.pdf.typesetter import SerializedPages, TypesettingError


def build_response(content: ReportContent) -> SerializedPages | TypesettingError:
    try:
        return serialize_pages(content, typeset_pages(content))
    except Exception:
        return TypesettingError(traceback.format_exc())


if __name__ == "__main__":
    # Either error means that the parent has exited.
    with Connection(int(sys.argv[1])) as connection, suppress(EOFError, ConnectionError):
        while True:
            connection.send(build_response(connection.recv()))
