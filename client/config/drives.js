// Must equal the server's DRIVE_RETURN_URL setting. Its path is the route of the Drives screen.
export const DRIVE_RETURN_URL = "snapline://drives";
export const ROOT_FOLDER_REF = "root";

export const DRIVE_PROVIDERS = {
  gdrive: {
    icon: "logo-google",
    rootHint:
      "Only folders made in Snapline show here. Create one, then move it anywhere in Google Drive: sync follows it.",
  },
  dropbox: { icon: "logo-dropbox" },
  onedrive: { icon: "cloud" },
  sharepoint: { icon: "logo-microsoft", hasSites: true },
};
