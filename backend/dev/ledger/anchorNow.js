import { findLatestConfirmedAnchor } from "../../database/queries/anchorQueries.js";
import { createAnchor } from "../../services/anchoring/createAnchor.js";
import {
  confirmPendingAnchors,
  stampPendingAnchors,
} from "../../services/anchoring/publishAnchors.js";

/**
 * Anchors every record and confirms the anchor, which the fake calendar allows at once. Returns
 * that anchor, or a later one that a concurrent call confirmed, which covers the same records.
 */
export async function anchorNow(dependencies) {
  const { id } = await createAnchor(dependencies);
  await stampPendingAnchors(dependencies);
  await confirmPendingAnchors(dependencies);

  const anchor = await findLatestConfirmedAnchor(dependencies.database);
  if (!anchor || anchor.id < id) throw new Error(`the calendar did not confirm anchor ${id}`);
  return anchor;
}
