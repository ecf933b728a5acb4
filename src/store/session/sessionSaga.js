import { call, getContext, put, select, takeEvery, takeLatest } from "redux-saga/effects";

import { RequestError } from "../../services/api/client";
import { baseApi } from "../baseApi";
import { isResumeAction } from "../device/deviceSlice";
import { deviceStateRestored } from "../persistence/persistenceActions";
import { selectUser, sessionEnded, userRefreshRequested, userUpdated } from "./sessionSlice";

function* refreshUser() {
  if (!(yield select(selectUser))) return;
  const api = yield getContext("api");
  try {
    yield put(userUpdated(yield call(api.session.getUser)));
  } catch (error) {
    // After a failed request the stored user stays in use until the next refresh.
    if (!(error instanceof RequestError)) throw error;
  }
}

function* clearRequestCache() {
  yield put(baseApi.util.resetApiState());
}

export function* sessionSaga() {
  yield takeLatest(
    [deviceStateRestored.match, userRefreshRequested.match, isResumeAction],
    refreshUser,
  );
  yield takeEvery(sessionEnded.match, clearRequestCache);
}
