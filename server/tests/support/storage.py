"""An installation with every kind of media, for the commands that process all of storage."""

from contextlib import contextmanager

from snapline.services.storage.references import iter_references
from snapline_dev.app import create_dev_app
from tests.support.commands import run_command
from tests.support.companies import put_logo
from tests.support.databases import create_test_database
from tests.support.drives import connect_drive
from tests.support.exports import generate_export
from tests.support.photos import download_rendition, upload_photo
from tests.support.plans import set_plan
from tests.support.platform_sign_in import sign_in_with_platform
from tests.support.projects import create_project
from tests.support.reports import generate_report
from tests.support.versions import upload_version


class Installation:
    def __init__(self, settings):
        app = create_dev_app(settings)
        self.runtime = app.state.runtime
        self.owner = sign_in_with_platform(app, "apple")
        set_plan(self.owner, "pro")
        put_logo(self.owner).raise_for_status()
        self.project = create_project(self.owner)
        self.photo = upload_photo(self.owner, self.project)
        download_rendition(self.owner, self.photo, "thumbnail")
        self.report = generate_report(self.owner, self.project, [self.photo])
        upload_version(self.owner, self.photo)
        self.owner.delete(f"/photos/{upload_photo(self.owner, self.project)['id']}").raise_for_status()
        generate_export(self.owner)
        self.drive = connect_drive(self.owner)

    def get_path(self, key):
        return self.runtime.settings.media_directory / key

    def find_key(self, kind_name):
        keys = (reference.key for reference in iter_references(self.runtime) if reference.kind.name == kind_name)
        return next(key for key in keys if self.get_path(key).exists())

    @contextmanager
    def restore_file_on_exit(self, key):
        path = self.get_path(key)
        content = path.read_bytes()
        try:
            yield path
        finally:
            path.write_bytes(content)

    def run_command(self, *arguments, **setting_overrides):
        return run_command(self.runtime.settings, *arguments, **setting_overrides)


def flip_last_bit(path):
    content = path.read_bytes()
    path.write_bytes(content[:-1] + bytes([content[-1] ^ 1]))


@contextmanager
def create_installation():
    with create_test_database() as settings:
        yield Installation(settings)
