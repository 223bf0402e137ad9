"""Encryption at rest, with Tink's streaming AEAD, on top of an object store."""

from collections.abc import Iterator
from contextlib import contextmanager
from io import BufferedReader
from itertools import chain
from typing import BinaryIO

import tink
from tink import secret_key_access, streaming_aead

from snapline.adapters.object_store import ObjectStore
from snapline.adapters.stream_errors import preserve_errors

CHUNK_SIZE_BYTES = 256 * 1024

# Raised by a read when the ciphertext was altered, or when the keyset lacks its key.
DecryptionError = tink.TinkError

streaming_aead.register()


def generate_keyset() -> str:
    handle = tink.new_keyset_handle(streaming_aead.streaming_aead_key_templates.AES256_GCM_HKDF_1MB)
    return str(tink.json_proto_keyset_format.serialize(handle, secret_key_access.TOKEN))


def load_cipher(keyset_json: str) -> streaming_aead.StreamingAead:
    handle = tink.json_proto_keyset_format.parse(keyset_json, secret_key_access.TOKEN)
    return handle.primitive(streaming_aead.StreamingAead)


class MediaStorage:
    """An object's key is its associated data, so a ciphertext copied to another key fails to decrypt."""

    def __init__(self, object_store: ObjectStore, keyset_json: str) -> None:
        self.object_store = object_store
        self._cipher = load_cipher(keyset_json)

    @contextmanager
    def open_writer(self, key: str) -> Iterator[BinaryIO]:
        """The stream is not seekable. On an exception, nothing is stored."""
        with (
            self.object_store.open_writer(key) as stream,
            preserve_errors(stream) as ciphertext,
            self._cipher.new_encrypting_stream(ciphertext, key.encode()) as plaintext,
        ):
            yield plaintext

    @contextmanager
    def open_reader(self, key: str) -> Iterator[BufferedReader]:
        """Raises FileNotFoundError when no object has `key`."""
        with (
            self.object_store.open_reader(key) as stream,
            preserve_errors(stream) as ciphertext,
            self._cipher.new_decrypting_stream(ciphertext, key.encode()) as plaintext,
        ):
            yield plaintext

    def write_bytes(self, key: str, content: bytes) -> None:
        with self.open_writer(key) as stream:
            stream.write(content)

    def read_bytes(self, key: str) -> bytes:
        return b"".join(self._read_chunks(key))

    def iter_chunks(self, key: str) -> Iterator[bytes]:
        """Reads the first chunk now, so that a download of an unreadable object fails before its status is sent."""
        chunks = self._read_chunks(key)
        return chain([next(chunks, b"")], chunks)

    def delete(self, key: str) -> None:
        self.object_store.delete(key)

    def _read_chunks(self, key: str) -> Iterator[bytes]:
        with self.open_reader(key) as stream:
            # read1 calls Tink once. read() would call it for each 8 KB.
            while chunk := stream.read1(CHUNK_SIZE_BYTES):
                yield chunk
