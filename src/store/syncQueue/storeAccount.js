import { call, getContext, select } from "redux-saga/effects";

import { saveAccount } from "../persistence/accountDocuments";

/** Waits until the current record and queue are stored. */
export function* storeAccount() {
  yield call(saveAccount, yield getContext("documents"), yield select());
}
