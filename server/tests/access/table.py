"""The row types of the access table. Each module in `rows` exports a list of them as ROWS."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum
from functools import cached_property

from tests.support.accounts import create_test_user
from tests.support.photos import upload_photo
from tests.support.plans import set_plan
from tests.support.projects import create_project

CALLER_NAMES = ["owner", "admin", "editor", "viewer", "removed", "outsider", "anonymous"]
# Stands for any status below 400.
OK = "ok"


class Audience(Enum):
    """Who may call an operation. A value has the expected status for each of CALLER_NAMES."""

    ANYONE = (OK, OK, OK, OK, OK, OK, OK)
    SIGNED_IN = (OK, OK, OK, OK, OK, OK, 401)
    VIEWER = (OK, OK, OK, OK, 404, 404, 401)
    EDITOR = (OK, OK, OK, 403, 404, 404, 401)
    ADMIN = (OK, OK, 403, 403, 404, 404, 401)
    OWNER = (OK, 403, 403, 403, 404, 404, 401)
    # A resource of the account `scene.owner`, which does not exist for anyone else.
    ACCOUNT_HOLDER = (OK, 404, 404, 404, 404, 404, 401)


class Scene:
    """The data of one call. `caller` is the calling user, or `owner` when the call is anonymous."""

    def __init__(self, app):
        self.app = app
        self.runtime = app.state.runtime
        self.owner = create_test_user(app)
        set_plan(self.owner, "pro")
        self.project = create_project(self.owner)
        self.caller = self.owner

    @cached_property
    def photo(self):
        return upload_photo(self.owner, self.project)


class Call:
    """`path_values` fill the operation's path parameters in order. `options` are those of TestClient.request."""

    def __init__(self, *path_values, **options):
        self.path_values = path_values
        self.options = options


@dataclass(frozen=True)
class AccessRow:
    # The method and the path as in openapi.json: "GET /projects/{id}".
    operation: str
    audience: Audience
    build_call: Callable[[Scene], Call] = lambda _scene: Call()
    # Expected statuses by caller name, where they differ from those of `audience`.
    overrides: dict[str, int | str] = field(default_factory=dict)

    def get_expected_status(self, caller_name):
        return self.overrides.get(caller_name, self.audience.value[CALLER_NAMES.index(caller_name)])


@dataclass(frozen=True)
class ForeignIdRow:
    """A call by the owner of the first scene, whose body has an id from the second scene. It must be refused."""

    operation: str
    build_call: Callable[[Scene, Scene], Call]
