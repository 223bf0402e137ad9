from contextlib import suppress

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from snapline.routes import live_events
from snapline.services.live_events import publish_project_change
from snapline_dev.app import create_dev_app
from tests.support.accounts import PASSWORD, create_test_user
from tests.support.live_events import open_event_socket, receive_events
from tests.support.mail import verify_email
from tests.support.members import find_membership, get_membership_url, invite_member, remove_member
from tests.support.photos import upload_photo
from tests.support.projects import add_member, add_membership, create_project
from tests.support.sign_in import sign_in_on_another_device


@pytest.fixture
def viewer(app, project):
    return add_member(app, project, "viewer")


def build_project_event(project, photo_ids=()):
    return {"type": "projectChanged", "projectId": project["id"], "photoIds": list(photo_ids)}


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error_info:
        socket.receive_json()
    return error_info.value.code


def test_upload_through_another_api_instance_notifies_a_teammate(settings, owner, project, viewer):
    owner_on_other_instance = TestClient(create_dev_app(settings), headers=owner.headers)

    with open_event_socket(viewer) as socket:
        upload_photo(owner_on_other_instance, project)

        assert socket.receive_json()["projectId"] == project["id"]


def test_caption_event_names_the_photo(owner, project, photo, viewer):
    with open_event_socket(viewer) as socket:
        owner.patch(f"/photos/{photo['id']}", json={"caption": "Rebar"})

        assert receive_events(viewer, socket) == [build_project_event(project, [photo["id"]])]


def test_rename_notifies_a_teammate_of_each_shared_project_only(runtime, owner, project, viewer):
    shared_project = create_project(owner)
    add_membership(runtime, viewer, shared_project, "viewer")
    add_membership(runtime, owner, create_project(create_test_user(owner.app)), "viewer")

    with open_event_socket(viewer) as socket:
        owner.patch("/me", json={"displayName": "Maria R."})

        project_ids = [event["projectId"] for event in receive_events(viewer, socket)]

    assert sorted(project_ids) == sorted([project["id"], shared_project["id"]])


def test_role_change_notifies_the_member(owner, project, viewer):
    with open_event_socket(viewer) as socket:
        owner.patch(get_membership_url(find_membership(owner, project, viewer)), json={"role": "editor"})

        assert receive_events(viewer, socket) == [build_project_event(project)]


def test_invitation_notifies_the_user_with_that_verified_email(app, owner, project, outsider):
    verify_email(app, outsider)

    with open_event_socket(outsider) as socket:
        invite_member(owner, project, outsider.email)

        assert receive_events(outsider, socket) == [{"type": "userChanged"}]


def test_outsider_receives_no_project_event(owner, project, outsider):
    with open_event_socket(outsider) as socket:
        upload_photo(owner, project)

        assert receive_events(outsider, socket) == []


def test_removal_is_the_last_project_event_of_the_removed_member(owner, project, viewer):
    with open_event_socket(viewer) as socket:
        remove_member(owner, project, viewer)
        assert receive_events(viewer, socket) == [build_project_event(project)]

        upload_photo(owner, project)
        assert receive_events(viewer, socket) == []


def test_rolled_back_transaction_publishes_nothing(runtime, project, viewer):
    with open_event_socket(viewer) as socket:
        with suppress(RuntimeError), runtime.begin_transaction() as context:
            publish_project_change(context, project["id"])
            raise RuntimeError

        assert receive_events(viewer, socket) == []


def test_password_change_closes_the_socket_of_another_device(owner):
    with open_event_socket(sign_in_on_another_device(owner)) as socket:
        owner.put("/me/password", json={"password": PASSWORD, "newPassword": "a different password"})

        assert receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ["not JSON", "{}", '{"accessToken": "invalid"}'])
def test_socket_closes_after_an_invalid_first_message(anonymous_client, message):
    with anonymous_client.websocket_connect("/events") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_socket_refuses_the_token_of_an_ended_session(owner):
    owner.post("/auth/logout", json={"refreshToken": owner.refresh_token})

    with owner.websocket_connect("/events") as socket:
        socket.send_json({"accessToken": owner.access_token})

        assert receive_close_code(socket) == 4401


def test_socket_closes_when_no_token_arrives(anonymous_client, monkeypatch):
    monkeypatch.setattr(live_events, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with anonymous_client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 4401


def test_socket_asks_the_client_to_retry_without_redis(settings, owner, tmp_path):
    app = create_dev_app(settings.model_copy(update={"redis_url": f"unix://{tmp_path}/absent.sock"}))

    with TestClient(app).websocket_connect("/events") as socket:
        socket.send_json({"accessToken": owner.access_token})

        assert receive_close_code(socket) == 1013


def test_idle_socket_receives_heartbeats(owner, monkeypatch):
    monkeypatch.setattr(live_events, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with open_event_socket(owner) as socket:
        assert [socket.receive_json() for _ in range(3)] == [{"type": "heartbeat"}] * 3
