from io import BytesIO
from zipfile import ZipFile

from tests.support.jobs import run_jobs


def start_export(user, project=None):
    url = f"/projects/{project['id']}/exports" if project else "/me/exports"
    return user.post(url).raise_for_status().json()


def list_exports(user):
    return user.get("/exports").raise_for_status().json()["items"]


def generate_export(user, project=None):
    run_jobs(user.app.state.runtime, start_export(user, project)["id"])
    return list_exports(user)[0]


def get_export_file(user, export):
    return user.get(f"/exports/{export['id']}/file")


def download_archive(user, project=None):
    return ZipFile(BytesIO(get_export_file(user, generate_export(user, project)).raise_for_status().content))
