"""The failures of a drive provider, by what the caller can do about them."""


class DriveError(Exception):
    pass


class GrantRevokedError(DriveError):
    """The user must authorize again."""


class ClientRejectedError(DriveError):
    """The provider does not accept this server's client id, secret or registration."""


class DriveUnavailableError(DriveError):
    """A network error, a 5xx response or a rate limit. The provider may have carried out the request."""

    def __init__(self, message: str, retry_after_seconds: float = 0) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class DriveFullError(DriveError):
    pass


class FolderNotFoundError(DriveError):
    """The folder was deleted or is in the trash."""


class FolderForbiddenError(DriveError):
    pass


class NameConflictError(DriveError):
    """The folder has an item with the same name and different content."""


class RequestRejectedError(DriveError):
    """Any other refusal, which concerns one request rather than the account."""
