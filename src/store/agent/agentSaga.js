import { call, delay, put, putResolve, race, select, take, takeEvery } from "redux-saga/effects";

import { userRefreshRequested } from "../session/sessionSlice";
import { selectUnsyncedRows } from "../syncQueue/syncSelectors";
import { agentApi } from "./agentApi";
import { questionAnswered, questionFailed, questionSent } from "./agentSlice";

const SYNC_TIMEOUT_MS = 5000;

function selectHomeUnsyncedRows(state, homeId) {
  return selectUnsyncedRows(state).filter((row) => row.homeId === homeId);
}

function selectHasPendingRows(state, homeId) {
  return selectHomeUnsyncedRows(state, homeId).some((row) => row.status === "pending");
}

function* waitForSync(homeId) {
  while (yield select(selectHasPendingRows, homeId)) yield take();
}

function addToHistory(question, reply) {
  return agentApi.util.updateQueryData("listAgentMessages", question.homeId, ({ pages }) => {
    for (const page of pages) {
      page.items = page.items.filter(({ id }) => id !== question.id && id !== reply.id);
    }
    pages[0].items.unshift(reply, { ...question, role: "user", status: "sent" });
  });
}

/** The server answers from its own copy, so queued writes go first, or the answer names them. */
function* sendQuestion({ payload: question }) {
  const { id, homeId } = question;
  yield race([call(waitForSync, homeId), delay(SYNC_TIMEOUT_MS)]);
  const unsyncedRows = yield select(selectHomeUnsyncedRows, homeId);

  const body = { ...question, unsyncedChangeCount: unsyncedRows.length };
  const { data, error } = yield putResolve(agentApi.endpoints.createAgentMessage.initiate(body));
  if (error) {
    yield put(questionFailed({ id, error }));
    if (error.code === "payment_required") yield put(userRefreshRequested());
    return;
  }
  yield put(addToHistory(question, data));
  yield put(questionAnswered(id));
}

export function* agentSaga() {
  yield takeEvery(questionSent.type, sendQuestion);
}
