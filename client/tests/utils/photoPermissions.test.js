import { listMoveDestinations } from "../../utils/photos/photoPermissions";

const UPLOADED_PHOTO = { projectId: "Source", state: "uploaded" };
const PENDING_PHOTO = { projectId: "Source", state: "queued" };

function createProject(name, fields) {
  return { id: name, name, ownerId: "maria", role: "admin", permissions: ["capture"], ...fields };
}

const listDestinationNames = (photo, projects) => listMoveDestinations([photo], projects).map(({ name }) => name);

test("the destinations are the other projects, ordered by name", () => {
  const projects = [createProject("Harbor"), createProject("Source"), createProject("Alder")];

  expect(listDestinationNames(UPLOADED_PHOTO, projects)).toEqual(["Alder", "Harbor"]);
});

test("a project where the user cannot capture is not a destination", () => {
  const projects = [createProject("Source"), createProject("Harbor", { permissions: ["view"] })];

  expect(listDestinationNames(UPLOADED_PHOTO, projects)).toEqual([]);
});

describe("a project of a different owner", () => {
  const destination = createProject("Harbor", { ownerId: "dan" });

  test("is not a destination for an Admin's uploaded photo", () => {
    expect(listDestinationNames(UPLOADED_PHOTO, [createProject("Source"), destination])).toEqual([]);
  });

  test("is a destination for an Admin's pending photo", () => {
    expect(listDestinationNames(PENDING_PHOTO, [createProject("Source"), destination])).toEqual(["Harbor"]);
  });

  test("is a destination for the Owner's uploaded photo", () => {
    const source = createProject("Source", { role: "owner" });

    expect(listDestinationNames(UPLOADED_PHOTO, [source, destination])).toEqual(["Harbor"]);
  });
});
