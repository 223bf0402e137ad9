"""What deleting the caller's account would affect."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select

from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.project import Project
from snapline.models.user import User
from snapline.schemas.deletion import AccountDeletionPreview, OwnedProject, Teammate
from snapline.services.context import UserContext
from snapline.services.plans.account_plans import find_own_subscription
from snapline.services.plans.seats import list_seats
from snapline.services.plans.usage import build_ownership_condition


def get_deletion_preview(context: UserContext) -> AccountDeletionPreview:
    teammates = _list_teammates_by_project(context)
    projects = [
        OwnedProject(id=project.id, name=project.name, photo_count=project.photo_count, teammates=teammates[project.id])
        for project in list_owned_projects(context)
    ]
    subscription = find_own_subscription(context, context.user.id)
    return AccountDeletionPreview(
        shared_projects=[project for project in projects if project.teammates],
        unshared_projects=[project for project in projects if not project.teammates],
        has_renewing_subscription=subscription is not None and subscription.will_renew,
        assigned_seat_count=len(list_seats(context)) if subscription else 0,
    )


def list_owned_projects(context: UserContext) -> list[Project]:
    return list(
        context.session.scalars(
            select(Project)
            .where(build_ownership_condition(context.user.id), Project.deleted_at.is_(None))
            .order_by(Project.created_at, Project.id)
        )
    )


def _list_teammates_by_project(context: UserContext) -> defaultdict[UUID, list[Teammate]]:
    rows = context.session.execute(
        select(
            Membership.project_id, Membership.id.label("membership_id"), User.display_name, User.email, Membership.role
        )
        .join(User, User.id == Membership.user_id)
        .join(Project, Project.id == Membership.project_id)
        .where(
            build_ownership_condition(context.user.id),
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role != Role.OWNER,
        )
        .order_by(User.display_name)
    )
    teammates_by_project = defaultdict(list)
    for row in rows:
        teammates_by_project[row.project_id].append(Teammate.model_validate(row))
    return teammates_by_project
