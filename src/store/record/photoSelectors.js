import { getAuthorizationHeaders } from "../../services/api/client";
import { selectToken } from "../session/sessionSlice";

/** The headers with which an image component may load a photo from the API. */
export function selectPhotoHeaders(state) {
  return getAuthorizationHeaders(selectToken(state));
}
