import { findIssue } from "@homestamp/domain/catalog/issues";
import { createSnapshot } from "@homestamp/domain/proRequests";
import { findDiagnosis } from "../../database/queries/diagnosisQueries.js";
import { findEntry } from "../../database/queries/entryQueries.js";
import { findSystem } from "../../database/queries/systemQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { requireHomeRow } from "../homes/homeAccess.js";
import { attachPhotos } from "../photos/attachPhotos.js";
import { assertHomeSystem } from "../systems/assertHomeSystem.js";

async function getHistoryEntries({ transaction, home }, entryIds) {
  const entries = [];
  for (const entryId of entryIds) {
    const entry = await findEntry(transaction, entryId);
    if (entry?.homeId !== home.id || entry.deletedAt) {
      throw createFieldError(requestErrors.historyNotFound, "entryIds");
    }
    entries.push(entry);
  }
  return entries;
}

/** Checks that all the rows named by `input` are the locked home's, and copies them for the pros. */
export async function describeJob(change, input) {
  const { transaction, home } = change;
  const diagnosis = input.diagnosisId
    ? requireHomeRow(await findDiagnosis(transaction, input.diagnosisId), home)
    : undefined;
  const issue = findIssue(diagnosis ? diagnosis.issueCode : input.issueCode);
  const trade = issue?.trade ?? input.trade;
  const title = issue?.name ?? input.title?.trim();
  if (!trade || !title) throw new ApiError(requestErrors.jobUndescribed);

  const photoIds = input.photoIds ?? diagnosis?.photoIds ?? [];
  await attachPhotos(transaction, home.id, photoIds);
  await assertHomeSystem(change, input.systemId);

  const job = {
    home,
    issue,
    diagnosis,
    description: input.description ?? diagnosis?.text ?? "",
    photoIds,
    system: input.systemId && (await findSystem(transaction, input.systemId)),
    entries: await getHistoryEntries(change, input.entryIds ?? []),
  };
  return { trade, title, snapshot: createSnapshot(job, input) };
}
