import { createAction } from "@reduxjs/toolkit";

/** The payload is `{settings, onboarding, user, isSessionExpired, token}`, as far as stored. */
export const deviceStateRestored = createAction("persistence/deviceStateRestored");

/** The payload is `{userId, homes, items}`: the signed-in account's stored record and queue. */
export const accountRestored = createAction("persistence/accountRestored");
