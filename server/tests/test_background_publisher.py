from threading import Event
from unittest.mock import Mock

from snapline.adapters import background_publisher
from snapline.adapters.background_publisher import BackgroundPublisher


def wait_until_idle(publisher):
    idle_event = Event()
    publisher.submit_call(idle_event.set)
    assert idle_event.wait(20)


def test_call_past_its_deadline_is_discarded(monkeypatch):
    publisher, publish_message = BackgroundPublisher("test"), Mock()

    with monkeypatch.context() as patch:
        patch.setattr(background_publisher, "MAX_DELAY_SECONDS", -1)
        publisher.submit_call(publish_message)
    wait_until_idle(publisher)

    publish_message.assert_not_called()


def test_failed_call_is_logged(caplog):
    publisher = BackgroundPublisher("test")

    publisher.submit_call(Mock(side_effect=RuntimeError))
    wait_until_idle(publisher)

    assert "publishing failed: name=test" in caplog.messages
