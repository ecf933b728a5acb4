import { call, getContext, put, select } from "redux-saga/effects";

import { isPermanentRejection } from "../../services/api/client";
import { applyChanges, createHomeRecord, setRow } from "../record/homeRecord";
import {
  changesReceived,
  homeDownloaded,
  homeRemoved,
  selectHomeRecord,
  selectHomeRecords,
} from "../record/recordSlice";
import { createItem } from "./queueItems";
import { findLostProEntries, getRecoveryChanges, toNewHome } from "./recoveryChanges";
import { storeAccount } from "./storeAccount";

/** Replaces the device's copy, first queueing whatever that copy has and the server lacks. */
function* downloadWholeRecord(homeId, firstPage) {
  const api = yield getContext("api");
  const { createId } = yield getContext("services");
  const homeRecord = createHomeRecord();
  let page = firstPage;
  applyChanges(homeRecord, page);
  while (page.hasMore) {
    page = yield call(api.homes.listChanges, homeId, page.cursor);
    if (page.isReset) throw new Error(`The change feed of home ${homeId} reset during a download`);
    applyChanges(homeRecord, page);
  }

  const deviceRecord = (yield select(selectHomeRecord, homeId)) ?? null;
  const recoveryChanges = deviceRecord ? getRecoveryChanges(deviceRecord, homeRecord) : [];
  const lostProEntries = deviceRecord ? findLostProEntries(deviceRecord, homeRecord) : [];
  for (const entry of lostProEntries) setRow(homeRecord, "entry", entry);
  const recoveryItems = recoveryChanges.map((change) => createItem(createId(), change));
  yield put(homeDownloaded({ homeId, homeRecord, recoveryItems }));
}

/** Reads one home's change feed to its end. */
export function* downloadHomeChanges(homeId) {
  const api = yield getContext("api");
  let hasMore = true;
  while (hasMore) {
    const homeRecord = yield select(selectHomeRecord, homeId);
    const changes = yield call(api.homes.listChanges, homeId, homeRecord?.cursor ?? null);
    if (!homeRecord || changes.isReset) {
      yield call(downloadWholeRecord, homeId, changes);
      break;
    }
    yield put(changesReceived({ homeId, changes }));
    hasMore = changes.hasMore;
  }
  yield call(storeAccount);
}

/**
 * A home that the server does not list was transferred, erased, or lost in a restore. The server
 * lets the device recreate it only in the last case.
 */
function* recreateOrRemoveHome(homeId, homeRecord) {
  const api = yield getContext("api");
  try {
    const home = yield call(api.homes.create, toNewHome(homeRecord));
    if (home.id === homeId) return yield call(downloadHomeChanges, homeId);
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
  }
  yield put(homeRemoved(homeId));
  yield call(storeAccount);
}

export function* downloadAllChanges() {
  const api = yield getContext("api");
  const homeIds = (yield call(api.homes.list)).map((home) => home.id);
  for (const homeId of homeIds) yield call(downloadHomeChanges, homeId);

  for (const [homeId, homeRecord] of Object.entries(yield select(selectHomeRecords))) {
    if (!homeIds.includes(homeId)) yield call(recreateOrRemoveHome, homeId, homeRecord);
  }
}
