import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../../../dev/testing/bulkPhotos.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { createReportAuthor, generateReport, getReport, listReports } from "../../../dev/testing/reportData.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { uploadVersion } from "../../../dev/testing/versionData.mjs";
import { capturePhoto, queuePhotos, waitForState } from "../support/captures";
import { fillFields, findButton, pressButton, pressTab, renderApp } from "../support/renderApp";
import {
  createNetworkError,
  createTestPhone,
  interceptRequests,
  startServices,
  terminateApp,
} from "../support/testPhone";

const SHARE_TITLE = "Foundation inspection - Alder Street Residence";

let user, project, photo;

beforeEach(async () => {
  ({ user, project } = await createReportAuthor());
  photo = await uploadPhoto(user, project, { caption: "Footing forms" });
});

const openReportsTab = () => renderApp({ user, url: `/projects/${project.id}?tab=reports` });
const findReportPages = () => screen.findByLabelText("Report pages");

async function openDayReport() {
  await renderApp({ user, url: `/projects/${project.id}` });
  await pressTab("Daily Log");
  await pressButton(/^Make report/);
  await findButton("Generate PDF");
}

async function openReport(signedInUser = user) {
  const report = await generateReport(user, project, [photo]);
  const phone = await renderApp({ user: signedInUser, url: `/reports/${project.id}/${report.id}` });
  await findReportPages();
  return { report, ...phone };
}

describe("Report Builder", () => {
  test("asks for a title", async () => {
    await renderApp({ user, url: `/photos/${photo.id}` });
    await pressButton("Add to report");

    await pressButton("Generate PDF");

    expect(await screen.findByText("Give the report a title.")).toBeOnTheScreen();
  });

  test("reorders with the Move up button", async () => {
    await uploadPhoto(user, project, { caption: "Rebar mat" });
    await openReportsTab();
    await pressButton("New report");
    await pressButton("Add photos");
    for (const cell of await screen.findAllByRole("checkbox", { name: /^Photo by/ })) fireEvent.press(cell);
    await pressButton("Add 2 photos");

    await pressButton(/2\. Rebar mat/);
    await pressButton("Move up");

    expect(await screen.findByText("1. Rebar mat")).toBeOnTheScreen();
  });

  test("disables Add while Select all loads the remaining pages", async () => {
    await createBulkPhotos(user, project, { photoCount: 131 });
    const phone = createTestPhone();
    interceptRequests(phone, (config, sendRequest) =>
      config.params?.cursor ? new Promise(() => {}) : sendRequest(config),
    );
    await renderApp({ user, phone, url: `/projects/${project.id}?tab=reports` });
    await pressButton("New report");
    await pressButton("Add photos");
    fireEvent.press((await screen.findAllByRole("checkbox", { name: /^Photo by/ }))[0]);

    fireEvent.press(await findButton("Select all"));

    await screen.findByRole("button", { name: "Select all", busy: true });
    expect(screen.getByRole("button", { name: /^Add \d+ photos/ })).toBeDisabled();
  });

  test("pins the version that Photo Detail shows", async () => {
    await uploadVersion(user, photo);
    await renderApp({ user, url: `/photos/${photo.id}` });
    fireEvent.press(await screen.findByRole("radio", { name: "Original" }));

    await pressButton("Add to report");
    await fillFields({ "Report title": "Foundation inspection" });
    await pressButton("Generate PDF");
    await findButton("Report options");

    const [report] = await listReports(user, project);
    expect((await getReport(user, report)).items).toMatchObject([{ versionId: photo.id }]);
  });

  test("leaves no draft of a day's report that was not changed", async () => {
    await openDayReport();

    await pressButton("Back");
    await pressTab("Reports");

    expect(await screen.findByText(/^(No reports yet|Draft)$/)).toHaveTextContent("No reports yet");
  });

  test("resumes a day's draft with its new photos, and without those that were removed", async () => {
    await openDayReport();
    await fillFields({ "Report title": "Pour day" });
    await pressButton(/1\. Footing forms/);
    await pressButton("Remove");
    await pressButton("Back");
    await uploadPhoto(user, project, { caption: "Rebar mat", capturedAt: photo.capturedAt });

    await pressButton(/^Make report/);

    expect(await screen.findByLabelText("Report title")).toHaveDisplayValue("Pour day");
    expect(screen.getByText(/^\d\. /)).toHaveTextContent("1. Rebar mat");
  });

  test("includes an unstamped photo in a day's report", async () => {
    const phone = createTestPhone({ isOnline: false });
    const services = await startServices(phone, user);
    // A frame that cannot be decoded stays unstamped.
    const captureOptions = { frameBytes: new Uint8Array(100), capturedAt: photo.capturedAt, tags: ["Unit 2"] };
    await waitForState(services, await capturePhoto(services, project, captureOptions), "failed");
    terminateApp();
    phone.deviceStore.setState({ isOnline: true });
    await renderApp({ user, phone, url: `/projects/${project.id}` });
    await pressTab("Daily Log");

    await pressButton(/^Make report/);

    await screen.findByText(/^\d\. Footing forms/);
    expect(screen.getByText(/^\d\. Unit 2/)).toBeOnTheScreen();
  });

  test("waits for a pending photo", async () => {
    const phone = createTestPhone({ isOnline: false });
    const [record] = await queuePhotos(await startServices(phone, user), project);
    terminateApp();
    interceptRequests(phone, (config, sendRequest) =>
      config.url === "/photos" ? Promise.reject(createNetworkError(config)) : sendRequest(config),
    );
    phone.deviceStore.setState({ isOnline: true });
    await renderApp({ user, phone, url: `/photos/${record.id}` });

    await pressButton("Add to report");

    expect(await screen.findByText(/^Waiting for 1 photo to upload/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Generate PDF" })).toBeDisabled();
  });

  test("marks a photo that was deleted after it was added", async () => {
    await renderApp({ user, url: `/photos/${photo.id}` });
    await pressButton("Add to report");
    await fillFields({ "Report title": "Foundation inspection" });
    await user.http.delete(`/photos/${photo.id}`);

    await pressButton("Generate PDF");

    expect(await screen.findByText("Deleted or moved")).toBeOnTheScreen();
  });
});

describe("Report Viewer", () => {
  test("copies the link", async () => {
    const { report, deviceStore } = await openReport();

    await pressButton("Copy link");
    await screen.findByText("Link copied");

    expect(deviceStore.getState().clipboardText).toBe((await getReport(user, report)).shareUrl);
  });

  test("shares the PDF as a file that names the project", async () => {
    const { deviceStore, host } = await openReport();

    await pressButton("Share PDF");

    await waitFor(() => expect(deviceStore.getState().sharedItems).toMatchObject([{ mimeType: "application/pdf" }]));
    expect([...host.fileMap.keys()]).toContainEqual(expect.stringContaining(`/${SHARE_TITLE}.pdf`));
  });

  test("shares the link with a title that names the project", async () => {
    const { deviceStore } = await openReport();

    await pressButton("Share link");

    await waitFor(() => expect(deviceStore.getState().sharedItems).toMatchObject([{ title: SHARE_TITLE }]));
  });

  test("revokes the link", async () => {
    const { report } = await openReport();
    await pressButton("Share link");

    await pressButton("Revoke");
    await pressButton("Revoke link");
    await screen.findByText("Link revoked");

    expect(await getReport(user, report)).toMatchObject({ isShared: false });
  });

  test.each([
    ["Edit", ["Revised"]],
    ["Duplicate", ["Revised", "Foundation inspection"]],
  ])("%s with a new title leaves the reports %j", async (actionLabel, expectedTitles) => {
    await openReport();

    await pressButton("Report options");
    await pressButton(new RegExp(`^${actionLabel}`));
    await fillFields({ "Report title": "Revised" });
    await pressButton("Generate PDF");
    await screen.findByRole("heading", { name: "Revised" });

    expect((await listReports(user, project)).map((report) => report.title)).toEqual(expectedTitles);
  });

  test("replaces an outdated PDF", async () => {
    const report = await generateReport(user, project, [photo]);
    await user.http.put(`/reports/${report.id}`, { title: "Revised", items: [{ photoId: photo.id }] });
    await renderApp({ user, url: `/reports/${project.id}/${report.id}` });

    await pressButton("Generate PDF");

    await waitFor(async () => expect((await getReport(user, report)).pdf.id).not.toBe(report.pdf.id));
  });

  test("offers to edit a report whose photo was deleted", async () => {
    await openReport();
    await user.http.delete(`/photos/${photo.id}`);
    await pressButton("Report options");
    await pressButton(/^Regenerate/);

    await pressButton("Edit");

    expect(await screen.findByRole("heading", { name: "Edit report" })).toBeOnTheScreen();
  });

  test("deletes the report", async () => {
    await openReport();

    await pressButton("Report options");
    await pressButton("Delete");
    await pressButton("Delete report");
    await screen.findByText("Report deleted");

    expect(await listReports(user, project)).toEqual([]);
  });

  test("gives a Viewer no link and no options", async () => {
    await openReport(await addMember(user, project, "viewer"));

    expect(screen.queryByRole("button", { name: /link|options/ })).toBeNull();
  });
});

test("the Reports tab offers an upgrade on the Free plan", async () => {
  await setPlan(user, "free");

  await openReportsTab();

  expect(await findButton("See plans")).toBeOnTheScreen();
});
