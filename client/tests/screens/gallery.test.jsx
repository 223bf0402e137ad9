import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../../../dev/testing/bulkPhotos.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { createTestImage } from "../support/images";
import { fillFields, findButton, pressButton, renderApp } from "../support/renderApp";

const POSITION = { lat: 45.52306, lng: -122.67648 };

let owner;
let project;
let roofPhoto;

const openGallery = (user = owner) => renderApp({ user, url: `/projects/${project.id}` });
const pressRole = async (role, name) => fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
const selectPhoto = async (name) => fireEvent(await findButton(name), "longPress");
const showMap = async () => fireEvent.press(await screen.findByLabelText(/^Map( view)?$/));
const queryButton = (name) => screen.queryByRole("button", { name });
const listCaptions = async (listedProject) => (await listPhotos(owner, listedProject)).map((photo) => photo.caption);

async function addPhoto(fields, user = owner) {
  const bytes = await createTestImage({ width: 64, height: 48 });
  return uploadPhoto(user, project, { bytes, capturedAt: "2025-09-11T08:00:00+09:00", ...fields });
}

beforeEach(async () => {
  owner = await createTestUser();
  project = await createProject(owner);
  roofPhoto = await addPhoto({ caption: "Ridge", tags: ["roof"], headingDeg: 90, ...POSITION });
  await addPhoto({ caption: "Footing", tags: ["concrete"], capturedAt: "2025-09-01T08:00:00+09:00" });
});

describe("filters", () => {
  test("the uploader filter shows one person's photos", async () => {
    await addPhoto({ caption: "Joists" }, await addMember(owner, project, "editor"));
    await openGallery();

    await pressButton("Taken by: Anyone");
    await pressRole("checkbox", "Linh Nguyen");

    await screen.findByText("1 photo found");
    expect(await findButton(/Joists/)).toBeOnTheScreen();
  });

  test("without a connection, a filter applies to the cached photos", async () => {
    const phone = await openGallery();
    await findButton(/Footing/);
    await pressButton(/^Tagged/);
    await screen.findByRole("checkbox", { name: "roof" });
    phone.deviceStore.setState({ isOnline: false });

    await pressRole("checkbox", "roof");

    await screen.findByText("1 photo on this phone");
    expect(await findButton(/Ridge/)).toBeOnTheScreen();
  });

  test("a filter without results offers to be cleared", async () => {
    await openGallery();
    await pressButton("Date taken: Any date");
    await pressButton("Yesterday");
    await screen.findByText("No photos match");

    await pressButton("Clear filters");

    expect(await findButton(/Footing/)).toBeOnTheScreen();
  });
});

describe("selection", () => {
  test("selecting a day includes its photos on pages that were not loaded", async () => {
    await createBulkPhotos(owner, project, { photoCount: 131, photosPerDay: 130 });
    await openGallery();

    fireEvent(await screen.findByText("130 photos"), "longPress");

    expect(await screen.findByText("130 selected")).toBeOnTheScreen();
  });

  test("a day's checkbox starts a selection", async () => {
    await openGallery();

    await pressRole("checkbox", "All photos from Mon 1 Sep 2025");

    expect(await screen.findByRole("checkbox", { name: /Footing/, checked: true })).toBeOnTheScreen();
  });

  test("Select all includes the photos on pages that were not loaded", async () => {
    await createBulkPhotos(owner, project, { photoCount: 131 });
    await openGallery();
    await pressRole("checkbox", /^All photos from/);

    await pressButton("Select all");

    expect(await screen.findByText("133 selected")).toBeOnTheScreen();
  });

  test("the actions replace the tab bar until the selection is canceled", async () => {
    await openGallery();
    await selectPhoto(/Ridge/);
    await waitFor(() => expect(screen.queryByRole("tab", { name: "Camera" })).toBeNull());

    await pressButton("Cancel selection");

    expect(await screen.findByRole("tab", { name: "Camera" })).toBeOnTheScreen();
  });

  test("a selected photo moves to another project", async () => {
    const destination = await createProject(owner, { name: "Harbor Point" });
    await openGallery();
    await selectPhoto(/Ridge/);

    await pressButton("Move");
    await pressRole("radio", "Harbor Point");
    await pressButton("Move 1 photo");

    await screen.findByText("1 photo moved to Harbor Point");
    expect(await listCaptions(destination)).toEqual(["Ridge"]);
  });

  test("Undo restores a deleted selection", async () => {
    await openGallery();
    await selectPhoto(/Ridge/);
    await pressButton("Delete");
    await pressButton("Delete photo");

    await pressButton("Undo");

    await screen.findByText("1 photo restored");
    expect(await findButton(/Ridge/)).toBeOnTheScreen();
  });

  test("an Editor cannot move or delete a teammate's photo", async () => {
    await openGallery(await addMember(owner, project, "editor"));

    await selectPhoto(/Ridge/);

    await findButton("Tag");
    expect([queryButton("Move"), queryButton("Delete")]).toEqual([null, null]);
  });
});

describe("Photo Detail", () => {
  const openPhoto = () => renderApp({ user: owner, url: `/photos/${roofPhoto.id}` });

  test("a suggestion and text left in the field are both saved as tags", async () => {
    await openPhoto();
    await pressButton("Edit tags: roof");

    await pressButton("Add tag concrete");
    await fillFields({ "Add a tag": " Unit 12, ROOF" });
    await pressButton("Save tags");

    await waitFor(async () =>
      expect((await listPhotos(owner, project))[0].tags).toEqual(["roof", "concrete", "Unit 12"]),
    );
  });

  test("deleting a photo shows the next one", async () => {
    await openPhoto();
    await screen.findByText("Maria Reyes · 1 of 2");

    await pressButton("Delete");
    await pressButton("Delete photo");

    expect(await findButton("Edit caption: Footing")).toBeOnTheScreen();
  });
});

test("Recently Deleted restores the selected photo", async () => {
  await owner.http.delete(`/photos/${roofPhoto.id}`);
  await renderApp({ user: owner, url: `/recently-deleted/${project.id}` });

  await pressRole("checkbox", /Ridge/);
  await pressButton("Restore 1 photo");

  await screen.findByText("Nothing to restore");
  expect(await listCaptions(project)).toEqual(["Ridge", "Footing"]);
});

describe("map", () => {
  test("photos without a location are counted and can be listed", async () => {
    await openGallery();
    await showMap();

    await pressButton("1 photo has no location");

    expect(await findButton(/Footing/)).toBeOnTheScreen();
  });

  test("the photos at one spot that match the filter open as a list", async () => {
    await addPhoto({ caption: "Valley", tags: ["roof"], ...POSITION });
    await addPhoto({ caption: "Untagged", ...POSITION });
    await openGallery();
    await pressButton(/^Tagged/);
    await pressRole("checkbox", "roof");
    await showMap();

    await pressButton("2 photos at one spot");

    await findButton(/Valley/);
    expect(queryButton(/Untagged/)).toBeNull();
  });
});
