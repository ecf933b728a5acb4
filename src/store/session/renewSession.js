import { selectIsSessionExpired, selectUser, sessionExpired } from "./sessionSlice";

/** Asks for a sign-in. Resolves to true if the same user signs in, and false if the session ends. */
export async function renewSession(store) {
  const userId = selectUser(store.getState())?.id;
  if (!userId) return false;

  store.dispatch(sessionExpired());
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (selectIsSessionExpired(store.getState())) return;
      unsubscribe();
      resolve(selectUser(store.getState())?.id === userId);
    });
  });
}
