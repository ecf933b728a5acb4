import { call, getContext, put, select } from "redux-saga/effects";

import { isPermanentRejection, serializeError } from "../../services/api/client";
import { getConflictingFields, getFieldChanges } from "../record/fieldChanges";
import { getRow } from "../record/homeRecord";
import { itemAcknowledged, selectHomeRecord } from "../record/recordSlice";
import { downloadHomeChanges } from "./downloadChanges";
import { removePhotoFiles } from "./queuedPhotos";
import { DELETED_ELSEWHERE, EDIT_CONFLICT, PHOTO_FILE_MISSING } from "./queueItems";
import { sendRequest } from "./sendRequest";
import { storeAccount } from "./storeAccount";
import { itemRejected, photoUploaded, photoUploadsReset } from "./syncQueueSlice";

const STALE_ENTRY_CODES = ["version_conflict", "entry_deleted"];

function selectServerRow(state, { homeId, resource, subjectId }) {
  return getRow(selectHomeRecord(state, homeId), resource, subjectId);
}

function isEntryUpdate(item) {
  return item.resource === "entry" && item.operation === "update";
}

/** The code of the reason why an entry update must not be sent, or null. */
function findUpdateConflict(item, serverRow) {
  if (!serverRow) return "not_found";
  if (getConflictingFields(serverRow, item).length > 0) return EDIT_CONFLICT;
  const hasChanges = Object.keys(getFieldChanges(serverRow, item.values).values).length > 0;
  return serverRow.deletedAt && hasChanges ? DELETED_ELSEWHERE : null;
}

function* rejectItem(item, error) {
  yield put(itemRejected({ itemId: item.id, error }));
  yield call(storeAccount);
}

function* acknowledgeItem(item, row) {
  yield put(itemAcknowledged({ item, row }));
  yield call(storeAccount);
  yield call(removePhotoFiles, yield getContext("services"), [item]);
}

function* uploadPhotos(item) {
  const api = yield getContext("api");
  const { photoFiles } = yield getContext("services");
  for (const photo of item.photos.filter(({ isUploaded }) => !isUploaded)) {
    const file = yield call(photoFiles.getUploadPart, photoFiles.getUri(photo.path));
    yield call(api.photos.upload, { id: photo.id, homeId: item.homeId, file });
    yield put(photoUploaded({ itemId: item.id, photoId: photo.id }));
  }
}

function* hasMissingPhotoFile(item) {
  const { photoFiles } = yield getContext("services");
  for (const photo of item.photos.filter(({ isUploaded }) => !isUploaded)) {
    if (!(yield call(photoFiles.exists, photo.path))) return true;
  }
  return false;
}

/** Leaves the item queued for another attempt when the cause of the 4xx can be removed. */
function* handleRejection(item, serverRow, error) {
  if (error.code === "photo_not_found" && item.photos.some((photo) => photo.isUploaded)) {
    return yield put(photoUploadsReset(item.id));
  }
  if (STALE_ENTRY_CODES.includes(error.code)) {
    yield call(downloadHomeChanges, item.homeId);
    const latestRow = yield select(selectServerRow, item);
    if (latestRow?.version !== serverRow.version) return;
  }
  yield call(rejectItem, item, serializeError(error));
}

/** Sends one item, photos first. Throws, leaving the item queued, when a retry may succeed. */
export function* sendItem(item) {
  const serverRow = yield select(selectServerRow, item);
  if (isEntryUpdate(item)) {
    const code = findUpdateConflict(item, serverRow);
    if (code) return yield call(rejectItem, item, { code });
    // The update arrived although its response was lost, and the entry was deleted afterwards.
    if (serverRow.deletedAt) return yield call(acknowledgeItem, item, serverRow);
  }
  if (yield call(hasMissingPhotoFile, item)) {
    return yield call(rejectItem, item, { code: PHOTO_FILE_MISSING });
  }

  try {
    yield call(uploadPhotos, item);
    const row = yield call(sendRequest, yield getContext("api"), item, serverRow);
    yield call(acknowledgeItem, item, row);
  } catch (error) {
    if (!isPermanentRejection(error)) throw error;
    yield call(handleRejection, item, serverRow, error);
  }
}
