import json
import shutil
from dataclasses import dataclass
from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import LargeBinary, update

from snapline.adapters import create_adapters
from snapline.adapters.media_storage import DecryptionError
from snapline.models.base import Base
from snapline.models.drive import DriveConnection
from snapline.services.context import Runtime
from snapline.services.storage.key_rotation import KeyRotation
from snapline.services.storage.references import MEDIA_KINDS, MediaReference
from tests.support.storage import flip_last_bit


@dataclass
class Keysets:
    old: str
    added: str
    promoted: str


@pytest.fixture(autouse=True)
def restore_old_ciphertexts(installation, tmp_path):
    media_directory = installation.runtime.settings.media_directory
    shutil.copytree(media_directory, tmp_path / "media")
    encrypted_tokens = installation.drive.load_connection().encrypted_tokens
    yield
    shutil.copytree(tmp_path / "media", media_directory, dirs_exist_ok=True)
    set_encrypted_tokens(installation, encrypted_tokens)


@pytest.fixture(scope="module")
def keysets(installation):
    added = installation.run_command("rotate-key", "add").stdout
    promoted = installation.run_command("rotate-key", "promote", media_keyset=added).stdout
    return Keysets(installation.runtime.settings.media_keyset.get_secret_value(), added, promoted)


def set_encrypted_tokens(installation, encrypted_tokens):
    with installation.runtime.begin_transaction() as context:
        context.session.execute(update(DriveConnection).values(encrypted_tokens=encrypted_tokens))


def create_runtime(installation, keyset):
    settings = installation.runtime.settings.model_copy(update={"media_keyset": SecretStr(keyset)})
    return Runtime(settings, create_adapters(settings))


def read_all_objects(installation, keyset):
    storage = create_runtime(installation, keyset).adapters.media_storage
    return {stored.key: storage.read_bytes(stored.key) for stored in storage.object_store.list_objects()}


def read_drive_tokens(installation, keyset):
    connection = installation.drive.load_connection()
    cipher = create_runtime(installation, keyset).adapters.drives.token_cipher
    return cipher.decrypt_tokens(connection.encrypted_tokens, connection.user_id)


def run_reencrypt(installation, keyset):
    return installation.run_command("rotate-key", "reencrypt", media_keyset=keyset)


def test_new_key_alone_decrypts_every_object(installation, keysets):
    expected_objects = read_all_objects(installation, keysets.old)

    new_keyset = run_reencrypt(installation, keysets.promoted).stdout

    assert len(json.loads(new_keyset)["key"]) == 1
    assert read_all_objects(installation, new_keyset) == expected_objects


def test_new_key_alone_decrypts_drive_tokens(installation, keysets):
    expected_tokens = read_drive_tokens(installation, keysets.old)

    new_keyset = run_reencrypt(installation, keysets.promoted).stdout

    assert read_drive_tokens(installation, new_keyset) == expected_tokens


@pytest.mark.parametrize("read_data", [read_all_objects, read_drive_tokens])
def test_old_key_no_longer_decrypts(installation, keysets, read_data):
    run_reencrypt(installation, keysets.promoted)

    with pytest.raises(DecryptionError):
        read_data(installation, keysets.old)


@pytest.mark.parametrize(("writer_keyset", "reader_keyset"), [("added", "old"), ("promoted", "added")])
def test_process_that_is_one_step_behind_reads_new_objects(installation, keysets, writer_keyset, reader_keyset):
    key = installation.find_key("logo")

    create_runtime(installation, getattr(keysets, writer_keyset)).adapters.media_storage.write_bytes(key, b"content")

    assert read_all_objects(installation, getattr(keysets, reader_keyset))[key] == b"content"


def test_repeated_run_rewrites_nothing(installation, keysets):
    run_reencrypt(installation, keysets.promoted)

    assert "reencrypted=0, unreadable=0" in run_reencrypt(installation, keysets.promoted).stderr


def test_reencrypt_before_promote_is_refused(installation, keysets):
    result = run_reencrypt(installation, keysets.added)

    assert (result.exit_code, result.stdout) == (1, "")


def test_altered_object_is_not_rewritten(installation, keysets):
    path = installation.get_path(installation.find_key("version"))
    flip_last_bit(path)
    altered_content = path.read_bytes()

    run_reencrypt(installation, keysets.promoted)

    assert path.read_bytes() == altered_content


def test_old_keys_are_kept_while_an_object_is_missing(installation, keysets):
    key = installation.find_key("pdf")
    installation.get_path(key).unlink()

    result = run_reencrypt(installation, keysets.promoted)

    assert (result.exit_code, result.stdout) == (1, "")
    assert f"unreadable: key={key}" in result.stderr


def test_old_keys_are_kept_while_drive_tokens_are_unreadable(installation, keysets):
    set_encrypted_tokens(installation, b"corrupt")

    result = run_reencrypt(installation, keysets.promoted)

    assert (result.exit_code, result.stdout) == (1, "")


def test_object_whose_row_was_purged_during_the_run_is_deleted(installation, keysets):
    key = "versions/purged"
    installation.runtime.adapters.media_storage.write_bytes(key, b"content")
    reference = MediaReference(MEDIA_KINDS[0], row_id=uuid4(), key=key, sha256=None)

    KeyRotation(create_runtime(installation, keysets.promoted)).reencrypt_object(reference)

    assert not installation.get_path(key).exists()


def test_rotation_covers_every_binary_column():
    """A new encrypted column must be added to KeyRotation, or removing the old key would destroy its values."""
    columns = [column for table in Base.metadata.tables.values() for column in table.columns]

    assert [str(column) for column in columns if isinstance(column.type, LargeBinary)] == [
        "drive_connections.encrypted_tokens"
    ]
