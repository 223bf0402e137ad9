"""Writes the demo data through the server's own services."""

import hashlib
from dataclasses import replace
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID, uuid4

import click
from sqlalchemy import select

from snapline.models.auth_session import AuthSession
from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.user import User
from snapline.schemas.photos import PhotoCreate
from snapline.schemas.projects import ProjectCreate
from snapline.services.context import Context, Runtime, UserContext
from snapline.services.passwords import hash_password
from snapline.services.photos.upload import create_photo
from snapline.services.plans.subscriptions import save_subscription
from snapline.services.projects import create_project
from snapline_dev.demo.captures import DemoCapture, plan_captures, stamp_captures
from snapline_dev.demo.company import seed_company
from snapline_dev.demo.data import DEMO_PASSWORD, DEMO_PROJECTS, DEMO_USERS, MARIA, DemoProject, DemoUser
from snapline_dev.demo.invitations import seed_invitation
from snapline_dev.demo.markups import seed_markups
from snapline_dev.demo.reports import seed_reports

UPLOAD_DELAY = timedelta(seconds=4)


def seed_demo_data(runtime: Runtime) -> None:
    """Does nothing when the database has an account. An interrupted run rolls back, so the next run starts over."""
    with runtime.begin_transaction() as context, TemporaryDirectory() as output_directory:
        if context.session.scalar(select(User.id).limit(1)):
            return
        captures = [capture for project in DEMO_PROJECTS for capture in plan_captures(project, context.now)]
        click.echo(f"Stamping {len(captures)} demo photos...")
        stamped_files = stamp_captures(captures, Path(output_directory))

        contexts = {user: _create_user(context, user) for user in DEMO_USERS}
        seed_company(contexts[MARIA])
        project_ids = {project.name: _create_project(contexts, project) for project in DEMO_PROJECTS}
        for capture, (path, stamp_text) in zip(captures, stamped_files, strict=True):
            _upload_photo(contexts[capture.author], project_ids[capture.project.name], capture, path, stamp_text)
        seed_invitation(contexts[MARIA], project_ids[DEMO_PROJECTS[0].name])
        seed_markups(contexts[MARIA], project_ids[DEMO_PROJECTS[0].name])
        seed_reports(contexts[MARIA], project_ids[DEMO_PROJECTS[0].name])


def _create_user(context: Context, demo_user: DemoUser) -> UserContext:
    user = User(
        email=demo_user.email,
        display_name=demo_user.display_name,
        password_hash=hash_password(context.settings, DEMO_PASSWORD),
        email_verified_at=context.now,
    )
    context.session.add(user)
    context.session.flush()
    save_subscription(context, user.id, tier=demo_user.tier, seat_count=demo_user.seat_count)
    auth_session = AuthSession(id=uuid4(), user_id=user.id)
    context.session.add(auth_session)
    return UserContext(**vars(context), user=user, auth_session_id=auth_session.id)


def _create_project(contexts: dict[DemoUser, UserContext], demo_project: DemoProject) -> UUID:
    owner = next(user for user, role in demo_project.members.items() if role == Role.OWNER)
    context = replace(contexts[owner], now=contexts[owner].now - timedelta(days=demo_project.start_days_ago + 1))
    project, _ = create_project(context, ProjectCreate.model_validate(demo_project))
    context.session.add_all(
        Membership(project_id=project.id, user_id=contexts[user].user.id, role=role, status=MembershipStatus.ACTIVE)
        for user, role in demo_project.members.items()
        if user != owner
    )
    return project.id


def _upload_photo(context: UserContext, project_id: UUID, capture: DemoCapture, path: Path, stamp_text: str) -> None:
    content = path.read_bytes()
    request = PhotoCreate.model_validate(
        {
            "id": uuid4(),
            "projectId": project_id,
            "sha256": hashlib.sha256(content).hexdigest(),
            "capturedAt": capture.captured_at,
            "stampText": stamp_text,
            "caption": capture.sample.caption,
            "tags": capture.sample.tags,
            **capture.readings,
        }
    )
    create_photo(replace(context, now=capture.captured_at + UPLOAD_DELAY), request, content)
