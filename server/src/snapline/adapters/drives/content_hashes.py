"""The content hashes that Dropbox and Microsoft define."""

import hashlib
from base64 import b64encode

DROPBOX_BLOCK_BYTES = 4 * 1024 * 1024
QUICK_XOR_WIDTH_BITS = 160
QUICK_XOR_SHIFT_BITS = 11


def compute_dropbox_content_hash(content: bytes) -> str:
    block_digests = (
        hashlib.sha256(content[offset : offset + DROPBOX_BLOCK_BYTES]).digest()
        for offset in range(0, len(content), DROPBOX_BLOCK_BYTES)
    )
    return hashlib.sha256(b"".join(block_digests)).hexdigest()


def compute_quick_xor_hash(content: bytes) -> str:
    # The bit position of a byte repeats every 160 bytes, so the 160-byte rows are combined first.
    row_bytes = QUICK_XOR_WIDTH_BITS
    combined_row = 0
    for offset in range(0, len(content), row_bytes):
        combined_row ^= int.from_bytes(content[offset : offset + row_bytes], "little")

    register = 0
    for index, byte in enumerate(combined_row.to_bytes(row_bytes, "little")):
        register ^= byte << (index * QUICK_XOR_SHIFT_BITS % QUICK_XOR_WIDTH_BITS)
    overflow, register = divmod(register, 1 << QUICK_XOR_WIDTH_BITS)
    register ^= overflow ^ (len(content) << 96)
    return b64encode(register.to_bytes(QUICK_XOR_WIDTH_BITS // 8, "little")).decode()
