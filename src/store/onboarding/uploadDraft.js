import { call, getContext, put, select } from "redux-saga/effects";

import { isPermanentRejection, serializeError } from "../../services/api/client";
import { selectUser } from "../session/sessionSlice";
import { downloadHomeChanges } from "../syncQueue/downloadChanges";
import { draftRejected, draftUploaded, selectNewHome } from "./onboardingSlice";

/** Creates the submitted draft's home, if there is one. The draft stays until its record is here. */
export function* uploadDraft() {
  const newHome = yield select(selectNewHome);
  const user = yield select(selectUser);
  if (!newHome || user.role !== "owner") return;

  const api = yield getContext("api");
  try {
    // When the account already holds the address, the reply is that home, with another id.
    const home = yield call(api.homes.create, newHome);
    yield call(downloadHomeChanges, home.id);
    yield put(draftUploaded(home.id));
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
    yield put(draftRejected(serializeError(error)));
  }
}
