"""Writing a PDF file in parts (ISO 32000-1, 7.5). ReportLab and pikepdf write only whole documents."""

import hashlib
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

# The second line is a comment whose bytes mark the file as binary.
HEADER = b"%PDF-1.4\n%\xe2\xe3\xcf\xd3\n"


class PdfFileWriter:
    def __init__(self, output: BinaryIO) -> None:
        self.size_bytes = 0
        self._output = output
        self._offsets_by_object_number: dict[int, int] = {}
        self._sha256 = hashlib.sha256()
        # hashlib releases the GIL. A single thread hashes the parts in their order.
        self._hash_executor = ThreadPoolExecutor(max_workers=1)
        self._write_bytes(HEADER)

    def write_objects(self, objects_by_number: dict[int, bytes]) -> None:
        """Objects can be written in any order. In the complete file, their numbers start at 1 and have no gaps."""
        parts = []
        offset = self.size_bytes
        for object_number, body in objects_by_number.items():
            if object_number in self._offsets_by_object_number:
                raise ValueError(f"duplicate PDF object: object_number={object_number}")
            self._offsets_by_object_number[object_number] = offset
            parts.append(b"%d 0 obj\n%b\nendobj\n" % (object_number, body))
            offset += len(parts[-1])
        self._write_bytes(b"".join(parts))

    def write_trailer(self, trailer_dictionary: bytes) -> None:
        """Ends the file with the cross-reference table, which has the offset of each object."""
        table_offset = self.size_bytes
        entry_count = len(self._offsets_by_object_number) + 1
        offsets = [self._offsets_by_object_number[object_number] for object_number in range(1, entry_count)]
        # The first entry is for the reserved object number 0.
        self._write_bytes(b"xref\n0 %d\n0000000000 65535 f \n" % entry_count)
        self._write_bytes(b"".join(b"%010d 00000 n \n" % offset for offset in offsets))
        self._write_bytes(b"trailer\n%b\nstartxref\n%d\n%%%%EOF\n" % (trailer_dictionary, table_offset))

    def compute_sha256(self) -> str:
        return self._hash_executor.submit(self._sha256.hexdigest).result()

    def _write_bytes(self, content: bytes) -> None:
        self._hash_executor.submit(self._sha256.update, content)
        self.size_bytes += len(content)
        self._output.write(content)


def serialize_stream(dictionary: bytes, content: bytes) -> bytes:
    """`dictionary` has the /Length of `content`."""
    return b"%b\nstream\n%b\nendstream" % (dictionary, content)
