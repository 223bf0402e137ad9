import { uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { createReportAuthor, generateReport, listReports } from "../../../dev/testing/reportData.mjs";
import { submitDraft } from "../../services/reportSubmission";
import { createReportDraftStore } from "../../store/reportDraftStore";
import { createTestPhone, startServices } from "../support/testPhone";

const DRAFT = { id: "draft", projectId: "project", title: "", pageSize: "letter", items: [] };

describe("the draft store", () => {
  let files;
  let store;

  async function loadDrafts(userId = "maria") {
    const newStore = createReportDraftStore({ files, userId });
    await newStore.getState().loadDrafts();
    return Object.values(newStore.getState().drafts);
  }

  const setTitle = (title) => store.getState().updateDraft(DRAFT.id, () => ({ title }));

  beforeEach(() => {
    files = createTestPhone().adapters.files;
    store = createReportDraftStore({ files, userId: "maria" });
    store.getState().addDraft(DRAFT);
  });

  test("keeps the last of several quick changes across a restart", async () => {
    await Promise.all(["F", "Fo", "Foo"].map(setTitle));

    expect(await loadDrafts()).toMatchObject([{ title: "Foo" }]);
  });

  test("does not store a draft that was never changed", async () => {
    expect(await loadDrafts()).toEqual([]);
  });

  test("does not bring back a draft that was deleted during a write", async () => {
    await Promise.all([setTitle("Foundation"), store.getState().deleteDraft(DRAFT.id)]);

    expect(await loadDrafts()).toEqual([]);
  });

  test("hides a draft from another account", async () => {
    await setTitle("Foundation");

    expect(await loadDrafts("dan")).toEqual([]);
  });

  test("reports a failed write and keeps the draft in memory", async () => {
    files.writeFile = () => Promise.reject(new Error("no space left on device"));

    await setTitle("Foundation");

    expect(store.getState()).toMatchObject({ hasSaveError: true, drafts: { draft: { title: "Foundation" } } });
  });
});

describe("submitting a draft", () => {
  let user, project, photo, submit;

  beforeEach(async () => {
    ({ user, project } = await createReportAuthor());
    photo = await uploadPhoto(user, project);
    const phone = createTestPhone();
    const { http } = await startServices(phone, user);
    const items = [{ key: "1", photoId: photo.id, versionId: photo.id, title: "", description: "" }];
    submit = (fields) =>
      submitDraft({ http, crypto: phone.adapters.crypto }, { ...DRAFT, projectId: project.id, items, ...fields });
  });

  test("twice leaves one report with the later content", async () => {
    const id = crypto.randomUUID();

    await submit({ id, title: "First attempt" });
    await submit({ id, title: "Second attempt" });

    expect(await listReports(user, project)).toMatchObject([{ id, title: "Second attempt" }]);
  });

  test("of a report that was deleted creates a new report", async () => {
    const { id } = await generateReport(user, project, [photo]);
    await user.http.delete(`/reports/${id}`);

    await submit({ id, title: "Revised" });

    expect(await listReports(user, project)).toMatchObject([{ title: "Revised" }]);
  });
});
