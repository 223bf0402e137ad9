"""The file structure of a PDF (ISO 32000-1, section 7.5), written one object at a time.

ReportLab and pikepdf save only a complete document, for which they copy every photo.
"""

from collections.abc import Callable
from copy import copy

from pikepdf import Object, Pdf, Stream

# The comment's bytes mark the file as binary.
HEADER = b"%PDF-1.7\n%\xe2\xe3\xcf\xd3\n"


class ObjectWriter:
    def __init__(self, document: Pdf, write_chunk: Callable[[bytes], object]) -> None:
        self._document = document
        self._write_chunk = write_chunk
        self._pending_parts: list[bytes] = []
        self._size_bytes = 0
        self._offsets_by_number: dict[int, int] = {}
        self._append_parts(HEADER)

    def write_stream(self, stream: Stream, content: bytes) -> None:
        """Writes an empty `stream` of the document now, with `content` as its encoded data."""
        self._append_stream(stream, content)
        self._flush_parts()

    def write_remaining_objects(self) -> None:
        """Completes the file."""
        for pdf_object in self._document.objects:
            if _get_object_number(pdf_object) in self._offsets_by_number:
                continue
            if isinstance(pdf_object, Stream):
                self._append_stream(pdf_object, pdf_object.read_raw_bytes())
            else:
                self._append_object(pdf_object, pdf_object.unparse(resolved=True))
        self._append_cross_references()
        self._flush_parts()

    def _append_stream(self, stream: Stream, content: bytes) -> None:
        dictionary = copy(stream.stream_dict)
        dictionary.Length = len(content)
        self._append_object(stream, dictionary.unparse(), b"\nstream\n", content, b"\nendstream")

    def _append_object(self, pdf_object: Object, *parts: bytes) -> None:
        number = _get_object_number(pdf_object)
        self._offsets_by_number[number] = self._size_bytes
        self._append_parts(b"%d 0 obj\n" % number, *parts, b"\nendobj\n")

    def _append_cross_references(self) -> None:
        entry_count = self._document.trailer.Size = len(self._offsets_by_number) + 1
        self._append_parts(
            b"xref\n0 %d\n0000000000 65535 f \n" % entry_count,
            *(b"%010d 00000 n \n" % self._offsets_by_number[number] for number in range(1, entry_count)),
            b"trailer\n%b\nstartxref\n%d\n%%%%EOF\n" % (self._document.trailer.unparse(), self._size_bytes),
        )

    def _append_parts(self, *parts: bytes) -> None:
        self._pending_parts += parts
        self._size_bytes += sum(map(len, parts))

    def _flush_parts(self) -> None:
        self._write_chunk(b"".join(self._pending_parts))
        self._pending_parts.clear()


def _get_object_number(pdf_object: Object) -> int:
    return pdf_object.objgen[0]
