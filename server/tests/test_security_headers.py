from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from snapline.routes import health
from snapline.routes.security_headers import SECURITY_HEADERS


def get_security_headers(response):
    return {name: response.headers.get(name) for name in SECURITY_HEADERS}


@pytest.mark.parametrize("path", ["/health", "/projects", "/privacy", "/unknown"])
def test_response_has_the_security_headers(anonymous_client, path):
    assert get_security_headers(anonymous_client.get(path)) == SECURITY_HEADERS


def test_response_to_an_unhandled_exception_has_the_security_headers(app, monkeypatch):
    monkeypatch.setattr(health, "check_database", Mock(side_effect=RuntimeError))

    response = TestClient(app, raise_server_exceptions=False).get("/health")

    assert (response.status_code, get_security_headers(response)) == (500, SECURITY_HEADERS)


def test_route_keeps_its_own_cache_control(owner, photo):
    response = owner.get(f"/photos/{photo['id']}/file", params={"versionId": photo["id"]})

    assert response.headers["Cache-Control"].startswith("private")
