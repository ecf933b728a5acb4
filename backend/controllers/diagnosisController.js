import { listDiagnoses } from "../database/queries/diagnosisQueries.js";
import { answerQuestion, switchIssue } from "../services/diagnosis/changeDiagnosis.js";
import { createDiagnosis } from "../services/diagnosis/createDiagnosis.js";
import { getOwnedDiagnosis } from "../services/diagnosis/diagnosisAccess.js";
import { presentDiagnosis } from "../services/diagnosis/presentDiagnosis.js";
import { getOwnedHome } from "../services/homes/homeAccess.js";
import { readPage } from "./readPage.js";

const PAGE_SIZE = 25;

export function createDiagnosisController(dependencies) {
  const { database } = dependencies;

  return {
    async listDiagnoses({ user, query }, response) {
      const home = await getOwnedHome(database, user, query.homeId);
      const { items, nextCursor } = await readPage(PAGE_SIZE, (limit) =>
        listDiagnoses(database, home.id, { afterDiagnosisId: query.cursor, limit }),
      );
      response.json({ items: items.map((row) => presentDiagnosis(row, home)), nextCursor });
    },

    async getDiagnosis({ user, params }, response) {
      const { diagnosis, home } = await getOwnedDiagnosis(database, user, params.id);
      response.json(presentDiagnosis(diagnosis, home));
    },

    async createDiagnosis({ user, body }, response) {
      response.json(await createDiagnosis(dependencies, user, body));
    },

    async answerQuestion({ user, params, body }, response) {
      response.json(await answerQuestion(dependencies, user, params.id, body));
    },

    async switchIssue({ user, params, body }, response) {
      response.json(await switchIssue(dependencies, user, params.id, body.issueCode));
    },
  };
}
