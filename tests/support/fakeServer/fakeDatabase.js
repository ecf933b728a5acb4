import { randomUUID } from "node:crypto";

import { getLocalDate } from "@homestamp/domain/dates";

const ROW_DEFAULTS = {
  homes: {
    address: "418 Alder Street, Portland, OR 97214",
    zip: "97214",
    state: "OR",
    lat: 45.51,
    lng: -122.64,
    timeZone: "America/Los_Angeles",
    yearBuilt: 1964,
    sqft: 1840,
    beds: 3,
    baths: 2.5,
    heating: "forced_air",
  },
  systems: {
    kind: "roof",
    subtype: null,
    label: "Roof",
    installYear: null,
    expectedLifeYears: 25,
    nextServiceDue: null,
    brand: null,
    model: null,
    serialNumber: null,
    warrantyEndsOn: null,
    isArchived: false,
  },
  tasks: {
    systemId: null,
    templateCode: null,
    title: "Clean the gutters",
    notes: null,
    intervalCount: null,
    intervalUnit: null,
    lastDoneOn: null,
    isArchived: false,
  },
  entries: {
    systemId: null,
    parentEntryId: null,
    type: "repair",
    costCents: null,
    quotedCents: null,
    description: "Fixed the faucet",
    vendor: null,
    photoIds: [],
    source: "owner",
    winDate: null,
    deletedAt: null,
  },
};

/** Rows by table and id. Each write takes the next `changeSequence`, as on the real server. */
export function createFakeDatabase() {
  let tables = { homes: {}, systems: {}, tasks: {}, entries: {}, photos: {}, anchors: {} };
  let changeSequence = 0;
  // Part of every cursor. A restore raises it, which invalidates the cursors issued before.
  let epoch = 0;

  function write(table, row) {
    changeSequence += 1;
    const revision = table === "entries" && {
      version: (row.version ?? 0) + 1,
      eventSequence: changeSequence,
      // Offset by the sequence so that timestamps differ even under a frozen clock.
      updatedAt: new Date(Date.now() + changeSequence).toISOString(),
    };
    tables[table][row.id] = { ...row, ...revision, changeSequence };
    return tables[table][row.id];
  }

  function insert(table, values) {
    const today = getLocalDate(new Date());
    const dates = { entries: { date: today }, tasks: { dueOn: today } }[table];
    const createdAt = new Date(Date.now() + changeSequence).toISOString();
    return write(table, {
      id: randomUUID(),
      ...ROW_DEFAULTS[table],
      ...dates,
      createdAt,
      ...values,
    });
  }

  return {
    insert,
    update: (table, id, changes) => write(table, { ...tables[table][id], ...changes }),
    find: (table, id) => tables[table][id],
    list: (table) => Object.values(tables[table]),
    remove: (table, id) => delete tables[table][id],
    getPosition: () => ({ epoch, changeSequence }),
    /** Returns a function that restores the tables to their current contents. */
    backUp() {
      const backup = JSON.stringify({ tables, changeSequence });
      return () => {
        ({ tables, changeSequence } = JSON.parse(backup));
        epoch += 1;
      };
    },
  };
}
