import { useRef, useState } from "react";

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
  // `onAdd` validates the form before the next render, so validation cannot read `status`.
  const isPreparingRef = useRef(false);

  async function addPhotos(originals) {
    setStatus("preparing");
    isPreparingRef.current = true;
    const photos = [];
    try {
      // One at a time: decoding several 48-megapixel images at once can exhaust memory.
      for (const original of originals.slice(0, limit)) {
        photos.push({ ...(await photoResizer.resize(original)), id: createId() });
      }
      setStatus("idle");
    } finally {
      isPreparingRef.current = false;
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

  return {
    status,
    isPreparingRef,
    addFromCamera,
    addFromLibrary,
    resetStatus: () => setStatus("idle"),
  };
}
