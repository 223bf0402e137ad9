"""Creating the client of a connection, and interpreting its errors."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import update

from snapline.adapters.drives import errors as drive_errors
from snapline.adapters.drives.client import DriveClient
from snapline.adapters.drives.oauth import OAuthTokens
from snapline.models.drive import DriveConnection, DriveErrorCode
from snapline.services.context import Runtime
from snapline.services.drives.connections import build_same_grant_condition, pause_connection
from snapline.services.errors import ConflictError, UnavailableError

ERROR_CODES: dict[type[Exception], DriveErrorCode] = {
    drive_errors.GrantRevokedError: DriveErrorCode.RECONNECT_REQUIRED,
    drive_errors.ClientRejectedError: DriveErrorCode.NOT_CONFIGURED,
    drive_errors.DriveUnavailableError: DriveErrorCode.UNAVAILABLE,
    drive_errors.DriveFullError: DriveErrorCode.FULL,
    drive_errors.FolderNotFoundError: DriveErrorCode.FOLDER_MISSING,
    drive_errors.FolderForbiddenError: DriveErrorCode.FOLDER_FORBIDDEN,
    drive_errors.NameConflictError: DriveErrorCode.NAME_CONFLICT,
}
# These end without any action by the user.
TRANSIENT_ERROR_CODES = {DriveErrorCode.UNAVAILABLE, DriveErrorCode.NOT_CONFIGURED}


def get_error_code(error: Exception) -> DriveErrorCode:
    return ERROR_CODES.get(type(error), DriveErrorCode.REQUEST_FAILED)


def create_client(runtime: Runtime, connection: DriveConnection) -> DriveClient:
    cipher = runtime.adapters.drives.token_cipher

    def save_tokens(tokens: OAuthTokens) -> None:
        with runtime.begin_transaction() as context:
            context.session.execute(
                update(DriveConnection)
                .where(build_same_grant_condition(connection))
                .values(encrypted_tokens=cipher.encrypt_tokens(tokens, connection.user_id))
            )

    stored_tokens = cipher.decrypt_tokens(connection.encrypted_tokens, connection.user_id)
    return runtime.adapters.drives.create_client(connection.provider, stored_tokens, save_tokens)


@contextmanager
def convert_drive_errors() -> Iterator[None]:
    """Raises a provider's failure as the domain error that a route answers with."""
    try:
        yield
    except drive_errors.DriveError as error:
        error_code = get_error_code(error)
        error_class = UnavailableError if error_code in TRANSIENT_ERROR_CODES else ConflictError
        raise error_class(error_code, str(error)) from error


@contextmanager
def open_client(runtime: Runtime, connection: DriveConnection) -> Iterator[DriveClient]:
    """The client for a user's request. Enter it outside a transaction, so that no database connection waits on it."""
    with convert_drive_errors():
        try:
            yield create_client(runtime, connection)
        except drive_errors.GrantRevokedError:
            with runtime.begin_transaction() as context:
                pause_connection(context, connection)
            raise
