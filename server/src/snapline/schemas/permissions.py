from enum import StrEnum


class Permission(StrEnum):
    """An action in a project. `services.access.ROLE_PERMISSIONS` grants them."""

    VIEW = "view"
    CAPTURE = "capture"
    EDIT_PHOTOS = "editPhotos"
    DELETE_OWN_PHOTOS = "deleteOwnPhotos"
    BUILD_REPORTS = "buildReports"
    DELETE_ANY_PHOTO = "deleteAnyPhoto"
    EDIT_PROJECT = "editProject"
    MANAGE_MEMBERS = "manageMembers"
    MANAGE_SYNC = "manageSync"
    # Change, share and revoke any report, and create and revoke gallery links.
    MANAGE_SHARING = "manageSharing"
    EXPORT_PROJECT = "exportProject"
    DELETE_PROJECT = "deleteProject"
    TRANSFER_OWNERSHIP = "transferOwnership"
