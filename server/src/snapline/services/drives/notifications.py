"""The mails and live events about a drive."""

from sqlalchemy import select

from snapline.config.drive_providers import DRIVE_PROVIDER_NAMES
from snapline.models.drive import DriveConnection, DriveLink
from snapline.services.context import Context
from snapline.services.live_events import publish_project_change, publish_user_change
from snapline.services.mail import MailContent, queue_mail


def publish_connection_change(context: Context, connection: DriveConnection) -> None:
    publish_user_change(context, connection.user_id)
    for project_id in context.session.scalars(select(DriveLink.project_id).filter_by(connection_id=connection.id)):
        publish_project_change(context, project_id)


def queue_reconnect_mail(context: Context, connection: DriveConnection) -> None:
    provider_name = DRIVE_PROVIDER_NAMES[connection.provider]
    content = MailContent(
        subject=f"Reconnect {provider_name} to keep your photos syncing",
        heading=f"Reconnect {provider_name}",
        paragraphs=[
            f"Snapline no longer has access to the {provider_name} account {connection.account_email}, "
            "so syncing to it is paused. Your team’s photos still upload to Snapline as usual.",
            "In the app, open Account, then Drives, and tap Reconnect drive. "
            "Every photo taken in the meantime will then be copied.",
        ],
    )
    queue_mail(context, connection.user.email, content)


def queue_export_failure_mail(context: Context, connection: DriveConnection, file_name: str) -> None:
    provider_name = DRIVE_PROVIDER_NAMES[connection.provider]
    content = MailContent(
        subject=f"Your report didn’t reach {provider_name}",
        heading="Your report wasn’t exported",
        paragraphs=[
            f"We couldn’t save “{file_name}” to the {provider_name} account {connection.account_email}.",
            "The report is safe in Snapline. Open it and tap Export to drive to try again.",
        ],
    )
    queue_mail(context, connection.user.email, content)
