// expo-file-system and AsyncStorage run on the in-memory implementations that those libraries ship for tests.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

import { files } from "../../adapters/files";
import { keyValueStorage } from "../../adapters/keyValueStorage";
import { secureStorage } from "../../adapters/secureStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

describe("files", () => {
  afterEach(async () => {
    jest.restoreAllMocks();
    await files.deleteDirectory("users");
  });

  test("writeFile creates directories, replaces a file and leaves no temporary file", async () => {
    await files.writeFile("users/a/b.json", "first");

    await files.writeFile("users/a/b.json", "second");

    expect(await files.readText("users/a/b.json")).toBe("second");
    expect(await files.listFiles("users")).toEqual(["users/a/b.json"]);
  });

  test("a failed write keeps the previous content", async () => {
    await files.writeFile("users/b.json", "first");
    jest.spyOn(File.prototype, "write").mockImplementation(() => {
      throw new Error("No space left on device");
    });

    await expect(files.writeFile("users/b.json", "second")).rejects.toThrow("No space left");

    expect(await files.readText("users/b.json")).toBe("first");
  });

  test("importFile moves the camera's file out of the cache", async () => {
    const frameFile = new File(Paths.cache, "frame.jpg");
    frameFile.write(new Uint8Array([1, 2]));

    await files.importFile(frameFile.uri, "users/a/photo.jpg");

    expect([...(await files.readBytes("users/a/photo.jpg"))]).toEqual([1, 2]);
    expect(frameFile.exists).toBe(false);
  });

  test("a path still resolves after the document directory has moved", async () => {
    await files.writeFile("users/photo.jpg", "content");
    await new File(files.getUri("users/photo.jpg")).parentDirectory.move(Paths.cache);

    jest.spyOn(Paths, "document", "get").mockReturnValue(Paths.cache);

    expect(await files.readText("users/photo.jpg")).toBe("content");
  });

  test("an upload part has the shape that React Native's FormData reads", async () => {
    await files.writeFile("users/photo.jpg", "content");

    expect(files.getUploadPart("users/photo.jpg")).toEqual({
      uri: `${Paths.document.uri}users/photo.jpg`,
      name: "photo.jpg",
      type: "image/jpeg",
    });
  });

  test("a missing file has no upload part", () => {
    expect(() => files.getUploadPart("users/missing.jpg")).toThrow("missing or unreadable");
  });

  test("a missing directory lists as empty, and deleting a missing file succeeds", async () => {
    await files.deleteFile("users/missing.jpg");

    expect(await files.listFiles("users")).toEqual([]);
  });

  test.each([
    ["Unable to download a file: response has status 404", 404],
    ["Unable to download a file: response has status: 401", 401],
    ["Unable to download a file: The network connection was lost.", undefined],
  ])("the download error %j has status %s", async (message, status) => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error(message));

    await expect(files.downloadFile("https://example.com", "users/a.pdf", {})).rejects.toMatchObject({ status });
  });
});

describe("keyValueStorage", () => {
  beforeEach(() => Promise.all(["a/1", "a/2", "b/1"].map((key) => keyValueStorage.setValue(key, { key }))));

  test("listValues returns the values under a prefix", async () => {
    expect(await keyValueStorage.listValues("a/")).toEqual([{ key: "a/1" }, { key: "a/2" }]);
  });

  test("listValues omits a key that has no value", async () => {
    AsyncStorage.getAllKeys.mockResolvedValueOnce(["a/1", "a/deleted"]);

    expect(await keyValueStorage.listValues("a/")).toEqual([{ key: "a/1" }]);
  });

  test("deleteValues leaves other prefixes", async () => {
    await keyValueStorage.deleteValues("a/");

    expect(await keyValueStorage.listValues("")).toEqual([{ key: "b/1" }]);
  });
});

test("secureStorage keeps values readable while the phone is locked", async () => {
  await secureStorage.setValue("credentials", { refreshToken: "token" });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("credentials", '{"refreshToken":"token"}', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
