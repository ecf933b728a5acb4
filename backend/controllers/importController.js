import { FIELDS } from "../services/import/headerNames.js";
import { importEntries } from "../services/import/importEntries.js";
import { getUploadedFile } from "./getUploadedFile.js";

function getChosenColumns(body) {
  const pairs = FIELDS.map((field) => [field, body[`${field}Column`]])
    .filter(([, index]) => index !== undefined)
    .map(([field, index]) => [field, index === "none" ? null : Number(index)]);
  return Object.fromEntries(pairs);
}

export function createImportController(dependencies) {
  return {
    async importEntries(request, response) {
      const { user, params, body } = request;
      const result = await importEntries(dependencies, user, {
        homeId: params.id,
        file: getUploadedFile(request),
        chosenColumns: getChosenColumns(body),
        dateOrder: body.dateOrder,
        isDryRun: body.dryRun === "true",
      });
      response.json(result);
    },
  };
}
