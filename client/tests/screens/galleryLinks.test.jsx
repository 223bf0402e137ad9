import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { findButton, pressButton, renderApp } from "../support/renderApp";

let user, project;

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project, { caption: "Footing forms" });
});

describe("a gallery link", () => {
  async function openProjectLinkSheet() {
    await renderApp({ user, url: `/project-settings/${project.id}` });
    await pressButton(/^Share a gallery link/);
  }

  async function createLink() {
    await pressButton("Create link");
    await findButton("Copy link");
    return (await user.http.get(`/projects/${project.id}/share-links`)).data.items[0];
  }

  test("is listed in Project Settings", async () => {
    await openProjectLinkSheet();

    await createLink();

    expect(await findButton(/^All photos/)).toHaveTextContent(/Expires/);
  });

  test("has the chosen expiry", async () => {
    await openProjectLinkSheet();

    fireEvent.press(await screen.findByRole("radio", { name: "Never" }));

    expect(await createLink()).toMatchObject({ expiresAt: null });
  });

  test("of a selection has only the selected photos", async () => {
    await uploadPhoto(user, project, { caption: "Rebar mat" });
    await renderApp({ user, url: `/projects/${project.id}` });
    fireEvent(await findButton(/Footing forms/), "longPress");

    await pressButton("Share");
    await pressButton("Share a gallery link");

    expect(await createLink()).toMatchObject({ kind: "selection", photoCount: 1 });
  });
});
