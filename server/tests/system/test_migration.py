from snapline.models.database import list_pending_revisions
from tests.support.concurrency import run_concurrently
from tests.system.support.deployment import create_deployment


def test_concurrent_runs_both_succeed():
    with create_deployment() as deployment:
        run_concurrently([lambda: deployment.run_command("migrate")] * 2)

        assert list_pending_revisions(deployment.database_url) == []
