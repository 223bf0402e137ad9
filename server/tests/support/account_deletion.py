import re

from fastapi.testclient import TestClient

from tests.support.accounts import PASSWORD
from tests.support.mail import read_mail


def post_deletion(user, password=PASSWORD):
    return user.post("/me/deletion", json={"password": password})


def request_deletion_token(user):
    TestClient(user.app).post("/delete-account", data={"email": f" {user.email.upper()} "}).raise_for_status()
    return re.search(r"/delete-account/(\S+)", read_mail(user.app, user.email)[0]["text"]).group(1)
