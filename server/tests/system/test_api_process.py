import json
from collections import Counter
from functools import partial
from uuid import uuid4

import httpx
import pytest

from tests.support.concurrency import run_concurrently, wait_until
from tests.support.photos import post_photo
from tests.system.support.deployment import post_signup


@pytest.fixture(scope="module")
def rate_limited_api(deployment):
    """Accepts one sign-up from each client address."""
    return deployment.start_api(SIGNUP_RATE_LIMIT="1/hour", TRUSTED_PROXIES="127.0.0.1")


def list_signup_results(client, forwarded_for_values):
    return [post_signup(client, headers={"X-Forwarded-For": value}).is_success for value in forwarded_for_values]


def test_clients_behind_a_trusted_proxy_have_separate_addresses(rate_limited_api):
    results = list_signup_results(rate_limited_api.create_client(), ["192.0.2.1", "192.0.2.2", "192.0.2.1"])

    assert results == [True, True, False]


def test_address_that_a_client_prepends_is_ignored(rate_limited_api):
    results = list_signup_results(rate_limited_api.create_client(), ["192.0.2.3, 192.0.2.5", "192.0.2.4, 192.0.2.5"])

    assert results == [True, False]


def test_forwarded_address_from_an_untrusted_peer_is_ignored(rate_limited_api):
    client = rate_limited_api.create_client(transport=httpx.HTTPTransport(local_address="127.0.0.2"))

    assert list_signup_results(client, ["192.0.2.6", "192.0.2.7"]) == [True, False]


def test_log_is_json_without_secrets_or_personal_data(api, owner):
    share_token = uuid4().hex
    email = owner.get("/me").json()["email"]

    request_id = owner.get(f"/r/{share_token}").headers["X-Request-ID"]

    wait_until(lambda: request_id in api.log_path.read_text())
    log = api.log_path.read_text()
    assert "/r/{shareToken}" in [json.loads(line).get("route") for line in log.splitlines()]
    private_values = [share_token, email, owner.headers["Authorization"].split()[1], "127.0.0.1"]
    assert [value for value in private_values if value in log] == []


def test_500_concurrent_requests_succeed(owner, project, photo):
    # httpx can close an idle connection while another thread begins to reuse it.
    owner.headers["Connection"] = "close"
    requests = [
        partial(post_photo, owner, project),
        partial(owner.get, f"/projects/{project['id']}/photos"),
        partial(owner.get, f"/photos/{photo['id']}/file?rendition=thumbnail"),
        partial(owner.patch, f"/photos/{photo['id']}", json={"caption": "Rebar", "tags": ["slab"]}),
        partial(owner.get, "/projects"),
    ]

    responses = run_concurrently(requests * 100)

    assert Counter(response.status_code for response in responses) == {200: 400, 201: 100}
