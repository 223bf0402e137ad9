"""Calls every operation of the API as every kind of caller. A new operation needs a row in `rows`."""

import re

import pytest
from fastapi.testclient import TestClient

from tests.access.operations import ACCESS_ROWS, FOREIGN_ID_ROWS, OPENAPI, OPERATIONS, send_call
from tests.access.table import CALLER_NAMES, OK, Scene
from tests.support.accounts import create_test_user
from tests.support.members import invite_member, remove_member
from tests.support.projects import add_member


def create_caller(scene, caller_name):
    if caller_name in ("owner", "anonymous"):
        return scene.owner
    if caller_name == "outsider":
        return create_test_user(scene.app)
    if caller_name == "removed":
        admin = add_member(scene.app, scene.project, "admin")
        remove_member(scene.owner, scene.project, admin)
        return admin
    return add_member(scene.app, scene.project, caller_name)


def list_property_names(node):
    """Returns the property names of every schema in a part of the OpenAPI document, following references."""
    if isinstance(node, list):
        return [name for child in node for name in list_property_names(child)]
    if not isinstance(node, dict):
        return []
    if "$ref" in node:
        return list_property_names(OPENAPI["components"]["schemas"][node["$ref"].split("/")[-1]])
    return [*node.get("properties", []), *list_property_names(list(node.values()))]


def test_every_operation_has_an_access_row():
    assert {row.operation for row in ACCESS_ROWS} == set(OPERATIONS)


def test_every_operation_with_a_project_scoped_id_in_its_body_has_a_foreign_id_row():
    id_pattern = re.compile(r"(project|photo|version|membership|report)Ids?$", re.IGNORECASE)
    operations_with_ids = {
        name
        for name, operation in OPERATIONS.items()
        if any(map(id_pattern.search, list_property_names(operation.get("requestBody"))))
    }

    assert operations_with_ids - {row.operation for row in FOREIGN_ID_ROWS} == set()


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
@pytest.mark.parametrize("row", ACCESS_ROWS, ids=lambda row: row.operation)
def test_operation_returns_the_expected_status(app, row, caller_name):
    scene = Scene(app)
    scene.caller = create_caller(scene, caller_name)
    client = TestClient(app) if caller_name == "anonymous" else scene.caller

    response = send_call(client, row.operation, row.build_call(scene))

    status = OK if response.status_code < 400 else response.status_code
    assert status == row.get_expected_status(caller_name), response.text[:300]


@pytest.mark.parametrize("is_foreign_viewer", [False, True], ids=["outsider", "viewer"])
@pytest.mark.parametrize("row", FOREIGN_ID_ROWS, ids=lambda row: row.operation)
def test_id_from_another_project_is_refused(app, row, is_foreign_viewer):
    scene, foreign_scene = Scene(app), Scene(app)
    if is_foreign_viewer:
        invitation = invite_member(foreign_scene.owner, foreign_scene.project, role="viewer")
        scene.owner.post(f"/invitations/{invitation['code']}/accept").raise_for_status()

    response = send_call(scene.owner, row.operation, row.build_call(scene, foreign_scene))

    assert response.status_code in (403, 404, 409, 422), response.text[:300]
    assert response.json()["code"] != "invalid_input", "the row's request is malformed"
