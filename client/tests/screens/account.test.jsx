import { screen } from "@testing-library/react-native";

import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { fillFields, findButton, pressButton, renderApp } from "../support/renderApp";
import { createTestPhone, interceptRequests } from "../support/testPhone";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

test("Account shows the usage of the plan", async () => {
  await setPlan(user, "essential");
  await createProject(user);

  await renderApp({ user, url: "/account" });

  expect(await screen.findByText("1 of 3 projects")).toBeOnTheScreen();
});

test("the Paywall says that purchases are unavailable without a store", async () => {
  await setPlan(user, "essential");

  await renderApp({ user, url: "/paywall", deviceState: { purchaseOutcome: "unavailable" } });

  expect(await screen.findByText(/Purchases aren’t available/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Change to $29 / month" })).toBeDisabled();
});

test("the Paywall sells nothing until the price of the chosen seat count has loaded", async () => {
  await setPlan(user, "essential");
  const phone = createTestPhone();
  interceptRequests(phone, (config, sendRequest) =>
    config.params?.seatCount === 2 ? new Promise(() => {}) : sendRequest(config),
  );
  await renderApp({ user, url: "/paywall", phone });

  await pressButton("More seats");
  await findButton("Fewer seats");

  expect(screen.getByRole("button", { name: "Change to $29 / month" })).toBeDisabled();
});

test("a reassigned seat shows its new holder", async () => {
  await setPlan(user, "pro", { seatCount: 2 });
  await user.http.post("/billing/seats", { email: "first@example.com" });
  await renderApp({ user, url: "/seats" });

  await pressButton(/first@example.com/);
  await pressButton("Give it to someone else");
  await fillFields({ Email: " Second@Example.com" });
  await pressButton("Give seat");

  expect(await screen.findByText("second@example.com")).toBeOnTheScreen();
});

test("Add seats offers more seats of the subscribed tier", async () => {
  await setPlan(user, "essential");
  await renderApp({ user, url: "/seats" });

  await pressButton("Add seats");
  await pressButton("More seats");

  expect(await findButton("Change to $24 / month")).toBeOnTheScreen();
});

test("Save stores the company", async () => {
  await renderApp({ user, url: "/company" });
  await fillFields({ "Company name": "Reyes Builders", "Contact line": "555-0142" });

  await pressButton("Save");
  await screen.findByText(/^Saved/);

  expect((await user.http.get("/me/company")).data).toMatchObject({ name: "Reyes Builders", contactLine: "555-0142" });
});

test("choosing a logo keeps the company name that was being typed", async () => {
  await renderApp({ user, url: "/company" });
  await fillFields({ "Company name": "Reyes Builders" });

  await pressButton("Choose logo");
  await screen.findByText("Logo saved.");

  expect(screen.getByDisplayValue("Reyes Builders")).toBeOnTheScreen();
});

test("a logo that is not an image shows the cause", async () => {
  await renderApp({ user, url: "/company", deviceState: { pickedImageUrl: "data:,not an image" } });

  await pressButton("Choose logo");

  expect(await screen.findByText("We can’t read that file. Choose a PNG or JPEG image.")).toBeOnTheScreen();
});

test("an export that does not fit on the phone is refused before its download", async () => {
  await user.http.post("/me/exports");
  await renderApp({ user, url: "/export", deviceState: { freeBytes: 1 } });

  await pressButton("Download");

  expect(await screen.findByText(/of free space for the file/)).toBeOnTheScreen();
});

test("Restore brings a deleted project back", async () => {
  const project = await createProject(user);
  await user.http.delete(`/projects/${project.id}`);
  await renderApp({ user, url: "/deleted-projects" });

  await pressButton("Restore Alder Street Residence");
  await screen.findByText("No deleted projects");

  expect((await user.http.get("/projects")).data.items).toHaveLength(1);
});

test("the account can be deleted only after its shared project", async () => {
  await addMember(user, await createProject(user), "editor");
  await renderApp({ user, url: "/delete-account" });
  expect(await screen.findByRole("button", { name: "Delete my account" })).toBeDisabled();

  await pressButton("Delete Alder Street Residence");
  await pressButton("Yes, delete it");

  expect(await findButton("Delete my account")).toBeEnabled();
});
