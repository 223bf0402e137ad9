import { screen } from "@testing-library/react-native";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { findButton, pressButton, pressTab, renderApp } from "../support/renderApp";
import { createTestPhone, interceptRequests } from "../support/testPhone";

let user;
let project;

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project, { capturedAt: "2024-11-23T16:09:00-08:00", caption: "Poured", tags: ["slab"] });
  await uploadPhoto(user, project, { capturedAt: "2024-11-23T07:05:00-08:00", caption: "Formed" });
  await uploadPhoto(user, project, { capturedAt: "2024-11-23T10:30:00-08:00", caption: "Inspected" });
});

test("a day shows its count, time span, contributors and tags", async () => {
  await renderApp({ user, url: `/projects/${project.id}` });

  await pressTab("Daily Log");

  expect(await findButton("Sat 23 Nov 2024, 3 photos, 07:05–16:09, by Maria Reyes")).toBeOnTheScreen();
  expect(screen.getByLabelText("slab")).toBeOnTheScreen();
});

test("a day of several pages opens as a timeline from its first photo", async () => {
  const phone = createTestPhone();
  interceptRequests(phone, (config, sendRequest) => sendRequest({ ...config, params: { ...config.params, limit: 1 } }));
  await renderApp({ user, phone, url: `/projects/${project.id}?tab=daily-log` });

  await pressButton(/^Sat 23 Nov 2024/);

  const headings = await screen.findAllByRole("heading", { name: /^\d\d:\d\d$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(["07:05", "10:30", "16:09"]);
});

test("a project without photos explains the log", async () => {
  const emptyProject = await createProject(user);

  await renderApp({ user, url: `/projects/${emptyProject.id}?tab=daily-log` });

  expect(await screen.findByText("No days logged yet")).toBeOnTheScreen();
});
