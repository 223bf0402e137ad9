import re

from sqlalchemy import select, update

from snapline.models.outgoing_mail import OutgoingMail
from snapline.models.user import User
from tests.support.jobs import run_jobs


def list_queued_mail_ids(runtime, to):
    with runtime.begin_transaction() as context:
        return context.session.scalars(
            select(OutgoingMail.id).filter_by(recipient=to).order_by(OutgoingMail.created_at)
        ).all()


def read_mail(app, to):
    """Sends the queued mail to `to`, then returns all that the address has received, newest first."""
    runtime = app.state.runtime
    for mail_id in list_queued_mail_ids(runtime, to):
        run_jobs(runtime, mail_id)
    return [vars(message) for message in runtime.adapters.mailer.list_messages(to)]


def read_code(app, to):
    """Returns the code in the newest mail to `to`."""
    return re.search(r"^[0-9A-Z-]{6,}$", read_mail(app, to)[0]["text"], re.MULTILINE).group()


def verify_email(app, user):
    with app.state.runtime.begin_transaction() as context:
        context.session.execute(update(User).filter_by(id=user.user_id).values(email_verified_at=context.now))
