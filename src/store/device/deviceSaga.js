import { getLocalDate } from "@homestamp/domain/dates";
import { setupListeners } from "@reduxjs/toolkit/query";
import { buffers, eventChannel } from "redux-saga";
import { delay, fork, getContext, put, race, take } from "redux-saga/effects";

import { connectivityChanged, foregroundChanged, todayChanged } from "./deviceSlice";

/** Emits the app's device actions, and those that make RTK Query refetch. */
function subscribeToDevice({ appState, connectivity }, emit) {
  return setupListeners(emit, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const unsubscribeConnectivity = connectivity.subscribe((isOnline) => {
      emit(connectivityChanged(isOnline));
      emit(isOnline ? onOnline() : onOffline());
    });
    const unsubscribeAppState = appState.subscribe((isForeground) => {
      emit(foregroundChanged(isForeground));
      emit(isForeground ? onFocus() : onFocusLost());
    });
    return () => {
      unsubscribeConnectivity();
      unsubscribeAppState();
    };
  });
}

function* forwardDeviceEvents() {
  const services = yield getContext("services");
  const events = eventChannel((emit) => subscribeToDevice(services, emit), buffers.expanding());
  try {
    while (true) yield put(yield take(events));
  } finally {
    events.close();
  }
}

function getMillisecondsUntilMidnight(now) {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1) - now;
}

function* trackToday() {
  while (true) {
    // Timers pause in the background, where the time zone can also change.
    yield race([delay(getMillisecondsUntilMidnight(new Date())), take(foregroundChanged.match)]);
    yield put(todayChanged(getLocalDate(new Date())));
  }
}

export function* deviceSaga() {
  yield fork(forwardDeviceEvents);
  yield fork(trackToday);
}
