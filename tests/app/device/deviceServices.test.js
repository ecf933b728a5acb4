import { ImageManipulator } from "expo-image-manipulator";
import * as Location from "expo-location";
import { Share } from "react-native";
import { location } from "../../../src/services/device/location";
import { photoResizer } from "../../../src/services/device/photoResizer";
import { createSharing } from "../../../src/services/device/sharing";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-location", () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function stubDecodedImage(size) {
  const resize = jest.fn();
  const saveAsync = jest.fn(async () => ({ uri: "file:///cache/resized.jpg" }));
  const release = jest.fn();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    release,
    renderAsync: async () => ({ ...size, saveAsync, release }),
  });
  return { resize, saveAsync };
}

describe("photoResizer", () => {
  test("limits the long edge of the upright image, whatever size the picker reports", async () => {
    const { resize } = stubDecodedImage({ width: 3024, height: 4032 });

    await photoResizer.resize({ uri: "file:///rotated.jpg", width: 4032, height: 3024 });

    expect(resize).toHaveBeenCalledWith({ height: 2048 });
  });

  test("converts a small HEIC image to JPEG without enlarging it", async () => {
    const { resize, saveAsync } = stubDecodedImage({ width: 800, height: 600 });

    await photoResizer.resize({ uri: "file:///small.heic" });

    expect(resize).not.toHaveBeenCalled();
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  });
});

describe("location", () => {
  test("gives null when permission is denied", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.getPosition()).toBeNull();
  });

  test("gives null when location services are off", async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("Location is unavailable"));

    expect(await location.getPosition()).toBeNull();
  });
});

test("sharing puts a link in the message of React Native's Share", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await createSharing({}).shareText("https://api.test/passport/K7QM4XPD");

  expect(share).toHaveBeenCalledWith({ message: "https://api.test/passport/K7QM4XPD" });
});
