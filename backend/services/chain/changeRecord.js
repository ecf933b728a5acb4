import { getLocalDate } from "@homestamp/domain/dates";
import { LIMITS } from "@homestamp/domain/limits";
import { saveHomeEvents } from "../../database/queries/chainQueries.js";
import { lockHome } from "../../database/queries/homeQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { assertHomeAccess, requireRow } from "../homes/homeAccess.js";
import { hashEvent } from "./hashes.js";

const ENTRY_COUNT_CHANGE_BY_KIND = { entry_created: 1, entry_restored: 1, entry_deleted: -1 };

/** One transaction's changes to a locked home. Events are buffered and saved in one statement. */
class RecordChange {
  #events = [];
  #head;

  constructor(transaction, home, now) {
    this.transaction = transaction;
    this.home = home;
    this.now = now;
    this.today = getLocalDate(now, home.timeZone);
    const { eventCount, headHash, changeSequence, entryCount } = home;
    this.#head = { eventCount, headHash, changeSequence, entryCount };
  }

  /** Returns the value for a changed row's `change_sequence`, which puts it in the change feed. */
  takeChangeSequence() {
    this.#head.changeSequence += 1;
    return this.#head.changeSequence;
  }

  /**
   * Appends an event to the home's hash chain and returns its sequence number.
   * @param {{kind: string, subjectId: string, contentHash: string | null}} change
   */
  appendEvent({ kind, subjectId, contentHash }) {
    const event = {
      homeId: this.home.id,
      leafIndex: this.home.leafIndex,
      sequence: this.#head.eventCount,
      previousHash: this.#head.headHash,
      kind,
      subjectId,
      contentHash,
      recordedAt: this.now.toISOString(),
    };
    this.#events.push(event);
    this.#head.eventCount += 1;
    this.#head.headHash = hashEvent(event);
    this.#head.entryCount += ENTRY_COUNT_CHANGE_BY_KIND[kind] ?? 0;
    return event.sequence;
  }

  /** Bounds the chain, which every verification replays. A write that changes nothing passes. */
  assertWithinChangeLimit() {
    if (this.#head.changeSequence > Math.max(LIMITS.changesPerHome, this.home.changeSequence)) {
      throw new ApiError(recordErrors.changeLimitReached);
    }
  }

  async save() {
    const isUnchanged =
      this.#events.length === 0 && this.#head.changeSequence === this.home.changeSequence;
    if (isUnchanged) return;
    await saveHomeEvents(this.transaction, this.home.id, this.#events, this.#head);
  }
}

async function applyToLockedHome(transaction, home, now, applyChange) {
  const change = new RecordChange(transaction, home, now);
  const result = await applyChange(change);
  await change.save();
  return result;
}

/**
 * Changes a home's record on the server's own authority, inside the caller's transaction.
 * @template T
 * @param {(change: RecordChange) => Promise<T>} applyChange
 * @returns {Promise<T>}
 */
export async function changeRecord(transaction, { homeId, now }, applyChange) {
  const home = requireRow(await lockHome(transaction, homeId));
  return applyToLockedHome(transaction, home, now, applyChange);
}

/**
 * Changes a home's record for `user` in a new transaction. Throws 404 unless `user` owns the home.
 * @template T
 * @param {(change: RecordChange) => Promise<T>} applyChange
 * @returns {Promise<T>}
 */
export function changeOwnedRecord({ database, clock }, { user, homeId }, applyChange) {
  return database.withTransaction(async (transaction) => {
    const home = await lockHome(transaction, homeId);
    assertHomeAccess(home, user);
    return applyToLockedHome(transaction, home, clock.now(), async (change) => {
      const result = await applyChange(change);
      change.assertWithinChangeLimit();
      return result;
    });
  });
}
