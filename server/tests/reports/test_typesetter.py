import signal
import subprocess
import sys

import pytest

from snapline.services.reports.pdf import typesetter as typesetter_module
from snapline.services.reports.pdf.typesetter import Typesetter, TypesettingError
from tests.support.report_content import build_item, build_report_content

KILLED_PARENT_PROGRAM = """
import os, signal
from snapline.services.reports.pdf.typesetter import Typesetter
from tests.support.report_content import build_item, build_report_content

typesetter = Typesetter()
typesetter.submit_content(build_report_content([build_item()])).result()
os.kill(os.getpid(), signal.SIGKILL)
"""


def submit_report(typesetter, **fields):
    return typesetter.submit_content(build_report_content([build_item()], **fields))


def typeset_report(typesetter, **fields):
    return b"".join(submit_report(typesetter, **fields).result().objects_by_number.values())


@pytest.fixture
def typesetter():
    typesetter = Typesetter()
    yield typesetter
    typesetter.stop_process()


def test_reports_share_one_process(typesetter):
    typeset_report(typesetter)
    process_id = typesetter.process.pid

    typeset_report(typesetter)

    assert typesetter.process.pid == process_id


def test_report_does_not_receive_the_pages_of_an_abandoned_report(typesetter):
    submit_report(typesetter, title="Abandoned")

    assert b"/Title (Framing)" in typeset_report(typesetter, title="Framing")


def test_error_has_the_traceback_from_the_process(typesetter):
    with pytest.raises(TypesettingError, match="UnidentifiedImageError"):
        typeset_report(typesetter, logo_png=b"not an image")


def test_process_that_was_killed_between_reports_is_replaced(typesetter):
    typeset_report(typesetter)

    typesetter.stop_process()

    assert b"/Title (Framing)" in typeset_report(typesetter, title="Framing")


def test_process_that_exits_without_a_response_fails_the_report(typesetter, monkeypatch):
    monkeypatch.setattr(typesetter_module, "COMMAND", [sys.executable, "-c", "pass"])

    with pytest.raises(TypesettingError, match="no response"):
        typeset_report(typesetter)


def test_process_is_killed_after_the_timeout(typesetter, monkeypatch):
    typeset_report(typesetter)
    typesetter.process.send_signal(signal.SIGSTOP)
    monkeypatch.setattr(typesetter_module, "TIMEOUT_SECONDS", 0.1)

    with pytest.raises(TypesettingError, match="timeout_seconds"):
        typeset_report(typesetter)

    assert typesetter.process.returncode == -signal.SIGKILL


def test_process_exits_silently_when_its_parent_is_killed(pytestconfig):
    # The process inherits its parent's stderr, so run() returns only when both have exited.
    result = subprocess.run(
        [sys.executable, "-c", KILLED_PARENT_PROGRAM],
        cwd=pytestconfig.rootpath,
        capture_output=True,
        timeout=60,
        check=False,
    )

    assert (result.returncode, result.stderr) == (-signal.SIGKILL, b"")
