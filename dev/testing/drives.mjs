// Connects and controls the fake drives of the server at TEST_API_URL.
import { generateEmail } from "./apiData.mjs";

const getAccountUrl = ({ provider, accountEmail }) => `/dev/drives/accounts/${provider}/${accountEmail}`;

/** Submits a fake provider's consent page, and resolves to the URL with which the browser would return to the app. */
export async function answerConsent(user, authorizationUrl, { email, decision = "allow" }) {
  const config = { maxRedirects: 0, validateStatus: (status) => status === 302 || status === 303 };
  const getPath = (url) => url.replace(new URL(url).origin, "");
  const consent = await user.http.post(
    getPath(authorizationUrl),
    new URLSearchParams({ email, decision }).toString(),
    config,
  );
  const callback = await user.http.get(getPath(consent.headers.location), config);
  return new URL(callback.headers.location, authorizationUrl).href;
}

export async function connectDrive(user, provider = "dropbox", email = generateEmail()) {
  const { authorizationUrl } = (await user.http.post("/drives/authorizations", { provider })).data;
  const { searchParams } = new URL(await answerConsent(user, authorizationUrl, { email }));
  return (await user.http.post("/drives", Object.fromEntries(searchParams))).data;
}

export async function linkDrive(user, project, drive, folderRef = "root") {
  return (await user.http.post(`/projects/${project.id}/drive-links`, { driveId: drive.id, folderRef })).data;
}

export const listDriveFiles = async (user, drive) => (await user.http.get(getAccountUrl(drive))).data.filePaths;

export const revokeDrive = (user, drive) => user.http.post(`${getAccountUrl(drive)}/revoke`);

/** `behavior` has fields of FakeBehavior in dev/server/snapline_dev/drives/store.py. */
export const setDriveBehavior = (user, drive, behavior) => user.http.put(`${getAccountUrl(drive)}/behavior`, behavior);
