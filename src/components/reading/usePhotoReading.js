import { useEffect, useEffectEvent, useState } from "react";

import { useIsOnline } from "../../hooks/useIsOnline";

function toOutcome({ data, error }) {
  if (error) return { status: "failed" };
  const hasValue = Object.values(data)
    .flat()
    .some((value) => value !== null);
  return hasValue ? { status: "read", reading: data } : { status: "unreadable" };
}

/**
 * Reads a form's photos in order, in the background, until one is legible. Nothing is sent offline.
 *
 * @param {{id: string, uri?: string}[]} options.photos
 * @param {(photo: object) => Promise<{data?: object, error?: object}>} options.readPhoto
 * @param {(reading: object) => void} options.onRead Not called for a photo that was removed meanwhile.
 * @returns {{status: "idle" | "reading" | "read" | "unreadable" | "failed", reading?: object, retry: () => void}}
 */
export function usePhotoReading({ photos, readPhoto, onRead }) {
  const isOnline = useIsOnline();
  const [outcomesById, setOutcomesById] = useState({});

  const newPhotos = photos.filter(({ uri }) => uri);
  const photo =
    newPhotos.find(({ id }) => outcomesById[id]?.status !== "unreadable") ?? newPhotos.at(-1);
  const outcome = outcomesById[photo?.id];
  const pendingPhotoId = isOnline && !outcome ? photo?.id : undefined;

  const startReading = useEffectEvent(() => readPhoto(photo));
  const finishReading = useEffectEvent((result) => {
    const newOutcome = toOutcome(result);
    setOutcomesById({ ...outcomesById, [photo.id]: newOutcome });
    if (newOutcome.reading) onRead(newOutcome.reading);
  });

  useEffect(() => {
    if (!pendingPhotoId) return undefined;
    let isCurrent = true;
    startReading().then((result) => isCurrent && finishReading(result));
    return () => {
      isCurrent = false;
    };
  }, [pendingPhotoId]);

  return {
    status: pendingPhotoId ? "reading" : (outcome?.status ?? "idle"),
    reading: outcome?.reading,
    retry: () => setOutcomesById({ ...outcomesById, [photo.id]: undefined }),
  };
}
