"""One suite for both stores. The S3 cases run on SeaweedFS, and are skipped when `weed` is not on PATH."""

import os
import shutil
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from snapline.adapters import create_adapters
from snapline.adapters.media_storage import DecryptionError
from snapline.adapters.object_store import StorageUnavailableError
from snapline.config.limits import MEGABYTE
from snapline.config.settings import Settings
from snapline_dev.app import create_dev_app
from tests.support.accounts import create_test_user
from tests.support.concurrency import run_concurrently
from tests.support.exports import download_archive
from tests.support.photos import create_jpeg, download_rendition, post_photo, upload_photo
from tests.support.plans import set_plan
from tests.support.projects import create_project
from tests.support.reports import download_pdf, extract_text, generate_report, parse_pdf
from tests.support.responses import get_error
from tests.support.s3_server import run_s3_server

CIPHER_SEGMENT_BYTES = 1024 * 1024


@pytest.fixture(scope="module", params=["directory", "s3"])
def store_settings(request, settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp(request.param)
    if request.param == "directory":
        yield settings.model_copy(update={"media_directory": directory})
        return
    if not shutil.which("weed"):
        pytest.skip("SeaweedFS (weed) is not on PATH")
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        with run_s3_server(directory) as s3_settings:
            yield Settings(**settings.model_dump() | s3_settings | {"media_directory": None})


@pytest.fixture(scope="module")
def app(store_settings):
    return create_dev_app(store_settings)


@pytest.fixture(scope="module")
def unavailable_settings(store_settings, tmp_path_factory):
    """The media directory is absent, or the S3 server rejects the access key."""
    absent_directory = tmp_path_factory.mktemp("unavailable") / "absent"
    update = {"s3_access_key_id": "unknown"} if store_settings.s3_bucket else {"media_directory": absent_directory}
    return store_settings.model_copy(update=update)


@pytest.fixture(scope="module")
def unavailable_app(unavailable_settings):
    return create_dev_app(unavailable_settings)


@pytest.fixture
def storage(app):
    return app.state.runtime.adapters.media_storage


@pytest.fixture
def key():
    return f"versions/ab/{uuid4()}"


def list_keys(storage, prefix):
    return [stored.key for stored in storage.object_store.list_objects() if stored.key.startswith(prefix)]


# The largest size has several cipher segments, and is a multipart upload in S3.
@pytest.mark.parametrize("size_bytes", [0, 1, 9 * MEGABYTE])
def test_read_returns_the_written_bytes(storage, key, size_bytes):
    content = os.urandom(size_bytes)

    storage.write_bytes(key, content)

    assert storage.read_bytes(key) == b"".join(storage.iter_chunks(key)) == content


def test_stored_object_has_no_plaintext(storage, key):
    storage.write_bytes(key, b"confidential" * 100)

    with storage.object_store.open_reader(key) as stream:
        assert b"confidential" not in stream.read()


def test_object_copied_to_another_key_fails_to_decrypt(storage, key):
    storage.write_bytes(key, b"content")
    with storage.object_store.open_reader(key) as source, storage.object_store.open_writer(f"{key}.copy") as target:
        shutil.copyfileobj(source, target)

    with pytest.raises(DecryptionError):
        storage.read_bytes(f"{key}.copy")


def test_object_truncated_at_a_segment_boundary_fails_to_decrypt(storage, key):
    storage.write_bytes(key, bytes(2 * CIPHER_SEGMENT_BYTES))
    with storage.object_store.open_reader(key) as source, storage.object_store.open_writer(key) as target:
        target.write(source.read()[:CIPHER_SEGMENT_BYTES])

    with pytest.raises(DecryptionError):
        storage.read_bytes(key)


def test_failed_write_keeps_the_previous_object(storage, key):
    storage.write_bytes(key, b"previous")

    with suppress(ValueError), storage.open_writer(key) as stream:
        stream.write(bytes(2 * MEGABYTE))
        raise ValueError

    assert (storage.read_bytes(key), list_keys(storage, key)) == (b"previous", [key])


def test_concurrent_writes_store_one_complete_object(storage, key):
    contents = [os.urandom(100_000) for _ in range(4)]

    run_concurrently([lambda content=content: storage.write_bytes(key, content) for content in contents])

    assert storage.read_bytes(key) in contents


def test_read_of_a_deleted_object_raises_file_not_found(storage, key):
    storage.write_bytes(key, b"content")

    storage.delete(key)

    with pytest.raises(FileNotFoundError):
        storage.read_bytes(key)


def test_delete_of_an_absent_key_keeps_keys_that_start_with_it(storage, key):
    storage.write_bytes(f"{key}.preview", b"content")

    storage.delete(key)

    assert list_keys(storage, key) == [f"{key}.preview"]


def test_size_is_the_length_of_the_stored_object(storage, key):
    with storage.object_store.open_writer(key) as stream:
        stream.write(bytes(1234))

    assert storage.object_store.get_size_bytes(key) == 1234


def test_size_of_an_absent_object_raises_file_not_found(storage, key):
    with pytest.raises(FileNotFoundError):
        storage.object_store.get_size_bytes(key)


def test_size_in_an_unavailable_store_raises_storage_unavailable(unavailable_settings, key):
    with pytest.raises(StorageUnavailableError):
        create_adapters(unavailable_settings).media_storage.object_store.get_size_bytes(key)


def test_listing_has_the_modification_time(storage, key):
    storage.write_bytes(key, b"content")

    [modified_at] = [stored.modified_at for stored in storage.object_store.list_objects() if stored.key == key]

    assert abs(datetime.now(UTC) - modified_at) < timedelta(minutes=10)


def test_unavailable_store_is_not_reported_as_a_missing_object(unavailable_settings, key):
    with pytest.raises(StorageUnavailableError):
        create_adapters(unavailable_settings).media_storage.read_bytes(key)


def test_delete_in_an_unavailable_store_does_not_succeed(unavailable_settings, key):
    with pytest.raises(StorageUnavailableError):
        create_adapters(unavailable_settings).media_storage.delete(key)


def test_uploaded_photo_downloads_unchanged(owner, project):
    content = create_jpeg()

    photo = upload_photo(owner, project, content)

    assert owner.get(f"/photos/{photo['id']}/file").content == content


def test_absent_rendition_is_created_on_demand(owner, photo):
    assert download_rendition(owner, photo, "thumbnail").size == (photo["width"], photo["height"])


def test_report_pdf_is_stored_and_streamed(owner, project, photo):
    set_plan(owner, "pro")

    report = generate_report(owner, project, [photo])

    assert report["title"] in extract_text(download_pdf(owner, report))


def test_report_has_its_photos_in_order(owner, project):
    set_plan(owner, "pro")
    sizes = [(100 - index, 40) for index in range(9)]
    photos = [upload_photo(owner, project, create_jpeg(size)) for size in sizes]

    pdf = parse_pdf(download_pdf(owner, generate_report(owner, project, photos)))

    assert [image.image.size for page in pdf.pages for image in page.images] == sizes


def test_export_contains_the_photo(owner, project):
    content = create_jpeg()
    upload_photo(owner, project, content)

    archive = download_archive(owner, project)

    assert [archive.read(name) for name in archive.namelist() if name.endswith(".jpg")] == [content]


def test_upload_to_an_unavailable_store_returns_503_and_adds_no_photo(unavailable_app):
    user = create_test_user(unavailable_app)
    project = create_project(user)

    response = post_photo(user, project)

    assert get_error(response) == (503, "storage_unavailable")
    assert user.get(f"/projects/{project['id']}/photos").json()["items"] == []


def test_readiness_returns_200(app):
    assert TestClient(app).get("/health/ready").status_code == 200


def test_readiness_returns_503_with_an_unavailable_store(unavailable_app):
    assert get_error(TestClient(unavailable_app).get("/health/ready")) == (503, "storage_unavailable")
