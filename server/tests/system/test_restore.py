"""The backup and restore procedure of docs/operations.md."""

import shutil

from tests.support.photos import create_jpeg, upload_photo
from tests.system.support.deployment import create_deployment, run_program


def test_restored_backup_serves_the_same_photo_to_the_same_session(deployment, owner, project, tmp_path):
    content = create_jpeg()
    photo = upload_photo(owner, project, content)
    dump_path = tmp_path / "snapline.dump"
    run_program("pg_dump", "--format=custom", "--file", dump_path, deployment.database_url)
    secrets = {name: deployment.environment[name] for name in ["MEDIA_KEYSET", "TOKEN_SECRET"]}

    with create_deployment(**secrets) as restored:
        run_program("pg_restore", "--no-owner", "--single-transaction", "--dbname", restored.database_url, dump_path)
        shutil.copytree(deployment.directory / "media", restored.directory / "media", dirs_exist_ok=True)
        restored.run_command("migrate")
        restored.run_command("verify-storage")
        response = restored.start_api().create_client(headers=owner.headers).get(f"/photos/{photo['id']}/file")

    assert response.content == content
