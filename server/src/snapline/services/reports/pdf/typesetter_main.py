"""The program of the typesetter process. Its argument is the file descriptor of the socket to its parent."""

import gc
import pickle
import sys
from contextlib import suppress
from socket import socket

from tblib import pickling_support

from snapline.services.reports.pdf.content import ReportContent
from snapline.services.reports.pdf.page_objects import serialize_pages
from snapline.services.reports.pdf.pages import typeset_pages
from snapline.services.reports.pdf.typesetter import SerializedPages


def build_response(content: ReportContent) -> SerializedPages | Exception:
    try:
        return serialize_pages(content, typeset_pages(content))
    except Exception as error:
        # Makes pickle include the traceback, for the parent's log.
        pickling_support.install(error)
        return error


def serve_requests(parent_socket: socket) -> None:
    """Returns when the parent has exited."""
    with parent_socket.makefile("rb") as stream, suppress(EOFError, ConnectionError):
        while True:
            parent_socket.sendall(pickle.dumps(build_response(pickle.load(stream))))
            # A ReportLab document has reference cycles, and would stay in memory during the next report.
            gc.collect()


if __name__ == "__main__":
    serve_requests(socket(fileno=int(sys.argv[1])))
