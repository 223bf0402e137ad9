import { sendWithStallTimeout } from "../../api/multipart";

const FILE_BYTES = 3_000_000;
// 200 kbit/s.
const BYTES_PER_SECOND = 25_000;

/** Returns the axios config of a request that has no response yet. */
function startUpload() {
  const sendRequest = jest.fn(() => new Promise(() => {}));
  sendWithStallTimeout(sendRequest);
  return sendRequest.mock.calls[0][0];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("3 MB at 200 kbit/s is not aborted", () => {
  const { onUploadProgress, signal, timeout } = startUpload();

  for (let loaded = 0; loaded <= FILE_BYTES; loaded += BYTES_PER_SECOND) {
    jest.advanceTimersByTime(1000);
    onUploadProgress({ loaded });
  }

  expect({ isAborted: signal.aborted, timeout }).toEqual({ isAborted: false, timeout: 0 });
});

test("a socket buffer that takes the whole file at once has time to drain at 200 kbit/s", () => {
  const { onUploadProgress, signal } = startUpload();

  onUploadProgress({ loaded: FILE_BYTES });
  jest.advanceTimersByTime((FILE_BYTES / BYTES_PER_SECOND) * 1000);

  expect(signal.aborted).toBe(false);
});

test("20 s without any progress aborts", () => {
  const { signal } = startUpload();

  jest.advanceTimersByTime(20_000);

  expect(signal.aborted).toBe(true);
});

test("a response that never comes aborts after the buffer's drain time and 20 s", () => {
  const { onUploadProgress, signal } = startUpload();

  onUploadProgress({ loaded: 125_000 });
  jest.advanceTimersByTime(30_000);

  expect(signal.aborted).toBe(true);
});
