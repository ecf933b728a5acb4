import { buffers } from "redux-saga";
import {
  actionChannel,
  call,
  delay,
  getContext,
  put,
  race,
  select,
  take,
} from "redux-saga/effects";

import { serializeError } from "../../services/api/client";
import { isResumeAction, selectIsOnline } from "../device/deviceSlice";
import { draftSubmitted } from "../onboarding/onboardingSlice";
import { uploadDraft } from "../onboarding/uploadDraft";
import { loadAccount } from "../persistence/accountDocuments";
import { accountRestored, deviceStateRestored } from "../persistence/persistenceActions";
import { selectHomeRecords, selectIsAccountRestored } from "../record/recordSlice";
import { selectUser, sessionEnded, sessionStarted } from "../session/sessionSlice";
import { getRetryDelayMs } from "./backoff";
import { downloadAllChanges, downloadHomeChanges } from "./downloadChanges";
import { sendItem } from "./sendItem";
import {
  isQueueEdit,
  refreshFinished,
  refreshRequested,
  refreshStarted,
  selectItems,
  selectNextItem,
  selectRefreshStatus,
  syncFailed,
  syncSucceeded,
} from "./syncQueueSlice";

const SYNC_TRIGGERS = [isQueueEdit, isResumeAction, refreshRequested.match, draftSubmitted.match];

function* restoreAccount() {
  const user = yield select(selectUser);
  yield put(accountRestored(yield call(loadAccount, yield getContext("documents"), user.id)));
}

function* downloadQueuedHomes() {
  const sendableItems = (yield select(selectItems)).filter((item) => !item.error);
  for (const homeId of Object.keys(yield select(selectHomeRecords))) {
    if (sendableItems.some((item) => item.homeId === homeId)) {
      yield call(downloadHomeChanges, homeId);
    }
  }
}

/** Sends every item that can be sent, then reads the feeds of the homes that changed. */
function* sendQueue() {
  const changedHomeIds = new Set();
  for (let item = yield select(selectNextItem); item; item = yield select(selectNextItem)) {
    yield call(sendItem, item);
    changedHomeIds.add(item.homeId);
  }
  for (const homeId of changedHomeIds) yield call(downloadHomeChanges, homeId);
}

function* syncOnce() {
  if (!(yield select(selectIsAccountRestored))) yield call(restoreAccount);
  if (!(yield select(selectIsOnline))) return;

  yield call(uploadDraft);
  // Downloading first reveals a transferred home or a restored server before anything is sent.
  if ((yield select(selectRefreshStatus)) === "due") {
    yield put(refreshStarted());
    yield call(downloadAllChanges);
    yield put(refreshFinished());
  } else {
    yield call(downloadQueuedHomes);
  }
  do {
    yield call(sendQueue);
    // A download can queue items that a restored server lacks.
  } while (yield select(selectNextItem));
  yield put(syncSucceeded());
}

/** One loop makes every record request, so there is never more than one in flight. */
function* runSyncLoop() {
  const triggers = yield actionChannel(SYNC_TRIGGERS, buffers.sliding(1));
  let failureCount = 0;
  try {
    while (true) {
      try {
        yield call(syncOnce);
        failureCount = 0;
        yield take(triggers);
      } catch (error) {
        failureCount += 1;
        yield put(syncFailed(serializeError(error)));
        yield race([take(triggers), delay(getRetryDelayMs(failureCount, error.retryAfterMs))]);
      }
    }
  } finally {
    triggers.close();
  }
}

export function* syncQueueSaga() {
  yield take(deviceStateRestored.match);
  while (true) {
    if (!(yield select(selectUser))) yield take(sessionStarted.match);
    yield race([call(runSyncLoop), take(sessionEnded.match)]);
  }
}
