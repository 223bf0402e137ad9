/** Runs a worklet on the calling thread, since only a phone has worklet runtimes. */
export const createFakeWorkerThread = () => ({ runWorklet: async (worklet, ...parameters) => worklet(...parameters) });
