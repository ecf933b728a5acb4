import { eraseAccount } from "../persistence/accountDocuments";
import { removePhotoFiles } from "../syncQueue/queuedPhotos";
import { selectUser, sessionEnded, sessionStarted } from "./sessionSlice";

/** @param {{token: string, user: object}} session The reply to a sign-up or sign-in. */
export function startSession(session) {
  return async (dispatch, getState, { services }) => {
    await services.tokenStorage.setToken(session.token);
    const previousUser = selectUser(getState());
    if (previousUser && previousUser.id !== session.user.id) dispatch(sessionEnded());
    dispatch(sessionStarted(session));
  };
}

/** Signs out and erases the account's record, queue and photos from this device. */
export function signOut() {
  return async (dispatch, getState, { api, documents, services }) => {
    const { session, syncQueue } = getState();
    if (!session.user) return;

    // Not awaited: signing out must work offline, and the token is deleted from the device anyway.
    api.session.revokeToken().catch((error) => {
      if (error.status >= 500) console.warn("Revoking the token failed", error);
    });
    dispatch(sessionEnded());
    await services.tokenStorage.deleteToken();
    await eraseAccount(documents, session.user.id);
    await removePhotoFiles(services, syncQueue.items);
    await services.imageCache.clear();
    await services.sharing.removeDownloads();
  };
}
