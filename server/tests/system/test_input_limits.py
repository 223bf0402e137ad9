"""Input past each limit, sent to an API process with a memory cap. Needs Linux."""

import json
import resource
import struct
from contextlib import closing
from http.client import HTTPConnection

import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from snapline.config import limits
from tests.support.companies import put_logo
from tests.support.photos import create_jpeg, post_photo
from tests.support.processes import TIMEOUT_SECONDS
from tests.support.reports import post_report
from tests.support.responses import get_error

MEMORY_CAP_BYTES = 512 * limits.MEGABYTE
MULTIPART_TYPE = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n'
BODY_LIMITS = pytest.mark.parametrize(
    ("operation", "content_type", "limit_bytes"),
    [
        ("POST /projects", "application/json", limits.MAX_JSON_BODY_BYTES),
        ("POST /photos", MULTIPART_TYPE, limits.MAX_UPLOAD_BODY_BYTES),
        ("PUT /me/company/logo", MULTIPART_TYPE, limits.MAX_LOGO_BODY_BYTES),
    ],
)


@pytest.fixture(scope="module")
def api(deployment):
    api = deployment.start_api()
    resource.prlimit(api.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))
    return api


def send_incomplete_request(user, operation, headers, body_prefix):
    """The body never ends, so a response shows that the server did not wait for the rest."""
    with closing(HTTPConnection(user.base_url.host, user.base_url.port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request(*operation.split(), body_prefix, headers | {"Authorization": user.headers["Authorization"]})
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


def create_jpeg_with_declared_size(edge_px):
    content = bytearray(create_jpeg())
    # The start-of-frame marker is followed by the segment length, the precision, the height and the width.
    struct.pack_into(">HH", content, content.index(b"\xff\xc0") + 5, edge_px, edge_px)
    return bytes(content)


@BODY_LIMITS
def test_declared_length_over_the_limit_is_refused_before_the_body(owner, operation, content_type, limit_bytes):
    headers = {"Content-Type": content_type, "Content-Length": limit_bytes + 1}

    assert send_incomplete_request(owner, operation, headers, b"") == (413, "body_too_large")


@BODY_LIMITS
def test_chunked_body_is_refused_at_the_limit(owner, operation, content_type, limit_bytes):
    headers = {"Content-Type": content_type, "Transfer-Encoding": "chunked"}
    body_prefix = b"%x\r\n" % (100 * limit_bytes) + FILE_PART_HEADER + bytes(limit_bytes)

    assert send_incomplete_request(owner, operation, headers, body_prefix) == (413, "body_too_large")


@pytest.mark.parametrize("edge_px", [7750, 65_000])
def test_photo_with_too_many_pixels_is_refused(owner, project, edge_px):
    assert get_error(post_photo(owner, project, create_jpeg_with_declared_size(edge_px))) == (413, "image_too_large")


def test_logo_with_too_many_pixels_is_refused(owner):
    assert get_error(put_logo(owner, create_jpeg_with_declared_size(65_000))) == (413, "image_too_large")


@pytest.mark.parametrize("body", [{"caption": "a " * 900_000}, {"tags": ["a"] * 400_000}, {"tags": ["a " * 900_000]}])
def test_photo_text_over_the_limit_is_refused_with_a_short_response(owner, photo, body):
    response = owner.patch(f"/photos/{photo['id']}", json=body)

    assert get_error(response) == (422, "invalid_input")
    assert len(response.content) < 1000


def test_report_with_too_many_items_is_refused(owner, project, photo):
    assert get_error(post_report(owner, project, [photo] * 20_000)) == (422, "invalid_input")


def test_search_query_over_the_limit_is_refused(owner):
    assert get_error(owner.get("/search", params={"q": "a" * 50_000})) == (422, "invalid_input")


def test_deeply_nested_json_is_refused(owner):
    response = owner.post("/projects", content=b"[" * 1_000_000, headers={"Content-Type": "application/json"})

    assert get_error(response) == (400, "bad_request")


def test_socket_message_over_the_limit_closes_the_socket(api):
    with connect(f"ws://127.0.0.1:{api.port}/events", proxy=None) as websocket:
        websocket.send("a" * (limits.MAX_SOCKET_MESSAGE_BYTES + 1))

        with pytest.raises(ConnectionClosedError, match="message too big"):
            websocket.recv(TIMEOUT_SECONDS)
