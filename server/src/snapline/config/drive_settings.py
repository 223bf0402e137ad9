"""The OAuth registrations of the drive providers. A provider is offered when it has both an id and a secret."""

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class DriveSettings(BaseSettings):
    google_drive_client_id: str | None = None
    google_drive_client_secret: SecretStr | None = None
    dropbox_client_id: str | None = None
    dropbox_client_secret: SecretStr | None = None
    onedrive_client_id: str | None = None
    onedrive_client_secret: SecretStr | None = None
    sharepoint_client_id: str | None = None
    sharepoint_client_secret: SecretStr | None = None
    # The URL that ends the app's browser session after a provider's callback.
    drive_return_url: str = "snapline://drives"
