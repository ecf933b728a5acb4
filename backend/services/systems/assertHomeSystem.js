import { findSystem } from "../../database/queries/systemQueries.js";
import { createFieldError } from "../../errors/fieldError.js";
import { recordErrors } from "../../errors/recordErrors.js";

/** Accepts an absent `systemId`, and an archived system, which an offline phone may still use. */
export async function assertHomeSystem({ transaction, home }, systemId) {
  if (!systemId) return;
  const system = await findSystem(transaction, systemId);
  if (system?.homeId !== home.id) throw createFieldError(recordErrors.systemNotFound, "systemId");
}
