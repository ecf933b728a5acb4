import { all, call, getContext, put, select, take } from "redux-saga/effects";

import { deviceStateRestored } from "./persistenceActions";

const DEVICE_COLLECTION = "device";

function selectDeviceDocuments({ settings, onboarding, session }) {
  return { settings, onboarding, user: session.user, isSessionExpired: session.isExpired };
}

function* readDeviceState(documents) {
  const { tokenStorage } = yield getContext("services");
  try {
    const [deviceDocuments, token] = yield all([
      call(documents.load, DEVICE_COLLECTION),
      call(tokenStorage.getToken),
    ]);
    return { ...deviceDocuments, token };
  } catch (error) {
    // Signing in again restores the account's record and queue, which are stored separately.
    console.warn("Reading the device state failed; starting signed out", error);
    return {};
  }
}

function* waitForDeviceStateChange(previous) {
  while (true) {
    const current = yield select(selectDeviceDocuments);
    if (Object.keys(current).some((name) => current[name] !== previous[name])) return current;
    yield take("*");
  }
}

/** Restores the settings, the onboarding draft and the session, then stores each change to them. */
export function* persistenceSaga() {
  const documents = yield getContext("documents");
  yield put(deviceStateRestored(yield call(readDeviceState, documents)));

  let deviceDocuments = yield select(selectDeviceDocuments);
  while (true) {
    deviceDocuments = yield call(waitForDeviceStateChange, deviceDocuments);
    try {
      yield call(documents.save, DEVICE_COLLECTION, deviceDocuments);
    } catch (error) {
      console.warn("Storing the device state failed; the next change retries", error);
    }
  }
}
