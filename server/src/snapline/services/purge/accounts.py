"""The last step of an account deletion. The user's row stays, without personal data, as the author of team photos."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update

from snapline.models.account_deletion import AccountDeletion
from snapline.models.base import Base
from snapline.models.data_export import EXPORT_LIFETIME, DataExport
from snapline.models.membership import Membership, MembershipStatus, Role
from snapline.models.subscription import Seat
from snapline.services.companies import delete_logo
from snapline.services.context import Context, Runtime
from snapline.services.exports.requests import delete_exports
from snapline.services.job_outbox import JobType
from snapline.services.mail import MailContent, queue_mail
from snapline.services.plans.usage import build_ownership_condition
from snapline.services.purge.projects import PURGE_LEASE_DURATION, purge_projects

# By then, every teammate's export that has the user's name has expired.
ACCOUNT_PURGE_DELAY = EXPORT_LIFETIME + timedelta(days=1)

PURGE_MAIL = MailContent(
    subject="Your Snapline data has been erased",
    heading="Your data has been erased",
    paragraphs=["Your account and your own projects are now permanently gone. This is our last email to you."],
)


def delete_personal_records(context: Context, user_id: UUID) -> None:
    """Deletes the user's files and memberships, and every row whose foreign key to the user has ON DELETE CASCADE."""
    delete_logo(context, user_id)
    delete_exports(context, DataExport.user_id == user_id)
    context.session.execute(delete(Membership).where(Membership.user_id == user_id, Membership.role != Role.OWNER))
    for table in Base.metadata.tables.values():
        for foreign_key in table.foreign_keys:
            if foreign_key.target_fullname == "users.id" and foreign_key.ondelete == "CASCADE":
                context.session.execute(delete(table).where(foreign_key.parent == user_id))


def delete_email_references(context: Context, email: str) -> None:
    """Removes `email` from the seats and invitations of other accounts."""
    context.session.execute(delete(Seat).filter_by(email=email))
    context.session.execute(delete(Membership).filter_by(invite_email=email, status=MembershipStatus.INVITED))
    # Another account can have accepted an invitation to `email` with its code.
    context.session.execute(update(Membership).filter_by(invite_email=email).values(invite_email=None))


def purge_account(runtime: Runtime, deletion_id: UUID) -> None:
    with runtime.begin_transaction() as context:
        deletion = context.session.get(AccountDeletion, deletion_id, with_for_update=True)
        if deletion is None:
            return
        # Repeated for the rows of requests that were in progress when the account was deleted.
        delete_personal_records(context, deletion.user_id)
        purge_projects(context, build_ownership_condition(deletion.user_id))
        queue_mail(context, deletion.email, PURGE_MAIL)
        context.session.delete(deletion)


PURGE_ACCOUNT_JOB = JobType("purge_account", purge_account, PURGE_LEASE_DURATION)
