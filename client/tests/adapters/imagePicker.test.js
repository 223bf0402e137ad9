import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { imagePicker } from "../../adapters/imagePicker";

jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: "png" },
}));

/** Returns the manipulator context of the picked image. */
function mockPickedImage(size) {
  const image = { ...size, saveAsync: async ({ format }) => ({ uri: `file:///cache/converted.${format}` }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///cache/picked.heic", width: 0, height: 0 }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("cancelling resolves to null", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage({ maxEdgePx: 1024 })).toBeNull();
});

test("the upload part is the image converted to PNG", async () => {
  mockPickedImage({ width: 600, height: 200 });

  expect(await imagePicker.pickImage({ maxEdgePx: 1024 })).toMatchObject({
    uri: "file:///cache/converted.png",
    type: "image/png",
  });
});

test.each([
  [{ width: 4000, height: 1000 }, [{ width: 1024 }]],
  [{ width: 1000, height: 4000 }, [{ height: 1024 }]],
  [{ width: 600, height: 200 }, []],
])("an image of %j is resized with %j", async (size, expectedArguments) => {
  const context = mockPickedImage(size);

  await imagePicker.pickImage({ maxEdgePx: 1024 });

  expect(context.resize.mock.calls.flat()).toEqual(expectedArguments);
});
