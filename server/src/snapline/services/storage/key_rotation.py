"""Re-encrypting media objects and database columns with the primary key, while the server runs."""

import shutil
from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from snapline.adapters.drives.token_cipher import TokenCipher
from snapline.adapters.keysets import remove_secondary_keys
from snapline.adapters.media_storage import DecryptionError, MediaStorage
from snapline.models.drive import DriveConnection
from snapline.services.context import Runtime
from snapline.services.storage.references import MediaReference, is_object_required, is_reference_current


class RotationResult(StrEnum):
    UNCHANGED = "unchanged"
    REENCRYPTED = "reencrypted"
    # It is missing, or no key of the keyset decrypts it. It is left as it is.
    UNREADABLE = "unreadable"


class KeyRotation:
    """Skips what the primary key already decrypts, so an interrupted rotation can be repeated."""

    def __init__(self, runtime: Runtime) -> None:
        self.primary_keyset = remove_secondary_keys(runtime.settings.media_keyset.get_secret_value())
        self._runtime = runtime
        self._storage = runtime.adapters.media_storage
        self._primary_storage = MediaStorage(self._storage.object_store, self.primary_keyset)
        self._primary_token_cipher = TokenCipher(self.primary_keyset)

    def reencrypt_object(self, reference: MediaReference) -> RotationResult:
        try:
            if self._is_object_current(reference.key):
                return RotationResult.UNCHANGED
            with self._storage.open_reader(reference.key) as source, self._storage.open_writer(reference.key) as target:
                shutil.copyfileobj(source, target)
        except FileNotFoundError:
            is_required = is_object_required(self._runtime, reference)
            return RotationResult.UNREADABLE if is_required else RotationResult.UNCHANGED
        except DecryptionError:
            return RotationResult.UNREADABLE
        # The write must not restore an object that was purged after the read began.
        if not is_reference_current(self._runtime, reference):
            self._storage.delete(reference.key)
        return RotationResult.REENCRYPTED

    def list_drive_connection_ids(self) -> list[UUID]:
        with self._runtime.begin_transaction() as context:
            return list(context.session.scalars(select(DriveConnection.id)))

    def reencrypt_drive_tokens(self, connection_id: UUID) -> RotationResult:
        cipher = self._runtime.adapters.drives.token_cipher
        with self._runtime.begin_transaction() as context:
            connection = context.session.get(DriveConnection, connection_id, with_for_update={"key_share": True})
            if connection is None or _can_decrypt_tokens(self._primary_token_cipher, connection):
                return RotationResult.UNCHANGED
            if not _can_decrypt_tokens(cipher, connection):
                return RotationResult.UNREADABLE
            tokens = cipher.decrypt_tokens(connection.encrypted_tokens, connection.user_id)
            connection.encrypted_tokens = cipher.encrypt_tokens(tokens, connection.user_id)
        return RotationResult.REENCRYPTED

    def _is_object_current(self, key: str) -> bool:
        try:
            with self._primary_storage.open_reader(key) as stream:
                stream.read(1)
        except DecryptionError:
            return False
        return True


def _can_decrypt_tokens(cipher: TokenCipher, connection: DriveConnection) -> bool:
    try:
        cipher.decrypt_tokens(connection.encrypted_tokens, connection.user_id)
    except DecryptionError:
        return False
    return True
