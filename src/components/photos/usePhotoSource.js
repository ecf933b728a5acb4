import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { selectPhotoHeaders } from "../../store/record/photoSelectors";
import { selectQueuedPhotoPath } from "../../store/syncQueue/syncSelectors";

/**
 * The expo-image source of a photo: its new `uri`, else its queued file, else the API.
 * @param {object} photo
 * @param {"thumbnail" | "full"} photo.size
 * @param {string} [photo.path] API path of a photo that GET /photos/:id does not serve to this user.
 */
export function usePhotoSource({ photoId, uri, size, path = `/photos/${photoId}` }) {
  const { apiUrl, photoFiles } = useServices();
  const headers = useSelector(selectPhotoHeaders, shallowEqual);
  const queuedPath = useSelector((state) => selectQueuedPhotoPath(state, photoId));

  return useMemo(() => {
    if (uri) return { uri };
    if (queuedPath) return { uri: photoFiles.getUri(queuedPath) };
    return { uri: `${apiUrl}${path}?size=${size}`, headers };
  }, [apiUrl, headers, path, photoFiles, queuedPath, size, uri]);
}
