import { getRequestPhotoPath } from "../../utils/requestDisplay";
import { PhotoLinkRow } from "../photos/PhotoLinkRow";

/** @param {string} [props.requestId] Absent in the preview, where GET /photos/:id serves them. */
export function RequestPhotos({ requestId, photoIds }) {
  const paths = requestId && photoIds.map((photoId) => getRequestPhotoPath(requestId, photoId));
  return <PhotoLinkRow photoIds={photoIds} paths={paths} />;
}
