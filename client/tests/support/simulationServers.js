// The two servers of the queue simulation. Each has two accounts, as `{ userId, project, signIn() }`.
import { createHash, randomUUID } from "node:crypto";

import { getAdapter } from "axios";

import { createResponseError } from "./captures";
import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";

/** The accounts share a project, so the server would accept a photo from the wrong one. */
export async function createRealServer() {
  const owner = await createTestUser();
  const project = await createProject(owner);
  const users = [owner, await addMember(owner, project, "editor")];
  await Promise.all(users.map((user) => setPlan(user, "pro")));

  return {
    accounts: users.map(({ id, http, email, password }) => ({
      userId: id,
      project,
      signIn: async () => (await http.post("/auth/login", { email, password })).data,
    })),
    sendRequest: (config) => getAdapter("http")({ ...config, signal: undefined }),

    async listPhotos() {
      const photosById = new Map();
      for (const user of users) {
        for (const userProject of (await user.http.get("/projects")).data.items) {
          (await listPhotos(user, userProject)).forEach((photo) => photosById.set(photo.id, photo));
        }
      }
      return [...photosById.values()];
    },
  };
}

/** The real server's rules for the queue's requests, in memory, so that thousands of schedules take minutes. */
export function createModelServer() {
  const project = { id: randomUUID(), name: "Alder Street Residence" };
  const projectIds = new Set([project.id]);
  const photosById = new Map();

  function createTokens(userId) {
    const payload = Buffer.from(JSON.stringify({ iat: 0, exp: 900 })).toString("base64url");
    return { accessToken: `${userId}.${payload}.`, refreshToken: userId };
  }

  async function createPhoto(config) {
    const { file, ...fields } = Object.fromEntries(config.data);
    const sha256 = createHash("sha256")
      .update(Buffer.from(await file.arrayBuffer()))
      .digest("hex");
    const uploaderId = /^Bearer ([^.]+)/.exec(config.headers.Authorization)[1];
    if (!projectIds.has(fields.projectId)) throw createResponseError(config, 404, "project_not_found");
    if (sha256 !== fields.sha256) throw createResponseError(config, 422, "sha256_mismatch");
    if (!photosById.has(fields.id)) photosById.set(fields.id, { ...fields, uploaderId });
    const photo = photosById.get(fields.id);
    if (photo.sha256 !== sha256 || photo.uploaderId !== uploaderId)
      throw createResponseError(config, 409, "photo_id_conflict");
    return photo;
  }

  function handleRequest(config) {
    const operation = `${config.method} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : null;
    const photo = photosById.get(config.url.replace("/photos/", ""));
    if (operation === "post /photos") return createPhoto(config);
    if (operation === "post /auth/refresh") return createTokens(body.refreshToken);
    if (operation === "post /projects") {
      projectIds.add(body.id);
      return body;
    }
    if (config.method === "patch" && photo) return Object.assign(photo, body);
    throw createResponseError(config, 404, "not_found");
  }

  return {
    accounts: [randomUUID(), randomUUID()].map((userId) => ({
      userId,
      project,
      signIn: async () => ({ user: { id: userId }, ...createTokens(userId) }),
    })),
    sendRequest: async (config) => ({ status: 200, data: { ...(await handleRequest(config)) }, headers: {}, config }),
    listPhotos: async () => [...photosById.values()],
  };
}
