from dataclasses import dataclass
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

from fastapi.testclient import TestClient
from sqlalchemy import select, update

from snapline.config.drive_providers import ROOT_FOLDER_REF, DriveProvider
from snapline.models.drive import DriveConnection, DriveLink, DriveLinkFile
from snapline.services.drives.sync_job import schedule_due_syncs
from snapline_dev.drives.store import FakeAccount
from tests.support.accounts import UserClient, generate_email
from tests.support.jobs import list_jobs, run_jobs

FOLDER_NAME = "Site photos"


def start_authorization(user, provider="dropbox", **fields):
    response = user.post("/drives/authorizations", json={"provider": provider} | fields)
    return response.raise_for_status().json()["authorizationUrl"]


def answer_consent(app, authorization_url, email, decision="allow"):
    """Acts as the user's browser, and returns the parameters with which it returns to the app."""
    response = TestClient(app).post(authorization_url, data={"email": email, "decision": decision})
    return dict(parse_qsl(urlsplit(str(response.url)).query))


def post_drive(user, provider, email, **fields):
    return user.post("/drives", json=answer_consent(user.app, start_authorization(user, provider, **fields), email))


def list_drives(user):
    return user.get("/drives").raise_for_status().json()["items"]


def list_links(user, project):
    return user.get(f"/projects/{project['id']}/drive-links").raise_for_status().json()["items"]


@dataclass
class ConnectedDrive:
    """A user's connection, the fake account behind it, and an empty folder in that account."""

    user: UserClient
    id: str
    account: FakeAccount
    folder_ref: str
    folder_path: str

    @property
    def destination(self):
        return {"driveId": self.id, "folderRef": self.folder_ref}

    def link_project(self, project, **fields):
        response = self.user.post(f"/projects/{project['id']}/drive-links", json=self.destination | fields)
        return response.raise_for_status().json()

    def post_export(self, report):
        return self.user.post(f"/reports/{report['id']}/drive-exports", json=self.destination)

    def list_file_paths(self):
        """Returns the paths of all files in the account. Those inside the folder are relative to it."""
        return [path.removeprefix(f"{self.folder_path}/") for path in self.account.list_file_paths()]

    def find_item(self, path=""):
        return self.account.find_by_path(f"{self.folder_path}/{path}")

    def revoke_grants(self):
        self.user.app.state.fake_drive_store.revoke_grants(self.account)

    def reconnect_account(self):
        post_drive(self.user, self.account.provider, self.account.email, driveId=self.id).raise_for_status()

    def load_connection(self):
        with self.user.app.state.runtime.begin_transaction() as context:
            return context.session.get_one(DriveConnection, self.id)

    def run_sync(self):
        runtime = self.user.app.state.runtime
        while list_jobs(runtime, self.id):
            run_jobs(runtime, self.id)

    def run_periodic_sync(self, *, elapsed: timedelta):
        """Moves the retry times back by `elapsed`, then does what the scheduler and a worker would."""
        link_ids = select(DriveLink.id).filter_by(connection_id=self.id)
        with self.user.app.state.runtime.begin_transaction() as context:
            for model, condition in [
                (DriveConnection, DriveConnection.id == self.id),
                (DriveLink, DriveLink.connection_id == self.id),
                (DriveLinkFile, DriveLinkFile.link_id.in_(link_ids)),
            ]:
                context.session.execute(
                    update(model).where(condition).values(available_at=model.available_at - elapsed)
                )
            schedule_due_syncs(context, DriveConnection.id == self.id)
        self.run_sync()


def connect_drive(user, provider=DriveProvider.DROPBOX, email=None):
    account = user.app.state.fake_drive_store.get_account(provider, email or generate_email())
    drive_id = post_drive(user, provider, account.email).raise_for_status().json()["id"]
    folders_url = f"/drives/{drive_id}/folders"
    parent_ref, parent_path = ROOT_FOLDER_REF, ""
    if provider == DriveProvider.SHAREPOINT:
        site = user.get(folders_url).json()["items"][0]
        library = user.get(folders_url, params={"parentRef": site["ref"]}).json()["items"][0]
        parent_ref, parent_path = library["ref"], f"/{site['name']}/{library['name']}"
    folder = user.post(folders_url, json={"parentRef": parent_ref, "name": FOLDER_NAME}).raise_for_status().json()
    return ConnectedDrive(user, drive_id, account, folder["ref"], f"{parent_path}/{FOLDER_NAME}")
