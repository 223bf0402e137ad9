from tests.access.table import AccessRow, Audience, Call
from tests.support.account_deletion import request_deletion_token
from tests.support.accounts import PASSWORD, create_test_user


def build_link_call(scene):
    return Call(request_deletion_token(create_test_user(scene.app)))


ROWS = [
    AccessRow("GET /me/deletion", Audience.SIGNED_IN),
    AccessRow("POST /me/deletion", Audience.SIGNED_IN, lambda _scene: Call(json={"password": PASSWORD})),
    AccessRow("GET /delete-account", Audience.ANYONE),
    AccessRow("POST /delete-account", Audience.ANYONE, lambda scene: Call(data={"email": scene.owner.email})),
    AccessRow("GET /delete-account/{token}", Audience.ANYONE, build_link_call),
    AccessRow("POST /delete-account/{token}", Audience.ANYONE, build_link_call),
]
