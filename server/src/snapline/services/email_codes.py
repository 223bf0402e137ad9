"""Single-use numeric codes that prove access to a user's mailbox."""

import string
from datetime import timedelta

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from snapline.models.email_code import CodePurpose, EmailCode
from snapline.models.user import User
from snapline.services.codes import generate_code, hash_code, normalize_code
from snapline.services.context import Context
from snapline.services.errors import InvalidInputError
from snapline.services.rate_limits import RateLimit, consume_rate_limit

CODE_LENGTH = 6
# The limit is all that keeps a code of this length from being guessed.
ATTEMPTS_PER_EMAIL = RateLimit("code_attempts_per_email", "5/15 minutes; 20/day", is_fail_closed=True)


def issue_email_code(context: Context, user: User, purpose: CodePurpose, ttl: timedelta) -> str:
    """Replaces the user's previous code for `purpose`."""
    code = generate_code(string.digits, CODE_LENGTH)
    values = {"code_hash": hash_code(context.settings, code), "expires_at": context.now + ttl}
    context.session.execute(
        insert(EmailCode)
        .values(user_id=user.id, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["user_id", "purpose"], set_=values)
    )
    return code


def redeem_email_code(context: Context, email: str, purpose: CodePurpose, code: str) -> User:
    """Returns the code's user. An unknown `email` gets the same error as a wrong code."""
    consume_rate_limit(context, ATTEMPTS_PER_EMAIL, f"{purpose} {email}")
    email_code = context.session.scalar(
        delete(EmailCode)
        .filter_by(purpose=purpose, code_hash=hash_code(context.settings, normalize_code(code)))
        .where(EmailCode.user_id.in_(select(User.id).where(func.lower(User.email) == func.lower(email))))
        .returning(EmailCode)
    )
    if email_code is None:
        raise InvalidInputError("wrong_code", f"code is incorrect, used or replaced: purpose={purpose}")
    if email_code.expires_at <= context.now:
        raise InvalidInputError("code_expired", f"code has expired: purpose={purpose}")
    return context.session.get_one(User, email_code.user_id)
