import { randomUUID } from "node:crypto";

import { READINGS } from "./captures";
import { createSimulatedPhone } from "./simulatedPhone";
import { formatCapturedAt } from "../../utils/dates";

const MAX_WAIT_TICK_COUNT = 5_000;

/**
 * Runs `schedule`, a list of `{ action, value, tickCount }`, without waiting for an action to finish. It then ends all
 * faults and lets each account finish its uploads. A capture is identified by `capturedAt`, which is unique.
 */
export async function runSchedule(schedule, { server, ...phoneOptions }) {
  const phone = createSimulatedPhone({ server, ...phoneOptions });
  const projectsByUserId = Object.fromEntries(server.accounts.map(({ userId, project }) => [userId, project]));
  const captures = [];
  let switchingSession = null;

  const getSessionState = () => phone.getSession().store.getState();
  const isSessionStable = () => getSessionState().status !== "restoring" && switchingSession !== phone.getSession();
  const getServices = () =>
    isSessionStable() && getSessionState().status === "signedIn" && getSessionState().userServices;

  async function runUntil(isSatisfied) {
    for (let tick = 0; tick < MAX_WAIT_TICK_COUNT; tick++) {
      await phone.runTicks(1);
      if (isSatisfied()) return;
    }
    throw new Error(`condition was not met: ${isSatisfied}`);
  }

  async function replaceSignIn(session, authResponse) {
    switchingSession = session;
    if (session.store.getState().status === "signedIn") await session.signOut();
    await session.signIn(authResponse);
    switchingSession = null;
  }

  const actions = {
    capture(services) {
      if (!services) return;
      const project = projectsByUserId[services.user.id];
      const capturedAt = formatCapturedAt(new Date(2026, 0, 1, 9, captures.length));
      const capture = { capturedAt, uploaderId: services.user.id, projectId: project.id };
      captures.push(capture);
      services.capturePipeline
        .capturePhoto({ takePicture: async () => "frame", project, capturedAt, readings: READINGS })
        .then(({ id }) => Object.assign(capture, { id, isConfirmed: true }));
    },

    caption(services) {
      const capture = services && captures.findLast((item) => item.isConfirmed && item.uploaderId === services.user.id);
      if (!capture) return;
      const caption = `Caption ${capture.capturedAt}`;
      services.editQueue.submitPhotoEdit(capture.id, { caption }).then(() => Object.assign(capture, { caption }));
    },

    createProject(services) {
      if (!services) return;
      const project = { id: randomUUID(), name: "Cedar Court" };
      services.editQueue.submitNewProject(project).then(() => (projectsByUserId[services.user.id] = project));
    },

    async switchAccount(_services, accountIndex) {
      if (!isSessionStable()) return;
      const authResponse = await server.accounts[accountIndex].signIn();
      replaceSignIn(phone.getSession(), authResponse);
    },

    /** As a restore from an iOS backup does. */
    loseIndex() {
      phone.terminateApp();
      const { keyValueMap } = phone.host;
      [...keyValueMap.keys()].filter((key) => key.includes("/uploads/")).forEach((key) => keyValueMap.delete(key));
    },

    terminate: () => phone.terminateApp(),
    terminateAtWrite: (_services, options) => phone.terminateAtWrite(options),
    setOnline: (_services, isOnline) => phone.deviceStore.setState({ isOnline }),
    failRequests: (_services, faults) => phone.requestFaults.push(...faults),
    advanceTime: (_services, durationMs) => jest.advanceTimersByTime(durationMs),
  };

  async function signInAs(accountIndex) {
    await runUntil(isSessionStable);
    await actions.switchAccount(null, accountIndex);
    await runUntil(getServices);
    return getServices();
  }

  async function finishUploads({ capturePipeline, editQueue, uploadQueueStore, uploadWorker }) {
    const isIdle = () => [capturePipeline, editQueue, uploadWorker].every((service) => service.isIdle());
    const { pendingRecords } = uploadQueueStore.getState();
    await runUntil(isIdle);
    // The one case that needs a tap on Retry: the app was terminated three times while it stamped the same frame.
    for (const { id, errorCode, attemptCount } of pendingRecords.values()) {
      if (errorCode === "stamp_failed" && attemptCount === 3) uploadWorker.retryUpload(id);
    }
    await runUntil(isIdle);
    return [...pendingRecords.values()];
  }

  try {
    await signInAs(0);
    for (const { action, value, tickCount } of schedule) {
      await actions[action](getServices(), value);
      await phone.runTicks(tickCount);
    }

    phone.terminateAtWrite({ writeIndex: Infinity });
    phone.requestFaults.length = 0;
    phone.deviceStore.setState({ isOnline: true });
    const pendingRecords = [];
    for (const accountIndex of server.accounts.keys())
      pendingRecords.push(...(await finishUploads(await signInAs(accountIndex))));
    return { captures, pendingRecords, filePaths: [...phone.host.fileMap.keys()] };
  } finally {
    phone.terminateApp();
    jest.clearAllTimers();
  }
}
