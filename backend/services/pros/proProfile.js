import { normalizePhoneNumber } from "@homestamp/domain/phoneNumber";
import { findPro, upsertPro } from "../../database/queries/proQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { proErrors } from "../../errors/proErrors.js";
import { assertEmailVerified } from "../accounts/users.js";
import { locateZip } from "../addresses/locate.js";
import { findAddress } from "../addresses/resolveAddress.js";

export function assertProRole(user) {
  if (user.role !== "pro") throw new ApiError(proErrors.roleRequired);
}

/** Throws 403 unless `user` may see requests and work on them. */
export async function assertWorkingPro(database, user) {
  assertProRole(user);
  assertEmailVerified(user);
  const pro = await findPro(database, user.id);
  if (!pro) throw new ApiError(proErrors.profileRequired);
  if (pro.isSuspended) throw new ApiError(proErrors.suspended);
}

export function parsePhoneNumber(text, fieldName) {
  const phoneNumber = normalizePhoneNumber(text);
  if (!phoneNumber) throw createFieldError(proErrors.invalidPhone, fieldName);
  return phoneNumber;
}

async function locateBase(database, text) {
  const location = locateZip(text) ?? (await findAddress(database, text));
  if (!location) throw createFieldError(proErrors.baseNotFound, "base");
  return { base: location.address ?? location.zip, lat: location.lat, lng: location.lng };
}

export async function saveProProfile({ database }, user, input) {
  assertProRole(user);
  return upsertPro(database, {
    id: user.id,
    businessName: input.businessName.trim(),
    phone: parsePhoneNumber(input.phone, "phone"),
    trades: input.trades,
    licenseNumber: input.licenseNumber?.trim() || null,
    isAcceptingJobs: input.isAcceptingJobs ?? true,
    ...(await locateBase(database, input.base)),
  });
}
