from snapline.models.user import User

FORMER_MEMBER_NAME = "Former member"


def get_display_name(user: User | None) -> str:
    """`user` is None when the account was deleted."""
    return user.display_name if user else FORMER_MEMBER_NAME
