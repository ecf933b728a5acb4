import { screen, waitFor } from "@testing-library/react-native";

import { FAKE_PHOTO } from "../../support/fakeServices";
import { pressButton, renderOwnerApp } from "../../support/renderApp";

function renderEntryForm(arrangeServices, params) {
  return renderOwnerApp({
    route: ["EntryForm", params],
    arrange: ({ services }) => arrangeServices?.(services),
  });
}

const denyCamera = (services) => services.camera.requestPermission.mockResolvedValue(false);
const findRemoveButton = (number) =>
  screen.findByRole("button", { name: `Remove photo ${number}` });

test("opens the camera at once for Snap receipt", async () => {
  await renderEntryForm(undefined, { startWithCamera: true });

  await pressButton("Take photo");

  expect(await findRemoveButton(1)).toBeOnTheScreen();
});

test("queues the converted JPEG, not the picked HEIC", async () => {
  const { services } = await renderEntryForm(({ photoPicker, photoResizer, photoFiles }) => {
    photoPicker.pickFromLibrary.mockResolvedValue([{ uri: "file:///cache/IMG_1.heic" }]);
    photoResizer.resize.mockResolvedValue(FAKE_PHOTO);
    jest.spyOn(photoFiles, "save");
  });
  await pressButton("Library");
  await findRemoveButton(1);

  await pressButton("Save entry");

  await waitFor(() =>
    expect(services.photoFiles.save).toHaveBeenCalledWith(FAKE_PHOTO.uri, expect.any(String)),
  );
});

test("offers the library when the camera is denied", async () => {
  await renderEntryForm(denyCamera);
  await pressButton("Camera");

  await pressButton("Choose from your library");

  expect(await findRemoveButton(1)).toBeOnTheScreen();
});

test("links to Settings when the camera is denied", async () => {
  const { services } = await renderEntryForm(denyCamera);
  await pressButton("Camera");

  await pressButton("Open Settings");

  expect(services.settings.open).toHaveBeenCalledTimes(1);
});

test("stops at ten photos", async () => {
  await renderEntryForm(({ photoPicker }) =>
    photoPicker.pickFromLibrary.mockResolvedValue(Array(12).fill(FAKE_PHOTO)),
  );

  await pressButton("Library");

  expect(await screen.findByText("You can add up to 10 photos.")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: /^Remove photo/ })).toHaveLength(10);
});

test("reports a photo that cannot be decoded and keeps the one before it", async () => {
  await renderEntryForm(({ photoPicker, photoResizer }) => {
    photoPicker.pickFromLibrary.mockResolvedValue([FAKE_PHOTO, FAKE_PHOTO]);
    photoResizer.resize
      .mockResolvedValueOnce(FAKE_PHOTO)
      .mockRejectedValueOnce(new Error("corrupt"));
  });

  await pressButton("Library");

  expect(await screen.findByText(/That photo couldn't be opened/)).toBeOnTheScreen();
  expect(await findRemoveButton(1)).toBeOnTheScreen();
});

test("does not save while a photo is still being resized", async () => {
  const { server } = await renderEntryForm(
    ({ photoResizer }) => photoResizer.resize.mockReturnValue(new Promise(() => {})),
    { initialValues: { description: "Caulk" } },
  );
  await pressButton("Library");

  await pressButton("Save entry");

  expect(await screen.findByText(/Your photo is almost ready/)).toBeOnTheScreen();
  expect(server.database.list("entries")).toEqual([]);
});

test("shows no error for a photo added after a refused save", async () => {
  await renderEntryForm();
  await pressButton("Save entry");

  await pressButton("Library");

  await findRemoveButton(1);
  expect(screen.queryByText(/Your photo is almost ready/)).toBeNull();
});
