import errno
from contextlib import nullcontext
from io import BytesIO
from unittest.mock import Mock

import pytest

from snapline.adapters.media_storage import MediaStorage, generate_keyset


class FailingStream(BytesIO):
    def read(self, _size=-1):
        raise OSError(errno.EIO, "Input/output error")

    def write(self, _content):
        raise OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def storage():
    open_stream = Mock(return_value=nullcontext(FailingStream()))
    return MediaStorage(Mock(open_reader=open_stream, open_writer=open_stream), generate_keyset())


def test_read_error_is_not_reported_as_a_decryption_error(storage):
    with pytest.raises(OSError, match="Input/output error"):
        storage.read_bytes("key")


def test_write_error_keeps_its_type(storage):
    with pytest.raises(OSError, match="No space left on device"):
        storage.write_bytes("key", b"content")
