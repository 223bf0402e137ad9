"""Encryption of OAuth tokens for the database, with the keyset that encrypts media."""

import json
from dataclasses import asdict
from io import BytesIO
from uuid import UUID

from snapline.adapters.drives.oauth import OAuthTokens
from snapline.adapters.media_storage import load_cipher


class _ReusableBuffer(BytesIO):
    def close(self) -> None:
        """Tink closes the destination after it writes the last segment, which would discard the content."""


class TokenCipher:
    """The user's id is the associated data, so tokens copied to another user's row fail to decrypt."""

    def __init__(self, keyset_json: str) -> None:
        self._cipher = load_cipher(keyset_json)

    def encrypt_tokens(self, tokens: OAuthTokens, user_id: UUID) -> bytes:
        ciphertext = _ReusableBuffer()
        with self._cipher.new_encrypting_stream(ciphertext, _build_associated_data(user_id)) as plaintext:
            plaintext.write(json.dumps(asdict(tokens)).encode())
        return ciphertext.getvalue()

    def decrypt_tokens(self, ciphertext: bytes, user_id: UUID) -> OAuthTokens:
        with self._cipher.new_decrypting_stream(BytesIO(ciphertext), _build_associated_data(user_id)) as plaintext:
            return OAuthTokens(**json.load(plaintext))


def _build_associated_data(user_id: UUID) -> bytes:
    return f"drive-tokens/{user_id}".encode()
