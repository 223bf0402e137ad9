// Must equal the server's DRIVE_RETURN_URL setting. Its path is the route of the Drives screen.
export const DRIVE_RETURN_URL = "snapline://drives";
export const ROOT_FOLDER_REF = "root";

export const DRIVE_PROVIDERS = {
  gdrive: {
    icon: "logo-google",
    rootHint:
      "Google shows Snapline only the folders it made. Create one here, then move it anywhere in Drive: sync follows it.",
  },
  dropbox: { icon: "logo-dropbox" },
  onedrive: { icon: "cloud" },
  sharepoint: { icon: "logo-microsoft", hasSites: true },
};
