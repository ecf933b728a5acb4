import { randomInt } from "node:crypto";
import {
  SHARE_CODE_ALPHABET,
  SHARE_CODE_LENGTH,
  normalizeShareCode,
} from "@homestamp/domain/shareCode";
import { lockHome } from "../../database/queries/homeQueries.js";
import {
  countActiveShareLinks,
  findShareLink,
  findShareLinkByCode,
  insertShareLink,
  markShareLinkRevoked,
} from "../../database/queries/shareLinkQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { shareLinkErrors } from "../../errors/shareLinkErrors.js";
import { assertHomeAccess, getOwnedHome, requireHomeRow, requireRow } from "../homes/homeAccess.js";

const MAX_ACTIVE_LINK_COUNT = 50;
const DAY_MS = 24 * 60 * 60 * 1000;
const UNKNOWN_CODE_LIMIT = { name: "unknown-share-codes", count: 20, windowSeconds: 15 * 60 };

async function generateUnusedCode(database) {
  const drawCharacter = () => SHARE_CODE_ALPHABET[randomInt(SHARE_CODE_ALPHABET.length)];
  const code = Array.from({ length: SHARE_CODE_LENGTH }, drawCharacter).join("");
  return (await findShareLinkByCode(database, code)) ? generateUnusedCode(database) : code;
}

/** Turns a row of `share_links` into the API's ShareLink. */
export function presentShareLink({ config, clock }, link) {
  return {
    ...link,
    url: `${config.publicUrl}/passport/${link.code}`,
    isActive: !link.revoked && link.expiresAt > clock.now(),
  };
}

export function createShareLink({ database, clock }, user, input) {
  return database.withTransaction(async (transaction) => {
    // The lock orders this call against a transfer, which revokes the home's links.
    const home = await lockHome(transaction, input.homeId);
    assertHomeAccess(home, user);
    const now = clock.now();

    const storedLink = await findShareLink(transaction, input.id, user.id);
    if (storedLink) return requireHomeRow(storedLink, home);
    if ((await countActiveShareLinks(transaction, home.id, now)) >= MAX_ACTIVE_LINK_COUNT) {
      throw new ApiError(shareLinkErrors.limitReached);
    }
    const link = await insertShareLink(transaction, {
      ...input,
      creatorId: user.id,
      code: await generateUnusedCode(transaction),
      label: input.label?.trim() || null,
      expiresAt: new Date(now.getTime() + input.expiresInDays * DAY_MS),
      createdAt: now,
    });
    return requireRow(link);
  });
}

export async function revokeShareLink({ database }, user, linkId) {
  const link = requireRow(await findShareLink(database, linkId, user.id));
  await getOwnedHome(database, user, link.homeId);
  return markShareLinkRevoked(database, link.id);
}

/**
 * Returns the ShareLink for a verifier's code. Throws 404 for an unknown code, 410 for an expired
 * or revoked link, and 429 for any code once `clientAddress` has tried too many unknown ones.
 */
export async function getActiveShareLink(dependencies, code, clientAddress) {
  const { database, rateLimiter } = dependencies;
  await rateLimiter.assertAvailable(UNKNOWN_CODE_LIMIT, clientAddress);
  const row = await findShareLinkByCode(database, normalizeShareCode(code));
  if (!row) {
    await rateLimiter.consume(UNKNOWN_CODE_LIMIT, clientAddress);
    throw new ApiError(shareLinkErrors.notFound);
  }
  const link = presentShareLink(dependencies, row);
  if (!link.isActive) throw new ApiError(shareLinkErrors.expired);
  return link;
}
