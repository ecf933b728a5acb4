// Maps the record and the sync queue to stored documents and back:
//   queue/<itemId>                         one queue item
//   chunks/<homeId>/<resource>/<chunkKey>  one chunk of systems, tasks or entries
//   homes/<homeId>                         the home's facts, anchors and daily scores
//   cursors/<homeId>                       the position in the change feed

import { createHomeRecord } from "../record/homeRecord";

function getCollection(userId) {
  return `accounts/${userId}`;
}

/** Documents are written in this order, so a stored cursor is never ahead of the stored rows. */
function toDocuments({ record, syncQueue }) {
  const documents = {};
  for (const item of syncQueue.items) documents[`queue/${item.id}`] = item;
  for (const [homeId, { chunks, details, cursor }] of Object.entries(record.homes)) {
    for (const [resource, resourceChunks] of Object.entries(chunks)) {
      for (const [chunkKey, chunk] of Object.entries(resourceChunks)) {
        documents[`chunks/${homeId}/${resource}/${chunkKey}`] = chunk;
      }
    }
    documents[`homes/${homeId}`] = details;
    if (cursor) documents[`cursors/${homeId}`] = cursor;
  }
  return documents;
}

/** Returns [rest of the name, document] for each readable document under `prefix`. */
function listDocuments(documents, prefix) {
  return Object.entries(documents)
    .filter(([name, document]) => name.startsWith(prefix) && document !== null)
    .map(([name, document]) => [name.slice(prefix.length), document]);
}

function fromDocuments(documents) {
  // Without a cursor the next refresh downloads the whole record, which repairs a damaged chunk.
  const isDamaged = Object.values(documents).includes(null);
  const homes = {};
  for (const [homeId, details] of listDocuments(documents, "homes/")) {
    const { chunks } = createHomeRecord();
    for (const [name, chunk] of listDocuments(documents, `chunks/${homeId}/`)) {
      const [resource, chunkKey] = name.split("/");
      chunks[resource][chunkKey] = chunk;
    }
    const cursor = isDamaged ? null : (documents[`cursors/${homeId}`] ?? null);
    homes[homeId] = { details, chunks, cursor };
  }
  const items = listDocuments(documents, "queue/").map(([, item]) => item);
  return { homes, items: items.sort((first, second) => first.sequence - second.sequence) };
}

export async function loadAccount(documents, userId) {
  return { userId, ...fromDocuments(await documents.load(getCollection(userId))) };
}

/** Stores the record and queue in `state`. Does nothing until an account has been restored. */
export async function saveAccount(documents, state) {
  const { userId } = state.record;
  if (userId) await documents.save(getCollection(userId), toDocuments(state));
}

export function eraseAccount(documents, userId) {
  return documents.save(getCollection(userId), {});
}
