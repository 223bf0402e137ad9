import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { uploadVersion } from "../../../dev/testing/versionData.mjs";
import { createTestImage } from "../support/images";
import { findButton, pressButton, renderApp } from "../support/renderApp";
import { createNetworkError, createTestPhone, interceptRequests } from "../support/testPhone";

let user, project, photo;

const findVersionChip = (name, options) => screen.findByRole("radio", { name, ...options });
const renderPhotoDetail = (viewer = user) => renderApp({ user: viewer, url: `/photos/${photo.id}` });

/** Leaves the Edit screen open with an unsaved rotation. */
async function startEdit() {
  const phone = await renderPhotoDetail();
  await pressButton("Edit");
  await pressButton("Rotate");
  return phone;
}

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  photo = await uploadPhoto(user, project, { bytes: await createTestImage({ width: 400, height: 300 }) });
});

test("a version's sheet has its whole sha256", async () => {
  const version = await uploadVersion(user, photo);
  await renderPhotoDetail();

  await pressButton(/Markup/);

  expect(await screen.findByText(version.sha256)).toBeOnTheScreen();
});

test("an Editor makes the original current", async () => {
  await uploadVersion(user, photo);
  await renderPhotoDetail();

  fireEvent.press(await findVersionChip("Original"));
  await pressButton("Make current");

  await screen.findByText("Original is now the current version");
  expect(await listPhotos(user, project)).toMatchObject([{ currentVersionId: photo.id }]);
});

test("a Viewer can view the original but not make it current", async () => {
  await uploadVersion(user, photo);
  await renderPhotoDetail(await addMember(user, project, "viewer"));

  fireEvent.press(await findVersionChip("Original"));

  await findVersionChip("Original", { checked: true });
  expect(screen.queryByRole("button", { name: "Make current" })).toBeNull();
});

test("a photo that is not on the phone says so offline, and opens when signal returns", async () => {
  const { deviceStore } = await renderPhotoDetail();
  await findButton("Edit");
  deviceStore.setState({ isOnline: false });

  await pressButton("Edit");
  await screen.findByText("This photo isn’t on your phone");
  deviceStore.setState({ isOnline: true });

  expect(await findButton("Rotate")).toBeOnTheScreen();
});

test("a version in an unknown format offers to start from the original", async () => {
  await uploadVersion(user, photo, { markupJson: '{"formatVersion":2}' });
  await renderPhotoDetail();

  await pressButton("Edit");
  await pressButton("Start from the original");

  expect(await findButton("Rotate")).toBeOnTheScreen();
});

test("an edit that is saved after signal is lost is current and pending", async () => {
  const { deviceStore } = await startEdit();
  deviceStore.setState({ isOnline: false });

  await pressButton("Save");

  await findVersionChip("Edit", { checked: true });
  expect(screen.getByText("Pending")).toBeOnTheScreen();
});

test("the chosen version stays in view when a pending one uploads", async () => {
  const { deviceStore } = await startEdit();
  deviceStore.setState({ isOnline: false });
  await pressButton("Save");
  await screen.findByText("Pending");
  fireEvent.press(await findVersionChip("Original"));

  deviceStore.setState({ isOnline: true });
  await screen.findByText("Uploaded");

  expect(screen.getByRole("radio", { name: "Original" })).toBeChecked();
});

test("a double tap on Save adds one version", async () => {
  await startEdit();
  const saveButton = await findButton("Save");

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await findButton("Mark up");
  await screen.findByText("Uploaded");
  expect(screen.getAllByRole("radio", { name: /^Edit/ })).toHaveLength(1);
});

test("a save that fails keeps the edit for another attempt", async () => {
  const { adapters } = await startEdit();
  const writeFile = jest.spyOn(adapters.files, "writeFile").mockRejectedValue(new Error("simulated full disk"));
  await pressButton("Save");
  await screen.findByText(/Your changes are still here/);
  writeFile.mockRestore();

  await pressButton("Save");

  expect(await findVersionChip("Edit", { checked: true })).toBeOnTheScreen();
});

test("a version whose markup cannot be fetched offers to start from the original", async () => {
  await uploadVersion(user, photo);
  const phone = createTestPhone();
  interceptRequests(phone, (config, sendRequest) =>
    config.url.endsWith("/versions") ? Promise.reject(createNetworkError(config)) : sendRequest(config),
  );
  await renderApp({ user, phone, url: `/photos/${photo.id}/edit` });
  await screen.findByText("The latest changes aren’t on your phone");

  await pressButton("Start from the original");

  expect(await findButton("Rotate")).toBeOnTheScreen();
});

test("a link to a version that does not exist says so", async () => {
  await renderApp({ user, url: `/photos/${photo.id}/edit?versionId=unknown` });

  expect(await screen.findByText("Can’t find this version")).toBeOnTheScreen();
});

test("an editor rejects a downloaded original that has another sha256", async () => {
  const { files } = (await renderPhotoDetail()).adapters;
  const otherImage = await createTestImage({ width: 200, height: 200 });
  files.downloadFile = (_url, path) => files.writeFile(path, otherImage);

  await pressButton("Edit");

  expect(await findButton(/^(Retry|Rotate)$/)).toHaveAccessibleName("Retry");
});

test("Retry downloads the original again when its copy on the phone cannot be decoded", async () => {
  const { adapters, host } = await renderPhotoDetail();
  await pressButton("Edit");
  await findButton("Rotate");
  await pressButton("Cancel");
  const downloadPath = [...host.fileMap.keys()].find((path) => path.endsWith("/original.jpg"));
  await adapters.files.writeFile(downloadPath, "not a JPEG");
  await pressButton("Edit");
  await screen.findByText("Couldn’t open this photo");

  await pressButton("Retry");

  expect(await findButton("Rotate")).toBeOnTheScreen();
});

test("discarding a pending version removes it from Photo Detail", async () => {
  const { deviceStore } = await startEdit();
  deviceStore.setState({ isOnline: false });
  await pressButton("Save");

  await pressButton(/Current/);
  await pressButton("Discard this version");
  await pressButton("Discard");

  await screen.findByText("Edit discarded");
  expect(screen.queryByRole("radio", { name: "Edit" })).toBeNull();
});
