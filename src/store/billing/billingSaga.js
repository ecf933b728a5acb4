import { buffers, eventChannel } from "redux-saga";
import {
  actionChannel,
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
} from "redux-saga/effects";

import { isResumeAction } from "../device/deviceSlice";
import { deviceStateRestored } from "../persistence/persistenceActions";
import { selectUser, sessionStarted, userUpdated } from "../session/sessionSlice";
import { getRetryDelayMs } from "../syncQueue/backoff";
import { createAccountBilling } from "./accountBilling";
import { deliveryRequested, unfinishedPurchasesSent } from "./billingSlice";

const DELIVERY_TRIGGERS = [
  deviceStateRestored.match,
  sessionStarted.match,
  isResumeAction,
  deliveryRequested.match,
];

function* forwardStoreEvents() {
  const { storeBilling } = yield getContext("services");
  const events = eventChannel((emit) => {
    const subscription = storeBilling.addListener("onPurchasesUpdated", () =>
      emit(deliveryRequested()),
    );
    return () => subscription.remove();
  }, buffers.sliding(1));
  try {
    while (true) yield put(yield take(events));
  } finally {
    events.close();
  }
}

/** Returns true when the server was unreachable for at least one purchase. */
function* sendUnfinishedPurchases() {
  if ((yield select(selectUser))?.role !== "owner") return false;
  const context = { api: yield getContext("api"), services: yield getContext("services") };
  const billing = yield select(createAccountBilling, context);
  try {
    const results = yield call(billing.deliverUnfinishedPurchases);
    const user = results.findLast((result) => result.user)?.user;
    if (user) yield put(userUpdated(user));
    yield put(unfinishedPurchasesSent(results));
    return results.some((result) => result.status === "undelivered");
  } catch (error) {
    // The device may have no store at all, so the next attempt waits for the next trigger.
    console.warn("Reading the store's unfinished purchases failed", error);
    return false;
  }
}

export function* billingSaga() {
  const triggers = yield actionChannel(DELIVERY_TRIGGERS, buffers.sliding(1));
  yield fork(forwardStoreEvents);
  let failureCount = 0;
  while (true) {
    if (failureCount === 0) yield take(triggers);
    else yield race([take(triggers), delay(getRetryDelayMs(failureCount))]);
    const isRetryNeeded = yield call(sendUnfinishedPurchases);
    failureCount = isRetryNeeded ? failureCount + 1 : 0;
  }
}
