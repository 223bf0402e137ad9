import json
import logging
from unittest.mock import ANY
from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from snapline.config.logs import create_formatter
from snapline.models.user import User
from snapline.services.reports.pdf.document import typesetter
from tests.support.report_content import build_item, build_report_content


@pytest.fixture
def read_log(caplog, monkeypatch):
    """Returns a function that parses the records as production formats them."""
    caplog.set_level(logging.INFO, "snapline")
    monkeypatch.setattr(caplog.handler, "formatter", create_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_by_route_without_its_url_or_client(anonymous_client, read_log):
    response = anonymous_client.get(f"/projects/{uuid4()}/search", params={"q": "Maria Reyes"})

    assert read_log() == [
        {
            "timestamp": ANY,
            "level": "info",
            "logger": "snapline.routes.request_log",
            "event": "request finished",
            "request_id": response.headers["X-Request-ID"],
            "method": "GET",
            "route": "/projects/{id}/search",
            "status": 401,
            "duration_ms": ANY,
        }
    ]


@pytest.mark.parametrize("path_prefix", ["/r/", "/g/", "/invitations/", "/drives/callback?code=", "/unknown/"])
def test_secret_in_a_url_is_not_logged(anonymous_client, read_log, path_prefix):
    secret = uuid4().hex

    anonymous_client.get(path_prefix + secret, follow_redirects=False)

    [record] = read_log()
    assert secret not in json.dumps(record)


def test_request_id_from_a_proxy_is_kept(anonymous_client):
    request_id = str(uuid4())

    assert anonymous_client.get("/health", headers={"X-Request-ID": request_id}).headers["X-Request-ID"] == request_id


def test_request_id_that_is_not_a_uuid_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "maria@example.com"})

    assert response.headers["X-Request-ID"].isalnum()


def test_exception_is_logged_without_the_row_values_in_its_message(runtime, owner, outsider, read_log):
    with pytest.raises(IntegrityError, match=owner.email) as caught, runtime.begin_transaction() as context:
        context.session.execute(update(User).filter_by(id=outsider.user_id).values(email=owner.email))

    logging.getLogger("snapline").error("failure", exc_info=caught.value)

    record = read_log()[-1]
    assert record["exception"]["causes"][0]["type"] == "psycopg.errors.UniqueViolation"
    assert owner.email not in json.dumps(record)


def test_typesetting_error_is_logged_with_the_stack_of_the_typesetter_process(read_log):
    error = typesetter.submit_content(build_report_content([build_item()], logo_png=b"not an image")).exception()

    logging.getLogger("snapline").error("report rendering failed", exc_info=error)

    [cause] = read_log()[0]["exception"]["causes"]
    assert cause["type"] == "PIL.UnidentifiedImageError"
    assert "in _draw_logo" in " ".join(cause["stack"])
