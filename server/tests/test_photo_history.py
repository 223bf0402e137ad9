from datetime import datetime

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from snapline.models.photo_event import PhotoEvent
from tests.support.gallery import get_history, get_last_event
from tests.support.photos import create_jpeg, upload_photo
from tests.support.projects import add_member
from tests.support.versions import upload_version

UPLOAD_EVENT_COUNT = 2


def list_events_after_upload(user, photo):
    return [(event["kind"], event["detail"]) for event in get_history(user, photo)[UPLOAD_EVENT_COUNT:]]


def test_upload_records_when_the_photo_was_taken_and_received(owner, photo):
    events = [(event["kind"], datetime.fromisoformat(event["occurredAt"])) for event in get_history(owner, photo)]

    assert events == [
        ("taken", datetime.fromisoformat(photo["capturedAt"])),
        ("received", datetime.fromisoformat(photo["receivedAt"])),
    ]


def test_replayed_upload_records_nothing(owner, project):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)

    upload_photo(owner, project, content, id=photo["id"])

    assert list_events_after_upload(owner, photo) == []


def test_each_different_caption_is_recorded(owner, photo):
    for caption in ["Rebar", "Rebar", "Rebar mat"]:
        owner.patch(f"/photos/{photo['id']}", json={"caption": caption})

    assert list_events_after_upload(owner, photo) == [("captioned", "Rebar"), ("captioned", "Rebar mat")]


def test_event_names_the_member_who_acted(app, owner, project, photo):
    upload_version(add_member(app, project, "editor", display_name="Linh Nguyen"), photo, kind="edit")

    event = get_last_event(owner, photo)

    assert (event["kind"], event["actorName"]) == ("edited", "Linh Nguyen")


@pytest.mark.parametrize("statement", [update(PhotoEvent).values(detail="x"), delete(PhotoEvent)])
def test_database_rejects_changes_to_the_history(runtime, photo, statement):
    with pytest.raises(IntegrityError, match="append-only"), runtime.begin_transaction() as context:
        context.session.execute(statement.where(PhotoEvent.photo_id == photo["id"]))
