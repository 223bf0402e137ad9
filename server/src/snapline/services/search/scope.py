"""The projects that a search covers."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased

from snapline.models.membership import Membership, Role
from snapline.models.project import Project
from snapline.schemas.permissions import Permission
from snapline.services.access import ProjectAccess, build_membership_condition, require_project_access
from snapline.services.context import UserContext
from snapline.services.plans.entitlements import has_search, require_search


@dataclass(frozen=True)
class SearchScope:
    access_by_project_id: dict[UUID, ProjectAccess]
    excluded_project_ids: list[UUID]

    @property
    def project_ids(self) -> list[UUID]:
        return list(self.access_by_project_id)


def load_project_scope(context: UserContext, project_id: UUID) -> SearchScope:
    access = require_project_access(context, project_id, Permission.VIEW)
    require_search(context, project_id)
    return SearchScope({project_id: access}, excluded_project_ids=[])


def load_account_scope(context: UserContext) -> SearchScope:
    """The caller's projects that have search. Raises PlanLimitError when the caller has projects, and none has it."""
    owner = aliased(Membership)
    rows = context.session.execute(
        select(Project, Membership.role, owner.user_id)
        .select_from(Project)
        .join(Membership, build_membership_condition(context.user.id))
        .join(owner, (owner.project_id == Project.id) & (owner.role == Role.OWNER))
    ).all()
    # The projects of one owner have the same entitlements, so one of them answers for all.
    project_id_by_owner_id = {owner_id: project.id for project, _, owner_id in rows}
    entitled_owner_ids = {
        owner_id for owner_id, project_id in project_id_by_owner_id.items() if has_search(context, project_id)
    }
    scope = SearchScope(
        {
            project.id: ProjectAccess(project, role)
            for project, role, owner_id in rows
            if owner_id in entitled_owner_ids
        },
        excluded_project_ids=[project.id for project, _, owner_id in rows if owner_id not in entitled_owner_ids],
    )
    if scope.excluded_project_ids and not scope.project_ids:
        require_search(context, scope.excluded_project_ids[0])
    return scope
