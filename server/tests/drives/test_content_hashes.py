import hashlib
from base64 import b64encode

from hypothesis import given
from hypothesis import strategies as st

from snapline.adapters.drives.content_hashes import compute_dropbox_content_hash, compute_quick_xor_hash


def compute_quick_xor_hash_bitwise(content):
    register = len(content) << 96
    for index, byte in enumerate(content):
        for bit in range(8):
            register ^= (byte >> bit & 1) << ((11 * index + bit) % 160)
    return b64encode(register.to_bytes(20, "little")).decode()


def test_quick_xor_hash_matches_the_published_vector():
    assert compute_quick_xor_hash(b"J") == "SgAAAAAAAAAAAAAAAQAAAAAAAAA="


@given(st.binary(min_size=150, max_size=700))
def test_quick_xor_hash_matches_its_bitwise_definition(content):
    assert compute_quick_xor_hash(content) == compute_quick_xor_hash_bitwise(content)


def test_dropbox_content_hash_splits_at_4_mib():
    first_block, second_block = bytes(4 * 1024 * 1024), b"x"
    expected_hash = hashlib.sha256(hashlib.sha256(first_block).digest() + hashlib.sha256(second_block).digest())

    assert compute_dropbox_content_hash(first_block + second_block) == expected_hash.hexdigest()
