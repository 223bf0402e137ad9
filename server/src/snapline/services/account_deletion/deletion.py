"""The immediate part of an account deletion. `services.purge.accounts` does the rest."""

from snapline.models.account_deletion import AccountDeletion
from snapline.services.account_deletion.anonymization import anonymize_user
from snapline.services.account_deletion.preview import get_deletion_preview, list_owned_projects
from snapline.services.context import UserContext
from snapline.services.credentials import revoke_credentials
from snapline.services.drives.connections import disconnect_user_drives
from snapline.services.errors import ConflictError, NotFoundError
from snapline.services.live_events import publish_project_changes
from snapline.services.mail import MailContent, queue_mail
from snapline.services.members.locking import lock_memberships
from snapline.services.plans.events import publish_plan_change
from snapline.services.projects import list_projects
from snapline.services.purge.accounts import delete_email_references, delete_personal_records
from snapline.services.users import lock_user


def delete_account(context: UserContext, *, is_email_proven: bool = False) -> None:
    """The caller must have confirmed the user's identity. The email is free for a new account at once."""
    email = context.user.email
    project_ids = sorted(project.id for project in list_projects(context))
    for project_id in project_ids:
        # Waits for a concurrent transfer or accepted invitation, either of which can make a project shared.
        lock_memberships(context, project_id)
    publish_project_changes(context, project_ids)
    user = lock_user(context, context.user.id)
    if user.email != email:
        raise NotFoundError("account_not_found", f"a concurrent request deleted the account: id={user.id}")
    preview = get_deletion_preview(context)
    if preview.shared_projects:
        raise ConflictError(
            "shared_projects_remain",
            f"shared projects must be transferred or deleted: count={len(preview.shared_projects)}",
        )

    publish_plan_change(context, user.id)
    for project in list_owned_projects(context):
        project.deleted_at = context.now
    revoke_credentials(context, user)
    disconnect_user_drives(context, user.id)
    delete_personal_records(context, user.id)
    # Anyone can sign up with any address, so an unproven one's invitations and seats may be another person's.
    if is_email_proven or user.email_verified_at:
        delete_email_references(context, email)
    anonymize_user(user)
    context.session.add(AccountDeletion(user_id=user.id, email=email, created_at=context.now))
    queue_mail(context, email, _build_deletion_mail(preview.has_renewing_subscription))


def _build_deletion_mail(has_renewing_subscription: bool) -> MailContent:
    paragraphs = ["You’re signed out everywhere. We’ll erase your data within 30 days, and email you once more then."]
    if has_renewing_subscription:
        paragraphs.append("Your subscription keeps renewing until you cancel it in the App Store or Google Play.")
    return MailContent("Your Snapline account was deleted", "Your account was deleted", paragraphs)
