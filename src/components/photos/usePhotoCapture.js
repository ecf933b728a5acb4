import { useState } from "react";

import { useCamera } from "../../context/CameraContext";
import { useServices } from "../../context/ServicesContext";

/**
 * Gets photos from the camera or the library as resized JPEGs, each with a new id.
 * @param {number} limit How many more photos may be added.
 * @param {(photos: {id: string, uri: string, width: number, height: number}[]) => void} onAdd
 */
export function usePhotoCapture(limit, onAdd) {
  const { createId, photoPicker, photoResizer } = useServices();
  const takePhoto = useCamera();
  // "idle", "preparing", "denied" or "failed".
  const [status, setStatus] = useState("idle");

  async function addPhotos(originals) {
    setStatus("preparing");
    const photos = [];
    try {
      // One at a time: decoding several 48-megapixel images at once can exhaust memory.
      for (const original of originals.slice(0, limit)) {
        photos.push({ ...(await photoResizer.resize(original)), id: createId() });
      }
      setStatus("idle");
    } finally {
      if (photos.length > 0) onAdd(photos);
    }
  }

  async function addFromCamera() {
    try {
      const result = await takePhoto();
      if (result.status === "denied") setStatus("denied");
      if (result.status === "captured") await addPhotos([result.photo]);
    } catch {
      setStatus("failed");
    }
  }

  async function addFromLibrary() {
    setStatus("idle");
    try {
      await addPhotos(await photoPicker.pickFromLibrary({ limit }));
    } catch {
      setStatus("failed");
    }
  }

  return { status, addFromCamera, addFromLibrary, resetStatus: () => setStatus("idle") };
}
