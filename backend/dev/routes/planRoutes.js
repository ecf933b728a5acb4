import { Router } from "express";
import { updatePlusPeriod } from "../../database/queries/planQueries.js";
import { findUser } from "../../database/queries/userQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { authenticateRequest } from "../../middleware/authenticate.js";
import { presentUser } from "../../services/accounts/users.js";
import { updateDiagnosisCounts } from "../devQueries.js";
import { SUBSCRIPTION_PERIOD_MS } from "../fakeStore.js";

function assertValidBody({ plan, freeDiagnosesUsed = 0, diagnosisCredits = 0 }) {
  const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= 1000;
  if (["free", "plus"].includes(plan) && [freeDiagnosesUsed, diagnosisCredits].every(isCount)) {
    return;
  }
  const message = "plan must be free or plus; freeDiagnosesUsed and diagnosisCredits, 0 to 1000";
  throw new ApiError(commonErrors.invalidRequest, { message });
}

/** POST /dev/plan sets the caller's plan, and any count that the body names. */
export function createPlanRoutes(dependencies) {
  const { database, clock } = dependencies;
  return Router().post("/dev/plan", async (request, response) => {
    await authenticateRequest(dependencies, request);
    const { user, body = {} } = request;
    assertValidBody(body);

    const endsAt =
      body.plan === "plus" ? new Date(clock.now().getTime() + SUBSCRIPTION_PERIOD_MS) : null;
    await updatePlusPeriod(database, user.id, { plusExpiresAt: endsAt, planRenewsAt: endsAt });
    await updateDiagnosisCounts(database, user.id, body);
    response.json(presentUser(await findUser(database, user.id), clock.now()));
  });
}
