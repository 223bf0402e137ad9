from contextlib import contextmanager

from snapline.schemas.live_events import LiveEvent


@contextmanager
def open_event_socket(user):
    """Yields an authenticated socket on which no event of an earlier request can still arrive."""
    with user.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": user.access_token})
        assert socket.receive_json() == {"type": "ready"}
        receive_events(user, socket)
        yield socket


def receive_events(user, socket):
    """Returns the events that have been published to `user` since the previous call."""
    # Messages are published in order, so this one marks the end.
    user.app.state.runtime.adapters.event_bus.publish_message([user.user_id], LiveEvent(type="heartbeat").to_json())
    return list(iter(socket.receive_json, {"type": "heartbeat"}))
