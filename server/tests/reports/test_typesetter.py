import signal
import subprocess
import sys
from pathlib import Path

import pytest

from snapline.services.reports.pdf import typesetter as typesetter_module
from snapline.services.reports.pdf.typesetter import Typesetter, TypesettingError
from tests.support.report_content import build_item, build_report_content

PARENT_PROGRAM = """
import os, signal
from snapline.services.reports.pdf.typesetter import Typesetter
from tests.reports.test_typesetter import typeset_report

typesetter = Typesetter()
typeset_report(typesetter)
"""


def run_parent_program(*statements):
    """The typesetter process inherits the parent's stderr, so this returns only when both have exited."""
    return subprocess.run(
        [sys.executable, "-c", "\n".join([PARENT_PROGRAM, *statements])],
        cwd=Path(__file__).parents[2],
        start_new_session=True,
        capture_output=True,
        timeout=60,
        check=False,
    )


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


def test_process_that_was_killed_between_reports_is_replaced(typesetter):
    typeset_report(typesetter)

    typesetter.stop_process()

    assert b"/Title (Framing)" in typeset_report(typesetter, title="Framing")


def test_process_that_exits_without_a_response_fails_the_report(typesetter, monkeypatch):
    monkeypatch.setattr(typesetter_module, "TYPESETTER_COMMAND", [sys.executable, "-c", "pass"])

    with pytest.raises(TypesettingError, match="no response"):
        typeset_report(typesetter)


@pytest.mark.parametrize("title", ["Framing", "x" * 10_000_000], ids=["while receiving", "while sending"])
def test_unresponsive_process_is_killed_after_the_timeout(typesetter, monkeypatch, title):
    monkeypatch.setattr(
        typesetter_module, "TYPESETTER_COMMAND", [sys.executable, "-c", "import signal; signal.pause()"]
    )
    monkeypatch.setattr(typesetter_module, "SOCKET_TIMEOUT_SECONDS", 0.1)

    error = submit_report(typesetter, title=title).exception(timeout=60)

    assert (type(error.__cause__), typesetter.process.returncode) == (TimeoutError, -signal.SIGKILL)


def test_process_exits_silently_when_its_parent_is_killed():
    result = run_parent_program("os.kill(os.getpid(), signal.SIGKILL)")

    assert (result.returncode, result.stderr) == (-signal.SIGKILL, b"")


def test_ctrl_c_does_not_interrupt_the_process():
    result = run_parent_program(
        "signal.signal(signal.SIGINT, signal.SIG_IGN)",
        "os.killpg(os.getpid(), signal.SIGINT)",
        "typeset_report(typesetter)",
    )

    assert (result.returncode, result.stderr) == (0, b"")
