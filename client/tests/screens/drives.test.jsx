import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser, generateEmail, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import {
  answerConsent,
  connectDrive,
  linkDrive,
  listDriveFiles,
  setDriveBehavior,
} from "../../../dev/testing/drives.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { generateReport } from "../../../dev/testing/reportData.mjs";
import { redirectSystemPath } from "../../app/+native-intent";
import { authorizeDrive } from "../../services/driveAuthorization";
import { findButton, pressButton, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

const RETURN_LINK_EVENT = { path: "snapline://drives?state=a&code=b", initial: false };

let user;
let project;

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});

function createPhoneWithConsent(consent) {
  const phone = createTestPhone();
  phone.adapters.authBrowser.openSession = (url) => answerConsent(user, url, consent);
  return phone;
}

test("connecting a drive shows its account", async () => {
  const email = generateEmail();
  await renderApp({ user, url: "/drives", phone: createPhoneWithConsent({ email }) });

  await pressButton("OneDrive");

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("denying access says what to do", async () => {
  await renderApp({ user, url: "/drives", phone: createPhoneWithConsent({ email: user.email, decision: "deny" }) });

  await pressButton("Dropbox");

  expect(await screen.findByText(/^Snapline wasn’t given access/)).toBeOnTheScreen();
});

test("a return link that launches the app completes the connection", async () => {
  const email = generateEmail();
  const { authorizationUrl } = (await user.http.post("/drives/authorizations", { provider: "gdrive" })).data;
  const { search } = new URL(await answerConsent(user, authorizationUrl, { email }));

  await renderApp({ user, url: `/drives${search}` });

  expect(await screen.findByText(email)).toBeOnTheScreen();
});

test("a return link does not navigate while its browser session is open", async () => {
  const redirectedPaths = [];
  const authBrowser = { openSession: async () => void redirectedPaths.push(redirectSystemPath(RETURN_LINK_EVENT)) };

  await authorizeDrive({ http: user.http, authBrowser }, { provider: "dropbox" });

  expect(redirectedPaths).toEqual([null]);
});

test("a return link navigates after the system has reported its browser session as dismissed", async () => {
  await authorizeDrive({ http: user.http, authBrowser: { openSession: async () => null } }, { provider: "dropbox" });

  expect(redirectSystemPath(RETURN_LINK_EVENT)).toBe(RETURN_LINK_EVENT.path);
});

test("disconnecting removes the drive", async () => {
  await connectDrive(user);
  await renderApp({ user, url: "/drives" });

  await pressButton("Disconnect Dropbox");
  await pressButton("Yes, disconnect");

  expect(await screen.findByText("Connect your office’s drive")).toBeOnTheScreen();
});

test("the folder list loads every page", async () => {
  const drive = await connectDrive(user);
  await setDriveBehavior(user, drive, { pageSize: 1 });

  await renderApp({ user, url: `/drive-sync/${project.id}?driveId=${drive.id}` });

  expect(await findButton("Subcontractors")).toBeOnTheScreen();
});

test("the folder list orders numbers by value", async () => {
  const drive = await connectDrive(user);
  for (const name of ["Lot 10", "Lot 2"])
    await user.http.post(`/drives/${drive.id}/folders`, { parentRef: "root", name });

  await renderApp({ user, url: `/drive-sync/${project.id}?driveId=${drive.id}` });

  expect((await screen.findAllByText(/^Lot /))[0]).toHaveTextContent("Lot 2");
});

test("Back in the folder list goes up one level", async () => {
  const drive = await connectDrive(user);
  await renderApp({ user, url: `/drive-sync/${project.id}?driveId=${drive.id}` });
  await pressButton("Jobs");
  await findButton("Bids");

  await pressButton("Back");

  expect(await findButton("Accounting")).toBeOnTheScreen();
});

test("the switch turns sync off", async () => {
  await linkDrive(user, project, await connectDrive(user));
  await renderApp({ user, url: `/project-settings/${project.id}` });

  fireEvent(await screen.findByLabelText("Sync to Dropbox"), "valueChange", false);

  expect(await screen.findByLabelText("Off")).toBeOnTheScreen();
});

test("Try again resumes sync after a full drive has space again", async () => {
  const drive = await connectDrive(user);
  await setDriveBehavior(user, drive, { isFull: true });
  await uploadPhoto(user, project);
  await linkDrive(user, project, drive);
  await renderApp({ user, url: `/project-settings/${project.id}` });
  await screen.findByText(/^The drive is full/);
  await setDriveBehavior(user, drive, { isFull: false });

  await pressButton("Retry");

  expect(await screen.findByText("1 file copied")).toBeOnTheScreen();
});

test("Export to drive saves the report in the opened folder", async () => {
  await setPlan(user, "pro");
  const report = await generateReport(user, project, [await uploadPhoto(user, project)]);
  const drive = await connectDrive(user);
  await renderApp({ user, url: `/drive-export/${report.id}` });
  await pressButton(new RegExp(drive.accountEmail));
  await pressButton("Jobs");
  await findButton("Bids");

  await pressButton("Export to this folder");
  await screen.findByText("Saved to Dropbox");

  expect(await listDriveFiles(user, drive)).toEqual(["/Jobs/Foundation inspection.pdf"]);
});
